import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPurchaseRequest } from '../../../../dev/functions/purchases.js';
import { getSlotTotal } from '../../support/scenarios.js';
import { createTestBackend } from '../../support/testBackend.js';

const PACK_REQUEST = createPurchaseRequest('slots_5');
const PRO_REQUEST = createPurchaseRequest('pro');

test('packs combine with each other and with the free slots', async () => {
  const client = createTestBackend().createClient();
  await client.buyProduct('slots_20');

  const { installation } = await client.buyProduct('slots_5');

  assert.equal(installation.slotTotal, 28);
  assert.equal(installation.proOwned, false);
  assert.deepEqual(installation.ownedProductIds, ['slots_5', 'slots_20']);
});

test('PRO adds no slots', async () => {
  const client = createTestBackend().createClient();

  const { installation } = await client.buyProduct('pro');

  assert.equal(installation.proOwned, true);
  assert.equal(installation.slotTotal, 3);
});

test('two purchases that are verified concurrently both count', async () => {
  const client = createTestBackend().createClient();
  await client.buyProduct('pro');

  await Promise.all(['slots_5', 'slots_20'].map(client.buyProduct));

  assert.equal(await getSlotTotal(client), 28);
});

test('purchases are restored after deleteCloudData', async () => {
  const client = createTestBackend().createClient();
  await client.callFunction('verifyPurchase', PACK_REQUEST);
  await client.callFunction('verifyPurchase', PRO_REQUEST);
  await client.callFunction('deleteCloudData');

  await client.callFunction('verifyPurchase', PACK_REQUEST);
  const { installation } = await client.callFunction(
    'verifyPurchase',
    PRO_REQUEST,
  );

  assert.equal(installation.slotTotal, 8);
  assert.equal(installation.proOwned, true);
});

test('a deleted record answers 404 with what the next one will own', async () => {
  const client = createTestBackend().createClient();
  await client.buyProduct('slots_100');

  await client.callFunction('deleteCloudData');

  await assert.rejects(client.callFunction('getInstallation'), {
    code: 'not-found',
    details: {
      reason: 'notFound',
      entitlements: {
        proOwned: false,
        slotTotal: 103,
        ownedProductIds: ['slots_100'],
      },
    },
  });
});

for (const [description, changes, reason] of [
  ['an unknown transaction', { transactionId: '1' }, 'purchaseInvalid'],
  ['an unknown product', { productId: 'slots_9000' }, 'invalidRequest'],
  ['a slot count from the client', { slotsAdded: 9000 }, 'invalidRequest'],
  ['a path in transactionId', { transactionId: 'dev-/../1' }, 'invalidRequest'],
]) {
  test(`verifyPurchase rejects ${description} and stores no record`, async () => {
    const backend = createTestBackend();

    await assert.rejects(
      backend
        .createClient()
        .callFunction('verifyPurchase', { ...PACK_REQUEST, ...changes }),
      { reason },
    );
    const collections = await backend.firestore.listCollections();
    assert.deepEqual(
      collections.map(({ id }) => id).filter(id => id !== 'rateLimits'),
      [],
    );
  });
}
