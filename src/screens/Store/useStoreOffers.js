import { useState } from 'react';

import {
  finishPurchase,
  purchaseProduct,
} from '../../application/purchases/purchaseProduct.js';
import { getPurchaseMessage } from '../../domain/purchases/purchaseText.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { getStoreOffers } from './storeOffers.js';
import { useOpenOrders } from './useOpenOrders.js';

export function useStoreOffers(listings) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { ownedProductIds } = useEntitlements();
  const { transactions, requestedProductIds, reloadOrders } = useOpenOrders();
  const [activeProductId, setActiveProductId] = useState(null);

  async function completeOrder({ productId, state }) {
    const placeOrder = state === 'paid' ? finishPurchase : purchaseProduct;
    setActiveProductId(productId);
    try {
      showMessage(getPurchaseMessage(await placeOrder(services, productId)));
    } finally {
      await reloadOrders();
      setActiveProductId(null);
    }
  }

  const { runAction: acceptOffer } = useAsyncAction(completeOrder);
  const offers = getStoreOffers({
    listings,
    ownedProductIds,
    transactions: transactions ?? [],
    requestedProductIds,
  });
  return {
    offers,
    areOrdersLoading: transactions === null,
    activeProductId,
    acceptOffer,
  };
}
