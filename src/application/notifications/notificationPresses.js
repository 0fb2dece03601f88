import { isInactivityNotification } from '../../domain/notifications/inactivityTrigger.js';
import { getReminderKey } from '../../domain/notifications/localReminders.js';
import {
  collectReminderKeys,
  getTriggerId,
} from '../../domain/notifications/reminderTriggers.js';
import { isLossNotification } from '../../domain/purchases/lostPurchases.js';
import { markEventsRead } from '../events.js';
import {
  FIRED_TRIGGERS_KEY,
  getCachedList,
  PRESSED_IDS_KEY,
  SCHEDULED_TRIGGERS_KEY,
} from './cachedValues.js';

const MAX_PRESSED_ID_COUNT = 20;

/**
 * Marks the events of the pressed local reminders read. Call it after each sync
 * too: such an event usually arrives after the press.
 */
export async function markPressedRemindersRead(services) {
  const { localStore } = services;
  const pressedIds = getCachedList(localStore, PRESSED_IDS_KEY);
  const pressedKeys = collectReminderKeys(
    [FIRED_TRIGGERS_KEY, SCHEDULED_TRIGGERS_KEY]
      .flatMap(key => getCachedList(localStore, key))
      .filter(trigger => pressedIds.includes(getTriggerId(trigger))),
  );
  if (pressedKeys.size > 0) {
    const eventIds = localStore
      .getOptimisticData()
      .events.filter(
        event => !event.read && pressedKeys.has(getReminderKey(event)),
      )
      .map(({ id }) => id);
    await markEventsRead(services, eventIds);
  }
}

function getTarget({ certificates }, { notificationId, certificateId }) {
  if (certificates.some(({ id }) => id === certificateId)) {
    return { screenName: 'Details', certificateId };
  }
  if (isLossNotification(notificationId)) {
    return { screenName: 'Store', certificateId: null };
  }
  const screenName = isInactivityNotification(notificationId)
    ? 'Settings'
    : 'Alerts';
  return { screenName, certificateId: null };
}

/**
 * Calls openTarget({screenName, certificateId}) once per notification and marks
 * its events read. The system can report one press both as an event and as the
 * initial notification, and Android reports it again when it restores the activity.
 */
export async function handleNotificationPress(services, press, openTarget) {
  const { localStore } = services;
  const { notificationId } = press;
  await localStore.loadCache();
  const pressedIds = getCachedList(localStore, PRESSED_IDS_KEY);
  if (pressedIds.includes(notificationId)) {
    return;
  }
  await localStore.setCachedValue(
    PRESSED_IDS_KEY,
    [...pressedIds, notificationId].slice(-MAX_PRESSED_ID_COUNT),
  );

  openTarget(getTarget(localStore.getOptimisticData(), press));
  // The notification of a single event has that event's id.
  await markEventsRead(services, [notificationId]);
  await markPressedRemindersRead(services);
}
