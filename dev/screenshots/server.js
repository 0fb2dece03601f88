import { pressButton } from '../driver/userActions.js';
import { seedSampleCertificates } from './support/certificates.js';
import { scrollToText, waitForText } from './support/page.js';

const ENTRY = {
  host: 'checkout-api.payments.eu-central-1.production.example.com',
  port: 8443,
  scenario: {
    addresses: [
      { rsaCertificate: { daysLeft: -3 } },
      { failure: 'connection' },
      { address: '2001:db8:85a3:8d3:1319:8a2e:370:7348', failure: 'noRoute' },
    ],
  },
};

/** Returns the id of the certificate of ENTRY. */
async function seedEntry(app) {
  const certificates = await seedSampleCertificates(app, {
    entries: [ENTRY],
    productIds: [],
  });
  return certificates[ENTRY.host].id;
}

export async function captureServers(app, capture) {
  const { page } = app;
  const certificateId = await seedEntry(app);
  await app.openRoute('Details', { certificateId });
  await waitForText(page, 'Trust chain');
  await scrollToText(page, /^Servers$/);
  await capture('servers');

  await pressButton(page, /^203.0.113.10,/);
  await capture('two-key-types');

  await app.openRoute('Server', { certificateId, address: '203.0.113.11' });
  await capture('unreachable');

  await app.openRoute('Server', { certificateId, address: '203.0.113.99' });
  await capture('gone');
}

export async function captureMissingChain(app, capture) {
  const params = {
    certificateId: await seedEntry(app),
    address: '203.0.113.10',
  };
  await app.injectFault('getCertificate', 'noResponse');
  await app.openRoute('Server', params);
  await capture('loading');

  await app.injectFault('getCertificate', 'serverError');
  await app.launch();
  await app.openRoute('Server', params);
  await waitForText(app.page, 'Couldn’t load');
  await capture('error');

  await app.setOffline(true);
  await capture('offline');
}
