import { screen } from '@testing-library/react-native';

import { createFakeBilling } from '../../../../dev/fakes/billing.js';
import { createFakeStorage } from '../../../../dev/fakes/storage.js';
import { emitAppState } from '../../support/emitAppState.js';
import { createGrantingHandler } from '../../support/handlers.js';
import { renderApp } from '../../support/renderApp.js';

let billing;

beforeEach(() => {
  billing = createFakeBilling(createFakeStorage());
});

function renderAppWithBilling(options) {
  return renderApp({
    adapters: { billing },
    handlers: { verifyPurchase: createGrantingHandler() },
    ...options,
  });
}

test('an interrupted purchase is granted at start', async () => {
  await billing.addOrder('pro', 'paid');

  await renderAppWithBilling();

  expect(await screen.findByText('PRO added. Thank you!')).toBeOnTheScreen();
});

test('an interrupted purchase is granted on reconnect', async () => {
  const { setOnline } = await renderAppWithBilling({ isOnline: false });
  await billing.addOrder('pro', 'paid');

  await setOnline(true);

  expect(await screen.findByText('PRO added. Thank you!')).toBeOnTheScreen();
});

test('an interrupted purchase is granted on foreground', async () => {
  await renderAppWithBilling();
  await emitAppState('background');
  await billing.addOrder('pro', 'paid');

  await emitAppState('active');

  expect(await screen.findByText('PRO added. Thank you!')).toBeOnTheScreen();
});
