import { FieldValue } from 'firebase-admin/firestore';

import { getInstallationRef, SUBCOLLECTION_IDS } from './references.js';
import { getTransfer } from './transferMarkers.js';
import { tryWrite, WRITE_CHUNK_SIZE } from './writes.js';

// A move is two writes, and both count toward the 10 MiB of a commit.
const PAGE_SIZE = WRITE_CHUNK_SIZE / 2;
const MAX_PAGE_BYTE_COUNT = 3 * 1024 * 1024;

/** Adds the moves that fit in one commit to batch, and returns their number. */
function writeMoves(batch, documents, targetCollectionRef) {
  let movedCount = 0;
  let byteCount = 0;
  while (movedCount < documents.length && byteCount < MAX_PAGE_BYTE_COUNT) {
    const document = documents[movedCount];
    const fields = document.data();
    batch.set(targetCollectionRef.doc(document.id), fields);
    batch.delete(document.ref, { lastUpdateTime: document.updateTime });
    movedCount += 1;
    byteCount += Buffer.byteLength(JSON.stringify(fields));
  }
  return movedCount;
}

/**
 * A page commits only if its documents and the target's marker are unchanged,
 * so a stalled call moves no stale copy, and nothing after the transfer's end.
 */
async function moveSubcollection(firestore, transfer, collectionId) {
  const sourceRef = getInstallationRef(firestore, transfer.sourceId);
  const targetRef = getInstallationRef(firestore, transfer.targetId);
  const pageQuery = sourceRef.collection(collectionId).limit(PAGE_SIZE);
  for (;;) {
    const targetDocument = await targetRef.get();
    const { docs } = await pageQuery.get();
    if (docs.length === 0 || getTransfer(targetDocument)?.id !== transfer.id) {
      return;
    }
    const batch = firestore.batch();
    const movedCount = writeMoves(
      batch,
      docs,
      targetRef.collection(collectionId),
    );
    batch.update(
      targetRef,
      { 'transfer.movedCount': FieldValue.increment(movedCount) },
      { lastUpdateTime: targetDocument.updateTime },
    );
    await tryWrite(batch.commit());
  }
}

/** Moves every document under the source, unchanged. Calls may overlap. */
export async function moveDocuments(firestore, transfer) {
  for (const collectionId of SUBCOLLECTION_IDS) {
    await moveSubcollection(firestore, transfer, collectionId);
  }
}

export async function countDocuments(firestore, installationId) {
  const installationRef = getInstallationRef(firestore, installationId);
  const aggregates = await Promise.all(
    SUBCOLLECTION_IDS.map(id => installationRef.collection(id).count().get()),
  );
  return aggregates.reduce((sum, aggregate) => sum + aggregate.data().count, 0);
}
