import { DAY_MS } from '../time.js';
import { isLeafExpired } from './certificateState.js';
import { appendHistoryEntry, updateCheckState } from './checkState.js';
import { getFirstCheckAfter } from './schedule.js';
import {
  getDaysLeft,
  getReminderDays,
  isExpiryDayAlertEnabled,
} from './thresholds.js';

// Both continue the descending reminder thresholds, so the lowest threshold
// that was sent tells which alerts a leaf has had.
const EXPIRY_DAY_THRESHOLD = 0;
const EXPIRED_THRESHOLD = -1;

/**
 * Returns the most urgent expiry alert that applies at nowMs, sent or not, as
 * {type, threshold}; null when none applies.
 */
function getExpiryAlert(certificate, settings, nowMs) {
  if (isLeafExpired(certificate, nowMs)) {
    return { type: 'expired', threshold: EXPIRED_THRESHOLD };
  }
  const daysLeft = getDaysLeft(certificate.expiresAt, nowMs);
  // An expired intermediate raises the invalid alert instead.
  if (daysLeft === null || daysLeft < 0) {
    return null;
  }
  if (daysLeft === 0 && isExpiryDayAlertEnabled(certificate, settings)) {
    return { type: 'expiryDay', threshold: EXPIRY_DAY_THRESHOLD };
  }
  const threshold = getReminderDays(certificate, settings).findLast(
    day => daysLeft <= day,
  );
  return threshold === undefined ? null : { type: 'expiryReminder', threshold };
}

/** Raises each expiry alert once per sha256 and expiresAt. */
export function evaluateExpiryAlerts(certificate, settings, nowMs) {
  const { sha256, expiresAt } = certificate;
  const { sentExpiryAlerts } = certificate.checkState;
  const sent = sentExpiryAlerts.find(
    entry => entry.sha256 === sha256 && entry.expiresAt === expiresAt,
  );
  const alert = getExpiryAlert(certificate, settings, nowMs);
  if (alert === null || (sent && sent.lowestThreshold <= alert.threshold)) {
    return { certificate, alerts: [] };
  }
  return {
    certificate: updateCheckState(certificate, {
      sentExpiryAlerts: appendHistoryEntry(
        sentExpiryAlerts.filter(entry => entry !== sent),
        { sha256, expiresAt, lowestThreshold: alert.threshold },
      ),
    }),
    alerts: [alert],
  };
}

/**
 * Returns the expiryReminder and expiryDay alerts that the scheduled checks
 * will raise if nothing changes, as {type, threshold, checkAt}, earliest first.
 */
export function forecastReminders(certificate, settings) {
  const { expiresAt, lastCheckedAt, paused } = certificate;
  if (paused || expiresAt === null) {
    return [];
  }
  const thresholds = [
    ...getReminderDays(certificate, settings),
    EXPIRY_DAY_THRESHOLD,
  ];
  const reminders = [];
  let lowestThreshold =
    getExpiryAlert(certificate, settings, lastCheckedAt)?.threshold ?? Infinity;
  for (const threshold of thresholds) {
    const crossedAfter = expiresAt - (threshold + 1) * DAY_MS;
    const checkAt = getFirstCheckAfter(certificate, crossedAfter);
    const alert = getExpiryAlert(certificate, settings, checkAt);
    if (checkAt <= expiresAt && alert && alert.threshold < lowestThreshold) {
      reminders.push({ ...alert, checkAt });
      lowestThreshold = alert.threshold;
    }
  }
  return reminders;
}
