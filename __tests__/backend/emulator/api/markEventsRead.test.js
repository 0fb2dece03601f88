import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { START_MS } from '../../support/probeResults.js';
import { getIds, setUpClient } from '../../support/scenarios.js';
import { addEvents, listAllEvents } from '../../support/storedEvents.js';

async function listUnreadIds(client) {
  const events = await listAllEvents(client, {}, 'pageCursor');
  return getIds(events.filter(event => !event.read));
}

describe('markEventsRead', () => {
  test('skips unknown ids', async () => {
    const { client } = setUpClient();
    const [readId, unreadId] = await addEvents(client, 2);

    await client.callFunction('markEventsRead', {
      eventIds: [readId, randomUUID()],
    });

    assert.deepEqual(await listUnreadIds(client), [unreadId]);
  });

  test('marks every event up to createdAtOrBefore, and no later one', async () => {
    const { client } = setUpClient();
    await addEvents(client, 510);
    const expected = await addEvents(client, 1, { createdAt: START_MS + 1 });

    await client.callFunction('markEventsRead', {
      createdAtOrBefore: START_MS,
    });

    assert.deepEqual(await listUnreadIds(client), expected);
  });

  test('marks every event up to syncCursor, and none that committed later', async () => {
    const { client } = setUpClient();
    await addEvents(client, 510);
    const { syncCursor } = await client.callFunction('listEvents');
    const expected = await addEvents(client, 1, { createdAt: START_MS - 1 });

    await client.callFunction('markEventsRead', { syncCursor });

    assert.deepEqual(await listUnreadIds(client), expected);
  });

  test('marks only the events of the given certificate', async () => {
    const { client } = setUpClient();
    const expected = await addEvents(client, 1);
    await addEvents(client, 1, { certificateId: 'certificate-2' });

    await client.callFunction('markEventsRead', {
      createdAtOrBefore: START_MS,
      certificateId: 'certificate-2',
    });

    assert.deepEqual(await listUnreadIds(client), expected);
  });
});
