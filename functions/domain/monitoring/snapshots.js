import { deriveUuid } from '../ids.js';
import { createRecord, SNAPSHOT_DEFAULTS } from '../records/index.js';
import { mergeHistoryEntries, updateCheckState } from './checkState.js';

/** variantIndex is above 0 for a further chain or cipher of the same leaf. */
function getSnapshotId(certificateId, sha256, variantIndex) {
  const suffix = variantIndex > 0 ? [variantIndex] : [];
  return deriveUuid('snapshot', certificateId, sha256, ...suffix);
}

/** Returns false for a further snapshot of a leaf that already has one. */
export function isPrimarySnapshot({ id, certificateId, sha256 }) {
  return id === getSnapshotId(certificateId, sha256, 0);
}

/** Covers the fields of a snapshot that can change under the same leaf. */
function getSnapshotDigest({ tlsVersion, cipher, chain, findingDetails }) {
  const chainItems = chain.map(item => [item.role, item.sha256, item.findings]);
  return deriveUuid(tlsVersion, cipher, chainItems, findingDetails);
}

/** Returns one {id, digest, served} per handshake; equal ones share an id. */
function identifySnapshots(certificateId, handshakes) {
  const digestsByLeaf = new Map();
  return handshakes.map(({ servedLeaf }) => {
    const digest = getSnapshotDigest(servedLeaf);
    const digests = digestsByLeaf.get(servedLeaf.sha256) ?? new Set();
    digestsByLeaf.set(servedLeaf.sha256, digests.add(digest));
    const variantIndex = [...digests].indexOf(digest);
    return {
      id: getSnapshotId(certificateId, servedLeaf.sha256, variantIndex),
      digest,
      servedLeaf,
    };
  });
}

/** Returns the next storedSnapshots entry, and the snapshot unless it is current. */
function updateSnapshot(
  { id, digest, servedLeaf },
  { certificate, getReplacedSha256s, nowMs },
) {
  const storedEntry = certificate.checkState.storedSnapshots.find(
    entry => entry.id === id,
  );
  const unusedCertificates = servedLeaf.unusedCertificates ?? [];
  const unusedDigest = unusedCertificates
    .map(({ sha256 }) => sha256.slice(0, 16))
    .join();
  // unusedCertificates is null when the check did not read them.
  const areUnusedCurrent =
    servedLeaf.unusedCertificates === null ||
    storedEntry?.unusedDigest === unusedDigest;
  const { firstSeenAt, replacedSha256s: storedSha256s = null } =
    storedEntry ?? {
      firstSeenAt: nowMs,
      replacedSha256s: [],
    };
  // A leaf that appeared beside another one can replace it later.
  const replacedSha256s =
    storedSha256s?.length === 0
      ? getReplacedSha256s(servedLeaf.sha256)
      : storedSha256s;
  if (
    storedEntry?.digest === digest &&
    areUnusedCurrent &&
    replacedSha256s?.length === storedSha256s?.length
  ) {
    return { entry: storedEntry, snapshot: null };
  }

  return {
    entry: { id, digest, unusedDigest, firstSeenAt, replacedSha256s },
    snapshot: createRecord(SNAPSHOT_DEFAULTS, {
      ...servedLeaf,
      id,
      certificateId: certificate.id,
      checkedAt: nowMs,
      firstSeenAt,
      replacedSha256s,
      unusedCertificates,
    }),
  };
}

/**
 * Returns {certificate, snapshots, snapshotIds} for successful handshakes, worst
 * first. snapshotIds has one id per handshake. snapshots has only those that
 * differ from the stored ones, which the digests in checkState tell without a
 * read. getReplacedSha256s(sha256) gives the predecessors of a leaf.
 */
export function recordSnapshots({
  certificate,
  handshakes,
  getReplacedSha256s,
  nowMs,
}) {
  const identities = identifySnapshots(certificate.id, handshakes);
  const snapshotIds = identities.map(({ id }) => id);
  const updates = identities
    .filter(({ id }, index) => snapshotIds.indexOf(id) === index)
    .map(identity =>
      updateSnapshot(identity, { certificate, getReplacedSha256s, nowMs }),
    );
  const storedSnapshots = mergeHistoryEntries(
    certificate.checkState.storedSnapshots,
    updates.map(({ entry }) => entry),
    ({ id }) => id,
  );
  return {
    certificate: updateCheckState(
      { ...certificate, currentSnapshotId: snapshotIds[0] },
      { storedSnapshots },
    ),
    snapshots: updates.flatMap(({ snapshot }) => snapshot ?? []),
    snapshotIds,
  };
}
