export const IDENTITY_KEY_PREFIX = 'dev.identity/';

/** Keeps in storage what a phone keeps in its keychain or backed-up directory. */
export function createFakeIdentityStorage(storage) {
  return {
    getItem: key => storage.getItem(IDENTITY_KEY_PREFIX + key),
    setItem: (key, value) => storage.setItem(IDENTITY_KEY_PREFIX + key, value),
  };
}
