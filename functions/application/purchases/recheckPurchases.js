import { getNextPurchaseRecheckAt } from '@certleaf/domain';
import pMap from 'p-map';

import { acknowledgePurchase } from './acknowledgePurchase.js';
import { savePurchase } from './savePurchase.js';

// The purchases past this count stay due and go first in the next run.
const MAX_PURCHASES_PER_RUN = 5000;
const STORE_REQUEST_CONCURRENCY = 8;

/** Asks the stores about the due purchases, so that a refund stops counting. */
export async function recheckPurchases(adapters) {
  const nowMs = adapters.clock.getNowMs();
  const purchases = await adapters.purchases.listDuePurchases(
    nowMs,
    MAX_PURCHASES_PER_RUN,
  );

  await pMap(
    purchases,
    purchase =>
      recheckPurchase(adapters, purchase, nowMs).catch(error =>
        adapters.logger.error('Rechecking a purchase failed', {
          purchaseId: purchase.id,
          error: error.stack,
        }),
      ),
    { concurrency: STORE_REQUEST_CONCURRENCY },
  );
}

async function recheckPurchase(adapters, purchase, nowMs) {
  await adapters.purchases.setNextRecheckAt(
    purchase.id,
    getNextPurchaseRecheckAt(purchase, nowMs),
  );

  const storeTransaction =
    await adapters.storeVerifier.getTransaction(purchase);
  // Only a refund revokes a purchase; a failed lookup never does.
  if (storeTransaction === null) {
    return;
  }

  const isRefunded = storeTransaction.state === 'refunded';
  if (isRefunded !== purchase.isRefunded) {
    await savePurchase(adapters, purchase.id, storedPurchase => ({
      ...storedPurchase,
      isRefunded,
    }));
  }
  await acknowledgePurchase(adapters, purchase, storeTransaction);
}
