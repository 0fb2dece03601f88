import { PRODUCTS } from '@certleaf/domain';

/**
 * Returns each product with its displayPrice and state: owned, paid (and not
 * yet granted), pending (listed by the store as unpaid), requested (sent for an
 * approval of which the store reports no refusal), available or unavailable.
 */
export function getStoreOffers({
  listings,
  ownedProductIds,
  transactions,
  requestedProductIds,
}) {
  function getOfferState(productId, listing) {
    if (ownedProductIds.includes(productId)) {
      return 'owned';
    }
    const transaction = transactions.find(
      order => order.productId === productId,
    );
    if (transaction) {
      return transaction.isPending ? 'pending' : 'paid';
    }
    if (requestedProductIds.includes(productId)) {
      return 'requested';
    }
    return listing ? 'available' : 'unavailable';
  }

  return PRODUCTS.map(product => {
    const listing = listings.find(
      ({ productId }) => productId === product.productId,
    );
    return {
      ...product,
      displayPrice: listing?.displayPrice ?? null,
      state: getOfferState(product.productId, listing),
    };
  });
}

/** Returns true once the reason for opening the Store no longer applies. */
export function isStoreReasonResolved(reason, initialSlotTotal, entitlements) {
  if (reason === 'slotLimit') {
    return (
      entitlements.slotTotal > initialSlotTotal &&
      entitlements.freeSlotCount > 0
    );
  }
  return reason === 'proRequired' && entitlements.proOwned;
}
