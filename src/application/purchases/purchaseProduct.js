import { restorePurchases } from './restorePurchases.js';
import { verifyTransactions } from './verifyTransactions.js';

/**
 * Resolves {grantedProductIds, wasAlreadyOwned}. A product that the store
 * account owns already is restored.
 */
export async function purchaseProduct(services, productId) {
  try {
    const transaction = await services.billing.purchase(productId);
    return {
      grantedProductIds: await verifyTransactions(services, [transaction]),
      wasAlreadyOwned: false,
    };
  } catch (error) {
    if (error.reason !== 'alreadyOwned') {
      throw error;
    }
    return {
      grantedProductIds: await restorePurchases(services),
      wasAlreadyOwned: true,
    };
  }
}
