import { PRODUCTS } from '@certleaf/domain';
import { requireNativeModule } from 'expo';

import { BillingError } from '../domain/errors/BillingError.js';

function throwUnavailable(cause) {
  throw new BillingError('billingUnavailable', { cause });
}

function getTransactions({ transactions, reason }) {
  if (reason) {
    throw new BillingError(reason);
  }
  return transactions;
}

/**
 * The device's store, through modules/store-billing. A transaction is
 * {platform, productId, transactionId, appAccountToken?, isPending?}. Only Google
 * Play lists pending ones. Calls reject with a BillingError.
 */
export function createBilling() {
  const storeBilling = requireNativeModule('StoreBilling');

  return {
    /** Resolves a {productId, displayPrice} for each product that is on sale. */
    listProducts: () =>
      storeBilling
        .listProducts(PRODUCTS.map(product => product.productId))
        .catch(throwUnavailable),

    async purchase(productId) {
      const storeResponse = await storeBilling
        .purchase(productId)
        .catch(throwUnavailable);
      return getTransactions(storeResponse)[0];
    },

    /** Resolves every owned or pending transaction. On iOS it asks the user to sign in. */
    async restore() {
      const storeResponse = await storeBilling
        .restore()
        .catch(throwUnavailable);
      return getTransactions(storeResponse);
    },

    /** Resolves the transactions that are pending, or paid and not yet finished. */
    listUnfinishedTransactions: () =>
      storeBilling.listUnfinishedTransactions().catch(throwUnavailable),

    finishTransaction: transactionId =>
      storeBilling.finishTransaction(transactionId).catch(throwUnavailable),

    /** Calls listener when a transaction changes outside purchase(). */
    onUpdate(listener) {
      storeBilling.addListener('onUpdate', listener);
      return () => {
        storeBilling.removeListener('onUpdate', listener);
      };
    },
  };
}
