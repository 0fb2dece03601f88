import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { requestNotificationPermission } from '../../application/notifications/notificationActions.js';
import { handleNotificationPress } from '../../application/notifications/notificationPresses.js';
import {
  recordAppUse,
  refreshBackgroundStatus,
  refreshPermissionStatus,
} from '../../application/notifications/systemStatus.js';
import { useEntitlements } from '../data/useEntitlements.js';
import { useNotificationPermission } from '../data/useNotificationPermission.js';
import { useIsForeground } from '../ui/useIsForeground.js';
import { useServices } from '../useServices.js';

/** Repeats with isForeground: the user may have turned on background refresh. */
function usePushRegistration() {
  const { crashReporter, pushGateway } = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    pushGateway.register().catch(crashReporter.reportError);
  }, [crashReporter, pushGateway, isForeground]);
}

/** Runs on each return to the app, which may be from the system's settings. */
function useSystemStatusRefresh() {
  const services = useServices();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      Promise.all([
        recordAppUse(services),
        refreshPermissionStatus(services),
        refreshBackgroundStatus(services),
      ]).catch(services.crashReporter.reportError);
    }
  }, [services, isForeground]);
}

/** Requests the permission once the first certificate exists. */
function usePermissionPrompt() {
  const services = useServices();
  const { permissionStatus } = useNotificationPermission();
  const { usedSlotCount } = useEntitlements();
  const shouldPrompt = permissionStatus === 'undetermined' && usedSlotCount > 0;

  useEffect(() => {
    if (shouldPrompt) {
      requestNotificationPermission(services).catch(
        services.crashReporter.reportError,
      );
    }
  }, [services, shouldPrompt]);
}

function usePressNavigation() {
  const services = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    const { crashReporter, notifications } = services;

    function openTarget({ screenName, ...params }) {
      if (screenName === 'Details' || screenName === 'Store') {
        navigation.navigate(screenName, params);
      } else {
        navigation.navigate(
          'Tabs',
          { screen: screenName, params },
          { pop: true },
        );
      }
    }

    function handlePress(press) {
      return handleNotificationPress(services, press, openTarget).catch(
        crashReporter.reportError,
      );
    }

    notifications
      .getInitialPress()
      .then(press => press && handlePress(press))
      .catch(crashReporter.reportError);
    return notifications.onPress(handlePress);
  }, [services, navigation]);
}

/** Mount it once, inside the NavigationContainer. */
export function useNotificationEffects() {
  usePushRegistration();
  useSystemStatusRefresh();
  usePermissionPrompt();
  usePressNavigation();
}
