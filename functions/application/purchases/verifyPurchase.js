import { createPurchase, grantPurchase, RequestError } from '@certleaf/domain';
import { ensureInstallation } from '../installations/ensureInstallation.js';
import { acknowledgePurchase } from './acknowledgePurchase.js';
import { savePurchase } from './savePurchase.js';

export async function verifyPurchase(adapters, installationId, request) {
  const transaction = await adapters.storeVerifier.getTransaction(request);
  assertPaidByCaller(request, transaction);

  const newPurchase = createPurchase(
    request,
    transaction,
    adapters.clock.getNowMs(),
  );
  if (transaction.state === 'refunded') {
    await savePurchase(adapters, newPurchase.id, storedPurchase => ({
      ...(storedPurchase ?? newPurchase),
      isRefunded: true,
    }));
    throw new RequestError(
      'failed-precondition',
      'purchaseRefunded',
      'The transaction was refunded or cancelled.',
    );
  }
  if (
    request.isRecovery &&
    (await wasGrantedBeforeDeletion(adapters, installationId, newPurchase.id))
  ) {
    return { installation: null };
  }

  await ensureInstallation(adapters, installationId);
  await savePurchase(adapters, newPurchase.id, storedPurchase =>
    grantPurchase(storedPurchase ?? newPurchase, installationId),
  );
  await acknowledgePurchase(adapters, newPurchase, transaction);

  return { installation: await ensureInstallation(adapters, installationId) };
}

async function wasGrantedBeforeDeletion(adapters, installationId, purchaseId) {
  // Read in this order: a concurrent grant creates the installation first.
  return (
    (await adapters.purchases.hasPurchase(purchaseId)) &&
    (await adapters.installations.getInstallation(installationId)) === null
  );
}

function assertPaidByCaller(request, transaction) {
  if (transaction?.productId !== request.productId) {
    throw new RequestError(
      'permission-denied',
      'purchaseInvalid',
      `transactionId is not a purchase of productId ${request.productId}.`,
    );
  }
  // An App Store transaction id is no secret; its appAccountToken is.
  if (
    transaction.appAccountToken !== null &&
    transaction.appAccountToken.toLowerCase() !==
      request.appAccountToken?.toLowerCase()
  ) {
    throw new RequestError(
      'permission-denied',
      'purchaseInvalid',
      'appAccountToken does not match the transaction.',
    );
  }
  if (transaction.state === 'pending') {
    throw new RequestError(
      'failed-precondition',
      'purchasePending',
      'The transaction has not been paid yet.',
    );
  }
}
