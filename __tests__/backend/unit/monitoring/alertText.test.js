import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeProblems } from '@certleaf/domain';

import { createFakeLeaf } from '../../support/probeResults.js';
import { createMonitor } from './support/monitor.js';

for (const [behavior, leafOptions, expectedMessage] of [
  [
    'a reminder gives the days left and the date',
    { daysLeft: 1 },
    'The certificate for shop.example.com:443 expires in 1 day, on Jan 2, 2027, 20:00 UTC.',
  ],
  [
    'a reminder names the intermediate that sets expiresAt',
    { daysLeft: 80, intermediateDaysLeft: 5 },
    'The intermediate certificate “Example CA R1” for shop.example.com:443 expires in 5 days, on Jan 6, 2027, 20:00 UTC.',
  ],
  [
    'expiryDay gives the time of expiry',
    { daysLeft: 0 },
    'The certificate for shop.example.com:443 expires within 24 hours, on Jan 1, 2027, 20:00 UTC.',
  ],
  [
    'expired gives the time of expiry',
    { daysLeft: -1 },
    'The certificate for shop.example.com:443 expired on Dec 31, 2026, 20:00 UTC.',
  ],
  [
    'invalid names the worst problem',
    { daysLeft: 80, findings: ['weakKey', 'incompleteChain'] },
    'The certificate for shop.example.com:443 isn’t valid. Not trusted: incomplete chain.',
  ],
]) {
  test(behavior, () => {
    const monitor = createMonitor();

    monitor.checkHost(createFakeLeaf(leafOptions));

    assert.equal(monitor.events[0].message, expectedMessage);
  });
}

test('checkFailing gives the failure reason and count', () => {
  const monitor = createMonitor();

  monitor.runChecks(3, null);

  assert.equal(monitor.events[0].summary, 'Timed out (3 checks in a row)');
});

for (const [type, leaf] of [
  ['checkFailing', null],
  ['invalid', createFakeLeaf({ daysLeft: 80, findings: ['hostnameMismatch'] })],
  ['expired', createFakeLeaf({ daysLeft: -1 })],
]) {
  test(`${type} carries the hint that Details shows`, () => {
    const monitor = createMonitor();

    monitor.runChecks(3, leaf);

    const [problem] = describeProblems(monitor.certificate);
    assert.equal(monitor.getEvents(type)[0].hint, problem.hint);
  });
}

for (const type of ['expiryReminder', 'expiryDay', 'expired']) {
  test(`${type} says that the dates of an unreachable host are the last known`, () => {
    const monitor = createMonitor();
    monitor.checkHost(createFakeLeaf({ daysLeft: 2 }));

    monitor.runDays(3, null);

    const { summary, message, hint } = monitor.getEvents(type).at(-1);
    assert.match(summary, /^Last known certificate/);
    assert.match(message, /^The last known certificate/);
    assert.doesNotMatch(hint, /Visitors/);
  });
}

test('recovered says when the certificate is still invalid', () => {
  const monitor = createMonitor();
  const leaf = createFakeLeaf({ daysLeft: 80, findings: ['selfSigned'] });

  [leaf, null, null, null, leaf].forEach(servedLeaf =>
    monitor.runChecks(1, servedLeaf),
  );

  assert.equal(
    monitor.events.at(-1).summary,
    'Reachable again, but its certificate isn’t valid',
  );
});

test('a reminder names the address whose certificate expires first', () => {
  const monitor = createMonitor();

  monitor.checkHost(
    createFakeLeaf({ daysLeft: 5 }),
    createFakeLeaf({ daysLeft: 90 }),
  );

  assert.match(monitor.events[0].hint, /203\.0\.113\.10/);
});
