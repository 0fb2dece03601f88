import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@certleaf/domain';

import { createEvent } from '../../support/alertEvents.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';

function getEventCount(request) {
  return JSON.parse(request.body).data.events.length;
}

test('a burst is sent as one message a minute after its last event', async t => {
  const { addWebhook, dispatchAfter, receiver, storeEvents } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  await storeEvents();
  await dispatchAfter(40 * SECOND_MS);
  await storeEvents();
  await dispatchAfter(59 * SECOND_MS);
  assert.deepEqual(receiver.requests, []);

  await dispatchAfter(SECOND_MS);

  assert.deepEqual(receiver.requests.map(getEventCount), [2]);
});

test('a steady stream of events is sent once the oldest is five minutes old', async t => {
  const { addWebhook, dispatchAfter, receiver, storeEvents } =
    await setUpChannelBackend(t);
  await addWebhook('generic');

  for (let index = 0; index < 6; index += 1) {
    await storeEvents();
    await dispatchAfter(50 * SECOND_MS);
  }

  assert.deepEqual(receiver.requests.map(getEventCount), [6]);
});

test('a due retry does not send an unfinished burst early', async t => {
  const {
    addWebhook,
    clock,
    dispatchAlerts,
    dispatchEvents,
    receiver,
    storeEvents,
  } = await setUpChannelBackend(t);
  await addWebhook('generic', { path: 'unavailable' });
  await dispatchEvents();
  clock.advance(MINUTE_MS);
  await storeEvents([createEvent(), createEvent()]);

  await dispatchAlerts();

  assert.deepEqual(receiver.requests.map(getEventCount), [1, 1]);
});

test('a new channel gets no event that was dispatched before it', async t => {
  const { addWebhook, dispatchAfter, dispatchEvents, receiver } =
    await setUpChannelBackend(t);
  await dispatchEvents();
  await addWebhook('generic');

  await dispatchAfter(MINUTE_MS);

  assert.deepEqual(receiver.requests, []);
});

test('the next sync does not return an event again after its dispatch', async t => {
  const { callFunction, dispatchAfter, storeEvents } =
    await setUpChannelBackend(t);
  await storeEvents();
  const { syncCursor } = await callFunction('listEvents');

  await dispatchAfter(MINUTE_MS);

  const { events } = await callFunction('listEvents', { syncCursor });
  assert.deepEqual(events, []);
});

test('a receiver that answers 503 gets attempts after 0, 1, 6 and 36 minutes', async t => {
  const backend = await setUpChannelBackend(t);
  await backend.addWebhook('generic', { path: 'unavailable' });
  await backend.dispatchEvents();
  const startMs = backend.clock.getNowMs();

  for (let minuteCount = 0; minuteCount < 45; minuteCount += 1) {
    await backend.dispatchAfter(MINUTE_MS);
  }
  await backend.dispatchAfter(HOUR_MS);

  const deliveries = (await backend.listDeliveries()).toReversed();
  assert.equal(backend.receiver.requests.length, 4);
  assert.deepEqual(
    deliveries.map(({ at, status, httpCode }) => [
      (at - startMs) / MINUTE_MS,
      status,
      httpCode,
    ]),
    [
      [0, 'retrying', 503],
      [1, 'retrying', 503],
      [6, 'retrying', 503],
      [36, 'failed', 503],
    ],
  );
});

test('a receiver that recovers gets the message once, with the same webhook-id', async t => {
  const {
    addWebhook,
    dispatchAfter,
    dispatchEvents,
    listDeliveries,
    receiver,
  } = await setUpChannelBackend(t);
  await addWebhook('generic', { path: 'unavailable' });
  await dispatchEvents();
  receiver.sendResponse = (request, response) => response.end();

  await dispatchAfter(MINUTE_MS);
  await dispatchAfter(HOUR_MS);

  const [{ status, messageId }] = await listDeliveries();
  assert.equal(status, 'sent');
  assert.deepEqual(
    receiver.requests.map(request => request.headers['webhook-id']),
    [messageId, messageId],
  );
});

test('a retry is not sent to a host that has become private', async t => {
  const {
    addWebhook,
    dispatchAfter,
    dispatchEvents,
    listDeliveries,
    receiver,
  } = await setUpChannelBackend(t);
  await addWebhook('generic', { path: 'unavailable' });
  await dispatchEvents();
  receiver.addresses = ['10.0.0.5'];

  await dispatchAfter(MINUTE_MS);

  assert.equal(receiver.requests.length, 1);
  assert.equal((await listDeliveries())[0].failureCause, 'notPublic');
});

test('a Delivery names its channel and event', async t => {
  const { addWebhook, dispatchEvents, listDeliveries } =
    await setUpChannelBackend(t);
  const channelId = await addWebhook('slack');
  const event = createEvent();

  await dispatchEvents([event]);

  const [delivery] = await listDeliveries();
  assert.equal(delivery.channelId, channelId);
  assert.equal(delivery.eventId, event.id);
  assert.equal(delivery.summary, 'shop.example.com expiring');
});

test('neither log holds the URL or the secret, even if the receiver echoes them', async t => {
  const { addWebhook, dispatchEvents, listDeliveries, logger, receiver } =
    await setUpChannelBackend(t);
  await addWebhook('dingtalk', {
    path: 'send?access_token=private-token',
    secret: 'private-secret',
  });
  receiver.sendResponse = ({ url }, response) =>
    response.writeHead(404).end(`Cannot POST ${url}`);

  await dispatchEvents();

  const logText = JSON.stringify([logger.entries, await listDeliveries()]);
  assert.match(logText, /webhookNotFound/);
  assert.doesNotMatch(logText, /private-/);
});
