import {
  HIBERNATION_STATUS_KEY,
  LAST_OPENED_KEY,
  PERMISSION_STATUS_KEY,
  REFRESH_STATUS_KEY,
  saveChangedValue,
} from './cachedValues.js';

/** Reads the permission from the system, stores it for the screens and returns it. */
export async function refreshPermissionStatus({ localStore, notifications }) {
  await localStore.loadCache();
  const permissionStatus = await notifications.getPermissionStatus();
  await saveChangedValue(localStore, PERMISSION_STATUS_KEY, permissionStatus);
  return permissionStatus;
}

export function recordAppUse({ clock, localStore }) {
  return localStore.setCachedValue(LAST_OPENED_KEY, clock.getNowMs());
}

/** Stores whether the system allows background syncs, and whether it hibernates the app. */
export async function refreshBackgroundStatus(services) {
  const { backgroundLimits, localStore } = services;
  await localStore.loadCache();
  // After an update, a headless task can run before the app is first opened.
  if (localStore.getCachedValue(LAST_OPENED_KEY) === null) {
    await recordAppUse(services);
  }
  const refreshStatus = await backgroundLimits.getRefreshStatus();
  await saveChangedValue(localStore, REFRESH_STATUS_KEY, refreshStatus);
  const hibernationStatus = await backgroundLimits.getHibernationStatus();
  await saveChangedValue(localStore, HIBERNATION_STATUS_KEY, hibernationStatus);
}
