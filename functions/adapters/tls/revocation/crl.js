import * as asn1X509 from '@peculiar/asn1-x509';

import {
  getCryptoObjects,
  parseAsn1,
  parseCertificate,
} from '../certificates/decode.js';
import { getAlgorithms } from '../certificates/algorithms.js';
import {
  findExtension,
  getCrlUrls,
  getExtensions,
  listDistributionUrls,
} from '../certificates/extensions.js';
import { scanCrl } from './crlScan.js';

// The largest known CRL of a public authority has 36 MB.
const MAX_CRL_BYTE_COUNT = 64 * 1024 * 1024;

/**
 * Returns {thisUpdate, nextUpdate, revocation} for x509Certificate from the CRL
 * at url, or null when that CRL is unavailable, unverified or out of scope.
 */
export async function fetchCrlAnswer(
  { url, x509Certificate, issuer },
  { fetchResource },
) {
  const crl = await fetchResource({
    // A root and its cross-signed copies share their CRL.
    cacheKey: `crl ${getAlgorithms(issuer).publicKeySha256} ${issuer.normalizedSubject} ${url}`,
    url,
    maxByteCount: MAX_CRL_BYTE_COUNT,
    readBody: chunks => readCrl(chunks, issuer),
    getCacheSize: ({ indexByteCount }) => indexByteCount,
  });
  if (!crl || !isInScope(x509Certificate, crl.scope)) {
    return null;
  }
  const revocation = crl.findRevocation(x509Certificate.serial);
  if (!revocation && crl.scope.onlySomeReasons) {
    return null;
  }
  const { thisUpdate, nextUpdate } = crl;
  return { thisUpdate, nextUpdate, revocation };
}

/** Returns null unless chunks hold a complete CRL that issuer has signed. */
async function readCrl(chunks, issuer) {
  const scan = await scanCrl(chunks, getCryptoObjects(issuer).publicKey);
  if (!scan) {
    return null;
  }
  const header = parseAsn1(scan.headerBytes, asn1X509.TBSCertList);
  const { crlExtensions = [] } = header;
  if (
    !canSignCrl(issuer, header.issuer) ||
    crlExtensions.some(isUnsupportedExtension)
  ) {
    return null;
  }
  return {
    thisUpdate: header.thisUpdate.getTime().getTime(),
    nextUpdate: header.nextUpdate?.getTime().getTime(),
    scope:
      findExtension(
        crlExtensions,
        asn1X509.id_ce_issuingDistributionPoint,
        asn1X509.IssuingDistributionPoint,
      ) ?? {},
    findRevocation: scan.findRevocation,
    indexByteCount: scan.indexByteCount,
  };
}

function canSignCrl(issuer, crlIssuerName) {
  const { keyUsages } = getExtensions(issuer);
  const { subject } = parseCertificate(issuer.der).tbsCertificate;
  return (
    formatName(subject) === formatName(crlIssuerName) &&
    (!keyUsages || keyUsages.includes('crlSign'))
  );
}

function formatName(name) {
  return Array.from(name, ([{ type, value }]) => `${type}=${value}`)
    .join()
    .toLowerCase();
}

/** A delta CRL lists only the changes since another CRL. */
function isUnsupportedExtension({ extnID, critical }) {
  return (
    extnID === asn1X509.id_ce_deltaCRLIndicator ||
    (critical && extnID !== asn1X509.id_ce_issuingDistributionPoint)
  );
}

/** scope is the issuing distribution point of RFC 5280, section 5.2.5. */
function isInScope(x509Certificate, scope) {
  const isOtherPartition =
    scope.distributionPoint &&
    !listDistributionUrls(scope.distributionPoint).some(url =>
      getCrlUrls(x509Certificate).includes(url),
    );
  const isOtherKind = x509Certificate.isAuthority
    ? scope.onlyContainsUserCerts
    : scope.onlyContainsCACerts;
  return !(
    isOtherPartition ||
    isOtherKind ||
    scope.onlyContainsAttributeCerts ||
    scope.indirectCRL
  );
}
