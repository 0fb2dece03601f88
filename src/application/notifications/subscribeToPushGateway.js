import { createTaskQueue } from '../createTaskQueue.js';
import { recoverPurchases } from '../purchases/recoverPurchases.js';
import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { subscribeToSuccessfulSyncs, syncData } from '../sync/syncData.js';
import { LAST_BACKGROUND_SYNC_KEY } from './cachedValues.js';

/** Never creates the installation: only a user's own action does that. */
async function sendPushToken(services, pushToken) {
  const { api, localStore } = services;
  const { installation } = localStore.getOptimisticData();
  if (!pushToken || !installation || installation.pushToken === pushToken) {
    return;
  }
  try {
    await api.callFunction('registerPushToken', { pushToken });
  } catch (error) {
    // The call is retried after the next sync.
    reportUnexpectedError(services, error);
  }
}

async function handleMessage(services, { isForeground = false } = {}) {
  const { localStore } = services;
  await syncData(services);
  const { lastSyncedAt, syncError } = localStore.getConfirmedData();
  if (!isForeground && syncError === null) {
    await localStore.setCachedValue(LAST_BACKGROUND_SYNC_KEY, lastSyncedAt);
    // Google Play refunds a paid order that is not delivered within 3 days.
    await recoverPurchases(services);
  }
}

/**
 * Syncs on every message, and keeps the backend's pushToken current. Call it
 * once per JavaScript runtime, outside React, so that headless tasks sync too.
 */
export function subscribeToPushGateway(services) {
  const { pushGateway } = services;
  const tokenQueue = createTaskQueue();
  let pushToken = null;

  function queueTokenUpdate() {
    tokenQueue.runCoalescedTask(() => sendPushToken(services, pushToken));
  }

  pushGateway.onMessage(message => handleMessage(services, message));
  pushGateway.onToken(token => {
    pushToken = token;
    queueTokenUpdate();
  });
  subscribeToSuccessfulSyncs(services, queueTokenUpdate);
}
