import { DAY_MS } from '@certleaf/domain';

import { pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { AGENCY_ENTRIES } from './support/agency.js';
import {
  SAMPLE_ENTRIES,
  LONGEST_HOST,
  seedAgencyCertificates,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import { scrollToText, waitForText } from './support/page.js';

const HEALTHY_SETUP = {
  entries: [{ host: SAMPLE_HOSTS.healthy }],
  productIds: [],
};

async function denyPermission(app) {
  await app.evaluateServices(({ notifications }) => {
    notifications.state.permissionStatus = 'denied';
  });
  await app.syncNow();
}

/** Runs four days of checks that raise every type of alert. */
async function seedAlerts(app) {
  const certificates = await seedSampleCertificates(app, {
    productIds: ['slots_20', 'pro'],
  });
  await app.callFunction('markRenewed', {
    certificateId: certificates[SAMPLE_HOSTS.expiringSoon].id,
  });
  for (const [host, scenario] of [
    [SAMPLE_HOSTS.expired, { daysLeft: 88 }],
    [SAMPLE_HOSTS.invalid, { daysLeft: 61 }],
    [SAMPLE_HOSTS.cdn, { daysLeft: 3 }],
    [SAMPLE_HOSTS.statusPage, { sans: ['default.shared-hosting.example.net'] }],
  ]) {
    setStandInHost(host, scenario);
    await app.advanceClock(DAY_MS);
    await app.runScheduledFunction('runChecks');
  }
  await app.syncNow();
  return certificates;
}

export async function captureAlerts(app, capture) {
  const { page } = app;
  const certificates = await seedAlerts(app);
  await app.openRoute('Alerts');
  await capture('list');

  await page.getByLabel('Filter by certificate').click();
  await capture('filter');
  await page.getByLabel('Search certificates').fill('nothing');
  await capture('filter-no-match');
  await page.getByLabel('Search certificates').fill('checkout');
  await page.getByRole('radio', { name: LONGEST_HOST }).click();
  await capture('filtered');

  await app.openRoute('Alerts', {
    certificateId: certificates[SAMPLE_HOSTS.healthy].id,
  });
  await capture('filtered-empty');

  await pressButton(page, 'Show all alerts');
  await pressButton(page, 'Mark all read');
  await denyPermission(app);
  await capture('notifications-off');

  await app.setOffline(true);
  await capture('offline');
}

export async function captureEmptyAlerts(app, capture) {
  await app.syncNow();
  await app.openRoute('Alerts');
  await capture('no-certificates');

  await seedSampleCertificates(app, HEALTHY_SETUP);
  await capture('no-alerts');
}

export async function captureOlderAlerts(app, capture) {
  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.slice(0, 2),
    productIds: [],
  });
  await app.injectFault('listEvents', 'serverError');
  await app.evaluateServices(({ localStore }) =>
    localStore.setFields({ hasOlderEvents: true }),
  );
  await app.openRoute('Alerts');
  await waitForText(app.page, 'cloud had a problem');
  await capture('older-error');
}

export async function captureFirstSync(app, capture) {
  await app.syncNow();
  await app.evaluateServices(({ localStore }) =>
    localStore.setFields({ lastSyncedAt: null }),
  );
  const removeFault = await app.injectFault('getInstallation', 'serverError');
  await app.launch();
  await app.openRoute('Alerts');
  await waitForText(app.page, 'Couldn’t load your alerts');
  await capture('error');

  await app.quit();
  await removeFault();
  await app.injectFault('getInstallation', 'noResponse');
  await app.launch();
  await app.openRoute('Alerts');
  await capture('loading');
}

export async function captureSharedCertificate(app, capture) {
  const { page } = app;
  await app.callFunction('updateSettings', { autoRenewEnabled: false });
  await seedAgencyCertificates(app);
  await app.openRoute('Alerts');
  await capture('shared');

  const wildcardEntries = AGENCY_ENTRIES.filter(({ tags }) =>
    tags.includes('Acme'),
  );
  for (const { host, scenario } of wildcardEntries.slice(3)) {
    setStandInHost(host, { ...scenario, daysLeft: 198 });
  }
  await app.advanceClock(DAY_MS);
  await app.runScheduledFunction('runChecks');
  await app.syncNow();
  await pressButton(page, /Renewed until.*3 of 40 hosts left/);
  await capture('shared-renewed');

  await pressButton(page, /Renewed until.*3 of 40 hosts left/);
  await pressButton(page, /Expires in 6 days, 3 of 40 hosts left/);
  await scrollToText(page, 'Expires in 24 days');
  await capture('shared-left');
}
