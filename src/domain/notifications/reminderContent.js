import {
  formatCount,
  formatHostCount,
  formatShortEndpoint,
  getDaysLeft,
  getSharedLeafName,
  groupItems,
} from '@certleaf/domain';

import { formatShortDate, formatTime } from '../format.js';
import {
  formatNotificationTitle,
  formatSummaryLines,
} from './notificationContent.js';

function isUnconfirmedRenewal({ type }) {
  return type === 'unconfirmedRenewal';
}

/** The system can show a trigger days late, so the date comes first. */
function formatExpiry({ expiresAt, expiringIntermediate }, triggerAt) {
  const date = formatShortDate(expiresAt, triggerAt);
  const daysLeft = getDaysLeft(expiresAt, triggerAt);
  const time =
    daysLeft > 0
      ? `${date} (in ${formatCount(daysLeft, 'day')})`
      : `${date} at ${formatTime(expiresAt)}`;
  return expiringIntermediate === null
    ? time
    : `${time}, of the intermediate “${expiringIntermediate}”`;
}

/** Returns one reminder per alertKey. sharedName is null unless it has several hosts. */
function mergeReminders(reminders) {
  return groupItems(reminders, ({ alertKey }) => alertKey).map(group => {
    const certificates = group.map(({ certificate }) => certificate);
    const sharedName =
      group.length > 1
        ? `${getSharedLeafName(certificates)}, ${formatHostCount(group.length)}`
        : null;
    return { ...group[0], sharedName };
  });
}

function describeSingleReminder(reminder, triggerAt) {
  const { certificate, sharedName } = reminder;
  const expiryLine = `Last known expiry: ${formatExpiry(certificate, triggerAt)}`;
  return {
    title: sharedName ?? formatNotificationTitle(certificate),
    lines: isUnconfirmedRenewal(reminder)
      ? ['Certleaf couldn’t confirm the renewal', expiryLine]
      : [expiryLine],
    certificateId: sharedName ? null : certificate.id,
  };
}

function formatReminderLine(reminder, triggerAt) {
  const { certificate, sharedName } = reminder;
  const text = isUnconfirmedRenewal(reminder)
    ? 'couldn’t confirm the renewal'
    : `last known expiry ${formatExpiry(certificate, triggerAt)}`;
  return `${sharedName ?? formatShortEndpoint(certificate)}: ${text}`;
}

function describeReminders(reminders, triggerAt) {
  const sortedReminders = [...reminders].sort(
    (left, right) => left.certificate.expiresAt - right.certificate.expiresAt,
  );
  return {
    title: reminders.every(isUnconfirmedRenewal)
      ? `${reminders.length} renewals not confirmed`
      : `${reminders.length} expiry reminders`,
    lines: formatSummaryLines(sortedReminders, reminder =>
      formatReminderLine(reminder, triggerAt),
    ),
    certificateId: null,
  };
}

/** Returns the notification, without an id, that shows reminders at triggerAt. */
export function getReminderContent(reminders, triggerAt, lastSyncedAt) {
  const mergedReminders = mergeReminders(reminders);
  const { title, lines, certificateId } =
    mergedReminders.length === 1
      ? describeSingleReminder(mergedReminders[0], triggerAt)
      : describeReminders(mergedReminders, triggerAt);
  const syncLine = `As of ${formatShortDate(lastSyncedAt, triggerAt)}. Open Certleaf for the latest.`;
  return {
    title,
    body: [...lines, syncLine].join('\n'),
    isSilent: false,
    certificateId,
  };
}
