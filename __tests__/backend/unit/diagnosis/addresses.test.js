import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeProblems, LIMITS } from '@certleaf/domain';

import {
  discardInput,
  serveHttp,
} from '../../../../dev/servers/connectionHandlers.js';
import {
  assertFailure,
  assertOk,
  assertUntrusted,
  assertVerdict,
  evaluateFirstCheck,
} from './support/assertions.js';
import {
  createChain,
  createLeaf,
  getTimeInDays,
  HOST,
  intermediate,
  leaf,
  validChain,
} from './support/chains.js';
import { probeServers, serveChain, startProber } from './support/probe.js';

const oldChain = createChain([intermediate], { notAfter: getTimeInDays(5) });
const serveNew = serveChain(validChain);
const serveOld = serveChain(oldChain);
const serveLeafOnly = serveChain([leaf]);

for (const [position, connectionHandlers] of [
  ['first', [serveOld, serveNew]],
  ['second', [serveNew, serveOld]],
]) {
  test(`the old certificate on the ${position} address decides`, async t => {
    const result = await probeServers(t, connectionHandlers);

    assertVerdict(result, {
      status: 'expiring',
      findings: ['addressCertificateMismatch'],
    });
    assert.equal(result.served.sha256, oldChain[0].sha256);
  });
}

test('an invalid certificate outranks one that expires sooner', async t => {
  const result = await probeServers(t, [serveOld, serveLeafOnly]);

  assertUntrusted(result, ['incompleteChain', 'addressCertificateMismatch']);
});

test('a broken chain on one address decides under the same leaf', async t => {
  const result = await probeServers(t, [serveNew, serveLeafOnly]);

  assertUntrusted(result, ['incompleteChain']);
});

test('advice on an address that does not decide is kept', async t => {
  const serveLegacy = serveChain(validChain, {
    minVersion: 'TLSv1',
    maxVersion: 'TLSv1',
  });

  const { findings } = await probeServers(t, [serveOld, serveLegacy]);

  assert.deepEqual(findings, ['addressCertificateMismatch', 'legacyTls']);
});

test('the faults of two addresses are both listed', async t => {
  const serveSelfSigned = serveChain([createLeaf({ sans: [HOST] })]);

  const { findings } = await probeServers(t, [serveLeafOnly, serveSelfSigned]);

  assert.deepEqual(findings.slice(0, 2), ['selfSigned', 'incompleteChain']);
});

test('a dead address beside a live one is ok with addressUnreachable', async t => {
  assertOk(await probeServers(t, [null, serveNew]), ['addressUnreachable']);
});

test('a live address keeps its result when another one times out', async t => {
  function serveThenExpireDeadline(socket) {
    socket.on('close', () => t.mock.timers.tick(LIMITS.checkTimeoutMs));
    serveNew(socket);
  }
  const { prober } = await startProber(t, [
    discardInput,
    serveThenExpireDeadline,
  ]);
  t.mock.timers.enable({ apis: ['setTimeout'] });

  const result = await prober.probeEndpoint(
    { host: HOST, port: 443 },
    Date.now(),
  );

  assertOk(result, ['addressUnreachable']);
  assert.deepEqual(
    result.addresses.map(entry => entry.failureReason),
    ['timeout', 'none'],
  );
});

test('when every address fails, the furthest attempt gives the reason', async t => {
  const result = await probeServers(t, [null, serveHttp]);

  assertFailure(result, 'handshake', ['nonTlsResponse']);
});

test('at most 8 addresses are checked', async t => {
  const { addresses } = await probeServers(t, Array(9).fill(serveNew));

  assert.equal(addresses.length, 8);
});

for (const [name, handleConnection] of [
  ['serves an older certificate', serveOld],
  ['serves a broken chain', serveLeafOnly],
  ['does not answer', null],
]) {
  test(`the hint names only the address that ${name}`, async t => {
    const result = await probeServers(t, [serveNew, handleConnection]);

    const [{ hint }] = describeProblems(evaluateFirstCheck(result).certificate);

    assert.deepEqual(hint.match(/203\.0\.113\.\d/g), ['203.0.113.2']);
  });
}
