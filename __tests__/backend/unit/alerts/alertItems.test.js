import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  DAY_MS,
  formatItemTitle,
  groupAlerts,
  HOUR_MS,
  sortByUrgency,
  summarizeItems,
} from '@certleaf/domain';

import {
  createEvent,
  createExpiredEvent,
  createItems,
  createSharedEvents,
} from '../../support/alertEvents.js';

const [REMINDER] = createSharedEvents(1);
const REVOKED = {
  ...REMINDER,
  type: 'invalid',
  summary: 'Revoked',
  threshold: null,
};

for (const [description, expectedCount, event, otherFields] of [
  [
    'a reminder 18 hours later',
    1,
    REMINDER,
    {
      createdAt: REMINDER.createdAt + 18 * HOUR_MS,
      summary: 'Expires in 6 days',
    },
  ],
  ['the same fault', 1, REVOKED, {}],
  ['another leaf', 2, REMINDER, { sha256: 'other' }],
  ['another reminder day', 2, REMINDER, { threshold: 3 }],
  ['another fault', 2, REVOKED, { summary: 'Incomplete chain' }],
  [
    'the same fault two days later',
    2,
    REVOKED,
    { createdAt: REMINDER.createdAt + 2 * DAY_MS },
  ],
  [
    'the same fault again on its host',
    2,
    REVOKED,
    { certificateId: REMINDER.certificateId },
  ],
  ['no leaf either', 2, { ...REVOKED, sha256: null }, {}],
]) {
  test(`an event and one with ${description} are in ${expectedCount} groups`, () => {
    const otherEvent = {
      ...event,
      id: 'other',
      certificateId: 'other',
      ...otherFields,
    };

    assert.equal(groupAlerts([event, otherEvent]).length, expectedCount);
  });
}

test('a group is ordered by its newest event', () => {
  const [oldestEvent] = createSharedEvents(1, { createdAt: 1 });
  const otherEvent = createEvent({ createdAt: 2 });
  const [newestEvent] = createSharedEvents(1, { createdAt: 3 });

  assert.deepEqual(groupAlerts([oldestEvent, otherEvent, newestEvent]), [
    [newestEvent, oldestEvent],
    [otherEvent],
  ]);
});

for (const [hints, expectedHint] of [
  [['a', 'b', 'b'], 'b'],
  [['a', 'b'], null],
]) {
  test(`an item with the hints ${hints} has the hint ${expectedHint}`, () => {
    const events = hints.flatMap(hint => createSharedEvents(1, { hint }));

    assert.equal(createItems(events)[0].hint, expectedHint);
  });
}

for (const [expected, fields] of [
  ['*.example.com expires in 7 days, 40 hosts', {}],
  ['*.example.com: Revoked, 40 hosts', { type: 'invalid', summary: 'Revoked' }],
]) {
  test(`formatItemTitle returns "${expected}"`, () => {
    const [item] = createItems(createSharedEvents(40, fields));

    assert.equal(formatItemTitle(item), expected);
  });
}

test('sortByUrgency orders by type, then by expiry', () => {
  const events = [
    createExpiredEvent(),
    createEvent({ type: 'checkFailing', expiresAt: null }),
    createEvent({ daysLeft: 1 }),
    createEvent({ daysLeft: 30 }),
    createEvent({ type: 'renewed' }),
  ];

  assert.deepEqual(sortByUrgency(events.toReversed()), events);
});

for (const [expected, events] of [
  [
    'shop.example.com expiring',
    [7, 3].map(daysLeft => createEvent({ certificateId: '1', daysLeft })),
  ],
  ['*.example.com expiring, 40 hosts', createSharedEvents(40)],
  ['2 certificates expiring', [createEvent(), ...createSharedEvents(40)]],
  ['2 alerts (1 expired, 1 expiring)', [createEvent(), createExpiredEvent()]],
]) {
  test(`summarizeItems returns "${expected}"`, () => {
    assert.equal(summarizeItems(createItems(events)), expected);
  });
}
