import { HOUR_MS, LIMITS } from '@certleaf/domain';

import { mergeEvents } from '../domain/sync/mergeRecords.js';
import { queueEdit } from './sync/queueEdit.js';

// An upper bound on the time between an event's createdAt and its commit.
const MAX_COMMIT_DELAY_MS = HOUR_MS;

/** Returns the events of one certificate, or all when certificateId is null. */
export function filterEvents(events, certificateId) {
  return certificateId
    ? events.filter(event => event.certificateId === certificateId)
    : events;
}

export function markEventsRead(services, eventIds) {
  const requestedIds = new Set(eventIds);
  const unreadIds = services.localStore
    .getOptimisticData()
    .events.filter(event => !event.read && requestedIds.has(event.id))
    .map(event => event.id);
  const requests = [];
  while (unreadIds.length > 0) {
    requests.push({
      eventIds: unreadIds.splice(0, LIMITS.maxImportEntryCount),
    });
  }
  return Promise.all(
    requests.map(request => queueEdit(services, 'markEventsRead', request)),
  );
}

/**
 * Marks the loaded events by id, and only clearly older ones by time. A time
 * range up to the newest event could silence one that has not synced yet.
 */
export async function markAllEventsRead(services, certificateId) {
  const { events, hasOlderEvents } = services.localStore.getOptimisticData();
  await markEventsRead(
    services,
    filterEvents(events, certificateId).map(event => event.id),
  );
  if (hasOlderEvents && events.length > 0) {
    await queueEdit(services, 'markEventsRead', {
      createdAtOrBefore: Math.max(
        events[0].createdAt - MAX_COMMIT_DELAY_MS,
        events.at(-1).createdAt,
      ),
      ...(certificateId && { certificateId }),
    });
  }
}

async function loadEventPages(services, certificateId, pageCursor) {
  const { api, localStore } = services;
  const knownCount = localStore.getConfirmedData().events.length;
  const page = await api.callFunction('listEvents', {
    ...(certificateId && { certificateId }),
    ...(pageCursor && { pageCursor }),
  });
  await localStore.updateData(data => ({
    ...data,
    events: mergeEvents(data.events, page.events),
  }));
  const isPageCached =
    localStore.getConfirmedData().events.length === knownCount;
  return isPageCached && page.pageCursor !== null
    ? loadEventPages(services, certificateId, page.pageCursor)
    : page.pageCursor;
}

/**
 * Stores the first page from pageCursor on that has an uncached event. Returns
 * the cursor of the next page, or null after the last one.
 */
export function loadOlderEvents(services, { certificateId, pageCursor }) {
  return services.syncQueue.runTask(() =>
    loadEventPages(services, certificateId, pageCursor),
  );
}
