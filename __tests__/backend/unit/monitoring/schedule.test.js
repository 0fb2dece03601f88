import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, isCheckOverdue, MINUTE_MS } from '@certleaf/domain';

import { createFakeLeaf, START_MS } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const HEALTHY_LEAF = createFakeLeaf({ daysLeft: 200 });

for (const [situation, leaf, expectedGapHours, settings] of [
  ['a healthy certificate', HEALTHY_LEAF, 24],
  ['14 days left', createFakeLeaf({ daysLeft: 14 }), 6],
  ['a failing host', null, 6],
  ['an invalid certificate', { ...HEALTHY_LEAF, findings: ['selfSigned'] }, 6],
  ['checkIntervalHours 6', HEALTHY_LEAF, 6, { checkIntervalHours: 6 }],
]) {
  test(`checks that finish seconds into each run stay ${expectedGapHours} h apart for ${situation}`, () => {
    const monitor = createMonitor({ settings });

    monitor.runChecks(6, leaf);

    const times = monitor.certificate.recentChecks.map(
      check => check.checkedAt,
    );
    const gapHours = times
      .slice(1)
      .map((timeMs, index) => (timeMs - times[index]) / HOUR_MS);
    assert.deepEqual(gapHours, Array(5).fill(expectedGapHours));
  });
}

test('a check between runs is followed by the last run within 24 h', () => {
  const monitor = createMonitor();
  monitor.nowMs = Date.parse('2027-01-01T17:30:00Z');

  monitor.checkHost(HEALTHY_LEAF);

  assert.equal(
    monitor.certificate.nextCheckAt,
    Date.parse('2027-01-02T12:00:00Z'),
  );
});

test('choosing 6 hours moves the next check to the next run', () => {
  const monitor = createMonitor();
  monitor.checkHost(HEALTHY_LEAF);
  monitor.nowMs += 7 * HOUR_MS;

  monitor.updateSettings({ checkIntervalHours: 6 });

  assert.equal(monitor.certificate.nextCheckAt, START_MS + 12 * HOUR_MS);
});

test('pausing clears nextCheckAt', () => {
  const monitor = createMonitor();

  monitor.editCertificate({ paused: true });

  assert.equal(monitor.certificate.nextCheckAt, null);
});

test('an on-demand check does not schedule a paused certificate', () => {
  const monitor = createMonitor({ paused: true });

  monitor.checkHost(HEALTHY_LEAF);

  assert.equal(monitor.certificate.nextCheckAt, null);
});

test('resuming makes the certificate due and clears pausedReason', () => {
  const monitor = createMonitor();
  monitor.editCertificate({ paused: true, pausedReason: 'slotLimit' });
  monitor.nowMs += HOUR_MS;

  monitor.editCertificate({ paused: false });

  const { nextCheckAt, pausedReason } = monitor.certificate;
  assert.deepEqual([nextCheckAt, pausedReason], [monitor.nowMs, null]);
});

test('resuming a certificate that is not paused keeps its schedule', () => {
  const monitor = createMonitor();
  monitor.checkHost(HEALTHY_LEAF);

  monitor.editCertificate({ paused: false });

  assert.equal(monitor.certificate.nextCheckAt, START_MS + DAY_MS);
});

for (const [situation, nextCheckAt, elapsedMs, expected] of [
  ['while its run is in progress', START_MS, 10 * MINUTE_MS, false],
  ['two hours after its run', START_MS, 2 * HOUR_MS, true],
  [
    'before the run that follows a resume',
    START_MS + HOUR_MS,
    5 * HOUR_MS,
    false,
  ],
  ['while paused', null, 100 * DAY_MS, false],
]) {
  test(`isCheckOverdue is ${expected} ${situation}`, () => {
    assert.equal(
      isCheckOverdue({ nextCheckAt }, START_MS + elapsedMs),
      expected,
    );
  });
}
