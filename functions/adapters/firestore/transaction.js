import { isDeepStrictEqual } from 'node:util';

import { RequestError } from '@certleaf/domain';

import { createChannelTransaction } from './channelTransaction.js';
import { writeSnapshotsAndEvents } from './checkResults.js';
import { addCheckShard } from './checkShards.js';
import { getExistingDocuments, toRecord } from './documents.js';
import { writeJob } from './jobs.js';
import {
  getCertificatesRef,
  getInstallationRef,
  getPurchasesRef,
  getSnapshotsRef,
} from './references.js';
import { isTombstone, TOMBSTONE } from './tombstones.js';
import {
  createTransferInProgressError,
  getTransfer,
} from './transferMarkers.js';
import { addUpdatedAt, incrementVersion } from './writes.js';

/** Returns the operations of a transaction, confined to one installation. */
export function createInstallationTransaction(
  firestore,
  transaction,
  installationId,
) {
  const installationRef = getInstallationRef(firestore, installationId);
  const certificatesRef = getCertificatesRef(firestore, installationId);

  const certificateDocumentById = new Map();
  let hasTombstone = false;

  function toCertificate(document) {
    certificateDocumentById.set(document.id, document);
    return toRecord(document);
  }

  async function queryCertificates(query) {
    const { docs } = await transaction.get(query);
    return docs.map(toCertificate);
  }

  function queueJob(kind, fields, nowMs) {
    writeJob(firestore, transaction, kind, fields, nowMs);
  }

  return {
    ...createChannelTransaction(firestore, transaction, installationId),

    async listPurchases() {
      const { docs } = await transaction.get(
        getPurchasesRef(firestore).where(
          'installationIds',
          'array-contains',
          installationId,
        ),
      );
      return docs.map(toRecord);
    },

    /** Throws during a transfer, so that the transaction writes nothing. */
    async getInstallation() {
      const document = await transaction.get(installationRef);
      const transfer = getTransfer(document);
      if (transfer) {
        throw createTransferInProgressError(transfer);
      }
      hasTombstone = isTombstone(document);
      return toRecord(document);
    },

    async getCertificates(certificateIds) {
      const references = [...new Set(certificateIds)].map(id =>
        certificatesRef.doc(id),
      );
      const documents = await getExistingDocuments(transaction, references);
      return documents.map(toCertificate);
    },

    listCertificates: () => queryCertificates(certificatesRef),

    /** A query for a null connectHost would miss the documents that lack the field. */
    async findCertificates({ host, port, connectHost }) {
      const certificates = await queryCertificates(
        certificatesRef.where('host', '==', host).where('port', '==', port),
      );
      return certificates.filter(
        certificate => certificate.connectHost === connectHost,
      );
    },

    /** It reads first, so it must precede the other writes of the transaction. */
    async deleteSnapshots(certificateId) {
      const { docs } = await transaction.get(
        getSnapshotsRef(firestore, installationId)
          .where('certificateId', '==', certificateId)
          .select(),
      );
      docs.forEach(document => transaction.delete(document.ref));
    },

    /** Throws if getInstallation found a running deletion. */
    setInstallation(installation) {
      if (hasTombstone) {
        throw new RequestError(
          'unavailable',
          'serverError',
          'The installation is being deleted.',
        );
      }
      transaction.set(installationRef, installation);
    },

    setTombstone() {
      transaction.set(installationRef, TOMBSTONE);
    },

    /** Returns the record as it will be stored. */
    setCertificate(certificate) {
      const record = incrementVersion(certificate);
      transaction.set(
        certificatesRef.doc(record.id),
        addUpdatedAt(addCheckShard(record)),
      );
      return record;
    },

    /**
     * Writes the fields in which certificate differs from the document that
     * this transaction read. Hundreds of whole records can exceed the size
     * limit of a commit.
     */
    updateCertificate(certificate) {
      const record = incrementVersion(certificate);
      const storedFields = certificateDocumentById.get(record.id).data();
      const changes = Object.entries(record).filter(
        ([fieldName, value]) =>
          !isDeepStrictEqual(value, storedFields[fieldName]),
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

    setSnapshotsAndEvents(installation, checkResult) {
      writeSnapshotsAndEvents(
        firestore,
        transaction,
        installation,
        checkResult,
      );
    },

    queueJob,

    /** Queues a background check of certificates. */
    queueChecks(certificates, nowMs) {
      const certificatePaths = certificates.map(
        certificate => certificatesRef.doc(certificate.id).path,
      );
      if (certificatePaths.length > 0) {
        queueJob('check', { certificatePaths }, nowMs);
      }
    },
  };
}
