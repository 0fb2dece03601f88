import { removeCloudData } from '../domain/localData.js';
import { publishState } from './publishState.js';
import { replayEdits } from './replayEdits.js';

/**
 * Deletes the installation in the backend, then everything cached. Rejects,
 * with nothing removed from the phone, when the backend does not confirm.
 */
export function deleteCloudData(services) {
  const { api, localStore, syncQueue } = services;
  return syncQueue.runTask(async () => {
    await localStore.load();
    // If the response below is lost, an edit left in the queue would create
    // the installation again.
    await replayEdits(services);
    await api.callFunction('deleteCloudData');
    await localStore.updateData(data => ({
      ...removeCloudData(data),
      queuedEdits: [],
      refusedEdits: [],
      cachedValues: {},
      cloudDeletionCount: data.cloudDeletionCount + 1,
    }));
    await publishState(services);
  });
}
