import { hasSameItems, isSameJson } from '../../domain/equality.js';
import { buildInactivityTrigger } from '../../domain/notifications/inactivityTrigger.js';
import {
  getTriggerId,
  MAX_TRIGGER_COUNT,
  planReminderTriggers,
} from '../../domain/notifications/reminderTriggers.js';
import {
  FIRED_TRIGGERS_KEY,
  getCachedList,
  HIBERNATION_STATUS_KEY,
  LAST_OPENED_KEY,
  SCHEDULED_TRIGGERS_KEY,
} from './cachedValues.js';

/**
 * Moves the triggers that are due and not among scheduledIds to the fired ones.
 * An inexact alarm can be late, so a due trigger that is listed has not fired.
 */
export async function recordFiredTriggers({ clock, localStore }, scheduledIds) {
  const nowMs = clock.getNowMs();
  const hasFired = trigger =>
    trigger.triggerAt <= nowMs && !scheduledIds.has(getTriggerId(trigger));
  const triggers = getCachedList(localStore, SCHEDULED_TRIGGERS_KEY);
  if (!triggers.some(hasFired)) {
    return;
  }
  await localStore.setCachedValue(
    FIRED_TRIGGERS_KEY,
    [
      ...getCachedList(localStore, FIRED_TRIGGERS_KEY),
      ...triggers.filter(hasFired),
    ].slice(-MAX_TRIGGER_COUNT),
  );
  await localStore.setCachedValue(
    SCHEDULED_TRIGGERS_KEY,
    triggers.filter(trigger => !hasFired(trigger)),
  );
}

/** Returns the unfired triggers whose triggerAt is between lastSyncedAt and nowMs. */
function listDelayedTriggers(localStore, nowMs) {
  const { lastSyncedAt } = localStore.getOptimisticData();
  return getCachedList(localStore, SCHEDULED_TRIGGERS_KEY)
    .filter(({ triggerAt }) => lastSyncedAt < triggerAt && triggerAt <= nowMs)
    .map(trigger => ({
      ...trigger,
      notification: { id: getTriggerId(trigger) },
    }));
}

/** Returns one trigger while Android could hibernate the app, and else none. */
function planInactivityTriggers(localStore, nowMs) {
  const { certificates } = localStore.getOptimisticData();
  const trigger = buildInactivityTrigger(
    localStore.getCachedValue(LAST_OPENED_KEY),
  );
  const isNeeded =
    localStore.getCachedValue(HIBERNATION_STATUS_KEY) === 'enabled' &&
    certificates.some(({ paused }) => !paused) &&
    trigger.triggerAt > nowMs;
  return isNeeded ? [trigger] : [];
}

function planTriggers(localStore, nowMs) {
  return [
    ...listDelayedTriggers(localStore, nowMs),
    ...planInactivityTriggers(localStore, nowMs),
    ...planReminderTriggers(
      localStore.getOptimisticData(),
      getCachedList(localStore, FIRED_TRIGGERS_KEY),
      nowMs,
    ),
  ].slice(0, MAX_TRIGGER_COUNT);
}

/** Stores the triggerAt and the reminderKeys of those triggers that have reminders. */
async function saveScheduledTriggers(localStore, triggers) {
  const getReminderKeys = trigger => trigger.reminderKeys;
  const reminderTriggers = triggers.filter(getReminderKeys);
  const storedTriggers = getCachedList(localStore, SCHEDULED_TRIGGERS_KEY);
  const isStored = hasSameItems(
    storedTriggers.map(getReminderKeys),
    reminderTriggers.map(getReminderKeys),
  );
  if (!isStored) {
    await localStore.setCachedValue(
      SCHEDULED_TRIGGERS_KEY,
      reminderTriggers.map(({ triggerAt, reminderKeys }) => ({
        triggerAt,
        reminderKeys,
      })),
    );
  }
}

/**
 * scheduledNotificationById holds only what this process has scheduled, so each
 * launch schedules every trigger again: a force stop clears Android's alarms,
 * yet scheduledIds still lists them.
 */
function isScheduled(
  { scheduledNotificationById },
  scheduledIds,
  notification,
) {
  return (
    scheduledIds.has(notification.id) &&
    isSameJson(scheduledNotificationById.get(notification.id), notification)
  );
}

/** Makes the system's triggers, scheduledIds, equal to those that the data needs. */
export async function scheduleReminders(services, { scheduledIds, isGranted }) {
  const { clock, localStore, notifications } = services;
  const nowMs = clock.getNowMs();
  const triggers = isGranted ? planTriggers(localStore, nowMs) : [];
  const plannedIds = new Set(
    triggers.map(({ notification }) => notification.id),
  );
  const obsoleteIds = [...scheduledIds].filter(id => !plannedIds.has(id));
  const newTriggers = triggers.filter(
    ({ notification, triggerAt }) =>
      triggerAt > nowMs && !isScheduled(services, scheduledIds, notification),
  );

  for (const id of obsoleteIds) {
    await notifications.cancelScheduledNotification(id);
  }
  for (const { notification, triggerAt } of newTriggers) {
    await notifications.scheduleNotification(notification, triggerAt);
    services.scheduledNotificationById.set(notification.id, notification);
  }
  await saveScheduledTriggers(localStore, triggers);
}
