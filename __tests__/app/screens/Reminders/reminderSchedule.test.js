import { DEFAULT_SETTINGS } from '@certleaf/domain';

import { getReminderSchedule } from '../../../../src/screens/Reminders/reminderSchedule.js';
import { buildCertificateView, NOW_MS } from '../../support/records.js';

test.each([
  [
    'a day above the days left is due at the next check',
    { reminderDays: [45, 30] },
    ['Due tomorrow, 06:00', 'Due Jan 19'],
  ],
  [
    'a day at or above a sent reminder is sent',
    { reminderDays: [42, 30], remindedDaysLeft: [40] },
    ['Sent', 'Due Jan 19'],
  ],
  [
    'of two days that one reminder covers, the larger has passed',
    { reminderDays: [60, 45], remindedDaysLeft: [40] },
    ['Passed', 'Sent'],
  ],
  [
    'the days that a resume would send are paused',
    { reminderDays: [60, 45, 30], paused: true },
    ['Passed', 'Paused', 'Paused'],
  ],
])('%s', (_behavior, fields, expected) => {
  const certificateView = buildCertificateView({
    daysLeft: 40,
    expiryDayAlert: false,
    ...fields,
  });

  const schedule = getReminderSchedule(
    certificateView,
    DEFAULT_SETTINGS,
    NOW_MS,
  );

  expect(schedule.map(({ stateText }) => stateText)).toEqual(expected);
});
