import { DAY_MS } from '../time.js';

export const SANDBOX_LIFETIME_DAYS = 30;

const REFUND_PERIOD_MS = 120 * DAY_MS;
const SETTLED_RECHECK_INTERVAL_MS = 30 * DAY_MS;

/** Returns refunded, expired, pending or active. Only an active one counts. */
export function getPurchaseState(purchase) {
  if (purchase.isRefunded || purchase.isVoided) {
    return 'refunded';
  }
  if (purchase.isExpired) {
    return 'expired';
  }
  return purchase.isPending ? 'pending' : 'active';
}

function applyStoreTransaction(purchase, storeTransaction) {
  // Neither a failed lookup nor an unknown state revokes a purchase.
  if (storeTransaction === null || storeTransaction.state === 'pending') {
    return purchase;
  }
  return {
    ...purchase,
    environment: storeTransaction.environment,
    isPending: false,
    isRefunded: storeTransaction.state === 'refunded',
  };
}

/** storeTransaction is null when the store gave no answer about purchase. */
export function updatePurchaseState(purchase, storeTransaction, nowMs) {
  const updatedPurchase = applyStoreTransaction(purchase, storeTransaction);
  return {
    ...updatedPurchase,
    isExpired:
      updatedPurchase.environment === 'sandbox' &&
      nowMs - purchase.createdAt >= SANDBOX_LIFETIME_DAYS * DAY_MS,
  };
}

/** Returns nowMs, which means the next run, until REFUND_PERIOD_MS has passed. */
export function getNextPurchaseRecheckAt(purchase, storeTransaction, nowMs) {
  if (purchase.isExpired) {
    return null;
  }
  const isSettled =
    storeTransaction !== null && nowMs - purchase.createdAt > REFUND_PERIOD_MS;

  return isSettled ? nowMs + SETTLED_RECHECK_INTERVAL_MS : nowMs;
}
