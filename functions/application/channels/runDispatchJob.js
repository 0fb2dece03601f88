import pMap from 'p-map';

import { attemptMessages } from './attemptMessages.js';
import { queueMessages } from './queueMessages.js';

const QUEUE_CONCURRENCY = 20;

/** Returns the new messages. An installation that throws stops no other. */
async function queueNewMessages(adapters, installationIds) {
  const messageLists = await pMap(
    installationIds,
    installationId =>
      queueMessages(adapters, installationId).catch(error => {
        if (error.reason !== 'transferInProgress') {
          adapters.logger.error('Queueing messages failed', {
            error: error.stack,
            installationId,
          });
        }
        return [];
      }),
    { concurrency: QUEUE_CONCURRENCY },
  );
  return messageLists.flat();
}

/**
 * Sends the ready events of job.installationIds, and those of job.messagePaths
 * that are still due. What throws, or exceeds the job's limits, stays in
 * Firestore for the next run of dispatchAlerts.
 */
export async function runDispatchJob(adapters, job) {
  const startedAt = adapters.clock.getNowMs();
  const messages = [
    ...(await queueNewMessages(adapters, job.installationIds)),
    ...(await adapters.channels.getMessages(job.messagePaths)),
  ];
  const countByStatus = await attemptMessages(adapters, messages);

  adapters.logger.info('Dispatch job ended', {
    jobId: job.id,
    messageCount: messages.length,
    countByStatus,
    durationMs: adapters.clock.getNowMs() - startedAt,
  });
}
