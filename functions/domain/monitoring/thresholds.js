import { DAY_MS, getDaysLeft, MINUTE_MS } from '../time.js';

export const MAX_SHORT_LIFETIME_DAYS = 100;

const OVERDUE_LIFETIME_FRACTION = 1 / 4;

/**
 * Returns the leaf's lifetime, rounded to minutes: notAfter is inclusive, so a
 * 64-day certificate ends one second short of 64 days.
 */
export function getLifetimeMs({ notBefore, notAfter }) {
  return (
    Math.max(0, Math.round((notAfter - notBefore) / MINUTE_MS)) * MINUTE_MS
  );
}

export function isShortLived(certificate) {
  return (
    certificate.notAfter !== null &&
    Math.round(getLifetimeMs(certificate) / DAY_MS) <= MAX_SHORT_LIFETIME_DAYS
  );
}

/** Returns whether settings make certificate count as renewing automatically. */
export function isAutoRenewInherited(certificate, settings) {
  return settings.autoRenewEnabled === true && isShortLived(certificate);
}

/** Returns whether the user expects certificate to renew by itself. */
export function isAutoRenewEnabled(certificate, settings) {
  return (
    certificate.autoRenewEnabled || isAutoRenewInherited(certificate, settings)
  );
}

/**
 * Returns the time from which an automatic renewal is late, with a quarter of
 * the lifetime left. null without automatic renewal or a known leaf.
 */
export function getOverdueAt(certificate, settings) {
  if (
    certificate.expiresAt === null ||
    !isAutoRenewEnabled(certificate, settings)
  ) {
    return null;
  }
  return (
    certificate.expiresAt -
    getLifetimeMs(certificate) * OVERDUE_LIFETIME_FRACTION
  );
}

export function isExpiryDayAlertEnabled(certificate, settings) {
  return certificate.expiryDayAlert ?? settings.expiryDayAlert;
}

/** Returns the first time with at most day days left, but not before overdueAt. */
function getDueAt(day, expiresAt, overdueAt) {
  const dueAt = expiresAt - (day + 1) * DAY_MS + 1;
  return Math.max(dueAt, overdueAt ?? dueAt);
}

/** Returns the time from which certificate is expiring: its first reminder, or day 0. */
export function getRenewalDueAt(certificate, settings) {
  const { reminderDays, expiresAt } = certificate;
  const largestDay = Math.max(0, ...(reminderDays ?? settings.reminderDays));
  const isOwnDay = reminderDays !== null && largestDay > 0;
  return getDueAt(
    largestDay,
    expiresAt,
    isOwnDay ? null : getOverdueAt(certificate, settings),
  );
}

/**
 * Returns the reminders of a certificate with a known leaf as {type, threshold,
 * dueAt}, earliest first. threshold is the days left at dueAt. Automatic renewal
 * delays all but the certificate's own reminder days, and can merge several.
 */
export function listReminders(certificate, settings) {
  const { reminderDays, expiresAt } = certificate;
  const overdueAt = getOverdueAt(certificate, settings);
  const reminderByThreshold = new Map();
  const addReminder = (type, dueAt) => {
    const threshold = getDaysLeft(expiresAt, dueAt);
    reminderByThreshold.set(threshold, { type, threshold, dueAt });
  };

  for (const day of reminderDays ?? settings.reminderDays) {
    addReminder(
      'expiryReminder',
      getDueAt(day, expiresAt, reminderDays ? null : overdueAt),
    );
  }
  if (isExpiryDayAlertEnabled(certificate, settings)) {
    addReminder('expiryDay', getDueAt(0, expiresAt, overdueAt));
  }
  return [...reminderByThreshold.values()].sort(
    (first, second) => first.dueAt - second.dueAt,
  );
}
