import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

test('four checks of the same leaf at 13 days left raise one reminder', () => {
  const monitor = createMonitor();

  monitor.runChecks(4, createFakeLeaf({ daysLeft: 13 }));

  assert.deepEqual(monitor.getReminderThresholds(), [14]);
});

test('of several thresholds crossed at once, only the smallest is announced', () => {
  const monitor = createMonitor({ settings: { reminderDays: [40, 30, 20] } });

  monitor.runDays(10, createFakeLeaf({ daysLeft: 19 }));

  assert.deepEqual(monitor.getReminderThresholds(), [20]);
});

test('a leaf that is never renewed raises each expiry alert once, on its day', () => {
  const monitor = createMonitor();

  monitor.runDays(50, createFakeLeaf({ daysLeft: 40 }));

  assert.deepEqual(
    monitor.events.map(({ type, daysLeft }) => [type, daysLeft]),
    [
      ['expiryReminder', 30],
      ['expiryReminder', 14],
      ['expiryReminder', 7],
      ['expiryReminder', 3],
      ['expiryReminder', 1],
      ['expiryDay', 0],
      ['expired', -1],
    ],
  );
});

test('per-certificate reminderDays replace the global days', () => {
  const monitor = createMonitor({
    settings: { reminderDays: [30] },
    reminderDays: [5],
  });

  monitor.runDays(38, createFakeLeaf({ daysLeft: 40 }));

  assert.deepEqual(monitor.getReminderThresholds(), [5]);
});

test('with reminders and the expiry-day alert off, only expired is raised', () => {
  const monitor = createMonitor({ reminderDays: [], expiryDayAlert: false });

  monitor.runDays(12, createFakeLeaf({ daysLeft: 10 }));

  assert.deepEqual(monitor.getEventTypes(), ['expired']);
});

for (const [globalValue, override, expectedType] of [
  [true, null, 'expiryDay'],
  [false, null, 'expiryReminder'],
  [true, false, 'expiryReminder'],
  [false, true, 'expiryDay'],
]) {
  test(`day 0 raises ${expectedType} with expiryDayAlert ${globalValue} and override ${override}`, () => {
    const monitor = createMonitor({
      settings: { expiryDayAlert: globalValue },
      expiryDayAlert: override,
    });

    monitor.runChecks(3, createFakeLeaf({ daysLeft: 0 }));

    assert.deepEqual(monitor.getEventTypes(), [expectedType]);
  });
}

test('a CDN that alternates the old and the new leaf repeats no reminder', () => {
  const monitor = createMonitor();
  const oldLeaf = createFakeLeaf({ daysLeft: 13 });
  const newLeaf = createFakeLeaf({ daysLeft: 90 });

  for (const leaf of [oldLeaf, newLeaf, oldLeaf, newLeaf, oldLeaf]) {
    monitor.runChecks(1, leaf);
  }

  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder']);
});

test('a renewed leaf has reminders of its own', () => {
  const monitor = createMonitor();
  monitor.checkHost(createFakeLeaf({ daysLeft: 30 }));

  monitor.runDays(31, createFakeLeaf({ daysLeft: 60 }));

  assert.deepEqual(monitor.getReminderThresholds(), [30, 30]);
});

test('adding a larger threshold after a reminder raises no other', () => {
  const monitor = createMonitor();
  const leaf = createFakeLeaf({ daysLeft: 13 });
  monitor.checkHost(leaf);

  monitor.settings.reminderDays = [20];
  monitor.runChecks(1, leaf);

  assert.deepEqual(monitor.getReminderThresholds(), [14]);
});

test('a reminder is raised while the host is unreachable', () => {
  const monitor = createMonitor();
  monitor.checkHost(createFakeLeaf({ daysLeft: 31 }));

  monitor.runDays(2, null);

  assert.deepEqual(monitor.getReminderThresholds(), [30]);
});

test('a reminder is raised while the certificate is untrusted', () => {
  const monitor = createMonitor();

  monitor.runDays(
    2,
    createFakeLeaf({ daysLeft: 31, findings: ['unknownRoot'] }),
  );

  assert.deepEqual(monitor.getReminderThresholds(), [30]);
});

test('expired is raised once from the last known dates of an unreachable host', () => {
  const monitor = createMonitor();
  monitor.checkHost(createFakeLeaf({ daysLeft: 1 }));

  monitor.runDays(5, null);

  assert.equal(monitor.getEvents('expired').length, 1);
});

test('the leaf has its reminders again after an expiring intermediate is replaced', () => {
  const monitor = createMonitor();
  monitor.checkHost(createFakeLeaf({ daysLeft: 40, intermediateDaysLeft: 5 }));

  monitor.runDays(11, createFakeLeaf({ daysLeft: 40 }));

  assert.deepEqual(monitor.getReminderThresholds(), [7, 30]);
});

test('an on-demand check of a paused certificate raises no alert', () => {
  const monitor = createMonitor({ paused: true });

  monitor.checkHost(createFakeLeaf({ daysLeft: 5, findings: ['selfSigned'] }));

  assert.deepEqual(monitor.events, []);
});

test('the alerts withheld while paused are raised after resuming', () => {
  const monitor = createMonitor({ paused: true });
  const leaf = createFakeLeaf({ daysLeft: 5, findings: ['selfSigned'] });
  monitor.checkHost(leaf);

  monitor.editCertificate({ paused: false });
  monitor.checkHost(leaf);

  assert.deepEqual(monitor.getEventTypes(), ['expiryReminder', 'invalid']);
});

test('changing a sent day to another above the days left raises no other', () => {
  const monitor = createMonitor({ settings: { reminderDays: [45, 30] } });
  const leaf = createFakeLeaf({ daysLeft: 40 });
  monitor.checkHost(leaf);

  monitor.updateSettings({ reminderDays: [42, 30] });
  monitor.runChecks(1, leaf);

  assert.deepEqual(monitor.getReminderThresholds(), [45]);
});
