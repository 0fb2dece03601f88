import { StyleSheet, View } from 'react-native';

import { filterByOutcome } from '../../domain/import/importPreview.js';
import { SPACING } from '../../theme.js';
import { CardSegment, ListTitle } from '../ui/Card.js';
import { ScreenList } from '../ui/ScreenList.js';
import { ImportRow } from './ImportRow.js';
import { OutcomeFilter } from './OutcomeFilter.js';
import { useOutcomeFilter } from './useOutcomeFilter.js';

/** Fills a Screen with children, then title and the rows of getPreviewRows. */
export function PreviewList({ rows, title, children }) {
  const { visibleRows, filterProps } = useOutcomeFilter(rows);
  const overLimitCount = filterByOutcome(rows, 'slotLimit').length;

  return (
    <ScreenList
      data={visibleRows}
      renderItem={({ item, index }) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === visibleRows.length - 1}
        >
          <ImportRow row={item} overLimitCount={overLimitCount} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {rows.length > 0 && (
            <View>
              <ListTitle>{title}</ListTitle>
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
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap },
  filter: { marginTop: -4, marginBottom: 8 },
});
