import { LIMITS, RequestError } from '@certleaf/domain';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import {
  getCheckJobsRef,
  getEventsRef,
  getSnapshotsRef,
} from './references.js';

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

/** The app compares versions to drop a response that arrives late. */
export function incrementVersion(certificate) {
  return { ...certificate, version: (certificate.version ?? 0) + 1 };
}

/** writer is a WriteBatch or a Transaction. */
export function writeSnapshotAndEvents(
  firestore,
  writer,
  installation,
  { snapshot, events },
) {
  if (snapshot) {
    writer.set(
      getSnapshotsRef(firestore, installation.id).doc(snapshot.id),
      snapshot,
      { merge: true },
    );
  }
  for (const event of events) {
    writer.set(
      getEventsRef(firestore, installation.id).doc(event.id),
      addUpdatedAt({
        ...event,
        dispatchPending: installation.proOwned,
        deleteAt: Timestamp.fromMillis(
          event.createdAt + LIMITS.eventRetentionMs,
        ),
      }),
    );
  }
}

/** Creating the document triggers runCheckJob. */
export function writeCheckJob(firestore, writer, certificatePaths, nowMs) {
  writer.create(getCheckJobsRef(firestore).doc(), {
    certificatePaths,
    state: 'queued',
    createdAt: nowMs,
    deleteAt: Timestamp.fromMillis(nowMs + LIMITS.jobRetentionMs),
  });
}
