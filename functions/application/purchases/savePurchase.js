import { getEntitlements } from '@certleaf/domain';

import { writeSlotChanges } from '../certificates/slotLimit.js';

/**
 * Returns holder with the entitlements that follow from changedPurchase, and with
 * its certificates if they exceed the previous or the next slotTotal.
 */
async function readHolderUpdate(
  { installation, transaction },
  changedPurchase,
) {
  const otherPurchases = (await transaction.listPurchases()).filter(
    ({ id }) => id !== changedPurchase.id,
  );
  const entitlements = getEntitlements(
    changedPurchase.installationIds.includes(installation.id)
      ? [...otherPurchases, changedPurchase]
      : otherPurchases,
  );
  const isOverLimit =
    installation.certificateCount >
    Math.min(installation.slotTotal, entitlements.slotTotal);
  return {
    transaction,
    installation: { ...installation, ...entitlements },
    certificates: isOverLimit ? await transaction.listCertificates() : [],
  };
}

function writeHolderUpdate({ transaction, installation, certificates }, nowMs) {
  transaction.setInstallation(installation);
  writeSlotChanges(transaction, certificates, installation.slotTotal, nowMs);
}

async function writePurchase(transaction, getNextPurchase, nowMs) {
  const storedPurchase = await transaction.getPurchase();
  const previousIds = storedPurchase?.installationIds ?? [];
  const previousHolders = await transaction.getHolders(previousIds);
  const purchase = getNextPurchase(
    storedPurchase,
    previousHolders.map(({ installation }) => installation),
  );
  if (transaction.isUnchanged(purchase)) {
    return;
  }
  const addedHolders = await transaction.getHolders(
    purchase.installationIds.filter(id => !previousIds.includes(id)),
  );
  const holderUpdates = await Promise.all(
    [...previousHolders, ...addedHolders]
      // The end of a transfer computes the entitlements of its target.
      .filter(({ isTransferTarget }) => !isTransferTarget)
      .map(holder => readHolderUpdate(holder, purchase)),
  );

  transaction.setPurchase(purchase);
  holderUpdates.forEach(holderUpdate => writeHolderUpdate(holderUpdate, nowMs));
}

/**
 * Stores getNextPurchase(storedPurchase, installations), where storedPurchase
 * may be null and installations are the records of its installationIds. The same
 * commit updates the entitlements of each previous and next holder, and pauses
 * or resumes its certificates to fit the slots.
 */
export function savePurchase(
  { clock, purchases },
  purchaseId,
  getNextPurchase,
) {
  return purchases.runTransaction(purchaseId, transaction =>
    writePurchase(transaction, getNextPurchase, clock.getNowMs()),
  );
}
