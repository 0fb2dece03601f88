import { DEFAULT_PORT, MINUTE_MS, SECOND_MS } from '@certleaf/domain';

import { runWithConnection } from './connection.js';
import { createDeadline } from './deadline.js';

const TEST_TIMEOUT_MS = 2 * SECOND_MS;
const TEST_INTERVAL_MS = 10 * MINUTE_MS;

/**
 * Returns hasIpv6Route(nowMs). A network without IPv6 may drop packets in
 * silence, so only a connection to network.ipv6TestHost proves a route.
 */
export function createIpv6RouteTest(network) {
  let testedAt = -Infinity;
  let hasRoute;

  return function hasIpv6Route(nowMs) {
    if (nowMs - testedAt > TEST_INTERVAL_MS) {
      testedAt = nowMs;
      hasRoute = testRoute(network);
    }
    return hasRoute;
  };
}

async function testRoute(network) {
  const host = network.ipv6TestHost;
  const deadline = createDeadline(TEST_TIMEOUT_MS);
  const connection = network.resolver
    .resolve6(host)
    .then(([address]) =>
      runWithConnection(
        { network, deadline },
        { address, port: DEFAULT_PORT, host },
        () => true,
      ),
    );
  return Promise.race([connection, deadline.promise])
    .then(Boolean, () => false)
    .finally(deadline.stop);
}
