import assert from 'node:assert/strict';
import net from 'node:net';
import { test } from 'node:test';

import { assertOk, assertUntrusted, getHint } from './support/assertions.js';
import { HOST, leaf, validChain } from './support/chains.js';
import {
  failConnections,
  IPV6_TEST_ADDRESS,
  mockDeadlines,
  probeServers,
  serveChain,
  startProber,
} from './support/probe.js';

const IPV6_ADDRESS = '2001:db8::1';
const addresses = ['203.0.113.1', IPV6_ADDRESS];
const serveValid = serveChain(validChain);
const serveLeafOnly = serveChain([leaf]);

/** Returns a prober for a host whose IPv6 server lacks its intermediate. */
function startBrokenIpv6(t) {
  return startProber(t, [serveValid, serveLeafOnly], { addresses });
}

function failAaaaQuery({ resolver }) {
  const { resolve6 } = resolver;
  const error = Object.assign(new Error('SERVFAIL'), { code: 'ESERVFAIL' });
  resolver.resolve6 = host =>
    host === HOST ? Promise.reject(error) : resolve6(host);
}

test('a fault on the IPv6 address alone is invalid and names it', async t => {
  const probeResult = await probeServers(t, [serveValid, serveLeafOnly], {
    addresses,
  });

  assertUntrusted(probeResult, ['incompleteChain']);
  assert.match(getHint(probeResult, 'incompleteChain'), /only 2001:db8::1\./);
});

test('a closed IPv6 port beside a working IPv4 one is addressUnreachable', async t => {
  assertOk(await probeServers(t, [serveValid, null], { addresses }), [
    'addressUnreachable',
  ]);
});

test('at most 8 addresses of each family are checked', async t => {
  const manyAddresses = Array.from({ length: 9 }, (_, index) => [
    `203.0.113.${index}`,
    `2001:db8::${index}`,
  ]).flat();

  const { handshakes } = await probeServers(t, [serveValid], {
    addresses: manyAddresses,
  });

  assert.deepEqual(
    handshakes.map(({ address }) => net.isIP(address)),
    [...Array(8).fill(4), ...Array(8).fill(6)],
  );
});

for (const [description, failingAddress, code] of [
  ['its route test fails', IPV6_TEST_ADDRESS, 'ETIMEDOUT'],
  ['the connection finds no route', IPV6_ADDRESS, 'ENETUNREACH'],
]) {
  test(`the checker leaves IPv6 unchecked when ${description}`, async t => {
    const { checkHost, network } = await startBrokenIpv6(t);
    failConnections(network, failingAddress, code);

    const { findings, uncheckedAddresses } = (await checkHost()).certificate;

    assert.deepEqual([findings, uncheckedAddresses], [[], [IPV6_ADDRESS]]);
  });
}

test('an IPv6 route that is lost after its test is no fault of the address', async t => {
  const { checkHost, network } = await startProber(t, [serveValid], {
    addresses,
  });
  await checkHost();
  failConnections(network, IPV6_ADDRESS, 'ETIMEDOUT');
  failConnections(network, IPV6_TEST_ADDRESS, 'ETIMEDOUT');

  const { findings, uncheckedAddresses } = (await checkHost()).certificate;

  assert.deepEqual([findings, uncheckedAddresses], [[], [IPV6_ADDRESS]]);
});

test('a host with only unchecked addresses fails with ipv6Only', async t => {
  const { checkHost, network } = await startProber(t, [serveValid], {
    addresses: [IPV6_ADDRESS],
  });
  failConnections(network, IPV6_TEST_ADDRESS, 'ENETUNREACH');

  const { status, findings } = (await checkHost()).certificate;

  assert.deepEqual([status, findings], ['error', ['ipv6Only']]);
});

test('a failed AAAA query beside a good A query is ok', async t => {
  const { checkHost, network } = await startProber(t, [serveValid]);
  failAaaaQuery(network);

  const { status, hasIpv6LookupFailed } = (await checkHost()).certificate;

  assert.deepEqual([status, hasIpv6LookupFailed], ['ok', true]);
});

test('an unanswered AAAA query delays the IPv4 handshake by 2 s', async t => {
  const { checkHost, network } = await startProber(t, [serveValid]);
  mockDeadlines(t);
  network.resolver.resolve6 = () =>
    new Promise(() => setImmediate(() => t.mock.timers.tick(2000)));

  assert.equal((await checkHost()).certificate.status, 'ok');
});

test('one failed AAAA query does not hide a faulty IPv6 server', async t => {
  const { checkHost, network } = await startBrokenIpv6(t);
  await checkHost();
  failAaaaQuery(network);

  assert.equal((await checkHost()).certificate.status, 'invalid');
});
