import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { AddDomainButton } from '../../components/certificates/AddDomainButton.js';
import { TagFilterChip } from '../../components/certificates/FilterChip.js';
import { FirstSyncGuard } from '../../components/sync/FirstSyncGuard.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { ListRow } from '../../components/ui/ListRow.js';
import { Screen } from '../../components/ui/Screen.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { formatTimeAgo, joinParts } from '../../domain/format.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { DistributionCard } from './DistributionCard.js';
import { IssuesCard } from './IssuesCard.js';
import { ShareButton } from './ShareButton.js';
import { StatusCard } from './StatusCard.js';
import { useHealthReport } from './useHealthReport.js';

export function HealthScreen() {
  const nowMs = useNowMs();
  const { isStale, lastSyncedAt, syncNow } = useSyncStatus();
  const { report, tag, tagChipProps, openList, openStatus } = useHealthReport();
  const { priorityIssues, reviewIssues } = report;
  const hasCertificates = report.totalCount > 0;
  const subtitle = joinParts([
    hasCertificates && formatCount(report.totalCount, 'certificate'),
    report.pausedCount > 0 && `${report.pausedCount} paused`,
    isStale &&
      lastSyncedAt !== null &&
      `Last synced ${formatTimeAgo(lastSyncedAt, nowMs)}`,
  ]);

  return (
    <Screen
      header={
        <TabHeader title="Health" subtitle={subtitle}>
          {hasCertificates && <ShareButton tag={tag} />}
        </TabHeader>
      }
      onRefresh={syncNow}
    >
      <SyncBanner />
      {hasCertificates ? (
        <>
          {tagChipProps.tags.length > 0 && (
            <View style={styles.tagFilter}>
              <TagFilterChip
                {...tagChipProps}
                label={tag ?? 'All certificates'}
              />
            </View>
          )}
          <StatusCard report={report} onSelectStatus={openStatus} />
          <IssuesCard
            section="priority"
            issues={priorityIssues}
            onOpenList={openList}
          >
            {priorityIssues.length === 0 && (
              <ListRow
                leading={<IconTile name="check" tone="ok" />}
                title="Nothing urgent"
                subtitle="Failed checks, broken certificates and urgent renewals show up here"
              />
            )}
          </IssuesCard>
          {reviewIssues.length > 0 && (
            <IssuesCard
              section="review"
              issues={reviewIssues}
              onOpenList={openList}
            />
          )}
          <DistributionCard
            distribution={report.distribution}
            onOpenList={openList}
          />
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

const styles = StyleSheet.create({
  // Offsets the padding of the chip's touch target.
  tagFilter: { flexDirection: 'row', marginVertical: -5 },
});
