import { useState } from 'react';

import { useBackgroundStatus } from '../../hooks/data/useBackgroundStatus.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useNotificationPermission } from '../../hooks/data/useNotificationPermission.js';
import { useServices } from '../../hooks/useServices.js';
import { Banner } from '../ui/Banner.js';
import { HibernationSheet } from './HibernationSheet.js';

const DISMISSED_KEY = 'notifications/isHibernationBannerDismissed';

/** Dismissible, because the inactivity trigger warns again before Android hibernates the app. */
function HibernationBanner() {
  const { localStore } = useServices();
  const isDismissed = useCachedValue(DISMISSED_KEY);
  const { usedSlotCount } = useEntitlements();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (isDismissed || usedSlotCount === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="sleep"
        title="Alerts could stop in a few months"
        message="Android pauses apps that you don’t open."
        actionLabel="Keep alerts on"
        onAction={() => setIsSheetVisible(true)}
        onDismiss={() => localStore.setCachedValue(DISMISSED_KEY, true)}
      />
      <HibernationSheet
        isVisible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Shows the first of: denied notifications, denied background refresh, hibernation. */
export function AlertsBlockedBanner() {
  const { permissionStatus, changePermission } = useNotificationPermission();
  const { refreshAdvice, hibernationStatus, openRefreshSettings } =
    useBackgroundStatus();

  if (permissionStatus === 'denied') {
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
  if (refreshAdvice !== null) {
    return (
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        title="Background updates are off"
        message={`You’ll only hear of a broken site when you open Certleaf. ${refreshAdvice}`}
        actionLabel="Open system settings"
        onAction={openRefreshSettings}
      />
    );
  }
  return hibernationStatus === 'enabled' ? <HibernationBanner /> : null;
}
