import {
  areDueTogether,
  isInvalidFinding,
  isLeafServed,
} from '../diagnosis/index.js';
import { LIMITS } from '../limits.js';
import { listDistinct } from '../listDistinct.js';
import { updateCheckState } from './checkState.js';
import { listReplacedLeaves } from './knownLeaves.js';

/** Returns what a renewal watch needs to know about one of leaves. */
function createWatchedLeaf({ sha256, notAfter }, leaves, faults) {
  const isDue = leaf => areDueTogether(leaf, { notAfter });
  return {
    sha256,
    notAfter,
    // The trust and name faults, accepted or not, which a successor may keep.
    faults,
    // This leaf, and those that must be renewed together with it.
    dueSha256s: listDistinct(leaves.filter(isDue), 'sha256'),
    // The leaves beside it that have a renewal date of their own.
    otherSha256s: listDistinct(
      leaves.filter(leaf => !isDue(leaf)),
      'sha256',
    ),
  };
}

function recordReplacement(certificate, previousLeaves, nowMs) {
  const { knownLeaves, servedLeaf } = certificate.checkState;
  const replacedLeaves = listReplacedLeaves(previousLeaves, knownLeaves);
  if (replacedLeaves.length === 0) {
    return certificate;
  }
  const removedLeaf = replacedLeaves.find(
    ({ sha256 }) => !isLeafServed(sha256, certificate),
  );
  const replacementTimes = [...certificate.replacementTimes, nowMs].slice(
    -LIMITS.maxRecentCheckCount,
  );
  const replacedLeaf = removedLeaf
    ? {
        ...createWatchedLeaf(removedLeaf, previousLeaves, servedLeaf.faults),
        replacedAt: nowMs,
      }
    : null;
  return updateCheckState(
    { ...certificate, replacementTimes },
    { replacedLeaf },
  );
}

/** Remembers the leaf that expires first, and which of previousLeaves was replaced. */
export function recordLeafHistory(certificate, previousLeaves, nowMs) {
  return updateCheckState(
    recordReplacement(certificate, previousLeaves, nowMs),
    {
      servedLeaf: createWatchedLeaf(
        certificate,
        certificate.checkState.knownLeaves,
        certificate.findings.filter(isInvalidFinding),
      ),
    },
  );
}
