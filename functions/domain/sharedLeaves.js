import { formatCount } from './text.js';

/**
 * Returns a value that is equal for the certificates, or the events, whose
 * hosts serve one leaf with one expiry. A record without a leaf shares none.
 */
export function getLeafKey({ id, sha256, expiresAt }) {
  return sha256 === null ? id : `${sha256}-${expiresAt}`;
}

/**
 * Returns the display name of the leaf that records share, a wildcard name if
 * one has it. A record from release 1.0.0 has no leafName.
 */
export function getSharedLeafName(records) {
  const leafNames = records.flatMap(({ leafName }) => leafName ?? []);
  return (
    leafNames.find(leafName => leafName.startsWith('*.')) ??
    leafNames[0] ??
    records[0].host
  );
}

/** Returns "40 hosts", or "3 of 40 hosts left" once some no longer have the problem. */
export function formatHostCount(hostCount, totalCount = hostCount) {
  const totalText = formatCount(totalCount, 'host');
  return hostCount < totalCount
    ? `${hostCount} of ${totalText} left`
    : totalText;
}
