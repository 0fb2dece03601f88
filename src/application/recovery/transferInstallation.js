import { SECOND_MS } from '@certleaf/domain';

import {
  getTransferRatio,
  isNewTransfer,
} from '../../domain/sync/transferProgress.js';
import { fetchInstallation } from '../sync/fetchInstallation.js';
import { flushEdits, syncData } from '../sync/syncData.js';
import { waitForOutcome } from '../waitForOutcome.js';

const POLL_INTERVAL_MS = SECOND_MS;

async function runTransfer({ api, localStore }, recoveryCode, onProgress) {
  const previousInstallation = localStore.getConfirmedData().installation;

  async function hasArrived() {
    try {
      const { installation } = await fetchInstallation(api);
      return isNewTransfer(previousInstallation, installation);
    } catch (error) {
      const ratio = getTransferRatio(error);
      if (ratio !== null) {
        onProgress(ratio);
      }
      return false;
    }
  }

  await waitForOutcome(
    api.callFunction('transferInstallation', { recoveryCode }),
    hasArrived,
    POLL_INTERVAL_MS,
  );
  onProgress(1);
}

/**
 * Moves the installation of recoveryCode to this phone, and syncs it. It calls
 * onProgress(ratio) meanwhile. It resolves false when the request has failed and
 * the backend is still transferring; each sync's error then has the progress.
 */
export async function transferInstallation(services, recoveryCode, onProgress) {
  await flushEdits(services);
  // A concurrent sync could list a part of the events, and notify them as new.
  const [{ reason: requestError }] = await Promise.allSettled([
    services.syncQueue.runTask(() =>
      runTransfer(services, recoveryCode, onProgress),
    ),
  ]);
  await syncData(services);

  const { syncError } = services.localStore.getConfirmedData();
  const error = requestError ?? syncError;
  if (error && getTransferRatio(syncError) === null) {
    throw error;
  }
  return !error;
}
