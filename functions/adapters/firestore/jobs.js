import { setTimeout as sleep } from 'node:timers/promises';

import { LIMITS, SECOND_MS } from '@certleaf/domain';

import { getJobsRef } from './references.js';
import { addDeleteAt, tryWrite } from './writes.js';

const POLL_INTERVAL_MS = SECOND_MS;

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

    /**
     * Resolves when fewer than maxCount of the jobs that were created at or after
     * createdSince are queued or running, or else after timeoutMs.
     */
    async waitForFewerJobs(kind, maxCount, { createdSince, timeoutMs }) {
      const query = getJobsRef(firestore, kind)
        .where('state', '==', 'queued')
        .select('createdAt');
      const monotonicEndMs = performance.now() + timeoutMs;
      while (performance.now() < monotonicEndMs) {
        const { docs } = await query.get();
        const isRecent = document => document.get('createdAt') >= createdSince;
        if (docs.filter(isRecent).length < maxCount) {
          return;
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },

    /** Returns true for the first call with jobId, unless its document was deleted. */
    async claimLastAttempt(kind, jobId) {
      const jobRef = getJobsRef(firestore, kind).doc(jobId);
      const document = await jobRef.get();
      return (
        !document.get('hasHadLastAttempt') &&
        tryWrite(jobRef.update({ hasHadLastAttempt: true }))
      );
    },

    /** Writes nothing if the job's document was deleted. */
    async setJobState(kind, jobId, state) {
      await tryWrite(getJobsRef(firestore, kind).doc(jobId).update({ state }));
    },
  };
}
