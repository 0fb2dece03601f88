import { updateStatus } from '@certleaf/domain';

import { createInstallationNotFoundError } from '../requestErrors.js';
import { getOrBuildInstallation } from './installationRecord.js';

/** Writes those of certificates that have another status under settings. */
export function writeStatusChanges(transaction, certificates, settings, nowMs) {
  for (const certificate of certificates) {
    const updatedCertificate = updateStatus(certificate, settings, nowMs);
    if (updatedCertificate.status !== certificate.status) {
      transaction.updateCertificate(updatedCertificate);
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
        const certificates = await transaction.listCertificates();
        writeStatusChanges(transaction, certificates, settings, nowMs);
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
