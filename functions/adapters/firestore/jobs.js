import { LIMITS } from '@certleaf/domain';

import { getJobsRef } from './references.js';
import { addDeleteAt, tryWrite } from './writes.js';

/**
 * Creates the document that triggers the job function of kind. writer is a
 * WriteBatch or a Transaction, so a job can commit with the change that needs it.
 */
export function writeJob(firestore, writer, kind, fields, nowMs) {
  writer.create(
    getJobsRef(firestore, kind).doc(),
    addDeleteAt(
      { ...fields, state: 'queued', createdAt: nowMs },
      nowMs + LIMITS.jobRetentionMs,
    ),
  );
}

export function createJobAdapter(firestore) {
  return {
    async queueJob(kind, fields, nowMs) {
      const batch = firestore.batch();
      writeJob(firestore, batch, kind, fields, nowMs);
      await batch.commit();
    },

    /** Writes nothing if the job's document was deleted. */
    async setJobState(kind, jobId, state) {
      await tryWrite(getJobsRef(firestore, kind).doc(jobId).update({ state }));
    },
  };
}
