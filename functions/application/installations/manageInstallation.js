import { toPublicInstallation, updateStatus } from '@certleaf/domain';

import { createInstallationNotFoundError } from '../requestErrors.js';
import { getOrBuildInstallation } from './installationRecord.js';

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

async function updateCertificateStatuses(transaction, settings, nowMs) {
  for (const stored of await transaction.listCertificates()) {
    const updated = updateStatus(stored, settings, nowMs);
    if (updated.status !== stored.status) {
      transaction.updateCertificate(updated);
    }
  }
}

export function updateSettings(adapters, installationId, changes) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const nowMs = adapters.clock.getNowMs();
      const installation = await getOrBuildInstallation(
        transaction,
        installationId,
        nowMs,
      );
      const settings = { ...installation.settings, ...changes };
      if (changes.reminderDays) {
        await updateCertificateStatuses(transaction, settings, nowMs);
      }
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
