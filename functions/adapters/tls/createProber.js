import {
  combineAddressResults,
  createFailureResult,
  isKnownSlow,
  LIMITS,
} from '@certleaf/domain';

import { resolvePublicAddresses } from '../network/index.js';
import { createTrustStore } from './chain/trustStore.js';
import { createProbeContext } from './handshake.js';
import { probeAddress } from './probeAddress.js';
import { createThrottle } from './throttle.js';

const RESOLVER_TEST_HOST = 'example.com';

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
      connectSocket: target => network.connectSocket(target),
      secureContext: createProbeContext(network.trustedRoots),
      trustStore: createTrustStore(network.trustedRoots),
    };
    return client;
  }

  async function probeAddresses(check) {
    const addresses = await Promise.race([
      resolvePublicAddresses(network, check.host).catch(() => null),
      check.deadline,
    ]);
    if (addresses === null) {
      return createFailureResult('dns');
    }
    if (addresses.length === 0) {
      return createFailureResult('dns', ['privateAddress']);
    }
    const results = await Promise.all(
      addresses.slice(0, LIMITS.maxAddressCount).map(async address => ({
        address,
        ...(await probeAddress(address, check)),
      })),
    );
    return combineAddressResults(results);
  }

  async function probeWithDeadline(record, nowMs) {
    const { host, port } = record;
    const check = { ...getClient(), host, port, record, nowMs };
    let timer;
    check.deadline = new Promise(resolve => {
      timer = setTimeout(resolve, timeoutMs, null);
    });
    try {
      return await probeAddresses(check);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /**
     * Returns the ProbeResult of a Certificate record. Calls are queued, and
     * timeoutMs counts from the moment that a call leaves the queue.
     */
    probeEndpoint(certificate, nowMs) {
      return runThrottled(() => probeWithDeadline(certificate, nowMs), {
        hasPriority: isKnownSlow(certificate),
      });
    },

    /** Rejects when the resolver cannot resolve a name that always exists. */
    async assertResolverWorks() {
      await network.resolver.resolve4(RESOLVER_TEST_HOST);
    },
  };
}
