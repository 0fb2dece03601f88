import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Skeleton } from '../../components/Skeleton.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/** The loading, error or empty state, while there are no certificates. */
export function NoReport() {
  const navigation = useNavigation();
  const { isOnline, isSyncing, lastSyncedAt, error, syncNow } = useSyncStatus();

  if (lastSyncedAt === null && error === null) {
    return <Skeleton />;
  }
  if (lastSyncedAt === null && isOnline) {
    return (
      <ErrorState
        title="Couldn’t load the report"
        message={getErrorMessage(error)}
        isRetrying={isSyncing}
        onRetry={syncNow}
      />
    );
  }
  return (
    <EmptyState
      icon="chart-box-outline"
      title="Nothing to report yet"
      message="Add a domain to see what’s healthy, what to fix first and what expires when."
    >
      <Button
        label="Add domain"
        icon="plus"
        onPress={() => navigation.navigate('AddCertificate')}
      />
    </EmptyState>
  );
}
