import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  DEFAULT_SETTINGS,
  getCertificateState,
  getDaysLeft,
} from '@certleaf/domain';

import { createFakeLeaf, START_MS } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

function createCheckedCertificate(leafOptions, fields) {
  const monitor = createMonitor(fields);
  monitor.checkHost(createFakeLeaf(leafOptions));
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
    monitor.checkHost(createFakeLeaf({ daysLeft }));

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
