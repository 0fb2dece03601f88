import { pressAndAwaitCall, pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import {
  LONGEST_HOST,
  LONGEST_LABEL,
  seedSampleCertificates,
} from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

async function openDetails(app, entry) {
  const certificates = await seedSampleCertificates(app, {
    entries: [entry],
    productIds: [],
  });
  await app.openRoute('Details', {
    certificateId: certificates[entry.host].id,
  });
}

export async function captureIncompleteChain(app, capture) {
  const { page } = app;
  await openDetails(app, {
    host: 'api.example.org',
    port: 8443,
    scenario: { daysLeft: 61, omitsIntermediate: true },
  });
  await waitForText(page, 'Trust chain');
  await capture('incomplete-chain');

  await pressButton(page, 'More actions');
  await capture('menu');
  await pressButton(page, 'Add a label');
  await capture('label');
  await pressButton(page, 'Close sheet');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete certificate');
  await capture('delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /^api.example.org, Leaf/);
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
  await waitForText(page, 'Trust chain');
  await capture('expiring');

  await scrollToText(page, 'Alternative names');
  await capture('fields');

  await scrollToText(page, 'Cipher suite');
  await capture('connection');

  await pressButton(page, 'Show all 14');
  await capture('all-names');
}

export async function captureSeveralFindings(app, capture) {
  await openDetails(app, {
    host: LONGEST_HOST,
    label: LONGEST_LABEL,
    scenario: { daysLeft: -3, selfSigned: true, sans: ['other.example.net'] },
  });
  await waitForText(app.page, 'Trust chain');
  await capture('several-findings');

  await scrollToText(app.page, 'Trust chain');
  await capture('several-findings-chain');
}

export async function captureOutage(app, capture) {
  const { page } = app;
  await openDetails(app, { host: 'example.org' });
  await waitForText(page, 'Trust chain');
  await capture('ok');

  setStandInHost('example.org', { failure: 'connection' });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await waitForText(page, 'Last known trust chain');
  await waitForSnackbarToClose(page);
  await capture('failure');

  await pressButton(page, 'History');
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
  await pressButton(app.page, 'Pause');
  await waitForSnackbarToClose(app.page);
  await capture('offline-paused');

  await app.openRoute('Details', { certificateId: 'deleted' });
  await capture('deleted');
}
