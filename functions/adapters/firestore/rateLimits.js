import { getRateLimitsRef } from './references.js';
import { addDeleteAt, tryWrite } from './writes.js';

/**
 * The call times have a document of their own, outside the installation, so
 * counting a call neither contends with other writes nor creates user data.
 */
export function createRateLimitAdapter(firestore) {
  return {
    /** Returns false if maxCallCount calls were counted in the last windowMs. */
    async tryCountCall(installationId, { maxCallCount, windowMs }, nowMs) {
      const reference = getRateLimitsRef(firestore).doc(installationId);
      let isCounted = false;
      // Each conflict is another counted call, so maxCallCount bounds the loop.
      while (!isCounted) {
        const document = await reference.get();
        const callTimes = (document.get('callTimes') ?? []).filter(
          callTime => callTime > nowMs - windowMs,
        );
        if (callTimes.length >= maxCallCount) {
          return false;
        }
        const fields = addDeleteAt(
          { callTimes: [...callTimes, nowMs] },
          nowMs + windowMs,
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
