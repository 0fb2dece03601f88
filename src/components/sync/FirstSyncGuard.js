import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { EmptyState } from '../ui/EmptyState.js';
import { Skeleton } from '../ui/Skeleton.js';

/**
 * Holds back an empty state until the first sync succeeds. subject names the
 * data. The screen's SyncBanner gives the cause of a failure, and the retry.
 */
export function FirstSyncGuard({ subject, children }) {
  const { isOnline, lastSyncedAt, error } = useSyncStatus();
  if (lastSyncedAt !== null || !isOnline) {
    return children;
  }
  if (error === null) {
    return <Skeleton />;
  }
  return (
    <EmptyState
      icon="cloud-sync-outline"
      title={`Couldn’t load ${subject}`}
      message="Certleaf keeps trying."
    />
  );
}
