import { getUnloadedUnreadCount } from '../../domain/sync/unreadCount.js';

async function fetchEventsSince(api, eventCursor) {
  const events = [];
  let unreadCount = null;
  let page = { syncCursor: eventCursor };
  do {
    page = await api.callFunction('listEvents', {
      syncCursor: page.syncCursor,
    });
    events.push(...page.events);
    unreadCount = page.unreadCount ?? unreadCount;
  } while (page.pageCursor !== null);
  return { events, syncCursor: page.syncCursor, unreadCount };
}

/** Deleting a certificate deletes its unloaded events too, which no sync reports. */
function isUnreadCountStale(data, certificateCount) {
  if (data.unreadEventCount === null) {
    return data.hasOlderEvents;
  }
  return (
    getUnloadedUnreadCount(data) > 0 &&
    data.installation.certificateCount !== certificateCount
  );
}

/**
 * Returns {events, syncCursor, hasOlderEvents, unreadCount}: every event since
 * data.eventCursor, or without one the newest page. unreadCount is null when
 * it has not changed.
 */
export async function fetchEventChanges(api, data, certificateCount) {
  const { eventCursor, hasOlderEvents } = data;
  if (eventCursor === null) {
    const firstPage = await api.callFunction('listEvents');
    return { ...firstPage, hasOlderEvents: firstPage.pageCursor !== null };
  }
  const changes = await fetchEventsSince(api, eventCursor);
  const { unreadCount } =
    changes.unreadCount === null && isUnreadCountStale(data, certificateCount)
      ? await api.callFunction('listEvents')
      : changes;
  return { ...changes, hasOlderEvents, unreadCount };
}
