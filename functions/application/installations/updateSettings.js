import { applySettings } from '@certleaf/domain';

import { getOrBuildInstallation } from './installationRecord.js';

/** The settings that applySettings reads. */
const CERTIFICATE_SETTING_NAMES = [
  'reminderDays',
  'autoRenewEnabled',
  'checkIntervalHours',
];

/** Writes those of certificates whose status, watch or schedule settings change. */
export function writeSettingsEffects(
  transaction,
  certificates,
  settings,
  nowMs,
) {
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
        writeSettingsEffects(transaction, certificates, settings, nowMs);
      }
      transaction.setInstallation({ ...installation, settings });
      return { settings };
    },
  );
}
