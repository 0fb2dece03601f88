import { pressAndAwaitCall, pressButton } from '../driver/userActions.js';
import { setStandInHost } from '../servers/index.js';
import { REVOKED_SERIAL } from '../servers/standInRepository.js';
import {
  LONGEST_HOST,
  LONGEST_LABEL,
  SAMPLE_HOSTS,
  seedSampleCertificates,
} from './support/certificates.js';
import {
  scrollToText,
  waitForSnackbarToClose,
  waitForText,
} from './support/page.js';

const IPV6_ADDRESS = '2001:db8:85a3::370:7348';

async function openDetails(app, entry) {
  const certificates = await seedSampleCertificates(app, {
    entries: [entry],
    productIds: [],
  });
  const certificateId = certificates[entry.host].id;
  await app.openRoute('Details', { certificateId });
  return certificateId;
}

export async function captureIncompleteChain(app, capture) {
  const { page } = app;
  await openDetails(app, {
    host: 'shop.delta-gear.example.com',
    scenario: {
      daysLeft: 88,
      issuer: 'Google Trust Services',
      addresses: [
        { rsaCertificate: {} },
        { address: IPV6_ADDRESS, omitsIntermediate: true },
      ],
    },
  });
  await waitForText(page, 'Trust chain');
  await capture('incomplete-chain');
  await scrollToText(page, 'Trust chain');
  await capture('incomplete-chain-cards');

  await pressButton(page, 'More actions');
  await capture('menu');
  await pressButton(page, 'Delete certificate');
  await capture('delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, /, Leaf/);
  await capture('chain-item');
}

export async function capturePartialRenewal(app, capture) {
  const { page } = app;
  const host = 'store10.acme-hardware.example.com';
  const sans = [
    ...Array.from(
      { length: 10 },
      (_, index) => `cdn${index}.acme-hardware.example.com`,
    ),
    { rfc822Name: 'ops@example.com' },
    { uniformResourceIdentifier: 'spiffe://example.com/production/storefront' },
    '*.acme-hardware.example.com',
    host,
  ];
  const scenario = {
    sans,
    lifetimeDays: 90,
    daysLeft: 5,
    sendsUnusedRoot: true,
  };
  await openDetails(app, {
    host,
    label: 'Storefront',
    scenario: { ...scenario, addresses: [{}, {}] },
  });
  setStandInHost(host, { ...scenario, addresses: [{}, { daysLeft: 88 }] });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await waitForText(page, `Checked ${host}`);
  await waitForSnackbarToClose(page);
  await capture('expiring');

  await scrollToText(page, 'Alternative names');
  await capture('names');

  await scrollToText(page, 'Cipher suite');
  await capture('fields');

  await pressButton(page, 'Show all 14');
  await capture('all-names');
}

export async function captureRevoked(app, capture) {
  const { page } = app;
  const host = 'pay.acme-hardware.example.com';
  await openDetails(app, { host });
  setStandInHost(host, { leaf: { serial: REVOKED_SERIAL } });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await waitForText(page, 'Not trusted: revoked');
  await capture('revoked');

  await openDetails(app, {
    host: 'caa-forbidden.northwind-traders.example.com',
  });
  await waitForSnackbarToClose(page);
  await capture('caa');
}

export async function captureSeveralFindings(app, capture) {
  await openDetails(app, {
    host: LONGEST_HOST,
    label: LONGEST_LABEL,
    scenario: {
      daysLeft: -3,
      selfSigned: true,
      sans: ['default.shared-hosting.example.net'],
    },
  });
  await waitForText(app.page, 'Trust chain');
  await capture('several-findings');

  await scrollToText(app.page, 'Trust chain');
  await capture('several-findings-chain');
}

export async function captureOutage(app, capture) {
  const { page } = app;
  await openDetails(app, { host: SAMPLE_HOSTS.healthy });
  await waitForText(page, 'Trust chain');
  await capture('ok');

  setStandInHost(SAMPLE_HOSTS.healthy, { failure: 'connection' });
  await pressAndAwaitCall(page, 'Check now', 'checkNow');
  await waitForText(page, 'Last known trust chain');
  await waitForSnackbarToClose(page);
  await capture('failure');

  await pressButton(page, 'History');
  await capture('history');
}

export async function captureMissingData(app, capture) {
  await openDetails(app, { host: 'dns-failure.northwind-traders.example.com' });
  await capture('never-reached');

  await app.injectFault('getCertificate', 'noResponse');
  await openDetails(app, { host: SAMPLE_HOSTS.healthy });
  await capture('loading');

  await app.setOffline(true);
  await app.injectFault('getCertificate', 'unreachable');
  await pressButton(app.page, 'Pause');
  await waitForSnackbarToClose(app.page);
  await capture('offline-paused');

  await app.openRoute('Details', { certificateId: 'deleted' });
  await capture('deleted');
}
