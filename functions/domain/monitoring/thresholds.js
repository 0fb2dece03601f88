import { DAY_MS } from '../time.js';

const OVERDUE_LIFETIME_FRACTION = 1 / 4;
const MAX_SHORT_LIFETIME_DAYS = 100;

/** Returns the whole days from nowMs to expiresAt; negative after expiry. */
export function getDaysLeft(expiresAt, nowMs) {
  return expiresAt === null ? null : Math.floor((expiresAt - nowMs) / DAY_MS);
}

/**
 * notAfter is inclusive, so a 64-day certificate ends one second short of 64
 * days. Rounding keeps that second from costing a whole day.
 */
function getLifetimeDays({ notBefore, notAfter }) {
  return Math.round((notAfter - notBefore) / DAY_MS);
}

/**
 * Returns the days left at which an automatic renewal counts as overdue, or
 * null while no leaf is known.
 */
export function getOverdueThreshold(certificate) {
  if (certificate.notAfter === null) {
    return null;
  }
  return Math.floor(getLifetimeDays(certificate) * OVERDUE_LIFETIME_FRACTION);
}

/** Returns whether the user expects certificate to renew by itself. */
export function isAutoRenewEnabled(certificate) {
  return certificate.autoRenewEnabled;
}

/** Caps threshold at the overdue threshold when autoRenewEnabled is set. */
export function capThreshold(threshold, certificate) {
  if (!isAutoRenewEnabled(certificate)) {
    return threshold;
  }
  return Math.min(threshold, getOverdueThreshold(certificate) ?? threshold);
}

function getUnsortedReminderDays(certificate, settings) {
  return (
    certificate.reminderDays ??
    settings.reminderDays.map(day => capThreshold(day, certificate))
  );
}

/** Returns the reminder thresholds that apply to certificate, largest first. */
export function getReminderDays(certificate, settings) {
  const reminderDays = new Set(getUnsortedReminderDays(certificate, settings));
  return [...reminderDays].sort((first, second) => second - first);
}

export function isExpiryDayAlertEnabled(certificate, settings) {
  return certificate.expiryDayAlert ?? settings.expiryDayAlert;
}

/** Returns the largest reminder threshold, or 0 when reminders are off. */
export function getExpiringThreshold(certificate, settings) {
  return Math.max(0, ...getUnsortedReminderDays(certificate, settings));
}

export function isShortLived(certificate) {
  return (
    certificate.notAfter !== null &&
    getLifetimeDays(certificate) <= MAX_SHORT_LIFETIME_DAYS
  );
}

export function shouldSuggestAutoRenew(certificate) {
  return !isAutoRenewEnabled(certificate) && isShortLived(certificate);
}
