import { DEFAULT_SETTINGS } from '@certleaf/domain';

import {
  describeSettingChanges,
  TEXT_BY_SETTING,
} from '../../../../src/screens/Restore/restorePreview.js';

test('the preview can describe every setting', () => {
  expect(Object.keys(TEXT_BY_SETTING).sort()).toEqual(
    Object.keys(DEFAULT_SETTINGS).sort(),
  );
});

test.each([
  [{ reminderDays: [10, 45] }, ['Reminders 30, 14, 7, 3, 1 → 45, 10']],
  [{ reminderDays: [] }, ['Reminders 30, 14, 7, 3, 1 → none']],
  [{ reminderDays: [1, 3, 7, 14, 30] }, []],
  [{ expiryDayAlert: false }, ['Expiry-day alert on → off']],
  [{ checkIntervalHours: 6 }, ['Hours between checks 24 → 6']],
])('a backup with %j is described as %j', (backupSettings, expected) => {
  expect(describeSettingChanges(DEFAULT_SETTINGS, backupSettings)).toEqual(
    expected,
  );
});
