import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAndroidBack } from '../../hooks/ui/useAndroidBack.js';
import { useServices } from '../../hooks/useServices.js';

/** Tracks the selected rows. A row that a filter hides is not acted on. */
export function useSelection(visibleCertificates) {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState(new Set());
  const selectedCertificates = visibleCertificates.filter(({ id }) =>
    selectedIds.has(id),
  );
  const isSelecting = selectedIds.size > 0;

  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  const toggleSelection = useCallback(
    certificateId => {
      haptics.playSelection();
      setSelectedIds(currentIds => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(certificateId)) {
          nextIds.add(certificateId);
        }
        return nextIds;
      });
    },
    [haptics],
  );

  useAndroidBack(useIsFocused() && isSelecting, clearSelection);

  return {
    isSelecting,
    selectedIds,
    selectedCertificates,
    toggleSelection,
    clearSelection,
    selectAll: () =>
      setSelectedIds(new Set(visibleCertificates.map(({ id }) => id))),
  };
}
