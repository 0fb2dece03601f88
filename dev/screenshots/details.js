import { getButton, pressAndAwaitCall } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { LONGEST_HOST, LONGEST_LABEL, seedFleet } from './support/fleet.js';
import { scrollToText } from './support/scrollToText.js';
import { waitForSnackbarToClose } from './support/waitForSnackbarToClose.js';

async function openDetails(app, entry) {
  const certificates = await seedFleet(app, {
    entries: [entry],
    productIds: [],
  });
  await app.openRoute('Details', {
    certificateId: certificates[entry.host].id,
  });
}

const waitForChain = page => page.getByText('Trust chain').waitFor();

export async function captureIncompleteChain(app, capture) {
  const { page } = app;
  await openDetails(app, {
    host: 'api.example.org',
    port: 8443,
    scenario: { daysLeft: 61, omitsIntermediate: true },
  });
  await waitForChain(page);
  await capture('incomplete-chain');

  await getButton(page, 'More actions').click();
  await capture('menu');
  await getButton(page, 'Add a label').click();
  await capture('label');
  await getButton(page, 'Close sheet').click();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete certificate').click();
  await capture('delete');
  await getButton(page, 'Cancel').click();

  await getButton(page, /^api.example.org, Leaf/).click();
  await capture('chain-item');
}

export async function capturePartialRenewal(app, capture) {
  const { page } = app;
  const sans = [
    ...Array.from({ length: 12 }, (_, index) => `cdn${index}.example.com`),
    '*.example.com',
    'shop.example.com',
  ];
  await openDetails(app, {
    host: 'shop.example.com',
    label: 'Storefront',
    scenario: {
      sans,
      lifetimeDays: 90,
      addresses: [{ daysLeft: 5 }, { daysLeft: 88 }],
    },
  });
  await waitForChain(page);
  await capture('expiring');

  await scrollToText(page, 'Alternative names');
  await capture('fields');

  await scrollToText(page, 'Cipher suite');
  await capture('connection');

  await getButton(page, 'Show all 14').click();
  await capture('all-names');
}

export async function captureSeveralFindings(app, capture) {
  await openDetails(app, {
    host: LONGEST_HOST,
    label: LONGEST_LABEL,
    scenario: { daysLeft: -3, selfSigned: true, sans: ['other.example.net'] },
  });
  await waitForChain(app.page);
  await capture('several-findings');

  await scrollToText(app.page, 'Trust chain');
  await capture('several-findings-chain');
}

export async function captureOutage(app, capture) {
  const { page } = app;
  await openDetails(app, { host: 'example.org' });
  await waitForChain(page);
  await capture('ok');

  setStandInHost('example.org', { failure: 'connection' });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await page.getByText('Last known trust chain').waitFor();
  await waitForSnackbarToClose(app.page);
  await capture('failure');

  await getButton(page, 'History').click();
  await capture('history');
}

export async function captureMissingData(app, capture) {
  await openDetails(app, { host: 'dns-failure.example.com' });
  await capture('never-reached');

  await app.injectFault('getCertificate', 'noResponse');
  await openDetails(app, { host: 'example.org' });
  await capture('loading');

  await app.setOffline(true);
  await app.injectFault('getCertificate', 'unreachable');
  await getButton(app.page, 'Pause').click();
  await waitForSnackbarToClose(app.page);
  await capture('offline-paused');

  await app.openRoute('Details', { certificateId: 'deleted' });
  await capture('deleted');
}
