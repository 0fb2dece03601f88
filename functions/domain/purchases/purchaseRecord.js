import { deriveUuid } from '../ids.js';
import { createRecord, PURCHASE_DEFAULTS } from '../records/index.js';
import { getProduct } from './entitlements.js';

/** A restore can change transactionId but not originalTransactionId. */
export function getPurchaseId(platform, originalTransactionId) {
  return deriveUuid('purchase', platform, originalTransactionId);
}

/** Returns the record of a verified transaction, held by no installation. */
export function createPurchase(request, storeTransaction, nowMs) {
  const { platform, productId, transactionId } = request;

  return createRecord(PURCHASE_DEFAULTS, {
    id: getPurchaseId(platform, storeTransaction.originalTransactionId),
    ...getProduct(productId),
    platform,
    transactionId,
    environment: storeTransaction.environment,
    isPending: storeTransaction.state === 'pending',
    createdAt: nowMs,
    nextRecheckAt: nowMs,
  });
}
