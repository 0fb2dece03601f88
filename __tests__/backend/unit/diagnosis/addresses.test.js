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
  test(`the old certificate on the ${position} address sets the status`, async t => {
    const probeResult = await probeServers(t, connectionHandlers);

    assertVerdict(probeResult, {
      status: 'expiring',
      findings: ['addressCertificateMismatch'],
    });
    assert.equal(probeResult.servedLeaf.sha256, oldChain[0].sha256);
  });
}

test('an invalid certificate outranks one that expires sooner', async t => {
  const probeResult = await probeServers(t, [serveOld, serveLeafOnly]);

  assertUntrusted(probeResult, [
    'incompleteChain',
    'addressCertificateMismatch',
  ]);
});

test('a broken chain on one address sets the status under the same leaf', async t => {
  const probeResult = await probeServers(t, [serveNew, serveLeafOnly]);

  assertUntrusted(probeResult, ['incompleteChain']);
});

test('the findings of an address that does not set the status are kept', async t => {
  const serveLegacy = serveChain(validChain, {
    minVersion: 'TLSv1',
    maxVersion: 'TLSv1',
  });

  const { findings } = await probeServers(t, [serveOld, serveLegacy]);

  assert.deepEqual(findings, ['addressCertificateMismatch', 'legacyTls']);
});

test('the faults of two addresses are both shown, each with its address', async t => {
  const probeResult = await probeServers(t, [serveLeafOnly, serveSelfSigned]);

  assert.match(
    getHint(probeResult, 'incompleteChain'),
    /only 203\.0\.113\.1\./,
  );
  assert.match(getHint(probeResult, 'selfSigned'), /only 203\.0\.113\.2\./);
});

describe('a valid, expiring address beside a self-signed one', () => {
  const checkHost = async t =>
    evaluateFirstCheck(await probeServers(t, [serveOld, serveSelfSigned]));

  test('is invalid and expires with the valid certificate', async t => {
    const { status, expiresAt } = (await checkHost(t)).certificate;

    assert.deepEqual([status, expiresAt], ['invalid', oldChain[0].notAfter]);
  });

  test('has the self-signed chain as its current snapshot', async t => {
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

test('an unreachable address beside a valid one is ok with addressUnreachable', async t => {
  assertOk(await probeServers(t, [null, serveNew]), ['addressUnreachable']);
});

test('a valid address keeps its result when another one times out', async t => {
  function serveThenExpireDeadline(socket) {
    socket.on('close', () => t.mock.timers.tick(LIMITS.checkTimeoutMs));
    serveNew(socket);
  }
  const { prober } = await startProber(t, [
    discardInput,
    t.mock.fn(discardInput, serveThenExpireDeadline, { times: 1 }),
  ]);
  mockDeadlines(t);

  const probeResult = await prober.probeEndpoint(createRecord(), Date.now());

  assertOk(probeResult, ['addressUnreachable']);
  assert.deepEqual(
    probeResult.handshakes.map(entry => entry.failureReason),
    ['timeout', 'none'],
  );
});

test('when every address fails, the furthest attempt gives the reason', async t => {
  const probeResult = await probeServers(t, [null, serveHttp]);

  assertFailure(probeResult, 'handshake', ['nonTlsResponse']);
});

for (const [description, handleConnection] of [
  ['is self-signed', serveSelfSigned],
  ['serves a broken chain', serveLeafOnly],
  ['does not answer', null],
]) {
  test(`the hint names only the address that ${description}`, async t => {
    const probeResult = await probeServers(t, [serveNew, handleConnection]);

    const [{ hint }] = describeProblems(
      evaluateFirstCheck(probeResult).certificate,
    );

    assert.deepEqual(hint.match(/203\.0\.113\.\d/g), ['203.0.113.2']);
  });
}
