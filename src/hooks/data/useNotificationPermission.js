import { PERMISSION_STATUS_KEY } from '../../application/notifications/cachedValues.js';
import { requestNotificationPermission } from '../../application/notifications/notificationActions.js';
import { useServices } from '../useServices.js';
import { useCachedValue } from './useCachedValue.js';

/** permissionStatus is 'granted', 'denied', 'undetermined', or null until read. */
export function useNotificationPermission() {
  const services = useServices();
  const permissionStatus = useCachedValue(PERMISSION_STATUS_KEY);

  // The system prompts only once; after that, its settings hold the choice.
  function changePermission() {
    const change =
      permissionStatus === 'undetermined'
        ? requestNotificationPermission(services)
        : services.notifications.openSystemSettings();
    change.catch(services.crashReporter.reportError);
  }

  return { permissionStatus, changePermission };
}
