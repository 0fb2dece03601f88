import { DAY_MS } from '@certleaf/domain';

import { fillField, openTab, pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { WILDCARD_ENTRIES } from './support/agency.js';
import { seedAgencyCertificates } from './support/certificates.js';
import { scrollToText, waitForText } from './support/page.js';

async function filterByTag(page, tag) {
  await pressButton(page, /^Filter by tag/);
  await page.getByRole('radio', { name: tag }).click();
}

function toggleCheckbox(page, name) {
  return page.getByRole('checkbox', { name }).click();
}

export async function captureAgencyList(app, capture) {
  const { page } = app;
  await seedAgencyCertificates(app);
  await capture('list');

  await pressButton(page, /^Filter by tag/);
  await capture('list-tag-filter');
  await page.getByRole('radio', { name: 'Ember Hotels' }).click();
  await capture('list-tag');

  await page.getByRole('switch', { name: 'Group by issuer' }).click();
  await capture('list-by-issuer');

  await pressButton(page, 'Select');
  await toggleCheckbox(page, /^staging/);
  await filterByTag(page, 'Birch Dental');
  await pressButton(page, 'Select all');
  await capture('selection');

  await pressButton(page, 'Tags');
  await toggleCheckbox(page, /^Acme/);
  await capture('selection-tags');
}

export async function captureAgencyHealth(app, capture) {
  const { page } = app;
  await seedAgencyCertificates(app);
  await openTab(page, 'Health');
  await capture('health');

  await scrollToText(page, 'Worth a look');
  await capture('health-bottom');

  await pressButton(page, /40 hosts$/);
  await capture('list-shared-leaf');

  await openTab(page, 'Health');
  await filterByTag(page, 'Ember Hotels');
  await capture('health-tag');

  await pressButton(page, 'Share report');
  await pressButton(page, /^PDF report/);
  await page.getByLabel('Share PDF').waitFor();
  await capture('report-tag');
}

export async function captureAgencyForms(app, capture) {
  const { page } = app;
  await seedAgencyCertificates(app);
  await pressButton(page, 'Add certificate');
  await fillField(page, 'Domain or URL', 'booking.emberhotels.example.org');
  await toggleCheckbox(page, 'Ember Hotels');
  await pressButton(page, 'New tag');
  await fillField(page, 'Tag name', 'production');
  await capture('add');

  await app.openRoute('Import');
  await page
    .getByRole('textbox')
    .fill(
      [
        'Host,Port,Client,Tags',
        'checkout-api.payments.eu-west-1.kestrel-air.example.net,8443,Kestrel Air,',
        'checkout-api.payments.eu-west-1.kestrel-air.example.net,9443,Kestrel Air,a;b;c;d;e',
      ].join('\n'),
    );
  await scrollToText(page, 'Preview');
  await capture('import');
}

export async function captureMissedRenewal(app, capture) {
  const { page } = app;
  await seedAgencyCertificates(app);
  for (const { host, scenario } of WILDCARD_ENTRIES.slice(3)) {
    setStandInHost(host, { ...scenario, daysLeft: 198 });
  }
  await app.advanceClock(DAY_MS);
  await app.runScheduledFunction('runChecks');
  await app.syncNow();
  await openTab(page, 'Health');
  await filterByTag(page, 'Acme');
  await waitForText(page, /3 of 40 hosts left/);
  await capture('health-missed-renewal');
}
