import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor, createProMonitor } from './support/monitor.js';

const OLD_LEAF = createFakeLeaf({ daysLeft: 25 });
const NEW_LEAF = createFakeLeaf({ daysLeft: 90 });

test('a watch starts by itself at the largest reminder day', () => {
  const leaf = createFakeLeaf({ daysLeft: 35 });
  const monitor = createMonitor({ proOwned: true });

  monitor.runDays(5, leaf);

  assert.deepEqual(monitor.certificate.renewalWatch, {
    certificateId: monitor.certificate.id,
    state: 'watching',
    startedAt: monitor.nowMs,
    startedBy: 'automatic',
    oldSha256: leaf.sha256,
    newSha256: null,
    confirmedAt: null,
  });
});

test('no watch starts without PRO', () => {
  const monitor = createMonitor();

  monitor.checkHost(OLD_LEAF);

  assert.equal(monitor.getWatchState(), 'idle');
});

test('a new leaf with a later notAfter confirms the watch', () => {
  const monitor = createProMonitor(OLD_LEAF);

  monitor.runChecks(1, NEW_LEAF);

  const { state, newSha256, confirmedAt } = monitor.certificate.renewalWatch;
  assert.deepEqual(
    [state, newSha256, confirmedAt],
    ['confirmed', NEW_LEAF.sha256, monitor.nowMs],
  );
  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder', 'renewed']);
});

for (const [replacement, leaves] of Object.entries({
  'a mismatched leaf': [
    createFakeLeaf({ daysLeft: 90, findings: ['hostnameMismatch'] }),
  ],
  'a leaf with an incomplete chain': [
    createFakeLeaf({ daysLeft: 90, findings: ['incompleteChain'] }),
  ],
  'a new leaf on one of two addresses': [OLD_LEAF, NEW_LEAF],
  'a failed check': [null],
})) {
  test(`${replacement} confirms nothing`, () => {
    const monitor = createProMonitor(OLD_LEAF);

    monitor.runChecks(1, ...leaves);

    assert.equal(monitor.getWatchState(), 'watching');
    assert.deepEqual(monitor.getEvents('renewed'), []);
  });
}

test('renewing one of two leaves that expire together confirms nothing', () => {
  const rsaLeaf = createFakeLeaf({
    notAfter: OLD_LEAF.notAfter + 1000,
    keyAlgorithm: 'RSA',
  });
  const monitor = createProMonitor([OLD_LEAF, rsaLeaf]);

  monitor.runChecks(1, [NEW_LEAF, rsaLeaf]);

  assert.equal(monitor.getWatchState(), 'watching');
});

test('a later leaf that has expired too confirms nothing', () => {
  const monitor = createProMonitor(createFakeLeaf({ daysLeft: -10 }));

  monitor.runChecks(1, createFakeLeaf({ daysLeft: -5 }));

  assert.equal(monitor.getWatchState(), 'watching');
});

test('a revoked successor of a revoked leaf confirms nothing', () => {
  const findings = ['revoked'];
  const monitor = createProMonitor({ ...OLD_LEAF, findings });

  monitor.runChecks(1, { ...NEW_LEAF, findings });

  assert.equal(monitor.getWatchState(), 'watching');
});

test('a fault that the old leaf had too does not block the confirmation', () => {
  const findings = ['unknownRoot'];
  const monitor = createProMonitor(createFakeLeaf({ daysLeft: 25, findings }));

  monitor.runChecks(1, createFakeLeaf({ daysLeft: 90, findings }));

  assert.equal(monitor.getWatchState(), 'confirmed');
});

for (const [dayCount, expectedState] of [
  [2, 'watching'],
  [3, 'stalled'],
]) {
  test(`a watch is ${expectedState} after ${dayCount * 24} h without a renewal`, () => {
    const monitor = createProMonitor(OLD_LEAF);

    monitor.runDays(dayCount, OLD_LEAF);

    assert.equal(monitor.getWatchState(), expectedState);
  });
}

test('an automatic watch stalls without an alert', () => {
  const monitor = createProMonitor(OLD_LEAF);

  monitor.runDays(5, OLD_LEAF);

  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder']);
});

test('a stalled watch can still be confirmed', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runDays(5, OLD_LEAF);

  monitor.runChecks(1, NEW_LEAF);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('renewed is raised once while a CDN alternates the old and the new leaf', () => {
  const monitor = createProMonitor(OLD_LEAF);

  for (const leaf of [NEW_LEAF, OLD_LEAF, NEW_LEAF, OLD_LEAF, NEW_LEAF]) {
    monitor.runChecks(1, leaf);
  }

  assert.equal(monitor.getEvents('renewed').length, 1);
});

test('renewed replaces recovered after an expiry', () => {
  const monitor = createProMonitor(createFakeLeaf({ daysLeft: -2 }));

  monitor.runChecks(2, NEW_LEAF);

  assert.deepEqual(monitor.getEventTypes(), ['expired', 'renewed']);
});

test('the next watch starts when the renewed leaf is due', () => {
  const monitor = createProMonitor(OLD_LEAF);

  monitor.runDays(60, NEW_LEAF);

  const { state, oldSha256 } = monitor.certificate.renewalWatch;
  assert.deepEqual([state, oldSha256], ['watching', NEW_LEAF.sha256]);
});

test('an automatic watch ends when its leaf is no longer due', () => {
  const monitor = createProMonitor(OLD_LEAF);

  monitor.editCertificate({ reminderDays: [5] });
  monitor.runChecks(1, OLD_LEAF);

  assert.equal(monitor.getWatchState(), 'idle');
});
