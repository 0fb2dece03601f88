import { isImportInProgress } from '../../domain/notifications/eventNotifications.js';
import {
  getFiredTriggers,
  planReminderTriggers,
  pruneFiredTriggers,
} from '../../domain/notifications/reminderTriggers.js';
import { saveChangedValue, TRIGGERS_KEY } from './cachedValues.js';
import { notifyNewEvents } from './notifyNewEvents.js';
import { refreshPermissionStatus } from './permission.js';
import { scheduleReminders } from './scheduleReminders.js';

/**
 * Notifies the events that are new, reschedules the local reminders and sets
 * the badge. It is idempotent, but calls must not overlap.
 */
export async function updateNotifications(services) {
  const { clock, localStore, notifications } = services;
  const isGranted = (await refreshPermissionStatus(services)) === 'granted';
  const scheduledIds = await notifications.getScheduledIds();
  const optimisticData = localStore.getOptimisticData();
  if (optimisticData.lastSyncedAt === null) {
    return;
  }
  const nowMs = clock.getNowMs();
  const storedTriggers = localStore.getCachedValue(TRIGGERS_KEY) ?? [];
  const firedTriggers = getFiredTriggers(storedTriggers, scheduledIds, nowMs);
  // The events of an import arrive over several syncs, and share one summary.
  if (!isImportInProgress(optimisticData.certificates, nowMs)) {
    await notifyNewEvents(services, {
      optimisticData,
      isGranted,
      firedTriggers,
    });
  }

  const plannedTriggers = isGranted
    ? planReminderTriggers(optimisticData, firedTriggers, nowMs)
    : [];
  await scheduleReminders(services, {
    plannedTriggers,
    storedTriggers,
    scheduledIds,
  });
  await saveChangedValue(localStore, TRIGGERS_KEY, [
    ...pruneFiredTriggers(firedTriggers, optimisticData.lastSyncedAt),
    ...plannedTriggers,
  ]);

  // On iOS, the badge needs the permission, and setBadgeCount can reject.
  if (isGranted) {
    await notifications.setBadgeCount(
      optimisticData.events.filter(event => !event.read).length,
    );
  }
}
