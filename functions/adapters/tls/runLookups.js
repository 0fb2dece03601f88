import { findCaaConflict } from './caaRecords.js';
import { findMissingIssuers } from './chain/missingIssuers.js';
import { waitWithTimeout } from './deadline.js';
import { checkRevocation } from './revocation/checkRevocation.js';

/**
 * Returns what the URLs in the certificates of peer and DNS add to a handshake:
 * - provenFindings, {sha256, code, details} for certificates on the path. What
 *   an earlier check proved stands while a download fails.
 * - notRevokedAsOf, as checkRevocation returns it.
 * - caaConflict, the details of caaForbidsIssuer, or null.
 */
export async function runLookups(peer, check) {
  const { maxWaitMs, maxDurationMs } = check.lookupLimits;
  const endMs = Math.min(
    performance.now() + maxWaitMs,
    check.monotonicStartMs + maxDurationMs,
  );
  const waitForLookup = promise =>
    waitWithTimeout(promise, endMs - performance.now());

  /** Resolves to the decoded response, or to null after any failure. */
  function fetchResource(request) {
    const download = check.getDownload(request, check);
    return download.pendingValue
      ? waitForLookup(download.pendingValue)
      : download.value;
  }

  const context = { ...check, fetchResource, waitForLookup };
  const x509Certificates = peer.path.items.map(item => item.x509Certificate);
  const [revocation, chainFindings, caaConflict] = await Promise.all([
    checkRevocation(x509Certificates, context),
    findMissingIssuers(x509Certificates.at(-1), context),
    findCaaConflict(peer.leaf, context),
  ]);
  return {
    provenFindings: [...revocation.provenFindings, ...chainFindings],
    notRevokedAsOf: revocation.notRevokedAsOf,
    caaConflict,
  };
}
