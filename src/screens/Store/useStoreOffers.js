import { useCallback, useEffect, useState } from 'react';
import { purchaseProduct } from '../../application/purchases/purchaseProduct.js';
import { recoverPurchases } from '../../application/purchases/recoverPurchases.js';
import { getPurchaseMessage } from '../../domain/purchaseText.js';
import { getStoreOffers } from '../../domain/storeOffers.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useEntitlements } from '../../hooks/useEntitlements.js';
import { useServices } from '../../hooks/useServices.js';
import { useSnackbar } from '../../hooks/useSnackbar.js';

export function useStoreOffers(listings) {
  const services = useServices();
  const { showMessage } = useSnackbar();
  const { ownedProductIds } = useEntitlements();
  const [activeProductId, setActiveProductId] = useState(null);
  const [pendingProductIds, setPendingProductIds] = useState([]);
  const [paidTransactions, setPaidTransactions] = useState([]);

  const loadPaidTransactions = useCallback(
    () =>
      services.billing
        .listUnfinishedTransactions()
        .then(setPaidTransactions, () => setPaidTransactions([])),
    [services],
  );

  useEffect(() => {
    loadPaidTransactions();
  }, [loadPaidTransactions]);

  /** Buys the product, or only verifies it when it is paid for already. */
  async function completeOrder({ productId, state }) {
    setActiveProductId(productId);
    try {
      const result =
        state === 'paid'
          ? { grantedProductIds: await recoverPurchases(services) }
          : await purchaseProduct(services, productId);
      showMessage(getPurchaseMessage(result));
    } catch (error) {
      if (error.reason === 'purchasePending') {
        setPendingProductIds(productIds => [...productIds, productId]);
      }
      await loadPaidTransactions();
      throw error;
    } finally {
      setActiveProductId(null);
    }
  }

  const { runAction: acceptOffer } = useAsyncAction(completeOrder);
  const offers = getStoreOffers({
    listings,
    ownedProductIds,
    paidProductIds: paidTransactions.map(({ productId }) => productId),
    pendingProductIds,
  });
  return { offers, activeProductId, acceptOffer };
}
