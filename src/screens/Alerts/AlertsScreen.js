import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlertsBlockedBanner } from '../../components/notifications/AlertsBlockedBanner.js';
import { FirstSyncGuard } from '../../components/sync/FirstSyncGuard.js';
import { PagingFooter } from '../../components/sync/PagingFooter.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { useCertificateView } from '../../hooks/data/useCertificateView.js';
import { useEventPaging } from '../../hooks/data/useEventPaging.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { AlertList } from './AlertList.js';
import { AlertsHeader } from './AlertsHeader.js';
import {
  CertificateFilterChip,
  CertificateFilterSheet,
} from './CertificateFilter.js';
import { NoAlerts } from './NoAlerts.js';

/** Clears the filter when another tab opens, but not for a screen above this one. */
function useFilterReset(navigation, routeKey) {
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        if (routes[index].key !== routeKey) {
          navigation.setParams({ certificateId: null });
        }
      }),
    [navigation, routeKey],
  );
}

export function AlertsScreen({ navigation, route }) {
  // Null without a filter, and once the filter's certificate is deleted.
  const certificateView = useCertificateView(
    route.params?.certificateId ?? null,
  );
  const certificateId = certificateView?.id ?? null;
  const alerts = useEvents(certificateId);
  const paging = useEventPaging(certificateId);
  const { syncNow } = useSyncStatus();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const hasEvents = alerts.events.length > 0;
  useFilterReset(navigation, route.key);

  function selectFilter(selectedId) {
    navigation.setParams({ certificateId: selectedId });
    setIsFilterOpen(false);
  }

  const header = (
    <AlertsHeader
      certificateId={certificateId}
      onClearFilter={() => selectFilter(null)}
    />
  );
  const listHeader = (
    <>
      <SyncBanner message="New alerts will arrive when you reconnect." />
      <AlertsBlockedBanner />
      {(hasEvents || certificateView !== null) && (
        <CertificateFilterChip
          certificateView={certificateView}
          onPress={() => setIsFilterOpen(true)}
        />
      )}
    </>
  );
  const olderAlertsFooter = paging.hasMore ? (
    <PagingFooter label="Show older alerts" paging={paging} />
  ) : null;

  return (
    <Screen header={header} isScrollable={!hasEvents} onRefresh={syncNow}>
      {hasEvents ? (
        <AlertList
          key={certificateId}
          events={alerts.events}
          header={<View style={styles.listHeader}>{listHeader}</View>}
          footer={olderAlertsFooter}
          onMarkRead={alerts.markRead}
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
              onClearFilter={() => selectFilter(null)}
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
