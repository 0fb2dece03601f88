import {
  DEFAULT_SETTINGS,
  isKeyTypeCheckDue,
  isKnownSlow,
  LIMITS,
  SECOND_MS,
} from '@certleaf/domain';

import { createChainReader } from './chain/chainReader.js';
import { createTrustStore } from './chain/trustStore.js';
import { createDeadline } from './deadline.js';
import { createDownloadCache } from './downloads/downloadCache.js';
import { createProbeContexts } from './handshake.js';
import { createIpv6RouteTest } from './ipv6Route.js';
import { probeHost } from './probeHost.js';
import { createThrottle } from './throttle.js';

const RESOLVER_TEST_HOST = 'example.com';

/**
 * The wait for downloads and CAA records ends maxWaitMs after a handshake, or
 * maxDurationMs after the start of the check.
 */
const LOOKUP_LIMITS_BY_TRIGGER = {
  add: { maxWaitMs: 3 * SECOND_MS, maxDurationMs: 13 * SECOND_MS },
  checkNow: { maxWaitMs: Infinity, maxDurationMs: 13 * SECOND_MS },
  schedule: { maxWaitMs: Infinity, maxDurationMs: 40 * SECOND_MS },
};

/** Returns the functions that check endpoints through network. */
export function createProber(
  network,
  { timeoutMs = LIMITS.checkTimeoutMs } = {},
) {
  const runThrottled = createThrottle();
  let client = null;

  // Parsing the roots is deferred because most function instances never probe.
  function getClient() {
    client ??= {
      network,
      trustStore: createTrustStore(network.trustedRoots),
      getSecureContext: createProbeContexts(network.trustedRoots),
      hasIpv6Route: createIpv6RouteTest(network),
      chainReader: createChainReader(),
      getDownload: createDownloadCache(network, timeoutMs),
    };
    return client;
  }

  async function probeWithDeadline(certificate, nowMs, { trigger, settings }) {
    const isOnDemand = trigger !== 'schedule';
    const check = {
      ...getClient(),
      certificate,
      host: certificate.host,
      settings,
      nowMs,
      isOnDemand,
      checksKeyTypes: isOnDemand || isKeyTypeCheckDue(certificate, nowMs),
      lookupLimits: LOOKUP_LIMITS_BY_TRIGGER[trigger],
      caaQueryByDomain: new Map(),
      monotonicStartMs: performance.now(),
      deadline: createDeadline(timeoutMs),
    };
    try {
      return await probeHost(check);
    } finally {
      check.deadline.stop();
    }
  }

  return {
    /**
     * Returns the ProbeResult of a Certificate record. trigger is 'add',
     * 'checkNow' or 'schedule'. Calls are queued, and timeoutMs counts from the
     * moment that a call leaves the queue.
     */
    probeEndpoint(
      certificate,
      nowMs,
      { trigger = 'schedule', settings = DEFAULT_SETTINGS } = {},
    ) {
      return runThrottled(
        () => probeWithDeadline(certificate, nowMs, { trigger, settings }),
        {
          hasPriority: isKnownSlow(certificate),
        },
      );
    },

    /** Rejects when the resolver cannot resolve a name that always exists. */
    async assertResolverWorks() {
      await network.resolver.resolve4(RESOLVER_TEST_HOST);
    },
  };
}
