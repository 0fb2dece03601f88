import { DEFAULT_SETTINGS } from '@certleaf/domain';

import { mergeCertificates } from './mergeRecords.js';

const EMPTY_CLOUD_DATA = {
  installation: null,
  settings: DEFAULT_SETTINGS,
  certificates: [],
  certificateCursor: null,
  events: [],
  eventCursor: null,
  hasOlderEvents: false,
  queryResults: [],
};

/** The fields of the local store, before queued edits are applied. */
export const EMPTY_LOCAL_DATA = {
  ...EMPTY_CLOUD_DATA,
  lastSyncedAt: null,
  queuedEdits: [],
  rejectedEdits: [],
  cachedValues: {},

  // The fields below are not persisted.
  isLoaded: false,
  isOnline: true,
  isSyncing: false,
  syncError: null,
  deletedCertificateIds: [],
  // A change of either counter marks the responses in flight as stale.
  storedResultCount: 0,
  cloudDeletionCount: 0,
};

/** Returns data without anything that came from the backend. */
export function removeCloudData(data) {
  return { ...data, ...EMPTY_CLOUD_DATA };
}

/** Returns data without these certificates, their events and their queries. */
export function removeCertificates(data, certificateIds) {
  const removedIds = new Set(certificateIds);
  const isKept = record => !removedIds.has(record.certificateId);
  return {
    ...data,
    certificates: data.certificates.filter(({ id }) => !removedIds.has(id)),
    events: data.events.filter(isKept),
    queryResults: data.queryResults.filter(isKept),
    deletedCertificateIds: [...data.deletedCertificateIds, ...certificateIds],
  };
}

/** Merges certificates, except those deleted since their request was sent. */
export function upsertCertificates(data, certificates) {
  const deletedIds = new Set(data.deletedCertificateIds);
  return {
    ...data,
    certificates: mergeCertificates(
      data.certificates,
      certificates.filter(({ id }) => !deletedIds.has(id)),
    ),
  };
}
