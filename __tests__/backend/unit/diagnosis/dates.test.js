import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertUntrusted,
  assertVerdict,
  evaluateFirstCheck,
} from './support/assertions.js';
import {
  createAuthority,
  createChain,
  createIntermediate,
  getTimeInDays,
  intermediate,
  leaf,
  validChain,
} from './support/chains.js';
import { probeChain } from './support/probe.js';

const expiringIssuer = createIntermediate({
  subject: { CN: 'Expiring CA' },
  notAfter: getTimeInDays(5.5),
});
const futureChain = createChain([intermediate], {
  notBefore: getTimeInDays(10),
});

function probeUnderRoot(t, notAfter) {
  const oldRoot = createAuthority({ subject: { CN: 'Old Root' }, notAfter });
  const chain = createChain([createIntermediate({ issuer: oldRoot })]);
  return probeChain(t, chain, { roots: [oldRoot] });
}

test('a healthy chain expires with its leaf', async t => {
  const probeResult = await probeChain(t, validChain);

  assert.equal(probeResult.firstToExpire.expiresAt, leaf.notAfter);
  assert.equal(probeResult.firstToExpire.expiringIntermediate, null);
});

test('a leaf that is not yet valid is untrusted', async t => {
  assertUntrusted(await probeChain(t, futureChain), ['notYetValid']);
});

test('an intermediate that expires before the leaf sets expiresAt', async t => {
  const probeResult = await probeChain(t, createChain([expiringIssuer]));

  assertVerdict(probeResult, {
    status: 'expiring',
    findings: ['intermediateExpiresBeforeLeaf'],
  });
  assert.equal(probeResult.firstToExpire.expiresAt, expiringIssuer.notAfter);
});

test('the reminder names an expiring intermediate', async t => {
  const probeResult = await probeChain(t, createChain([expiringIssuer]));

  const [reminder] = evaluateFirstCheck(probeResult).events;

  assert.match(reminder.message, /Expiring CA.*5 days/);
});

test('an expiring root is named', async t => {
  const probeResult = await probeUnderRoot(t, getTimeInDays(5));

  assertVerdict(probeResult, {
    status: 'expiring',
    findings: ['intermediateExpiresBeforeLeaf'],
  });
  assert.equal(probeResult.firstToExpire.expiringIntermediate, 'Old Root');
});

test('an expired root is untrusted', async t => {
  const probeResult = await probeUnderRoot(t, getTimeInDays(-1));

  assertUntrusted(probeResult, ['intermediateExpired']);
});

for (const [description, chain, nowMs, expected] of [
  ['at notAfter', validChain, leaf.notAfter, []],
  ['just after notAfter', validChain, leaf.notAfter + 1, ['expired']],
  ['before notBefore', validChain, getTimeInDays(-11), ['notYetValid']],
  ['after a future notBefore', futureChain, getTimeInDays(11), []],
  [
    'after the intermediate',
    createChain([expiringIssuer]),
    getTimeInDays(6),
    ['intermediateExpired'],
  ],
]) {
  test(`date findings follow a nowMs ${description}`, async t => {
    const { findings } = await probeChain(t, chain, { nowMs });

    assert.deepEqual(findings, expected);
  });
}
