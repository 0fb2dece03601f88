import { RUN_INTERVAL_MS } from '@certleaf/domain';

import { runDispatchJob } from './channels/runDispatchJob.js';
import { runCheckJob } from './checks/runCheckJob.js';
import { CHECK_INSTANCE_COUNT } from './checks/runChecks.js';
import { runDeletionJob } from './installations/deleteCloudData.js';
import { runTransferJob } from './installations/transferInstallation.js';

/**
 * Every job function. queueJob(kind, fields) leads to a call of
 * handleJob(adapters, {id, ...fields}), which is retried after it rejects or its
 * instance is killed. It can also be late, or overlap a call for the same job,
 * so it reads from Firestore what remains to be done. concurrency is the number
 * of jobs that one instance runs at once. A job that is older than retryPeriodMs
 * gets one more attempt.
 */
export const JOBS = {
  runCheckJob: {
    kind: 'check',
    handleJob: runCheckJob,
    concurrency: 1,
    maxInstances: CHECK_INSTANCE_COUNT,
    // The next run queues whatever is still due.
    retryPeriodMs: RUN_INTERVAL_MS,
  },
  runDeletionJob: {
    kind: 'deletion',
    handleJob: runDeletionJob,
    concurrency: 10,
  },
  // A job that waits for a silent server overlaps the next minute's job.
  runDispatchJob: {
    kind: 'dispatch',
    handleJob: runDispatchJob,
    concurrency: 2,
    secretGroup: 'mail',
  },
  runTransferJob: {
    kind: 'transfer',
    handleJob: runTransferJob,
    concurrency: 4,
  },
};
