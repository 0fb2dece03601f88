import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { setUpStoreBackend } from '../../support/storeBackend.js';

for (const platform of ['ios', 'android']) {
  test(`${platform}: the same transaction twice counts once`, async t => {
    const { store, verifyPurchase } = await setUpStoreBackend(t, platform);
    const transaction = store.addTransaction();
    await verifyPurchase(transaction);

    const { installation } = await verifyPurchase(transaction);

    assert.equal(installation.slotTotal, 8);
  });

  test(`${platform}: a purchase that was rejected during an outage is granted on a retry`, async t => {
    const { store, verifyPurchase } = await setUpStoreBackend(t, platform);
    const transaction = store.addTransaction();
    store.setOutageStatus(503);
    await assert.rejects(verifyPurchase(transaction), {
      reason: 'storeUnavailable',
    });
    store.setOutageStatus(null);

    const { installation } = await verifyPurchase(transaction);

    assert.equal(installation.slotTotal, 8);
  });
}

const OTHER_PRODUCT = { productId: 'slots_500' };
const TOKEN = { appAccountToken: randomUUID() };

for (const [platform, description, storeFields, requestFields, reason] of [
  ['ios', 'the wrong product', {}, OTHER_PRODUCT, 'purchaseInvalid'],
  ['ios', 'the wrong app', { bundleId: 'com.example' }, {}, 'purchaseInvalid'],
  ['ios', 'a refund', { revocationDate: 1 }, {}, 'purchaseRefunded'],
  ['ios', 'no token', TOKEN, { appAccountToken: null }, 'purchaseInvalid'],
  [
    'ios',
    'the wrong token',
    TOKEN,
    { appAccountToken: randomUUID() },
    'purchaseInvalid',
  ],
  ['android', 'the wrong product', {}, OTHER_PRODUCT, 'purchaseInvalid'],
  [
    'android',
    'a refund',
    { purchaseState: 'CANCELLED' },
    {},
    'purchaseRefunded',
  ],
  [
    'android',
    'a pending payment',
    { purchaseState: 'PENDING' },
    {},
    'purchasePending',
  ],
]) {
  test(`${platform}: ${description} grants nothing`, async t => {
    const { store, verifyPurchase, getSlotTotal } = await setUpStoreBackend(
      t,
      platform,
    );
    const transaction = store.addTransaction(storeFields);

    await assert.rejects(verifyPurchase({ ...transaction, ...requestFields }), {
      reason,
    });
    assert.equal(await getSlotTotal(), 3);
  });
}

test('ios: appAccountToken matches in the upper case that StoreKit prints', async t => {
  const { store, verifyPurchase } = await setUpStoreBackend(t, 'ios');

  const { installation } = await verifyPurchase({
    ...store.addTransaction(TOKEN),
    appAccountToken: TOKEN.appAccountToken.toUpperCase(),
  });

  assert.equal(installation.slotTotal, 8);
});

test('ios: a restore under a new transactionId counts once', async t => {
  const { store, verifyPurchase } = await setUpStoreBackend(t, 'ios');
  const originalTransaction = store.addTransaction();
  await verifyPurchase(originalTransaction);

  const { installation } = await verifyPurchase(
    store.addTransaction({
      originalTransactionId: originalTransaction.transactionId,
    }),
  );

  assert.equal(installation.slotTotal, 8);
});

test('ios: a sandbox purchase is granted and recorded as such', async t => {
  const { backend, store, verifyPurchase } = await setUpStoreBackend(t, 'ios');

  const { installation } = await verifyPurchase(
    store.addTransaction({ environment: 'Sandbox' }),
  );

  const { docs } = await backend.firestore.collection('purchases').get();
  assert.equal(installation.slotTotal, 8);
  assert.equal(docs[0].get('environment'), 'sandbox');
});

test('android: the same transaction concurrently counts once', async t => {
  const { store, verifyPurchase, getSlotTotal } = await setUpStoreBackend(
    t,
    'android',
  );
  const transaction = store.addTransaction();

  await Promise.all([verifyPurchase(transaction), verifyPurchase(transaction)]);

  assert.equal(await getSlotTotal(), 8);
});

test('android: a granted purchase is acknowledged once', async t => {
  const { store, verifyPurchase } = await setUpStoreBackend(t, 'android');
  const transaction = store.addTransaction();

  await verifyPurchase(transaction);
  await verifyPurchase(transaction);

  assert.equal(transaction.acknowledgementCount, 1);
});

test('android: a pending purchase is not acknowledged', async t => {
  const { store, verifyPurchase } = await setUpStoreBackend(t, 'android');
  const transaction = store.addTransaction({ purchaseState: 'PENDING' });

  await assert.rejects(verifyPurchase(transaction));

  assert.equal(transaction.acknowledgementCount, 0);
});

test('android: a failed acknowledgement does not withhold the purchase', async t => {
  const { store, verifyPurchase } = await setUpStoreBackend(t, 'android');

  const { installation } = await verifyPurchase(
    store.addTransaction({ canAcknowledge: false }),
  );

  assert.equal(installation.slotTotal, 8);
});
