import { DAY_MS } from '@certleaf/domain';

import {
  fillField,
  getCertificateRow,
  pressButton,
} from '../driver/userActions.js';
import {
  SAMPLE_ENTRIES,
  LONGEST_HOST,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import { waitForSnackbarToClose, waitForText } from './support/page.js';

const LONG_PRESS_MS = 900;

export async function captureFirstLaunch(app, capture) {
  await capture('first-launch');

  await app.setOffline(true);
  await waitForText(app.page, 'You’re offline');
  await capture('first-launch-offline');
}

export async function captureLoading(app, capture) {
  await app.syncNow();
  await app.evaluateServices(({ localStore }) =>
    localStore.setFields({ isLoaded: false }),
  );
  await capture('loading');
}

export async function captureAdd(app, capture) {
  const { page } = app;
  const input = page.getByRole('textbox', { name: 'Domain or URL' });
  await pressButton(page, 'Add domain');
  await input.fill('https://Shop.Delta-Outfitters.example.com/cart');
  await capture('add');

  await input.fill('printer-second-floor.office.local');
  await page.getByText('Not publicly reachable').waitFor();
  await capture('add-invalid');

  await pressButton(page, 'Close');
  await capture('add-discard');
  await pressButton(page, 'Keep editing');

  await input.fill(LONGEST_HOST);
  await app.injectFault('addCertificate', 'noResponse');
  await pressButton(page, 'Check and add');
  await capture('add-checking');
}

export async function captureList(app, capture) {
  const { page } = app;
  const row = getCertificateRow(page, `${SAMPLE_HOSTS.expiringSoon}:443`);
  await seedSampleCertificates(app);
  await capture('full');

  await pressButton(page, /need attention$/);
  await capture('needs-attention');
  await pressButton(page, /Show all$/);

  await pressButton(page, /^Filter by status/);
  await capture('status-filter');
  await pressButton(page, 'Close sheet');

  await pressButton(page, /^Filter by risk/);
  await capture('risk-filter');
  await pressButton(page, 'Close sheet');

  await pressButton(page, /^Sort by/);
  await capture('sort');
  await pressButton(page, 'Close sheet');

  await row.click({ delay: LONG_PRESS_MS });
  await page.getByRole('checkbox', { name: /^blog/ }).click();
  await capture('selection');

  await pressButton(page, 'Delete');
  await capture('delete-selection');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Cancel selection');

  await page.getByRole('textbox').fill('nothing like this');
  await capture('no-match');
}

export async function captureListWarnings(app, capture) {
  const { page } = app;
  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.slice(4, 7),
    productIds: [],
  });
  await page.getByRole('switch', { name: 'Group by issuer' }).click();
  await app.setOffline(true);
  await waitForText(page, 'You’re offline');
  await app.swipeLeft(getCertificateRow(page, `${SAMPLE_HOSTS.healthy}:443`));
  await capture('offline-swiped');

  await pressButton(page, 'Pause');
  await capture('offline-queued');

  await app.setOffline(false);
  await app.advanceClock(2 * DAY_MS);
  await app.syncNow();
  await app.injectFault('getInstallation', 'serverError');
  await app.syncNow();
  await waitForSnackbarToClose(page);
  await capture('overdue-and-sync-error');
}

export async function captureTypicalList(app, capture) {
  await seedSampleCertificates(app, {
    entries: SAMPLE_ENTRIES.filter(({ host }) => host !== LONGEST_HOST),
  });
  await capture('typical');

  await app.openRoute('Health');
  await capture('typical-health');
}

export async function captureFirstTag(app, capture) {
  await seedSampleCertificates(app, { entries: SAMPLE_ENTRIES.slice(5, 7) });
  await pressButton(app.page, 'Select');
  await pressButton(app.page, 'Select all');
  await pressButton(app.page, 'Tags');
  await capture('first-tag');

  await fillField(app.page, 'Tag name', LONGEST_HOST);
  await capture('first-tag-invalid');
}
