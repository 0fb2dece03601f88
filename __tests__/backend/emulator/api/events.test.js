import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { writeSnapshotAndEvents } from '../../../../functions/adapters/firestore/checkResults.js';
import { START_MS } from '../../support/probeResults.js';
import { getIds, setUpClient } from '../../support/scenarios.js';

/** Commits count events together, so they share one updatedAt. Returns their ids. */
async function addEvents({ backend, client }, count, fields) {
  const events = Array.from({ length: count }, () => ({
    id: randomUUID(),
    certificateId: 'certificate-1',
    createdAt: START_MS,
    read: false,
    ...fields,
  }));
  const batch = backend.firestore.batch();
  writeSnapshotAndEvents(
    backend.firestore,
    batch,
    { id: client.uid, proOwned: false },
    { events },
  );
  await batch.commit();
  return getIds(events);
}

/** Repeats listEvents with the response's cursorName until no page is left. */
async function listAllEvents(client, request, cursorName) {
  let page = await client.callFunction('listEvents', request);
  const events = [...page.events];
  while (page.pageCursor) {
    page = await client.callFunction('listEvents', {
      ...request,
      [cursorName]: page[cursorName],
    });
    events.push(...page.events);
  }
  return events;
}

async function listUnreadIds(client) {
  const events = await listAllEvents(client, {}, 'pageCursor');
  return getIds(events.filter(event => !event.read));
}

describe('listEvents', () => {
  test('returns the newest first', async () => {
    const setup = setUpClient();
    const [newerId] = await addEvents(setup, 1, {
      createdAt: START_MS + MINUTE_MS,
    });
    const [olderId] = await addEvents(setup, 1);

    const { events } = await setup.client.callFunction('listEvents');

    assert.deepEqual(getIds(events), [newerId, olderId]);
  });

  test('filters by certificate', async () => {
    const setup = setUpClient();
    await addEvents(setup, 1);
    const expected = await addEvents(setup, 1, {
      certificateId: 'certificate-2',
    });

    const { events } = await setup.client.callFunction('listEvents', {
      certificateId: 'certificate-2',
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('pages through events with equal times, each once', async () => {
    const setup = setUpClient();
    const expected = await addEvents(setup, 120);

    const events = await listAllEvents(setup.client, {}, 'pageCursor');

    assert.deepEqual(getIds(events).sort(), expected.sort());
  });

  for (const cursorName of ['syncCursor', 'pageCursor']) {
    test(`syncs more new events than a page holds by following ${cursorName}`, async () => {
      const setup = setUpClient();
      await addEvents(setup, 1);
      const { syncCursor } = await setup.client.callFunction('listEvents');
      const expected = await addEvents(setup, 510);

      const events = await listAllEvents(
        setup.client,
        { syncCursor },
        cursorName,
      );

      assert.deepEqual(getIds(events).sort(), expected.sort());
    });
  }

  test('syncs an event that commits after a newer one', async () => {
    const setup = setUpClient();
    await addEvents(setup, 1);
    const { syncCursor } = await setup.client.callFunction('listEvents');
    const expected = await addEvents(setup, 1, {
      createdAt: START_MS - DAY_MS,
    });

    const { events } = await setup.client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('syncs an event that arrives while the history is being paged', async () => {
    const setup = setUpClient();
    await addEvents(setup, 101);
    const { pageCursor } = await setup.client.callFunction('listEvents');
    const expected = await addEvents(setup, 1, {
      createdAt: START_MS + MINUTE_MS,
    });
    const { syncCursor } = await setup.client.callFunction('listEvents', {
      pageCursor,
    });

    const { events } = await setup.client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('syncs the events of one certificate', async () => {
    const setup = setUpClient();
    const filter = { certificateId: 'certificate-2' };
    const { syncCursor } = await setup.client.callFunction(
      'listEvents',
      filter,
    );
    await addEvents(setup, 1);
    const expected = await addEvents(setup, 1, filter);

    const { events } = await setup.client.callFunction('listEvents', {
      ...filter,
      syncCursor,
    });

    assert.deepEqual(getIds(events), expected);
  });

  test('counts the unread events beyond the first page', async () => {
    const setup = setUpClient();
    await addEvents(setup, 120);
    await addEvents(setup, 1, { read: true });

    const { unreadCount } = await setup.client.callFunction('listEvents');

    assert.equal(unreadCount, 120);
  });

  test('does not count in a sync with nothing new', async () => {
    const setup = setUpClient();
    await addEvents(setup, 1);
    const { syncCursor } = await setup.client.callFunction('listEvents');

    const page = await setup.client.callFunction('listEvents', { syncCursor });

    assert.equal(page.unreadCount, null);
  });

  test('syncs the mark of markEventsNotified', async () => {
    const setup = setUpClient();
    const [eventId] = await addEvents(setup, 2);
    const { syncCursor } = await setup.client.callFunction('listEvents');
    await setup.client.callFunction('markEventsNotified', {
      eventIds: [eventId],
    });

    const { events } = await setup.client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(
      events.map(({ id, read, notified }) => ({ id, read, notified })),
      [{ id: eventId, read: false, notified: true }],
    );
  });

  test('syncs a read mark', async () => {
    const setup = setUpClient();
    const [eventId] = await addEvents(setup, 2);
    const { syncCursor } = await setup.client.callFunction('listEvents');
    await setup.client.callFunction('markEventsRead', { eventIds: [eventId] });

    const { events } = await setup.client.callFunction('listEvents', {
      syncCursor,
    });

    assert.deepEqual(
      events.map(({ id, read }) => [id, read]),
      [[eventId, true]],
    );
  });
});

describe('markEventsRead', () => {
  test('skips unknown ids', async () => {
    const setup = setUpClient();
    const [readId, unreadId] = await addEvents(setup, 2);

    await setup.client.callFunction('markEventsRead', {
      eventIds: [readId, randomUUID()],
    });

    assert.deepEqual(await listUnreadIds(setup.client), [unreadId]);
  });

  test('marks every event up to createdAtOrBefore, and no later one', async () => {
    const setup = setUpClient();
    await addEvents(setup, 510);
    const expected = await addEvents(setup, 1, { createdAt: START_MS + 1 });

    await setup.client.callFunction('markEventsRead', {
      createdAtOrBefore: START_MS,
    });

    assert.deepEqual(await listUnreadIds(setup.client), expected);
  });

  test('marks every event up to syncCursor, and none that committed later', async () => {
    const setup = setUpClient();
    await addEvents(setup, 510);
    const { syncCursor } = await setup.client.callFunction('listEvents');
    const expected = await addEvents(setup, 1, { createdAt: START_MS - 1 });

    await setup.client.callFunction('markEventsRead', { syncCursor });

    assert.deepEqual(await listUnreadIds(setup.client), expected);
  });

  test('marks only the events of the given certificate', async () => {
    const setup = setUpClient();
    const expected = await addEvents(setup, 1);
    await addEvents(setup, 1, { certificateId: 'certificate-2' });

    await setup.client.callFunction('markEventsRead', {
      createdAtOrBefore: START_MS,
      certificateId: 'certificate-2',
    });

    assert.deepEqual(await listUnreadIds(setup.client), expected);
  });
});
