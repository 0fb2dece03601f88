import { isSameJson } from '../../domain/sync/mergeRecords.js';

export const PERMISSION_STATUS_KEY = 'notifications/permissionStatus';
export const PRESSED_IDS_KEY = 'notifications/pressedIds';
export const SEEN_EVENTS_KEY = 'notifications/seenEvents';
export const TRIGGERS_KEY = 'notifications/triggers';

/** Skips the storage write when value is what key holds already. */
export async function saveChangedValue(localStore, key, value) {
  if (!isSameJson(localStore.getCachedValue(key), value)) {
    await localStore.setCachedValue(key, value);
  }
}
