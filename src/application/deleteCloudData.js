import { removeCloudData } from '../domain/sync/localData.js';
import { publishState } from './sync/publishState.js';
import { replayEdits } from './sync/replayEdits.js';

function removeAllData(data) {
  return {
    ...removeCloudData(data),
    queuedEdits: [],
    rejectedEdits: [],
    cachedValues: {},
    cloudDeletionCount: data.cloudDeletionCount + 1,
  };
}

/**
 * Deletes the installation in the backend, then everything cached. Rejects,
 * with nothing removed from the phone, when the backend does not confirm.
 */
export function deleteCloudData(services) {
  const { api, localStore, publishQueue, syncQueue } = services;
  return syncQueue.runTask(async () => {
    await localStore.loadCache();
    // If the response below is lost, an edit left in the queue would create
    // the installation again.
    await replayEdits(services);
    await api.callFunction('deleteCloudData');
    // A publishState in progress would write its cached values back.
    await publishQueue.runTask(() => localStore.updateData(removeAllData));
    await publishState(services);
    await services.notifications.cancelDisplayedNotifications();
  });
}
