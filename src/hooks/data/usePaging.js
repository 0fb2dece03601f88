import { useState } from 'react';

import { reportUnexpectedError } from '../../application/reportUnexpectedError.js';
import { useRetryAfterSync } from '../effects/useRetryAfterSync.js';
import { useServices } from '../useServices.js';

/**
 * Returns the props of a PagingFooter for a listing whose next page
 * loadNextPage fetches and stores. loadMore never rejects.
 */
export function usePaging(hasMore, loadNextPage) {
  const services = useServices();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState(null);

  async function loadMore() {
    if (!hasMore || isLoading) {
      return;
    }
    setIsLoading(true);
    setError(null);
    try {
      await loadNextPage();
    } catch (pageError) {
      reportUnexpectedError(services, pageError);
      setError(pageError);
    }
    setIsLoading(false);
  }

  useRetryAfterSync(error, loadMore);

  return { hasMore, isLoading, error, loadMore };
}
