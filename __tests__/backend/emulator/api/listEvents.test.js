import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { START_MS } from '../../support/probeResults.js';
import { getIds, setUpClient } from '../../support/scenarios.js';
import { addEvents, listAllEvents } from '../../support/storedEvents.js';

describe('listEvents', () => {
  test('returns the newest first', async () => {
    const { client } = setUpClient();
    const [newerId] = await addEvents(client, 1, {
      createdAt: START_MS + MINUTE_MS,
    });
    const [olderId] = await addEvents(client, 1);

    const { events } = await client.callFunction('listEvents');

    assert.deepEqual(getIds(events), [newerId, olderId]);
  });

  test('filters by certificate', async () => {
    const { client } = setUpClient();
    await addEvents(client, 1);
    const expected = await addEvents(client, 1, {
      certificateId: 'certificate-2',
    });

    const { events } = await client.callFunction('listEvents', {
      certificateId: 'certificate-2',
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('pages through events with equal times, each once', async () => {
    const { client } = setUpClient();
    const expected = await addEvents(client, 120);

    const events = await listAllEvents(client, {}, 'pageCursor');

    assert.deepEqual(getIds(events).sort(), expected.sort());
  });

  for (const cursorName of ['syncCursor', 'pageCursor']) {
    test(`syncs more new events than a page holds by following ${cursorName}`, async () => {
      const { client } = setUpClient();
      await addEvents(client, 1);
      const { syncCursor } = await client.callFunction('listEvents');
      const expected = await addEvents(client, 510);

      const events = await listAllEvents(client, { syncCursor }, cursorName);

      assert.deepEqual(getIds(events).sort(), expected.sort());
    });
  }

  test('syncs an event that commits after a newer one', async () => {
    const { client } = setUpClient();
    await addEvents(client, 1);
    const { syncCursor } = await client.callFunction('listEvents');
    const expected = await addEvents(client, 1, {
      createdAt: START_MS - DAY_MS,
    });

    const { events } = await client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('syncs an event that arrives while the history is being paged', async () => {
    const { client } = setUpClient();
    await addEvents(client, 101);
    const { pageCursor } = await client.callFunction('listEvents');
    const expected = await addEvents(client, 1, {
      createdAt: START_MS + MINUTE_MS,
    });
    const { syncCursor } = await client.callFunction('listEvents', {
      pageCursor,
    });

    const { events } = await client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('syncs the events of one certificate', async () => {
    const { client } = setUpClient();
    const filter = { certificateId: 'certificate-2' };
    const { syncCursor } = await client.callFunction('listEvents', filter);
    await addEvents(client, 1);
    const expected = await addEvents(client, 1, filter);

    const { events } = await client.callFunction('listEvents', {
      ...filter,
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('counts the unread events beyond the first page', async () => {
    const { client } = setUpClient();
    await addEvents(client, 120);
    await addEvents(client, 1, { read: true });

    const { unreadCount } = await client.callFunction('listEvents');

    assert.equal(unreadCount, 120);
  });

  test('does not count in a sync with nothing new', async () => {
    const { client } = setUpClient();
    await addEvents(client, 1);
    const { syncCursor } = await client.callFunction('listEvents');

    const page = await client.callFunction('listEvents', { syncCursor });

    assert.equal(page.unreadCount, null);
  });

  test('syncs each deviceId of markEventsNotified once', async () => {
    const { client } = setUpClient();
    const [eventId] = await addEvents(client, 2);
    const { syncCursor } = await client.callFunction('listEvents');
    for (const deviceId of ['phone-1', 'phone-2', 'phone-1']) {
      await client.callFunction('markEventsNotified', {
        eventIds: [eventId],
        deviceId,
      });
    }

    const { events } = await client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(
      events.map(event => [event.id, event.read, event.notifiedDeviceIds]),
      [[eventId, false, ['phone-1', 'phone-2']]],
    );
  });

  test('syncs a read mark', async () => {
    const { client } = setUpClient();
    const [eventId] = await addEvents(client, 2);
    const { syncCursor } = await client.callFunction('listEvents');
    await client.callFunction('markEventsRead', { eventIds: [eventId] });

    const { events } = await client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(
      events.map(({ id, read }) => [id, read]),
      [[eventId, true]],
    );
  });
});
