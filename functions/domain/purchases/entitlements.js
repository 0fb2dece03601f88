import { FREE_SLOT_COUNT, PRODUCTS } from '../products.js';
import { getPurchaseState } from './purchaseState.js';

export function getProduct(productId) {
  return PRODUCTS.find(product => product.productId === productId) ?? null;
}

/** Returns the installation fields that purchases pay for. */
export function getEntitlements(purchases) {
  const activePurchases = purchases.filter(
    purchase => getPurchaseState(purchase) === 'active',
  );

  return {
    proOwned: activePurchases.some(purchase => purchase.kind === 'pro'),
    slotTotal: activePurchases.reduce(
      (slotTotal, purchase) => slotTotal + purchase.slotsAdded,
      FREE_SLOT_COUNT,
    ),
    ownedProductIds: PRODUCTS.map(product => product.productId).filter(
      productId =>
        activePurchases.some(purchase => purchase.productId === productId),
    ),
  };
}
