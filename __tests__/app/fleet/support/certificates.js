import { DEFAULT_SETTINGS, getCertificateState } from '@certleaf/domain';
import {
  buildCertificate,
  buildPendingCertificate,
  NOW_MS,
} from '../../support/records.js';

/** Returns record as useCertificates does. */
export function mergeState(record, settings = DEFAULT_SETTINGS) {
  return { ...record, ...getCertificateState(record, settings, NOW_MS) };
}

export function buildCurrentCertificate(fields) {
  return mergeState(buildCertificate(fields));
}

/** Returns an importBatch handler that adds the first freeSlotCount entries. */
export function createImportHandler(freeSlotCount) {
  return ({ entries }) => ({
    results: entries.map((entry, index) =>
      index < freeSlotCount
        ? { outcome: 'added', certificate: buildPendingCertificate(entry) }
        : { outcome: 'slotLimit' },
    ),
  });
}
