import { createPurchase, grantPurchase, RequestError } from '@certleaf/domain';

import { getOrBuildInstallation } from '../installations/installationRecord.js';
import { getInstallation } from '../installations/manageInstallation.js';
import { acknowledgePurchase } from './acknowledgePurchase.js';
import { savePurchase } from './savePurchase.js';

export async function verifyPurchase(adapters, installationId, request) {
  const storeTransaction = await adapters.storeVerifier.getTransaction(request);
  assertPaidByCaller(request, storeTransaction);

  const newPurchase = createPurchase(
    request,
    storeTransaction,
    adapters.clock.getNowMs(),
  );
  if (storeTransaction.state === 'refunded') {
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
  await acknowledgePurchase(adapters, newPurchase, storeTransaction);

  const { installation } = await getInstallation(adapters, installationId);
  return { installation };
}

/** Creates the record if it is absent. */
function ensureInstallation({ clock, installations }, installationId) {
  return installations.runTransaction(installationId, async transaction => {
    const installation = await getOrBuildInstallation(
      transaction,
      installationId,
      clock.getNowMs(),
    );
    transaction.setInstallation(installation);
  });
}

async function wasGrantedBeforeDeletion(adapters, installationId, purchaseId) {
  // Read in this order: a concurrent grant creates the installation first.
  return (
    (await adapters.purchases.hasPurchase(purchaseId)) &&
    (await adapters.installations.getInstallation(installationId)) === null
  );
}

function assertPaidByCaller(request, storeTransaction) {
  if (storeTransaction?.productId !== request.productId) {
    throw new RequestError(
      'permission-denied',
      'purchaseInvalid',
      `transactionId is not a purchase of productId ${request.productId}.`,
    );
  }
  // An App Store transaction id is no secret; its appAccountToken is.
  if (
    storeTransaction.appAccountToken !== null &&
    storeTransaction.appAccountToken.toLowerCase() !==
      request.appAccountToken?.toLowerCase()
  ) {
    throw new RequestError(
      'permission-denied',
      'purchaseInvalid',
      'appAccountToken does not match the transaction.',
    );
  }
  if (storeTransaction.state === 'pending') {
    throw new RequestError(
      'failed-precondition',
      'purchasePending',
      'The transaction has not been paid yet.',
    );
  }
}
