import { createInstallationNotFoundError } from '../requestErrors.js';

/** The app sends a token unprompted, so this must not create the record. */
export async function registerPushToken(
  adapters,
  installationId,
  { pushToken },
) {
  const isStored = await adapters.installations.updateInstallation(
    installationId,
    { pushToken },
  );
  if (!isStored) {
    throw createInstallationNotFoundError();
  }
  return {};
}
