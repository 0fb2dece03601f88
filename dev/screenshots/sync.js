import { HOUR_MS } from '@certleaf/domain';

import { getCertificateRow, pressButton } from '../driver/userActions.js';
import { getFunctionsUrl } from '../emulators.js';
import { seedSampleCertificates } from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const HOST = 'customer-portal.staging.eu-west-1.example.com';
const SETUP = {
  entries: [
    { host: HOST, isPausedAfterCheck: true },
    { host: 'www.birch-dental-clinic.example.org' },
  ],
  productIds: ['pro'],
};

async function resumeRow(app) {
  await app.swipeLeft(getCertificateRow(app.page, `${HOST}:443`));
  await pressButton(app.page, 'Resume');
}

export async function captureOutage(app, capture) {
  await seedSampleCertificates(app, SETUP);
  await app.openRoute('Channels');
  await waitForText(app.page, 'Nothing sent yet');
  await app.openRoute('Alerts');
  for (const name of [
    'getInstallation',
    'listDeliveries',
    'updateCertificates',
  ]) {
    app.injectFault(name, 'serverError');
  }
  await app.advanceClock(2 * HOUR_MS);
  await app.syncNow();
  await capture('outage-alerts');

  await app.openRoute('Channels');
  await waitForText(app.page, 'Nothing sent as of');
  await capture('outage-channels');

  await app.openRoute('Certificates');
  await resumeRow(app);
  await capture('outage-waiting-change');
}

export async function captureRejectedEdit(app, capture) {
  await seedSampleCertificates(app, SETUP);
  await app.page.route(`${getFunctionsUrl()}/updateCertificates`, route =>
    route.fulfill({
      status: 429,
      json: { error: { details: { reason: 'slotLimit' } } },
    }),
  );
  await resumeRow(app);
  await waitForSnackbarToClose(app.page);
  await capture('rejected-edit');
}

export async function captureDeletedData(app, capture) {
  await seedSampleCertificates(app, SETUP);
  await app.callFunction('deleteCloudData');
  await app.syncNow();
  await capture('data-deleted');
}
