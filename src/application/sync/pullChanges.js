import {
  removeCertificates,
  removeCloudData,
} from '../../domain/sync/localData.js';
import {
  mergeCertificates,
  mergeEvents,
} from '../../domain/sync/mergeRecords.js';

/** Returns {installation, settings}, or null when the backend has none. */
async function fetchInstallation(api) {
  try {
    return await api.callFunction('getInstallation');
  } catch (error) {
    if (error.reason === 'notFound') {
      return null;
    }
    throw error;
  }
}

async function fetchCertificateChanges(api, data, expectedCount) {
  if (data.certificateCursor !== null) {
    const changes = await api.callFunction('listCertificates', {
      syncCursor: data.certificateCursor,
    });
    const merged = mergeCertificates(data.certificates, changes.certificates);
    // The backend keeps no tombstones: a deletion changes only the count.
    if (merged.length === expectedCount) {
      return { ...changes, deletedIds: [] };
    }
  }
  const listing = await api.callFunction('listCertificates');
  const listedIds = new Set(listing.certificates.map(({ id }) => id));
  const knownIds = data.certificates.map(({ id }) => id);
  return { ...listing, deletedIds: knownIds.filter(id => !listedIds.has(id)) };
}

/** Returns every event since the cursor; without one, the newest page. */
async function fetchEventChanges(api, { eventCursor, hasOlderEvents }) {
  if (eventCursor === null) {
    const firstPage = await api.callFunction('listEvents');
    return { ...firstPage, hasOlderEvents: firstPage.pageCursor !== null };
  }
  const events = [];
  let page = { syncCursor: eventCursor };
  do {
    page = await api.callFunction('listEvents', {
      syncCursor: page.syncCursor,
    });
    events.push(...page.events);
  } while (page.pageCursor !== null);
  return { events, syncCursor: page.syncCursor, hasOlderEvents };
}

/** Drops the cache of an installation that was deleted and created again. */
function removeReplacedData(data, installation) {
  const isReplaced =
    data.installation !== null &&
    data.installation.createdAt !== installation.createdAt;
  return isReplaced ? removeCloudData(data) : data;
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
    fetchEventChanges(api, data),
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
  return removeCertificates(mergedData, certificateChanges.deletedIds);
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
    return pullChanges(services);
  }
  return localStore.updateData(current => ({
    ...applyChanges(current, changes),
    lastSyncedAt,
  }));
}
