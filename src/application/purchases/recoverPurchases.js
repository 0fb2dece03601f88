import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { verifyTransactions } from './verifyTransactions.js';

/**
 * Grants what was paid for but not finished, and resolves the product ids that
 * this installation did not own before. It never rejects: a transaction that
 * fails stays unfinished, so the next call retries it.
 */
export async function recoverPurchases(services) {
  const { billing, localStore } = services;
  await localStore.loadCache();
  const transactions = await billing
    .listUnfinishedTransactions()
    .catch(error => {
      reportUnexpectedError(services, error);
      return [];
    });
  const ownedProductIds =
    localStore.getOptimisticData().installation?.ownedProductIds ?? [];

  const { grantedProductIds } = await verifyTransactions(
    services,
    transactions.map(transaction => ({ ...transaction, isRecovery: true })),
  );
  return grantedProductIds.filter(id => !ownedProductIds.includes(id));
}
