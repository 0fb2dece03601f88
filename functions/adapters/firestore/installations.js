import {
  getExistingDocuments,
  readEachDocument,
  toRecord,
} from './documents.js';
import { getInstallationRef } from './references.js';
import { finishDeletion, isTombstone } from './tombstones.js';
import { createInstallationTransaction } from './transaction.js';

export function createInstallationAdapter(firestore) {
  const getRef = installationId =>
    getInstallationRef(firestore, installationId);

  return {
    /** Returns null without a record, which includes a running deletion. */
    async getInstallation(installationId) {
      const document = await getRef(installationId).get();
      return isTombstone(document) ? null : toRecord(document);
    },

    async getInstallations(installationIds, onReadError) {
      const documents = await getExistingDocuments(
        firestore,
        installationIds.map(getRef),
      );
      return readEachDocument(
        documents.filter(document => !isTombstone(document)),
        toRecord,
        onReadError,
      );
    },

    /** Returns false, and writes nothing, if the installation has no record. */
    updateInstallation(installationId, fields) {
      return firestore.runTransaction(async transaction => {
        const document = await transaction.get(getRef(installationId));
        const hasRecord = document.exists && !isTombstone(document);
        if (hasRecord) {
          transaction.update(document.ref, fields);
        }
        return hasRecord;
      });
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
