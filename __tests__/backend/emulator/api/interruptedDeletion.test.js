import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MINUTE_MS } from '@certleaf/domain';

import { setUpChannelBackend } from '../../support/channelBackend.js';
import {
  assertNoData,
  getInstallation,
  HOST,
  listCertificates,
  listCollectionIds,
  rejectOnce,
} from '../../support/scenarios.js';

/** Returns a PRO client whose failed deletion has left a webhook and an unsent alert. */
async function setUpInterruptedDeletion(t) {
  const backend = await setUpChannelBackend(t);
  const client = await backend.createProClient();
  await client.addWebhook('generic');
  await client.storeEvents();
  rejectOnce(t, backend.adapters.installations, 'finishDeletion');
  await assert.rejects(
    client.callFunction('deleteCloudData'),
    /injected crash/,
  );
  return { backend, client };
}

describe('after an interrupted deleteCloudData', () => {
  test('its job deletes the rest', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);

    await backend.runQueuedJobs();

    await assertNoData(backend, client);
    const { exists } = await backend.firestore
      .doc(`installations/${client.uid}`)
      .get();
    assert.equal(exists, false);
  });

  test('a job that fails deletes the rest on its retry', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);
    const [job] = await backend.listQueuedJobs();
    rejectOnce(t, backend.adapters.installations, 'finishDeletion');
    await assert.rejects(backend.runJob(job), /injected crash/);

    await backend.runJob(job);

    await assertNoData(backend, client);
  });

  test('a repeated call deletes the rest', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  for (const [functionName, request] of [
    ['getInstallation', {}],
    ['registerPushToken', { pushToken: 'token' }],
  ]) {
    test(`${functionName} already answers 404`, async t => {
      const { client } = await setUpInterruptedDeletion(t);

      await assert.rejects(client.callFunction(functionName, request), {
        code: 'not-found',
      });
    });
  }

  test('the remaining webhook gets no alert', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);
    await backend.firestore.recursiveDelete(
      backend.firestore.collection('deletionJobs'),
    );

    await backend.dispatchAfter(MINUTE_MS);

    assert.ok((await listCollectionIds(backend, client)).includes('channels'));
    assert.deepEqual(backend.receiver.requests, []);
  });

  for (const [functionName, request] of [
    ['addCertificate', { host: HOST }],
    ['importBatch', { entries: [{ host: HOST }] }],
    ['updateSettings', { failAlertAfter: 2 }],
    [
      'verifyPurchase',
      { platform: 'android', productId: 'slots_5', transactionId: 'dev-1' },
    ],
  ]) {
    test(`${functionName} starts a new record, with PRO and no old channel`, async t => {
      const { client } = await setUpInterruptedDeletion(t);

      await client.callFunction(functionName, request);

      assert.equal((await getInstallation(client)).proOwned, true);
      assert.deepEqual(await client.listChannels(), []);
    });
  }

  test('a late job keeps the data of the next record', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);
    await client.callFunction('addCertificate', { host: HOST });

    await backend.runQueuedJobs();

    assert.equal((await listCertificates(client)).length, 1);
  });

  test('a job that stalls after its first read keeps the data of the next record', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);
    const installationRef = backend.firestore.doc(
      `installations/${client.uid}`,
    );
    t.mock.method(
      Object.getPrototypeOf(installationRef),
      'listCollections',
      async () => {
        await client.callFunction('addCertificate', { host: HOST });
        return installationRef.listCollections();
      },
      { times: 1 },
    );

    await backend.runQueuedJobs();

    assert.equal((await listCertificates(client)).length, 1);
  });

  test('a write that was already running is rejected as retryable', async t => {
    const { backend, client } = await setUpInterruptedDeletion(t);
    t.mock.method(backend.adapters.installations, 'finishDeletion', () => {});

    await assert.rejects(
      client.callFunction('updateSettings', { failAlertAfter: 2 }),
      {
        code: 'unavailable',
        reason: 'serverError',
      },
    );
  });
});
