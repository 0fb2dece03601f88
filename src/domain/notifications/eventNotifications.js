import {
  buildAlertItems,
  formatItemHostCount,
  formatItemHosts,
  formatItemTitle,
  formatShortEndpoint,
  getAlertType,
  groupAlerts,
  isReminder,
  MINUTE_MS,
  omitObsoleteAlerts,
  RUN_GRACE_PERIOD_MS,
  sortItemsByUrgency,
  summarizeItems,
} from '@certleaf/domain';

import {
  formatNotificationTitle,
  formatSummaryLines,
} from './notificationContent.js';
import { localizeTimes } from '../localTimes.js';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const MAX_IMPORT_WAIT_MS = 2 * MINUTE_MS;

/** Returns whether first checks of a recent import are still pending. */
export function isImportInProgress(certificates, nowMs) {
  return certificates.some(
    ({ createdAt, paused, status }) =>
      status === 'pending' && !paused && nowMs - createdAt < MAX_IMPORT_WAIT_MS,
  );
}

/** Returns whether the notification of earlierEvent already counted the host of event. */
function isHostAnnounced(event, earlierEvent, certificates) {
  if (!earlierEvent || !isReminder(event)) {
    return false;
  }
  const certificate = certificates.find(({ id }) => id === event.certificateId);
  return (
    certificate !== undefined &&
    Math.max(
      certificate.createdAt,
      certificate.endpointChangedAt ?? 0,
      ...certificate.replacementTimes,
    ) <= earlierEvent.createdAt
  );
}

/**
 * Returns the unread reminders whose hosts a read reminder of an earlier run
 * already counted. Within one run, the user can read one host and leave another.
 */
export function listAnnouncedReminders({ events, certificates }) {
  return groupAlerts(events.filter(isReminder)).flatMap(itemEvents => {
    const findEarlierReadEvent = event =>
      itemEvents.find(
        ({ read, createdAt }) =>
          read && event.createdAt - createdAt >= RUN_GRACE_PERIOD_MS,
      );
    return itemEvents.filter(
      event =>
        !event.read &&
        isHostAnnounced(event, findEarlierReadEvent(event), certificates),
    );
  });
}

/** Returns the items of data to which one of newEvents adds something, newest first. */
export function listNewItems(data, newEvents) {
  if (newEvents.length === 0) {
    return [];
  }
  const newEventIds = new Set(newEvents.map(({ id }) => id));
  const isNew = ({ id }) => newEventIds.has(id);
  const currentEventIds = new Set(
    omitObsoleteAlerts(newEvents, data.certificates).map(({ id }) => id),
  );

  return buildAlertItems(data).filter(({ events, leftCount }) => {
    const earlierEvent = events.find(event => !isNew(event));
    // An obsolete reminder still announces the other hosts of its leaf.
    const isWorthNotifying = event =>
      currentEventIds.has(event.id) || (isReminder(event) && leftCount > 0);
    return events.some(
      event =>
        isNew(event) &&
        isWorthNotifying(event) &&
        !isHostAnnounced(event, earlierEvent, data.certificates),
    );
  });
}

/** Returns the ids under which items may have been displayed with fewer events. */
export function listOutdatedNotificationIds(items) {
  return items.flatMap(({ events }) => events.slice(1).map(({ id }) => id));
}

/** Returns whether notificationId is that of an item whose every host needs no more action. */
export function isNotificationResolved(items, notificationId) {
  return items.some(
    ({ events, hosts }) =>
      events.some(({ id }) => id === notificationId) &&
      hosts.every(({ resolution }) => resolution !== null),
  );
}

function isSilentItem({ event }) {
  return getAlertType(event).isSilent === true;
}

function formatBody(lines, { createdAt }) {
  return localizeTimes(lines.filter(Boolean).join('\n'), createdAt);
}

/** Its id is that of the item's newest event. */
function buildItemNotification(item) {
  const { event, events, hint, isMerged } = item;
  const lines = isMerged
    ? [
        `${event.summary}, ${formatItemHostCount(item)}`,
        formatItemHosts(item, formatShortEndpoint),
      ]
    : [event.summary];
  return {
    id: events[0].id,
    title: isMerged ? item.name : formatNotificationTitle(event),
    body: formatBody([...lines, hint], event),
    isSilent: isSilentItem(item),
    certificateId: isMerged ? null : event.certificateId,
  };
}

function formatItemLine(item) {
  return item.isMerged
    ? formatItemTitle(item)
    : `${formatShortEndpoint(item.event)}: ${item.event.summary}`;
}

function buildSummaryNotification(items) {
  const [{ id, certificateId }] = items[0].events;
  const hasOneCertificate = items.every(
    ({ event, isMerged }) => !isMerged && event.certificateId === certificateId,
  );
  return {
    id: `summary-${id}`,
    title: summarizeItems(items),
    body: formatBody(
      formatSummaryLines(sortItemsByUrgency(items), formatItemLine),
      items[0].event,
    ),
    isSilent: items.every(isSilentItem),
    certificateId: hasOneCertificate ? certificateId : null,
  };
}

/**
 * Returns the notifications for items (newest first) in display order: one for
 * each item, or one summary when there are many.
 */
export function buildItemNotifications(items) {
  return items.length > MAX_SEPARATE_NOTIFICATION_COUNT
    ? [buildSummaryNotification(items)]
    : items.map(buildItemNotification).reverse();
}
