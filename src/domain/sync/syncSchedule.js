import { MINUTE_MS, SECOND_MS } from '@certleaf/domain';

const FIRST_DELAY_MS = SECOND_MS;
const BACKOFF_FACTOR = 1.5;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const IDLE_DELAY_MS = 5 * MINUTE_MS;

// nowMs, which comes from nowMsAtom, can lag the backend's clock by this much.
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** Returns whether the backend is about to record a check of certificate. */
export function isAwaitingCheck({ nextCheckAt }, nowMs) {
  return nextCheckAt !== null && nextCheckAt <= nowMs + CLOCK_TOLERANCE_MS;
}

/**
 * Returns the time until the next foreground sync. attemptCount is the number
 * of timed syncs since hasFailed or dueCheckCount last changed.
 */
export function getSyncDelayMs({ hasFailed, dueCheckCount, attemptCount }) {
  const backoffMs = FIRST_DELAY_MS * BACKOFF_FACTOR ** attemptCount;
  if (hasFailed) {
    return Math.min(backoffMs, MAX_RETRY_DELAY_MS);
  }
  return dueCheckCount > 0 ? Math.min(backoffMs, IDLE_DELAY_MS) : IDLE_DELAY_MS;
}
