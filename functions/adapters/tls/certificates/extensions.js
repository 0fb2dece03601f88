import * as x509 from '@peculiar/asn1-x509';

import { createCachedDecoder, parseAsn1, parseCertificate } from './decode.js';
import { createHostFilter } from './nameConstraints.js';

const NETSCAPE_CERT_TYPE_OID = '2.16.840.1.113730.1.1';
const KNOWN_CRITICAL_OIDS = [
  x509.id_ce_basicConstraints,
  x509.id_ce_certificatePolicies,
  x509.id_ce_cRLDistributionPoints,
  x509.id_ce_extKeyUsage,
  x509.id_ce_inhibitAnyPolicy,
  x509.id_ce_keyUsage,
  x509.id_ce_nameConstraints,
  x509.id_ce_policyConstraints,
  x509.id_ce_policyMappings,
  x509.id_ce_subjectAltName,
  NETSCAPE_CERT_TYPE_OID,
];

/** Returns the extensions that path validation reads; absent ones are null. */
export const getExtensions = createCachedDecoder(({ der }) => {
  const extensions = [
    ...(parseCertificate(der).tbsCertificate.extensions ?? []),
  ];

  function parseExtension(oid, schema) {
    const extension = extensions.find(({ extnID }) => extnID === oid);
    return extension ? parseAsn1(extension.extnValue.buffer, schema) : null;
  }

  return {
    basicConstraints: parseExtension(
      x509.id_ce_basicConstraints,
      x509.BasicConstraints,
    ),
    keyUsages:
      parseExtension(x509.id_ce_keyUsage, x509.KeyUsage)?.toJSON() ?? null,
    extendedKeyUsages: parseExtension(
      x509.id_ce_extKeyUsage,
      x509.ExtendedKeyUsage,
    ),
    allowsHost: createHostFilter(
      parseExtension(x509.id_ce_nameConstraints, x509.NameConstraints) ?? {},
    ),
    subjectKeyId: formatKeyId(
      parseExtension(
        x509.id_ce_subjectKeyIdentifier,
        x509.SubjectKeyIdentifier,
      ),
    ),
    authorityKeyId: formatKeyId(
      parseExtension(
        x509.id_ce_authorityKeyIdentifier,
        x509.AuthorityKeyIdentifier,
      )?.keyIdentifier,
    ),
    hasUnknownCriticalExtension: extensions.some(
      ({ critical, extnID }) =>
        critical && !KNOWN_CRITICAL_OIDS.includes(extnID),
    ),
  };
});

function formatKeyId(keyIdentifier) {
  return keyIdentifier
    ? Buffer.from(keyIdentifier.buffer).toString('hex')
    : null;
}
