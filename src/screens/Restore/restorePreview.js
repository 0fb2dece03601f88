import { formatCount } from '@certleaf/domain';

import { formatDate, joinParts } from '../../domain/format.js';
import { filterByOutcome } from '../../domain/import/importPreview.js';

const ROW_ORDER = ['duplicate', 'invalid', 'new', 'slotLimit'];

const formatSwitch = isOn => (isOn ? 'on' : 'off');

/** The user's words for each field of the settings and for its values. */
export const TEXT_BY_SETTING = {
  reminderDays: {
    title: 'Reminders',
    formatValue: days =>
      [...days].sort((left, right) => right - left).join(', ') || 'none',
  },
  expiryDayAlert: {
    title: 'Expiry-day alert',
    formatValue: formatSwitch,
  },
  failAlertAfter: {
    title: 'Failed checks before an alert',
    formatValue: String,
  },
  autoRenewEnabled: {
    title: 'Only if renewal is late',
    formatValue: formatSwitch,
  },
  checkIntervalHours: {
    title: 'Hours between checks',
    formatValue: String,
  },
};

/** Returns a line such as "Reminders 30, 7 → 45" per setting that would change. */
export function describeSettingChanges(settings, backupSettings) {
  return Object.entries(TEXT_BY_SETTING).flatMap(
    ([name, { title, formatValue }]) => {
      const oldText = formatValue(settings[name]);
      const newText = formatValue(backupSettings[name] ?? settings[name]);
      return oldText === newText ? [] : `${title} ${oldText} → ${newText}`;
    },
  );
}

/** Returns "14 certificates · saved Jan 2, 2027". */
export function describeBackup({ entries, exportedAt }) {
  return joinParts([
    formatCount(entries.length, 'certificate'),
    exportedAt !== null && `saved ${formatDate(exportedAt)}`,
  ]);
}

export function getPreviewTitle(rows) {
  const newCount = filterByOutcome(rows, 'new').length;
  const skippedCount = rows.length - newCount;
  const title = `Preview · ${newCount} new`;
  return skippedCount > 0 ? `${title}, ${skippedCount} skipped` : title;
}

/** A backup has no line order that the user knows, so exceptions come first. */
export function sortRestoreRows(rows) {
  return ROW_ORDER.flatMap(outcome => filterByOutcome(rows, outcome));
}
