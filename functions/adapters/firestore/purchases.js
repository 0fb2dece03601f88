import { getEntitlements } from '@certleaf/domain';

import { getExistingDocuments, toRecord } from './documents.js';
import { getInstallationRef, getPurchasesRef } from './references.js';

export async function listHeldPurchases(
  firestore,
  transaction,
  installationId,
) {
  const { docs } = await transaction.get(
    getPurchasesRef(firestore).where(
      'installationIds',
      'array-contains',
      installationId,
    ),
  );
  return docs.map(toRecord);
}

/** Returns what installationId holds once changedPurchase is committed. */
function getNextEntitlements(installationId, heldPurchases, changedPurchase) {
  const otherPurchases = heldPurchases.filter(
    ({ id }) => id !== changedPurchase.id,
  );
  return getEntitlements(
    changedPurchase.installationIds.includes(installationId)
      ? [...otherPurchases, changedPurchase]
      : otherPurchases,
  );
}

export function createPurchaseAdapter(firestore) {
  const purchasesRef = getPurchasesRef(firestore);

  return {
    async hasPurchase(purchaseId) {
      const { exists } = await purchasesRef.doc(purchaseId).get();
      return exists;
    },

    /** Returns the longest overdue first. */
    async listDuePurchases(nowMs, maxCount) {
      const { docs } = await purchasesRef
        .where('nextRecheckAt', '<=', nowMs)
        .orderBy('nextRecheckAt')
        .limit(maxCount)
        .get();
      return docs.map(toRecord);
    },

    async setNextRecheckAt(purchaseId, nextRecheckAt) {
      await purchasesRef.doc(purchaseId).update({ nextRecheckAt });
    },

    /**
     * Stores getNextPurchase(storedPurchase or null) together with the
     * entitlements of its previous and current installations, and returns the
     * ids of those installations. A deleted installation is not recreated.
     */
    savePurchase(purchaseId, getNextPurchase) {
      return firestore.runTransaction(async transaction => {
        const purchaseRef = purchasesRef.doc(purchaseId);
        const storedPurchase = toRecord(await transaction.get(purchaseRef));
        const purchase = getNextPurchase(storedPurchase);
        const installationIds = new Set([
          ...(storedPurchase?.installationIds ?? []),
          ...purchase.installationIds,
        ]);
        const installationDocuments = await getExistingDocuments(
          transaction,
          [...installationIds].map(id => getInstallationRef(firestore, id)),
        );

        const entitlementsByRef = new Map();
        for (const { id, ref } of installationDocuments) {
          const heldPurchases = await listHeldPurchases(
            firestore,
            transaction,
            id,
          );
          entitlementsByRef.set(
            ref,
            getNextEntitlements(id, heldPurchases, purchase),
          );
        }

        transaction.set(purchaseRef, purchase);
        for (const [ref, entitlements] of entitlementsByRef) {
          transaction.update(ref, entitlements);
        }
        return installationDocuments.map(({ id }) => id);
      });
    },
  };
}
