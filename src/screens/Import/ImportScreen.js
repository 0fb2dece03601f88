import { formatCount } from '@certleaf/domain';
import { StyleSheet, View } from 'react-native';

import { ImportRow } from '../../components/import/ImportRow.js';
import { SyncBanner } from '../../components/sync/SyncBanner.js';
import { CardSegment, ListTitle } from '../../components/ui/Card.js';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog.js';
import { Screen } from '../../components/ui/Screen.js';
import { ScreenList } from '../../components/ui/ScreenList.js';
import { SPACING } from '../../theme.js';
import { ImportButton } from './ImportButton.js';
import { ImportHints } from './ImportHints.js';
import { ImportTextCard } from './ImportTextCard.js';
import { OutcomeFilter } from './OutcomeFilter.js';
import { useImportForm } from './useImportForm.js';
import { useOutcomeFilter } from './useOutcomeFilter.js';

export function ImportScreen() {
  const form = useImportForm();
  const { visibleRows, filterProps } = useOutcomeFilter(form.rows);

  return (
    <Screen isScrollable={false} footer={<ImportButton form={form} />}>
      <ScreenList
        data={visibleRows}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
          >
            <ImportRow row={item} overLimitCount={form.overLimitCount} />
          </CardSegment>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner message="Connect to import a list." />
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
      />
      <ConfirmDialog {...form.discardDialogProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  filter: { marginTop: -4, marginBottom: 8 },
});
