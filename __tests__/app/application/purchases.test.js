import { purchaseProduct } from '../../../src/application/purchases/purchaseProduct.js';
import { recoverPurchases } from '../../../src/application/purchases/recoverPurchases.js';
import { restorePurchases } from '../../../src/application/purchases/restorePurchases.js';
import { createTestServices } from '../support/createTestServices.js';
import {
  createGrantingHandler,
  createErrorHandler,
} from '../support/handlers.js';

function createStoreServices(verifyPurchase = createGrantingHandler()) {
  return createTestServices({
    installation: null,
    handlers: { verifyPurchase },
  });
}

test('purchaseProduct stores the installation that the backend returns', async () => {
  const { services } = await createStoreServices();

  await purchaseProduct(services, 'slots_5');

  expect(services.localStore.getOptimisticData().installation.slotTotal).toBe(
    8,
  );
});

test('purchaseProduct finishes a granted transaction', async () => {
  const { services } = await createStoreServices();

  await purchaseProduct(services, 'pro');

  expect(await services.billing.listUnfinishedTransactions()).toEqual([]);
});

test.each(['offline', 'serverError', 'storeUnavailable', 'purchaseInvalid'])(
  'a purchase whose verification failed with %s is recovered after a restart',
  async reason => {
    const { services, backend, restartServices } = await createStoreServices(
      createErrorHandler(reason),
    );
    await expect(purchaseProduct(services, 'pro')).rejects.toMatchObject({
      reason,
    });
    backend.handlers.verifyPurchase = createGrantingHandler();

    const productIds = await recoverPurchases(await restartServices());

    expect(productIds).toEqual(['pro']);
  },
);

test('recoverPurchases does not send a finished transaction', async () => {
  const { services, backend } = await createStoreServices();
  await services.billing.addOrder('pro', 'finished');

  await recoverPurchases(services);

  expect(backend.getRequests('verifyPurchase')).toEqual([]);
});

test('recoverPurchases marks its requests as a recovery', async () => {
  const { services, backend } = await createStoreServices();
  const transaction = await services.billing.addOrder('pro', 'paid');

  await recoverPurchases(services);

  expect(backend.getRequests('verifyPurchase')).toEqual([
    { ...transaction, isRecovery: true },
  ]);
});

test.each([
  ['refunded', createErrorHandler('purchaseRefunded')],
  ['granted before Delete cloud data', () => ({ installation: null })],
])(
  'recoverPurchases finishes a transaction that was %s',
  async (_, verifyPurchase) => {
    const { services } = await createStoreServices(verifyPurchase);
    await services.billing.addOrder('pro', 'paid');

    expect(await recoverPurchases(services)).toEqual([]);
    expect(await services.billing.listUnfinishedTransactions()).toEqual([]);
  },
);

test('one failed transaction does not block the rest of a restore', async () => {
  const { services } = await createStoreServices(
    jest
      .fn(createGrantingHandler())
      .mockImplementationOnce(createErrorHandler('storeUnavailable')),
  );
  await services.billing.addOrder('slots_5', 'finished');
  await services.billing.addOrder('pro', 'finished');

  await expect(restorePurchases(services)).rejects.toMatchObject({
    reason: 'storeUnavailable',
  });
  expect(services.localStore.getOptimisticData().installation.proOwned).toBe(
    true,
  );
});
