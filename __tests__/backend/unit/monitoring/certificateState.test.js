import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  DEFAULT_SETTINGS,
  getCertificateState,
  getDaysLeft,
  getReminderDays,
  HOUR_MS,
  SECOND_MS,
  shouldSuggestAutoRenew,
} from '@certleaf/domain';

import { createLeaf, START_MS } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

function createCheckedCertificate(leafOptions, fields) {
  const monitor = createMonitor(fields);
  monitor.checkHost(createLeaf(leafOptions));
  return monitor.certificate;
}

for (const [remainingMs, expectedDaysLeft] of [
  [DAY_MS, 1],
  [DAY_MS - 1, 0],
  [0, 0],
  [-1, -1],
]) {
  test(`getDaysLeft returns ${expectedDaysLeft} with ${remainingMs} ms left`, () => {
    assert.equal(
      getDaysLeft(START_MS + remainingMs, START_MS),
      expectedDaysLeft,
    );
  });
}

for (const [leafOptions, expectedStatus, expectedRisk] of [
  [{ daysLeft: 31 }, 'ok', 'low'],
  [{ daysLeft: 30 }, 'expiring', 'medium'],
  [{ daysLeft: 8 }, 'expiring', 'medium'],
  [{ daysLeft: 7 }, 'expiring', 'high'],
  [{ daysLeft: 0 }, 'expiring', 'high'],
  [{ daysLeft: -1 }, 'expired', 'high'],
  [{ daysLeft: 80, intermediateDaysLeft: 5 }, 'expiring', 'high'],
  [{ daysLeft: 80, intermediateDaysLeft: -1 }, 'invalid', 'high'],
  [{ daysLeft: 80, findings: ['hostnameMismatch'] }, 'invalid', 'high'],
  [{ daysLeft: -1, findings: ['selfSigned'] }, 'expired', 'high'],
  [{ daysLeft: 80, findings: ['weakKey'] }, 'ok', 'low'],
]) {
  test(`${JSON.stringify(leafOptions)} is ${expectedStatus} with ${expectedRisk} risk`, () => {
    const { status, risk } = createCheckedCertificate(leafOptions);

    assert.deepEqual([status, risk], [expectedStatus, expectedRisk]);
  });
}

for (const [daysLeft, expectedRisk] of [
  [80, 'medium'],
  [5, 'high'],
]) {
  test(`a failure with ${daysLeft} known days left is an error with ${expectedRisk} risk`, () => {
    const monitor = createMonitor();
    monitor.checkHost(createLeaf({ daysLeft }));

    monitor.checkHost(null);

    const { status, risk } = monitor.certificate;
    assert.deepEqual([status, risk], ['error', expectedRisk]);
  });
}

test('a certificate is pending until its first check', () => {
  const { certificate } = createMonitor();

  assert.deepEqual(
    getCertificateState(certificate, DEFAULT_SETTINGS, START_MS),
    {
      daysLeft: null,
      status: 'pending',
      risk: 'low',
      findings: [],
    },
  );
});

for (const [leafOptions, status, finding] of [
  [{ daysLeft: 1 }, 'expired', 'expired'],
  [{ daysLeft: 80, intermediateDaysLeft: 1 }, 'invalid', 'intermediateExpired'],
]) {
  test(`getCertificateState reports ${finding} without a new check`, () => {
    const certificate = createCheckedCertificate(leafOptions);

    const state = getCertificateState(
      certificate,
      DEFAULT_SETTINGS,
      START_MS + 2 * DAY_MS,
    );

    assert.deepEqual(state, {
      daysLeft: -1,
      status,
      risk: 'high',
      findings: [finding],
    });
  });
}

test('a new 160-hour certificate with autoRenewEnabled is ok with low risk', () => {
  const lifetimeMs = 160 * HOUR_MS;

  const { status, risk } = createCheckedCertificate(
    { notAfter: START_MS + lifetimeMs, lifetimeMs },
    { autoRenewEnabled: true },
  );

  assert.deepEqual([status, risk], ['ok', 'low']);
});

for (const [lifetime, lifetimeMs, expectedDays] of [
  ['365 days', 365 * DAY_MS, [30, 14, 7, 3, 1]],
  ['90 days', 90 * DAY_MS, [22, 14, 7, 3, 1]],
  ['64 days less one second', 64 * DAY_MS - SECOND_MS, [16, 14, 7, 3, 1]],
  ['45 days', 45 * DAY_MS, [11, 7, 3, 1]],
  ['160 hours', 160 * HOUR_MS, [1]],
]) {
  test(`autoRenewEnabled caps the global days for a lifetime of ${lifetime}`, () => {
    const certificate = createCheckedCertificate(
      { daysLeft: 5, lifetimeMs },
      { autoRenewEnabled: true },
    );

    assert.deepEqual(
      getReminderDays(certificate, DEFAULT_SETTINGS),
      expectedDays,
    );
  });
}

test('autoRenewEnabled does not cap per-certificate reminderDays', () => {
  const certificate = createCheckedCertificate(
    { daysLeft: 60, lifetimeMs: 64 * DAY_MS },
    { autoRenewEnabled: true, reminderDays: [5, 40] },
  );

  assert.deepEqual(getReminderDays(certificate, DEFAULT_SETTINGS), [40, 5]);
});

for (const [lifetimeDays, autoRenewEnabled, expected] of [
  [100, false, true],
  [101, false, false],
  [90, true, false],
]) {
  test(`shouldSuggestAutoRenew is ${expected} for ${lifetimeDays} days and autoRenewEnabled ${autoRenewEnabled}`, () => {
    const certificate = createCheckedCertificate(
      { daysLeft: 60, lifetimeMs: lifetimeDays * DAY_MS },
      { autoRenewEnabled },
    );

    assert.equal(shouldSuggestAutoRenew(certificate), expected);
  });
}
