import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button.js';
import { ListTitle } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LIST_CONTENT_STYLE } from '../../components/Screen.js';
import { createListItems } from '../../domain/listQuery.js';
import { useRefreshControl } from '../../hooks/useRefreshControl.js';
import { SPACING } from '../../theme.js';
import { ListBanners } from './ListBanners.js';
import { ListControls } from './ListControls.js';
import { SwipeableCertificateRow } from './SwipeableCertificateRow.js';

// By default FlashList follows the first visible row when the order changes.
const FIXED_SCROLL_OFFSET = { disabled: true };

export function CertificateList({
  certificates,
  matches,
  query,
  selection,
  rowActions,
  onRefresh,
}) {
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { isGroupedByIssuer } = query.options;
  const items = useMemo(
    () => createListItems(matches, isGroupedByIssuer),
    [matches, isGroupedByIssuer],
  );

  function renderItem({ item }) {
    if (item.type === 'header') {
      return <ListTitle>{item.title}</ListTitle>;
    }
    return (
      <SwipeableCertificateRow
        certificate={item.certificate}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isIssuerHidden={isGroupedByIssuer}
        isSelecting={selection.isSelecting}
        isSelected={selection.selectedIds.has(item.certificate.id)}
        rowActions={rowActions}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListBanners certificates={certificates} />
          <ListControls certificates={certificates} query={query} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          title="No matches"
          message="No certificate fits your search and filters."
        >
          <Button
            label="Show all certificates"
            variant="secondary"
            onPress={query.clearFilters}
          />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The last row scrolls clear of the add button.
  content: { ...LIST_CONTENT_STYLE, paddingBottom: 76 },
  header: { gap: SPACING.gap, paddingBottom: 6 },
});
