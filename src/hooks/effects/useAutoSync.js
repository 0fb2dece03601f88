import { useEffect } from 'react';
import { useRecoilValue } from 'recoil';

import { syncData } from '../../application/sync/syncData.js';
import { getSyncDelayMs } from '../../domain/sync/syncSchedule.js';
import {
  editErrorAtom,
  isOnlineAtom,
  syncErrorAtom,
} from '../../state/atoms.js';
import { dueCheckCountSelector } from '../../state/selectors.js';
import { useIsForeground } from '../ui/useIsForeground.js';
import { useServices } from '../useServices.js';

/** Syncs on a timer until the returned function is called. */
function startSyncTimer(services, conditions) {
  let timeoutId = null;
  let isStopped = false;

  function scheduleSync(attemptCount) {
    const delayMs = getSyncDelayMs({ ...conditions, attemptCount });
    timeoutId = setTimeout(async () => {
      await syncData(services);
      if (!isStopped) {
        scheduleSync(attemptCount + 1);
      }
    }, delayMs);
  }

  scheduleSync(0);
  return () => {
    isStopped = true;
    clearTimeout(timeoutId);
  };
}

function subscribeToConnectivity(services) {
  const { connectivity, localStore } = services;
  let isConnected = null;

  return connectivity.subscribe(async nextIsConnected => {
    isConnected = nextIsConnected;
    if (!isConnected) {
      localStore.setFields({ isOnline: false });
    } else if (!localStore.getOptimisticData().isOnline) {
      // isConnected is set afterwards, or the outdated syncError would be shown.
      await syncData(services);
    }
    localStore.setFields({ isConnected });
  });
}

/** Syncs at start, on foreground, on reconnect and on a timer. Mount it once. */
export function useAutoSync() {
  const services = useServices();
  const isForeground = useIsForeground();
  const isOnline = useRecoilValue(isOnlineAtom);
  const syncError = useRecoilValue(syncErrorAtom);
  const editError = useRecoilValue(editErrorAtom);
  const dueCheckCount = useRecoilValue(dueCheckCountSelector);
  const hasFailed = !isOnline || syncError !== null || editError !== null;

  useEffect(() => subscribeToConnectivity(services), [services]);

  useEffect(() => {
    if (isForeground) {
      syncData(services);
    }
  }, [services, isForeground]);

  useEffect(() => {
    if (isForeground) {
      return startSyncTimer(services, { hasFailed, dueCheckCount });
    }
  }, [services, isForeground, hasFailed, dueCheckCount]);
}
