import { formatCount, getDaysLeft } from '@certleaf/domain';

import { formatShortDate, formatShortEndpoint, formatTime } from '../format.js';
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

function describeSingleReminder(reminder, triggerAt) {
  const { certificate } = reminder;
  const expiryLine = `Last known expiry: ${formatExpiry(certificate, triggerAt)}`;
  return {
    title: formatNotificationTitle(certificate),
    lines: isUnconfirmedRenewal(reminder)
      ? ['Certleaf couldn’t confirm the renewal', expiryLine]
      : [expiryLine],
    certificateId: certificate.id,
  };
}

function formatReminderLine(reminder, triggerAt) {
  const { certificate } = reminder;
  const text = isUnconfirmedRenewal(reminder)
    ? 'couldn’t confirm the renewal'
    : `last known expiry ${formatExpiry(certificate, triggerAt)}`;
  return `${formatShortEndpoint(certificate)}: ${text}`;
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
  const { title, lines, certificateId } =
    reminders.length === 1
      ? describeSingleReminder(reminders[0], triggerAt)
      : describeReminders(reminders, triggerAt);
  const syncLine = `As of ${formatShortDate(lastSyncedAt, triggerAt)}. Open Certleaf for the latest.`;
  return {
    title,
    body: [...lines, syncLine].join('\n'),
    isSilent: false,
    certificateId,
  };
}
