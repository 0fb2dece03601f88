import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { CardSegment, ListTitle } from '../../components/ui/Card.js';
import { ErrorState } from '../../components/ui/ErrorState.js';
import { Screen } from '../../components/ui/Screen.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { Skeleton } from '../../components/ui/Skeleton.js';
import { getErrorMessage } from '../../domain/errors/errorMessages.js';
import { useChannelsQuery } from '../../hooks/data/useQueries.js';
import { SPACING } from '../../theme.js';
import { ChannelSection } from './ChannelSection.js';
import { DeliveryLogFooter } from './DeliveryLogFooter.js';
import { DeliveryRow } from './DeliveryRow.js';
import { DeliverySheet } from './DeliverySheet.js';
import { useDeliveryLog } from './useDeliveryLog.js';

function ChannelsHeader({ query, logQuery }) {
  return (
    <View style={styles.header}>
      <SyncBanner
        message="Alerts are still sent. Connect to change or test a channel."
        queries={[logQuery, query]}
      />
      <ChannelSection kind="email" channels={query.data.channels} />
      <ChannelSection kind="webhook" channels={query.data.channels} />
      <ListTitle>Delivery log</ListTitle>
    </View>
  );
}

export function ChannelsScreen() {
  const query = useChannelsQuery({ isEnabled: useIsFocused() });
  const log = useDeliveryLog(query.data?.channels ?? []);
  const [sheet, setSheet] = useState(null);
  const reloadQueries = () =>
    Promise.all([query.reloadQuery(), log.query.reloadQuery()]);

  if (query.data === null) {
    return (
      <Screen>
        {query.error ? (
          <ErrorState
            title="Couldn’t load your channels"
            message={getErrorMessage(query.error)}
            onRetry={reloadQueries}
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
      <ScreenList
        data={log.deliveries}
        renderItem={renderDelivery}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <ChannelsHeader query={query} logQuery={log.query} />
        }
        ListFooterComponent={<DeliveryLogFooter log={log} />}
        onRefresh={reloadQueries}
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
