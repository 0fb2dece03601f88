import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { CardSegment, ListTitle } from '../../components/ui/Card.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { createAlertListItems } from './alertListItems.js';
import { AlertRow } from './AlertRow.js';

export function AlertList({
  alerts,
  header,
  footer,
  onMarkRead,
  onEndReached,
  onRefresh,
}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const items = useMemo(
    () => createAlertListItems(alerts, nowMs),
    [alerts, nowMs],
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
          <AlertRow
            event={item.event}
            isResolved={item.isResolved}
            onPress={openEvent}
          />
        </CardSegment>
      ),
    [openEvent],
  );

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
    />
  );
}
