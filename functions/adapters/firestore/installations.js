import {
  getExistingDocuments,
  readEachDocument,
  toRecord,
} from './documents.js';
import { getInstallationRef } from './references.js';
import { createInstallationTransaction } from './transaction.js';
import { deleteMatches, tryWrite } from './writes.js';

export function createInstallationAdapter(firestore) {
  const getRef = installationId =>
    getInstallationRef(firestore, installationId);

  return {
    async getInstallation(installationId) {
      return toRecord(await getRef(installationId).get());
    },

    async getInstallations(installationIds, onReadError) {
      const documents = await getExistingDocuments(
        firestore,
        installationIds.map(getRef),
      );
      return readEachDocument(documents, toRecord, onReadError);
    },

    /** Returns false, and writes nothing, if the installation does not exist. */
    updateInstallation(installationId, fields) {
      return tryWrite(getRef(installationId).update(fields));
    },

    /** Keeps the record, which recursiveDelete would delete even on a failure. */
    async deleteSubcollections(installationId) {
      const collections = await getRef(installationId).listCollections();
      await Promise.all(collections.map(deleteMatches));
    },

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
