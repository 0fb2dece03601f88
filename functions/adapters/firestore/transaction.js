import { createChannelTransaction } from './channelTransaction.js';
import { getExistingDocuments, toRecord } from './documents.js';
import { listHeldPurchases } from './purchases.js';
import { getCertificatesRef, getInstallationRef } from './references.js';
import {
  addUpdatedAt,
  incrementVersion,
  writeCheckJob,
  writeSnapshotAndEvents,
} from './writes.js';

/** Returns the operations of a transaction, confined to one installation. */
export function createInstallationTransaction(
  firestore,
  transaction,
  installationId,
) {
  const installationRef = getInstallationRef(firestore, installationId);
  const certificatesRef = getCertificatesRef(firestore, installationId);

  async function queryCertificates(query) {
    const { docs } = await transaction.get(query);
    return docs.map(toRecord);
  }

  return {
    ...createChannelTransaction(firestore, transaction, installationId),

    listPurchases: () =>
      listHeldPurchases(firestore, transaction, installationId),

    async getInstallation() {
      return toRecord(await transaction.get(installationRef));
    },

    async getCertificates(certificateIds) {
      const references = [...new Set(certificateIds)].map(id =>
        certificatesRef.doc(id),
      );
      const documents = await getExistingDocuments(transaction, references);
      return documents.map(toRecord);
    },

    listCertificates: () => queryCertificates(certificatesRef),

    findCertificates: ({ host, port }) =>
      queryCertificates(
        certificatesRef.where('host', '==', host).where('port', '==', port),
      ),

    setInstallation(installation) {
      transaction.set(installationRef, installation);
    },

    deleteInstallation() {
      transaction.delete(installationRef);
    },

    /** Returns the record as it will be stored. */
    setCertificate(certificate) {
      const record = incrementVersion(certificate);
      transaction.set(certificatesRef.doc(record.id), addUpdatedAt(record));
      return record;
    },

    /**
     * Writes only the fields in which edited differs from stored, because a
     * fleet's whole records can exceed the size limit of a commit.
     */
    updateCertificate(stored, edited) {
      const record = incrementVersion(edited);
      const changes = Object.entries(record).filter(
        ([fieldName, value]) => value !== stored[fieldName],
      );
      transaction.update(
        certificatesRef.doc(record.id),
        addUpdatedAt(Object.fromEntries(changes)),
      );
      return record;
    },

    deleteCertificate(certificateId) {
      transaction.delete(certificatesRef.doc(certificateId));
    },

    setSnapshotAndEvents(installation, checkResult) {
      writeSnapshotAndEvents(firestore, transaction, installation, checkResult);
    },

    /** Queues a background check of those certificates that are not paused. */
    queueChecks(certificates, nowMs) {
      const certificatePaths = certificates
        .filter(certificate => !certificate.paused)
        .map(certificate => certificatesRef.doc(certificate.id).path);
      if (certificatePaths.length > 0) {
        writeCheckJob(firestore, transaction, certificatePaths, nowMs);
      }
    },
  };
}
