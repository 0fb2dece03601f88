import {
  getExistingDocuments,
  hasRecord,
  readEachDocument,
  toRecord,
} from './documents.js';
import { getInstallationRef } from './references.js';
import { finishDeletion } from './tombstones.js';
import { createInstallationTransaction } from './transaction.js';
import {
  createTransferInProgressError,
  getTransfer,
} from './transferMarkers.js';
import { tryWrite } from './writes.js';

export function createInstallationAdapter(firestore) {
  const getRef = installationId =>
    getInstallationRef(firestore, installationId);

  return {
    /** Throws for the target of a transfer, whose record is not complete. */
    async getInstallation(installationId) {
      const document = await getRef(installationId).get();
      const transfer = getTransfer(document);
      if (transfer?.targetId === installationId) {
        throw createTransferInProgressError(transfer);
      }
      return toRecord(document);
    },

    async getInstallations(installationIds, onReadError) {
      const documents = await getExistingDocuments(
        firestore,
        installationIds.map(getRef),
      );
      return readEachDocument(documents, toRecord, onReadError);
    },

    /** Returns false, and writes nothing, if the installation has no record. */
    updateInstallation(installationId, fields) {
      return firestore.runTransaction(async transaction => {
        const document = await transaction.get(getRef(installationId));
        if (hasRecord(document)) {
          transaction.update(document.ref, fields);
        }
        return hasRecord(document);
      });
    },

    /** Costs no read, and writes nothing if the document was deleted. */
    async setLastSyncedAt(installationId, lastSyncedAt) {
      await tryWrite(getRef(installationId).update({ lastSyncedAt }));
    },

    /** Does nothing unless a deletion has started. */
    finishDeletion: installationId => finishDeletion(getRef(installationId)),

    /** callback may run more than once, and must read before it writes. */
    runTransaction(installationId, callback, { readOnly = false } = {}) {
      return firestore.runTransaction(
        transaction =>
          callback(
            createInstallationTransaction(
              firestore,
              transaction,
              installationId,
            ),
          ),
        { readOnly },
      );
    },
  };
}
