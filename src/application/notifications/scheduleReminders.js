import { isSameJson } from '../../domain/sync/mergeRecords.js';

/**
 * Makes the system's triggers (scheduledIds) equal to plannedTriggers.
 * storedTriggers is the previous plan; an unchanged trigger is skipped.
 */
export async function scheduleReminders(
  { notifications },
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
