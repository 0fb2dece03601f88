import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addSentItems, DAY_MS, getItemDueAt, HOUR_MS } from '@certleaf/domain';

import { createItems, createSharedEvents } from '../../support/alertEvents.js';

const SENT_AT = Date.parse('2027-01-09T06:01:00Z');

for (const [fields, expectedDueAt] of [
  [{ daysLeft: 7 }, SENT_AT + HOUR_MS],
  [{ daysLeft: 3 }, 0],
  [{ type: 'invalid' }, 0],
  [{ type: 'checkFailing' }, 0],
  [{ type: 'recovered' }, 0],
]) {
  test(`one more host of a sent item with ${JSON.stringify(fields)} is ${expectedDueAt ? 'held' : 'not held'}`, () => {
    const [laterEvent, ...sentEvents] = createSharedEvents(3, fields);
    const sentItems = addSentItems([], createItems(sentEvents), SENT_AT);

    assert.equal(
      getItemDueAt(sentItems, createItems([laterEvent])[0]),
      expectedDueAt,
    );
  });
}

test('addSentItems removes the entries that are three days old', () => {
  const sentItems = addSentItems(
    [],
    createItems(createSharedEvents(2)),
    SENT_AT,
  );
  const nextItems = createItems(createSharedEvents(2, { daysLeft: 3 }));

  assert.equal(
    addSentItems(sentItems, nextItems, SENT_AT + 3 * DAY_MS).length,
    1,
  );
});
