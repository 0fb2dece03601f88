import { useNotificationPermission } from '../../hooks/data/useNotificationPermission.js';
import { Banner } from '../ui/Banner.js';

/** Renders nothing unless the notification permission is denied. */
export function NotificationsOffBanner() {
  const { permissionStatus, changePermission } = useNotificationPermission();
  if (permissionStatus !== 'denied') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      title="Notifications are off"
      message="You’ll only see alerts when you open Certleaf."
      actionLabel="Open system settings"
      onAction={changePermission}
    />
  );
}
