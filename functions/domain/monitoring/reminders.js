import { getDaysLeft } from '../time.js';
import { appendHistoryEntry, updateCheckState } from './checkState.js';
import { getFirstCheckFrom } from './schedule.js';
import { listReminders } from './thresholds.js';

function isSameExpiry(leaf, otherLeaf) {
  return (
    leaf.sha256 === otherLeaf.sha256 && leaf.expiresAt === otherLeaf.expiresAt
  );
}

/** Sets remindedDaysLeft for the leaf of the last check, which may have been served before. */
export function restoreRemindedDaysLeft(certificate) {
  const remindedLeaf = certificate.checkState.remindedLeaves.find(leaf =>
    isSameExpiry(leaf, certificate),
  );
  return {
    ...certificate,
    remindedDaysLeft: remindedLeaf?.remindedDaysLeft ?? [],
  };
}

/** A reminder counts as sent once any went out with at most its threshold left. */
function listUnsentReminders(certificate, settings) {
  if (certificate.expiresAt === null) {
    return [];
  }
  const lowestDaysLeft = Math.min(...certificate.remindedDaysLeft);
  return listReminders(certificate, settings).filter(
    ({ threshold }) => threshold < lowestDaysLeft,
  );
}

function recordReminder(certificate, nowMs) {
  const { sha256, expiresAt, checkState } = certificate;
  const remindedDaysLeft = [
    ...certificate.remindedDaysLeft,
    getDaysLeft(expiresAt, nowMs),
  ];
  const remindedLeaves = appendHistoryEntry(
    checkState.remindedLeaves.filter(leaf => !isSameExpiry(leaf, certificate)),
    { sha256, expiresAt, remindedDaysLeft },
  );
  return updateCheckState(
    { ...certificate, remindedDaysLeft },
    { remindedLeaves },
  );
}

/** Raises the latest of the reminders that are due and unsent. */
export function evaluateReminders(certificate, settings, nowMs) {
  const reminder = listUnsentReminders(certificate, settings).findLast(
    ({ dueAt }) => dueAt <= nowMs && nowMs <= certificate.expiresAt,
  );
  return reminder
    ? { certificate: recordReminder(certificate, nowMs), alerts: [reminder] }
    : { certificate, alerts: [] };
}

/**
 * Returns the reminders that the scheduled checks will raise if nothing
 * changes, as {type, threshold, checkAt}, earliest first.
 */
export function forecastReminders(certificate, settings) {
  if (certificate.nextCheckAt === null) {
    return [];
  }
  // A later reminder replaces an earlier one that falls on the same check.
  const reminderByCheckAt = new Map();
  for (const { type, threshold, dueAt } of listUnsentReminders(
    certificate,
    settings,
  )) {
    const checkAt = getFirstCheckFrom(certificate, settings, dueAt);
    if (checkAt <= certificate.expiresAt) {
      reminderByCheckAt.set(checkAt, { type, threshold, checkAt });
    }
  }
  return [...reminderByCheckAt.values()];
}
