/** Returns a document's data without the fields that only queries use. */
export function toRecord(document) {
  if (!document.exists) {
    return null;
  }
  const { updatedAt, deleteAt, dispatchPending, ...record } = document.data();
  return record;
}

/** Returns the id of the installation whose subcollection holds document. */
export function getInstallationId(document) {
  return document.ref.parent.parent.id;
}

/** reader is a Firestore or a Transaction; its getAll rejects an empty list. */
export async function getExistingDocuments(reader, references) {
  const documents =
    references.length > 0 ? await reader.getAll(...references) : [];
  return documents.filter(document => document.exists);
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}
