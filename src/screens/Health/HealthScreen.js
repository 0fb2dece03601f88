import { formatCount } from '@certleaf/domain';
import { useMemo } from 'react';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { FirstSyncGuard } from '../../components/sync/FirstSyncGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { Screen } from '../../components/ui/Screen.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { getHealthReport } from '../../domain/certificates/healthReport.js';
import { formatTimeAgo, joinParts } from '../../domain/format.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { DistributionCard } from './DistributionCard.js';
import { PriorityCard } from './PriorityCard.js';
import { ShareButton } from './ShareButton.js';
import { StatusCard } from './StatusCard.js';

export function HealthScreen({ navigation }) {
  const certificateViews = useCertificateViews();
  const nowMs = useNowMs();
  const { isStale, lastSyncedAt, syncNow } = useSyncStatus();
  const report = useMemo(
    () => getHealthReport(certificateViews, nowMs),
    [certificateViews, nowMs],
  );
  const hasCertificates = report.totalCount > 0;
  const subtitle = joinParts([
    hasCertificates && formatCount(report.totalCount, 'certificate'),
    report.pausedCount > 0 && `${report.pausedCount} paused`,
    isStale &&
      lastSyncedAt !== null &&
      `Last synced ${formatTimeAgo(lastSyncedAt, nowMs)}`,
  ]);

  function openList(statusFilter) {
    navigation.navigate('Certificates', { statusFilter });
  }

  return (
    <Screen
      header={
        <TabHeader title="Health" subtitle={subtitle}>
          {hasCertificates && <ShareButton />}
        </TabHeader>
      }
      onRefresh={syncNow}
    >
      <SyncBanner />
      {hasCertificates ? (
        <>
          <StatusCard report={report} onSelectStatus={openList} />
          <PriorityCard
            issues={report.priorityIssues}
            onShowAll={() => openList('attention')}
          />
          <DistributionCard distribution={report.distribution} />
        </>
      ) : (
        <FirstSyncGuard subject="the report">
          <EmptyState
            icon="chart-box-outline"
            title="Nothing to report yet"
            message="Add a domain to see what’s healthy, what to fix first and what expires when."
          >
            <AddDomainButton />
          </EmptyState>
        </FirstSyncGuard>
      )}
    </Screen>
  );
}
