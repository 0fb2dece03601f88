import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, DEFAULT_SETTINGS, SCHEMA_VERSION } from '@certleaf/domain';

import { START_MS } from '../../support/probeResults.js';
import {
  assertNoData,
  getInstallation,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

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
      recoveryCodeCreatedAt: null,
      transferredAt: null,
      schemaVersion: SCHEMA_VERSION,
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

  test('recomputes the status of the certificates', async () => {
    const { client } = await setUpCertificate();

    await client.callFunction('updateSettings', { reminderDays: [85] });

    const [{ status }] = await listCertificates(client);
    assert.equal(status, 'expiring');
  });

  test('applies to the next scheduled check', async () => {
    const { backend, client } = await setUpCertificate();
    await client.callFunction('updateSettings', { reminderDays: [85] });
    backend.clock.advance(DAY_MS);

    await backend.runChecks();

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });
});
