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

/** addCertificate requests; scenario is what the host's stand-in server does. */
export const SAMPLE_ENTRIES = [
  { host: 'old.example.com', scenario: { daysLeft: -3 } },
  { host: 'shop.example.com', label: 'Storefront', scenario: { daysLeft: 5 } },
  { host: 'blog.example.net', scenario: { daysLeft: 21 } },
  { host: 'mail.example.net', port: 993, scenario: { failure: 'connection' } },
  {
    host: 'api.example.org',
    port: 8443,
    label: 'Public API',
    scenario: { daysLeft: 61, omitsIntermediate: true },
  },
  { host: 'example.org', label: 'Marketing website' },
  { host: 'docs.example.org' },
  { host: 'cdn.example.net' },
  { host: 'status.example.com', label: 'Status page' },
  { host: 'beta.example.org', isPausedAfterCheck: true },
  { host: 'customer-portal.staging.eu-west-1.example.com' },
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
