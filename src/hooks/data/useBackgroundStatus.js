import {
  HIBERNATION_STATUS_KEY,
  LAST_BACKGROUND_SYNC_KEY,
  REFRESH_STATUS_KEY,
} from '../../application/notifications/cachedValues.js';
import { useServices } from '../useServices.js';
import { useCachedValue } from './useCachedValue.js';

const ADVICE_BY_REFRESH_STATUS = {
  batteryRestricted: 'Under Battery, allow background use.',
  denied: 'Turn on Background App Refresh, and turn off Low Power Mode.',
  managed: 'Screen Time or a profile blocks Background App Refresh.',
};

/** refreshAdvice is null unless a system setting stops the background syncs. */
export function useBackgroundStatus() {
  const { backgroundLimits, crashReporter } = useServices();
  const refreshStatus = useCachedValue(REFRESH_STATUS_KEY);

  return {
    refreshStatus,
    refreshAdvice: ADVICE_BY_REFRESH_STATUS[refreshStatus] ?? null,
    lastBackgroundSyncAt: useCachedValue(LAST_BACKGROUND_SYNC_KEY),
    hibernationStatus: useCachedValue(HIBERNATION_STATUS_KEY),
    openRefreshSettings: () =>
      backgroundLimits.openRefreshSettings().catch(crashReporter.reportError),
    openHibernationSettings: () =>
      backgroundLimits
        .openHibernationSettings()
        .catch(crashReporter.reportError),
  };
}
