import { LIMITS } from '@certleaf/domain';

import { mergeEvents } from '../domain/sync/mergeRecords.js';
import { cancelNotifications } from './notifications/cancelNotifications.js';
import { queueEdit } from './sync/queueEdit.js';

/** Returns the events of one certificate, or all when certificateId is null. */
export function filterEvents(events, certificateId) {
  return certificateId
    ? events.filter(event => event.certificateId === certificateId)
    : events;
}

/** Marks the loaded events among eventIds read, and removes their notifications. */
export async function markEventsRead(services, eventIds) {
  const requestedIds = new Set(eventIds);
  const unreadIds = services.localStore
    .getOptimisticData()
    .events.filter(event => !event.read && requestedIds.has(event.id))
    .map(event => event.id);
  if (unreadIds.length === 0) {
    return;
  }
  while (unreadIds.length > 0) {
    await queueEdit(services, 'markEventsRead', {
      eventIds: unreadIds.splice(0, LIMITS.maxImportEntryCount),
    });
  }
  await cancelNotifications(services, ({ notificationId }) =>
    requestedIds.has(notificationId),
  );
}

/**
 * Marks the loaded events by id, and the others by eventCursor, so an event
 * that has not synced yet stays unread. certificateId is null for all.
 */
export async function markAllEventsRead(services, certificateId) {
  const { events, eventCursor, hasOlderEvents } =
    services.localStore.getOptimisticData();
  const eventIds = filterEvents(events, certificateId).map(({ id }) => id);
  const steps = [
    markEventsRead(services, eventIds),
    cancelNotifications(
      services,
      notification =>
        !certificateId || notification.certificateId === certificateId,
    ),
  ];
  if (hasOlderEvents && eventCursor !== null) {
    steps.push(
      queueEdit(services, 'markEventsRead', {
        syncCursor: eventCursor,
        certificateId,
      }),
    );
  }
  await Promise.all(steps);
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
