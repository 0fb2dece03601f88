import { hasCheckFailed, isLeafServed } from '../diagnosis/index.js';
import { listDistinct } from '../listDistinct.js';
import { getFaults } from './certificateState.js';

// A watched leaf of release 1.0.0 has neither dueSha256s nor otherSha256s.
function getDueSha256s({ sha256, dueSha256s = [sha256] }) {
  return dueSha256s;
}

/** Returns whether watchedLeaf, or a leaf that is due with it, may still be served. */
export function isWatchedLeafServed(certificate, watchedLeaf) {
  return getDueSha256s(watchedLeaf).some(sha256 =>
    isLeafServed(sha256, certificate),
  );
}

/** Returns the leaf that expires first of those that succeed watchedLeaf. */
function findSuccessor({ checkState }, watchedLeaf) {
  const dueSha256s = getDueSha256s(watchedLeaf);
  const [successor] = checkState.knownLeaves
    .filter(
      ({ sha256, replacedSha256s }) =>
        !watchedLeaf.otherSha256s?.includes(sha256) ||
        replacedSha256s.some(replacedSha256 =>
          dueSha256s.includes(replacedSha256),
        ),
    )
    .sort((first, second) => first.notAfter - second.notAfter);
  return successor;
}

/**
 * Returns whether certificate is revoked, or has a fault that watchedLeaf did
 * not have. An open incident counts, unless a pause keeps it from closing.
 */
function hasNewFault(certificate, watchedLeaf, nowMs) {
  const incidents = certificate.paused ? [] : certificate.openIncidents;
  return [
    ...getFaults(certificate, nowMs),
    ...listDistinct(incidents, 'code'),
  ].some(code => code === 'revoked' || !watchedLeaf.faults.includes(code));
}

/**
 * Returns {outcome, newLeaf?} for watchedLeaf after the last check. outcome is:
 * - pending: it may still be served.
 * - faulty: it is gone, but there is a new fault.
 * - removed: it is gone with its server, and nothing succeeds it.
 * - replaced: newLeaf succeeds it, and does not last longer.
 * - renewed: newLeaf succeeds it, and lasts longer.
 */
export function getRenewalOutcome(certificate, watchedLeaf, nowMs) {
  if (
    hasCheckFailed(certificate) ||
    isWatchedLeafServed(certificate, watchedLeaf)
  ) {
    return { outcome: 'pending' };
  }
  if (hasNewFault(certificate, watchedLeaf, nowMs)) {
    return { outcome: 'faulty' };
  }
  const newLeaf = findSuccessor(certificate, watchedLeaf);
  if (!newLeaf) {
    return { outcome: 'removed' };
  }
  return {
    outcome: newLeaf.notAfter > watchedLeaf.notAfter ? 'renewed' : 'replaced',
    newLeaf,
  };
}
