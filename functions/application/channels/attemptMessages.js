import { CHANNEL_KINDS, SECOND_MS, selectDueMessages } from '@certleaf/domain';
import pLimit from 'p-limit';

import { createAlertDataLoader } from './alertData.js';
import { acquireLease, sendLeasedMessage } from './messageLease.js';

// Per channel kind. Two jobs on one instance then open 4,000 of the 5,000
// connections a minute that Cloud Run allows.
export const MAX_ATTEMPT_COUNT = 1000;
const LAST_ATTEMPT_START_MS = 50 * SECOND_MS;
// Attempts start only as fast as the CPU completes leases. If all started at
// once, their handshakes would time out waiting for it.
const LEASE_CONCURRENCY = 20;

const MIN_MAIL_WORKER_COUNT = 5;
const MAX_MAIL_WORKER_COUNT = 20;
// At up to 2.5 s a mail, these start within LAST_ATTEMPT_START_MS.
const MAIL_COUNT_PER_WORKER = 20;

/**
 * No webhook waits for another's receiver. All mail goes through one SMTP
 * account, so it gets only the connections that messageCount needs.
 */
function getWorkerCount(channelKind, messageCount) {
  if (channelKind === 'webhook') {
    return messageCount;
  }
  const neededCount = Math.ceil(messageCount / MAIL_COUNT_PER_WORKER);
  return Math.min(
    Math.max(neededCount, MIN_MAIL_WORKER_COUNT),
    MAX_MAIL_WORKER_COUNT,
  );
}

/** Attempts the messages of channelKind, and returns the status of each attempt. */
async function attemptChannelKind(
  adapters,
  channelKind,
  messages,
  loadAlertData,
) {
  const startedAt = adapters.clock.getNowMs();
  const hasTimeLeft = () =>
    adapters.clock.getNowMs() - startedAt <= LAST_ATTEMPT_START_MS;
  const runLimited = pLimit(LEASE_CONCURRENCY);
  const messageQueue = selectDueMessages(
    messages,
    { channelKind, maxCount: MAX_ATTEMPT_COUNT },
    startedAt,
  );
  const statuses = [];

  /** Returns {status, isThrottled?}, and never rejects. */
  async function attemptMessage(message) {
    try {
      const lease = await runLimited(() =>
        hasTimeLeft() ? acquireLease(adapters, message, loadAlertData) : null,
      );
      return lease
        ? await sendLeasedMessage(adapters, lease)
        : { status: 'skipped' };
    } catch (error) {
      adapters.logger.error('Attempting a message failed', {
        error: error.stack,
        installationId: message.installationId,
        messageId: message.id,
      });
      return { status: 'error' };
    }
  }

  // A worker that the SMTP server throttles ends, so that the rate falls to
  // the account's limit and the waiting mail keeps all of its attempts.
  async function runWorker() {
    while (messageQueue.length > 0 && hasTimeLeft()) {
      const { status, isThrottled } = await attemptMessage(
        messageQueue.shift(),
      );
      statuses.push(status);
      if (isThrottled) {
        return;
      }
    }
  }

  const workerCount = getWorkerCount(channelKind, messageQueue.length);
  await Promise.all(Array.from({ length: workerCount }, runWorker));
  return statuses;
}

/** Attempts the due messages, and returns the number of attempts by status. */
export async function attemptMessages(adapters, messages) {
  const loadAlertData = createAlertDataLoader(adapters);
  const statusLists = await Promise.all(
    CHANNEL_KINDS.map(channelKind =>
      attemptChannelKind(adapters, channelKind, messages, loadAlertData),
    ),
  );

  const countByStatus = {
    sent: 0,
    retrying: 0,
    failed: 0,
    skipped: 0,
    error: 0,
  };
  for (const status of statusLists.flat()) {
    countByStatus[status] += 1;
  }
  return countByStatus;
}
