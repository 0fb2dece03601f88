/** A store that has sold every transactionId that starts with "dev-". */
export function createDevStoreVerifier() {
  return {
    async getTransaction({ productId, transactionId }) {
      if (!transactionId.startsWith('dev-')) {
        return null;
      }
      return {
        productId,
        originalTransactionId: transactionId,
        state: 'purchased',
        environment: 'sandbox',
        appAccountToken: null,
        isAcknowledged: true,
      };
    },
  };
}
