import { waitUntil } from '../../backend/index.js';
import { setStandInHost } from '../../servers/index.js';
import { AGENCY_ENTRIES } from './agency.js';

/** A host of the maximum length, 253 characters. */
export const LONGEST_HOST = [
  'checkout-service-blue-green-deployment-canary-release-candidate',
  'payments-platform-customer-facing-production-kubernetes-cluster',
  'europe-west-availability-zone-three-disaster-recovery-secondary',
  'international-holdings-and-subsidiaries-corporate',
  'example.com',
].join('.');

/** A label of the maximum length, 80 characters. */
export const LONGEST_LABEL =
  'Müller & Søn International Holdings — checkout, invoices and the customer portal';

/** Hosts of 25 to 60 characters, by their role in SAMPLE_ENTRIES. */
export const SAMPLE_HOSTS = {
  expired: 'legacy.emberhotels.example.org',
  expiringSoon: 'shop.delta-outfitters.example.com',
  expiring: 'blog.cafe-lumiere.example.net',
  unreachable: 'mail.birchdental.example.net',
  invalid: 'api.payments.eu-central-1.fjord-logistics.example.org',
  healthy: 'www.harborcredit.example.org',
  docs: 'docs.iris-optics.example.org',
  cdn: 'assets.kestrel-air.example.net',
  statusPage: 'status.juniperschools.example.com',
  paused: 'beta.larchlibraries.example.org',
  portal: 'customer-portal.staging.eu-west-1.example.com',
};

/** addCertificate requests; scenario is what the host's stand-in server does. */
export const SAMPLE_ENTRIES = [
  { host: SAMPLE_HOSTS.expired, scenario: { daysLeft: -3 } },
  {
    host: SAMPLE_HOSTS.expiringSoon,
    label: 'Storefront',
    scenario: { daysLeft: 5 },
  },
  { host: SAMPLE_HOSTS.expiring, scenario: { daysLeft: 21 } },
  {
    host: SAMPLE_HOSTS.unreachable,
    port: 993,
    scenario: { failure: 'connection' },
  },
  {
    host: SAMPLE_HOSTS.invalid,
    port: 8443,
    label: 'Public API',
    scenario: { daysLeft: 61, omitsIntermediate: true },
  },
  { host: SAMPLE_HOSTS.healthy, label: 'Marketing website' },
  { host: SAMPLE_HOSTS.docs },
  { host: SAMPLE_HOSTS.cdn },
  { host: SAMPLE_HOSTS.statusPage, label: 'Status page' },
  { host: SAMPLE_HOSTS.paused, isPausedAfterCheck: true },
  { host: SAMPLE_HOSTS.portal },
  { host: LONGEST_HOST, label: LONGEST_LABEL, scenario: { daysLeft: 28 } },
];

/**
 * Grants productIds, adds and checks entries, and syncs the app. Returns the
 * certificate records by host.
 */
export async function seedSampleCertificates(
  app,
  { entries = SAMPLE_ENTRIES, productIds = ['slots_20'] } = {},
) {
  for (const productId of productIds) {
    await app.grantProduct(productId);
  }
  const certificatesByHost = {};
  for (const { scenario, isPausedAfterCheck, ...request } of entries) {
    if (scenario) {
      setStandInHost(request.host, scenario);
    }
    const { certificate } = await app.callFunction('addCertificate', request);
    certificatesByHost[request.host] = certificate;
    if (isPausedAfterCheck) {
      await app.callFunction('updateCertificates', {
        certificateIds: [certificate.id],
        paused: true,
      });
    }
  }
  await app.syncNow();
  return certificatesByHost;
}

/** Like seedSampleCertificates for AGENCY_ENTRIES, with their slots and PRO. */
export async function seedAgencyCertificates(app) {
  await app.grantProduct('slots_500');
  await app.grantProduct('pro');
  const entries = AGENCY_ENTRIES.map(({ scenario, ...entry }) => {
    setStandInHost(entry.host, scenario);
    return entry;
  });
  await app.callFunction('importBatch', { entries });
  const certificates = await waitUntil(async () => {
    const response = await app.callFunction('listCertificates');
    const isChecked = ({ status }) => status !== 'pending';
    return response.certificates.every(isChecked) && response.certificates;
  });
  await app.syncNow();
  return Object.fromEntries(
    certificates.map(certificate => [certificate.host, certificate]),
  );
}
