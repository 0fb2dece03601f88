import { useCallback } from 'react';
import { useRecoilValue } from 'recoil';

import { syncData } from '../../application/sync/syncData.js';
import {
  isLoadedAtom,
  isOnlineAtom,
  isSyncingAtom,
  lastSyncedAtAtom,
  queuedEditsAtom,
  syncErrorAtom,
} from '../../state/atoms.js';
import { useServices } from '../useServices.js';

/** isOnline is false without a network and while the backend is unreachable. */
export function useSyncStatus() {
  const services = useServices();
  return {
    isLoaded: useRecoilValue(isLoadedAtom),
    isOnline: useRecoilValue(isOnlineAtom),
    isSyncing: useRecoilValue(isSyncingAtom),
    lastSyncedAt: useRecoilValue(lastSyncedAtAtom),
    queuedEditCount: useRecoilValue(queuedEditsAtom).length,
    error: useRecoilValue(syncErrorAtom),
    syncNow: useCallback(() => syncData(services), [services]),
  };
}
