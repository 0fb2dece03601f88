import { useCallback, useEffect, useState } from 'react';

import { purchaseProduct } from '../../application/purchases/purchaseProduct.js';
import { verifyTransactions } from '../../application/purchases/verifyTransactions.js';
import { getPurchaseMessage } from '../../domain/purchases/purchaseText.js';
import { useAsyncAction } from '../../hooks/actions/useAsyncAction.js';
import { useEntitlements } from '../../hooks/data/useEntitlements.js';
import { useSnackbar } from '../../hooks/ui/useSnackbar.js';
import { useServices } from '../../hooks/useServices.js';
import { getStoreOffers } from './storeOffers.js';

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

  async function verifyPaidProduct(productId) {
    const grantedProductIds = await verifyTransactions(
      services,
      paidTransactions.filter(
        transaction => transaction.productId === productId,
      ),
    );
    return { grantedProductIds, wasAlreadyOwned: false };
  }

  /** Buys the product, or only verifies it when it is paid for already. */
  async function completeOrder({ productId, state }) {
    setActiveProductId(productId);
    try {
      const result =
        state === 'paid'
          ? await verifyPaidProduct(productId)
          : await purchaseProduct(services, productId);
      showMessage(getPurchaseMessage(result));
    } catch (error) {
      if (error.reason === 'purchasePending') {
        setPendingProductIds(productIds => [...productIds, productId]);
      }
      throw error;
    } finally {
      await loadPaidTransactions();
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
