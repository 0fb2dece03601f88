import { isAddressUnverified } from '../diagnosis/index.js';
import { listDistinct } from '../listDistinct.js';
import { mergeHistoryEntries } from './checkState.js';

/**
 * Returns the knownLeaves of certificate. A record of release 1.0.0 has none,
 * so they are rebuilt from its addresses, or else from its one leaf.
 */
export function getPreviousLeaves(certificate) {
  const { checkState, addresses, keyAlgorithm } = certificate;
  if (checkState.knownLeaves.length > 0) {
    return checkState.knownLeaves;
  }
  const leaves = [certificate, ...addresses];
  return listDistinct(leaves, 'sha256')
    .filter(Boolean)
    .map(sha256 => {
      const hasLeaf = entry => entry.sha256 === sha256;
      return {
        sha256,
        notAfter: leaves.find(hasLeaf).notAfter,
        keyAlgorithm,
        addresses: listDistinct(addresses.filter(hasLeaf), 'address'),
        replacedSha256s: [],
      };
    });
}

function shareAddress(leaf, otherLeaf) {
  return leaf.addresses.some(address => otherLeaf.addresses.includes(address));
}

/** Returns the knownLeaves entry of the leaf that all of handshakes obtained. */
function createKnownLeaf(handshakes, previousLeaves) {
  const [{ servedLeaf, crlUrls }] = handshakes;
  const { sha256, notAfter, keyAlgorithm } = servedLeaf;
  const addresses = listDistinct(handshakes, 'address');
  const replacedLeaves = previousLeaves.filter(
    leaf =>
      leaf.sha256 !== sha256 &&
      leaf.keyAlgorithm === keyAlgorithm &&
      shareAddress(leaf, { addresses }),
  );
  return {
    sha256,
    notAfter,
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
    keyCurve: servedLeaf.keyCurve,
    keyBits: servedLeaf.keyBits,
    publicKeySha256: servedLeaf.publicKeySha256,
    signatureAlgorithm: servedLeaf.signatureAlgorithm,
    crlUrls,
  };
}

/** Returns the lastKnownLeaves of certificate, whose addresses are those of a new check. */
export function getLastKnownLeaves(certificate, previousLeaves) {
  return previousLeaves
    .map(({ sha256, addresses }) => ({
      sha256,
      addresses: addresses.filter(address =>
        isAddressUnverified(address, certificate),
      ),
    }))
    .filter(({ addresses }) => addresses.length > 0);
}

/**
 * Returns the next checkState.knownLeaves: the leaves of the successful
 * handshakes, and lastKnownLeaves.
 */
export function getNextKnownLeaves({
  previousLeaves,
  handshakes,
  lastKnownLeaves,
}) {
  const servedLeaves = handshakes.map(({ servedLeaf }) => servedLeaf);
  return listDistinct([...servedLeaves, ...lastKnownLeaves], 'sha256').map(
    sha256 => {
      const hasLeaf = leaf => leaf.sha256 === sha256;
      const leafHandshakes = handshakes.filter(({ servedLeaf }) =>
        hasLeaf(servedLeaf),
      );
      const leaf =
        leafHandshakes.length > 0
          ? createKnownLeaf(leafHandshakes, previousLeaves)
          : { ...previousLeaves.find(hasLeaf), addresses: [] };
      const unverifiedAddresses =
        lastKnownLeaves.find(hasLeaf)?.addresses ?? [];
      return {
        ...leaf,
        addresses: [...leaf.addresses, ...unverifiedAddresses],
      };
    },
  );
}

/**
 * Returns the previousLeaves that another leaf has replaced: on one of their
 * addresses, or on new addresses after they are gone from all.
 */
export function listReplacedLeaves(previousLeaves, knownLeaves) {
  const getAddresses = (leaves, { sha256 }) =>
    leaves.find(leaf => leaf.sha256 === sha256)?.addresses;
  const hasNewLeaf = knownLeaves.some(
    leaf => !getAddresses(previousLeaves, leaf),
  );
  const changedAddresses = knownLeaves.flatMap(leaf =>
    leaf.addresses.filter(
      address => !getAddresses(previousLeaves, leaf)?.includes(address),
    ),
  );
  return previousLeaves.filter(leaf => {
    const remainingAddresses = getAddresses(knownLeaves, leaf) ?? [];
    return (
      (hasNewLeaf && remainingAddresses.length === 0) ||
      leaf.addresses.some(
        address =>
          changedAddresses.includes(address) &&
          !remainingAddresses.includes(address),
      )
    );
  });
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

/** Returns whether an address went from the leaf of entry to one in validEntries. */
export function isEntryOutdated(entry, validEntries, knownLeaves) {
  const successorSha256s = knownLeaves
    .filter(leaf => leaf.replacedSha256s.includes(entry.sha256))
    .map(leaf => leaf.sha256);
  return validEntries.some(
    otherEntry =>
      successorSha256s.includes(otherEntry.sha256) &&
      otherEntry.notAfter > entry.notAfter,
  );
}
