import { SECOND_MS } from '@certleaf/domain';

import { ApiError } from '../domain/errors/ApiError.js';
import {
  getOwnedEntitlements,
  removeCloudData,
} from '../domain/sync/localData.js';
import { fetchInstallation } from './sync/fetchInstallation.js';
import { publishState } from './sync/publishState.js';
import { flushEdits, syncData } from './sync/syncData.js';
import { waitForOutcome } from './waitForOutcome.js';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

async function isDeleted(api) {
  try {
    return (await fetchInstallation(api)).installation === null;
  } catch (error) {
    throw new ApiError('deletionUnconfirmed', error.message);
  }
}

function removeAllData(data) {
  return {
    ...removeCloudData(data),
    keptEntitlements: getOwnedEntitlements(data),
    queuedEdits: [],
    rejectedEdits: [],
    cachedValues: {},
    cloudDeletionCount: data.cloudDeletionCount + 1,
  };
}

async function runDeletion(services) {
  const { api, localStore, notifications, publishQueue } = services;
  await waitForOutcome(
    api.callFunction('deleteCloudData'),
    () => isDeleted(api),
    POLL_INTERVAL_MS,
  );
  // A publishState in progress would write its cached values back.
  await publishQueue.runTask(() => localStore.updateData(removeAllData));
  await publishState(services);
  await notifications.cancelDisplayedNotifications();
}

/**
 * Deletes the installation in the backend, then everything cached. Rejects,
 * with nothing removed from the phone, when the backend does not confirm.
 */
export async function deleteCloudData(services) {
  // An edit left in the queue could create the installation again.
  await flushEdits(services);
  try {
    await services.syncQueue.runTask(() => runDeletion(services));
  } catch (error) {
    // A sync reports a deletion that went through, or marks the data as stale.
    syncData(services);
    throw error;
  }
}
