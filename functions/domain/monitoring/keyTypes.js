import { listDistinct } from '../diagnosis/index.js';
import { DAY_MS } from '../time.js';
import { updateCheckState } from './checkState.js';
import { RUN_GRACE_PERIOD_MS } from './schedule.js';

// The seventh daily check can start earlier in its run than the first one ended.
const KEY_TYPE_CHECK_INTERVAL_MS = 7 * DAY_MS - RUN_GRACE_PERIOD_MS;

/**
 * Returns whether a scheduled check asks every address for the other key type:
 * weekly, and always within a week of seeing a second certificate.
 */
export function isKeyTypeCheckDue({ checkState }, nowMs) {
  const isRecent = timeMs =>
    timeMs !== null && nowMs - timeMs < KEY_TYPE_CHECK_INTERVAL_MS;
  return (
    !isRecent(checkState.keyTypesCheckedAt) ||
    isRecent(checkState.secondKeyTypeSeenAt)
  );
}

export function recordKeyTypes(
  certificate,
  { handshakes, hasCheckedKeyTypes },
  nowMs,
) {
  const hasSecondKeyType =
    listDistinct(handshakes, 'address').length < handshakes.length;
  return updateCheckState(certificate, {
    ...(hasCheckedKeyTypes && { keyTypesCheckedAt: nowMs }),
    ...(hasSecondKeyType && { secondKeyTypeSeenAt: nowMs }),
  });
}
