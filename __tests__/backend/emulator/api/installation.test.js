import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SCHEMA_VERSION } from '@certleaf/domain';

import { START_MS } from '../../support/probeResults.js';
import {
  assertNoData,
  getInstallation,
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
