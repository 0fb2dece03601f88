import { formatCount } from '@certleaf/domain';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge.js';
import { Button } from '../../components/Button.js';
import { CardSegment, ListTitle } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen.js';
import { filterByOutcome } from '../../domain/importPreview.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { SPACING } from '../../theme.js';
import { ImportHints } from './ImportHints.js';
import { ImportRow } from './ImportRow.js';
import { ImportTextCard } from './ImportTextCard.js';
import { OutcomeFilter } from './OutcomeFilter.js';
import { useImportForm } from './useImportForm.js';
import { useOutcomeFilter } from './useOutcomeFilter.js';

function FreeSlotBadge() {
  const { freeSlotCount } = useEntitlements();
  return (
    <Badge
      label={`${formatCount(freeSlotCount, 'slot')} free`}
      tone={freeSlotCount === 0 ? 'warning' : 'neutral'}
    />
  );
}

function ImportButton({ form }) {
  const { isOnline } = useSyncStatus();
  const newCount = filterByOutcome(form.rows, 'new').length;
  return (
    <Button
      label={
        newCount > 0 ? `Import ${formatCount(newCount, 'domain')}` : 'Import'
      }
      isLoading={form.isImporting}
      disabled={!isOnline || newCount === 0}
      onPress={form.startImport}
    />
  );
}

export function ImportScreen({ navigation }) {
  const form = useImportForm();
  const { visibleRows, filterProps } = useOutcomeFilter(form.rows);

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <FreeSlotBadge /> });
  }, [navigation]);

  return (
    <Screen isScrollable={false} footer={<ImportButton form={form} />}>
      <FlashList
        data={visibleRows}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
          >
            <ImportRow row={item} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineBanner message="You can import when you’re back online." />
            <ImportTextCard form={form} />
            {form.rows.length === 0 ? (
              <ImportHints />
            ) : (
              <View>
                <ListTitle>
                  Preview · {formatCount(form.rows.length, 'entry', 'entries')}
                </ListTitle>
                {filterProps && <OutcomeFilter {...filterProps} />}
              </View>
            )}
          </View>
        }
        contentContainerStyle={LIST_CONTENT_STYLE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <ConfirmDialog {...form.discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
});
