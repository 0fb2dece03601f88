import assert from 'node:assert/strict';
import { test } from 'node:test';

import { validChain } from '../diagnosis/support/chains.js';
import {
  failConnections,
  IPV4_TEST_ADDRESS,
  IPV6_TEST_ADDRESS,
  SELF_TEST_HOST,
  serveChain,
  SHORT_TIMEOUT_MS,
  startProber,
} from '../diagnosis/support/probe.js';

const UNAVAILABLE = { reason: 'checkerUnavailable' };
const serveValid = serveChain(validChain);

function failQueries({ resolver }, isFailing) {
  const { resolve4 } = resolver;
  const error = Object.assign(new Error('SERVFAIL'), { code: 'ESERVFAIL' });
  resolver.resolve4 = host =>
    isFailing(host) ? Promise.reject(error) : resolve4(host);
}

for (const [description, injectFault] of Object.entries({
  'without an IPv4 route': network =>
    failConnections(network, IPV4_TEST_ADDRESS, 'ENETUNREACH'),
  'when the resolver answers only for the test host': network =>
    failQueries(network, host => host !== SELF_TEST_HOST),
  'when the resolver is silent': network => {
    network.resolver.resolve4 = () => new Promise(() => {});
  },
})) {
  test(`the self-test fails ${description}`, async t => {
    const { prober, network } = await startProber(t, [serveValid], {
      timeoutMs: SHORT_TIMEOUT_MS,
    });
    injectFault(network);

    await assert.rejects(prober.assertAvailable(), UNAVAILABLE);
  });
}

test('the self-test passes without an IPv6 route', async t => {
  const { prober, network } = await startProber(t, [serveValid]);
  failConnections(network, IPV6_TEST_ADDRESS, 'ENETUNREACH');

  await assert.doesNotReject(prober.assertAvailable());
});

test('the self-test passes while only its first host is down', async t => {
  const { prober, network } = await startProber(t, [serveValid]);
  network.dnsTestHosts.unshift('down.example.com');
  network.routeTestHosts.unshift('down.example.com');
  failQueries(network, host => host === 'down.example.com');

  await assert.doesNotReject(prober.assertAvailable());
});

for (const code of ['EMFILE', 'EADDRNOTAVAIL']) {
  test(`${code} is no failure of the endpoint`, async t => {
    const { checkHost, network } = await startProber(t, [serveValid]);
    failConnections(network, '203.0.113.1', code);

    await assert.rejects(checkHost(), UNAVAILABLE);
  });
}
