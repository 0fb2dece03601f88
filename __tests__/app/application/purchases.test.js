import { purchaseProduct } from '../../../src/application/purchases/purchaseProduct.js';
import { recoverPurchases } from '../../../src/application/purchases/recoverPurchases.js';
import { restorePurchases } from '../../../src/application/purchases/restorePurchases.js';
import { getRestoredMessage } from '../../../src/domain/purchases/purchaseText.js';
import { createTestServices } from '../support/createTestServices.js';
import {
  createGrantingHandler,
  createErrorHandler,
} from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';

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
    await purchaseProduct(services, 'pro');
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

test('a restore with one failed transaction reports both results', async () => {
  const { services } = await createStoreServices(
    jest
      .fn(createGrantingHandler())
      .mockImplementationOnce(createErrorHandler('purchaseExpired')),
  );
  await services.billing.addOrder('slots_5', 'finished');
  await services.billing.addOrder('pro', 'finished');

  const message = getRestoredMessage(await restorePurchases(services));

  expect(message).toBe(
    'Restored PRO. Couldn’t restore 5 slots. This was a test purchase, and it ended after 30 days.',
  );
});

test('purchaseProduct tells the backend about a pending order', async () => {
  const { services, backend } = await createStoreServices();
  services.billing.setScenario('pending');

  await expect(purchaseProduct(services, 'pro')).rejects.toMatchObject({
    reason: 'purchasePending',
  });

  expect(backend.getRequests('verifyPurchase')).toMatchObject([
    { productId: 'pro' },
  ]);
});

test('a background sync delivers an order that was paid while the app was closed', async () => {
  const { services, backend } = await createStoreServices();
  await services.billing.addOrder('pro', 'pending');
  await services.billing.approvePendingOrders();

  await services.pushGateway.emitMessage({ isForeground: false });

  expect(backend.records.installation.proOwned).toBe(true);
});

describe('background syncs after a change of what the installation owns', () => {
  async function listNotifications(changes) {
    const { services, backend } = await createTestServices({
      permissionStatus: 'granted',
      installation: { proOwned: true, slotTotal: 28 },
      certificates: ['a', 'b', 'c', 'd', 'e'].map(name =>
        buildCertificate({ host: `${name}.example.com` }),
      ),
    });
    const displayNotification = jest.spyOn(
      services.notifications,
      'displayNotification',
    );
    Object.assign(backend.records.installation, changes);

    await services.pushGateway.emitMessage();
    await services.pushGateway.emitMessage();

    return displayNotification.mock.calls.map(
      ([{ title, body }]) => `${title}: ${body}`,
    );
  }

  test.each([
    [{ slotTotal: 3 }, 'This phone lost 25 slots: 2 certificates are paused.'],
    [{ slotTotal: 8 }, 'This phone lost 20 slots: A purchase was refunded'],
    [
      { proOwned: false },
      'This phone lost PRO: Email and webhook alerts are off.',
    ],
  ])('notify the loss in %j once', async (changes, expectedText) => {
    expect(await listNotifications(changes)).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });

  test('do not notify a gain', async () => {
    expect(await listNotifications({ slotTotal: 128 })).toEqual([]);
  });
});
