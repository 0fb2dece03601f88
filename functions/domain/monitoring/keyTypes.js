import { listDistinct } from '../listDistinct.js';
import { DAY_MS } from '../time.js';
import { updateCheckState } from './checkState.js';
import { RUN_GRACE_PERIOD_MS } from './schedule.js';

// Under 7 days, because a check can be earlier in its run than a week before.
const KEY_TYPE_CHECK_INTERVAL_MS = 7 * DAY_MS - RUN_GRACE_PERIOD_MS;

function isWithinInterval(startMs, endMs) {
  return startMs !== null && endMs - startMs < KEY_TYPE_CHECK_INTERVAL_MS;
}

/**
 * Returns whether a scheduled check asks every address for the other key type:
 * weekly, and always within a week of seeing a second certificate.
 */
export function isKeyTypeCheckDue({ checkState }, nowMs) {
  return (
    !isWithinInterval(checkState.keyTypesCheckedAt, nowMs) ||
    isWithinInterval(checkState.secondKeyTypeSeenAt, nowMs)
  );
}

/**
 * Returns whether address served two certificates when it last answered. That
 * expires after a week of failed checks: a server that has removed one of them
 * may never answer the handshake for its key type.
 */
export function hasSecondKeyType({ checkState, lastCheckedAt }, address) {
  const { knownLeaves, secondKeyTypeSeenAt } = checkState;
  return (
    isWithinInterval(secondKeyTypeSeenAt, lastCheckedAt) &&
    knownLeaves.filter(leaf => leaf.addresses.includes(address)).length > 1
  );
}

export function recordKeyTypes(
  certificate,
  { handshakes, hasCheckedKeyTypes },
  nowMs,
) {
  const isSecondKeyTypeServed =
    listDistinct(handshakes, 'address').length < handshakes.length;
  return updateCheckState(certificate, {
    ...(hasCheckedKeyTypes && { keyTypesCheckedAt: nowMs }),
    ...(isSecondKeyTypeServed && { secondKeyTypeSeenAt: nowMs }),
  });
}
