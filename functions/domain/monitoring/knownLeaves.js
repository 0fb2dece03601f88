import { isValidEntry, listDistinct } from '../diagnosis/index.js';
import { mergeHistoryEntries } from './checkState.js';

/**
 * Returns the knownLeaves of certificate. A record of release 1.0.0 has none,
 * so they are rebuilt from its addresses, or else from its one leaf.
 */
export function getPreviousLeaves({
  checkState,
  addresses,
  sha256,
  keyAlgorithm,
}) {
  if (checkState.knownLeaves.length > 0) {
    return checkState.knownLeaves;
  }
  return listDistinct([{ sha256 }, ...addresses], 'sha256')
    .filter(Boolean)
    .map(leafSha256 => ({
      sha256: leafSha256,
      keyAlgorithm,
      addresses: listDistinct(
        addresses.filter(entry => entry.sha256 === leafSha256),
        'address',
      ),
      replacedSha256s: [],
    }));
}

function shareAddress(leaf, otherLeaf) {
  return leaf.addresses.some(address => otherLeaf.addresses.includes(address));
}

/** Returns the knownLeaves entry of the leaf that all of handshakes obtained. */
function createKnownLeaf(handshakes, previousLeaves) {
  const [{ served, crlUrls }] = handshakes;
  const { sha256, keyAlgorithm } = served;
  const addresses = listDistinct(handshakes, 'address');
  const replacedLeaves = previousLeaves.filter(
    leaf =>
      leaf.sha256 !== sha256 &&
      leaf.keyAlgorithm === keyAlgorithm &&
      shareAddress(leaf, { addresses }),
  );
  return {
    sha256,
    addresses,
    // The leaves of the same key type from which an address went to this one.
    replacedSha256s: mergeHistoryEntries(
      previousLeaves.find(leaf => leaf.sha256 === sha256)?.replacedSha256s ??
        [],
      listDistinct(replacedLeaves, 'sha256'),
      String,
    ),
    // The prober reuses these fields instead of decoding the leaf again.
    keyAlgorithm,
    keyCurve: served.keyCurve,
    keyBits: served.keyBits,
    publicKeySha256: served.publicKeySha256,
    signatureAlgorithm: served.signatureAlgorithm,
    crlUrls,
  };
}

/**
 * Returns the next checkState.knownLeaves: each leaf that probeResult has, and
 * the last known leaves of the addresses that served none this time.
 */
export function getNextKnownLeaves(
  certificate,
  { handshakes, uncheckedAddresses },
) {
  const previousLeaves = getPreviousLeaves(certificate);
  const servedSha256s = new Set(
    handshakes.flatMap(({ served }) => served?.sha256 ?? []),
  );
  const silentAddresses = [
    ...listDistinct(
      handshakes.filter(({ served }) => !served),
      'address',
    ),
    ...uncheckedAddresses,
  ];
  return [
    ...Array.from(servedSha256s, sha256 =>
      createKnownLeaf(
        handshakes.filter(({ served }) => served?.sha256 === sha256),
        previousLeaves,
      ),
    ),
    ...certificate.checkState.knownLeaves.filter(
      leaf =>
        !servedSha256s.has(leaf.sha256) &&
        shareAddress(leaf, { addresses: silentAddresses }),
    ),
  ];
}

/**
 * Returns the SHA-256 of each leaf that the served leaf sha256 replaced. Without
 * a predecessor on its own addresses, a leaf that has just vanished without a
 * successor counts: the key type or the addresses can change with a renewal.
 */
export function getReplacedSha256s(sha256, previousLeaves, knownLeaves) {
  const servedLeaf = knownLeaves.find(leaf => leaf.sha256 === sha256);
  if (servedLeaf.replacedSha256s.length > 0) {
    return servedLeaf.replacedSha256s;
  }
  const isNew = previousLeaves.every(leaf => leaf.sha256 !== sha256);
  const accountedSha256s = knownLeaves.flatMap(leaf => [
    leaf.sha256,
    ...leaf.replacedSha256s,
  ]);
  return previousLeaves
    .filter(leaf => !accountedSha256s.includes(leaf.sha256))
    .filter(
      leaf =>
        leaf.keyAlgorithm === servedLeaf.keyAlgorithm ||
        (isNew && shareAddress(leaf, servedLeaf)),
    )
    .map(leaf => leaf.sha256);
}

/** Returns whether an address went from the leaf of entry to one in entries. */
export function isEntryOutdated(entry, entries, knownLeaves) {
  const successorSha256s = knownLeaves
    .filter(leaf => leaf.replacedSha256s.includes(entry.sha256))
    .map(leaf => leaf.sha256);
  return entries.some(
    otherEntry =>
      successorSha256s.includes(otherEntry.sha256) &&
      otherEntry.notAfter > entry.notAfter &&
      isValidEntry(otherEntry),
  );
}
