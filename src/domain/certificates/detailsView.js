import { getSanMatch } from '@certleaf/domain';

import { joinParts } from '../format.js';

const NAME_KIND_ORDER = ['exact', 'wildcard', null];

/**
 * Returns [{ name, kind }] for the alternative names of a snapshot, those that
 * cover host first. kind is 'exact', 'wildcard', null, 'email' or 'uri'.
 */
export function listAlternativeNames(host, { sans, emailSans, uriSans }) {
  const hostNames = sans
    .map(name => ({ name, kind: getSanMatch(host, name) }))
    .sort(
      (first, second) =>
        NAME_KIND_ORDER.indexOf(first.kind) -
        NAME_KIND_ORDER.indexOf(second.kind),
    );
  return [
    ...hostNames,
    ...emailSans.map(name => ({ name, kind: 'email' })),
    ...uriSans.map(name => ({ name, kind: 'uri' })),
  ];
}

/** Returns whether expiresAt has passed since the last check. */
export function isExpiryUnverified({ daysLeft, lastCheckedAt, expiresAt }) {
  return daysLeft < 0 && lastCheckedAt <= expiresAt;
}

/** Returns whether the server may no longer send the certificate that is shown. */
export function isLastKnown(certificateView) {
  const { status, paused } = certificateView;
  return status === 'error' || paused || isExpiryUnverified(certificateView);
}

/** Returns the title of the current chain, which names its sender among several. */
export function getChainTitle(certificateView) {
  const { addresses, currentSnapshotId } = certificateView;
  if (isLastKnown(certificateView)) {
    return 'Last known trust chain';
  }
  const currentEntry = addresses.find(
    ({ snapshotId }) => snapshotId === currentSnapshotId,
  );
  const otherEntries = addresses.filter(
    ({ snapshotId }) => snapshotId && snapshotId !== currentSnapshotId,
  );
  if (otherEntries.length === 0) {
    return 'Trust chain';
  }
  const { address, keyType } = currentEntry;
  return joinParts([
    'Trust chain',
    otherEntries.some(entry => entry.address === address) && keyType,
    otherEntries.some(entry => entry.address !== address) && address,
  ]);
}
