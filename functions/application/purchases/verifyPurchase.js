import {
  createPurchase,
  getPurchaseState,
  grantPurchase,
  RequestError,
  requiresEviction,
  SANDBOX_LIFETIME_DAYS,
  updatePurchaseState,
} from '@certleaf/domain';

import { getInstallation } from '../installations/getInstallation.js';
import { buildInstallation } from '../installations/installationRecord.js';
import { acknowledgePurchase } from './acknowledgePurchase.js';
import { savePurchase } from './savePurchase.js';

const REJECTION_BY_STATE = {
  expired: {
    reason: 'purchaseExpired',
    message: `A test purchase counts for ${SANDBOX_LIFETIME_DAYS} days.`,
  },
  pending: {
    reason: 'purchasePending',
    message: 'The transaction has not been paid yet.',
  },
  refunded: {
    reason: 'purchaseRefunded',
    message: 'The transaction was refunded or cancelled.',
  },
};

/**
 * A pending purchase is rejected, but stored with the caller as its holder, so
 * that recheckPurchases can deliver it while the app is closed.
 */
export async function verifyPurchase(adapters, installationId, request) {
  const storeTransaction = await adapters.storeVerifier.getTransaction(request);
  assertOrderedByCaller(request, storeTransaction);

  const nowMs = adapters.clock.getNowMs();
  const newPurchase = createPurchase(request, storeTransaction, nowMs);
  const updateState = purchase =>
    updatePurchaseState(purchase ?? newPurchase, storeTransaction, nowMs);
  const storedPurchase = await adapters.purchases.getPurchase(newPurchase.id);
  const state = getPurchaseState(updateState(storedPurchase));
  const isGranted =
    ['active', 'pending'].includes(state) &&
    (!request.isRecovery ||
      (await isRecoverable(adapters, installationId, storedPurchase)));

  if (isGranted) {
    await ensureInstallation(adapters, installationId);
  }
  await savePurchase(adapters, newPurchase.id, (purchase, installations) =>
    isGranted
      ? grantPurchase(updateState(purchase), installationId, installations)
      : updateState(purchase),
  );
  if (state !== 'active') {
    const { reason, message } = REJECTION_BY_STATE[state];
    throw new RequestError('failed-precondition', reason, message);
  }
  await acknowledgePurchase(adapters, newPurchase, storeTransaction);

  if (!isGranted) {
    return { installation: null };
  }
  const { installation } = await getInstallation(adapters, installationId);
  return { installation };
}

/** Creates the record if it is absent. */
function ensureInstallation({ clock, installations }, installationId) {
  return installations.runTransaction(installationId, async transaction => {
    if (!(await transaction.getInstallation())) {
      transaction.setInstallation(
        await buildInstallation(transaction, installationId, clock.getNowMs()),
      );
    }
  });
}

/**
 * Returns whether a request with isRecovery may be granted. For a storedPurchase
 * it must neither recreate a deleted installation nor evict one. storedPurchase
 * is read first, because a concurrent grant stores it after the installation.
 */
async function isRecoverable(
  { installations },
  installationId,
  storedPurchase,
) {
  return (
    storedPurchase === null ||
    (!requiresEviction(storedPurchase, installationId) &&
      (await installations.getInstallation(installationId)) !== null)
  );
}

function assertOrderedByCaller(request, storeTransaction) {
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
}
