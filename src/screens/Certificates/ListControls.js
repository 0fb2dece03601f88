import { truncateText } from '@certleaf/domain';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  FilterChip,
  TagFilterChip,
} from '../../components/certificates/FilterChip.js';
import { Chip } from '../../components/ui/Chip.js';
import { OptionChip } from '../../components/ui/OptionChip.js';
import { TextLink } from '../../components/ui/TextLink.js';
import {
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import {
  DEFAULT_LIST_OPTIONS,
  queryCertificates,
} from '../../domain/certificates/listQuery.js';
import { listTags } from '../../domain/certificates/tags.js';
import { SPACING } from '../../theme.js';
import { listLinkFilterLabels } from './linkFilterLabels.js';
import { ListSearchField } from './ListSearchField.js';

// A longer chip would put its close icon off the screen.
const MAX_CHIP_LABEL_LENGTH = 32;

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
  {
    value: 'urgency',
    label: 'Urgency',
    description: 'Broken first, then soonest expiry',
  },
  { value: 'expiry', label: 'Expiry', description: 'Soonest first' },
  { value: 'domain', label: 'Domain', description: 'A to Z' },
  { value: 'issuer', label: 'Issuer', description: 'A to Z' },
  { value: 'status', label: 'Status', description: 'Worst first' },
  { value: 'risk', label: 'Risk', description: 'Highest first' },
];

function FilterChips({ certificateViews, query }) {
  const { options, searchText, updateFilters } = query;
  const getChipProps = filterName => ({
    selectedValue: options[filterName],
    countMatches: value =>
      queryCertificates(certificateViews, searchText, {
        ...options,
        [filterName]: value,
      }).length,
    onSelect: value => updateFilters({ [filterName]: value }),
  });

  return (
    <>
      {listLinkFilterLabels(certificateViews, options).map(
        ({ filterName, label }) => (
          <Chip
            key={filterName}
            label={truncateText(label, MAX_CHIP_LABEL_LENGTH)}
            accessibilityLabel={`Remove filter: ${label}`}
            trailingIcon="close"
            isSelected
            onPress={() => updateFilters({ [filterName]: null })}
          />
        ),
      )}
      <FilterChip
        name="Status"
        options={STATUS_OPTIONS}
        {...getChipProps('statusFilter')}
      />
      <FilterChip
        name="Risk"
        options={RISK_OPTIONS}
        {...getChipProps('riskFilter')}
      />
      <TagFilterChip
        tags={listTags(certificateViews)}
        {...getChipProps('tagFilter')}
      />
    </>
  );
}

function OrderChips({ query: { options, updateOrder } }) {
  const { sortKey, isGroupedByIssuer } = options;
  const isDefaultSort = sortKey === DEFAULT_LIST_OPTIONS.sortKey;
  return (
    <>
      <OptionChip
        title="Sort by"
        icon="sort-ascending"
        options={SORT_OPTIONS}
        selectedValue={sortKey}
        onSelect={value => updateOrder({ sortKey: value })}
        {...(isDefaultSort && { label: null })}
      />
      <Chip
        label="By issuer"
        accessibilityLabel="Group by issuer"
        accessibilityRole="switch"
        aria-checked={isGroupedByIssuer}
        isSelected={isGroupedByIssuer}
        onPress={() => updateOrder({ isGroupedByIssuer: !isGroupedByIssuer })}
      />
    </>
  );
}

export function ListControls({ certificateViews, query, selection }) {
  return (
    <View style={styles.controls}>
      <View style={styles.searchLine}>
        <View style={styles.search}>
          <ListSearchField
            searchText={query.searchText}
            hasTags={listTags(certificateViews).length > 0}
            onSearch={query.setSearchText}
          />
        </View>
        {!selection.isSelecting && (
          <TextLink label="Select" onPress={selection.selectNone} />
        )}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        <FilterChips certificateViews={certificateViews} query={query} />
        <OrderChips query={query} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6 },
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  search: { flex: 1 },
  chipScroller: { marginHorizontal: -SPACING.screen },
  chips: { gap: 6, paddingHorizontal: SPACING.screen },
});
