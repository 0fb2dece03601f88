import { tryWrite, WRITE_CHUNK_SIZE } from './writes.js';

/** Replaces an installation's record while its subcollections are deleted. */
export const TOMBSTONE = { isTombstone: true };

export function isTombstone(installationDocument) {
  return installationDocument.get('isTombstone') === true;
}

/** Returns the number of documents deleted, which is 0 without a tombstone. */
async function deleteNextPage(collectionRef) {
  const { docs } = await collectionRef.select().limit(WRITE_CHUNK_SIZE).get();

  return collectionRef.firestore.runTransaction(async transaction => {
    // Another call may have finished the deletion, and docs may be new data.
    if (!isTombstone(await transaction.get(collectionRef.parent))) {
      return 0;
    }
    docs.forEach(document => transaction.delete(document.ref));
    return docs.length;
  });
}

async function deleteSubcollection(collectionRef) {
  let deletedCount;
  do {
    deletedCount = await deleteNextPage(collectionRef);
  } while (deletedCount === WRITE_CHUNK_SIZE);
}

/** Deletes a tombstone after everything under it. Calls may overlap. */
export async function finishDeletion(installationRef) {
  let installationDocument = await installationRef.get();
  while (isTombstone(installationDocument)) {
    const collectionRefs = await installationRef.listCollections();
    await Promise.all(collectionRefs.map(deleteSubcollection));
    await tryWrite(
      installationRef.delete({
        lastUpdateTime: installationDocument.updateTime,
      }),
    );
    installationDocument = await installationRef.get();
  }
}
