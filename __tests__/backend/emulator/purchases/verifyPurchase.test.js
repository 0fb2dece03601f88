import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startStoreBackend } from '../../support/storeBackend.js';

for (const platform of ['ios', 'android']) {
  test(`${platform}: the same transaction twice counts once`, async context => {
    const { store, verifyPurchase } = await startStoreBackend(
      context,
      platform,
    );
    const transaction = store.addTransaction();
    await verifyPurchase(transaction);

    const { installation } = await verifyPurchase(transaction);

    assert.equal(installation.slotTotal, 8);
  });

  test(`${platform}: a purchase that met an outage is granted afterwards`, async context => {
    const { store, verifyPurchase } = await startStoreBackend(
      context,
      platform,
    );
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
  test(`${platform}: ${description} grants nothing`, async context => {
    const { store, verifyPurchase, getSlotTotal } = await startStoreBackend(
      context,
      platform,
    );
    const transaction = store.addTransaction(storeFields);

    await assert.rejects(verifyPurchase({ ...transaction, ...requestFields }), {
      reason,
    });
    assert.equal(await getSlotTotal(), 3);
  });
}

test('ios: appAccountToken matches in the upper case that StoreKit prints', async context => {
  const { store, verifyPurchase } = await startStoreBackend(context, 'ios');

  const { installation } = await verifyPurchase({
    ...store.addTransaction(TOKEN),
    appAccountToken: TOKEN.appAccountToken.toUpperCase(),
  });

  assert.equal(installation.slotTotal, 8);
});

test('ios: a restore under a new transactionId counts once', async context => {
  const { store, verifyPurchase } = await startStoreBackend(context, 'ios');
  const original = store.addTransaction();
  await verifyPurchase(original);

  const { installation } = await verifyPurchase(
    store.addTransaction({ originalTransactionId: original.transactionId }),
  );

  assert.equal(installation.slotTotal, 8);
});

test('ios: a sandbox purchase is granted and recorded as such', async context => {
  const { backend, store, verifyPurchase } = await startStoreBackend(
    context,
    'ios',
  );

  const { installation } = await verifyPurchase(
    store.addTransaction({ environment: 'Sandbox' }),
  );

  const [purchase] = await backend.adapters.purchases.listPurchases(
    installation.id,
  );
  assert.equal(installation.slotTotal, 8);
  assert.equal(purchase.environment, 'sandbox');
});

test('android: the same transaction concurrently counts once', async context => {
  const { store, verifyPurchase, getSlotTotal } = await startStoreBackend(
    context,
    'android',
  );
  const transaction = store.addTransaction();

  await Promise.all([verifyPurchase(transaction), verifyPurchase(transaction)]);

  assert.equal(await getSlotTotal(), 8);
});

test('android: a granted purchase is acknowledged once', async context => {
  const { store, verifyPurchase } = await startStoreBackend(context, 'android');
  const transaction = store.addTransaction();

  await verifyPurchase(transaction);
  await verifyPurchase(transaction);

  assert.equal(transaction.acknowledgementCount, 1);
});

test('android: a pending purchase is not acknowledged', async context => {
  const { store, verifyPurchase } = await startStoreBackend(context, 'android');
  const transaction = store.addTransaction({ purchaseState: 'PENDING' });

  await assert.rejects(verifyPurchase(transaction));

  assert.equal(transaction.acknowledgementCount, 0);
});

test('android: a failed acknowledgement does not withhold the purchase', async context => {
  const { store, verifyPurchase } = await startStoreBackend(context, 'android');

  const { installation } = await verifyPurchase(
    store.addTransaction({ canAcknowledge: false }),
  );

  assert.equal(installation.slotTotal, 8);
});
