import { verifyTransactions } from './verifyTransactions.js';

/** Grants what was paid for but not delivered, and resolves those product ids. */
export async function recoverPurchases(services) {
  await services.localStore.load();
  const transactions = await services.billing.listUnfinishedTransactions();

  return verifyTransactions(
    services,
    transactions.map(transaction => ({ ...transaction, isRecovery: true })),
  );
}
