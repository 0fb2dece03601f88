import { ApiError } from '../domain/errors/ApiError.js';
import { createTaskQueue } from './createTaskQueue.js';
import { createLocalStore } from './localStore/createLocalStore.js';
import { markSeenRemindersRead } from './notifications/notificationPresses.js';
import { subscribeToPushGateway } from './notifications/subscribeToPushGateway.js';
import { subscribeToSuccessfulSyncs } from './sync/syncData.js';

/** Wraps api so that no response from before Delete cloud data is delivered. */
function rejectResponsesAfterDeletion(api, localStore) {
  async function callFunction(functionName, request = {}, options = {}) {
    const { cloudDeletionCount } = localStore.getConfirmedData();
    const response = await api.callFunction(functionName, request, options);
    if (
      localStore.getConfirmedData().cloudDeletionCount !== cloudDeletionCount
    ) {
      throw new ApiError(
        'dataDeleted',
        `Cloud data was deleted while ${functionName} was in flight`,
      );
    }
    return response;
  }

  return { callFunction };
}

/** Call once per JavaScript runtime; screens and headless tasks share it. */
export function createServices(adapters) {
  const localStore = createLocalStore(adapters);
  const services = {
    ...adapters,
    api: rejectResponsesAfterDeletion(adapters.api, localStore),
    localStore,
    syncQueue: createTaskQueue(),
    publishQueue: createTaskQueue(),
    scheduledNotificationById: new Map(),
  };
  subscribeToPushGateway(services);
  subscribeToSuccessfulSyncs(services, () =>
    markSeenRemindersRead(services).catch(adapters.crashReporter.reportError),
  );
  return services;
}
