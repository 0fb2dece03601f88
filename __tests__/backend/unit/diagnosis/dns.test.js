import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listDistinct } from '@certleaf/domain';

import { createNetwork } from '../../../../functions/adapters/network/index.js';
import { assertFailure, assertOk } from './support/assertions.js';
import { HOST, root, validChain } from './support/chains.js';
import { startDnsServer } from './support/dnsServer.js';
import {
  createRecord,
  SELF_TEST_HOST,
  serveChain,
  SHORT_TIMEOUT_MS,
  startProber,
} from './support/probe.js';

// The guard needs routable addresses. The injected socket leads to loopback.
const PUBLIC_IPV4 = '93.184.216.34';
const PUBLIC_IPV6 = '2606:2800:220:1::1';

/** Returns a prober with the production resolver and address guard. */
async function startGuardedProber(t, zone, options) {
  const { prober, network } = await startProber(
    t,
    [serveChain(validChain)],
    options,
  );
  const { resolver, isAllowedAddress } = createNetwork([root.pem]);
  resolver.setServers([
    await startDnsServer(t, {
      [SELF_TEST_HOST]: { addresses: [PUBLIC_IPV4, PUBLIC_IPV6] },
      ...zone,
    }),
  ]);
  t.after(() => resolver.cancel());
  Object.assign(network, { resolver, isAllowedAddress });
  return { prober, connectSocket: t.mock.method(network, 'connectSocket') };
}

async function probeZone(
  t,
  zone,
  { host = HOST, connectHost = null, timeoutMs } = {},
) {
  const { prober, connectSocket } = await startGuardedProber(t, zone, {
    timeoutMs,
  });
  const probeResult = await prober.probeEndpoint(
    { ...createRecord({ host }), connectHost },
    Date.now(),
  );
  const targets = connectSocket.mock.calls.map(call => call.arguments[0]);
  const connectedAddresses = listDistinct(
    targets.filter(target => target.host === host),
    'address',
  );
  return { probeResult, connectedAddresses };
}

for (const [description, addresses, expected] of [
  ['IPv6 when there is no IPv4', [PUBLIC_IPV6], PUBLIC_IPV6],
  ['IPv6 when IPv4 is private', ['10.0.0.1', PUBLIC_IPV6], PUBLIC_IPV6],
  [
    'the public one of mixed addresses',
    ['10.0.0.1', PUBLIC_IPV4, '127.0.0.1'],
    PUBLIC_IPV4,
  ],
  ['one of two equal addresses', [PUBLIC_IPV4, PUBLIC_IPV4], PUBLIC_IPV4],
]) {
  test(`a check connects only to ${description}`, async t => {
    const { probeResult, connectedAddresses } = await probeZone(t, {
      [HOST]: { addresses },
    });

    assertOk(probeResult);
    assert.deepEqual(connectedAddresses, [expected]);
  });
}

test('connectHost gives the addresses, and the certificate must cover host', async t => {
  const connectHost = 'origin.example.net';
  const { probeResult, connectedAddresses } = await probeZone(
    t,
    {
      [HOST]: { addresses: [PUBLIC_IPV6] },
      [connectHost]: { addresses: [PUBLIC_IPV4] },
    },
    { connectHost },
  );

  assertOk(probeResult);
  assert.deepEqual(connectedAddresses, [PUBLIC_IPV4]);
});

test('a private connectHost gets no connection', async t => {
  const { connectedAddresses } = await probeZone(
    t,
    { [HOST]: { addresses: [PUBLIC_IPV4] } },
    { connectHost: '10.0.0.1' },
  );

  assert.deepEqual(connectedAddresses, []);
});

test('CNAMEs are followed and the certificate must cover the original name', async t => {
  const { probeResult } = await probeZone(t, {
    [HOST]: { cname: 'cdn.example.net' },
    'cdn.example.net': { cname: 'edge.example.net' },
    'edge.example.net': { addresses: [PUBLIC_IPV4] },
  });

  assertOk(probeResult);
});

for (const address of [
  '10.0.0.1',
  '127.0.0.1',
  '169.254.0.1',
  '100.64.0.1',
  '::1',
  'fd00::1',
  '::ffff:10.0.0.1',
]) {
  test(`a name that resolves to ${address} is never connected to`, async t => {
    const { probeResult, connectedAddresses } = await probeZone(t, {
      [HOST]: { addresses: [address] },
    });

    assertFailure(probeResult, 'dns', ['privateAddress']);
    assert.deepEqual(connectedAddresses, []);
  });
}

test('a private IP address as the host is never connected to', async t => {
  const { probeResult, connectedAddresses } = await probeZone(
    t,
    {},
    { host: '192.168.0.1' },
  );

  assertFailure(probeResult, 'dns', ['privateAddress']);
  assert.deepEqual(connectedAddresses, []);
});

for (const [description, zone] of [
  ['NXDOMAIN', {}],
  ['SERVFAIL', { [HOST]: { error: 'SERVFAIL' } }],
  ['a name without addresses', { [HOST]: { addresses: [] } }],
  ['a dangling CNAME', { [HOST]: { cname: 'gone.example.net' } }],
]) {
  test(`${description} is a dns failure`, async t => {
    const { probeResult } = await probeZone(t, zone);

    assertFailure(probeResult, 'dns');
  });
}

test('an unanswered query is a dns failure at the deadline', async t => {
  const { probeResult } = await probeZone(
    t,
    { [HOST]: { isUnanswered: true } },
    { timeoutMs: SHORT_TIMEOUT_MS },
  );

  assertFailure(probeResult, 'dns');
});

for (const [error, expected] of [
  ['SERVFAIL', true],
  ['NXDOMAIN', false],
]) {
  test(`hasResolverFailed is ${expected} after ${error}`, async t => {
    const { probeResult } = await probeZone(t, { [HOST]: { error } });

    assert.equal(probeResult.hasResolverFailed, expected);
  });
}

test('the self-test accepts NXDOMAIN for its random name', async t => {
  const { prober } = await startGuardedProber(t, {});

  await assert.doesNotReject(prober.assertAvailable());
});
