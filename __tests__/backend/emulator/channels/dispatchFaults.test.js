import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS, MINUTE_MS } from '@certleaf/domain';

import { respondByPath } from '../../../../dev/servers/webhookServer.js';
import { LEASE_DURATION_MS } from '../../../../functions/application/channels/messageLease.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';
import { rejectOnce } from '../../support/scenarios.js';

/** Runs callback while the receiver holds its next request. */
function runDuringRequest(receiver, callback) {
  receiver.sendResponse = async (request, response) => {
    receiver.sendResponse = respondByPath;
    await callback();
    respondByPath(request, response);
  };
}

test('two simultaneous runs send the message once', async t => {
  const { addWebhook, clock, dispatchAlerts, receiver, storeEvents } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  await storeEvents();
  clock.advance(MINUTE_MS);

  await Promise.all([dispatchAlerts(), dispatchAlerts()]);

  assert.equal(receiver.requests.length, 1);
});

test('a job that is delivered again sends nothing again', async t => {
  const { addWebhook, dispatchEvents, firestore, receiver, runJob } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  await addWebhook('generic', { path: 'unavailable' });
  await dispatchEvents();
  const { docs } = await firestore.collection('dispatchJobs').get();

  await runJob(docs[0]);

  assert.equal(receiver.requests.length, 2);
});

test('a job that stalls until its lease has expired does not send as well', async t => {
  const { adapters, dispatchAfter, dispatchAlerts, mails, queueMails } =
    await setUpChannelBackend(t);
  await queueMails(1);
  const { runTransaction } = adapters.installations;
  const { mock } = t.mock.method(
    adapters.installations,
    'runTransaction',
    async (installationId, callback) => {
      const lease = await runTransaction(installationId, callback);
      if (lease) {
        mock.restore();
        await dispatchAfter(LEASE_DURATION_MS);
      }
      return lease;
    },
  );

  await dispatchAlerts();

  assert.equal(mails.length, 1);
});

test('the next run skips a message whose attempt is in progress', async t => {
  const { addWebhook, dispatchAfter, dispatchEvents, receiver } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  runDuringRequest(receiver, () => dispatchAfter(MINUTE_MS));

  await dispatchEvents();

  assert.equal(receiver.requests.length, 1);
});

for (const [stage, adapterName, functionName] of [
  ['while queueing', 'installations', 'runTransaction'],
  ['after queueing', 'channels', 'getEvents'],
  ['after taking the lease', 'webhookClient', 'postJson'],
]) {
  test(`after a crash ${stage}, a later run sends the message once`, async t => {
    const { adapters, addWebhook, dispatchAfter, dispatchEvents, receiver } =
      await setUpChannelBackend(t);
    await addWebhook('generic');
    rejectOnce(t, adapters[adapterName], functionName);
    await dispatchEvents();
    assert.equal(receiver.requests.length, 0);

    await dispatchAfter(LEASE_DURATION_MS);
    await dispatchAfter(HOUR_MS);

    assert.equal(receiver.requests.length, 1);
  });
}

test('after a crash between sending and recording, the repeat has the same webhook-id', async t => {
  const { adapters, addWebhook, dispatchAfter, dispatchEvents, receiver } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  runDuringRequest(receiver, () =>
    rejectOnce(t, adapters.installations, 'runTransaction'),
  );
  await dispatchEvents();

  await dispatchAfter(LEASE_DURATION_MS);

  const [firstRequest, secondRequest] = receiver.requests;
  assert.equal(
    secondRequest.headers['webhook-id'],
    firstRequest.headers['webhook-id'],
  );
});

test('an error in one message is logged and stops no other', async t => {
  const { adapters, addWebhook, dispatchEvents, logger, receiver } =
    await setUpChannelBackend(t);
  await addWebhook('generic');
  await addWebhook('slack');
  rejectOnce(t, adapters.webhookClient, 'postJson');

  await dispatchEvents();

  assert.equal(receiver.requests.length, 1);
  assert.match(
    logger.entries.find(({ severity }) => severity === 'error').error,
    /injected crash/,
  );
});

for (const [change, applyChange] of Object.entries({
  'its channel is removed': ({ callFunction }, channelId) =>
    callFunction('deleteChannel', { channelId }),
  'its channel is disabled': ({ callFunction }, channelId) =>
    callFunction('updateChannel', { channelId, enabled: false }),
  'PRO is lost': ({ installationRef }) =>
    installationRef.update({ proOwned: false }),
  'its events are deleted': ({ firestore, installationRef }) =>
    firestore.recursiveDelete(installationRef.collection('events')),
})) {
  test(`a retry is cancelled when ${change}`, async t => {
    const backend = await setUpChannelBackend(t);
    const channelId = await backend.addWebhook('generic', {
      path: 'unavailable',
    });
    await backend.dispatchEvents();

    await applyChange(backend, channelId);
    await backend.dispatchAfter(MINUTE_MS);

    const { docs } = await backend.installationRef
      .collection('deliveries')
      .get();
    assert.equal(backend.receiver.requests.length, 1);
    assert.deepEqual(
      docs.map(document => document.get('status')),
      ['failed'],
    );
  });
}

test('a message that was sent while PRO was lost is not repeated when PRO returns', async t => {
  const {
    addWebhook,
    dispatchAfter,
    dispatchEvents,
    installationRef,
    receiver,
  } = await setUpChannelBackend(t);
  await addWebhook('generic');
  runDuringRequest(receiver, () => installationRef.update({ proOwned: false }));
  await dispatchEvents();
  await installationRef.update({ proOwned: true });

  await dispatchAfter(LEASE_DURATION_MS);

  assert.equal(receiver.requests.length, 1);
});

test('a channel that is removed during an attempt stays removed and gets no retry', async t => {
  const backend = await setUpChannelBackend(t);
  const channelId = await backend.addWebhook('generic', {
    path: 'unavailable',
  });
  runDuringRequest(backend.receiver, () =>
    backend.callFunction('deleteChannel', { channelId }),
  );

  await backend.dispatchEvents();
  await backend.dispatchAfter(HOUR_MS);

  assert.deepEqual(await backend.listChannels(), []);
  assert.equal(backend.receiver.requests.length, 1);
});

for (const [description, sendMessage] of Object.entries({
  'an alert': backend => backend.dispatchEvents(),
  'a test': (backend, channelId) =>
    backend.callFunction('sendTestWebhook', { channelId }),
})) {
  test(`cloud data that is deleted while ${description} is sent stays deleted`, async t => {
    const backend = await setUpChannelBackend(t);
    const channelId = await backend.addWebhook('generic', {
      path: 'unavailable',
    });
    runDuringRequest(backend.receiver, () =>
      backend.callFunction('deleteCloudData'),
    );

    await sendMessage(backend, channelId);

    assert.deepEqual(await backend.installationRef.listCollections(), []);
  });
}
