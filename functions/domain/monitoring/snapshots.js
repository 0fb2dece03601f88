import { deriveUuid } from '../ids.js';
import { createRecord, SNAPSHOT_DEFAULTS } from '../records/index.js';
import { appendHistoryEntry, updateCheckState } from './checkState.js';

/** Covers the fields of a snapshot that can change under the same leaf. */
function getSnapshotDigest({ tlsVersion, cipher, chain }) {
  const chainItems = chain.map(item => [item.role, item.sha256, item.findings]);
  return deriveUuid(tlsVersion, cipher, chainItems);
}

/**
 * Points certificate at the snapshot of the served leaf. The returned snapshot
 * is null when the stored one is current, which the digests in checkState tell
 * without a read.
 */
export function recordSnapshot(certificate, served, nowMs) {
  const id = deriveUuid('snapshot', certificate.id, served.sha256);
  const digest = getSnapshotDigest(served);
  const { storedSnapshots } = certificate.checkState;
  const stored = storedSnapshots.find(entry => entry.id === id);
  const updated = { ...certificate, currentSnapshotId: id };
  if (stored?.digest === digest) {
    return { certificate: updated, snapshot: null };
  }

  const firstSeenAt = stored?.firstSeenAt ?? nowMs;
  return {
    certificate: updateCheckState(updated, {
      storedSnapshots: appendHistoryEntry(
        storedSnapshots.filter(entry => entry !== stored),
        { id, digest, firstSeenAt },
      ),
    }),
    snapshot: createRecord(SNAPSHOT_DEFAULTS, {
      ...served,
      id,
      certificateId: certificate.id,
      checkedAt: nowMs,
      firstSeenAt,
    }),
  };
}
