import { formatEndpoint } from '@certleaf/domain';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Skeleton } from '../../components/Skeleton.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

/**
 * Every state of the screen that has no rows. certificate is the filter, and
 * olderAlertsFooter is null once there is nothing older to load.
 */
export function NoAlerts({ certificate, olderAlertsFooter, onClearFilter }) {
  const navigation = useNavigation();
  const { usedSlotCount } = useEntitlements();
  const { lastSyncedAt, error, isSyncing, syncNow } = useSyncStatus();

  if (lastSyncedAt === null && error === null) {
    return <Skeleton />;
  }
  if (lastSyncedAt === null) {
    return (
      <ErrorState
        title="Couldn’t load your alerts"
        message={getErrorMessage(error)}
        isRetrying={isSyncing}
        onRetry={syncNow}
      />
    );
  }
  if (certificate !== null) {
    return (
      <EmptyState
        icon="bell-outline"
        title={
          olderAlertsFooter
            ? 'No recent alerts'
            : 'No alerts for this certificate'
        }
        message={`Reminders and problems for ${formatEndpoint(certificate)} will appear here.`}
      >
        {olderAlertsFooter}
        <Button
          label="Show all alerts"
          variant="secondary"
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  if (usedSlotCount === 0) {
    return (
      <EmptyState
        icon="bell-outline"
        title="No alerts yet"
        message="Add a domain, and Certleaf will warn you before its certificate expires."
      >
        <Button
          label="Add a domain"
          icon="plus"
          onPress={() => navigation.navigate('AddCertificate')}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      tone="ok"
      ringShare={1}
      title="Nothing to report"
      message="You’ll get an alert before a certificate expires, when one turns invalid and when checks keep failing."
    >
      {olderAlertsFooter}
    </EmptyState>
  );
}
