import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatOutdatedAddresses } from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { runCheckSequence } from './support/monitor.js';

const EXPIRED = createFakeLeaf({ daysLeft: -2 });
const EARLIER = createFakeLeaf({ daysLeft: 15 });
const OLD = createFakeLeaf({ daysLeft: 20 });
const OTHER = createFakeLeaf({ daysLeft: 50 });
const NEW = createFakeLeaf({ daysLeft: 90 });
const RSA = createFakeLeaf({ daysLeft: 70, keyAlgorithm: 'RSA' });
const SELF_SIGNED = createFakeLeaf({ daysLeft: 900, findings: ['selfSigned'] });

for (const [change, leaves] of Object.entries({
  'one server goes back to the old leaf': [OLD, NEW],
  'every server goes back to the old leaf': [OLD, OLD],
  'one server gets a self-signed leaf': [SELF_SIGNED, NEW],
  'every server gets a self-signed leaf': [SELF_SIGNED, SELF_SIGNED],
})) {
  test(`a confirmed watch reopens when ${change}`, () => {
    const monitor = runCheckSequence([[OLD, OLD], [NEW, NEW], leaves, leaves]);

    assert.equal(monitor.getWatchState(), 'watching');
    assert.deepEqual(monitor.getLogTypes(), [
      'started',
      'confirmed',
      'reopened',
    ]);
  });
}

test('a reopened watch is confirmed again by the new leaf', () => {
  const monitor = runCheckSequence([[OLD], [NEW], [SELF_SIGNED], [NEW]]);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('a reopened watch waits until its reopened incident closes', () => {
  const monitor = runCheckSequence([[EXPIRED], [NEW], [EXPIRED], [NEW]]);

  assert.equal(monitor.getWatchState(), 'watching');
  assert.deepEqual(monitor.getEventTypes(), ['expired', 'renewed', 'expired']);
});

test('a confirmed watch turns idle when its leaf is replaced by a valid one', () => {
  const monitor = runCheckSequence([[OLD], [OTHER], [NEW]]);

  assert.equal(monitor.getWatchState(), 'idle');
});

for (const [expiry, leaf] of Object.entries({
  earlier: EARLIER,
  'at the same time': createFakeLeaf({ daysLeft: 20, serial: '02' }),
})) {
  test(`a replacement that expires ${expiry} leaves the watch idle`, () => {
    const monitor = runCheckSequence([[OLD], [leaf]]);

    assert.equal(monitor.getWatchState(), 'idle');
    assert.deepEqual(monitor.getLogTypes(), ['started', 'replaced']);
  });
}

test('the renewal after a replacement that expires earlier is confirmed', () => {
  const monitor = runCheckSequence([[OLD], [EARLIER], [NEW]]);

  const { state, oldSha256 } = monitor.certificate.renewalWatch;
  assert.deepEqual([state, oldSha256], ['confirmed', EARLIER.sha256]);
});

test('of two servers with their own leaves, neither is outdated', () => {
  const { certificate } = runCheckSequence([[OLD, OTHER]]);

  assert.equal(formatOutdatedAddresses(certificate), '');
});

test('renewing one of two servers with their own leaves gives that server’s date', () => {
  const monitor = runCheckSequence([
    [OLD, OTHER],
    [NEW, OTHER],
  ]);

  const { summary, sha256 } = monitor.getEvents('renewed')[0];
  assert.deepEqual(
    [summary, sha256],
    ['Renewed until Apr 1, 2027, 20:00 UTC', NEW.sha256],
  );
  assert.equal(monitor.certificate.renewalWatch.newSha256, NEW.sha256);
});

test('removing the server with the watched leaf confirms nothing', () => {
  const monitor = runCheckSequence([
    [OLD, OTHER],
    [[], OTHER],
  ]);

  assert.deepEqual(monitor.getLogTypes(), ['started', 'ended']);
});

for (const [change, checks, expectedCount] of [
  ['a renewal and its rollback', [[OLD], [NEW], [NEW], [OLD]], 2],
  [
    'a renewal of two servers in turn',
    [
      [OLD, OLD],
      [NEW, OLD],
      [NEW, NEW],
    ],
    2,
  ],
  ['a renewal on a new address', [[OLD], [[], NEW]], 1],
  ['an outage', [[OLD], [null], [OLD]], 0],
  [
    'an unreachable address',
    [
      [OLD, OTHER],
      [null, OTHER],
      [OLD, OTHER],
    ],
    0,
  ],
  ['an added RSA leaf', [[OLD], [[OLD, RSA]]], 0],
]) {
  test(`${change} records ${expectedCount} replacementTimes`, () => {
    const { replacementTimes } = runCheckSequence(checks).certificate;

    assert.equal(replacementTimes.length, expectedCount);
  });
}
