import { reportUnexpectedError } from '../reportUnexpectedError.js';
import { storeInstallation } from '../sync/storeResults.js';

const FINAL_REASONS = ['purchaseExpired', 'purchaseRefunded'];

/**
 * Resolves true when the backend granted the transaction. The transaction is
 * finished only after a final result, so the store reports an interrupted
 * one again.
 */
async function verifyTransaction(services, { isPending, ...request }) {
  const { api, billing } = services;
  try {
    const { installation } = await api.callFunction('verifyPurchase', request);
    if (installation !== null) {
      await storeInstallation(services, installation);
    }
    await billing.finishTransaction(request.transactionId);
    return installation !== null;
  } catch (error) {
    if (FINAL_REASONS.includes(error.reason)) {
      await billing.finishTransaction(request.transactionId);
    }
    throw error;
  }
}

/**
 * Resolves {grantedProductIds, failures}, with a {productId, error} for each
 * transaction that was rejected, so that one does not hide the others.
 */
export async function verifyTransactions(services, transactions) {
  const grantedProductIds = [];
  const failures = [];
  for (const transaction of transactions) {
    const { productId } = transaction;
    try {
      if (await verifyTransaction(services, transaction)) {
        grantedProductIds.push(productId);
      }
    } catch (error) {
      reportUnexpectedError(services, error);
      failures.push({ productId, error });
    }
  }
  return { grantedProductIds, failures };
}
