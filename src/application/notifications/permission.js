import { PERMISSION_STATUS_KEY, saveChangedValue } from './cachedValues.js';

/** Reads the permission from the system, stores it for the screens and returns it. */
export async function refreshPermissionStatus({ localStore, notifications }) {
  await localStore.loadCache();
  const permissionStatus = await notifications.getPermissionStatus();
  await saveChangedValue(localStore, PERMISSION_STATUS_KEY, permissionStatus);
  return permissionStatus;
}
