import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, forecastReminders, HOUR_MS } from '@certleaf/domain';
import fc from 'fast-check';

import { createLeaf, START_MS } from '../../support/probeResults.js';
import { CHECK_DURATION_MS, createMonitor } from './support/monitor.js';

const RUN_OPTIONS = { seed: 20270101, numRuns: 200 };

const reminderDays = fc.uniqueArray(fc.integer({ min: 1, max: 40 }), {
  maxLength: 5,
});

// The half hour keeps an expiry out of the seconds that a check takes.
const leaf = fc
  .record({
    hoursLeft: fc.integer({ min: -24, max: 70 * 24 }),
    lifetimeDays: fc.constantFrom(7, 45, 64, 90, 365),
    findings: fc.constantFrom([], [], ['unknownRoot'], ['hostnameMismatch']),
    intermediateDaysLeft: fc.constantFrom(2000, 2000, 20),
  })
  .map(({ hoursLeft, lifetimeDays, ...options }) =>
    createLeaf({
      ...options,
      notAfter: START_MS + (hoursLeft + 0.5) * HOUR_MS,
      lifetimeMs: lifetimeDays * DAY_MS,
    }),
  );

const settingsChange = fc.record(
  {
    reminderDays,
    expiryDayAlert: fc.boolean(),
    failAlertAfter: fc.integer({ min: 1, max: 5 }),
  },
  { requiredKeys: [] },
);

const certificateChange = fc.record(
  {
    reminderDays: fc.option(reminderDays, { freq: 2 }),
    expiryDayAlert: fc.option(fc.boolean()),
    autoRenewEnabled: fc.boolean(),
    paused: fc.constantFrom(false, false, true),
  },
  { requiredKeys: [] },
);

/** Each step changes the settings, then serves one leaf or times out. */
const timeline = fc.record({
  proOwned: fc.boolean(),
  leaves: fc.tuple(leaf, leaf, leaf, fc.constant(null)),
  steps: fc.array(
    fc.record({
      settingsChange,
      certificateChange,
      leafIndex: fc.nat(3),
      checkCount: fc.integer({ min: 1, max: 20 }),
    }),
    { minLength: 5, maxLength: 15 },
  ),
});

function runTimeline({ proOwned, leaves, steps }, afterCheck = () => {}) {
  const monitor = createMonitor({ proOwned });
  for (const step of steps) {
    Object.assign(monitor.settings, step.settingsChange);
    monitor.editCertificate(step.certificateChange);
    for (let index = 0; index < step.checkCount; index += 1) {
      monitor.runChecks(1, leaves[step.leafIndex]);
      afterCheck(monitor);
    }
  }
  return monitor;
}

/** The oracle: it restates the thresholds without the code under test. */
function getExpectedThresholds({ certificate, settings }) {
  const lifetimeDays = (certificate.notAfter - certificate.notBefore) / DAY_MS;
  const cap = certificate.autoRenewEnabled
    ? Math.floor(lifetimeDays / 4)
    : Infinity;
  const thresholds =
    certificate.reminderDays ??
    settings.reminderDays.map(day => Math.min(day, cap));
  return (certificate.expiryDayAlert ?? settings.expiryDayAlert)
    ? [...thresholds, 0]
    : thresholds;
}

function isExpiryEvent({ type }) {
  return ['expiryReminder', 'expiryDay', 'expired'].includes(type);
}

function assertThresholdsAnnounced(monitor) {
  const { paused, sha256, expiresAt, notAfter } = monitor.certificate;
  if (paused || sha256 === null) {
    return;
  }
  const announcements = monitor.events
    .filter(isExpiryEvent)
    .filter(event => event.sha256 === sha256 && event.expiresAt === expiresAt);
  if (notAfter < monitor.nowMs) {
    assert.ok(announcements.some(event => event.type === 'expired'));
  }
  const daysLeft = Math.floor((expiresAt - monitor.nowMs) / DAY_MS);
  const passedThresholds = getExpectedThresholds(monitor).filter(
    threshold => daysLeft >= 0 && daysLeft <= threshold,
  );
  for (const threshold of passedThresholds) {
    assert.ok(
      announcements.some(event => event.daysLeft <= threshold),
      `threshold ${threshold} is unannounced at daysLeft ${daysLeft}`,
    );
  }
}

test('no monitored certificate passes a threshold unannounced', () => {
  const property = fc.property(timeline, input => {
    runTimeline(input, assertThresholdsAnnounced);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('no expiry alert repeats for a leaf and threshold', () => {
  const property = fc.property(timeline, input => {
    const keys = runTimeline(input)
      .events.filter(isExpiryEvent)
      .map(event => `${event.sha256}/${event.expiresAt}/${event.threshold}`);

    assert.deepEqual(keys, [...new Set(keys)]);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('forecastReminders predicts the reminders of the scheduled checks', () => {
  const scenario = fc.record({
    servedLeaf: leaf,
    settings: settingsChange,
    fields: certificateChange,
    startHour: fc.nat(23),
  });
  const property = fc.property(scenario, input => {
    const monitor = createMonitor({
      settings: input.settings,
      ...input.fields,
    });
    monitor.nowMs += input.startHour * HOUR_MS;
    monitor.checkHost(input.servedLeaf);
    monitor.events = [];

    const forecast = forecastReminders(monitor.certificate, monitor.settings);
    monitor.runDays(72, input.servedLeaf);

    const raised = monitor.events
      .filter(event => event.threshold !== null)
      .map(({ type, threshold, createdAt }) => ({
        type,
        threshold,
        checkAt: createdAt - CHECK_DURATION_MS,
      }));
    assert.deepEqual(forecast, raised);
  });

  fc.assert(property, RUN_OPTIONS);
});
