import { SECOND_MS } from '@certleaf/domain';
import pTimeout from 'p-timeout';

import { ApiError } from '../domain/errors/ApiError.js';
import { removeCloudData } from '../domain/sync/localData.js';
import { publishState } from './sync/publishState.js';
import { fetchInstallation } from './sync/pullChanges.js';
import { flushEdits, syncData } from './sync/syncData.js';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

async function hasInstallation(api) {
  try {
    return (await fetchInstallation(api)) !== null;
  } catch (error) {
    throw new ApiError('deletionUnconfirmed', error.message);
  }
}

/**
 * Resolves once the backend has answered or no longer has the installation.
 * The call can take minutes and its response can be lost, so getInstallation
 * is polled while it is pending, and once after it has failed.
 */
async function deleteInstallation(api) {
  const settlement = Promise.allSettled([api.callFunction('deleteCloudData')]);
  for (;;) {
    const [{ status, reason }] = await pTimeout(settlement, {
      milliseconds: POLL_INTERVAL_MS,
      fallback: () => [{ status: 'pending' }],
    });
    if (status === 'fulfilled' || !(await hasInstallation(api))) {
      return;
    }
    if (status === 'rejected') {
      throw reason;
    }
  }
}

function removeAllData(data) {
  return {
    ...removeCloudData(data),
    queuedEdits: [],
    rejectedEdits: [],
    cachedValues: {},
    cloudDeletionCount: data.cloudDeletionCount + 1,
  };
}

async function runDeletion(services) {
  const { api, localStore, notifications, publishQueue } = services;
  await deleteInstallation(api);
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
