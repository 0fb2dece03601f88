import { restoreSeenEvents } from '../notifications/notifyNewEvents.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { publishState } from './publishState.js';
import { pullChanges } from './pullChanges.js';
import { replayEdits } from './replayEdits.js';

async function runSync(services) {
  const { localStore } = services;
  let editError = null;
  let syncError = null;
  await localStore.retryLoadCache();
  await localStore.setFields({ isSyncing: true });
  try {
    await restoreSeenEvents(services);
    editError = await replayEdits(services);
    await pullChanges(services);
  } catch (error) {
    syncError = error;
    reportUnexpectedError(services, error);
  }
  await localStore.setFields({
    isSyncing: false,
    isOnline: syncError?.reason !== 'offline',
    syncError,
    editError,
  });
  await publishState(services);
}

/**
 * Loads the cache, replays the queued edits, pulls what changed, and updates
 * the notifications and widgets. One sync runs at a time. It never rejects:
 * a failure is the local store's syncError or editError.
 */
export function syncData(services) {
  return services.syncQueue.runCoalescedTask(() => runSync(services));
}

/** Calls listener(syncError) at the end of each sync; returns unsubscribe. */
function subscribeToSyncs({ localStore }, listener) {
  let wasSyncing = localStore.getConfirmedData().isSyncing;
  return localStore.subscribe(({ isSyncing, syncError }) => {
    const hasEnded = wasSyncing && !isSyncing;
    wasSyncing = isSyncing;
    if (hasEnded) {
      listener(syncError);
    }
  });
}

/** Calls listener after each sync without a syncError; returns unsubscribe. */
export function subscribeToSuccessfulSyncs(services, listener) {
  return subscribeToSyncs(services, syncError => {
    if (syncError === null) {
      listener();
    }
  });
}

/**
 * Call before a request whose result depends on the queued edits: an add needs
 * the slot that a queued delete frees. Rejects as soon as a sync, also one in
 * progress, cannot reach the backend, so that timeouts do not add up.
 */
export async function flushEdits(services) {
  if (services.localStore.getConfirmedData().queuedEdits.length === 0) {
    return;
  }
  await new Promise((resolve, reject) => {
    const unsubscribe = subscribeToSyncs(services, syncError => {
      if (syncError?.reason === 'offline') {
        reject(syncError);
      }
    });
    syncData(services).finally(unsubscribe).then(resolve);
  });
}

/**
 * Like flushEdits, for a request whose result an edit of functionName would
 * overwrite. It also rejects while a server error keeps such an edit queued.
 */
export async function flushConflictingEdits(services, functionName) {
  await flushEdits(services);
  const { editError, queuedEdits } = services.localStore.getConfirmedData();
  if (
    editError &&
    queuedEdits.some(edit => edit.functionName === functionName)
  ) {
    throw editError;
  }
}
