import { buildEventNotifications } from '../../domain/notifications/eventNotifications.js';
import { getReminderKey } from '../../domain/notifications/reminderTriggers.js';
import {
  addSeenEvents,
  isEventSeen,
  NO_SEEN_EVENTS,
} from '../../domain/notifications/seenEvents.js';
import { saveChangedValue, SEEN_EVENTS_KEY } from './cachedValues.js';

function selectEventsToNotify(events, seenEvents, firedTriggers) {
  const firedKeys = new Set(
    firedTriggers.flatMap(trigger => trigger.reminderKeys),
  );
  return events.filter(
    event =>
      !event.read &&
      !isEventSeen(seenEvents, event) &&
      !firedKeys.has(getReminderKey(event)),
  );
}

/** Displays each unread event once, unless one of firedTriggers covered it. */
export async function notifyNewEvents(
  { localStore, notifications },
  { optimisticData, isGranted, firedTriggers },
) {
  const seenEvents = localStore.getCachedValue(SEEN_EVENTS_KEY);
  const isFirstSync = seenEvents === null;

  if (isGranted && !isFirstSync) {
    const events = selectEventsToNotify(
      optimisticData.events,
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
    addSeenEvents(seenEvents ?? NO_SEEN_EVENTS, optimisticData),
  );
}
