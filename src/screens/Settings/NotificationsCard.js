import { sendTestNotification } from '../../application/notifications/notificationActions.js';
import { Badge, ProBadge } from '../../components/ui/Badge.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useNotificationPermission } from '../../hooks/data/useNotificationPermission.js';
import { useProNavigation } from '../../hooks/ui/useProNavigation.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';

const PERMISSION_BADGES = {
  granted: { label: 'Allowed', tone: 'ok' },
  denied: { label: 'Off', tone: 'warning' },
  undetermined: { label: 'Turn on', tone: 'link' },
};

export function NotificationsCard() {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { proOwned } = useEntitlements();
  const openProScreen = useProNavigation();
  const { permissionStatus, changePermission } = useNotificationPermission();
  const badge = PERMISSION_BADGES[permissionStatus];

  const testAction = useAsyncAction(async () => {
    if (await sendTestNotification(services)) {
      showMessage('Test notification sent');
    } else {
      showMessage('Notifications are off for Certleaf', {
        label: 'Open settings',
        onPress: services.notifications.openSystemSettings,
      });
    }
  });

  return (
    <ListCard>
      <ListRow
        icon={
          permissionStatus === 'denied' ? 'bell-off-outline' : 'bell-outline'
        }
        title="Notifications"
        subtitle={
          permissionStatus === 'denied' && 'Turn them on in system settings'
        }
        trailing={badge && <Badge {...badge} />}
        accessibilityLabel={badge && `Notifications, ${badge.label}`}
        onPress={changePermission}
      />
      <ListRow
        icon="bell-ring-outline"
        title="Send a test notification"
        hasChevron
        isLoading={testAction.isRunning}
        onPress={testAction.runAction}
      />
      <ListRow
        icon="webhook"
        title="Email and webhooks"
        trailing={!proOwned && <ProBadge isLocked />}
        hasChevron={proOwned}
        accessibilityLabel={
          proOwned ? 'Email and webhooks' : 'Email and webhooks, needs PRO'
        }
        onPress={() => openProScreen('Channels')}
      />
    </ListCard>
  );
}
