import { FINDINGS, isInvalidFinding } from '@certleaf/domain';

import { attachStoredAlgorithms } from '../certificates/algorithms.js';
import { getExtensions } from '../certificates/extensions.js';
import { readFields, readIssuerFields } from '../certificates/fields.js';
import { buildPaths, truncateAtAnchor } from './buildPaths.js';
import { evaluatePath } from './evaluatePath.js';
import { getTrustFindings } from './trustFindings.js';

const DATE_ERROR_CODES = ['CERT_HAS_EXPIRED', 'CERT_NOT_YET_VALID'];
// Bounds the CPU time that one server can demand of a path search.
const MAX_SEARCHED_CERTIFICATE_COUNT = 32;

/** Returns the best evaluated path (see evaluatePath) that peer offers. */
export function selectPath({ tlsSocket, acceptedChain }, check) {
  const path = acceptedChain && evaluateAcceptedChain(acceptedChain, check);
  return path ?? searchPaths(tlsSocket, check);
}

/**
 * Evaluates a chain that OpenSSL verified, without repeating that work. Returns
 * null when other served certificates could form a better path.
 */
function evaluateAcceptedChain(acceptedChain, check) {
  const [leaf, ...issuers] = listLinkedCertificates(acceptedChain);
  const chain = [
    attachStoredAlgorithms(readFields(leaf), check.record),
    ...issuers.map(readIssuerFields),
  ];
  const x509Certificates = truncateAtAnchor(chain, check.trustStore);
  if (x509Certificates === null) {
    return null;
  }
  const path = evaluatePath(x509Certificates, [], check);
  const [, ...issuerItems] = path.items;
  // OpenSSL does not notice an excluded host that a wildcard SAN covers.
  const isHealthy = issuerItems.every(
    ({ x509Certificate, findings }) =>
      findings.length === 0 &&
      getExtensions(x509Certificate).allowsHost(check.host),
  );
  return isHealthy ? path : null;
}

/** Validates each path through the served certificates, in any order. */
function searchPaths(tlsSocket, check) {
  const [leaf, ...servedIssuers] = readServedCertificates(tlsSocket);
  const paths = buildPaths(leaf, servedIssuers, check.trustStore).map(
    x509Certificates => {
      const trustFindings = x509Certificates.map((_certificate, index) =>
        getTrustFindings(x509Certificates, index, check),
      );
      if (hasTrustError(tlsSocket) && trustFindings.flat().length === 0) {
        trustFindings[0].push('chainRejected');
      }
      return evaluatePath(x509Certificates, trustFindings, check);
    },
  );
  return paths.sort(comparePaths)[0];
}

// getPeerX509Certificate() is the only way to read every served certificate,
// but it leaks memory and works once per socket, so healthy chains avoid it.
function readServedCertificates(tlsSocket) {
  const served = listLinkedCertificates(tlsSocket.getPeerX509Certificate());
  const distinct = new Map(
    served.map(nodeCertificate => [
      nodeCertificate.fingerprint256,
      nodeCertificate,
    ]),
  );
  return [...distinct.values()]
    .slice(0, MAX_SEARCHED_CERTIFICATE_COUNT)
    .filter(hasReadableKey)
    .map(nodeCertificate => readFields(nodeCertificate.toLegacyObject()));
}

// On Node 24, toLegacyObject() crashes the process when the key is unreadable.
// Such a certificate can be neither the leaf nor an issuer.
function hasReadableKey(nodeCertificate) {
  try {
    return Boolean(nodeCertificate.publicKey);
  } catch {
    return false;
  }
}

/** Follows issuerCertificate, which in a root refers to the root itself. */
function listLinkedCertificates(first) {
  const x509Certificates = [];
  let current = first;
  while (current && !x509Certificates.includes(current)) {
    x509Certificates.push(current);
    current = current.issuerCertificate;
  }
  return x509Certificates;
}

function hasTrustError({ authorizationError }) {
  return (
    Boolean(authorizationError) &&
    !DATE_ERROR_CODES.includes(authorizationError)
  );
}

function comparePaths(left, right) {
  const compareCounts = codes =>
    countFindings(left, codes) - countFindings(right, codes);
  return (
    compareCounts(['invalidSignature']) ||
    compareCounts(['unknownRoot']) ||
    compareCounts(FINDINGS.filter(isInvalidFinding)) ||
    right.firstToExpire.notAfter - left.firstToExpire.notAfter ||
    left.items.length - right.items.length
  );
}

function countFindings(path, codes) {
  return path.items
    .flatMap(item => item.findings)
    .filter(finding => codes.includes(finding)).length;
}
