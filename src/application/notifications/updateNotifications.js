import { buildAlertItems } from '@certleaf/domain';
import once from 'lodash/once.js';

import {
  isImportInProgress,
  isNotificationResolved,
} from '../../domain/notifications/eventNotifications.js';
import { getUnreadCount } from '../../domain/sync/unreadCount.js';
import { notifyLostPurchases } from '../purchases/notifyLostPurchases.js';
import { cancelNotifications } from './cancelNotifications.js';
import { notifyNewEvents } from './notifyNewEvents.js';
import { recordFiredTriggers, scheduleReminders } from './scheduleReminders.js';
import { refreshPermissionStatus } from './systemStatus.js';

function cancelResolvedNotifications(services) {
  // Most syncs find no notification displayed, and need no items.
  const getItems = once(() =>
    buildAlertItems(services.localStore.getOptimisticData()),
  );
  return cancelNotifications(services, ({ notificationId }) =>
    isNotificationResolved(getItems(), notificationId),
  );
}

/**
 * Removes the resolved notifications, notifies the events that are new,
 * reschedules the local reminders and sets the badge. It is idempotent, but
 * calls must not overlap.
 */
export async function updateNotifications(services) {
  const { clock, localStore, notifications } = services;
  const isGranted = (await refreshPermissionStatus(services)) === 'granted';
  const scheduledIds = new Set(await notifications.getScheduledIds());
  const { certificates, lastSyncedAt } = localStore.getOptimisticData();
  if (lastSyncedAt === null) {
    return;
  }
  await recordFiredTriggers(services, scheduledIds);
  await cancelResolvedNotifications(services);
  // The events of an import arrive over several syncs, and share one summary.
  if (!isImportInProgress(certificates, clock.getNowMs())) {
    await notifyNewEvents(services, isGranted);
  }
  await notifyLostPurchases(services, isGranted);
  await scheduleReminders(services, { scheduledIds, isGranted });

  // On iOS, the badge needs the permission, and setBadgeCount can reject.
  if (isGranted) {
    await notifications.setBadgeCount(
      getUnreadCount(localStore.getOptimisticData()),
    );
  }
}
