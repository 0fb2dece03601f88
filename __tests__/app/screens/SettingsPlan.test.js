import { screen } from '@testing-library/react-native';

import { createGrantingHandler } from '../support/handlers.js';
import { buildCertificate } from '../support/records.js';
import { renderApp } from '../support/renderApp.js';
import { pressLabel, pressText } from './support/userActions.js';

function renderSettings(certificateCount, options) {
  const certificates = Array.from({ length: certificateCount }, (_, index) =>
    buildCertificate({ host: `host${index}.example.org` }),
  );
  return renderApp({ route: { name: 'Settings' }, certificates, ...options });
}

test('the free plan shows its slots and what PRO adds', async () => {
  await renderSettings(2);

  expect(screen.getByText('2 of 3 slots used')).toBeOnTheScreen();
  expect(screen.getByText(/^PRO adds renewal tracking/)).toBeOnTheScreen();
});

test('the plan card opens the Store', async () => {
  await renderSettings(0);

  await pressLabel('Slots and PRO');

  expect(await screen.findByText('+5 slots')).toBeOnTheScreen();
});

test('the plan card says why certificates over the limit are paused', async () => {
  await renderSettings(5);

  expect(
    screen.getByText(/^2 certificates are paused because/),
  ).toBeOnTheScreen();
});

test('Restore purchases brings PRO back', async () => {
  const { services } = await renderSettings(0, {
    handlers: { verifyPurchase: createGrantingHandler() },
  });
  await services.billing.addOrder('pro', 'finished');

  await pressText('Restore purchases');

  expect(await screen.findByText('Restored PRO.')).toBeOnTheScreen();
  expect(screen.getByText('Certleaf PRO')).toBeOnTheScreen();
});
