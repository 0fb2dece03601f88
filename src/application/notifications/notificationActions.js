import { publishState } from '../sync/publishState.js';
import { refreshPermissionStatus } from './systemStatus.js';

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
