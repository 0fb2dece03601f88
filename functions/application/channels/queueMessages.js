import { randomUUID } from 'node:crypto';

import {
  filterByChannelScope,
  isBurstReady,
  isChannelActive,
} from '@certleaf/domain';

import { loadEventRecords } from './alertData.js';

// A message stores event ids only: 2,000 take 74 KB of a document's 1 MiB, and
// the commit for 40 channels stays near 4 MB. The next run takes the rest.
const MAX_EVENT_COUNT = 2000;

export function createPendingMessage(channel, eventIds, nowMs) {
  return {
    id: randomUUID(),
    channelId: channel.id,
    channelKind: channel.kind,
    eventIds,
    createdAt: nowMs,
    attemptCount: 0,
    nextAttemptAt: nowMs,
    leaseId: null,
    lastDeliveryId: null,
  };
}

/** Returns {channel, eventIds} with those of eventIds that each active channel gets. */
async function listRecipients(adapters, installationId, eventIds) {
  const channels = (
    await adapters.channels.listChannels(installationId)
  ).filter(isChannelActive);
  if (channels.every(({ tags }) => tags.length === 0)) {
    return channels.map(channel => ({ channel, eventIds }));
  }
  const records = await loadEventRecords(adapters, installationId, eventIds);
  return channels.map(channel => ({
    channel,
    eventIds: filterByChannelScope(channel, records).events.map(({ id }) => id),
  }));
}

async function writeMessages(transaction, listedEventIds, recipients, nowMs) {
  // Another job may have queued some since they were listed.
  const pendingIds = new Set(
    await transaction.filterPendingEventIds(listedEventIds),
  );
  const installation = await transaction.getInstallation();

  pendingIds.forEach(transaction.clearDispatchPending);
  if (!installation?.proOwned) {
    return [];
  }
  const isPending = eventId => pendingIds.has(eventId);
  const messages = recipients
    .map(({ channel, eventIds }) =>
      createPendingMessage(channel, eventIds.filter(isPending), nowMs),
    )
    .filter(({ eventIds }) => eventIds.length > 0);
  messages.forEach(transaction.setMessage);
  return messages;
}

/**
 * Atomically turns a ready burst of events into one message per channel that
 * gets any. Returns those messages, each with its installationId.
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
  const recipients = await listRecipients(adapters, installationId, eventIds);
  const messages = await adapters.installations.runTransaction(
    installationId,
    transaction => writeMessages(transaction, eventIds, recipients, nowMs),
  );
  return messages.map(message => ({ ...message, installationId }));
}
