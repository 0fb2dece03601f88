import { recordApprovalRequest } from './approvalRequests.js';
import { restorePurchases } from './restorePurchases.js';
import { verifyTransactions } from './verifyTransactions.js';

async function listOrders({ billing }, productId) {
  const transactions = await billing.listUnfinishedTransactions();
  return transactions.filter(
    transaction => transaction.productId === productId,
  );
}

/** The backend delivers an order that it has seen, even if the app stays closed. */
async function recordPendingOrder(services, productId) {
  const transactions = await listOrders(services, productId);
  if (transactions.length > 0) {
    await verifyTransactions(services, transactions);
  } else {
    await recordApprovalRequest(services, productId);
  }
}

/**
 * Resolves the value of verifyTransactions. A product that the store account
 * owns already is restored, and the value then has wasAlreadyOwned.
 */
export async function purchaseProduct(services, productId) {
  try {
    const transaction = await services.billing.purchase(productId);
    return await verifyTransactions(services, [transaction]);
  } catch (error) {
    if (error.reason === 'alreadyOwned') {
      return { ...(await restorePurchases(services)), wasAlreadyOwned: true };
    }
    if (error.reason === 'purchasePending') {
      await recordPendingOrder(services, productId);
    }
    throw error;
  }
}

/** Like purchaseProduct, for a product that is paid and not yet granted. */
export async function finishPurchase(services, productId) {
  return verifyTransactions(services, await listOrders(services, productId));
}
