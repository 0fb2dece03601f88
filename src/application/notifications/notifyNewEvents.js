import { LIMITS } from '@certleaf/domain';

import {
  buildItemNotifications,
  listNewItems,
  listOutdatedNotificationIds,
} from '../../domain/notifications/eventNotifications.js';
import { getReminderKey } from '../../domain/notifications/localReminders.js';
import { collectReminderKeys } from '../../domain/notifications/reminderTriggers.js';
import {
  addSeenEvents,
  isEventSeen,
  NO_SEEN_EVENTS,
} from '../../domain/notifications/seenEvents.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import {
  FIRED_TRIGGERS_KEY,
  getCachedList,
  SEEN_EVENTS_KEY,
} from './cachedValues.js';
import { ensureDeviceId } from './deviceId.js';

/** Counts the events of data as seen. Resolves to whether that was saved. */
function saveSeenEvents(localStore, data) {
  const seenEvents =
    localStore.getCachedValue(SEEN_EVENTS_KEY) ?? NO_SEEN_EVENTS;
  return localStore.setCachedValue(
    SEEN_EVENTS_KEY,
    addSeenEvents(seenEvents, data),
  );
}

/**
 * Call before a pull. If SEEN_EVENTS_KEY was lost, it counts the cached events
 * as seen; notifyNewEvents would otherwise treat the pull as the first sync.
 */
export async function restoreSeenEvents({ localStore }) {
  const data = localStore.getOptimisticData();
  if (
    data.certificates.length > 0 &&
    localStore.getCachedValue(SEEN_EVENTS_KEY) === null
  ) {
    await saveSeenEvents(localStore, data);
  }
}

function selectEventsToNotify(localStore, unseenEvents, deviceId) {
  const firedKeys = collectReminderKeys(
    getCachedList(localStore, FIRED_TRIGGERS_KEY),
  );
  const transferredAt =
    localStore.getOptimisticData().installation?.transferredAt ?? 0;
  return unseenEvents.filter(
    event =>
      event.createdAt > transferredAt &&
      !event.read &&
      !event.notifiedDeviceIds.includes(deviceId) &&
      !firedKeys.has(getReminderKey(event)),
  );
}

async function displayItems(notifications, items) {
  for (const notification of buildItemNotifications(items)) {
    await notifications.displayNotification(notification);
  }
  const outdatedIds = listOutdatedNotificationIds(items);
  if (outdatedIds.length > 0) {
    await notifications.cancelDisplayedNotifications(outdatedIds);
  }
}

/** With full storage, only the backend can keep the next launch from repeating events. */
async function markEventsNotified(services, events, deviceId) {
  const eventIds = events
    .slice(0, LIMITS.maxImportEntryCount)
    .map(({ id }) => id);
  try {
    await services.api.callFunction('markEventsNotified', {
      eventIds,
      deviceId,
    });
  } catch (error) {
    reportUnexpectedError(services, error);
  }
}

/** Displays each event of selectEventsToNotify once, except those of the first sync. */
export async function notifyNewEvents(services, isGranted) {
  const { localStore, notifications } = services;
  const deviceId = await ensureDeviceId(services);
  const data = localStore.getOptimisticData();
  const seenEvents = localStore.getCachedValue(SEEN_EVENTS_KEY);
  if (seenEvents === null) {
    await saveSeenEvents(localStore, data);
    return;
  }
  const unseenEvents = data.events.filter(
    event => !isEventSeen(seenEvents, event),
  );
  if (unseenEvents.length === 0) {
    return;
  }

  const events = isGranted
    ? selectEventsToNotify(localStore, unseenEvents, deviceId)
    : [];
  await displayItems(notifications, listNewItems(data, events));
  // Saved last: after a crash the same id replaces the displayed notification.
  const isSaved = await saveSeenEvents(localStore, data);
  if (!isSaved && events.length > 0) {
    await markEventsNotified(services, events, deviceId);
  }
}
