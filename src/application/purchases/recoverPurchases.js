import { verifyTransactions } from './verifyTransactions.js';

/**
 * Grants what was paid for but not finished, and resolves the product ids that
 * this installation did not own before.
 */
export async function recoverPurchases(services) {
  const { billing, localStore } = services;
  await localStore.loadCache();
  const transactions = await billing.listUnfinishedTransactions();
  const ownedProductIds =
    localStore.getOptimisticData().installation?.ownedProductIds ?? [];

  const grantedProductIds = await verifyTransactions(
    services,
    transactions.map(transaction => ({ ...transaction, isRecovery: true })),
  );
  return grantedProductIds.filter(id => !ownedProductIds.includes(id));
}
