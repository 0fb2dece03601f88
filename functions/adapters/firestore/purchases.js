import { isDeepStrictEqual } from 'node:util';

import { getEntitlements } from '@certleaf/domain';

import { hasRecord, readRecordFields, toRecord } from './documents.js';
import { getInstallationRef, getPurchasesRef } from './references.js';
import { getTransfer } from './transferMarkers.js';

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

/** Returns the entitlements of installationId after changedPurchase is committed. */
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

/**
 * Returns the records of installationDocuments. It includes the target of a running
 * transfer, which grantPurchase would otherwise evict as a deleted installation.
 */
function toInstallations(installationDocuments) {
  return installationDocuments
    .filter(
      document =>
        hasRecord(document) || getTransfer(document)?.targetId === document.id,
    )
    .map(readRecordFields);
}

async function writePurchase(
  firestore,
  transaction,
  purchaseId,
  getNextPurchase,
) {
  const readInstallationDocuments = installationIds =>
    Promise.all(
      installationIds.map(id =>
        transaction.get(getInstallationRef(firestore, id)),
      ),
    );
  const purchaseRef = getPurchasesRef(firestore).doc(purchaseId);
  const storedPurchase = toRecord(await transaction.get(purchaseRef));
  const previousIds = storedPurchase?.installationIds ?? [];
  const previousDocuments = await readInstallationDocuments(previousIds);
  const purchase = getNextPurchase(
    storedPurchase,
    toInstallations(previousDocuments),
  );
  const addedDocuments = await readInstallationDocuments(
    purchase.installationIds.filter(id => !previousIds.includes(id)),
  );
  const installationIds = [...previousDocuments, ...addedDocuments]
    .filter(hasRecord)
    .map(({ id }) => id);
  if (isDeepStrictEqual(purchase, storedPurchase)) {
    return installationIds;
  }

  const heldPurchaseLists = await Promise.all(
    installationIds.map(id => listHeldPurchases(firestore, transaction, id)),
  );
  transaction.set(purchaseRef, purchase);
  installationIds.forEach((id, index) =>
    transaction.update(
      getInstallationRef(firestore, id),
      getNextEntitlements(id, heldPurchaseLists[index], purchase),
    ),
  );
  return installationIds;
}

export function createPurchaseAdapter(firestore) {
  const purchasesRef = getPurchasesRef(firestore);

  return {
    getPurchase: async purchaseId =>
      toRecord(await purchasesRef.doc(purchaseId).get()),

    /** Returns up to maxCount with nextRecheckAt <= nowMs, by ascending nextRecheckAt. */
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
     * Stores getNextPurchase(storedPurchase, installations), where storedPurchase
     * may be null and installations are the records of its installationIds. The
     * same transaction updates the entitlements of each installation that is in
     * the previous or the next installationIds and has a record. Returns their ids.
     */
    savePurchase: (purchaseId, getNextPurchase) =>
      firestore.runTransaction(transaction =>
        writePurchase(firestore, transaction, purchaseId, getNextPurchase),
      ),
  };
}
