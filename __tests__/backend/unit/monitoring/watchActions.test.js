import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createProMonitor } from './support/monitor.js';

const OLD_LEAF = createFakeLeaf({ daysLeft: 60 });
const DUE_LEAF = createFakeLeaf({ daysLeft: 25 });
const NEW_LEAF = createFakeLeaf({ daysLeft: 150 });
const NEW_LEAF_WITHOUT_CHAIN = { ...NEW_LEAF, findings: ['incompleteChain'] };

test('"I renewed" restarts a stalled watch', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runDays(4, DUE_LEAF);

  monitor.markRenewed();

  const { state, startedBy, startedAt } = monitor.certificate.renewalWatch;
  assert.deepEqual(
    [state, startedBy, startedAt],
    ['watching', 'user', monitor.nowMs],
  );
});

test('a watch that the user started raises renewalStalled once', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.markRenewed();

  monitor.runDays(10, OLD_LEAF);

  assert.deepEqual(monitor.getEventTypes(), ['renewalStalled']);
});

test('renewalStalled names the address that serves the old leaf', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.markRenewed();

  monitor.runDays(3, NEW_LEAF, OLD_LEAF);

  assert.equal(
    monitor.events[0].hint,
    'Install the new certificate on 203.0.113.11 too, and reload the server.',
  );
});

test('"I renewed" within 72 h after a recorded renewal confirms at once', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runDays(3, NEW_LEAF);

  monitor.markRenewed();

  const { state, oldSha256, newSha256 } = monitor.certificate.renewalWatch;
  assert.deepEqual(
    [state, oldSha256, newSha256],
    ['confirmed', OLD_LEAF.sha256, NEW_LEAF.sha256],
  );
  assert.deepEqual(monitor.getEventTypes(), ['renewed']);
});

test('"I renewed" four days after a renewal shows it, and raises no alert', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runChecks(1, NEW_LEAF);
  const renewedAt = monitor.nowMs;
  monitor.runDays(4, NEW_LEAF);

  monitor.markRenewed();
  monitor.runDays(4, NEW_LEAF);

  const { state, confirmedAt } = monitor.certificate.renewalWatch;
  assert.deepEqual([state, confirmedAt], ['confirmed', renewedAt]);
  assert.deepEqual(monitor.getEventTypes(), []);
});

for (const [situation, dayCount, options] of [
  ['with isAnotherRenewal', 4, { isAnotherRenewal: true }],
  ['nearer to the next expiry than to the last renewal', 80, {}],
]) {
  test(`"I renewed" ${situation} watches the current leaf`, () => {
    const monitor = createProMonitor(OLD_LEAF);
    monitor.runDays(dayCount, NEW_LEAF);

    monitor.markRenewed(options);

    const { state, oldSha256 } = monitor.certificate.renewalWatch;
    assert.deepEqual([state, oldSha256], ['watching', NEW_LEAF.sha256]);
  });
}

test('"I renewed" keeps a confirmation that followed a self-signed leaf', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runChecks(
    1,
    createFakeLeaf({ daysLeft: 900, findings: ['selfSigned'] }),
  );
  monitor.runChecks(1, NEW_LEAF);

  monitor.markRenewed();

  assert.deepEqual(monitor.getLogTypes(), ['started', 'marked', 'confirmed']);
});

test('a second "I renewed" keeps the first entry of renewalLog', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.markRenewed();
  monitor.runDays(1, OLD_LEAF);

  monitor.markRenewed();

  assert.deepEqual(monitor.getLogTypes(), ['marked', 'marked']);
});

test('a cancelled watch raises no renewalStalled', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.markRenewed();

  monitor.cancelWatch();
  monitor.runDays(10, OLD_LEAF);

  assert.deepEqual(monitor.getEventTypes(), []);
});

for (const [situation, leaf, expectedState] of [
  ['while its leaf is due', DUE_LEAF, 'idle'],
  ['before its leaf is due', createFakeLeaf({ daysLeft: 32 }), 'watching'],
]) {
  test(`a watch that is cancelled ${situation} is ${expectedState} two days later`, () => {
    const monitor = createProMonitor(leaf);
    monitor.markRenewed();

    monitor.cancelWatch();
    monitor.runDays(2, leaf);

    assert.equal(monitor.getWatchState(), expectedState);
  });
}

test('"I renewed" right after a confirmation does not repeat renewed', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runChecks(1, NEW_LEAF);

  monitor.markRenewed();

  assert.equal(monitor.getWatchState(), 'confirmed');
  assert.equal(monitor.getEvents('renewed').length, 1);
});

test('"I renewed" after a faulty replacement confirms nothing', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runChecks(1, NEW_LEAF_WITHOUT_CHAIN);

  monitor.markRenewed();

  assert.equal(monitor.getWatchState(), 'watching');
});

test('"I renewed" after a faulty replacement is confirmed once the fault is fixed', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runDays(5, NEW_LEAF_WITHOUT_CHAIN);
  monitor.markRenewed();

  monitor.checkHost(NEW_LEAF);

  assert.equal(monitor.getWatchState(), 'confirmed');
});

test('"I renewed" on a host that was never reached is confirmed by its first valid leaf', () => {
  const monitor = createProMonitor(null);
  monitor.markRenewed();
  monitor.runDays(4, null);

  monitor.checkHost(NEW_LEAF);

  assert.equal(monitor.getWatchState(), 'confirmed');
});
