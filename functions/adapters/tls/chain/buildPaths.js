import { isSelfSigned, namesIssuer } from './issuers.js';

// Mutually cross-signed certificates form exponentially many paths.
const MAX_PATH_COUNT = 16;

/**
 * Returns the candidate paths from leaf through servedIssuers. Each ends at a
 * trusted certificate, a self-signed one, or one whose issuer is missing.
 */
export function buildPaths(leaf, servedIssuers, trustStore) {
  const paths = [];

  function findNextIssuers(path) {
    const lastCertificate = path.at(-1);
    if (
      trustStore.hasCertificate(lastCertificate) ||
      isSelfSigned(lastCertificate)
    ) {
      return [];
    }
    return [
      ...trustStore.findIssuers(lastCertificate),
      ...servedIssuers.filter(
        issuer =>
          !path.includes(issuer) &&
          !trustStore.hasCertificate(issuer) &&
          namesIssuer(lastCertificate, issuer),
      ),
    ];
  }

  function extendPath(path) {
    const issuers = findNextIssuers(path);
    if (issuers.length === 0) {
      paths.push(path);
    }
    for (const issuer of issuers) {
      if (paths.length < MAX_PATH_COUNT) {
        extendPath([...path, issuer]);
      }
    }
  }

  extendPath([leaf]);
  return paths;
}

/**
 * Returns an ordered chain up to its first trusted issuer, which drops any
 * cross-signs after it, or null when it has no trusted issuer.
 */
export function truncateAtAnchor(chain, trustStore) {
  for (const [index, x509Certificate] of chain.entries()) {
    const anchor = trustStore.findAnchor(x509Certificate);
    if (anchor && !trustStore.hasCertificate(x509Certificate)) {
      return [...chain.slice(0, index + 1), anchor];
    }
  }
  return null;
}
