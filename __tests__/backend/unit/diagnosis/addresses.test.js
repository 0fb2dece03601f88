import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  describeProblems,
  getOutdatedAddresses,
  LIMITS,
} from '@certleaf/domain';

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
  getHint,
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
import {
  createRecord,
  mockDeadlines,
  probeServers,
  serveChain,
  startProber,
} from './support/probe.js';

const oldChain = createChain([intermediate], { notAfter: getTimeInDays(5) });
const serveNew = serveChain(validChain);
const serveOld = serveChain(oldChain);
const serveSelfSigned = serveChain([
  createLeaf({ sans: [HOST], notAfter: getTimeInDays(3600) }),
]);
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

test('the faults of two addresses are both shown, each with its address', async t => {
  const result = await probeServers(t, [serveLeafOnly, serveSelfSigned]);

  assert.match(getHint(result, 'incompleteChain'), /only 203\.0\.113\.1\./);
  assert.match(getHint(result, 'selfSigned'), /only 203\.0\.113\.2\./);
});

describe('a valid, expiring address beside a self-signed one', () => {
  const checkHost = async t =>
    evaluateFirstCheck(await probeServers(t, [serveOld, serveSelfSigned]));

  test('is invalid and expires with the valid certificate', async t => {
    const { status, expiresAt } = (await checkHost(t)).certificate;

    assert.deepEqual([status, expiresAt], ['invalid', oldChain[0].notAfter]);
  });

  test('opens on the self-signed chain', async t => {
    const { addresses, currentSnapshotId } = (await checkHost(t)).certificate;

    assert.equal(currentSnapshotId, addresses[1].snapshotId);
  });

  test('raises one alert about each address', async t => {
    const { events } = await checkHost(t);

    assert.deepEqual(
      events.map(({ type, hint }) => [type, ...hint.match(/203\.0\.113\.\d/g)]),
      [
        ['invalid', '203.0.113.2'],
        ['expiryReminder', '203.0.113.1'],
      ],
    );
  });

  test('has no outdated address', async t => {
    assert.deepEqual(
      getOutdatedAddresses((await checkHost(t)).certificate),
      [],
    );
  });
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
    t.mock.fn(discardInput, serveThenExpireDeadline, { times: 1 }),
  ]);
  mockDeadlines(t);

  const result = await prober.probeEndpoint(createRecord(), Date.now());

  assertOk(result, ['addressUnreachable']);
  assert.deepEqual(
    result.handshakes.map(entry => entry.failureReason),
    ['timeout', 'none'],
  );
});

test('when every address fails, the furthest attempt gives the reason', async t => {
  const result = await probeServers(t, [null, serveHttp]);

  assertFailure(result, 'handshake', ['nonTlsResponse']);
});

for (const [name, handleConnection] of [
  ['is self-signed', serveSelfSigned],
  ['serves a broken chain', serveLeafOnly],
  ['does not answer', null],
]) {
  test(`the hint names only the address that ${name}`, async t => {
    const result = await probeServers(t, [serveNew, handleConnection]);

    const [{ hint }] = describeProblems(evaluateFirstCheck(result).certificate);

    assert.deepEqual(hint.match(/203\.0\.113\.\d/g), ['203.0.113.2']);
  });
}
