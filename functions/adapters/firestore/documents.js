import {
  readCertificate,
  readChannel,
  readEvent,
  readInstallation,
  readPurchase,
  readSnapshot,
  SCHEMA_VERSION,
} from '@certleaf/domain';

import { isTombstone } from './tombstones.js';
import { getTransfer } from './transferMarkers.js';

const MAX_IN_FILTER_VALUE_COUNT = 30;

const READER_BY_COLLECTION_ID = {
  certificates: readCertificate,
  channels: readChannel,
  events: readEvent,
  installations: readInstallation,
  purchases: readPurchase,
  snapshots: readSnapshot,
};

/** An installation has no record while it is deleted or transferred. */
export function hasRecord(document) {
  return document.exists && !isTombstone(document) && !getTransfer(document);
}

/**
 * Returns a document's record in the current shape, without the fields that
 * only adapters use. Throws for a later schemaVersion, which a write from this
 * release could corrupt.
 */
export function readRecordFields(document) {
  const {
    updatedAt,
    deleteAt,
    dispatchPending,
    checkShard,
    transfer,
    ...fields
  } = document.data();
  if (fields.schemaVersion > SCHEMA_VERSION) {
    throw new Error(
      `${document.ref.path} has schemaVersion ${fields.schemaVersion}; this release reads up to ${SCHEMA_VERSION}.`,
    );
  }
  const readFields = READER_BY_COLLECTION_ID[document.ref.parent.id];
  return readFields ? readFields(fields) : fields;
}

export function toRecord(document) {
  return hasRecord(document) ? readRecordFields(document) : null;
}

/**
 * Returns readDocument(document) for each of documents. One that throws is
 * omitted and passed to onReadError(path, error), so it blocks no other.
 */
export function readEachDocument(documents, readDocument, onReadError) {
  return documents.flatMap(document => {
    try {
      return [readDocument(document)];
    } catch (error) {
      onReadError(document.ref.path, error);
      return [];
    }
  });
}

/** Returns the id of the installation whose subcollection holds document. */
export function getInstallationId(document) {
  return document.ref.parent.parent.id;
}

/** reader is a Firestore or a Transaction; its getAll rejects an empty list. */
export async function getExistingDocuments(reader, references) {
  const documents =
    references.length > 0 ? await reader.getAll(...references) : [];
  return documents.filter(hasRecord);
}

export function splitIntoChunks(items, chunkSize) {
  return Array.from(
    { length: Math.ceil(items.length / chunkSize) },
    (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the queries that together match each of values in fieldName. */
export function buildInQueries(collectionRef, fieldName, values) {
  return splitIntoChunks(values, MAX_IN_FILTER_VALUE_COUNT).map(chunk =>
    collectionRef.where(fieldName, 'in', chunk),
  );
}
