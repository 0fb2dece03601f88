import { createTaskQueue } from '../createTaskQueue.js';
import { syncData } from '../syncData.js';

/** Never creates the installation: only a user's own action does that. */
async function sendPushToken({ api, crashReporter, localStore }, pushToken) {
  const { installation } = localStore.getState();
  if (!pushToken || !installation || installation.pushToken === pushToken) {
    return;
  }
  try {
    await api.callFunction('registerPushToken', { pushToken });
  } catch (error) {
    // A failed call has a reason, and is repeated after the next sync.
    if (!error.reason) {
      crashReporter.reportError(error);
    }
  }
}

function subscribeToSuccessfulSyncs(localStore, listener) {
  let wasSyncing = false;
  localStore.subscribe(({ isSyncing, syncError }) => {
    if (wasSyncing && !isSyncing && syncError === null) {
      listener();
    }
    wasSyncing = isSyncing;
  });
}

/**
 * Syncs on every message, and keeps the backend's pushToken current. Call it
 * once per JavaScript runtime, outside React, so that headless tasks sync too.
 */
export function subscribeToPushGateway(services) {
  const { localStore, pushGateway } = services;
  const tokenQueue = createTaskQueue();
  let pushToken = null;

  function queueTokenUpdate() {
    tokenQueue.runCoalescedTask(() => sendPushToken(services, pushToken));
  }

  pushGateway.onMessage(() => syncData(services));
  pushGateway.onToken(token => {
    pushToken = token;
    queueTokenUpdate();
  });
  subscribeToSuccessfulSyncs(localStore, queueTokenUpdate);
}
