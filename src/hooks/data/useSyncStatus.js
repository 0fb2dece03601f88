import { useCallback } from 'react';
import { useRecoilValue } from 'recoil';

import { syncData } from '../../application/sync/syncData.js';
import {
  isLoadedAtom,
  isOnlineAtom,
  isSyncingAtom,
  lastSyncedAtAtom,
  syncErrorAtom,
} from '../../state/atoms.js';
import { useServices } from '../useServices.js';

/**
 * isOnline is false without a network and while the backend is unreachable.
 * isStale is also true after any other failed sync.
 */
export function useSyncStatus() {
  const services = useServices();
  const isOnline = useRecoilValue(isOnlineAtom);
  const error = useRecoilValue(syncErrorAtom);
  return {
    isLoaded: useRecoilValue(isLoadedAtom),
    isOnline,
    isStale: !isOnline || error !== null,
    isSyncing: useRecoilValue(isSyncingAtom),
    lastSyncedAt: useRecoilValue(lastSyncedAtAtom),
    error,
    syncNow: useCallback(() => syncData(services), [services]),
  };
}
