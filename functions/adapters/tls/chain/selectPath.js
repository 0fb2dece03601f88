import { isInvalidFinding } from '@certleaf/domain';

import { getExtensions } from '../certificates/extensions.js';
import { buildPaths, truncateAtAnchor } from './buildPaths.js';
import { readLinkedCertificates } from './chainReader.js';
import { evaluatePath } from './evaluatePath.js';
import { getTrustFindings } from './trustFindings.js';

// The path search judges dates and anchors itself. OpenSSL follows only the
// first served issuer, where browsers also try the others.
const REEVALUATED_ERROR_CODES = [
  'CERT_HAS_EXPIRED',
  'CERT_NOT_YET_VALID',
  'SELF_SIGNED_CERT_IN_CHAIN',
  'UNABLE_TO_GET_ISSUER_CERT_LOCALLY',
];

/**
 * Returns the best evaluated path (see evaluatePath) of a TLS session, with
 * servedCertificates, which is null when they were not all read.
 */
export function selectPath(session, check) {
  const path = session.acceptedChain && evaluateAcceptedChain(session, check);
  if (!path) {
    return searchPaths(session, check);
  }
  const isUnchanged =
    !check.isOnDemand && path.items[0].x509Certificate.knownLeaf;
  return {
    ...path,
    servedCertificates: isUnchanged
      ? null
      : check.chainReader.readServedCertificates(session, 'display'),
  };
}

/**
 * Returns leaf with knownLeaf, what the last check decoded of the same leaf.
 * Decoding costs more than the handshake.
 */
function attachKnownLeaf(leaf, { certificate }) {
  const { knownLeaves } = certificate.checkState;
  return {
    ...leaf,
    // A leaf that only release 1.0.0 has seen lacks the decoded fields.
    knownLeaf: knownLeaves.find(
      ({ sha256, crlUrls }) => sha256 === leaf.sha256 && crlUrls,
    ),
  };
}

/**
 * Evaluates a chain that OpenSSL verified, without repeating that work. Returns
 * null when other served certificates could form a better path.
 */
function evaluateAcceptedChain(session, check) {
  const [leaf, ...issuers] = readLinkedCertificates(session);
  const x509Certificates = truncateAtAnchor(
    [attachKnownLeaf(leaf, check), ...issuers],
    check.trustStore,
  );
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
function searchPaths(session, check) {
  const { tlsSocket } = session;
  const servedCertificates = check.chainReader.readServedCertificates(
    session,
    'search',
  );
  // The linked certificates alone could make an accepted chain look incomplete.
  if (servedCertificates === null && tlsSocket.authorized) {
    throw new Error(
      `leak limit reached before reading the chain of ${check.host}`,
    );
  }
  const [leaf, ...issuers] =
    servedCertificates ?? readLinkedCertificates(session);

  const paths = buildPaths(
    attachKnownLeaf(leaf, check),
    issuers,
    check.trustStore,
  ).map(x509Certificates => {
    const trustFindings = x509Certificates.map((_certificate, index) =>
      getTrustFindings(x509Certificates, index, check),
    );
    if (hasTrustError(tlsSocket) && trustFindings.flat().length === 0) {
      trustFindings[0].push('chainRejected');
    }
    return evaluatePath(x509Certificates, trustFindings, check);
  });
  return { ...paths.sort(comparePaths)[0], servedCertificates };
}

function hasTrustError({ authorizationError }) {
  return (
    Boolean(authorizationError) &&
    !REEVALUATED_ERROR_CODES.includes(authorizationError)
  );
}

function comparePaths(left, right) {
  const compareCounts = isCounted =>
    countFindings(left, isCounted) - countFindings(right, isCounted);
  return (
    compareCounts(code => code === 'invalidSignature') ||
    compareCounts(code => code === 'unknownRoot') ||
    compareCounts(isInvalidFinding) ||
    right.firstToExpire.notAfter - left.firstToExpire.notAfter ||
    left.items.length - right.items.length
  );
}

function countFindings(path, isCounted) {
  return path.items.flatMap(item => item.findings).filter(isCounted).length;
}
