import { getEntitlements } from '@certleaf/domain';
import { getInstallationRef } from '../firestore/references.js';

export function createPurchaseFunctions(firestore) {
  const collection = firestore.collection('purchases');

  function queryByInstallation(installationId) {
    return collection.where(
      'installationIds',
      'array-contains',
      installationId,
    );
  }

  async function hasPurchase(purchaseId) {
    const { exists } = await collection.doc(purchaseId).get();

    return exists;
  }

  async function listPurchases(installationId) {
    const { docs } = await queryByInstallation(installationId).get();

    return docs.map(document => document.data());
  }

  /** Returns the longest overdue first. */
  async function listDuePurchases(nowMs, maxCount) {
    const { docs } = await collection
      .where('nextRecheckAt', '<=', nowMs)
      .orderBy('nextRecheckAt')
      .limit(maxCount)
      .get();

    return docs.map(document => document.data());
  }

  async function setNextRecheckAt(purchaseId, nextRecheckAt) {
    await collection.doc(purchaseId).update({ nextRecheckAt });
  }

  /** Returns what installationId holds once changedPurchase is committed. */
  async function readEntitlements(
    transaction,
    installationId,
    changedPurchase,
  ) {
    const { docs } = await transaction.get(queryByInstallation(installationId));
    const otherPurchases = docs
      .filter(document => document.id !== changedPurchase.id)
      .map(document => document.data());

    return getEntitlements(
      [...otherPurchases, changedPurchase].filter(purchase =>
        purchase.installationIds.includes(installationId),
      ),
    );
  }

  /**
   * Stores getNextPurchase(storedPurchase or null) together with the
   * entitlements of its previous and current installations, and returns the
   * ids of those installations. A deleted installation is not recreated.
   */
  function savePurchase(purchaseId, getNextPurchase) {
    return firestore.runTransaction(async transaction => {
      const document = await transaction.get(collection.doc(purchaseId));
      const storedPurchase = document.data() ?? null;
      const purchase = getNextPurchase(storedPurchase);
      const installationIds = new Set([
        ...(storedPurchase?.installationIds ?? []),
        ...purchase.installationIds,
      ]);

      const updates = [];
      for (const installationId of installationIds) {
        const reference = getInstallationRef(firestore, installationId);
        const { exists } = await transaction.get(reference);
        if (exists) {
          updates.push({
            reference,
            entitlements: await readEntitlements(
              transaction,
              installationId,
              purchase,
            ),
          });
        }
      }

      transaction.set(document.ref, purchase);
      for (const { reference, entitlements } of updates) {
        transaction.update(reference, entitlements);
      }
      return updates.map(({ reference }) => reference.id);
    });
  }

  return {
    hasPurchase,
    listPurchases,
    listDuePurchases,
    setNextRecheckAt,
    savePurchase,
  };
}
