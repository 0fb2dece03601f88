import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, forecastReminders, HOUR_MS } from '@certleaf/domain';
import fc from 'fast-check';

import {
  certificateChangeArbitrary,
  leafArbitrary,
  leafPoolArbitrary,
  RUN_OPTIONS,
  settingsChangeArbitrary,
} from './support/arbitraries.js';
import { CHECK_DURATION_MS, createMonitor } from './support/monitor.js';

/** Each step changes the settings, then serves one leaf or times out. */
const timelineArbitrary = fc.record({
  proOwned: fc.boolean(),
  leaves: leafPoolArbitrary,
  steps: fc.array(
    fc.record({
      settingsChange: settingsChangeArbitrary,
      certificateChange: certificateChangeArbitrary,
      leafIndex: fc.nat(3),
      checkCount: fc.integer({ min: 1, max: 20 }),
    }),
    { minLength: 5, maxLength: 15 },
  ),
});

function runTimeline({ proOwned, leaves, steps }, afterCheck = () => {}) {
  const monitor = createMonitor({ proOwned });
  for (const step of steps) {
    monitor.updateSettings(step.settingsChange);
    monitor.editCertificate(step.certificateChange);
    for (let index = 0; index < step.checkCount; index += 1) {
      monitor.runChecks(1, leaves[step.leafIndex]);
      afterCheck(monitor);
    }
  }
  return monitor;
}

/** The oracle: it restates the reminder days without the code under test. */
function getExpectedDays({ certificate, settings, nowMs }) {
  const lifetimeMs = certificate.notAfter - certificate.notBefore;
  const isAutomatic =
    certificate.autoRenewEnabled ||
    (settings.autoRenewEnabled && lifetimeMs <= 100 * DAY_MS);
  if (isAutomatic && certificate.expiresAt - nowMs > lifetimeMs / 4) {
    return certificate.reminderDays ?? [];
  }
  const days = certificate.reminderDays ?? settings.reminderDays;
  return (certificate.expiryDayAlert ?? settings.expiryDayAlert)
    ? [...days, 0]
    : days;
}

/** Returns the reminders that were raised for the current leaf, oldest first. */
function listLeafReminders({ events, certificate: { sha256, expiresAt } }) {
  return events.filter(
    event =>
      event.threshold !== null &&
      event.sha256 === sha256 &&
      event.expiresAt === expiresAt,
  );
}

function assertThresholdsAnnounced(monitor) {
  const { paused, expiresAt, consecutiveFailureCount } = monitor.certificate;
  const isBriefOutage =
    consecutiveFailureCount > 0 &&
    consecutiveFailureCount < monitor.settings.failAlertAfter;
  if (paused || expiresAt === null || isBriefOutage) {
    return;
  }
  const daysLeft = Math.floor((expiresAt - monitor.nowMs) / DAY_MS);
  const passedDays = getExpectedDays(monitor).filter(
    day => daysLeft >= 0 && daysLeft <= day,
  );
  for (const day of passedDays) {
    assert.ok(
      listLeafReminders(monitor).some(event => event.daysLeft <= day),
      `day ${day} is unannounced at daysLeft ${daysLeft}`,
    );
  }
}

function assertNoReminderRepeated(monitor) {
  const [previousEvent, lastEvent] = listLeafReminders(monitor).slice(-2);
  assert.ok(!lastEvent || lastEvent.threshold < previousEvent.daysLeft);
}

test('no monitored certificate passes a threshold unannounced', () => {
  const property = fc.property(timelineArbitrary, input => {
    runTimeline(input, assertThresholdsAnnounced);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('no reminder follows one that went out at or below its threshold', () => {
  const property = fc.property(timelineArbitrary, input => {
    runTimeline(input, assertNoReminderRepeated);
  });

  fc.assert(property, RUN_OPTIONS);
});

test('forecastReminders predicts the reminders of the scheduled checks', () => {
  const scenario = fc.record({
    servedLeaf: leafArbitrary,
    settings: settingsChangeArbitrary,
    fields: certificateChangeArbitrary,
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

    const raisedReminders = monitor.events
      .filter(event => event.threshold !== null)
      .map(({ type, threshold, createdAt }) => ({
        type,
        threshold,
        checkAt: createdAt - CHECK_DURATION_MS,
      }));
    assert.deepEqual(forecast, raisedReminders);
  });

  fc.assert(property, RUN_OPTIONS);
});
