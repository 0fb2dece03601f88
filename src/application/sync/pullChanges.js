import {
  removeCertificates,
  removeCloudData,
} from '../../domain/sync/localData.js';
import {
  mergeCertificates,
  mergeEvents,
} from '../../domain/sync/mergeRecords.js';
import { fetchEventChanges } from './fetchEventChanges.js';
import { showDeletionNotice } from './syncNotices.js';

/** Returns {installation, settings}, or null when the backend has none. */
export async function fetchInstallation(api) {
  try {
    return await api.callFunction('getInstallation');
  } catch (error) {
    if (error.reason === 'notFound') {
      return null;
    }
    throw error;
  }
}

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

/** Returns whether the cached installation no longer exists; installation may be null. */
function isInstallationDeleted(data, installation) {
  return (
    data.installation !== null &&
    data.installation.createdAt !== installation?.createdAt
  );
}

/** Drops the cache of an installation that was deleted and created again. */
function removeReplacedData(data, installation) {
  return isInstallationDeleted(data, installation)
    ? removeCloudData(data)
    : data;
}

/** Returns what changed since the cursors, or null without an installation. */
async function fetchChanges(api, cachedData) {
  const response = await fetchInstallation(api);
  if (response === null) {
    return null;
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
  if (changes === null) {
    return removeCloudData(cachedData);
  }
  const { installation, settings, certificateChanges, eventChanges } = changes;
  const data = removeReplacedData(cachedData, installation);
  const mergedData = {
    ...data,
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
  if (isInstallationDeleted(data, changes?.installation)) {
    await showDeletionNotice(services);
    await services.notifications.cancelDisplayedNotifications();
  }
}
