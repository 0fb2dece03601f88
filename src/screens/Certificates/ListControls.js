import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip.js';
import { SearchField } from '../../components/ui/SearchField.js';
import {
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import {
  matchesRiskFilter,
  matchesStatusFilter,
} from '../../domain/certificates/listQuery.js';
import { SPACING } from '../../theme.js';
import { FilterChip, OptionChip } from './OptionChip.js';

const createOptions = appearances =>
  Object.entries(appearances).map(([value, { label }]) => ({ value, label }));

const STATUS_OPTIONS = [
  { value: null, label: 'Any status' },
  { value: 'attention', label: 'Needs attention' },
  ...createOptions(STATUS_APPEARANCES),
  { value: 'paused', label: 'Paused' },
];
const RISK_OPTIONS = [
  { value: null, label: 'Any risk' },
  ...createOptions(RISK_APPEARANCES),
];
const SORT_OPTIONS = [
  { value: 'expiry', label: 'Expiry', description: 'Soonest first' },
  { value: 'domain', label: 'Domain', description: 'A to Z' },
  { value: 'issuer', label: 'Issuer', description: 'A to Z' },
  { value: 'status', label: 'Status', description: 'Worst first' },
  { value: 'risk', label: 'Risk', description: 'Highest first' },
];

export function ListControls({ certificateViews, query }) {
  const { options, searchText, setSearchText, updateOptions } = query;
  const { isGroupedByIssuer } = options;

  return (
    <View style={styles.controls}>
      <SearchField
        placeholder="Search domain, label or issuer"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          name="Status"
          options={STATUS_OPTIONS}
          certificateViews={certificateViews}
          matchesFilter={matchesStatusFilter}
          selectedValue={options.statusFilter}
          onSelect={statusFilter => updateOptions({ statusFilter })}
        />
        <FilterChip
          name="Risk"
          options={RISK_OPTIONS}
          certificateViews={certificateViews}
          matchesFilter={matchesRiskFilter}
          selectedValue={options.riskFilter}
          onSelect={riskFilter => updateOptions({ riskFilter })}
        />
        <OptionChip
          title="Sort by"
          icon="sort-ascending"
          options={SORT_OPTIONS}
          selectedValue={options.sortKey}
          onSelect={sortKey => updateOptions({ sortKey })}
        />
        <Chip
          label="By issuer"
          accessibilityLabel="Group by issuer"
          accessibilityRole="switch"
          aria-checked={isGroupedByIssuer}
          isSelected={isGroupedByIssuer}
          onPress={() =>
            updateOptions({ isGroupedByIssuer: !isGroupedByIssuer })
          }
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  chipScroller: { marginHorizontal: -SPACING.screen },
  chips: { gap: 8, paddingHorizontal: SPACING.screen },
});
