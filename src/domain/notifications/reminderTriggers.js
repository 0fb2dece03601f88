import {
  DAY_MS,
  describeAlert,
  forecastReminders,
  getDaysLeft,
  RUN_GRACE_PERIOD_MS,
} from '@certleaf/domain';

import { formatShortDate, formatShortEndpoint } from '../format.js';
import {
  formatNotificationTitle,
  formatSummaryLines,
} from './notificationContent.js';

/** Android accepts 50 triggers per app, and iOS 64. */
const MAX_TRIGGER_COUNT = 50;

// Covers a cloud check that raises its reminder days late, after an outage.
const FIRED_TRIGGER_RETENTION_MS = 7 * DAY_MS;

/** Returns the same key for a forecast reminder and for its AlertEvent. */
export function getReminderKey({ certificateId, expiresAt, threshold }) {
  return `${certificateId}:${expiresAt}:${threshold}`;
}

/** Returns the reminders that have neither synced nor fired, earliest first. */
function listPendingReminders(
  { certificates, events, settings },
  firedTriggers,
) {
  // An event can sync before the certificate record of the same check.
  const deliveredKeys = new Set([
    ...events.map(getReminderKey),
    ...firedTriggers.flatMap(trigger => trigger.reminderKeys),
  ]);
  return certificates
    .flatMap(certificate =>
      forecastReminders(certificate, settings).map(alert => ({
        certificate,
        alert,
        key: getReminderKey({
          certificateId: certificate.id,
          expiresAt: certificate.expiresAt,
          threshold: alert.threshold,
        }),
      })),
    )
    .filter(({ key }) => !deliveredKeys.has(key))
    .sort((left, right) => left.alert.checkAt - right.alert.checkAt);
}

function getUtcDayIndex({ alert }) {
  return Math.floor(alert.checkAt / DAY_MS);
}

/** A reminder waits for the day's later ones, but never past its own expiry. */
function canJoinGroup(group, reminder) {
  const isSameCheck = group.at(-1).alert.checkAt === reminder.alert.checkAt;
  const triggerAt = getTriggerAt([reminder]);
  return (
    isSameCheck ||
    (getUtcDayIndex(group[0]) === getUtcDayIndex(reminder) &&
      group.every(({ certificate }) => triggerAt < certificate.expiresAt))
  );
}

/** Splits reminders, earliest first, into those that share a trigger. */
function groupReminders(reminders) {
  const groups = [];
  for (const reminder of reminders) {
    const group = groups.at(-1);
    if (group && canJoinGroup(group, reminder)) {
      group.push(reminder);
    } else {
      groups.push([reminder]);
    }
  }
  return groups;
}

function getTriggerAt(reminders) {
  return reminders.at(-1).alert.checkAt + RUN_GRACE_PERIOD_MS;
}

/** The system can show a trigger days late, so "in 7 days" gets its date. */
function describeReminder({ alert, certificate }, triggerAt) {
  const { summary } = describeAlert(alert, certificate, triggerAt);
  const { expiresAt } = certificate;
  return getDaysLeft(expiresAt, triggerAt) > 0
    ? `${summary} (${formatShortDate(expiresAt, triggerAt)})`
    : summary;
}

function getTriggerContent(reminders, triggerAt) {
  if (reminders.length === 1) {
    const [reminder] = reminders;
    return {
      title: formatNotificationTitle(reminder.certificate),
      lines: [describeReminder(reminder, triggerAt)],
      certificateId: reminder.certificate.id,
    };
  }
  return {
    title: `${reminders.length} expiry reminders`,
    lines: formatSummaryLines(
      [...reminders].sort(
        (left, right) =>
          left.certificate.expiresAt - right.certificate.expiresAt,
      ),
      reminder =>
        `${formatShortEndpoint(reminder.certificate)}: ${describeReminder(reminder, triggerAt)}`,
    ),
    certificateId: null,
  };
}

function buildTrigger(reminders, lastSyncedAt) {
  const triggerAt = getTriggerAt(reminders);
  const { title, lines, certificateId } = getTriggerContent(
    reminders,
    triggerAt,
  );
  const syncNote = `As of ${formatShortDate(lastSyncedAt, triggerAt)}. Open Certleaf for the latest.`;
  return {
    triggerAt,
    notification: {
      id: `reminders-${triggerAt}`,
      title,
      body: [...lines, syncNote].join('\n'),
      isSilent: false,
      certificateId,
    },
    reminderKeys: reminders.map(({ key }) => key),
  };
}

/**
 * Returns the local notifications that announce the coming reminders if the app
 * never runs again, as {triggerAt, notification, reminderKeys}: one per day,
 * after the last cloud check that raises a reminder on that day.
 */
export function planReminderTriggers(state, firedTriggers, nowMs) {
  return groupReminders(listPendingReminders(state, firedTriggers))
    .filter(reminders => getTriggerAt(reminders) > nowMs)
    .slice(0, MAX_TRIGGER_COUNT)
    .map(reminders => buildTrigger(reminders, state.lastSyncedAt));
}

/** An inexact alarm can be late, so a trigger still scheduled has not fired. */
export function getFiredTriggers(triggers, scheduledIds, nowMs) {
  return triggers.filter(
    ({ triggerAt, notification }) =>
      triggerAt <= nowMs && !scheduledIds.includes(notification.id),
  );
}

/** Drops the fired triggers whose events must have synced by lastSyncedAt. */
export function pruneFiredTriggers(firedTriggers, lastSyncedAt) {
  return firedTriggers.filter(
    ({ triggerAt }) => lastSyncedAt < triggerAt + FIRED_TRIGGER_RETENTION_MS,
  );
}
