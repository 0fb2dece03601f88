import {
  createCheckerError,
  createFailureResult,
  DAY_MS,
} from '@certleaf/domain';

import { createCancelledError } from '../../../functions/adapters/tls/errors.js';
import { createFakeLeaf, createProbeResult } from './probeResults.js';

/**
 * A prober for tests that control what happens during a check. By default every
 * host serves a leaf that expires 80 days after startMs.
 */
export function createFakeProber(startMs) {
  const defaultResult = createProbeResult(
    [createFakeLeaf({ notAfter: startMs + 80 * DAY_MS })],
    startMs,
  );
  const resultByHost = new Map();
  const callbackByHost = new Map();
  const probedHosts = [];
  let isNetworkWorking = true;

  return {
    probedHosts,

    setResult: (host, probeResult) => resultByHost.set(host, probeResult),

    /** Awaits callback in the middle of the next probe of host. */
    runDuringNextProbe: (host, callback) => callbackByHost.set(host, callback),

    /** While it is false, the self-test and every probe fail. */
    setNetworkWorking(isWorking) {
      isNetworkWorking = isWorking;
    },

    async assertAvailable() {
      if (!isNetworkWorking) {
        throw createCheckerError('its own DNS test failed');
      }
    },

    async probeEndpoint({ host }, _nowMs, { isCancelled }) {
      if (isCancelled()) {
        throw createCancelledError();
      }
      probedHosts.push(host);
      const callback = callbackByHost.get(host);
      callbackByHost.delete(host);
      await callback?.();
      return isNetworkWorking
        ? (resultByHost.get(host) ?? defaultResult)
        : createFailureResult('dns');
    },
  };
}
