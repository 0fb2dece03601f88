import { isDeepStrictEqual } from 'node:util';

import { hasRecord, readRecordFields, toRecord } from './documents.js';
import { getInstallationRef, getPurchasesRef } from './references.js';
import { createInstallationTransaction } from './transaction.js';
import { getTransfer } from './transferMarkers.js';

/** Returns the operations of a transaction on one purchase and its holders. */
function createPurchaseTransaction(firestore, transaction, purchaseId) {
  const purchaseRef = getPurchasesRef(firestore).doc(purchaseId);
  let storedPurchase = null;

  async function getHolder(installationId) {
    const document = await transaction.get(
      getInstallationRef(firestore, installationId),
    );
    const isTransferTarget = getTransfer(document)?.targetId === installationId;
    if (!hasRecord(document) && !isTransferTarget) {
      return null;
    }
    return {
      installation: readRecordFields(document),
      isTransferTarget,
      transaction: createInstallationTransaction(
        firestore,
        transaction,
        installationId,
      ),
    };
  }

  return {
    async getPurchase() {
      storedPurchase = toRecord(await transaction.get(purchaseRef));
      return storedPurchase;
    },

    /** Returns whether purchase equals the record that getPurchase read. */
    isUnchanged: purchase => isDeepStrictEqual(purchase, storedPurchase),

    setPurchase(purchase) {
      transaction.set(purchaseRef, purchase);
    },

    /**
     * Returns {installation, isTransferTarget, transaction} for each of
     * installationIds that has a record or is the target of a running transfer.
     */
    async getHolders(installationIds) {
      const holders = await Promise.all(installationIds.map(getHolder));
      return holders.filter(Boolean);
    },
  };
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

    /** callback may run more than once, and must read before it writes. */
    runTransaction: (purchaseId, callback) =>
      firestore.runTransaction(transaction =>
        callback(createPurchaseTransaction(firestore, transaction, purchaseId)),
      ),
  };
}
