import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sortByUrgency, summarizeEvents } from '@certleaf/domain';

import { createEvent, createExpiredEvent } from '../../support/alertEvents.js';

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
  ['2 certificates expiring', [createEvent(), createEvent()]],
  ['2 alerts (1 expired, 1 expiring)', [createEvent(), createExpiredEvent()]],
]) {
  test(`summarizeEvents returns "${expected}"`, () => {
    assert.equal(summarizeEvents(events), expected);
  });
}
