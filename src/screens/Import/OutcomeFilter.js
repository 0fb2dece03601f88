import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip.js';
import { OUTCOME_APPEARANCES } from '../../domain/importPreview.js';

/** One toggle per item of counts: [{outcome, count}]. */
export function OutcomeFilter({ counts, selectedOutcome, onSelect }) {
  return (
    <View style={styles.chips}>
      {counts.map(({ outcome, count }) => (
        <Chip
          key={outcome}
          label={`${OUTCOME_APPEARANCES[outcome].label} ${count}`}
          isSelected={outcome === selectedOutcome}
          onPress={() => onSelect(outcome === selectedOutcome ? null : outcome)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 8,
    marginBottom: 8,
  },
});
