import { SECOND_MS, sortByUrgency } from '@certleaf/domain';
import pMap from 'p-map';

import { attemptMessage } from './attemptMessage.js';
import { getReadyInstallationIds, queueMessages } from './queueMessages.js';

const QUEUE_CONCURRENCY = 20;
const ATTEMPT_CONCURRENCY = 200;
const MAX_ATTEMPT_COUNT = 2000;
// Without it, a retry that is due just after a run starts waits a minute more.
const SCHEDULE_TOLERANCE_MS = 5 * SECOND_MS;

async function queueReadyEvents(adapters) {
  const installationIds = getReadyInstallationIds(
    await adapters.channels.listPendingEvents(),
    adapters.clock.getNowMs(),
  );

  await pMap(
    installationIds,
    installationId =>
      queueMessages(adapters, installationId).catch(error =>
        adapters.logger.error('Queueing messages failed', {
          error: error.stack,
          installationId,
        }),
      ),
    { concurrency: QUEUE_CONCURRENCY },
  );
}

/** Returns a loader that reads the events of a batch once for all channels. */
function createEventLoader({ channels }) {
  const eventsByBatchId = new Map();

  return ({ installationId, batchId, eventIds }) => {
    if (!eventsByBatchId.has(batchId)) {
      eventsByBatchId.set(
        batchId,
        channels.getEvents(installationId, eventIds).then(sortByUrgency),
      );
    }
    return eventsByBatchId.get(batchId);
  };
}

async function attemptDueMessages(adapters) {
  const messages = await adapters.channels.listDueMessages(
    adapters.clock.getNowMs() + SCHEDULE_TOLERANCE_MS,
    MAX_ATTEMPT_COUNT,
  );
  const loadEvents = createEventLoader(adapters);
  const counts = { sent: 0, retrying: 0, failed: 0, skipped: 0, error: 0 };

  await pMap(
    messages,
    async message => {
      try {
        const events = await loadEvents(message);
        const status = await attemptMessage(adapters, message, events);
        counts[status] += 1;
      } catch (error) {
        counts.error += 1;
        adapters.logger.error('Attempting a message failed', {
          error: error.stack,
          installationId: message.installationId,
          messageId: message.id,
        });
      }
    },
    { concurrency: ATTEMPT_CONCURRENCY },
  );
  return { messageCount: messages.length, counts };
}

/**
 * Queues the new events, then makes the attempts that are due. Work that throws
 * is logged and stays in Firestore for a later run.
 */
export async function dispatchAlerts(adapters) {
  const startedAt = adapters.clock.getNowMs();
  await queueReadyEvents(adapters);
  const result = await attemptDueMessages(adapters);

  if (result.messageCount > 0) {
    adapters.logger.info('Alerts dispatched', {
      ...result,
      durationMs: adapters.clock.getNowMs() - startedAt,
    });
  }
}
