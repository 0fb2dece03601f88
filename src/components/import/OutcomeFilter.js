import { Chip, ChipGroup } from '../ui/Chip.js';
import { OUTCOME_APPEARANCES } from '../../domain/import/importPreview.js';

/** One toggle per item of counts: [{outcome, count}]. */
export function OutcomeFilter({ counts, selectedOutcome, onSelect }) {
  return (
    <ChipGroup>
      {counts.map(({ outcome, count }) => (
        <Chip
          key={outcome}
          label={`${OUTCOME_APPEARANCES[outcome].label} ${count}`}
          isSelected={outcome === selectedOutcome}
          accessibilityRole="checkbox"
          aria-checked={outcome === selectedOutcome}
          onPress={() => onSelect(outcome === selectedOutcome ? null : outcome)}
        />
      ))}
    </ChipGroup>
  );
}
