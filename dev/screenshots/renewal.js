import { DAY_MS } from '@certleaf/domain';

import {
  getButton,
  pressAndAwaitCall,
  pressButton,
} from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { seedSampleCertificates } from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const HOST = 'shop.delta-outfitters.example.com';
const OLD_LEAF = { daysLeft: 9, issuer: 'Starfield Technologies, Inc.' };
const NEW_LEAF = { daysLeft: 88, issuer: 'Google Trust Services' };

async function openRenewal(app, scenario, productIds) {
  const entries = [{ host: HOST, scenario }];
  const certificates = await seedSampleCertificates(app, {
    entries,
    productIds,
  });
  const certificateId = certificates[HOST].id;
  await app.openRoute('Renewal', { certificateId });
  return certificateId;
}

async function checkScenario(app, certificateId, scenario) {
  setStandInHost(HOST, scenario);
  await app.callFunction('checkNow', { certificateId });
  await app.syncNow();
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

export async function captureUndoneRenewal(app, capture) {
  const { page } = app;
  const certificateId = await openRenewal(app, OLD_LEAF, ['pro']);
  await checkScenario(app, certificateId, NEW_LEAF);
  await app.advanceClock(4 * DAY_MS);
  await pressButton(page, 'I renewed');
  await waitForText(page, 'Already renewed');
  await capture('already-renewed');
  await pressButton(page, 'No, that’s it');

  await checkScenario(app, certificateId, OLD_LEAF);
  await waitForText(page, 'Reopened');
  await capture('reopened');

  await checkScenario(app, certificateId, { ...NEW_LEAF, selfSigned: true });
  await waitForText(page, 'Replaced by an invalid certificate');
  await capture('reopened-self-signed');

  await app.callFunction('updateCertificates', {
    certificateIds: [certificateId],
    paused: true,
  });
  await app.syncNow();
  await capture('paused');
}

export async function captureReplacement(app, capture) {
  const certificateId = await openRenewal(app, NEW_LEAF, ['pro']);
  await app.callFunction('markRenewed', { certificateId });
  await checkScenario(app, certificateId, { ...NEW_LEAF, daysLeft: 60 });
  await waitForText(app.page, 'Replaced, not extended');
  await capture('replaced');
}

export async function captureCancelledWatch(app, capture) {
  const { page } = app;
  const certificateId = await openRenewal(app, OLD_LEAF, []);
  await app.grantProduct('pro');
  await app.syncNow();
  await waitForText(page, 'First seen');
  await capture('due');

  await checkScenario(app, certificateId, OLD_LEAF);
  await pressButton(page, 'Cancel watch');
  await waitForText(page, 'You cancelled the watch');
  await waitForSnackbarToClose(page);
  await app.setOffline(true);
  await capture('cancelled-offline');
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
