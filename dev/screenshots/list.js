import { DAY_MS } from '@certleaf/domain';

import { getButton, getCertificateRow } from '../driver/userActions.js';
import { FLEET, LONGEST_HOST, seedFleet } from './support/fleet.js';

const LONG_PRESS_MS = 900;

export async function captureFirstLaunch(app, capture) {
  await capture('first-launch');

  await app.setOffline(true);
  await app.page.getByText('You’re offline').waitFor();
  await capture('first-launch-offline');

  await app.evaluateServices(({ localStore }) =>
    localStore.setFields({ isLoaded: false, isOnline: true }),
  );
  await capture('loading');
}

export async function captureAdd(app, capture) {
  const { page } = app;
  const input = page.getByRole('textbox', { name: 'Domain or URL' });
  await getButton(page, 'Add domain').click();
  await input.fill('https://Shop.example.com/cart');
  await capture('add');

  await input.fill('printer.local');
  await capture('add-invalid');

  await getButton(page, 'Close').click();
  await capture('add-discard');
  await getButton(page, 'Keep editing').click();

  await input.fill(LONGEST_HOST);
  await app.injectFault('addCertificate', 'noResponse');
  await getButton(page, 'Check and add').click();
  await capture('add-checking');
}

export async function captureList(app, capture) {
  const { page } = app;
  const row = getCertificateRow(page, 'shop.example.com:443');
  await seedFleet(app);
  await capture('full');

  await getButton(page, /^Filter by status/).click();
  await capture('status-filter');
  await getButton(page, 'Close sheet').click();

  await getButton(page, /^Filter by risk/).click();
  await capture('risk-filter');
  await getButton(page, 'Close sheet').click();

  await getButton(page, /^Sort by/).click();
  await capture('sort');
  await getButton(page, 'Close sheet').click();

  await row.click({ delay: LONG_PRESS_MS });
  await page.getByRole('checkbox', { name: /^blog/ }).click();
  await capture('selection');

  await getButton(page, 'Delete').click();
  await capture('delete-selection');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Cancel selection').click();

  await page.getByRole('textbox').fill('nothing like this');
  await capture('no-match');
}

export async function captureListWarnings(app, capture) {
  const { page } = app;
  await seedFleet(app, { entries: FLEET.slice(4, 7), productIds: [] });
  await page.getByRole('switch', { name: 'Group by issuer' }).click();
  await app.setOffline(true);
  await page.getByText('You’re offline').waitFor();
  await app.swipeLeft(getCertificateRow(page, 'example.org:443'));
  await capture('offline-swiped');

  await getButton(page, 'Pause').click();
  await capture('offline-queued');

  await app.setOffline(false);
  await app.advanceClock(2 * DAY_MS);
  await app.syncNow();
  await app.injectFault('getInstallation', 'serverError');
  await app.syncNow();
  await capture('overdue-and-sync-error');
}
