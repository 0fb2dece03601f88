import { useCallback, useEffect, useState } from 'react';

import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useServices } from '../../hooks/useServices.js';

/** Loads the store's prices. listings is empty when the store is unavailable. */
export function useStoreListings() {
  const { billing } = useServices();
  const { isOnline } = useSyncStatus();
  const [listings, setListings] = useState(null);

  const loadListings = useCallback(
    () => billing.listProducts().then(setListings, () => setListings([])),
    [billing],
  );

  useEffect(() => {
    loadListings();
  }, [loadListings, isOnline]);

  function reloadListings() {
    setListings(null);
    loadListings();
  }

  return {
    listings: listings ?? [],
    isLoading: listings === null,
    reloadListings,
  };
}
