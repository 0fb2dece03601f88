import {
  getNextPurchaseRecheckAt,
  getPurchaseId,
  getPurchaseState,
  updatePurchaseState,
} from '@certleaf/domain';
import pMap from 'p-map';

import { acknowledgePurchase } from './acknowledgePurchase.js';
import { savePurchase } from './savePurchase.js';

// The purchases past this count stay due and go first in the next run.
const MAX_PURCHASES_PER_RUN = 5000;
const STORE_REQUEST_CONCURRENCY = 8;

function logRecheckError({ logger }, purchase, error) {
  logger.error('Rechecking a purchase failed', {
    purchaseId: purchase.id,
    error: error.stack,
  });
}

/** Returns null, as for an unknown transaction, when the store is unavailable. */
async function findStoreTransaction(adapters, purchase) {
  try {
    return await adapters.storeVerifier.getTransaction(purchase);
  } catch (error) {
    logRecheckError(adapters, purchase, error);
    return null;
  }
}

async function recheckPurchase(adapters, purchase, nowMs) {
  const storeTransaction = await findStoreTransaction(adapters, purchase);
  const updateState = storedPurchase =>
    updatePurchaseState(storedPurchase, storeTransaction, nowMs);
  const updatedPurchase = updateState(purchase);

  if (getPurchaseState(updatedPurchase) !== getPurchaseState(purchase)) {
    await savePurchase(adapters, purchase.id, updateState);
  }
  await acknowledgePurchase(adapters, purchase, storeTransaction);
  await adapters.purchases.setNextRecheckAt(
    purchase.id,
    getNextPurchaseRecheckAt(updatedPurchase, storeTransaction, nowMs),
  );
}

/** Google Play's list of voided purchases has chargebacks as well as refunds. */
async function revokeVoidedPurchases(adapters) {
  for (const token of await adapters.storeVerifier.listVoidedPlayTokens()) {
    const purchaseId = getPurchaseId('android', token);
    const purchase = await adapters.purchases.getPurchase(purchaseId);
    if (purchase && !purchase.isVoided) {
      await savePurchase(adapters, purchaseId, storedPurchase => ({
        ...storedPurchase,
        isVoided: true,
      }));
    }
  }
}

/** Grants pending purchases that were paid, and revokes refunded and expired ones. */
export async function recheckPurchases(adapters) {
  await revokeVoidedPurchases(adapters).catch(error =>
    adapters.logger.error('Revoking voided purchases failed', {
      error: error.stack,
    }),
  );

  const nowMs = adapters.clock.getNowMs();
  await pMap(
    await adapters.purchases.listDuePurchases(nowMs, MAX_PURCHASES_PER_RUN),
    purchase =>
      recheckPurchase(adapters, purchase, nowMs).catch(error =>
        logRecheckError(adapters, purchase, error),
      ),
    { concurrency: STORE_REQUEST_CONCURRENCY },
  );
}
