import { randomUUID } from 'node:crypto';

/** Returns a verifyPurchase request for a new order that the dev store accepts. */
export function createPurchaseRequest(productId) {
  return {
    platform: 'android',
    productId,
    transactionId: `dev-${randomUUID()}`,
  };
}

/**
 * A store that has sold every transactionId that starts with "dev-". The order
 * "dev-1" is named "dev-pending-1" until it is paid.
 */
export function createDevStoreVerifier() {
  return {
    async getTransaction({ productId, transactionId }) {
      if (!transactionId.startsWith('dev-')) {
        return null;
      }
      const originalTransactionId = transactionId.replace(
        'dev-pending-',
        'dev-',
      );
      return {
        productId,
        originalTransactionId,
        state:
          transactionId === originalTransactionId ? 'purchased' : 'pending',
        // Unlike a sandbox purchase, it does not expire.
        environment: 'development',
        appAccountToken: null,
        isAcknowledged: true,
      };
    },

    listVoidedPlayTokens: async () => [],
  };
}
