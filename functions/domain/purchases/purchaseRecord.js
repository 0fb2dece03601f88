import { deriveUuid } from '../ids.js';
import { createRecord, PURCHASE_DEFAULTS } from '../records/index.js';
import { DAY_MS } from '../time.js';
import { getProduct } from './entitlements.js';

export const MAX_INSTALLATIONS_PER_PURCHASE = 5;

const REFUND_PERIOD_MS = 120 * DAY_MS;
const SETTLED_RECHECK_INTERVAL_MS = 30 * DAY_MS;

/** Returns the record of a verified transaction, held by no installation. */
export function createPurchase(request, storeTransaction, nowMs) {
  const { platform, productId, transactionId } = request;

  return createRecord(PURCHASE_DEFAULTS, {
    // A restore can change transactionId but not originalTransactionId.
    id: deriveUuid(
      'purchase',
      platform,
      storeTransaction.originalTransactionId,
    ),
    ...getProduct(productId),
    platform,
    transactionId,
    environment: storeTransaction.environment,
    createdAt: nowMs,
    nextRecheckAt: nowMs,
  });
}

/**
 * Adds installationId to purchase.installationIds, which is ordered oldest
 * first. Past MAX_INSTALLATIONS_PER_PURCHASE the oldest loses the purchase.
 */
export function grantPurchase(purchase, installationId) {
  const installationIds = [
    ...new Set([...purchase.installationIds, installationId]),
  ].slice(-MAX_INSTALLATIONS_PER_PURCHASE);

  return { ...purchase, installationIds, isRefunded: false };
}

/** A purchase is due on every run while refunds are common, then monthly. */
export function getNextPurchaseRecheckAt(purchase, nowMs) {
  const isSettled = nowMs - purchase.createdAt > REFUND_PERIOD_MS;

  return isSettled ? nowMs + SETTLED_RECHECK_INTERVAL_MS : nowMs;
}
