import { getEntitlements, getProduct } from '@certleaf/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBilling } from '../../../dev/fakes/billing.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import {
  createGrantingHandler,
  createErrorHandler,
} from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel, pressText } from './support/userActions.js';

const BUY_PACK = 'Buy 5 slots for $1.99';
const BUY_PRO = 'Unlock PRO · $9.99';
const FULL_LIST = ['a.com', 'b.com', 'c.com'].map(host =>
  buildCertificate({ host }),
);

let billing;

beforeEach(() => {
  billing = createFakeBilling(createFakeStorage());
});

function renderStore({ params, ...options } = {}) {
  return renderApp({
    route: { name: 'Store', params },
    adapters: { billing },
    handlers: { verifyPurchase: createGrantingHandler() },
    ...options,
  });
}

test('a skeleton is shown until the prices arrive', async () => {
  billing.listProducts = () => new Promise(() => {});

  await renderStore();

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('a bought pack is marked as owned and raises the other totals', async () => {
  await renderStore();

  await pressLabel(BUY_PACK);

  expect(screen.getByText('Owned')).toBeOnTheScreen();
  expect(screen.getByText('28 in total')).toBeOnTheScreen();
  expect(screen.queryByLabelText(BUY_PACK)).toBeNull();
});

test('no second purchase can start while one is running', async () => {
  billing.purchase = () => new Promise(() => {});
  await renderStore();

  await pressLabel(BUY_PACK);

  expect(screen.getByLabelText(BUY_PRO)).toBeDisabled();
});

test('a cancelled purchase can be started again', async () => {
  billing.setScenario('cancelled');
  await renderStore();

  await pressLabel(BUY_PACK);

  expect(screen.getByText(/You weren’t charged/)).toBeOnTheScreen();
  expect(screen.getByLabelText(BUY_PACK)).toBeEnabled();
});

test.each(['pending', 'requested'])(
  'a %s order is Pending when the Store is opened again',
  async scenario => {
    billing.setScenario(scenario);
    const { goBack, openRoute } = await renderStore();
    await pressLabel(BUY_PACK);

    await goBack();
    await openRoute('Store');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByLabelText(BUY_PACK)).toBeNull();
  },
);

test('a request that the user says was declined can be made again', async () => {
  billing.setScenario('requested');
  await renderStore();
  await pressLabel(BUY_PACK);

  await pressText('It was declined');

  expect(screen.getByLabelText(BUY_PACK)).toBeEnabled();
});

test('a restore with a pending order names both', async () => {
  await billing.addOrder('slots_5', 'pending');
  await billing.addOrder('pro', 'finished');
  await renderStore();

  await pressLabel('Restore');

  expect(
    screen.getByText(
      'Restored PRO. Your payment for 5 slots is still waiting for approval.',
    ),
  ).toBeOnTheScreen();
});

test('without a record, the kept purchases are owned', async () => {
  const entitlements = getEntitlements([getProduct('slots_100')]);

  await renderStore({
    handlers: {
      getInstallation: createErrorHandler('notFound', { entitlements }),
    },
  });

  expect(screen.getByText('Part of your 103 slots')).toBeOnTheScreen();
});

test('a recovery code is offered after the first purchase only', async () => {
  await renderStore();
  await pressLabel(BUY_PACK);
  await pressLabel('Dismiss: In case you lose this phone');

  await pressLabel(BUY_PRO);

  expect(screen.queryByText('Get a recovery code')).toBeNull();
});

test('a pending purchase is granted when the store approves it', async () => {
  billing.setScenario('pending');
  await renderStore();
  await pressLabel(BUY_PACK);

  await act(billing.approvePendingOrders);

  expect(await screen.findByText('Owned')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting for approval')).toBeNull();
});

test('buying what the store account owns restores it', async () => {
  billing.setScenario('alreadyOwned');
  await renderStore();

  await pressLabel(BUY_PRO);

  expect(
    screen.getByText('You already own this. Restored PRO.'),
  ).toBeOnTheScreen();
});

test('a paid purchase that was not verified is finished without paying again', async () => {
  const { backend } = await renderStore({
    handlers: { verifyPurchase: createErrorHandler('storeUnavailable') },
  });
  await pressLabel(BUY_PACK);
  backend.handlers.verifyPurchase = createGrantingHandler();
  jest.spyOn(billing, 'purchase');

  await pressLabel('Finish buying 5 slots');

  expect(screen.getByText('Owned')).toBeOnTheScreen();
  expect(billing.purchase).not.toHaveBeenCalled();
});

test('an unavailable store can be tried again', async () => {
  billing.setScenario('unavailable');
  await renderStore();
  billing.setScenario('available');

  await pressLabel('Try again');

  expect(screen.getByLabelText(BUY_PACK)).toBeOnTheScreen();
});

test('nothing can be bought offline, where it could not be verified', async () => {
  await renderStore({ isOnline: false });

  expect(screen.getByLabelText(BUY_PACK)).toBeDisabled();
});

test.each([
  [[], 'This store account has no purchases to restore.'],
  [['slots_5', 'slots_20', 'pro'], 'Restored PRO and 25 slots.'],
])('restoring %j reports the result', async (productIds, expectedMessage) => {
  for (const productId of productIds) {
    await billing.addOrder(productId, 'finished');
  }
  await renderStore();

  await pressLabel('Restore');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a pack closes the Store that the slot limit opened', async () => {
  const { getCurrentRoute } = await renderStore({
    certificates: FULL_LIST,
    params: { reason: 'slotLimit' },
  });

  await pressLabel(BUY_PACK);

  await waitFor(() => expect(getCurrentRoute().name).toBe('Certificates'));
});

test('PRO leaves the slot limit in place', async () => {
  await renderStore({
    certificates: FULL_LIST,
    params: { reason: 'slotLimit', host: 'd.com' },
  });

  await pressLabel(BUY_PRO);

  expect(screen.getByText('Owned')).toBeOnTheScreen();
  expect(screen.getByText('Add slots to watch d.com.')).toBeOnTheScreen();
});

test('PRO leads on to the screen that needed it', async () => {
  const next = { name: 'Report', params: { certificateId: FULL_LIST[0].id } };
  const { getCurrentRoute } = await renderStore({
    certificates: FULL_LIST,
    params: { reason: 'proRequired', next },
  });

  await pressLabel(BUY_PRO);

  await waitFor(() => expect(getCurrentRoute()).toMatchObject(next));
});
