import { LIMITS } from '@certleaf/domain';

import { getCheckJobsRef } from './references.js';
import { addDeleteAt } from './writes.js';

/** Creating the document triggers runCheckJob. */
export function writeCheckJob(firestore, writer, certificatePaths, nowMs) {
  writer.create(
    getCheckJobsRef(firestore).doc(),
    addDeleteAt(
      { certificatePaths, state: 'queued', createdAt: nowMs },
      nowMs + LIMITS.jobRetentionMs,
    ),
  );
}

export function createCheckJobAdapter(firestore) {
  return {
    /** Yields the paths of the due certificates, the longest overdue first. */
    async *listDuePages(nowMs, pageSize) {
      const query = firestore
        .collectionGroup('certificates')
        .where('nextCheckAt', '<=', nowMs)
        .orderBy('nextCheckAt')
        .select('nextCheckAt')
        .limit(pageSize);
      let lastDocument;
      do {
        const { docs } = await (
          lastDocument ? query.startAfter(lastDocument) : query
        ).get();
        if (docs.length > 0) {
          yield docs.map(document => document.ref.path);
        }
        lastDocument = docs[pageSize - 1];
      } while (lastDocument);
    },

    async createJob(certificatePaths, nowMs) {
      const batch = firestore.batch();
      writeCheckJob(firestore, batch, certificatePaths, nowMs);
      await batch.commit();
    },

    async setJobState(jobId, state) {
      await getCheckJobsRef(firestore).doc(jobId).update({ state });
    },
  };
}
