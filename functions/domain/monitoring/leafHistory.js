import {
  getAffectedEntries,
  isInvalidFinding,
  listDistinct,
} from '../diagnosis/index.js';
import { updateCheckState } from './checkState.js';

/** Remembers the leaf that a check obtained, and the leaf that it replaced. */
export function recordServedLeaf(certificate, nowMs) {
  const { sha256, notAfter, findings } = certificate;
  const { servedLeaf, replacedLeaf } = certificate.checkState;
  const faults = findings.filter(isInvalidFinding);
  const dueSha256s = listDistinct(
    getAffectedEntries('renewalDue', certificate),
    'sha256',
  );
  const isReplaced = servedLeaf !== null && servedLeaf.sha256 !== sha256;
  return updateCheckState(certificate, {
    servedLeaf: { sha256, notAfter, faults, dueSha256s },
    replacedLeaf: isReplaced
      ? { ...servedLeaf, replacedAt: nowMs }
      : replacedLeaf,
  });
}

/**
 * Returns whether every reachable address serves a successor of oldLeaf: a new
 * sha256, a later notAfter and no trust or name fault that oldLeaf did not have.
 */
export function isLeafRenewed(certificate, oldLeaf) {
  if (['pending', 'error', 'expired'].includes(certificate.status)) {
    return false;
  }
  const { servedLeaf } = certificate.checkState;
  const { dueSha256s = [oldLeaf.sha256] } = oldLeaf;
  const reachableAddresses = certificate.addresses.filter(
    address => address.sha256 !== null,
  );
  return (
    [servedLeaf, ...reachableAddresses].every(
      ({ sha256, notAfter }) =>
        !dueSha256s.includes(sha256) && notAfter > oldLeaf.notAfter,
    ) && servedLeaf.faults.every(code => oldLeaf.faults.includes(code))
  );
}
