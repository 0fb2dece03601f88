import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@certleaf/domain';

import { createFakeLeaf, START_MS } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const LEAF = createFakeLeaf({ daysLeft: 200 });
const OTHER_LEAF = createFakeLeaf({ daysLeft: 300 });
const MISMATCHED_LEAF = { ...OTHER_LEAF, findings: ['hostnameMismatch'] };

test('checks of an unchanged leaf write one snapshot', () => {
  const monitor = createMonitor();

  monitor.runChecks(5, LEAF);

  assert.deepEqual(
    monitor.snapshots.map(({ id }) => id),
    [monitor.certificate.currentSnapshotId],
  );
});

test('a leaf that is served again reuses its snapshot', () => {
  const monitor = createMonitor();

  [LEAF, OTHER_LEAF, LEAF].forEach(leaf => monitor.runChecks(1, leaf));

  assert.equal(new Set(monitor.snapshots.map(({ id }) => id)).size, 2);
  assert.equal(monitor.certificate.currentSnapshotId, monitor.snapshots[0].id);
});

for (const change of [
  { tlsVersion: 'TLSv1.2' },
  { intermediateDaysLeft: 900 },
]) {
  test(`${JSON.stringify(change)} updates the snapshot and keeps firstSeenAt`, () => {
    const monitor = createMonitor();
    monitor.checkHost(LEAF);

    monitor.runChecks(1, createFakeLeaf({ daysLeft: 200, ...change }));

    const [firstSnapshot, { id, firstSeenAt, checkedAt }] = monitor.snapshots;
    assert.deepEqual(
      [id, firstSeenAt, checkedAt],
      [firstSnapshot.id, START_MS, monitor.nowMs],
    );
  });
}

test('a failure keeps the last known leaf and its snapshot', () => {
  const monitor = createMonitor();
  monitor.checkHost(LEAF);

  monitor.runChecks(1, null);

  const { sha256, notAfter, currentSnapshotId } = monitor.certificate;
  assert.deepEqual(
    [sha256, notAfter, currentSnapshotId],
    [LEAF.sha256, LEAF.notAfter, monitor.snapshots[0].id],
  );
});

test('recentChecks keeps the latest 30 results', () => {
  const monitor = createMonitor();

  monitor.runChecks(35, LEAF);

  const { recentChecks } = monitor.certificate;
  assert.equal(recentChecks.length, LIMITS.maxRecentCheckCount);
  assert.equal(recentChecks.at(-1).checkedAt, monitor.nowMs);
});

test('statusSince is the first check that had the current status', () => {
  const monitor = createMonitor();
  monitor.checkHost(LEAF);

  monitor.runChecks(3, null);

  const { statusSince, recentChecks } = monitor.certificate;
  assert.equal(statusSince, recentChecks[1].checkedAt);
});

test('two evaluations of the same record give an event the same id', () => {
  const [firstMonitor, secondMonitor] = [createMonitor(), createMonitor()];
  const leaf = createFakeLeaf({ daysLeft: 5 });

  firstMonitor.checkHost(leaf);
  secondMonitor.runChecks(1, leaf);

  assert.equal(firstMonitor.events[0].id, secondMonitor.events[0].id);
});

test('events of the same type and time have distinct ids', () => {
  const monitor = createMonitor({ settings: { failAlertAfter: 1 } });

  [null, LEAF, null, LEAF].forEach(leaf => monitor.checkHost(leaf));

  assert.equal(new Set(monitor.events.map(({ id }) => id)).size, 4);
});

test('recentChecks keeps the worst finding', () => {
  const monitor = createMonitor();

  monitor.checkHost(
    createFakeLeaf({ daysLeft: 80, findings: ['weakKey', 'unknownRoot'] }),
  );

  assert.equal(monitor.certificate.recentChecks[0].finding, 'unknownRoot');
});

test('of the alerts of one check, the most urgent is the newest', () => {
  const monitor = createMonitor();
  monitor.runChecks(3, null);

  monitor.runChecks(1, MISMATCHED_LEAF);

  const [recoveredEvent] = monitor.getEvents('recovered');
  assert.ok(
    monitor.getEvents('invalid')[0].createdAt > recoveredEvent.createdAt,
  );
});

test('a result whose probe started before the recorded one is dropped', () => {
  const monitor = createMonitor();
  monitor.checkHost(LEAF);
  const { certificate } = monitor;

  monitor.recordProbe([MISMATCHED_LEAF], { startedAt: monitor.nowMs - 1 });

  assert.equal(monitor.certificate, certificate);
});
