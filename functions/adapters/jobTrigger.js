import { onDocumentCreated } from 'firebase-functions/firestore';

import { getJobCollectionId } from './firestore/references.js';

/** Wraps an entry of JOBS in a function that each new job of its kind triggers. */
export function createJobTrigger(
  adapters,
  { kind, handleJob, concurrency, retryPeriodMs = Infinity },
  options,
) {
  // The last attempt is claimed before it runs, since it may kill its instance.
  async function isAttemptAllowed({ id, createdAt }) {
    const isExpired = adapters.clock.getNowMs() - createdAt > retryPeriodMs;
    return !isExpired || adapters.jobs.claimLastAttempt(kind, id);
  }

  return onDocumentCreated(
    {
      ...options,
      document: `${getJobCollectionId(kind)}/{jobId}`,
      concurrency,
      retry: true,
    },
    async ({ data: jobDocument }) => {
      const job = { ...jobDocument.data(), id: jobDocument.id };
      let state = 'failed';
      try {
        if (await isAttemptAllowed(job)) {
          await handleJob(adapters, job);
          state = 'finished';
        } else {
          adapters.logger.error('Job abandoned', { kind, jobId: job.id });
          state = 'abandoned';
        }
      } finally {
        await adapters.jobs.setJobState(kind, job.id, state);
      }
    },
  );
}
