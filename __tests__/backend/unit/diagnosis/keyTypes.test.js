import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@certleaf/domain';

import { resetConnection } from '../../../../dev/servers/connectionHandlers.js';
import { assertOk, assertVerdict, getHint } from './support/assertions.js';
import {
  createChain,
  createHostLeaf,
  getTimeInDays,
  intermediate,
  validChain,
} from './support/chains.js';
import {
  mockDeadlines,
  probeServers,
  serveChains,
  startProber,
} from './support/probe.js';

const { keyPair } = createHostLeaf({
  key: { type: 'rsa', modulusLength: 2048 },
});
const createRsaChain = options =>
  createChain([intermediate], { keyPair, ...options });
const EXPIRED = { notAfter: getTimeInDays(-1) };
const rsaChain = createRsaChain();

for (const [expiredKeyType, chains, serverOptions] of [
  ['RSA', [validChain, createRsaChain(EXPIRED)], { maxVersion: 'TLSv1.3' }],
  ['RSA', [validChain, createRsaChain(EXPIRED)], { maxVersion: 'TLSv1.2' }],
  [
    'ECDSA',
    [rsaChain, createChain([intermediate], EXPIRED)],
    { maxVersion: 'TLSv1.2', ciphers: 'aRSA+ECDHE:aECDSA' },
  ],
]) {
  test(`an expired ${expiredKeyType} certificate behind a valid one is named on ${serverOptions.maxVersion}`, async t => {
    const probeResult = await probeServers(t, [
      serveChains(chains, serverOptions),
    ]);

    assertVerdict(probeResult, { status: 'expired', findings: ['expired'] });
    assert.match(
      getHint(probeResult, 'expired'),
      RegExp(`only the ${expiredKeyType} certificate`),
    );
  });
}

test('two valid certificates are ok and have an entry each', async t => {
  const probeResult = await probeServers(t, [
    serveChains([validChain, rsaChain]),
  ]);

  assertOk(probeResult);
  assert.deepEqual(
    probeResult.handshakes.map(({ servedLeaf }) => servedLeaf.keyAlgorithm),
    ['ECDSA', 'RSA'],
  );
});

test('a second certificate for another name is ignored', async t => {
  const defaultChain = createRsaChain({
    sans: ['other.example.net'],
    ...EXPIRED,
  });

  assertOk(await probeServers(t, [serveChains([validChain, defaultChain])]));
});

test('a second certificate counts when it has the names of a mismatching first one', async t => {
  const sans = ['other.example.net'];
  const chains = [
    createChain([intermediate], { sans }),
    createRsaChain({ sans, ...EXPIRED }),
  ];

  const { findings } = await probeServers(t, [serveChains(chains)]);

  assert.deepEqual(findings, ['expired', 'hostnameMismatch']);
});

/** Returns a prober after its first check of a server that sends chains. */
async function startCheckedServer(t, chains) {
  const server = { handleConnection: serveChains(chains) };
  const setup = await startProber(t, [
    socket => server.handleConnection(socket),
  ]);
  await setup.checkHost();
  setup.sockets.length = 0;
  return { ...setup, server };
}

for (const [
  description,
  { chains = [validChain], nextChains = chains, ...options },
  expected,
] of [
  ['an unchanged leaf', { nowMs: getTimeInDays(6) }, 1],
  ['an unchanged leaf after a week', { nowMs: getTimeInDays(7) }, 2],
  ['an unchanged leaf on demand', { trigger: 'checkNow' }, 2],
  ['a new leaf', { nextChains: [createChain([intermediate])] }, 2],
  ['a known second certificate', { chains: [validChain, rsaChain] }, 2],
]) {
  test(`the check of ${description} makes ${expected} handshakes`, async t => {
    const { checkHost, server, sockets } = await startCheckedServer(t, chains);
    server.handleConnection = serveChains(nextChains);

    await checkHost(options);

    assert.equal(sockets.length, expected);
  });
}

test('a removed expired certificate makes the host ok', async t => {
  const { checkHost, server } = await startCheckedServer(t, [
    validChain,
    createRsaChain(EXPIRED),
  ]);
  server.handleConnection = serveChains([validChain]);

  assert.equal((await checkHost()).certificate.status, 'ok');
});

function timeOutSecondHandshakes(t, server) {
  const connectionHandlers = [
    server.handleConnection,
    () => t.mock.timers.tick(LIMITS.checkTimeoutMs),
  ];
  let connectionCount = 0;
  server.handleConnection = socket =>
    connectionHandlers[connectionCount++ % 2](socket);
  mockDeadlines(t);
}

for (const [description, chains, expected] of [
  ['is ignored', [validChain], 'ok'],
  [
    'does not hide a known certificate',
    [validChain, createRsaChain(EXPIRED)],
    'error',
  ],
]) {
  test(`a timeout of the second handshake ${description}`, async t => {
    const { checkHost, server } = await startCheckedServer(t, chains);
    timeOutSecondHandshakes(t, server);

    const { certificate } = await checkHost({ trigger: 'checkNow' });

    assert.equal(certificate.status, expected);
  });
}

for (const [dayCounts, expected] of [
  [[1, 2], 'error'],
  [[8, 9], 'ok'],
]) {
  test(`timeouts of the second handshake ${dayCounts.join(' and ')} days after a second certificate give the status ${expected}`, async t => {
    const { checkHost, server } = await startCheckedServer(t, [
      validChain,
      createRsaChain(EXPIRED),
    ]);
    timeOutSecondHandshakes(t, server);
    await checkHost({ nowMs: getTimeInDays(dayCounts[0]) });

    const { certificate } = await checkHost({
      nowMs: getTimeInDays(dayCounts[1]),
    });

    assert.equal(certificate.status, expected);
  });
}

test('after a reset of the second handshake, the next check repeats it', async t => {
  const serveBoth = serveChains([validChain, createRsaChain(EXPIRED)]);
  const connectionHandlers = [serveBoth, resetConnection];
  const { checkHost } = await startProber(t, [
    socket => (connectionHandlers.shift() ?? serveBoth)(socket),
  ]);
  await checkHost();

  assert.equal((await checkHost()).certificate.status, 'expired');
});
