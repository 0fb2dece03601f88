import { OFFER_ANSWERED_KEY } from '../../src/application/recovery/recoveryCode.js';
import { signInAnonymously } from '../backend/index.js';
import { fillField, pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  seedSampleCertificates,
} from './support/certificates.js';
import { scrollToText, waitForText } from './support/page.js';

const UNKNOWN_CODE = '7kq2 m9xd 4htb w6rc p3vn 8fj5 za1e y0gs';
const SMALL_SETUP = { entries: SAMPLE_ENTRIES.slice(0, 3), productIds: [] };

/** Returns the recovery code of another installation with three certificates. */
async function createOtherSetup() {
  const { callFunction } = await signInAnonymously();
  await callFunction('importBatch', {
    entries: SMALL_SETUP.entries.map(({ host }) => ({ host })),
  });
  return (await callFunction('createRecoveryCode')).recoveryCode;
}

async function submitCode(page, text) {
  await fillField(page, 'Your recovery code', text);
  await pressButton(page, 'Move my setup here');
}

export async function captureCode(app, capture) {
  const { page } = app;
  await app.openRoute('Settings');
  await scrollToText(page, 'New or lost phone');
  await capture('settings');

  await app.openRoute('RecoveryCode');
  await capture('no-code');

  await pressButton(page, 'Create recovery code');
  await waitForText(page, 'Keep this somewhere safe');
  await capture('new-code');

  await page.getByLabel(/back$/i).click();
  await capture('leave');

  await pressButton(page, 'Leave');
  await app.openRoute('RecoveryCode');
  await capture('has-code');

  await pressButton(page, 'Create a new code');
  await capture('replace');

  await pressButton(page, 'Cancel');
  await app.setOffline(true);
  await capture('code-offline');
}

export async function captureTransfer(app, capture) {
  const { page } = app;
  await capture('first-launch');

  await pressButton(page, 'I have a recovery code');
  await capture('form');

  await submitCode(page, UNKNOWN_CODE);
  await waitForText(page, 'No setup has this code');
  await capture('unknown-code');

  const recoveryCode = await createOtherSetup();
  await submitCode(page, recoveryCode);
  await waitForText(page, 'Your setup is here');
  await capture('arrived');

  await pressButton(page, 'Done');
  await app.openRoute('Transfer');
  await submitCode(page, recoveryCode);
  await waitForText(page, 'This setup is already here');
  await capture('own-code');

  await pressButton(page, 'Done');
  await app.openRoute('Transfer');
  await submitCode(page, await createOtherSetup());
  await waitForText(page, 'This phone has its own setup');
  await capture('not-empty');

  await fillField(page, 'Your recovery code', '');
  await app.setOffline(true);
  await capture('form-offline');
}

export async function captureProgress(app, capture) {
  const details = {
    reason: 'transferInProgress',
    movedCount: 2500,
    documentCount: 6256,
  };
  await app.page.route('**/getInstallation', route =>
    route.fulfill({ status: 503, json: { error: { details } } }),
  );
  await app.syncNow();
  await capture('list-progress');

  await app.openRoute('Transfer');
  await capture('progress');
}

export async function captureOldPhone(app, capture) {
  await seedSampleCertificates(app, { ...SMALL_SETUP, productIds: ['pro'] });
  await app.evaluateServices(
    ({ localStore }, key) => localStore.setCachedValue(key, false),
    OFFER_ANSWERED_KEY,
  );
  await capture('offer');

  const newPhone = await signInAnonymously();
  await newPhone.callFunction(
    'transferInstallation',
    await app.callFunction('createRecoveryCode'),
  );
  await app.syncNow();
  await capture('old-phone');
}

export async function captureFailedRequests(app, capture) {
  const { page } = app;
  await app.injectFault('createRecoveryCode', 'serverError');
  await app.openRoute('RecoveryCode');
  await pressButton(page, 'Create recovery code');
  await waitForText(page, 'cloud had a problem');
  await capture('code-error');

  await app.injectFault('createRecoveryCode', 'noResponse');
  await pressButton(page, 'Create recovery code');
  await capture('code-creating');

  await app.launch();
  await app.injectFault('transferInstallation', 'serverError');
  await app.openRoute('Transfer');
  await submitCode(page, UNKNOWN_CODE);
  await capture('form-error');
}
