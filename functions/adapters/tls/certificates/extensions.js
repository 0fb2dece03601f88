import * as asn1X509 from '@peculiar/asn1-x509';

import { createCachedDecoder, parseAsn1, parseCertificate } from './decode.js';
import { selectHttpUrls } from './fields.js';
import { createHostFilter } from './nameConstraints.js';

const NETSCAPE_CERT_TYPE_OID = '2.16.840.1.113730.1.1';
const KNOWN_CRITICAL_OIDS = [
  asn1X509.id_ce_basicConstraints,
  asn1X509.id_ce_certificatePolicies,
  asn1X509.id_ce_cRLDistributionPoints,
  asn1X509.id_ce_extKeyUsage,
  asn1X509.id_ce_inhibitAnyPolicy,
  asn1X509.id_ce_keyUsage,
  asn1X509.id_ce_nameConstraints,
  asn1X509.id_ce_policyConstraints,
  asn1X509.id_ce_policyMappings,
  asn1X509.id_ce_subjectAltName,
  NETSCAPE_CERT_TYPE_OID,
];

/** Returns the value of the extension oid, parsed with schema, or null. */
export function findExtension(extensions, oid, schema) {
  const extension = extensions.find(({ extnID }) => extnID === oid);
  return extension ? parseAsn1(extension.extnValue.buffer, schema) : null;
}

/** Returns the extensions that path validation reads; absent ones are null. */
export const getExtensions = createCachedDecoder(({ der }) => {
  const extensions = [
    ...(parseCertificate(der).tbsCertificate.extensions ?? []),
  ];

  const parseExtension = (oid, schema) =>
    findExtension(extensions, oid, schema);

  return {
    basicConstraints: parseExtension(
      asn1X509.id_ce_basicConstraints,
      asn1X509.BasicConstraints,
    ),
    keyUsages:
      parseExtension(asn1X509.id_ce_keyUsage, asn1X509.KeyUsage)?.toJSON() ??
      null,
    extendedKeyUsages: parseExtension(
      asn1X509.id_ce_extKeyUsage,
      asn1X509.ExtendedKeyUsage,
    ),
    allowsHost: createHostFilter(
      parseExtension(
        asn1X509.id_ce_nameConstraints,
        asn1X509.NameConstraints,
      ) ?? {},
    ),
    subjectKeyId: formatKeyId(
      parseExtension(
        asn1X509.id_ce_subjectKeyIdentifier,
        asn1X509.SubjectKeyIdentifier,
      ),
    ),
    authorityKeyId: formatKeyId(
      parseExtension(
        asn1X509.id_ce_authorityKeyIdentifier,
        asn1X509.AuthorityKeyIdentifier,
      )?.keyIdentifier,
    ),
    crlUrls: listCrlUrls(
      parseExtension(
        asn1X509.id_ce_cRLDistributionPoints,
        asn1X509.CRLDistributionPoints,
      ) ?? [],
    ),
    hasUnknownCriticalExtension: extensions.some(
      ({ critical, extnID }) =>
        critical && !KNOWN_CRITICAL_OIDS.includes(extnID),
    ),
  };
});

export function getCrlUrls(x509Certificate) {
  return (x509Certificate.knownLeaf ?? getExtensions(x509Certificate)).crlUrls;
}

/** Skips CRLs that cover only some reasons or that another authority signs. */
function listCrlUrls(distributionPoints) {
  return selectHttpUrls(
    Array.from(distributionPoints)
      .filter(({ reasons, cRLIssuer }) => !reasons && !cRLIssuer)
      .flatMap(({ distributionPoint }) =>
        listDistributionUrls(distributionPoint),
      ),
  );
}

/** Returns the URLs in a DistributionPointName, which may be undefined. */
export function listDistributionUrls({ fullName = [] } = {}) {
  return fullName.map(name => name.uniformResourceIdentifier).filter(Boolean);
}

function formatKeyId(keyIdentifier) {
  return keyIdentifier
    ? Buffer.from(keyIdentifier.buffer).toString('hex')
    : null;
}
