import { randomUUID } from 'node:crypto';

import { isBurstReady, isChannelActive } from '@certleaf/domain';

// A message stores event ids only: 2,000 take 74 KB of a document's 1 MiB, and
// the commit for 15 channels stays near 2 MB. The next run takes the rest.
const MAX_EVENT_COUNT = 2000;

/** Messages with the same batchId must have the same eventIds. */
export function createPendingMessage(channel, { batchId, eventIds }, nowMs) {
  return {
    id: randomUUID(),
    channelId: channel.id,
    channelKind: channel.kind,
    batchId,
    eventIds,
    createdAt: nowMs,
    attemptCount: 0,
    nextAttemptAt: nowMs,
    leaseId: null,
    lastDeliveryId: null,
  };
}

async function writeMessages(transaction, listedEventIds, channels, nowMs) {
  // Another job may have queued some since they were listed.
  const eventIds = await transaction.filterPendingEventIds(listedEventIds);
  const installation = await transaction.getInstallation();

  eventIds.forEach(transaction.clearDispatchPending);
  if (eventIds.length === 0 || !installation?.proOwned) {
    return [];
  }
  const batch = { batchId: randomUUID(), eventIds };
  const messages = channels
    .filter(isChannelActive)
    .map(channel => createPendingMessage(channel, batch, nowMs));
  messages.forEach(transaction.setMessage);
  return messages;
}

/**
 * Atomically turns a ready burst of events into one message per active channel.
 * Returns those messages, each with its installationId.
 */
export async function queueMessages(adapters, installationId) {
  const nowMs = adapters.clock.getNowMs();
  // Inside the transaction, a query would also lock out the checks' new events.
  const pendingEvents = await adapters.channels.listPendingEvents(
    installationId,
    MAX_EVENT_COUNT,
  );
  const eventTimes = pendingEvents.map(({ createdAt }) => createdAt);
  if (!isBurstReady(eventTimes, nowMs)) {
    return [];
  }

  const eventIds = pendingEvents.map(({ id }) => id);
  const channels = await adapters.channels.listChannels(installationId);
  const messages = await adapters.installations.runTransaction(
    installationId,
    transaction => writeMessages(transaction, eventIds, channels, nowMs),
  );
  return messages.map(message => ({ ...message, installationId }));
}
