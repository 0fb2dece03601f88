import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { CardSegment, ListTitle } from '../../components/ui/Card.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { getReminderKey } from '../../domain/notifications/localReminders.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { AlertHostRow } from './AlertHostRow.js';
import { createAlertListItems } from './alertListItems.js';
import { AlertRow } from './AlertRow.js';

function hasEventKey({ events }, key) {
  return (
    key !== null &&
    events.some(event => event.id === key || getReminderKey(event) === key)
  );
}

/** The item whose event has expandedKey as its id or reminder key starts expanded. */
export function AlertList({
  items,
  expandedKey,
  header,
  footer,
  onMarkRead,
  onEndReached,
  onRefresh,
}) {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const [isExpandedById, setIsExpandedById] = useState({});
  const entries = useMemo(
    () =>
      createAlertListItems(
        items,
        item =>
          item.isMerged &&
          (isExpandedById[item.id] ?? hasEventKey(item, expandedKey)),
        nowMs,
      ),
    [items, isExpandedById, expandedKey, nowMs],
  );

  const openDetails = useCallback(
    ({ certificateId }) => navigation.navigate('Details', { certificateId }),
    [navigation],
  );

  const openItem = useCallback(
    (item, isExpanded) => {
      if (item.isMerged) {
        setIsExpandedById(values => ({ ...values, [item.id]: !isExpanded }));
      } else {
        openDetails(item.event);
      }
      onMarkRead(item.events.map(({ id }) => id));
    },
    [openDetails, onMarkRead],
  );

  const renderEntry = useCallback(
    ({ item: { type, title, item, host, isExpanded, isFirst, isLast } }) =>
      type === 'header' ? (
        <ListTitle>{title}</ListTitle>
      ) : (
        <CardSegment isFirst={isFirst} isLast={isLast}>
          {type === 'host' ? (
            <AlertHostRow
              host={host}
              isRenewal={item.event.type === 'renewed'}
              onPress={openDetails}
            />
          ) : (
            <AlertRow item={item} isExpanded={isExpanded} onPress={openItem} />
          )}
        </CardSegment>
      ),
    [openDetails, openItem],
  );

  return (
    <ScreenList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={entry => entry.key}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
    />
  );
}
