import { getOutdatedAddresses } from '../diagnosis/index.js';

export const MISSED_RENEWAL_HINT =
  'The certificate has already been renewed on another host, so install the new one and reload the server.';

/**
 * Returns the Set of the ids of those certificates that still serve a leaf which
 * another one has renewed under the same name. A certificate that has the new
 * leaf on some addresses is omitted, because its own hint names the others.
 */
export function findMissedRenewalIds(certificates) {
  const renewedLeafKeys = new Set(
    certificates
      .filter(({ previousSha256 }) => previousSha256 !== null)
      .map(({ previousSha256, leafName }) => `${previousSha256} ${leafName}`),
  );
  const missedCertificates = certificates.filter(
    certificate =>
      renewedLeafKeys.has(`${certificate.sha256} ${certificate.leafName}`) &&
      getOutdatedAddresses(certificate).length === 0,
  );
  return new Set(missedCertificates.map(({ id }) => id));
}
