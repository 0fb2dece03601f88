import { DAY_MS } from '@certleaf/domain';
import { useCallback, useEffect, useState } from 'react';

import { APPROVAL_REQUESTS_KEY } from '../../application/purchases/approvalRequests.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useNowMs } from '../../hooks/data/useNowMs.js';
import { useIsForeground } from '../../hooks/ui/useIsForeground.js';
import { useServices } from '../../hooks/useServices.js';

// The App Store deletes an Ask to Buy request that is not answered in a day.
const APPROVAL_TIMEOUT_MS = DAY_MS;

/**
 * Returns the orders that are placed and not delivered: the store's
 * transactions, which are null while they load, and requestedProductIds.
 */
export function useOpenOrders() {
  const { billing } = useServices();
  const isForeground = useIsForeground();
  const nowMs = useNowMs();
  const requestedAtByProductId = useCachedValue(APPROVAL_REQUESTS_KEY) ?? {};
  const [transactions, setTransactions] = useState(null);

  const reloadOrders = useCallback(
    () =>
      billing
        .listUnfinishedTransactions()
        .then(setTransactions, () => setTransactions([])),
    [billing],
  );

  useEffect(() => {
    reloadOrders();
    return billing.onUpdate(reloadOrders);
  }, [billing, reloadOrders, isForeground]);

  const requestedProductIds = Object.keys(requestedAtByProductId).filter(
    productId =>
      nowMs - requestedAtByProductId[productId] < APPROVAL_TIMEOUT_MS,
  );
  return { transactions, requestedProductIds, reloadOrders };
}
