import { FREE_SLOT_COUNT, getEntitlements, getProduct } from '@certleaf/domain';

import { getErrorMessage } from '../errors/errorMessages.js';
import { joinSentences } from '../format.js';

/** Returns "5 slots", "PRO" or "PRO and 25 slots". */
export function formatEntitlements(hasPro, slotCount) {
  return [hasPro && 'PRO', slotCount > 0 && `${slotCount} slots`]
    .filter(Boolean)
    .join(' and ');
}

export function formatProducts(productIds) {
  const { proOwned, slotTotal } = getEntitlements(productIds.map(getProduct));
  return formatEntitlements(proOwned, slotTotal - FREE_SLOT_COUNT);
}

export function getGrantedMessage(productIds) {
  return `${formatProducts(productIds)} added. Thank you!`;
}

/** Takes the value of verifyTransactions, as does getPurchaseMessage. */
export function getRestoredMessage({ grantedProductIds, failures }) {
  const isPending = ({ error }) => error.reason === 'purchasePending';
  const formatFailures = list =>
    formatProducts(list.map(({ productId }) => productId));
  const pendingFailures = failures.filter(isPending);
  const otherFailures = failures.filter(failure => !isPending(failure));
  const sentences = [
    grantedProductIds.length > 0 &&
      `Restored ${formatProducts(grantedProductIds)}.`,
    pendingFailures.length > 0 &&
      `Your payment for ${formatFailures(pendingFailures)} is still waiting for approval.`,
    otherFailures.length > 0 &&
      `Couldn’t restore ${formatFailures(otherFailures)}. ${getErrorMessage(otherFailures[0].error)}`,
  ];
  return (
    joinSentences(sentences) ||
    'This store account has no purchases to restore.'
  );
}

export function getPurchaseMessage({
  grantedProductIds,
  failures,
  wasAlreadyOwned,
}) {
  if (wasAlreadyOwned && grantedProductIds.length > 0) {
    const restoredMessage = getRestoredMessage({ grantedProductIds, failures });
    return failures.length > 0
      ? restoredMessage
      : `You already own this. ${restoredMessage}`;
  }
  if (failures.length > 0) {
    return getErrorMessage(failures[0].error);
  }
  return grantedProductIds.length > 0
    ? getGrantedMessage(grantedProductIds)
    : 'The store hasn’t completed this purchase. Check your order history there.';
}
