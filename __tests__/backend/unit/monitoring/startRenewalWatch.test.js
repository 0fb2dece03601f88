import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const OLD_LEAF = createLeaf({ daysLeft: 60 });
const DUE_LEAF = createLeaf({ daysLeft: 25 });
const NEW_LEAF = createLeaf({ daysLeft: 150 });
const NEW_LEAF_WITHOUT_CHAIN = { ...NEW_LEAF, findings: ['incompleteChain'] };

function createProMonitor(leaf) {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(leaf);
  return monitor;
}

test('"I renewed" starts a stalled watch afresh', () => {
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

test('"I renewed" later than 72 h after a renewal watches the current leaf', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runDays(5, NEW_LEAF);

  monitor.markRenewed();

  const { state, oldSha256 } = monitor.certificate.renewalWatch;
  assert.deepEqual([state, oldSha256], ['watching', NEW_LEAF.sha256]);
});

test('"I renewed" right after a confirmation does not repeat renewed', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runChecks(1, NEW_LEAF);

  monitor.markRenewed();

  assert.equal(monitor.certificate.renewalWatch.state, 'confirmed');
  assert.equal(monitor.getEvents('renewed').length, 1);
});

test('"I renewed" after a faulty replacement confirms nothing', () => {
  const monitor = createProMonitor(OLD_LEAF);
  monitor.runChecks(1, NEW_LEAF_WITHOUT_CHAIN);

  monitor.markRenewed();

  assert.equal(monitor.certificate.renewalWatch.state, 'watching');
});

test('"I renewed" after a faulty replacement is confirmed once the fault is fixed', () => {
  const monitor = createProMonitor(DUE_LEAF);
  monitor.runDays(5, NEW_LEAF_WITHOUT_CHAIN);
  monitor.markRenewed();

  monitor.checkHost(NEW_LEAF);

  assert.equal(monitor.certificate.renewalWatch.state, 'confirmed');
});

test('"I renewed" on a host that was never reached is confirmed by its first valid leaf', () => {
  const monitor = createProMonitor(null);
  monitor.markRenewed();

  monitor.checkHost(NEW_LEAF);

  assert.equal(monitor.certificate.renewalWatch.state, 'confirmed');
});
