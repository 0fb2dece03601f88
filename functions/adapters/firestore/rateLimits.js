import { MINUTE_MS } from '@certleaf/domain';

import { getRateLimitsRef } from './references.js';
import { addDeleteAt, tryWrite } from './writes.js';

/**
 * The call times of each limit are a field of one document outside the
 * installation, so counting a call neither locks nor creates user data.
 */
export function createRateLimitAdapter(firestore) {
  return {
    /** Returns false if callCount more calls exceed maxCallCount in a minute. */
    async tryCountCalls(
      installationId,
      { limitName, callCount, maxCallCount },
      nowMs,
    ) {
      const reference = getRateLimitsRef(firestore).doc(installationId);
      let isCounted = false;
      // A write fails only when another call was counted, so the loop is bounded.
      while (!isCounted) {
        const document = await reference.get();
        const callTimes = (document.get(limitName) ?? [])
          .filter(callTime => callTime > nowMs - MINUTE_MS)
          .concat(Array(callCount).fill(nowMs));
        if (callTimes.length > maxCallCount) {
          return false;
        }
        const fields = addDeleteAt(
          { [limitName]: callTimes },
          nowMs + MINUTE_MS,
        );
        isCounted = await tryWrite(
          document.exists
            ? reference.update(fields, { lastUpdateTime: document.updateTime })
            : reference.create(fields),
        );
      }
      return true;
    },
  };
}
