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

/** Atomically turns a ready burst of events into one message per active channel. */
export function queueMessages({ clock, installations }, installationId) {
  return installations.runTransaction(installationId, async transaction => {
    const nowMs = clock.getNowMs();
    const pendingEvents = await transaction.listPendingEvents(MAX_EVENT_COUNT);
    const eventTimes = pendingEvents.map(({ createdAt }) => createdAt);
    if (!isBurstReady(eventTimes, nowMs)) {
      return;
    }
    const installation = await transaction.getInstallation();
    const storedChannels = installation?.proOwned
      ? await transaction.listChannels()
      : [];

    const eventIds = pendingEvents.map(({ id }) => id);
    eventIds.forEach(transaction.clearDispatchPending);
    const batch = { batchId: randomUUID(), eventIds };
    for (const channel of storedChannels.filter(isChannelActive)) {
      transaction.setMessage(createPendingMessage(channel, batch, nowMs));
    }
  });
}
