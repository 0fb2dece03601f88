import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, DEFAULT_SETTINGS } from '@certleaf/domain';

import { buildServedResult } from '../../support/fakeProber.js';
import {
  HOST,
  getInstallation,
  listCertificates,
  listCollectionIds,
  listEventTypes,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';
import { START_MS } from '../../support/testBackend.js';

const EXPIRING_RESULT = buildServedResult(START_MS + 5 * DAY_MS);

async function assertNoData(backend, client) {
  await assert.rejects(getInstallation(client), { code: 'not-found' });
  assert.deepEqual(await listCollectionIds(backend, client), []);
}

describe('the installation record', () => {
  for (const [functionName, request] of [
    ['listCertificates', {}],
    ['listEvents', {}],
    ['markEventsRead', { eventIds: ['event-1'] }],
    [
      'updateCertificates',
      { certificateIds: ['certificate-1'], paused: false },
    ],
    ['deleteCertificates', { certificateIds: ['certificate-1'] }],
    ['deleteCloudData', {}],
  ]) {
    test(`is not created by ${functionName}`, async () => {
      const { backend, client } = setUpClient();

      await client.callFunction(functionName, request);

      await assertNoData(backend, client);
    });
  }

  test('is not created by registerPushToken', async () => {
    const { backend, client } = setUpClient();

    await assert.rejects(
      client.callFunction('registerPushToken', { pushToken: 'token-1' }),
      { reason: 'notFound' },
    );

    await assertNoData(backend, client);
  });

  test('starts with three slots and no PRO', async () => {
    const { client } = await setUpCertificate();

    assert.deepEqual(await getInstallation(client), {
      id: client.uid,
      pushToken: null,
      createdAt: START_MS,
      proOwned: false,
      slotTotal: 3,
      ownedProductIds: [],
      certificateCount: 1,
    });
  });

  test('stores the push token', async () => {
    const { client } = await setUpCertificate();

    await client.callFunction('registerPushToken', { pushToken: 'token-1' });

    assert.equal((await getInstallation(client)).pushToken, 'token-1');
  });
});

describe('updateSettings', () => {
  test('keeps the settings that it is not given', async () => {
    const { client } = setUpClient();
    await client.callFunction('updateSettings', { failAlertAfter: 1 });

    await client.callFunction('updateSettings', { reminderDays: [] });

    const { settings } = await client.callFunction('getInstallation');
    assert.deepEqual(settings, {
      ...DEFAULT_SETTINGS,
      failAlertAfter: 1,
      reminderDays: [],
    });
  });

  test('applies to the next scheduled check', async () => {
    const { backend, client } = await setUpCertificate();
    await client.callFunction('updateSettings', { reminderDays: [85] });
    backend.clock.advance(DAY_MS);

    await backend.runChecks();

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });
});

describe('deleteCloudData', () => {
  test('removes the record and every collection under it', async () => {
    const { backend, client } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    await backend.firestore
      .collection(`installations/${client.uid}/channels`)
      .add({ address: 'ops@example.org' });

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  test('leaves other installations alone', async () => {
    const { backend, client } = await setUpCertificate();

    await backend.createClient().callFunction('deleteCloudData');

    assert.equal((await listCertificates(client)).length, 1);
  });

  test('keeps the purchases for the next record', async () => {
    const { client } = await setUpCertificate({ productId: 'pro' });
    await client.buyProduct('slots_5');
    await client.callFunction('deleteCloudData');

    await client.callFunction('addCertificate', { host: HOST });

    const { proOwned, slotTotal } = await getInstallation(client);
    assert.deepEqual({ proOwned, slotTotal }, { proOwned: true, slotTotal: 8 });
  });

  test('finishes on a retry after it failed halfway', async context => {
    const { backend, client } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    context.mock.method(
      backend.adapters.installations,
      'deleteInstallation',
      () => Promise.reject(new Error('UNAVAILABLE')),
      { times: 1 },
    );
    await assert.rejects(client.callFunction('deleteCloudData'), /UNAVAILABLE/);

    await client.callFunction('deleteCloudData');

    await assertNoData(backend, client);
  });

  test('is not undone by a running job', async () => {
    const { backend, client } = await setUpCertificate();
    backend.prober.setResult(HOST, EXPIRING_RESULT);
    backend.prober.runDuringNextProbe(HOST, () =>
      client.callFunction('deleteCloudData'),
    );
    backend.clock.advance(DAY_MS);

    await backend.runChecks();

    await assertNoData(backend, client);
  });

  test('is not undone by a running checkNow', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    backend.prober.setResult(HOST, EXPIRING_RESULT);
    backend.prober.runDuringNextProbe(HOST, () =>
      client.callFunction('deleteCloudData'),
    );

    await assert.rejects(client.callFunction('checkNow', { certificateId }), {
      reason: 'notFound',
    });

    await assertNoData(backend, client);
  });

  test('is not undone by a running addCertificate', async () => {
    const { backend, client } = await setUpCertificate();
    backend.prober.runDuringNextProbe('example.net', () =>
      client.callFunction('deleteCloudData'),
    );

    await assert.rejects(
      client.callFunction('addCertificate', { host: 'example.net' }),
      { reason: 'notFound' },
    );

    await assertNoData(backend, client);
  });
});
