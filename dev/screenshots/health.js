import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  seedSampleCertificates,
} from './support/certificates.js';
import { waitForText } from './support/page.js';

export async function captureHealth(app, capture) {
  await app.openRoute('Health');
  await waitForText(app.page, 'Nothing to report yet');
  await capture('empty');

  await seedSampleCertificates(app, { entries: SAMPLE_ENTRIES.slice(5, 8) });
  await capture('healthy');

  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.toSpliced(5, 3),
    productIds: [],
  });
  await capture('mixed');

  await pressButton(app.page, 'Share report');
  await capture('share');
  await pressButton(app.page, 'Close sheet');

  await app.setOffline(true);
  await capture('offline');
}

export async function captureLargeHealth(app, capture) {
  // Every 8th of the 56 hosts refuses connections.
  const entries = Array.from({ length: 56 }, (_, index) => ({
    host: `storefront-${index}.northwind-traders.example.com`,
    scenario: index % 8 === 0 ? { failure: 'connection' } : null,
  }));
  await seedSampleCertificates(app, { entries, productIds: ['slots_100'] });
  await app.openRoute('Health');
  await capture('large');
}

async function launchWithoutCache(app, faultName) {
  await app.quit();
  await app.page.evaluate(() => localStorage.clear());
  await app.injectFault('getInstallation', faultName);
  await app.launch();
  await app.openRoute('Health');
}

export async function captureHealthLoading(app, capture) {
  await launchWithoutCache(app, 'noResponse');
  await capture('loading');
}

export async function captureHealthError(app, capture) {
  await launchWithoutCache(app, 'serverError');
  await waitForText(app.page, 'Couldn’t load the report');
  await capture('error');
}
