import { FREE_SLOT_COUNT, PRODUCTS } from '../products.js';

export function getProduct(productId) {
  return PRODUCTS.find(product => product.productId === productId) ?? null;
}

/** Returns the installation fields that purchases pay for. */
export function getEntitlements(purchases) {
  const paidPurchases = purchases.filter(purchase => !purchase.isRefunded);

  return {
    proOwned: paidPurchases.some(purchase => purchase.kind === 'pro'),
    slotTotal: paidPurchases.reduce(
      (slotTotal, purchase) => slotTotal + purchase.slotsAdded,
      FREE_SLOT_COUNT,
    ),
    ownedProductIds: PRODUCTS.map(product => product.productId).filter(
      productId =>
        paidPurchases.some(purchase => purchase.productId === productId),
    ),
  };
}
