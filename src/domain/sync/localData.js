import { DEFAULT_SETTINGS, getEntitlements } from '@certleaf/domain';

import { mergeCertificates } from './mergeRecords.js';
import { replaceEvents } from './unreadCount.js';

const EMPTY_CLOUD_DATA = {
  installation: null,
  // While installation is null, what the purchases give to the next record.
  keptEntitlements: null,
  settings: DEFAULT_SETTINGS,
  certificates: [],
  certificateCursor: null,
  events: [],
  eventCursor: null,
  hasOlderEvents: false,
  // The backend's count, which includes the events that are not loaded.
  unreadEventCount: null,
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
  // Whether the phone has a network; null until the system has reported it.
  isConnected: null,
  // False without a network and while the backend is unreachable.
  isOnline: true,
  isSyncing: false,
  // The error of the last sync, and of an edit that it left in the queue.
  syncError: null,
  editError: null,
  deletedCertificateIds: [],
  // A change of either counter marks the responses in flight as stale.
  storedResultCount: 0,
  cloudDeletionCount: 0,
};

/** Returns data without anything that came from the backend. */
export function removeCloudData(data) {
  return { ...data, ...EMPTY_CLOUD_DATA };
}

/** Returns whether data.installation was deleted or transferred. installation may be null. */
export function isInstallationReplaced(data, installation) {
  return (
    data.installation !== null &&
    data.installation.createdAt !== installation?.createdAt
  );
}

export function getOwnedEntitlements({ installation, keptEntitlements }) {
  const { proOwned, slotTotal, ownedProductIds } =
    installation ?? keptEntitlements ?? getEntitlements([]);
  return { proOwned, slotTotal, ownedProductIds };
}

/** Returns data without these certificates, their events and their queries. */
export function removeCertificates(data, certificateIds) {
  if (certificateIds.length === 0) {
    return data;
  }
  const removedIds = new Set(certificateIds);
  const isKept = record => !removedIds.has(record.certificateId);
  return {
    ...replaceEvents(data, data.events.filter(isKept)),
    certificates: data.certificates.filter(({ id }) => !removedIds.has(id)),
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
