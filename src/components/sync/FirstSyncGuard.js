import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { ErrorState } from '../ui/ErrorState.js';
import { Skeleton } from '../ui/Skeleton.js';

/** Holds back an empty state until the first sync settles. subject names the data. */
export function FirstSyncGuard({ subject, children }) {
  const { isOnline, isSyncing, lastSyncedAt, error, syncNow } = useSyncStatus();
  if (lastSyncedAt !== null || !isOnline) {
    return children;
  }
  if (error === null) {
    return <Skeleton />;
  }
  return (
    <ErrorState
      title={`Couldn’t load ${subject}`}
      message={getErrorMessage(error)}
      isRetrying={isSyncing}
      onRetry={syncNow}
    />
  );
}
