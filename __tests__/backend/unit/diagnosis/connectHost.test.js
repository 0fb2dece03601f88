import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeProblems, getTroubleshootingGuide } from '@certleaf/domain';

import { assertOk } from './support/assertions.js';
import { HOST, validChain } from './support/chains.js';
import { createRecord, serveChain, startProber } from './support/probe.js';

const CONNECT_HOST = 'origin.example.net';
const certificate = createRecord({ connectHost: CONNECT_HOST });

for (const connectHost of [CONNECT_HOST, '203.0.113.1']) {
  test(`host is the SNI and the name to match on ${connectHost}`, async t => {
    const SNICallback = t.mock.fn((_name, callback) => callback(null));
    const { prober } = await startProber(t, [
      serveChain(validChain, { SNICallback }),
    ]);

    assertOk(
      await prober.probeEndpoint(createRecord({ connectHost }), Date.now()),
    );

    assert.equal(SNICallback.mock.calls[0].arguments[0], HOST);
  });
}

test('a connectHost that resolves to a private address gets no connection', async t => {
  const { network, prober, sockets } = await startProber(t, [
    serveChain(validChain),
  ]);
  network.resolver.resolve4 = async host => [
    host === CONNECT_HOST ? '10.0.0.5' : '203.0.113.1',
  ];

  const { findings } = await prober.probeEndpoint(certificate, Date.now());

  assert.deepEqual(findings, ['privateAddress']);
  assert.deepEqual(sockets, []);
});

test('a DNS failure names connectHost', () => {
  const [{ hint }] = describeProblems({ ...certificate, failureReason: 'dns' });

  assert.match(hint, /no address for origin\.example\.net,/);
});

for (const [code, expectedPattern] of [
  ['dns', /-q origin\.example\.net$/],
  [
    'selfSigned',
    /-connect origin\.example\.net:443 .*-servername www\.example\.com/s,
  ],
]) {
  test(`the command for ${code} asks connectHost`, () => {
    assert.match(
      getTroubleshootingGuide(code, certificate).command,
      expectedPattern,
    );
  });
}
