import { onDocumentCreated } from 'firebase-functions/firestore';

import { getJobCollectionId } from './firestore/references.js';

/** Wraps an entry of JOBS in a function that each new job of its kind triggers. */
export function createJobTrigger(
  adapters,
  { kind, handleJob, concurrency },
  options,
) {
  return onDocumentCreated(
    {
      ...options,
      document: `${getJobCollectionId(kind)}/{jobId}`,
      concurrency,
      retry: true,
    },
    async ({ data: jobDocument }) => {
      let state = 'failed';
      try {
        await handleJob(adapters, {
          ...jobDocument.data(),
          id: jobDocument.id,
        });
        state = 'finished';
      } finally {
        await adapters.jobs.setJobState(kind, jobDocument.id, state);
      }
    },
  );
}
