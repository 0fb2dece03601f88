import { useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button.js';
import { ListTitle } from '../../components/ui/Card.js';
import { EmptyState } from '../../components/ui/EmptyState.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { SPACING } from '../../theme.js';
import { ListBanners } from './ListBanners.js';
import { ListControls } from './ListControls.js';
import { createListItems } from './listItems.js';
import { SwipeableCertificateRow } from './SwipeableCertificateRow.js';

export function CertificateList({
  certificateViews,
  matches,
  query,
  selection,
  rowActions,
  onRefresh,
}) {
  const { isGroupedByIssuer } = query.options;
  const items = useMemo(
    () => createListItems(matches, isGroupedByIssuer),
    [matches, isGroupedByIssuer],
  );

  const hiddenCount = certificateViews.length - matches.length;
  const { isSelecting, selectedIds } = selection;

  // Stable, so that a change of the sync status renders no cell.
  const renderItem = useCallback(
    ({ item }) => {
      if (item.type === 'header') {
        return (
          <ListTitle>
            {item.issuerName}&nbsp;·&nbsp;{item.rowCount}
          </ListTitle>
        );
      }
      return (
        <SwipeableCertificateRow
          certificateView={item.certificateView}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isIssuerHidden={isGroupedByIssuer}
          isSelecting={isSelecting}
          isSelected={selectedIds.has(item.certificateView.id)}
          rowActions={rowActions}
        />
      );
    },
    [isGroupedByIssuer, isSelecting, rowActions, selectedIds],
  );

  return (
    <ScreenList
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      contentContainerStyle={styles.content}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={styles.header}>
          <ListBanners certificateViews={certificateViews} />
          <ListControls
            certificateViews={certificateViews}
            query={query}
            selection={selection}
          />
        </View>
      }
      ListFooterComponent={
        matches.length > 0 && hiddenCount > 0 ? (
          <Button
            label={`${hiddenCount} hidden · Show all`}
            variant="text"
            onPress={query.clearFilters}
          />
        ) : null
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
  content: { flexGrow: 1, paddingBottom: 76 },
  header: { gap: SPACING.gap, paddingBottom: 6 },
});
