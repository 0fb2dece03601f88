import { DAY_MS, getDaysLeft, HOUR_MS } from '../time.js';

/** runChecks starts at 00, 06, 12 and 18 UTC: the multiples of this interval. */
export const RUN_INTERVAL_MS = 6 * HOUR_MS;

/** The time within which a run has finished its checks, retries included. */
export const RUN_GRACE_PERIOD_MS = HOUR_MS;

const FREQUENT_CHECK_DAYS = 14;

export function roundDownToRun(timeMs) {
  return Math.floor(timeMs / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
}

/**
 * Returns the time of the run that follows a check at checkedAt. It is rounded
 * down: a check ends seconds after its run starts, and would otherwise miss the
 * intended run by those seconds.
 */
export function getNextCheckAt(certificate, settings, checkedAt) {
  if (certificate.paused) {
    return null;
  }
  const isFrequent =
    certificate.failureReason !== 'none' ||
    certificate.openIncidents.length > 0 ||
    getDaysLeft(certificate.expiresAt, checkedAt) <= FREQUENT_CHECK_DAYS;
  const intervalMs = isFrequent
    ? RUN_INTERVAL_MS
    : settings.checkIntervalHours * HOUR_MS;
  return roundDownToRun(checkedAt + intervalMs);
}

/** Returns the time of the first scheduled check of certificate from timeMs on. */
export function getFirstCheckFrom(certificate, settings, timeMs) {
  const { nextCheckAt } = certificate;
  // At either interval there is a check every whole day after nextCheckAt.
  const skippedDayCount = Math.max(0, getDaysLeft(timeMs, nextCheckAt));
  let checkAt = roundDownToRun(nextCheckAt + skippedDayCount * DAY_MS);
  while (checkAt < timeMs || checkAt < nextCheckAt) {
    checkAt = getNextCheckAt(certificate, settings, checkAt);
  }
  return checkAt;
}

/** Returns whether the run that should have checked certificate has passed. */
export function isCheckOverdue({ nextCheckAt }, nowMs) {
  if (nextCheckAt === null) {
    return false;
  }
  const runAt = Math.ceil(nextCheckAt / RUN_INTERVAL_MS) * RUN_INTERVAL_MS;
  return nowMs > runAt + RUN_GRACE_PERIOD_MS;
}
