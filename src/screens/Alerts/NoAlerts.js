import { formatEndpoint } from '@certleaf/domain';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { Button } from '../../components/ui/Button.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';

/**
 * The empty states of the screen. certificate is the filter, and
 * olderAlertsFooter is null once there is nothing older to load.
 */
export function NoAlerts({
  certificateView,
  olderAlertsFooter,
  onClearFilter,
}) {
  const { usedSlotCount } = useEntitlements();

  if (certificateView !== null) {
    return (
      <EmptyState
        icon="bell-outline"
        title={
          olderAlertsFooter
            ? 'No recent alerts'
            : 'No alerts for this certificate'
        }
        message={`Reminders and problems for ${formatEndpoint(certificateView)} will appear here.`}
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
        <AddDomainButton />
      </EmptyState>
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
