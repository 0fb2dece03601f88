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
  const fixture = await setUpStoreBackend(t, platform);
  const transaction = fixture.store.addTransaction(storeFields);
  await fixture.verifyPurchase(transaction);
  return { ...fixture, transaction };
}

for (const [platform, refundFields] of [
  ['ios', { revocationDate: 1 }],
  ['android', { purchaseState: 'CANCELLED' }],
  ['android', { refundableQuantity: 0 }],
  ['android', { isVoided: true }],
]) {
  test(`${platform}: a purchase with ${JSON.stringify(refundFields)} stops counting`, async t => {
    const fixture = await setUpPurchase(t, platform);
    Object.assign(fixture.transaction, refundFields);

    await fixture.recheckPurchases();

    assert.equal(await fixture.getSlotTotal(), 3);
  });
}

test('a refund that verifyPurchase sees stops counting at once', async t => {
  const fixture = await setUpPurchase(t, 'ios');
  fixture.transaction.revocationDate = 1;

  await assert.rejects(fixture.verifyPurchase(fixture.transaction));

  assert.equal(await fixture.getSlotTotal(), 3);
});

test('an interrupted refund leaves no certificate monitored without a slot', async t => {
  const fixture = await setUpPurchase(t, 'ios');
  await importHosts(fixture.client, 5);
  fixture.transaction.revocationDate = 1;
  const secondCallIndex = 1;
  t.mock
    .method(fixture.backend.firestore, 'runTransaction')
    .mock.mockImplementationOnce(
      () => Promise.reject(new Error('injected crash')),
      secondCallIndex,
    );
  await fixture.recheckPurchases();

  await fixture.recheckPurchases();

  const certificates = await listCertificates(fixture.client);
  assert.equal(certificates.filter(({ paused }) => !paused).length, 3);
});

test('a reversed refund counts again', async t => {
  const fixture = await setUpPurchase(t, 'ios');
  fixture.transaction.revocationDate = 1;
  await fixture.recheckPurchases();
  delete fixture.transaction.revocationDate;

  await fixture.recheckPurchases();

  assert.equal(await fixture.getSlotTotal(), 8);
});

for (const status of [404, 503]) {
  test(`HTTP ${status} from the store revokes nothing`, async t => {
    const fixture = await setUpPurchase(t, 'android');
    fixture.store.setOutageStatus(status);

    await fixture.recheckPurchases();

    assert.equal(await fixture.getSlotTotal(), 8);
  });
}

test('a failed acknowledgement is retried', async t => {
  const fixture = await setUpPurchase(t, 'android', {
    canAcknowledge: false,
  });
  fixture.transaction.canAcknowledge = true;

  await fixture.recheckPurchases();

  assert.equal(fixture.transaction.acknowledgementCount, 1);
});

for (const [elapsedDayCount, expectedSlotTotal] of [
  [29, 8],
  [30, 3],
]) {
  test(`a late refund leaves ${expectedSlotTotal} slots ${elapsedDayCount} days after the last recheck`, async t => {
    const fixture = await setUpPurchase(t, 'ios');
    fixture.backend.clock.advance(121 * DAY_MS);
    await fixture.recheckPurchases();
    fixture.transaction.revocationDate = 1;
    fixture.backend.clock.advance(elapsedDayCount * DAY_MS);

    await fixture.recheckPurchases();

    assert.equal(await fixture.getSlotTotal(), expectedSlotTotal);
  });
}

test('a purchase that has left the list of voided ones is not restored', async t => {
  const fixture = await setUpPurchase(t, 'android');
  fixture.transaction.isVoided = true;
  await fixture.recheckPurchases();
  fixture.transaction.isVoided = false;

  await assert.rejects(fixture.verifyPurchase(fixture.transaction), {
    reason: 'purchaseRefunded',
  });
});

test('an old purchase that meets an outage is rechecked in the next run', async t => {
  const fixture = await setUpPurchase(t, 'ios');
  fixture.backend.clock.advance(121 * DAY_MS);
  fixture.transaction.revocationDate = 1;
  fixture.store.setOutageStatus(503);
  await fixture.recheckPurchases();
  fixture.store.setOutageStatus(null);

  await fixture.recheckPurchases();

  assert.equal(await fixture.getSlotTotal(), 3);
});

for (const [purchaseState, expectedSlotTotal, expectedAcknowledgementCount] of [
  ['PURCHASED', 8, 1],
  ['PENDING', 3, 0],
  ['CANCELLED', 3, 0],
]) {
  test(`a pending order that is now ${purchaseState} leaves ${expectedSlotTotal} slots without a call from the app`, async t => {
    const fixture = await setUpStoreBackend(t, 'android');
    const transaction = fixture.store.addTransaction({
      purchaseState: 'PENDING',
    });
    await assert.rejects(fixture.verifyPurchase(transaction));
    transaction.purchaseState = purchaseState;

    await fixture.recheckPurchases();

    assert.equal(await fixture.getSlotTotal(), expectedSlotTotal);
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
    const fixture = await setUpPurchase(t, platform, storeFields);
    fixture.backend.clock.advance(dayCount * DAY_MS);

    await fixture.recheckPurchases();

    assert.equal(await fixture.getSlotTotal(), expectedSlotTotal);
  });
}

test('a test purchase expires without an answer from the store', async t => {
  const fixture = await setUpPurchase(t, 'ios', SANDBOX);
  fixture.backend.clock.advance(30 * DAY_MS);
  fixture.store.setOutageStatus(503);

  await fixture.recheckPurchases();

  assert.equal(await fixture.getSlotTotal(), 3);
});

test('a restore does not renew an expired test purchase', async t => {
  const fixture = await setUpPurchase(t, 'ios', SANDBOX);
  fixture.backend.clock.advance(30 * DAY_MS);

  await assert.rejects(fixture.verifyPurchase(fixture.transaction), {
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
