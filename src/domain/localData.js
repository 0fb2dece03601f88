import { DEFAULT_SETTINGS } from '@certleaf/domain';

import { mergeCertificates } from './records.js';

/** Everything that the app knows, before queued edits are applied. */
export const EMPTY_LOCAL_DATA = {
  installation: null,
  settings: DEFAULT_SETTINGS,
  certificates: [],
  certificateCursor: null,
  events: [],
  eventCursor: null,
  hasOlderEvents: false,
  lastSyncedAt: null,
  queuedEdits: [],
  refusedEdits: [],
  queryResults: [],
  cachedValues: {},

  // The fields below are not persisted.
  isLoaded: false,
  isOnline: true,
  isSyncing: false,
  syncError: null,
  deletedCertificateIds: [],
  // Counters that tell a request in flight that its response is out of date.
  storedResultCount: 0,
  cloudDeletionCount: 0,
};

/** Returns data without anything that came from the backend. */
export function removeCloudData(data) {
  return {
    ...data,
    installation: null,
    settings: DEFAULT_SETTINGS,
    certificates: [],
    certificateCursor: null,
    events: [],
    eventCursor: null,
    hasOlderEvents: false,
    queryResults: [],
  };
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

/** Merges records from a response that may have been overtaken by a delete. */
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
