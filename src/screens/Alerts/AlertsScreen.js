import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationsOffBanner } from '../../components/notifications/NotificationsOffBanner.js';
import { FirstSyncGuard } from '../../components/sync/FirstSyncGuard.js';
import { PagingFooter } from '../../components/sync/PagingFooter.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { Screen } from '../../components/ui/Screen.js';
import { TabHeader } from '../../components/ui/TabHeader.js';
import { TextLink } from '../../components/ui/TextLink.js';
import { useCertificateView } from '../../hooks/data/useCertificateView.js';
import { useEventPaging } from '../../hooks/data/useEventPaging.js';
import { useEvents } from '../../hooks/data/useEvents.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { AlertList } from './AlertList.js';
import {
  CertificateFilterChip,
  CertificateFilterSheet,
} from './CertificateFilter.js';
import { NoAlerts } from './NoAlerts.js';

function formatUnreadCount({ events, unreadCount }) {
  if (events.length === 0) {
    return null;
  }
  return unreadCount > 0 ? `${unreadCount} unread` : 'All read';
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

  function selectFilter(selectedId) {
    navigation.setParams({ certificateId: selectedId });
    setIsFilterOpen(false);
  }

  const header = (
    <TabHeader title="Alerts" subtitle={formatUnreadCount(alerts)}>
      {alerts.unreadCount > 0 && (
        <TextLink label="Mark all read" onPress={alerts.markAllRead} />
      )}
    </TabHeader>
  );
  const listHeader = (
    <>
      <SyncBanner message="New alerts will arrive when you reconnect." />
      <NotificationsOffBanner />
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
