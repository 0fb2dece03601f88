import { SECOND_MS, sortByUrgency } from '@certleaf/domain';
import pMap from 'p-map';

import { attemptMessage } from './attemptMessage.js';
import { getReadyInstallationIds, queueMessages } from './queueMessages.js';

const QUEUE_CONCURRENCY = 20;
// All mail goes through one SMTP account, which allows few connections.
const CONCURRENCY_BY_CHANNEL_KIND = { email: 5, webhook: 200 };
// The next run takes what exceeds these three limits. Cloud Scheduler does not
// start it until this run has ended.
const MAX_PENDING_EVENT_COUNT = 20_000;
const MAX_MESSAGE_COUNT = 2000;
const LAST_ATTEMPT_START_MS = 40 * SECOND_MS;
// Without it, a retry that is due just after a run starts waits a minute more.
const SCHEDULE_TOLERANCE_MS = 5 * SECOND_MS;

async function queueReadyEvents(adapters) {
  const installationIds = getReadyInstallationIds(
    await adapters.channels.listPendingEvents(MAX_PENDING_EVENT_COUNT),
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
  const startedAt = adapters.clock.getNowMs();
  const messages = await adapters.channels.listDueMessages(
    startedAt + SCHEDULE_TOLERANCE_MS,
    MAX_MESSAGE_COUNT,
  );
  const loadEvents = createEventLoader(adapters);

  /** Returns the outcome of one message, and never rejects. */
  async function runAttempt(message) {
    if (adapters.clock.getNowMs() - startedAt > LAST_ATTEMPT_START_MS) {
      return 'skipped';
    }
    try {
      return await attemptMessage(adapters, message, await loadEvents(message));
    } catch (error) {
      adapters.logger.error('Attempting a message failed', {
        error: error.stack,
        installationId: message.installationId,
        messageId: message.id,
      });
      return 'error';
    }
  }

  const outcomesByKind = await Promise.all(
    Object.entries(CONCURRENCY_BY_CHANNEL_KIND).map(([kind, concurrency]) =>
      pMap(
        messages.filter(({ channelKind }) => channelKind === kind),
        runAttempt,
        { concurrency },
      ),
    ),
  );
  const counts = { sent: 0, retrying: 0, failed: 0, skipped: 0, error: 0 };
  for (const outcome of outcomesByKind.flat()) {
    counts[outcome] += 1;
  }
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
