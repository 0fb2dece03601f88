import { DAY_MS } from '@certleaf/domain';

import { getButton, pressAndAwaitCall } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { seedSampleCertificates } from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const HOST = 'shop.example.com';
const OLD_LEAF = { daysLeft: 9, issuer: 'Harbor CA' };
const NEW_LEAF = { daysLeft: 88, issuer: 'Evergreen Trust' };

async function openRenewal(app, scenario, productIds) {
  const entries = [{ host: HOST, scenario }];
  const certificates = await seedSampleCertificates(app, {
    entries,
    productIds,
  });
  await app.openRoute('Renewal', { certificateId: certificates[HOST].id });
}

export async function captureRenewal(app, capture) {
  const { page } = app;
  await openRenewal(app, { addresses: [OLD_LEAF, OLD_LEAF] }, ['pro']);
  await waitForText(page, 'First seen');
  await capture('watching');

  setStandInHost(HOST, { addresses: [OLD_LEAF, NEW_LEAF] });
  await pressAndAwaitCall(page, 'I renewed', 'markRenewed');
  await app.advanceClock(4 * DAY_MS);
  await pressAndAwaitCall(page, 'Recheck', 'recheckRenewal');
  await page.getByText('Stalled', { exact: true }).waitFor();
  await waitForSnackbarToClose(page);
  await capture('stalled');

  setStandInHost(HOST, NEW_LEAF);
  await pressAndAwaitCall(page, 'Recheck', 'recheckRenewal');
  await waitForText(page, /^Renewed with/);
  await waitForSnackbarToClose(page);
  await capture('confirmed');
}

export async function captureIdleRenewal(app, capture) {
  await openRenewal(app, NEW_LEAF, []);
  await capture('locked');

  await app.injectFault('listSnapshots', 'serverError');
  await app.grantProduct('pro');
  await app.syncNow();
  await getButton(app.page, 'Try again').waitFor();
  await capture('idle-history-error');
}
