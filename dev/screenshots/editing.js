import { pressAndAwaitCall, pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { seedSampleCertificates } from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

const HOST = 'shop.acme-hardware.example.com';
const CONNECT_HOST = 'origin-eu-central-1.acme-hardware.example.com';

async function openDetails(app, entry) {
  const certificates = await seedSampleCertificates(app, {
    entries: [{ host: 'www.birchdental.example.net', tags: ['Birch'] }, entry],
    productIds: ['pro'],
  });
  await app.openRoute('Details', {
    certificateId: certificates[entry.host].id,
  });
  await waitForText(app.page, 'Trust chain');
}

export async function captureOrigin(app, capture) {
  const { page } = app;
  setStandInHost(CONNECT_HOST, { hasPrivateRoot: true });
  await openDetails(app, {
    host: HOST,
    label: 'Storefront origin',
    tags: ['Acme', 'production'],
  });
  await pressButton(page, 'More actions');
  await pressButton(page, /^Edit certificate/);
  await capture('edit');

  await page
    .getByLabel('Connect to')
    .fill('private-address.northwind-traders.example.com');
  await pressButton(page, 'Check and save');
  await waitForText(page, 'Not publicly reachable');
  await capture('edit-error');

  await page.getByLabel('Connect to').fill(CONNECT_HOST);
  await capture('edit-origin');
  await app.setOffline(true);
  await capture('edit-offline');
  await app.setOffline(false);

  await pressAndAwaitCall(page, 'Check and save', 'updateEndpoint');
  await waitForText(page, `Checked ${HOST}`);
  await waitForSnackbarToClose(page);
  await capture('origin');

  await pressButton(page, 'How to fix');
  await waitForText(page, 'Update history');
  await capture('how-to-fix');
}

export async function captureExpectedFinding(app, capture) {
  const { page } = app;
  setStandInHost(CONNECT_HOST, { selfSigned: true });
  await openDetails(app, { host: HOST, connectHost: CONNECT_HOST });
  await pressButton(page, /^This is expected/);
  await capture('expected');

  await waitForSnackbarToClose(page);
  await scrollToText(page, 'What was checked');
  await capture('expected-cards');

  await app.openRoute('Certificates');
  await capture('expected-row');

  await app.openRoute('Alerts');
  await capture('expected-alert');
}

export async function captureWatch(app, capture) {
  const { page } = app;
  const host = 'delta-outfitters.example.com';
  setStandInHost(host, {
    sans: [
      host,
      `www.${host}`,
      `checkout-api.payments.${host}`,
      `*.cdn.${host}`,
    ],
  });
  await app.openRoute('AddCertificate');
  await page.getByLabel('Domain or URL').fill(host);
  await pressAndAwaitCall(page, 'Check and add', 'addCertificate');
  await waitForText(page, 'Also watch');
  await capture('www-offer');

  await pressAndAwaitCall(page, `Watch www.${host}`, 'addCertificate');
  await pressButton(page, /^delta-outfitters/);
  await waitForText(page, 'Alternative names');
  await waitForSnackbarToClose(page);
  await scrollToText(page, 'Alternative names');
  await capture('names');
}
