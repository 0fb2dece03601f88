import { storeInstallation } from '../sync/storeResults.js';

/**
 * Resolves true when the backend granted the transaction. The transaction is
 * finished only after a final result, so the store reports an interrupted
 * one again.
 */
async function verifyTransaction(services, request) {
  const { api, billing } = services;
  let installation = null;
  try {
    ({ installation } = await api.callFunction('verifyPurchase', request));
  } catch (error) {
    if (error.reason !== 'purchaseRefunded') {
      throw error;
    }
  }

  if (installation !== null) {
    await storeInstallation(services, installation);
  }
  await billing.finishTransaction(request.transactionId);
  return installation !== null;
}

/**
 * Resolves the granted product ids. One failure does not block the other
 * transactions; it is thrown after them.
 */
export async function verifyTransactions(services, requests) {
  const grantedProductIds = [];
  const errors = [];
  for (const request of requests) {
    try {
      if (await verifyTransaction(services, request)) {
        grantedProductIds.push(request.productId);
      }
    } catch (error) {
      errors.push(error);
    }
  }

  if (errors.length > 0) {
    throw errors[0];
  }
  return grantedProductIds;
}
