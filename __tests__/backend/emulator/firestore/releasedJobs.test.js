import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import { startReceiver } from '../../support/channelServers.js';
import {
  FIXTURE_TIME_MS,
  setUpReleasedBackend,
} from '../../support/releasedData.js';
import { listReleasedDocuments } from '../../support/releasedDocuments.js';

test('a check job that release 1.0.0 queued is run', async () => {
  const { backend, client } = await setUpReleasedBackend();
  const { id, host } = listReleasedDocuments('certificates').find(
    ({ paused }) => !paused,
  );
  await backend.firestore.collection('checkJobs').add({
    certificatePaths: [`installations/${client.uid}/certificates/${id}`],
    state: 'queued',
    createdAt: FIXTURE_TIME_MS,
  });
  backend.clock.advance(2 * DAY_MS);

  await backend.runQueuedJobs();

  assert.deepEqual(backend.prober.probedHosts, [host]);
});

test('a message that release 1.0.0 was retrying is sent with its webhook-id', async t => {
  const { network, requests } = await startReceiver(t);
  const { backend, client } = await setUpReleasedBackend({ network });
  const [event] = listReleasedDocuments('events');
  const webhook = listReleasedDocuments('channels').find(
    ({ kind }) => kind === 'webhook',
  );
  await backend.firestore
    .doc(`installations/${client.uid}/messages/message-1`)
    .set({
      id: 'message-1',
      channelId: webhook.id,
      channelKind: 'webhook',
      batchId: 'batch-1',
      eventIds: [event.id],
      createdAt: FIXTURE_TIME_MS,
      attemptCount: 1,
      nextAttemptAt: FIXTURE_TIME_MS,
      leaseId: 'lease-1',
      lastDeliveryId: 'delivery-1',
    });

  await backend.dispatchAlerts();

  assert.deepEqual(
    requests.map(({ headers }) => headers['webhook-id']),
    ['message-1'],
  );
});
