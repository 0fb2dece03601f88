const DEVICE_ID_KEY = 'notifications/deviceId';

// A random id that is not saved would be another one after each launch.
const FALLBACK_DEVICE_ID = 'unsaved';

/** Resolves to the id that distinguishes this phone from others with its uid. */
export async function ensureDeviceId({ createId, localStore }) {
  if (localStore.getCachedValue(DEVICE_ID_KEY) === null) {
    const isSaved = await localStore.setCachedValue(DEVICE_ID_KEY, createId());
    if (!isSaved) {
      await localStore.setCachedValue(DEVICE_ID_KEY, FALLBACK_DEVICE_ID);
    }
  }
  return localStore.getCachedValue(DEVICE_ID_KEY);
}
