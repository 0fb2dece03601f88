import { randomUUID } from 'node:crypto';

import { createCheckerError, DEFAULT_PORT, MINUTE_MS } from '@certleaf/domain';

import { resolveFamily } from '../network/index.js';
import { runWithConnection } from './connection.js';
import { createDeadline } from './deadline.js';
import { runDnsLookup } from './dnsLookup.js';

// The share of a check's timeout that the test of one host may take.
const TIMEOUT_RATIO = 0.2;
const IPV6_TEST_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns the tests of the checker's own DNS and routes. */
export function createSelfTest(client) {
  const { dnsTestHosts, routeTestHosts } = client.network;
  const testRoutes = family =>
    findFault(routeTestHosts, host => testRoute(host, family, client));
  // A network without IPv6 may drop packets, so only a connection proves it.
  const testIpv6Route = shareRunningCall(async () => !(await testRoutes(6)));
  let ipv6Test = { testedAt: -Infinity, hasRoute: false };

  function retestIpv6Route(nowMs) {
    ipv6Test = { testedAt: nowMs, hasRoute: testIpv6Route() };
    return ipv6Test.hasRoute;
  }

  return {
    retestIpv6Route,

    hasIpv6Route: nowMs =>
      Math.abs(nowMs - ipv6Test.testedAt) > IPV6_TEST_INTERVAL_MS
        ? retestIpv6Route(nowMs)
        : ipv6Test.hasRoute,

    assertAvailable: shareRunningCall(async () => {
      const [dnsError, routeError] = await Promise.all([
        findFault(dnsTestHosts, host => testDns(host, client)),
        testRoutes(4),
      ]);
      const error = dnsError ?? routeError;
      if (error) {
        throw createCheckerError(
          `its own ${dnsError ? 'DNS' : 'IPv4'} test failed (${(error.cause ?? error).message})`,
        );
      }
    }),
  };
}

function shareRunningCall(runTask) {
  let runningCall = null;
  return () =>
    (runningCall ??= runTask().finally(() => {
      runningCall = null;
    }));
}

/** Returns null once one of hosts passes testHost, or else the first error. */
async function findFault(hosts, testHost) {
  let firstError;
  for (const host of hosts) {
    try {
      await testHost(host);
      return null;
    } catch (error) {
      firstError ??= error;
    }
  }
  return firstError;
}

function createTestDeadline({ timeoutMs }) {
  return createDeadline(timeoutMs * TIMEOUT_RATIO);
}

/** The random name shows that the resolver answers beyond its cache. */
function testDns(host, client) {
  const { network } = client;
  return runDnsLookup(client, createTestDeadline(client), () =>
    Promise.all([
      network.resolver.resolve4(host),
      resolveFamily(network, `${randomUUID()}.${host}`, 4),
    ]),
  );
}

async function testRoute(host, family, client) {
  const deadline = createTestDeadline(client);
  const [address] = await runDnsLookup(client, deadline, () =>
    resolveFamily(client.network, host, family),
  );
  if (!address) {
    throw new Error(`host ${host} has no IPv${family} address`);
  }
  await runWithConnection(
    { ...client, deadline, hasPriority: true },
    { address, port: DEFAULT_PORT, host },
    () => true,
  );
}
