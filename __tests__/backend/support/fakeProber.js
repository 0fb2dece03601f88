import { createFailureResult, DAY_MS } from '@certleaf/domain';

import { createLeaf, createProbeResult } from './probeResults.js';

/**
 * A prober for tests that control what happens during a check. By default every
 * host serves a leaf that expires 80 days after startMs.
 */
export function createFakeProber(startMs) {
  const defaultResult = createProbeResult(
    [createLeaf({ notAfter: startMs + 80 * DAY_MS })],
    startMs,
  );
  const resultByHost = new Map();
  const callbackByHost = new Map();
  const probedHosts = [];
  let isResolverWorking = true;

  return {
    probedHosts,

    setResult: (host, probeResult) => resultByHost.set(host, probeResult),

    /** Awaits callback in the middle of the next probe of host. */
    runDuringNextProbe: (host, callback) => callbackByHost.set(host, callback),

    setResolverWorking(isWorking) {
      isResolverWorking = isWorking;
    },

    async assertResolverWorks() {
      if (!isResolverWorking) {
        throw new Error('queryA ETIMEOUT example.com');
      }
    },

    async probeEndpoint({ host }) {
      probedHosts.push(host);
      const callback = callbackByHost.get(host);
      callbackByHost.delete(host);
      await callback?.();
      return isResolverWorking
        ? (resultByHost.get(host) ?? defaultResult)
        : createFailureResult('dns');
    },
  };
}
