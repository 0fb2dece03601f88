import { createInstallationNotFoundError } from '../refusals.js';
import { buildNewInstallation } from './ensureInstallation.js';
import { toPublicInstallation } from './installationRecord.js';

export async function getInstallation(adapters, installationId) {
  const installation =
    await adapters.installations.getInstallation(installationId);
  if (!installation) {
    throw createInstallationNotFoundError();
  }
  return {
    installation: toPublicInstallation(installation),
    settings: installation.settings,
  };
}

export function updateSettings(adapters, installationId, changes) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const installation =
        (await transaction.getInstallation()) ??
        (await buildNewInstallation(adapters, installationId));
      const settings = { ...installation.settings, ...changes };
      transaction.setInstallation({ ...installation, settings });
      return { settings };
    },
  );
}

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
