import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const LEAVES = {
  valid: createFakeLeaf({ daysLeft: 200 }),
  mismatched: createFakeLeaf({ daysLeft: 300, findings: ['hostnameMismatch'] }),
  incomplete: createFakeLeaf({ daysLeft: 200, findings: ['incompleteChain'] }),
  incompleteAndMismatched: createFakeLeaf({
    daysLeft: 300,
    findings: ['incompleteChain', 'hostnameMismatch'],
  }),
  sameLeafUnknownRoot: createFakeLeaf({
    daysLeft: 200,
    findings: ['unknownRoot'],
  }),
  otherLeafUnknownRoot: createFakeLeaf({
    daysLeft: 300,
    findings: ['unknownRoot'],
  }),
  expired: createFakeLeaf({ daysLeft: -3 }),
  expiredAndSelfSigned: createFakeLeaf({
    daysLeft: -3,
    findings: ['selfSigned'],
  }),
  timeout: null,
};

const repeatTimeout = count => Array(count).fill('timeout');

for (const [behavior, leafNames, expectedTypes] of [
  [
    'two failures and a success raise no alert',
    [...repeatTimeout(2), 'valid'],
    [],
  ],
  [
    'the third failure in a row raises checkFailing',
    repeatTimeout(3),
    ['checkFailing'],
  ],
  [
    'ten failures and a success raise one checkFailing and one recovered',
    [...repeatTimeout(10), 'valid', 'valid'],
    ['checkFailing', 'recovered'],
  ],
  [
    'a success resets the failure count',
    [...repeatTimeout(2), 'valid', ...repeatTimeout(2)],
    [],
  ],
  [
    'a second outage raises checkFailing again',
    [...repeatTimeout(3), 'valid', ...repeatTimeout(3)],
    ['checkFailing', 'recovered', 'checkFailing'],
  ],
  [
    'a mismatched replacement raises invalid at that check',
    ['valid', 'mismatched'],
    ['invalid'],
  ],
  [
    'a timeout between two invalid checks does not repeat invalid',
    ['mismatched', 'timeout', 'mismatched'],
    ['invalid'],
  ],
  [
    'a certificate that turns invalid again raises invalid again',
    ['mismatched', 'valid', 'mismatched'],
    ['invalid', 'recovered', 'invalid'],
  ],
  [
    'an invalid certificate after an outage raises recovered and invalid',
    ['valid', ...repeatTimeout(3), 'mismatched'],
    ['checkFailing', 'recovered', 'invalid'],
  ],
  [
    'a valid certificate after an expired one raises recovered',
    ['expired', 'valid', 'valid'],
    ['expired', 'recovered'],
  ],
  [
    'an invalid replacement of an expired certificate is no recovery',
    ['expired', 'mismatched'],
    ['expired', 'invalid'],
  ],
  [
    'one recovered ends both an invalid certificate and an outage',
    ['mismatched', ...repeatTimeout(3), 'valid'],
    ['invalid', 'checkFailing', 'recovered'],
  ],
  [
    'a rollback to the expired leaf raises expired again',
    ['expired', 'valid', 'expired'],
    ['expired', 'recovered', 'expired'],
  ],
  [
    'another fault in place of the first raises invalid again',
    ['incomplete', 'mismatched'],
    ['invalid', 'invalid'],
  ],
  [
    'another fault beside the first raises invalid again',
    ['incomplete', 'incompleteAndMismatched'],
    ['invalid', 'invalid'],
  ],
  [
    'faults that begin together raise one invalid',
    ['incompleteAndMismatched'],
    ['invalid'],
  ],
  [
    'fixing one of two faults raises nothing',
    ['incompleteAndMismatched', 'mismatched'],
    ['invalid'],
  ],
  [
    'an expired, self-signed leaf raises both alerts',
    ['expiredAndSelfSigned'],
    ['invalid', 'expired'],
  ],
  [
    'a corrected diagnosis of the same chain raises nothing',
    ['incomplete', 'sameLeafUnknownRoot', 'sameLeafUnknownRoot', 'valid'],
    ['invalid', 'recovered'],
  ],
  [
    'an unknown root of another leaf is a new fault',
    ['incomplete', 'otherLeafUnknownRoot'],
    ['invalid', 'invalid'],
  ],
  [
    'alternating an invalid and a valid leaf raises three alerts',
    Array(20).fill(['mismatched', 'valid']).flat(),
    ['invalid', 'recovered', 'invalid'],
  ],
  [
    'a reopened checkFailing closes at the next success',
    Array(2)
      .fill([...repeatTimeout(3), 'valid'])
      .flat(),
    ['checkFailing', 'recovered', 'checkFailing', 'recovered'],
  ],
]) {
  test(behavior, () => {
    const monitor = createMonitor();

    leafNames.forEach(leafName => monitor.runChecks(1, LEAVES[leafName]));

    assert.deepEqual(monitor.getEventTypes(), expectedTypes);
  });
}

test('lowering failAlertAfter below the failure count raises checkFailing', () => {
  const monitor = createMonitor({ settings: { failAlertAfter: 10 } });
  monitor.runChecks(5, null);

  monitor.settings.failAlertAfter = 3;
  monitor.runChecks(1, null);

  assert.deepEqual(monitor.getEventTypes(), ['checkFailing']);
});

test('raising failAlertAfter during an outage does not repeat checkFailing', () => {
  const monitor = createMonitor();
  monitor.runChecks(3, null);

  monitor.settings.failAlertAfter = 5;
  monitor.runChecks(5, null);

  assert.deepEqual(monitor.getEventTypes(), ['checkFailing']);
});

test('an intermediate that expires raises invalid and not expired', () => {
  const monitor = createMonitor();

  monitor.runDays(3, createFakeLeaf({ daysLeft: 80, intermediateDaysLeft: 0 }));

  assert.deepEqual(monitor.getEventTypes(), ['expiryDay', 'invalid']);
});

/** Returns a monitor whose fault has returned dayCount days after it was fixed. */
function reopenIncident(dayCount) {
  const monitor = createMonitor();
  monitor.checkHost(LEAVES.mismatched);
  monitor.checkHost(LEAVES.valid);
  monitor.nowMs += dayCount * DAY_MS;
  monitor.checkHost(LEAVES.mismatched);
  return monitor;
}

for (const [dayCount, validCheckCount, expectedOpenCount] of [
  [6, 4, 1],
  [6, 5, 0],
  [7, 1, 0],
]) {
  test(`an incident that reopened after ${dayCount} days is ${expectedOpenCount ? 'open' : 'closed'} ${(validCheckCount - 1) * 6} h after the first valid check`, () => {
    const monitor = reopenIncident(dayCount);

    monitor.runChecks(validCheckCount, LEAVES.valid);

    assert.equal(monitor.certificate.openIncidents.length, expectedOpenCount);
  });
}

test('Check now closes a reopened incident at once', () => {
  const monitor = reopenIncident(1);

  monitor.checkNow(LEAVES.valid);

  assert.equal(monitor.events.at(-1).type, 'recovered');
});

test('a second invalid names only the new fault', () => {
  const monitor = createMonitor();
  monitor.checkHost(LEAVES.incomplete);

  monitor.runChecks(1, LEAVES.incompleteAndMismatched);

  const { summary, failureReason } = monitor.events[1];
  assert.deepEqual(
    [summary, failureReason],
    ['Name doesn’t match', 'hostnameMismatch'],
  );
});

test('invalid and recovered name the incidents that they open and close', () => {
  const monitor = createMonitor();
  monitor.checkHost(LEAVES.incompleteAndMismatched);
  const incidentIds = monitor.certificate.openIncidents.map(({ id }) => id);

  monitor.runChecks(1, LEAVES.valid);

  assert.deepEqual(
    monitor.events.map(event => event.incidentIds),
    [incidentIds, incidentIds],
  );
});
