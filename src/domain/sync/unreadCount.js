import { memoizeByObject } from '../memoize.js';

export const countUnread = memoizeByObject(
  events => events.filter(event => !event.read).length,
);

/** Returns the number of unread events that the backend has and events lacks. */
export function getUnloadedUnreadCount({
  events,
  hasOlderEvents,
  unreadEventCount,
}) {
  return hasOlderEvents && unreadEventCount !== null
    ? Math.max(0, unreadEventCount - countUnread(events))
    : 0;
}

export function getUnreadCount(data) {
  return countUnread(data.events) + getUnloadedUnreadCount(data);
}

/** Returns data with events in place of data.events, and unreadEventCount to match. */
export function replaceEvents(data, events) {
  const unreadEventCount =
    data.unreadEventCount === null
      ? null
      : countUnread(events) + getUnloadedUnreadCount(data);
  return { ...data, events, unreadEventCount };
}
