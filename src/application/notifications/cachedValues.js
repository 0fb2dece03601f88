import { isSameJson } from '../../domain/equality.js';

export const FIRED_TRIGGERS_KEY = 'notifications/firedTriggers';
export const HIBERNATION_STATUS_KEY = 'notifications/hibernationStatus';
export const LAST_BACKGROUND_SYNC_KEY = 'notifications/lastBackgroundSyncAt';
export const LAST_OPENED_KEY = 'notifications/lastOpenedAt';
export const PERMISSION_STATUS_KEY = 'notifications/permissionStatus';
export const PRESSED_IDS_KEY = 'notifications/pressedIds';
export const REFRESH_STATUS_KEY = 'notifications/refreshStatus';
export const SCHEDULED_TRIGGERS_KEY = 'notifications/triggers';
export const SEEN_EVENTS_KEY = 'notifications/seenEvents';

const EMPTY_LIST = [];

/** Returns the array under key, whose identity changes only with its content. */
export function getCachedList(localStore, key) {
  return localStore.getCachedValue(key) ?? EMPTY_LIST;
}

/** Skips the storage write when value is what key holds already. */
export async function saveChangedValue(localStore, key, value) {
  if (!isSameJson(localStore.getCachedValue(key), value)) {
    await localStore.setCachedValue(key, value);
  }
}
