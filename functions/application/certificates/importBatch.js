import { randomUUID } from 'node:crypto';

import {
  createCertificate,
  formatEndpoint,
  parseEndpointFields,
} from '@certleaf/domain';

import { getOrBuildInstallation } from '../installations/installationRecord.js';
import { writeSettingsEffects } from '../installations/updateSettings.js';
import { toPublicCertificate } from './readCertificates.js';

/** Saves the entries that are new and fit, and returns one result per entry. */
function saveEntries(
  transaction,
  { entries, storedCertificates, slotTotal, nowMs },
) {
  const certificateByEndpoint = new Map(
    storedCertificates.map(certificate => [
      formatEndpoint(certificate),
      certificate,
    ]),
  );
  const usedIds = new Set(storedCertificates.map(({ id }) => id));
  const newCertificates = [];

  function saveEntry(entry) {
    if (entry.error) {
      return { outcome: 'invalid', error: entry.error };
    }
    const sameEndpoint = certificateByEndpoint.get(formatEndpoint(entry));
    // An earlier attempt of the same request has added it.
    if (sameEndpoint?.id === entry.id) {
      return {
        outcome: 'added',
        certificate: toPublicCertificate(sameEndpoint),
      };
    }
    if (sameEndpoint || usedIds.has(entry.id)) {
      return { outcome: 'duplicate' };
    }
    if (usedIds.size >= slotTotal) {
      return { outcome: 'slotLimit' };
    }
    const certificate = transaction.setCertificate(
      createCertificate(entry, nowMs),
    );
    certificateByEndpoint.set(formatEndpoint(entry), certificate);
    usedIds.add(entry.id);
    newCertificates.push(certificate);
    return { outcome: 'added', certificate: toPublicCertificate(certificate) };
  }

  const results = entries.map(entry => ({
    host: entry.host,
    port: entry.port,
    ...saveEntry(entry),
  }));
  return { results, newCertificates };
}

/**
 * Saves the new entries as pending; a job checks them in the background.
 * request.settings commit with them, so a restore is all or nothing.
 */
export function importBatch(adapters, installationId, request) {
  const entries = request.entries.map(entry => ({
    id: randomUUID(),
    ...entry,
    ...parseEndpointFields(entry),
  }));

  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const nowMs = adapters.clock.getNowMs();
      const installation = await getOrBuildInstallation(
        transaction,
        installationId,
        nowMs,
      );
      const storedCertificates = await transaction.listCertificates();
      const { results, newCertificates } = saveEntries(transaction, {
        entries,
        storedCertificates,
        slotTotal: installation.slotTotal,
        nowMs,
      });

      const settings = { ...installation.settings, ...request.settings };
      if (request.settings) {
        writeSettingsEffects(transaction, storedCertificates, settings, nowMs);
      }
      if (newCertificates.length > 0 || request.settings) {
        transaction.setInstallation({
          ...installation,
          settings,
          certificateCount: storedCertificates.length + newCertificates.length,
        });
        transaction.queueChecks(newCertificates, nowMs);
      }
      return { results };
    },
  );
}
