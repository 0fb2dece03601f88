import { groupAlerts, isReminder } from '@certleaf/domain';

import { listAnnouncedReminders } from '../../domain/notifications/eventNotifications.js';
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
 * Marks the reminders read that the user has seen before they were raised: in a
 * pressed local reminder, or in the merged reminder of another host. Call it
 * after each sync too.
 */
export async function markSeenRemindersRead(services) {
  const { localStore } = services;
  const data = localStore.getOptimisticData();
  const unreadReminders = data.events.filter(
    event => !event.read && isReminder(event),
  );
  if (unreadReminders.length === 0) {
    return;
  }
  const pressedIds = getCachedList(localStore, PRESSED_IDS_KEY);
  const pressedKeys = collectReminderKeys(
    listTriggers(localStore).filter(trigger =>
      pressedIds.includes(getTriggerId(trigger)),
    ),
  );
  const seenReminders = [
    ...unreadReminders.filter(event => pressedKeys.has(getReminderKey(event))),
    ...listAnnouncedReminders(data),
  ];
  await markEventsRead(
    services,
    seenReminders.map(({ id }) => id),
  );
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
  await markSeenRemindersRead(services);
}
