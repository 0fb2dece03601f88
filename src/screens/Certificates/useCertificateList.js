import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { queryCertificates } from '../../domain/listQuery.js';
import { useCertificates } from '../../hooks/useCertificates.js';
import { useSetPaused } from '../../hooks/useSetPaused.js';
import { useListOptions } from './useListOptions.js';
import { useSelection } from './useSelection.js';

export function useCertificateList() {
  const navigation = useNavigation();
  const certificates = useCertificates();
  const query = useListOptions();
  const { searchText, options } = query;
  const matches = useMemo(
    () => queryCertificates(certificates, searchText, options),
    [certificates, searchText, options],
  );
  const selection = useSelection(matches);
  const { toggleSelection } = selection;
  const setPaused = useSetPaused();
  const [deletion, setDeletion] = useState({
    isVisible: false,
    certificates: [],
  });

  // Stable, so that a change to one row renders no other row.
  const rowActions = useMemo(
    () => ({
      openDetails: certificateId =>
        navigation.navigate('Details', { certificateId }),
      requestDeletion: targets =>
        setDeletion({ isVisible: true, certificates: targets }),
      setPaused,
      toggleSelection,
    }),
    [navigation, setPaused, toggleSelection],
  );

  return {
    certificates,
    matches,
    query,
    selection,
    rowActions,
    deleteDialogProps: {
      ...deletion,
      onDeleted: selection.clearSelection,
      onDismiss: () => setDeletion({ ...deletion, isVisible: false }),
    },
  };
}
