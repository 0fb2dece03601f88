import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAndroidBack } from '../../hooks/ui/useAndroidBack.js';
import { useServices } from '../../hooks/useServices.js';

const NO_IDS = new Set();

/** Tracks the selected rows, which stay selected when matches omits them. */
export function useSelection(certificateViews, matches) {
  const { haptics } = useServices();
  // null outside the selection mode.
  const [idSet, setIdSet] = useState(null);
  const isSelecting = idSet !== null;
  const selectedIds = idSet ?? NO_IDS;
  const filterSelected = views =>
    isSelecting ? views.filter(({ id }) => selectedIds.has(id)) : [];
  const selectedViews = filterSelected(certificateViews);
  const selectedMatchCount = filterSelected(matches).length;

  const endSelection = useCallback(() => setIdSet(null), []);

  const toggleSelection = useCallback(
    certificateId => {
      haptics.playSelection();
      setIdSet(currentIds => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(certificateId)) {
          nextIds.add(certificateId);
        }
        return nextIds;
      });
    },
    [haptics],
  );

  useAndroidBack(useIsFocused() && isSelecting, endSelection);

  return {
    isSelecting,
    selectedIds,
    selectedViews,
    hiddenCount: selectedViews.length - selectedMatchCount,
    isEveryMatchSelected: selectedMatchCount === matches.length,
    toggleSelection,
    endSelection,
    selectNone: () => setIdSet(NO_IDS),
    selectMatches: () =>
      setIdSet(new Set([...selectedIds, ...matches.map(({ id }) => id)])),
  };
}
