import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';

import { CardSegment, ListTitle } from '../../components/Card.js';
import { LIST_CONTENT_STYLE } from '../../components/Screen.js';
import { createAlertListItems } from '../../domain/notifications/alertList.js';
import { useNowMs } from '../../hooks/useNowMs.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { AlertRow } from './AlertRow.js';

// By default a new alert would be inserted above the viewport, out of sight.
const SCROLL_ANCHORING = { disabled: true };

export function AlertList({
  events,
  header,
  footer,
  onMarkRead,
  onEndReached,
  onRefresh,
}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const items = useMemo(
    () => createAlertListItems(events, nowMs),
    [events, nowMs],
  );

  const openEvent = useCallback(
    ({ id, certificateId }) => {
      navigation.navigate('Details', { certificateId });
      onMarkRead([id]);
    },
    [navigation, onMarkRead],
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'header' ? (
        <ListTitle>{item.title}</ListTitle>
      ) : (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <AlertRow event={item.event} onPress={openEvent} />
        </CardSegment>
      ),
    [openEvent],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={LIST_CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={useRefreshControl(onRefresh)}
      onEndReached={onEndReached}
    />
  );
}
