import { DAY_MS } from '@certleaf/domain';
import { useState } from 'react';

import { sendTestNotification } from '../../application/notifications/notificationActions.js';
import { HibernationSheet } from '../../components/notifications/HibernationSheet.js';
import { Badge } from '../../components/ui/Badge.js';
import { ListCard } from '../../components/ui/Card.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { formatTimeAgo } from '../../domain/format.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useBackgroundStatus } from '../../hooks/data/useBackgroundStatus.js';
import { useNotificationPermission } from '../../hooks/data/useNotificationPermission.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { BlockedSettingRow } from './BlockedSettingRow.js';

// The app asks for a background sync every 30 minutes; the system decides.
const MAX_BACKGROUND_INTERVAL_MS = 2 * DAY_MS;

function NotificationsRow() {
  const { permissionStatus, changePermission } = useNotificationPermission();

  if (permissionStatus !== 'granted') {
    return (
      <BlockedSettingRow
        icon="bell-off-outline"
        title="Notifications"
        warning="Alerts show only inside Certleaf"
        actionLabel="Turn on"
        onAction={changePermission}
      />
    );
  }
  return (
    <ListRow
      icon="bell-outline"
      title="Notifications"
      trailing={<Badge label="Allowed" tone="ok" />}
      accessibilityLabel="Notifications, Allowed"
      onPress={changePermission}
    />
  );
}

function BackgroundUpdatesRow() {
  const { refreshAdvice, lastBackgroundSyncAt, openRefreshSettings } =
    useBackgroundStatus();
  const nowMs = useNowMs();
  const hasRun = lastBackgroundSyncAt !== null;
  const subtitle = hasRun
    ? `Last one ${formatTimeAgo(lastBackgroundSyncAt, nowMs)}`
    : 'None yet';

  if (refreshAdvice !== null) {
    return (
      <BlockedSettingRow
        icon="cloud-off-outline"
        title="Background updates"
        subtitle={subtitle}
        warning={refreshAdvice}
        actionLabel="Turn on"
        onAction={openRefreshSettings}
      />
    );
  }
  const isDelayed =
    hasRun && nowMs - lastBackgroundSyncAt > MAX_BACKGROUND_INTERVAL_MS;
  const badge = isDelayed
    ? { label: 'Delayed', tone: 'warning' }
    : { label: 'On', tone: 'ok' };
  return (
    <ListRow
      icon="cloud-sync-outline"
      title="Background updates"
      subtitle={subtitle}
      trailing={<Badge {...badge} />}
      accessibilityLabel={`Background updates, ${badge.label}, ${subtitle}`}
      onPress={openRefreshSettings}
    />
  );
}

function HibernationRow() {
  const { hibernationStatus, openHibernationSettings } = useBackgroundStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  if (hibernationStatus === 'disabled') {
    return (
      <ListRow
        icon="sleep"
        title="Paused when unused"
        trailing={<Badge label="Never" tone="ok" />}
        accessibilityLabel="Paused when unused, Never"
        onPress={openHibernationSettings}
      />
    );
  }
  return (
    <>
      <BlockedSettingRow
        icon="sleep"
        title="Paused when unused"
        warning="Android would stop alerts in a few months"
        actionLabel="Turn off"
        onAction={() => setIsSheetVisible(true)}
      />
      <HibernationSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function TestNotificationRow() {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { runAction, isRunning } = useAsyncAction(async () => {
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
    <ListRow
      icon="bell-ring-outline"
      title="Send a test notification"
      hasChevron
      isLoading={isRunning}
      onPress={runAction}
    />
  );
}

/** A row appears once its status has been read from the system. */
export function PhoneAlertsCard() {
  const { permissionStatus } = useNotificationPermission();
  const { refreshStatus, hibernationStatus } = useBackgroundStatus();

  return (
    <ListCard>
      {permissionStatus !== null && <NotificationsRow />}
      {refreshStatus !== null && <BackgroundUpdatesRow />}
      {['enabled', 'disabled'].includes(hibernationStatus) && (
        <HibernationRow />
      )}
      <TestNotificationRow />
    </ListCard>
  );
}
