import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { publishState } from './publishState.js';
import { pullChanges } from './pullChanges.js';
import { recordEditFailure, replayEdits } from './replayEdits.js';

async function exchangeChanges(services) {
  const editFailure = await replayEdits(services);
  // A failing edit must not keep new alerts from arriving.
  await pullChanges(services);
  if (editFailure !== null) {
    await recordEditFailure(services, editFailure);
    throw editFailure.error;
  }
}

async function runSync(services) {
  const { localStore } = services;
  let syncError = null;
  await localStore.setFields({ isSyncing: true });
  try {
    await exchangeChanges(services);
  } catch (error) {
    syncError = error;
    reportUnexpectedError(services, error);
  }
  await localStore.setFields({
    isSyncing: false,
    isOnline: syncError?.reason !== 'offline',
    syncError,
  });
  await publishState(services);
}

/**
 * Loads the cache, replays the queued edits, pulls what changed, and updates
 * the notifications and widgets. One sync runs at a time. It never rejects:
 * a failure is the local store's syncError.
 */
export function syncData(services) {
  return services.syncQueue.runCoalescedTask(() => runSync(services));
}

/**
 * Call before a request whose result depends on the queued edits: an add needs
 * the slot that a queued delete frees.
 */
export async function flushEdits(services) {
  if (services.localStore.getConfirmedData().queuedEdits.length > 0) {
    await syncData(services);
  }
}

/** Calls listener after each sync that had no error; returns unsubscribe. */
export function subscribeToSuccessfulSyncs({ localStore }, listener) {
  let wasSyncing = localStore.getConfirmedData().isSyncing;
  return localStore.subscribe(({ isSyncing, syncError }) => {
    const hasEnded = wasSyncing && !isSyncing;
    wasSyncing = isSyncing;
    if (hasEnded && syncError === null) {
      listener();
    }
  });
}
