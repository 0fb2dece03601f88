import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import {
  mergeDeliveryPages,
  resolveRetryStatuses,
} from '../../domain/channels/deliveryLog.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useCachedQuery } from '../../hooks/data/useCachedQuery.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useServices } from '../../hooks/useServices.js';

const EMPTY_PAGE = { deliveries: [], pageCursor: null };

/** The newest page is cached, and refreshed every minute while it is shown. */
export function useDeliveryLog(channels) {
  const { api } = useServices();
  const { data, isLoading, error, reload } = useCachedQuery(
    'listDeliveries',
    {},
    { isEnabled: useIsFocused(), refreshKey: useNowMs() },
  );
  const [loadedPages, setLoadedPages] = useState(EMPTY_PAGE);
  const { deliveries, pageCursor } = mergeDeliveryPages(
    data ?? EMPTY_PAGE,
    loadedPages,
  );

  const loadAction = useAsyncAction(async () => {
    const page = await api.callFunction('listDeliveries', { pageCursor });
    setLoadedPages({
      ...page,
      deliveries: [...deliveries, ...page.deliveries],
    });
  });

  return {
    deliveries: resolveRetryStatuses(deliveries, channels),
    isLoading,
    error: data === null ? error : null,
    reload,
    hasMore: pageCursor !== null,
    isLoadingMore: loadAction.isRunning,
    loadMore: loadAction.runAction,
  };
}
