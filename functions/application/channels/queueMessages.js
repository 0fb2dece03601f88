import { randomUUID } from 'node:crypto';

import { isChannelActive, MINUTE_MS } from '@certleaf/domain';

const DEBOUNCE_MS = MINUTE_MS;
const MAX_DEBOUNCE_MS = 5 * MINUTE_MS;
// A message stores event ids only: 2,000 take 74 KB of a document's 1 MiB, and
// the commit for 15 channels stays near 2 MB. The next run takes the rest.
const MAX_EVENT_COUNT = 2000;

/** Returns the installations whose burst of pendingEvents is ready to send. */
export function getReadyInstallationIds(pendingEvents, nowMs) {
  const ageRangeById = new Map();
  for (const { installationId, createdAt } of pendingEvents) {
    const ageMs = nowMs - createdAt;
    const { minAgeMs = ageMs, maxAgeMs = ageMs } =
      ageRangeById.get(installationId) ?? {};
    ageRangeById.set(installationId, {
      minAgeMs: Math.min(minAgeMs, ageMs),
      maxAgeMs: Math.max(maxAgeMs, ageMs),
    });
  }

  return [...ageRangeById]
    .filter(
      ([, { minAgeMs, maxAgeMs }]) =>
        minAgeMs >= DEBOUNCE_MS || maxAgeMs >= MAX_DEBOUNCE_MS,
    )
    .map(([installationId]) => installationId);
}

/** Atomically turns the pending events into one message per active channel. */
export function queueMessages({ clock, installations }, installationId) {
  return installations.runTransaction(installationId, async transaction => {
    const eventIds = await transaction.listPendingEventIds(MAX_EVENT_COUNT);
    if (eventIds.length === 0) {
      return;
    }
    const installation = await transaction.getInstallation();
    const storedChannels = installation?.proOwned
      ? await transaction.listChannels()
      : [];

    eventIds.forEach(transaction.clearDispatchPending);
    const batchId = randomUUID();
    const nowMs = clock.getNowMs();
    for (const channel of storedChannels.filter(isChannelActive)) {
      transaction.setMessage({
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
      });
    }
  });
}
