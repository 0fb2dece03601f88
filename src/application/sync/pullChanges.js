import {
  isInstallationReplaced,
  removeCertificates,
  removeCloudData,
} from '../../domain/sync/localData.js';
import {
  mergeCertificates,
  mergeEvents,
} from '../../domain/sync/mergeRecords.js';
import { isNewTransfer } from '../../domain/sync/transferProgress.js';
import { addLossNotification } from '../purchases/notifyLostPurchases.js';
import { fetchEventChanges } from './fetchEventChanges.js';
import { fetchInstallation } from './fetchInstallation.js';
import { dismissDeletionNotice, showDeletionNotice } from './syncNotices.js';

async function fetchCertificateChanges(api, data, certificateCount) {
  const listCertificates = request =>
    api.callFunction('listCertificates', request, {
      responseRecordCount: certificateCount,
    });

  if (data.certificateCursor !== null) {
    const changes = await listCertificates({
      syncCursor: data.certificateCursor,
    });
    const certificates = mergeCertificates(
      data.certificates,
      changes.certificates,
    );
    // The backend keeps no tombstones: a deletion changes only the count.
    if (certificates.length === certificateCount) {
      return { ...changes, deletedIds: [] };
    }
  }
  const listing = await listCertificates({});
  const listedIds = new Set(listing.certificates.map(({ id }) => id));
  const knownIds = data.certificates.map(({ id }) => id);
  return { ...listing, deletedIds: knownIds.filter(id => !listedIds.has(id)) };
}

/** Drops the cache and the queued edits of a deleted or transferred installation. */
function removeReplacedData(data, installation) {
  return isInstallationReplaced(data, installation)
    ? { ...removeCloudData(data), queuedEdits: [] }
    : data;
}

/** Returns the value of fetchInstallation, with what changed since the cursors. */
async function fetchChanges(api, cachedData) {
  const response = await fetchInstallation(api);
  if (response.installation === null) {
    return response;
  }
  const { installation, settings } = response;
  const data = removeReplacedData(cachedData, installation);
  const [certificateChanges, eventChanges] = await Promise.all([
    fetchCertificateChanges(api, data, installation.certificateCount),
    fetchEventChanges(api, data, installation.certificateCount),
  ]);
  return { installation, settings, certificateChanges, eventChanges };
}

function applyChanges(cachedData, changes) {
  const { installation, settings, certificateChanges, eventChanges } = changes;
  const data = removeReplacedData(cachedData, installation);
  if (installation === null) {
    return {
      ...removeCloudData(data),
      keptEntitlements: changes.keptEntitlements,
    };
  }
  const mergedData = {
    ...data,
    cachedValues: addLossNotification(data, installation),
    installation,
    settings,
    certificates: mergeCertificates(
      data.certificates,
      certificateChanges.certificates,
    ),
    certificateCursor: certificateChanges.syncCursor,
    events: mergeEvents(data.events, eventChanges.events),
    eventCursor: eventChanges.syncCursor,
    hasOlderEvents: eventChanges.hasOlderEvents,
  };
  const nextData = removeCertificates(
    mergedData,
    certificateChanges.deletedIds,
  );
  return {
    ...nextData,
    unreadEventCount: eventChanges.unreadCount ?? nextData.unreadEventCount,
  };
}

/** Stores what changed in the backend, together with the new cursors. */
export async function pullChanges(services) {
  const { api, clock, localStore } = services;
  const data = localStore.getConfirmedData();
  const lastSyncedAt = clock.getNowMs();
  const changes = await fetchChanges(api, data);
  if (
    localStore.getConfirmedData().storedResultCount !== data.storedResultCount
  ) {
    // An add, check or purchase finished meanwhile; changes may predate it.
    await pullChanges(services);
    return;
  }
  await localStore.updateData(latestData => ({
    ...applyChanges(latestData, changes),
    lastSyncedAt,
  }));
  if (isNewTransfer(data.installation, changes.installation)) {
    await dismissDeletionNotice(services);
  } else if (isInstallationReplaced(data, changes.installation)) {
    await showDeletionNotice(services);
  }
}
