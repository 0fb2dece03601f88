import {
  DEFAULT_SETTINGS,
  isKeyTypeCheckDue,
  LIMITS,
  SECOND_MS,
} from '@certleaf/domain';

import { createChainProcess } from './chain/chainProcess.js';
import { createChainReader } from './chain/chainReader.js';
import { createTrustStore } from './chain/trustStore.js';
import { createConnectionLimiter } from './connectionLimiter.js';
import { createDownloadCache } from './downloads/downloadCache.js';
import { createProbeContexts } from './handshake.js';
import { probeHost } from './probeHost.js';
import { createSelfTest } from './selfTest.js';
import { createThrottle } from './throttle.js';
import { TRAFFIC_LIMITS } from './trafficLimits.js';

/**
 * The wait for downloads and CAA records ends maxWaitMs after a handshake, or
 * maxDurationMs after the start of the check.
 */
const LOOKUP_LIMITS_BY_TRIGGER = {
  add: { maxWaitMs: 3 * SECOND_MS, maxDurationMs: 13 * SECOND_MS },
  checkNow: { maxWaitMs: Infinity, maxDurationMs: 13 * SECOND_MS },
  schedule: { maxWaitMs: Infinity, maxDurationMs: Infinity },
};

/** Returns the functions that check endpoints through network. */
export function createProber(
  network,
  {
    timeoutMs = LIMITS.checkTimeoutMs,
    trafficLimits = TRAFFIC_LIMITS,
    maxLeakedByteCount,
  } = {},
) {
  const client = {
    network,
    timeoutMs,
    secondAttemptDelayMs: trafficLimits.secondAttemptDelayMs,
    acquireSlot: createConnectionLimiter(trafficLimits),
    waitForDnsTurn: createThrottle(trafficLimits.dnsLookupRates),
    getSecureContext: createProbeContexts(network.trustedRoots),
    readServedCertificates: createChainReader(maxLeakedByteCount),
    runWithChainProcess: createChainProcess(network.trustedRoots),
    getDownload: createDownloadCache(),
  };
  const selfTest = createSelfTest(client);
  let trustStore = null;

  return {
    /**
     * Returns the ProbeResult of a Certificate record. trigger is 'add',
     * 'checkNow' or 'schedule'. Waiting for trafficLimits does not count toward
     * timeoutMs. Rejects with the code 'cancelled' if isCancelled() is true when
     * a handshake is to start.
     */
    probeEndpoint(
      certificate,
      nowMs,
      {
        trigger = 'schedule',
        settings = DEFAULT_SETTINGS,
        isSecondAttempt = false,
        isCancelled,
      } = {},
    ) {
      // Parsing the roots is deferred because most function instances never probe.
      trustStore ??= createTrustStore(network.trustedRoots);
      const isOnDemand = trigger !== 'schedule';
      return probeHost({
        ...client,
        selfTest,
        trustStore,
        certificate,
        host: certificate.host,
        settings,
        nowMs,
        isOnDemand,
        isSecondAttempt,
        isCancelled,
        checksKeyTypes: isOnDemand || isKeyTypeCheckDue(certificate, nowMs),
        lookupLimits: LOOKUP_LIMITS_BY_TRIGGER[trigger],
        caaQueryByDomain: new Map(),
        monotonicStartMs: performance.now(),
      });
    },

    /** Rejects with checkerUnavailable unless DNS and IPv4 work. */
    assertAvailable: selfTest.assertAvailable,
  };
}
