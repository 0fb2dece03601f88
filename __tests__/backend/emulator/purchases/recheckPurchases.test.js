import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import {
  getSlotTotal,
  importHosts,
  listCertificates,
  setUpClient,
} from '../../support/scenarios.js';
import { setUpStoreBackend } from '../../support/storeBackend.js';

async function setUpPurchase(t, platform, storeFields) {
  const setup = await setUpStoreBackend(t, platform);
  const transaction = setup.store.addTransaction(storeFields);
  await setup.verifyPurchase(transaction);
  return { ...setup, transaction };
}

for (const [platform, refundFields] of [
  ['ios', { revocationDate: 1 }],
  ['android', { purchaseState: 'CANCELLED' }],
  ['android', { refundableQuantity: 0 }],
  ['android', { isVoided: true }],
]) {
  test(`${platform}: a purchase with ${JSON.stringify(refundFields)} stops counting`, async t => {
    const setup = await setUpPurchase(t, platform);
    Object.assign(setup.transaction, refundFields);

    await setup.recheckPurchases();

    assert.equal(await setup.getSlotTotal(), 3);
  });
}

test('a refund that verifyPurchase sees stops counting at once', async t => {
  const setup = await setUpPurchase(t, 'ios');
  setup.transaction.revocationDate = 1;

  await assert.rejects(setup.verifyPurchase(setup.transaction));

  assert.equal(await setup.getSlotTotal(), 3);
});

test('an interrupted refund leaves no certificate monitored without a slot', async t => {
  const setup = await setUpPurchase(t, 'ios');
  await importHosts(setup.client, 5);
  setup.transaction.revocationDate = 1;
  const secondCallIndex = 1;
  t.mock
    .method(setup.backend.firestore, 'runTransaction')
    .mock.mockImplementationOnce(
      () => Promise.reject(new Error('injected crash')),
      secondCallIndex,
    );
  await setup.recheckPurchases();

  await setup.recheckPurchases();

  const certificates = await listCertificates(setup.client);
  assert.equal(certificates.filter(({ paused }) => !paused).length, 3);
});

test('a reversed refund counts again', async t => {
  const setup = await setUpPurchase(t, 'ios');
  setup.transaction.revocationDate = 1;
  await setup.recheckPurchases();
  delete setup.transaction.revocationDate;

  await setup.recheckPurchases();

  assert.equal(await setup.getSlotTotal(), 8);
});

for (const status of [404, 503]) {
  test(`HTTP ${status} from the store revokes nothing`, async t => {
    const setup = await setUpPurchase(t, 'android');
    setup.store.setOutageStatus(status);

    await setup.recheckPurchases();

    assert.equal(await setup.getSlotTotal(), 8);
  });
}

test('a failed acknowledgement is retried', async t => {
  const setup = await setUpPurchase(t, 'android', {
    canAcknowledge: false,
  });
  setup.transaction.canAcknowledge = true;

  await setup.recheckPurchases();

  assert.equal(setup.transaction.acknowledgementCount, 1);
});

for (const [elapsedDayCount, expectedSlotTotal] of [
  [29, 8],
  [30, 3],
]) {
  test(`a late refund leaves ${expectedSlotTotal} slots ${elapsedDayCount} days after the last recheck`, async t => {
    const setup = await setUpPurchase(t, 'ios');
    setup.backend.clock.advance(121 * DAY_MS);
    await setup.recheckPurchases();
    setup.transaction.revocationDate = 1;
    setup.backend.clock.advance(elapsedDayCount * DAY_MS);

    await setup.recheckPurchases();

    assert.equal(await setup.getSlotTotal(), expectedSlotTotal);
  });
}

test('a purchase that has left the list of voided ones is not restored', async t => {
  const setup = await setUpPurchase(t, 'android');
  setup.transaction.isVoided = true;
  await setup.recheckPurchases();
  setup.transaction.isVoided = false;

  await assert.rejects(setup.verifyPurchase(setup.transaction), {
    reason: 'purchaseRefunded',
  });
});

test('an old purchase is rechecked in the run after an outage', async t => {
  const setup = await setUpPurchase(t, 'ios');
  setup.backend.clock.advance(121 * DAY_MS);
  setup.transaction.revocationDate = 1;
  setup.store.setOutageStatus(503);
  await setup.recheckPurchases();
  setup.store.setOutageStatus(null);

  await setup.recheckPurchases();

  assert.equal(await setup.getSlotTotal(), 3);
});

for (const [purchaseState, expectedSlotTotal, expectedAcknowledgementCount] of [
  ['PURCHASED', 8, 1],
  ['PENDING', 3, 0],
  ['CANCELLED', 3, 0],
]) {
  test(`a pending order that is now ${purchaseState} leaves ${expectedSlotTotal} slots without a call from the app`, async t => {
    const setup = await setUpStoreBackend(t, 'android');
    const transaction = setup.store.addTransaction({
      purchaseState: 'PENDING',
    });
    await assert.rejects(setup.verifyPurchase(transaction));
    transaction.purchaseState = purchaseState;

    await setup.recheckPurchases();

    assert.equal(await setup.getSlotTotal(), expectedSlotTotal);
    assert.equal(
      transaction.acknowledgementCount,
      expectedAcknowledgementCount,
    );
  });
}

const SANDBOX = { environment: 'Sandbox' };

for (const [platform, storeFields, dayCount, expectedSlotTotal] of [
  ['ios', SANDBOX, 29, 8],
  ['ios', SANDBOX, 30, 3],
  ['android', { isTest: true }, 30, 3],
]) {
  test(`${platform}: a test purchase leaves ${expectedSlotTotal} slots after ${dayCount} days`, async t => {
    const setup = await setUpPurchase(t, platform, storeFields);
    setup.backend.clock.advance(dayCount * DAY_MS);

    await setup.recheckPurchases();

    assert.equal(await setup.getSlotTotal(), expectedSlotTotal);
  });
}

test('a test purchase expires without an answer from the store', async t => {
  const setup = await setUpPurchase(t, 'ios', SANDBOX);
  setup.backend.clock.advance(30 * DAY_MS);
  setup.store.setOutageStatus(503);

  await setup.recheckPurchases();

  assert.equal(await setup.getSlotTotal(), 3);
});

test('a restore does not renew an expired test purchase', async t => {
  const setup = await setUpPurchase(t, 'ios', SANDBOX);
  setup.backend.clock.advance(30 * DAY_MS);

  await assert.rejects(setup.verifyPurchase(setup.transaction), {
    reason: 'purchaseExpired',
  });
});

test('a purchase from the dev store does not expire', async () => {
  const { backend, client } = setUpClient();
  await client.buyProduct('slots_5');
  backend.clock.advance(31 * DAY_MS);

  await backend.functions.recheckPurchases.run();

  assert.equal(await getSlotTotal(client), 8);
});
