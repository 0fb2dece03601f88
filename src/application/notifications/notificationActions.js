import { markEventsRead } from '../events.js';
import { publishState } from '../sync/publishState.js';
import { PRESSED_IDS_KEY } from './cachedValues.js';
import { refreshPermissionStatus } from './permission.js';

const MAX_PRESSED_ID_COUNT = 20;

/** Requests the notification permission and, if granted, schedules the triggers. */
export async function requestNotificationPermission(services) {
  await services.notifications.requestPermission();
  await publishState(services);
}

/** Resolves to false when the permission does not allow the notification. */
export async function sendTestNotification(services) {
  if ((await refreshPermissionStatus(services)) === 'undetermined') {
    await requestNotificationPermission(services);
  }
  if ((await refreshPermissionStatus(services)) !== 'granted') {
    return false;
  }
  await services.notifications.displayNotification({
    id: services.createId(),
    title: 'Notifications are working',
    body: 'Expiry reminders and certificate problems will appear like this.',
    isSilent: false,
    certificateId: null,
  });
  return true;
}

/**
 * Calls openTarget(certificateId) once per notification and marks its event
 * read. The system can report one press both as an event and as the initial
 * notification, and Android reports it again when it restores the activity.
 */
export async function handleNotificationPress(services, press, openTarget) {
  const { localStore } = services;
  const { notificationId, certificateId } = press;
  await localStore.loadCache();
  const pressedIds = localStore.getCachedValue(PRESSED_IDS_KEY) ?? [];
  if (pressedIds.includes(notificationId)) {
    return;
  }
  await localStore.setCachedValue(
    PRESSED_IDS_KEY,
    [...pressedIds, notificationId].slice(-MAX_PRESSED_ID_COUNT),
  );

  const { certificates } = localStore.getOptimisticData();
  const isMonitored = certificates.some(({ id }) => id === certificateId);
  openTarget(isMonitored ? certificateId : null);
  // The notification of a single event has that event's id.
  await markEventsRead(services, [notificationId]);
}
