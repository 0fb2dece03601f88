import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { DEFAULT_LIST_OPTIONS } from '../../domain/certificates/listQuery.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useServices } from '../../hooks/useServices.js';

const CACHE_KEY = 'listOptions';

/** Returns the search text, and the filters, order and grouping, which are remembered. */
export function useListOptions() {
  const { localStore } = useServices();
  const navigation = useNavigation();
  const requestedStatus = useRoute().params?.statusFilter;
  const options = useCachedValue(CACHE_KEY) ?? DEFAULT_LIST_OPTIONS;
  const [searchText, setSearchText] = useState('');

  const updateOptions = useCallback(
    changes =>
      localStore.setCachedValue(CACHE_KEY, {
        ...DEFAULT_LIST_OPTIONS,
        ...localStore.getCachedValue(CACHE_KEY),
        ...changes,
      }),
    [localStore],
  );

  const resetFilters = useCallback(
    statusFilter => {
      setSearchText('');
      updateOptions({ statusFilter, riskFilter: null });
    },
    [updateOptions],
  );

  // A statusFilter from Health resets the other filters, so the rows match its count.
  useEffect(() => {
    if (requestedStatus) {
      resetFilters(requestedStatus);
      navigation.setParams({ statusFilter: undefined });
    }
  }, [navigation, requestedStatus, resetFilters]);

  return {
    options,
    searchText,
    setSearchText,
    updateOptions,
    resetFilters,
  };
}
