import { MINUTE_MS } from '@certleaf/domain';

import { pressAndAwaitCall, pressButton } from '../driver/userActions.js';
import { seedSampleCertificates } from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

// 60 characters, watched on ports that differ in one digit.
const HOST = 'checkout-api.payments.eu-north-1.fjord-logistics.example.com';
const ENTRIES = [8443, 9443].map(port => ({
  host: HOST,
  port,
  scenario: { daysLeft: -3, intermediate: { daysLeft: -10 } },
}));

export async function capturePortsOfOneHost(app, capture) {
  const { page } = app;
  const certificates = await seedSampleCertificates(app, {
    entries: ENTRIES,
    productIds: ['slots_5', 'pro'],
  });
  await capture('list');

  await app.openRoute('Health');
  await capture('health');

  await app.openRoute('Alerts');
  await page.getByRole('button', { name: '2 hosts' }).first().click();
  await capture('alerts');
  await page.getByLabel('Filter by certificate').click();
  await capture('alerts-filter');
  await page.getByRole('radio', { name: `${HOST}:9443` }).click();
  await capture('alerts-filtered');

  await app.openRoute('Report');
  await page.getByLabel('Share PDF').waitFor();
  await capture('report');

  await app.openRoute('Details', { certificateId: certificates[HOST].id });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await capture('details');
  await waitForSnackbarToClose(page);
  await pressButton(page, 'More actions');
  await capture('menu');
  await pressButton(page, 'Delete certificate');
  await capture('delete');
}

export async function captureImportedPorts(app, capture) {
  const { page } = app;
  await seedSampleCertificates(app, { entries: [], productIds: ['pro'] });
  await app.callFunction('addWebhook', {
    url: 'https://hooks.example.com/slack',
    format: 'slack',
  });
  await seedSampleCertificates(app, {
    entries: [{ ...ENTRIES[0], scenario: { daysLeft: -3 } }],
  });
  await app.advanceClock(MINUTE_MS);
  await app.runScheduledFunction('dispatchAlerts');
  await app.openRoute('Channels');
  await scrollToText(page, /^Sent$/);
  await capture('delivery-log');
  await pressButton(page, /^Sent: Slack/);
  await capture('delivery-sheet');
  await pressButton(page, 'Close sheet');

  await app.openRoute('Import');
  await page
    .getByLabel('Domains or URLs')
    .fill([443, 8443, 9443, 94430].map(port => `${HOST}:${port}`).join('\n'));
  await scrollToText(page, 'Preview');
  await capture('import');

  await pressButton(page, 'Import 2 domains');
  await waitForText(page, 'Import finished');
  await capture('import-summary');
}
