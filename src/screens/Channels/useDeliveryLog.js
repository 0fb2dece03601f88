import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { fetchDeliveryPage } from '../../application/channels/channelRequests.js';
import {
  mergeDeliveryPages,
  resolveRetryStatuses,
} from '../../domain/channels/deliveryLog.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { usePaging } from '../../hooks/data/usePaging.js';
import { useDeliveriesQuery } from '../../hooks/data/useQueries.js';
import { useServices } from '../../hooks/useServices.js';

const EMPTY_PAGE = { deliveries: [], pageCursor: null };

/** The newest page is cached, and refreshed every minute while it is shown. */
export function useDeliveryLog(channels) {
  const services = useServices();
  const query = useDeliveriesQuery({
    isEnabled: useIsFocused(),
    refreshKey: useNowMs(),
  });
  const [loadedPages, setLoadedPages] = useState(EMPTY_PAGE);
  const { deliveries, pageCursor } = mergeDeliveryPages(
    query.data ?? EMPTY_PAGE,
    loadedPages,
  );

  const paging = usePaging(pageCursor !== null, async () => {
    const page = await fetchDeliveryPage(services, pageCursor);
    setLoadedPages({
      ...page,
      deliveries: [...deliveries, ...page.deliveries],
    });
  });

  return {
    deliveries: resolveRetryStatuses(deliveries, channels),
    query,
    paging,
  };
}
