import { verifyTransactions } from './verifyTransactions.js';

/** Grants what the store account owns, and resolves the value of verifyTransactions. */
export async function restorePurchases(services) {
  return verifyTransactions(services, await services.billing.restore());
}
