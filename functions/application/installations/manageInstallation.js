import { applySettings } from '@certleaf/domain';

import { createInstallationNotFoundError } from '../requestErrors.js';
import { getOrBuildInstallation } from './installationRecord.js';

/** The settings that applySettings reads. */
const CERTIFICATE_SETTING_NAMES = [
  'reminderDays',
  'autoRenewEnabled',
  'checkIntervalHours',
];

/** Writes those of certificates that settings change. */
export function writeStatusChanges(transaction, certificates, settings, nowMs) {
  for (const certificate of certificates) {
    const updatedCertificate = applySettings(certificate, settings, nowMs);
    const hasChanged = Object.entries(updatedCertificate).some(
      ([fieldName, value]) => value !== certificate[fieldName],
    );
    if (hasChanged) {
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
      if (CERTIFICATE_SETTING_NAMES.some(name => name in changes)) {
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
