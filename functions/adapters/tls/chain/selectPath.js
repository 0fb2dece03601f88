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
 * Returns the chain of a handshake, or null when its served certificates are
 * needed and this process cannot list them:
 * - verifiedPath, the evaluated path when it needs no search, or else null.
 * - servedCertificates, null for an unchanged, healthy leaf in a job.
 * - authorizationError, the code of OpenSSL's verdict.
 */
export function readChain(tlsSocket, verifiedChain, check) {
  const { authorizationError } = tlsSocket;
  const verifiedPath =
    verifiedChain && evaluateVerifiedChain(verifiedChain, check);
  if (!check.isOnDemand && verifiedPath?.items[0].x509Certificate.knownLeaf) {
    return { verifiedPath, servedCertificates: null, authorizationError };
  }
  const servedCertificates = check.readServedCertificates(tlsSocket);
  return (
    servedCertificates && {
      verifiedPath,
      servedCertificates,
      authorizationError,
    }
  );
}

/** Returns the best evaluated path of chain, with its servedCertificates. */
export function selectPath(chain, check) {
  return {
    ...(chain.verifiedPath ?? searchPaths(chain, check)),
    servedCertificates: chain.servedCertificates,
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
function evaluateVerifiedChain(verifiedChain, check) {
  const [leaf, ...issuers] = readLinkedCertificates(verifiedChain);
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
function searchPaths({ servedCertificates, authorizationError }, check) {
  const [leaf, ...issuers] = servedCertificates;
  const paths = buildPaths(
    attachKnownLeaf(leaf, check),
    issuers,
    check.trustStore,
  ).map(x509Certificates => {
    const trustFindings = x509Certificates.map((_certificate, index) =>
      getTrustFindings(x509Certificates, index, check),
    );
    if (isTrustError(authorizationError) && trustFindings.flat().length === 0) {
      trustFindings[0].push('chainRejected');
    }
    return evaluatePath(x509Certificates, trustFindings, check);
  });
  return paths.sort(comparePaths)[0];
}

function isTrustError(authorizationError) {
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
