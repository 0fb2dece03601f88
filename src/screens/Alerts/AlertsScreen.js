import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertsBlockedBanner } from '../../components/notifications/AlertsBlockedBanner.js';
import { FirstSyncGuard } from '../../components/sync/FirstSyncGuard.js';
import { PagingFooter } from '../../components/sync/PagingFooter.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Chip, ChipGroup } from '../../components/ui/Chip.js';
import { Screen } from '../../components/ui/Screen.js';
import { hasUnreadEvent } from '../../domain/sync/unreadCount.js';
import { useCertificateView } from '../../hooks/data/useCertificateView.js';
import { useEventPaging } from '../../hooks/data/useEventPaging.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useTabLeave } from '../../hooks/ui/useTabLeave.js';
import { SPACING } from '../../theme.js';
import { AlertList } from './AlertList.js';
import { AlertsHeader } from './AlertsHeader.js';
import {
  CertificateFilterChip,
  CertificateFilterSheet,
} from './CertificateFilter.js';
import { NoAlerts } from './NoAlerts.js';
import { useAlertItems } from './useAlertItems.js';

export function AlertsScreen({ navigation, route }) {
  // Null without a filter, and once the filter's certificate is deleted.
  const certificateView = useCertificateView(
    route.params?.certificateId ?? null,
  );
  const certificateId = certificateView?.id ?? null;
  const isUnresolvedOnly = route.params?.isUnresolvedOnly ?? false;
  const expandedKey = route.params?.expandedKey ?? null;
  const { events, unreadCount, markRead } = useEvents(certificateId);
  const paging = useEventPaging(certificateId);
  const { syncNow } = useSyncStatus();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const items = useAlertItems(events, { certificateId, isUnresolvedOnly });
  const hasAlerts = items.length > 0;
  const clearFilters = useCallback(
    () =>
      navigation.setParams({
        certificateId: null,
        isUnresolvedOnly: false,
        expandedKey: null,
      }),
    [navigation],
  );
  useTabLeave(clearFilters);

  function selectFilter(selectedId) {
    navigation.setParams({ certificateId: selectedId });
    setIsFilterOpen(false);
  }

  const header = (
    <AlertsHeader
      certificateId={certificateId}
      shownUnreadCount={
        isUnresolvedOnly
          ? items.filter(item => hasUnreadEvent(item.events)).length
          : unreadCount
      }
      onClearFilter={clearFilters}
    />
  );
  const listHeader = (
    <>
      <SyncBanner message="New alerts will arrive when you reconnect." />
      <AlertsBlockedBanner />
      {(events.length > 0 || certificateView !== null) && (
        <ChipGroup>
          <CertificateFilterChip
            certificateView={certificateView}
            onPress={() => setIsFilterOpen(true)}
          />
          <Chip
            label="Unresolved"
            accessibilityRole="checkbox"
            aria-checked={isUnresolvedOnly}
            icon={isUnresolvedOnly && 'check'}
            isSelected={isUnresolvedOnly}
            onPress={() =>
              navigation.setParams({ isUnresolvedOnly: !isUnresolvedOnly })
            }
          />
        </ChipGroup>
      )}
    </>
  );
  const olderAlertsFooter = paging.hasMore ? (
    <PagingFooter label="Show older alerts" paging={paging} />
  ) : null;

  return (
    <Screen header={header} isScrollable={!hasAlerts} onRefresh={syncNow}>
      {hasAlerts ? (
        <AlertList
          key={`${certificateId}/${expandedKey}`}
          items={items}
          expandedKey={expandedKey}
          header={<View style={styles.listHeader}>{listHeader}</View>}
          footer={olderAlertsFooter}
          onMarkRead={markRead}
          onEndReached={paging.error ? null : paging.loadMore}
          onRefresh={syncNow}
        />
      ) : (
        <>
          {listHeader}
          <FirstSyncGuard subject="your alerts">
            <NoAlerts
              certificateView={certificateView}
              olderAlertsFooter={olderAlertsFooter}
              areAllResolved={events.length > 0}
              onClearFilter={clearFilters}
            />
          </FirstSyncGuard>
        </>
      )}
      <CertificateFilterSheet
        isVisible={isFilterOpen}
        selectedId={certificateId}
        onSelect={selectFilter}
        onDismiss={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.gap, paddingBottom: 6 },
});
