import { setStandInHost } from '../../servers/index.js';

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
