import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, listReminders, SECOND_MS } from '@certleaf/domain';

import { createFakeLeaf, START_MS } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const SETTINGS = { autoRenewEnabled: true };

/** Returns the leaf that a server has at timeMs if it renews with a third left. */
function getServedLeaf(lifetimeMs, timeMs) {
  const issuedAt = timeMs - (timeMs % ((lifetimeMs * 2) / 3));
  return createFakeLeaf({ notAfter: issuedAt + lifetimeMs, lifetimeMs });
}

/** Runs the scheduled checks of dayCount days, and returns the last leaf served. */
function runHealthyRenewals(monitor, lifetimeMs, dayCount) {
  while (monitor.nowMs < START_MS + dayCount * DAY_MS) {
    monitor.runChecks(
      1,
      getServedLeaf(lifetimeMs, monitor.certificate.nextCheckAt),
    );
  }
  return getServedLeaf(lifetimeMs, monitor.nowMs);
}

for (const [lifetime, lifetimeMs, checkIntervalMs] of [
  ['90-day', 90 * DAY_MS, DAY_MS],
  ['45-day', 45 * DAY_MS, 6 * HOUR_MS],
  ['160-hour', 160 * HOUR_MS, 6 * HOUR_MS],
  ['24-hour', DAY_MS, 6 * HOUR_MS],
]) {
  test(`a year of healthy ${lifetime} renewals raises no alert`, () => {
    const monitor = createMonitor({ settings: SETTINGS, proOwned: true });

    runHealthyRenewals(monitor, lifetimeMs, 365);

    assert.deepEqual(monitor.getEventTypes(), []);
  });

  test(`a stopped ${lifetime} renewal is alerted at the first check in the last quarter`, () => {
    const monitor = createMonitor({ settings: SETTINGS });
    const lastLeaf = runHealthyRenewals(monitor, lifetimeMs, 10);

    monitor.runDays(lifetimeMs / DAY_MS, lastLeaf);

    const delayMs =
      monitor.events[0].createdAt - (lastLeaf.notAfter - lifetimeMs / 4);
    assert.ok(
      delayMs >= 0 && delayMs < checkIntervalMs,
      `delayMs is ${delayMs}`,
    );
  });
}

for (const [lifetime, lifetimeMs, fields, expectedThresholds] of [
  ['101 days', 101 * DAY_MS, {}, [30, 14, 7, 3, 1, 0]],
  ['101 days', 101 * DAY_MS, { autoRenewEnabled: true }, [25, 14, 7, 3, 1, 0]],
  ['100 days', 100 * DAY_MS, {}, [25, 14, 7, 3, 1, 0]],
  ['90 days', 90 * DAY_MS, { reminderDays: [5, 40] }, [40, 5, 0]],
  ['64 days less a second', 64 * DAY_MS - SECOND_MS, {}, [16, 14, 7, 3, 1, 0]],
  ['160 hours', 160 * HOUR_MS, {}, [1, 0]],
  ['24 hours', DAY_MS, {}, [0]],
]) {
  test(`a lifetime of ${lifetime} with ${JSON.stringify(fields)} has reminders at ${expectedThresholds}`, () => {
    const monitor = createMonitor({ settings: SETTINGS, ...fields });
    monitor.checkHost(createFakeLeaf({ daysLeft: 0, lifetimeMs }));

    const reminders = listReminders(monitor.certificate, monitor.settings);

    assert.deepEqual(
      reminders.map(({ threshold }) => threshold),
      expectedThresholds,
    );
  });
}

test('setting autoRenewEnabled after a reminder at 21 days left repeats none', () => {
  const monitor = createMonitor();
  const leaf = createFakeLeaf({ daysLeft: 21, lifetimeMs: 90 * DAY_MS });
  monitor.checkHost(leaf);

  monitor.updateSettings(SETTINGS);
  monitor.runChecks(1, leaf);

  assert.deepEqual(monitor.getReminderThresholds(), [30]);
});

test('setting autoRenewEnabled makes a certificate that is on time ok, and ends its watch', () => {
  const monitor = createMonitor({ proOwned: true });
  monitor.checkHost(createFakeLeaf({ daysLeft: 5, lifetimeMs: 160 * HOUR_MS }));

  monitor.updateSettings(SETTINGS);

  const { status, risk } = monitor.certificate;
  assert.deepEqual(
    [status, risk, monitor.getWatchState()],
    ['ok', 'low', 'idle'],
  );
});

for (const [failureCount, expectedTypes] of [
  [2, []],
  [3, ['checkFailing', 'expired']],
]) {
  test(`${failureCount} failed checks past the last known expiry raise ${expectedTypes.length} alerts`, () => {
    const monitor = createMonitor({ settings: SETTINGS });
    monitor.checkHost(
      createFakeLeaf({ notAfter: START_MS + 9 * HOUR_MS, lifetimeMs: DAY_MS }),
    );

    monitor.runChecks(failureCount, null);

    assert.deepEqual(monitor.getEventTypes(), expectedTypes);
  });
}
