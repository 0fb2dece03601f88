import { FREE_SLOT_COUNT, getEntitlements, getProduct } from '@certleaf/domain';

/** Returns "5 slots", "PRO" or "PRO and 25 slots". */
export function formatProducts(productIds) {
  const { proOwned, slotTotal } = getEntitlements(productIds.map(getProduct));
  const slotsAdded = slotTotal - FREE_SLOT_COUNT;

  return [proOwned && 'PRO', slotsAdded > 0 && `${slotsAdded} slots`]
    .filter(Boolean)
    .join(' and ');
}

export function getGrantedMessage(productIds) {
  return `${formatProducts(productIds)} added. Thank you!`;
}

export function getRestoredMessage(productIds) {
  return productIds.length > 0
    ? `Restored ${formatProducts(productIds)}.`
    : 'This store account has no purchases to restore.';
}

export function getPurchaseMessage({ grantedProductIds, wasAlreadyOwned }) {
  if (grantedProductIds.length === 0) {
    return 'The store hasn’t completed this purchase. Check your order history there.';
  }
  return wasAlreadyOwned
    ? `You already own this. ${getRestoredMessage(grantedProductIds)}`
    : getGrantedMessage(grantedProductIds);
}
