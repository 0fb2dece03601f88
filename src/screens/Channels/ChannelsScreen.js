import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner.js';
import { CardSegment, ListTitle } from '../../components/Card.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen.js';
import { Skeleton } from '../../components/Skeleton.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { ChannelSection } from './ChannelSection.js';
import { DeliveryLogFooter } from './DeliveryLogFooter.js';
import { DeliveryRow } from './DeliveryRow.js';
import { DeliverySheet } from './DeliverySheet.js';
import { useDeliveryLog } from './useDeliveryLog.js';

function ChannelsHeader({ query }) {
  const { isOnline } = useSyncStatus();

  return (
    <View style={styles.header}>
      <OfflineBanner message="Alerts are still sent. Connect to change or test a channel." />
      {isOnline && query.error && (
        <Banner
          tone="warning"
          icon="cloud-alert-outline"
          title="This may be out of date"
          message={getErrorMessage(query.error)}
          actionLabel="Refresh"
          onAction={query.reload}
        />
      )}
      <ChannelSection kind="email" channels={query.data.channels} />
      <ChannelSection kind="webhook" channels={query.data.channels} />
      <ListTitle>Delivery log</ListTitle>
    </View>
  );
}

export function ChannelsScreen() {
  const query = useCachedQuery(
    'listChannels',
    {},
    { isEnabled: useIsFocused() },
  );
  const log = useDeliveryLog(query.data?.channels ?? []);
  const [sheet, setSheet] = useState(null);
  const reloadAll = () => Promise.all([query.reload(), log.reload()]);
  const refreshControl = useRefreshControl(reloadAll);

  if (query.data === null) {
    return (
      <Screen>
        {query.error ? (
          <ErrorState
            title="Couldn’t load your channels"
            message={getErrorMessage(query.error)}
            onRetry={reloadAll}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const renderDelivery = ({ item: delivery, index }) => (
    <CardSegment
      isFirst={index === 0}
      isLast={index === log.deliveries.length - 1}
    >
      <DeliveryRow
        delivery={delivery}
        onPress={() => setSheet({ delivery, isVisible: true })}
      />
    </CardSegment>
  );

  return (
    <Screen isScrollable={false}>
      <FlatList
        data={log.deliveries}
        renderItem={renderDelivery}
        ListHeaderComponent={<ChannelsHeader query={query} />}
        ListFooterComponent={<DeliveryLogFooter log={log} />}
        contentContainerStyle={LIST_CONTENT_STYLE}
        refreshControl={refreshControl}
      />
      {sheet && (
        <DeliverySheet
          {...sheet}
          onDismiss={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
