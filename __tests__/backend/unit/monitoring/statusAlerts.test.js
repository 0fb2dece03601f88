import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

const LEAVES = {
  valid: createLeaf({ daysLeft: 200 }),
  mismatched: createLeaf({ daysLeft: 300, findings: ['hostnameMismatch'] }),
  expired: createLeaf({ daysLeft: -3 }),
  timeout: null,
};

const repeatTimeout = count => Array(count).fill('timeout');

for (const [behavior, results, expectedTypes] of [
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
    'alternating an expired and a valid leaf repeats no alert',
    ['expired', 'valid', 'expired', 'valid'],
    ['expired', 'recovered'],
  ],
]) {
  test(behavior, () => {
    const monitor = createMonitor();

    results.forEach(result => monitor.runChecks(1, LEAVES[result]));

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

  monitor.runDays(3, createLeaf({ daysLeft: 80, intermediateDaysLeft: 0 }));

  assert.deepEqual(monitor.getEventTypes(), ['expiryDay', 'invalid']);
});
