import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';

import { createGooglePlayVerifier } from '../../../../functions/adapters/purchases/googlePlay.js';
import { startGooglePlayServer } from '../../support/storeServers.js';

let server;
let verifier;

beforeEach(async () => {
  server = await startGooglePlayServer();
  verifier = createGooglePlayVerifier(server.config);
});

afterEach(() => server.stop());

test('getTransaction returns a paid purchase', async () => {
  const purchase = server.addTransaction({ productId: 'pro' });

  assert.deepEqual(await verifier.getTransaction(purchase), {
    productId: 'pro',
    originalTransactionId: purchase.transactionId,
    state: 'purchased',
    environment: 'production',
    appAccountToken: null,
    isAcknowledged: false,
  });
});

for (const [purchaseState, expectedState] of [
  ['PENDING', 'pending'],
  ['PURCHASE_STATE_UNSPECIFIED', 'pending'],
  ['CANCELLED', 'refunded'],
]) {
  test(`getTransaction reports ${purchaseState} as ${expectedState}`, async () => {
    const purchase = server.addTransaction({ purchaseState });

    const { state } = await verifier.getTransaction(purchase);

    assert.equal(state, expectedState);
  });
}

test('getTransaction marks a test purchase as sandbox', async () => {
  const purchase = server.addTransaction({ isTest: true });

  const { environment } = await verifier.getTransaction(purchase);

  assert.equal(environment, 'sandbox');
});

test('getTransaction returns null for the token of another app', async () => {
  const { getTransaction } = createGooglePlayVerifier({
    ...server.config,
    packageName: 'com.example',
  });

  assert.equal(await getTransaction(server.addTransaction()), null);
});

for (const status of [400, 404, 410]) {
  test(`getTransaction returns null on HTTP ${status}`, async () => {
    await server.config.authClient.getAccessToken();
    server.setOutageStatus(status);

    assert.equal(await verifier.getTransaction(server.addTransaction()), null);
  });
}

for (const status of [401, 403, 429, 503]) {
  test(`getTransaction treats HTTP ${status} as an outage`, async () => {
    await server.config.authClient.getAccessToken();
    server.setOutageStatus(status);

    await assert.rejects(verifier.getTransaction(server.addTransaction()), {
      reason: 'storeUnavailable',
    });
  });
}

test('getTransaction treats a rejected service account as an outage', async () => {
  server.setOutageStatus(400);

  await assert.rejects(verifier.getTransaction(server.addTransaction()), {
    reason: 'storeUnavailable',
  });
});

test('acknowledgeTransaction acknowledges the purchase', async () => {
  const purchase = server.addTransaction();

  await verifier.acknowledgeTransaction(purchase);

  const { isAcknowledged } = await verifier.getTransaction(purchase);
  assert.equal(isAcknowledged, true);
});

test('getTransaction does not take an absent refundableQuantity for a refund', async () => {
  const purchase = server.addTransaction({ refundableQuantity: undefined });

  const { state } = await verifier.getTransaction(purchase);

  assert.equal(state, 'purchased');
});

test('listVoidedPlayTokens reads every page', async () => {
  server.addTransaction();
  const expectedTokens = Array.from(
    { length: 2 },
    () => server.addTransaction({ isVoided: true }).transactionId,
  );

  assert.deepEqual(await verifier.listVoidedPlayTokens(), expectedTokens);
});
