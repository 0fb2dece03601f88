import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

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
]) {
  test(`${platform}: a refunded purchase stops counting`, async t => {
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
