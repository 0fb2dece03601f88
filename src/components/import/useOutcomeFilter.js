import { useState } from 'react';

import {
  filterByOutcome,
  OUTCOME_APPEARANCES,
} from '../../domain/import/importPreview.js';

const MIN_FILTERABLE_ROW_COUNT = 8;

/** Lets the user find the few problems in a long preview. */
export function useOutcomeFilter(rows) {
  const [chosenOutcome, setChosenOutcome] = useState(null);
  const counts = Object.keys(OUTCOME_APPEARANCES)
    .map(outcome => ({ outcome, count: filterByOutcome(rows, outcome).length }))
    .filter(({ count }) => count > 0);
  const isFilterable =
    rows.length >= MIN_FILTERABLE_ROW_COUNT && counts.length > 1;
  const isFiltered =
    isFilterable && counts.some(({ outcome }) => outcome === chosenOutcome);

  return {
    visibleRows: isFiltered ? filterByOutcome(rows, chosenOutcome) : rows,
    filterProps: isFilterable
      ? {
          counts,
          selectedOutcome: isFiltered ? chosenOutcome : null,
          onSelect: setChosenOutcome,
        }
      : null,
  };
}
