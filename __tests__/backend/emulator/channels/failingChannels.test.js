import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DELIVERY_RETRY_DELAYS_MS } from '@certleaf/domain';

import { setUpChannelBackend } from '../../support/channelBackend.js';
import { RECEIVER_URL } from '../../support/channelServers.js';

const WORKING_URL = `${RECEIVER_URL}/slack`;

/** Returns a backend with one webhook, whose receiver answers HTTP 503. */
async function setUpUnavailableWebhook(t) {
  const backend = await setUpChannelBackend(t);
  const channelId = await backend.addWebhook('slack', { path: 'unavailable' });
  return {
    ...backend,
    getFailure: async () => (await backend.listChannels())[0].failure,
    sendTest: fields =>
      backend.callFunction('sendTestWebhook', { channelId, ...fields }),
    updateChannel: fields =>
      backend.callFunction('updateChannel', { channelId, ...fields }),
  };
}

test('a channel has a failure only after the last attempt of a message', async t => {
  const { clock, dispatchAfter, dispatchEvents, getFailure } =
    await setUpUnavailableWebhook(t);
  await dispatchEvents();

  const failures = [];
  for (const delayMs of DELIVERY_RETRY_DELAYS_MS) {
    await dispatchAfter(delayMs);
    failures.push(await getFailure());
  }

  assert.deepEqual(failures, [
    null,
    null,
    { cause: 'receiverError', at: clock.getNowMs() },
  ]);
});

test('a delivered alert clears the failure', async t => {
  const { dispatchEvents, getFailure, receiver, sendTest } =
    await setUpUnavailableWebhook(t);
  await sendTest();
  receiver.sendResponse = (_request, response) => response.end('ok');

  await dispatchEvents();

  assert.equal(await getFailure(), null);
});

test('a new URL clears the failure', async t => {
  const { getFailure, sendTest, updateChannel } =
    await setUpUnavailableWebhook(t);
  await sendTest();

  await updateChannel({ url: WORKING_URL });

  assert.equal(await getFailure(), null);
});

test('a new name keeps the failure', async t => {
  const { getFailure, sendTest, updateChannel } =
    await setUpUnavailableWebhook(t);
  await sendTest();

  await updateChannel({ name: '#ops' });

  assert.equal((await getFailure()).cause, 'receiverError');
});

test('a successful test of an unsaved URL keeps the failure', async t => {
  const { getFailure, sendTest } = await setUpUnavailableWebhook(t);
  await sendTest();

  await sendTest({ url: WORKING_URL });

  assert.equal((await getFailure()).cause, 'receiverError');
});
