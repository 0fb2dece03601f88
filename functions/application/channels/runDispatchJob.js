import {
  isAttemptDue,
  SECOND_MS,
  sortByUrgency,
  sortRoundRobin,
} from '@certleaf/domain';
import pMap from 'p-map';

import { attemptMessage } from './attemptMessage.js';
import { queueMessages } from './queueMessages.js';

const QUEUE_CONCURRENCY = 50;
// Per channel kind. Two jobs on one instance then open 4,000 of the 5,000
// connections a minute that Cloud Run allows.
const MAX_ATTEMPT_COUNT = 1000;
const LAST_ATTEMPT_START_MS = 50 * SECOND_MS;

const WEBHOOK_WORKER_COUNT = 500;
// All mail goes through one SMTP account, so a job opens only the connections
// that its mail needs at one second each.
const MIN_MAIL_WORKER_COUNT = 5;
const MAIL_COUNT_PER_WORKER = LAST_ATTEMPT_START_MS / SECOND_MS;

function getWorkerCount(channelKind, messageCount) {
  return channelKind === 'webhook'
    ? WEBHOOK_WORKER_COUNT
    : Math.max(
        MIN_MAIL_WORKER_COUNT,
        Math.ceil(messageCount / MAIL_COUNT_PER_WORKER),
      );
}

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
 * Returns runAttempt(message), which resolves the outcome of attemptMessage and
 * never rejects. It reads the events of a batch once for all channels.
 */
function createAttemptRunner(adapters) {
  const eventsByBatchId = new Map();

  function loadEvents({ installationId, batchId, eventIds }) {
    if (!eventsByBatchId.has(batchId)) {
      eventsByBatchId.set(
        batchId,
        adapters.channels
          .getEvents(installationId, eventIds)
          .then(sortByUrgency),
      );
    }
    return eventsByBatchId.get(batchId);
  }

  return async message => {
    try {
      return await attemptMessage(adapters, message, await loadEvents(message));
    } catch (error) {
      adapters.logger.error('Attempting a message failed', {
        error: error.stack,
        installationId: message.installationId,
        messageId: message.id,
      });
      return { status: 'error' };
    }
  };
}

/** Returns the number of attempts by status. Each kind has its own workers. */
async function attemptMessages(adapters, messages) {
  const lastStartAt = adapters.clock.getNowMs() + LAST_ATTEMPT_START_MS;
  const runAttempt = createAttemptRunner(adapters);
  const countByStatus = {
    sent: 0,
    retrying: 0,
    failed: 0,
    skipped: 0,
    error: 0,
  };

  // A worker that the SMTP server throttles ends, so that the rate falls to
  // the account's limit and the waiting mail keeps all of its attempts.
  async function runWorker(messageQueue) {
    while (
      messageQueue.length > 0 &&
      adapters.clock.getNowMs() <= lastStartAt
    ) {
      const { status, isThrottled } = await runAttempt(messageQueue.shift());
      countByStatus[status] += 1;
      if (isThrottled) {
        return;
      }
    }
  }

  const workers = ['email', 'webhook'].flatMap(channelKind => {
    const messageQueue = sortRoundRobin(
      messages.filter(message => message.channelKind === channelKind),
    ).slice(0, MAX_ATTEMPT_COUNT);
    const workerCount = getWorkerCount(channelKind, messageQueue.length);
    return Array.from({ length: workerCount }, () => runWorker(messageQueue));
  });
  await Promise.all(workers);
  return countByStatus;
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
