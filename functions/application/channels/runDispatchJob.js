import { isAttemptDue } from '@certleaf/domain';
import pMap from 'p-map';

import { attemptMessages } from './attemptMessages.js';
import { queueMessages } from './queueMessages.js';

const QUEUE_CONCURRENCY = 20;

/** Queues the installation's ready events first. It never rejects. */
async function loadDueMessages(adapters, installationId) {
  try {
    await queueMessages(adapters, installationId);
    const messages = await adapters.channels.listMessages(installationId);
    return messages.filter(({ nextAttemptAt }) =>
      isAttemptDue(nextAttemptAt, adapters.clock.getNowMs()),
    );
  } catch (error) {
    adapters.logger.error('Queueing messages failed', {
      error: error.stack,
      installationId,
    });
    return [];
  }
}

/**
 * Sends what is due for job.installationIds. A message that throws, or exceeds
 * the job's limits, stays in Firestore for the next run of dispatchAlerts.
 */
export async function runDispatchJob(adapters, job) {
  const startedAt = adapters.clock.getNowMs();
  const messageLists = await pMap(
    job.installationIds,
    installationId => loadDueMessages(adapters, installationId),
    { concurrency: QUEUE_CONCURRENCY },
  );
  const dueMessages = messageLists.flat();
  const countByStatus = await attemptMessages(adapters, dueMessages);

  adapters.logger.info('Dispatch job ended', {
    jobId: job.id,
    installationCount: job.installationIds.length,
    dueCount: dueMessages.length,
    countByStatus,
    durationMs: adapters.clock.getNowMs() - startedAt,
  });
}
