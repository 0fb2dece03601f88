import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, test } from 'node:test';

import { createAppStoreVerifier } from '../../../../functions/adapters/purchases/appStore.js';
import { startAppStoreServer } from '../../support/storeServers.js';

let server;
let verifier;

beforeEach(async () => {
  server = await startAppStoreServer();
  verifier = createAppStoreVerifier(server.config);
});

afterEach(() => server.stop());

test('getTransaction returns a production purchase', async () => {
  const appAccountToken = randomUUID();
  const transaction = server.addTransaction({
    originalTransactionId: '1000',
    appAccountToken,
  });

  assert.deepEqual(await verifier.getTransaction(transaction), {
    productId: 'slots_5',
    originalTransactionId: '1000',
    state: 'purchased',
    environment: 'production',
    appAccountToken,
    isAcknowledged: true,
  });
});

test('getTransaction asks the sandbox when production has no such transaction', async () => {
  const transaction = server.addTransaction({ environment: 'Sandbox' });

  const { environment } = await verifier.getTransaction(transaction);

  assert.equal(environment, 'sandbox');
});

test('getTransaction asks the sandbox when production answers 401 before the first release', async t => {
  const unreleasedServer = await startAppStoreServer({ isReleased: false });
  t.after(unreleasedServer.stop);
  const { getTransaction } = createAppStoreVerifier(unreleasedServer.config);

  const { state } = await getTransaction(
    unreleasedServer.addTransaction({ environment: 'Sandbox' }),
  );

  assert.equal(state, 'purchased');
});

test('getTransaction reports a revocationDate as a refund', async () => {
  const transaction = server.addTransaction({ revocationDate: Date.now() });

  const { state } = await verifier.getTransaction(transaction);

  assert.equal(state, 'refunded');
});

for (const [description, getRequest] of [
  ['an unknown id', () => ({ transactionId: '42' })],
  ['a malformed id', () => ({ transactionId: 'dev-1' })],
  ['another app', () => server.addTransaction({ bundleId: 'com.example' })],
  ['a consumable', () => server.addTransaction({ type: 'Consumable' })],
]) {
  test(`getTransaction returns null for ${description}`, async () => {
    assert.equal(await verifier.getTransaction(getRequest()), null);
  });
}

for (const status of [401, 404, 429, 500, 503]) {
  test(`getTransaction treats a bare HTTP ${status} as an outage`, async () => {
    server.setOutageStatus(status);

    await assert.rejects(verifier.getTransaction(server.addTransaction()), {
      reason: 'storeUnavailable',
    });
  });
}

test('getTransaction treats a refused connection as an outage', async () => {
  await server.stop();

  await assert.rejects(verifier.getTransaction(server.addTransaction()), {
    reason: 'storeUnavailable',
  });
});
