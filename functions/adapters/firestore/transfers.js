import { readRecordFields } from './documents.js';
import { countDocuments, moveDocuments } from './moveDocuments.js';
import {
  getInstallationRef,
  getInstallationsRef,
  getPurchasesRef,
} from './references.js';
import { createInstallationTransaction } from './transaction.js';
import { getTransfer } from './transferMarkers.js';

/** Returns the operations of a transaction on both installations of transfer. */
function createTransferTransaction(firestore, transaction, transfer) {
  const { sourceId, targetId } = transfer;
  const sourceRef = getInstallationRef(firestore, sourceId);
  const targetRef = getInstallationRef(firestore, targetId);

  return {
    source: createInstallationTransaction(firestore, transaction, sourceId),
    target: createInstallationTransaction(firestore, transaction, targetId),

    setPurchase(purchase) {
      transaction.set(getPurchasesRef(firestore).doc(purchase.id), purchase);
    },

    /** From this commit until removeMarkers, neither installation has a record. */
    setMarkers(targetInstallation) {
      transaction.set(sourceRef, { transfer });
      transaction.set(targetRef, { ...targetInstallation, transfer });
    },

    /** Returns the value given to setMarkers, or null if transfer has ended. */
    async getTargetInstallation() {
      const document = await transaction.get(targetRef);
      return getTransfer(document)?.id === transfer.id
        ? readRecordFields(document)
        : null;
    },

    removeMarkers(targetInstallation) {
      transaction.delete(sourceRef);
      transaction.set(targetRef, targetInstallation);
    },
  };
}

export function createTransferAdapter(firestore) {
  return {
    /** Returns null for an unknown code. During a transfer, it is the target's. */
    async findInstallationId(recoveryCodeHash) {
      const { docs } = await getInstallationsRef(firestore)
        .where('recoveryCodeHash', '==', recoveryCodeHash)
        .select()
        .get();
      return docs[0]?.id ?? null;
    },

    getTransfer: async installationId =>
      getTransfer(await getInstallationRef(firestore, installationId).get()),

    countDocuments: installationId => countDocuments(firestore, installationId),

    moveDocuments: transfer => moveDocuments(firestore, transfer),

    /** callback may run more than once, and must read before it writes. */
    runTransaction: (transfer, callback) =>
      firestore.runTransaction(transaction =>
        callback(createTransferTransaction(firestore, transaction, transfer)),
      ),
  };
}
