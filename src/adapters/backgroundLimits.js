import { requireNativeModule } from 'expo';
import { Linking, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const REFRESH_STATUSES = {
  [BackgroundFetch.STATUS_AVAILABLE]: 'available',
  [BackgroundFetch.STATUS_DENIED]:
    Platform.OS === 'android' ? 'batteryRestricted' : 'denied',
  [BackgroundFetch.STATUS_RESTRICTED]: 'managed',
};

/** The system settings that can keep the app from running in the background. */
export function createBackgroundLimits() {
  const appHibernation =
    Platform.OS === 'android' ? requireNativeModule('AppHibernation') : null;

  return {
    /**
     * Resolves to 'available', 'batteryRestricted' (Android), 'denied' (iOS) or
     * 'managed' (iOS, by Screen Time or a device profile).
     */
    getRefreshStatus: async () =>
      REFRESH_STATUSES[await BackgroundFetch.status()],
    openRefreshSettings: () => Linking.openSettings(),
    /** Resolves to 'enabled', 'disabled' or 'unavailable'. */
    getHibernationStatus: async () =>
      appHibernation?.getStatus() ?? 'unavailable',
    openHibernationSettings: () => appHibernation.openSettings(),
  };
}
