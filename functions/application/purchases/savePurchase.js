import { applySlotLimit } from '../certificates/applySlotLimit.js';

/** Stores a purchase, then pauses or resumes certificates to fit the slots. */
export async function savePurchase(adapters, purchaseId, getNextPurchase) {
  const installationIds = await adapters.purchases.savePurchase(
    purchaseId,
    getNextPurchase,
  );

  await Promise.all(
    installationIds.map(installationId =>
      applySlotLimit(adapters, installationId),
    ),
  );
}
