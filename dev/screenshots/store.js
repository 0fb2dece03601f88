import { MAX_INSTALLATIONS_PER_PURCHASE } from '@certleaf/domain';

import { signInAnonymously } from '../backend/index.js';
import { pressButton } from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  LONGEST_HOST,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

const FULL_FREE_SETUP = { entries: SAMPLE_ENTRIES.slice(0, 3), productIds: [] };

function setScenario(app, scenario) {
  return app.evaluateServices(
    ({ billing }, name) => billing.setScenario(name),
    scenario,
  );
}

export async function captureReasons(app, capture) {
  await seedSampleCertificates(app, FULL_FREE_SETUP);
  await app.openRoute('Store', {
    reason: 'slotLimit',
    host: 'newsletter.cafe-lumiere.example.net',
  });
  await capture('slot-limit');

  await app.openRoute('Store', { reason: 'slotLimit', host: LONGEST_HOST });
  await capture('slot-limit-long-host');

  await app.openRoute('Store', { reason: 'proRequired' });
  await capture('pro-required');
}

export async function captureOrders(app, capture) {
  const { page } = app;
  await app.openRoute('Store');
  await page.getByLabel('Buy 5 slots').click();
  await page.getByLabel('Unlock PRO').click();
  await waitForText(page, 'PRO added');
  await capture('owned');

  await setScenario(app, 'pending');
  await page.getByLabel('Buy 20 slots').click();
  await waitForSnackbarToClose(page);
  await capture('pending');

  await setScenario(app, 'available');
  await app.injectFault('verifyPurchase', 'serverError');
  await page.getByLabel('Buy 100 slots').click();
  await capture('paid');

  await app.injectFault('verifyPurchase', 'noResponse');
  await page.getByLabel('Buy 500 slots').click();
  await waitForSnackbarToClose(page);
  await capture('buying');
}

export async function captureApprovalRequest(app, capture) {
  await setScenario(app, 'requested');
  await app.openRoute('Store');
  await app.page.getByLabel('Unlock PRO').click();
  await waitForText(app.page, 'It was declined');
  await capture('requested');
}

export async function captureAvailability(app, capture) {
  await setScenario(app, 'unavailable');
  await app.openRoute('Store');
  await capture('unavailable');

  await app.evaluateServices(({ billing }) => {
    billing.listProducts = () => new Promise(() => {});
  });
  await pressButton(app.page, 'Try again');
  await capture('loading');

  await app.setOffline(true);
  await app.launch();
  await app.openRoute('Store');
  await capture('offline');
}

export async function capturePlanOverLimit(app, capture) {
  const pack = {
    platform: 'ios',
    productId: 'slots_5',
    transactionId: 'dev-1',
  };
  await app.callFunction('verifyPurchase', pack);
  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.slice(0, 5),
    productIds: ['pro'],
  });
  await app.openRoute('Settings');
  await scrollToText(app.page, 'Your plan');
  await capture('plan-pro');

  for (let count = 0; count < MAX_INSTALLATIONS_PER_PURCHASE; count += 1) {
    const client = await signInAnonymously();
    await client.callFunction('verifyPurchase', pack);
    await client.callFunction('addCertificate', { host: SAMPLE_HOSTS.healthy });
  }
  await app.syncNow();
  await capture('plan-over-limit');

  await app.openRoute('Certificates');
  await capture('list-over-limit');
}
