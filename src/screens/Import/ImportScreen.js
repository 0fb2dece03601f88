import { formatCount } from '@certleaf/domain';
import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge.js';
import { CardSegment, ListTitle } from '../../components/Card.js';
import { ConfirmDialog } from '../../components/ConfirmDialog.js';
import { ImportRow } from '../../components/ImportRow.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { LIST_CONTENT_STYLE, Screen } from '../../components/Screen.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { SPACING } from '../../theme.js';
import { ImportButton } from './ImportButton.js';
import { ImportHints } from './ImportHints.js';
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
                {filterProps && (
                  <View style={styles.filter}>
                    <OutcomeFilter {...filterProps} />
                  </View>
                )}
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
  filter: { marginTop: -4, marginBottom: 8 },
});
