import { RequestError } from '@certleaf/domain';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

export const WRITE_CHUNK_SIZE = 500;

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
const TRANSIENT_CODES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/** Awaits a write with a precondition; returns false if that did not hold. */
export async function tryWrite(pendingWrite) {
  try {
    await pendingWrite;
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes(error.code)) {
      return false;
    }
    if (TRANSIENT_CODES.includes(error.code)) {
      throw new RequestError('unavailable', 'serverError', error.message);
    }
    throw error;
  }
}

/** Adds the field that sync cursors query. */
export function addUpdatedAt(fields) {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Adds the field that the TTL policies read. */
export function addDeleteAt(fields, deleteAtMs) {
  return { ...fields, deleteAt: Timestamp.fromMillis(deleteAtMs) };
}

/** The app compares versions to drop a response that arrives late. */
export function incrementVersion(certificate) {
  return { ...certificate, version: certificate.version + 1 };
}

export async function deleteMatches(query) {
  let page;
  do {
    page = await query.select().limit(WRITE_CHUNK_SIZE).get();
    const batch = query.firestore.batch();
    page.forEach(document => batch.delete(document.ref));
    await batch.commit();
  } while (page.size === WRITE_CHUNK_SIZE);
}
