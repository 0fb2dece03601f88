import { createPurchaseFunctions } from './firestorePurchases.js';

/**
 * storeVerifier has two functions, which take {platform, productId,
 * transactionId}:
 * - getTransaction resolves {productId, originalTransactionId, state:
 *   'purchased' | 'pending' | 'refunded', environment: 'production' |
 *   'sandbox', appAccountToken, isAcknowledged}, or null when the store has no
 *   such non-consumable transaction for this app.
 * - acknowledgeTransaction tells the store that the product was delivered.
 */
export function createPurchaseAdapters({ firestore, storeVerifier }) {
  return { purchases: createPurchaseFunctions(firestore), storeVerifier };
}
