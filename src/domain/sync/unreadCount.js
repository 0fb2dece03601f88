import { groupAlerts } from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';

export const countUnread = memoizeByObject(
  events => events.filter(event => !event.read).length,
);

export function hasUnreadEvent(events) {
  return events.some(event => !event.read);
}

/** Counts the events that the alerts center merges into one row once. */
export const countUnreadItems = memoizeByObject(events =>
  hasUnreadEvent(events)
    ? groupAlerts(events).filter(hasUnreadEvent).length
    : 0,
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
  return countUnreadItems(data.events) + getUnloadedUnreadCount(data);
}

/** Returns data with events in place of data.events, and unreadEventCount to match. */
export function replaceEvents(data, events) {
  const unreadEventCount =
    data.unreadEventCount === null
      ? null
      : countUnread(events) + getUnloadedUnreadCount(data);
  return { ...data, events, unreadEventCount };
}
