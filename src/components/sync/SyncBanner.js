import { useRecoilValue } from 'recoil';

import { describeSyncProblem } from '../../domain/sync/syncProblem.js';
import { getTransferRatio } from '../../domain/sync/transferProgress.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import {
  editErrorAtom,
  isConnectedAtom,
  queuedEditsAtom,
} from '../../state/atoms.js';
import { Banner } from '../ui/Banner.js';
import { SyncNotices } from './SyncNotices.js';

function SyncProblemBanner({ offlineMessage, queries }) {
  const { isOnline, isSyncing, syncNow, ...syncStatus } = useSyncStatus();
  const staleQuery = queries.find(query => query.refreshError !== null);
  const status = {
    isConnected: useRecoilValue(isConnectedAtom),
    isOnline,
    error: staleQuery?.refreshError ?? syncStatus.error,
    lastSyncedAt: (staleQuery ?? syncStatus).lastSyncedAt,
    editError: useRecoilValue(editErrorAtom),
    queuedEditCount: useRecoilValue(queuedEditsAtom).length,
  };
  const problem = describeSyncProblem(status, offlineMessage, useNowMs());
  const transferRatio = getTransferRatio(syncStatus.error);

  if (isOnline && transferRatio !== null) {
    return (
      <Banner
        icon="cellphone-arrow-down"
        title="Your setup is moving to this phone"
        message={`${Math.floor(100 * transferRatio)}% so far. It finishes by itself.`}
      />
    );
  }
  if (problem === null) {
    return null;
  }
  const { title, message, canRetry } = problem;
  return canRetry ? (
    <Banner
      tone="warning"
      icon="cloud-alert-outline"
      title={title}
      message={message}
      actionLabel={isSyncing ? 'Trying…' : 'Try again'}
      onAction={syncNow}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      title={title}
      message={message}
    />
  );
}

/**
 * Every screen's report on syncing; it renders nothing while all is in sync.
 * message says what being offline means on this screen. queries are the values
 * of useCachedQuery that the screen shows: a failed refresh counts as a failed sync.
 */
export function SyncBanner({
  message = 'Cloud checks keep running.',
  queries = [],
}) {
  return (
    <>
      <SyncProblemBanner offlineMessage={message} queries={queries} />
      <SyncNotices />
    </>
  );
}
