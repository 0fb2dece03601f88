import { formatEndpoint } from '@certleaf/domain';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';

const STALE_TITLE = 'No alerts as of the last sync';

/**
 * The empty states of the screen. certificateView is the filter, areAllResolved
 * says that the Unresolved filter hides every loaded alert, and
 * olderAlertsFooter is null once there is nothing older to load.
 */
export function NoAlerts({
  certificateView,
  areAllResolved,
  olderAlertsFooter,
  onClearFilter,
}) {
  const { usedSlotCount } = useEntitlements();
  const { isStale } = useSyncStatus();

  const filterActions = (
    <>
      {olderAlertsFooter}
      <Button
        label="Show all alerts"
        variant="secondary"
        onPress={onClearFilter}
      />
    </>
  );

  if (areAllResolved) {
    return (
      <EmptyState
        icon="check-all"
        tone="ok"
        ringRatio={1}
        title={isStale ? 'All resolved as of the last sync' : 'All resolved'}
        message={`None of these ${olderAlertsFooter ? 'recent ' : ''}alerts needs action.`}
      >
        {filterActions}
      </EmptyState>
    );
  }
  if (certificateView !== null) {
    const title = olderAlertsFooter
      ? 'No recent alerts'
      : 'No alerts for this certificate';
    return (
      <EmptyState
        icon="bell-outline"
        title={isStale ? STALE_TITLE : title}
        message={`Reminders and problems for ${formatEndpoint(certificateView)} will appear here.`}
      >
        {filterActions}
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
        <AddDomainButton />
      </EmptyState>
    );
  }
  if (isStale) {
    return (
      <EmptyState
        icon="bell-outline"
        title={STALE_TITLE}
        message="Newer ones may be waiting. They’ll appear as soon as Certleaf can sync."
      />
    );
  }
  return (
    <EmptyState
      icon="bell-check-outline"
      tone="ok"
      ringRatio={1}
      title="Nothing to report"
      message="You’ll get an alert before a certificate expires, when one turns invalid and when checks keep failing."
    >
      {olderAlertsFooter}
    </EmptyState>
  );
}
