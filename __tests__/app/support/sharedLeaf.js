import { buildCertificate } from './records.js';

/** Returns site0.example.com and further hosts that serve one wildcard leaf. */
export function buildSharedCertificates(hostCount, fields) {
  return Array.from({ length: hostCount }, (_, index) =>
    buildCertificate({
      host: `site${index}.example.com`,
      leafName: '*.example.com',
      daysLeft: 7,
      ...fields,
    }),
  );
}

/** Returns certificate after a check that found a leaf with 90 days left. */
export function toRenewedCertificate({
  id,
  host,
  leafName,
  sha256: previousSha256,
}) {
  const sha256 = 'renewed-leaf';
  return buildCertificate({
    id,
    host,
    leafName,
    daysLeft: 90,
    sha256,
    previousSha256,
    addresses: [{ sha256 }],
  });
}
