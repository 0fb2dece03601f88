import { groupAlerts } from '@certleaf/domain';

import { isInactivityNotification } from '../../domain/notifications/inactivityTrigger.js';
import {
  getReminderKey,
  isMergedReminder,
} from '../../domain/notifications/localReminders.js';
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

function listTriggers(localStore) {
  return [FIRED_TRIGGERS_KEY, SCHEDULED_TRIGGERS_KEY].flatMap(key =>
    getCachedList(localStore, key),
  );
}

/** The notification of an item has the id of one of its events. */
function listItemEventIds({ events }, notificationId) {
  return (
    groupAlerts(events)
      .map(itemEvents => itemEvents.map(({ id }) => id))
      .find(eventIds => eventIds.includes(notificationId)) ?? []
  );
}

/** Returns the key by which the alerts center expands the notification's item. */
function getExpandedKey(localStore, notificationId) {
  const trigger = listTriggers(localStore).find(
    entry => getTriggerId(entry) === notificationId,
  );
  return trigger && isMergedReminder(trigger.reminderKeys)
    ? trigger.reminderKeys[0]
    : notificationId;
}

/**
 * Marks the events of the pressed local reminders read. Call it after each sync
 * too: such an event usually arrives after the press.
 */
export async function markPressedRemindersRead(services) {
  const { localStore } = services;
  const pressedIds = getCachedList(localStore, PRESSED_IDS_KEY);
  const pressedKeys = collectReminderKeys(
    listTriggers(localStore).filter(trigger =>
      pressedIds.includes(getTriggerId(trigger)),
    ),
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
 * Calls openTarget({screenName, certificateId, expandedKey?}) once per
 * notification and marks its events read. The system can report one press both as
 * an event and as the initial notification, and Android reports it again when it
 * restores the activity.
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

  const data = localStore.getOptimisticData();
  const target = getTarget(data, press);
  openTarget(
    target.screenName === 'Alerts'
      ? { ...target, expandedKey: getExpandedKey(localStore, notificationId) }
      : target,
  );
  await markEventsRead(services, listItemEventIds(data, notificationId));
  await markPressedRemindersRead(services);
}
