import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { queryCertificates } from '../../domain/certificates/listQuery.js';
import { useSetPaused } from '../../hooks/actions/useSetPaused.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';
import { useListOptions } from './useListOptions.js';
import { useSelection } from './useSelection.js';

export function useCertificateList() {
  const navigation = useNavigation();
  const certificateViews = useCertificateViews();
  const query = useListOptions(certificateViews);
  const { options, searchText } = query;
  const matches = useMemo(
    () => queryCertificates(certificateViews, searchText, options),
    [certificateViews, searchText, options],
  );
  const selection = useSelection(certificateViews, matches);
  const { toggleSelection } = selection;
  const setPaused = useSetPaused();
  // targets outlive name, so that a closing overlay keeps its text.
  const [overlay, setOverlay] = useState({ name: null, targets: [] });

  // Stable, so that a change to one row renders no other row.
  const rowActions = useMemo(
    () => ({
      openDetails: certificateId =>
        navigation.navigate('Details', { certificateId }),
      requestDeletion: targets => setOverlay({ name: 'delete', targets }),
      editTags: targets => setOverlay({ name: 'tags', targets }),
      setPaused,
      toggleSelection,
    }),
    [navigation, setPaused, toggleSelection],
  );

  return {
    certificateViews,
    matches,
    query,
    selection,
    rowActions,
    getOverlayProps: name => ({
      isVisible: overlay.name === name,
      certificateViews: overlay.targets,
      onDismiss: () => setOverlay({ ...overlay, name: null }),
    }),
  };
}
