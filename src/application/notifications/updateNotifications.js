import { buildEventNotifications } from '../../domain/notifications/eventNotifications.js';
import {
  getFiredTriggers,
  getReminderKey,
  planReminderTriggers,
  pruneFiredTriggers,
} from '../../domain/notifications/reminderTriggers.js';
import {
  addSeenEvents,
  isEventSeen,
  NO_SEEN_EVENTS,
} from '../../domain/notifications/seenEvents.js';
import { isSameJson } from '../../domain/records.js';
import {
  saveChangedValue,
  SEEN_EVENTS_KEY,
  TRIGGERS_KEY,
} from './cachedValues.js';
import { refreshPermissionStatus } from './permission.js';

function selectEventsToNotify(events, seenEvents, firedTriggers) {
  const announcedKeys = new Set(
    firedTriggers.flatMap(trigger => trigger.reminderKeys),
  );
  return events.filter(
    event =>
      !event.read &&
      !isEventSeen(seenEvents, event) &&
      !announcedKeys.has(getReminderKey(event)),
  );
}

async function notifyNewEvents(services, { state, isGranted, firedTriggers }) {
  const { localStore, notifications } = services;
  const seenEvents = localStore.getCachedValue(SEEN_EVENTS_KEY);
  const isFirstSync = seenEvents === null;

  if (isGranted && !isFirstSync) {
    const events = selectEventsToNotify(
      state.events,
      seenEvents,
      firedTriggers,
    );
    for (const notification of buildEventNotifications(events)) {
      await notifications.displayNotification(notification);
    }
  }
  // Saved last: after a crash the same id replaces the displayed notification.
  await saveChangedValue(
    localStore,
    SEEN_EVENTS_KEY,
    addSeenEvents(seenEvents ?? NO_SEEN_EVENTS, state),
  );
}

async function rescheduleTriggers(
  notifications,
  { plannedTriggers, storedTriggers, scheduledIds },
) {
  const plannedIds = plannedTriggers.map(trigger => trigger.notification.id);
  for (const id of scheduledIds) {
    if (!plannedIds.includes(id)) {
      await notifications.cancelScheduledNotification(id);
    }
  }
  for (const { notification, triggerAt } of plannedTriggers) {
    const stored = storedTriggers.find(
      trigger => trigger.notification.id === notification.id,
    );
    const isCurrent =
      scheduledIds.includes(notification.id) &&
      isSameJson(stored?.notification, notification);
    if (!isCurrent) {
      await notifications.scheduleNotification(notification, triggerAt);
    }
  }
}

/**
 * Notifies the events that are new, reschedules the local reminders and sets
 * the badge. It is idempotent, but calls must not overlap.
 */
export async function updateNotifications(services) {
  const { clock, localStore, notifications } = services;
  const isGranted = (await refreshPermissionStatus(services)) === 'granted';
  const scheduledIds = await notifications.getScheduledIds();
  const state = localStore.getState();
  if (state.lastSyncedAt === null) {
    return;
  }
  const nowMs = clock.getNowMs();
  const storedTriggers = localStore.getCachedValue(TRIGGERS_KEY) ?? [];
  const firedTriggers = getFiredTriggers(storedTriggers, scheduledIds, nowMs);
  await notifyNewEvents(services, { state, isGranted, firedTriggers });

  const plannedTriggers = isGranted ? planReminderTriggers(state, nowMs) : [];
  await rescheduleTriggers(notifications, {
    plannedTriggers,
    storedTriggers,
    scheduledIds,
  });
  await saveChangedValue(localStore, TRIGGERS_KEY, [
    ...pruneFiredTriggers(firedTriggers, state.lastSyncedAt),
    ...plannedTriggers,
  ]);

  await notifications.setBadgeCount(
    state.events.filter(event => !event.read).length,
  );
}
