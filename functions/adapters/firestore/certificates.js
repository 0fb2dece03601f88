import { writeSnapshotsAndEvents } from './checkResults.js';
import {
  decodeCursor,
  encodeCursor,
  selectChanges,
  toMicros,
} from './cursors.js';
import {
  buildInQueries,
  getExistingDocuments,
  getInstallationId,
  readEachDocument,
  splitIntoChunks,
  toRecord,
} from './documents.js';
import {
  getCertificatesRef,
  getEventsRef,
  getSnapshotsRef,
} from './references.js';
import {
  addUpdatedAt,
  deleteMatches,
  incrementVersion,
  tryWrite,
} from './writes.js';

// A decoded response takes far more memory than the records in it.
const READ_CHUNK_SIZE = 100;

/** updateTime is the precondition that commitCheckResult takes. */
function toCertificateDocument(document) {
  return {
    path: document.ref.path,
    installationId: getInstallationId(document),
    certificate: toRecord(document),
    updateTime: document.updateTime,
  };
}

export function createCertificateAdapter(firestore) {
  return {
    async getCertificateDocument(installationId, certificateId) {
      const document = await getCertificatesRef(firestore, installationId)
        .doc(certificateId)
        .get();
      return document.exists ? toCertificateDocument(document) : null;
    },

    async getCertificateDocuments(certificatePaths, onReadError) {
      const certificateDocuments = [];
      for (const paths of splitIntoChunks(certificatePaths, READ_CHUNK_SIZE)) {
        const documents = await getExistingDocuments(
          firestore,
          paths.map(path => firestore.doc(path)),
        );
        certificateDocuments.push(
          ...readEachDocument(documents, toCertificateDocument, onReadError),
        );
      }
      return certificateDocuments;
    },

    async listCertificates(installationId, syncCursor) {
      const { changedSinceMicros = 0 } = decodeCursor(syncCursor);
      const certificatesRef = getCertificatesRef(firestore, installationId);
      const query = changedSinceMicros
        ? selectChanges(certificatesRef, changedSinceMicros)
        : certificatesRef;
      const querySnapshot = await query.get();
      return {
        certificates: querySnapshot.docs
          .filter(({ updateTime }) => toMicros(updateTime) > changedSinceMicros)
          .map(toRecord),
        syncCursor: encodeCursor({
          changedSinceMicros: toMicros(querySnapshot.readTime),
        }),
      };
    },

    /**
     * Writes a certificate with its snapshot and events atomically. Returns the
     * stored record, or null if it was changed or deleted after updateTime.
     */
    async commitCheckResult(installation, checkResult, updateTime) {
      const certificate = incrementVersion(checkResult.certificate);
      const batch = firestore.batch();
      batch.update(
        getCertificatesRef(firestore, installation.id).doc(certificate.id),
        addUpdatedAt(certificate),
        { lastUpdateTime: updateTime },
      );
      writeSnapshotsAndEvents(firestore, batch, installation, checkResult);
      return (await tryWrite(batch.commit())) ? certificate : null;
    },

    async getSnapshot(installationId, snapshotId) {
      return toRecord(
        await getSnapshotsRef(firestore, installationId).doc(snapshotId).get(),
      );
    },

    async listSnapshots(installationId, certificateId) {
      const { docs } = await getSnapshotsRef(firestore, installationId)
        .where('certificateId', '==', certificateId)
        .orderBy('firstSeenAt', 'desc')
        .get();
      return docs.map(toRecord);
    },

    async deleteSnapshotsAndEvents(installationId, certificateIds) {
      const queries = [
        getEventsRef(firestore, installationId),
        getSnapshotsRef(firestore, installationId),
      ].flatMap(collectionRef =>
        buildInQueries(collectionRef, 'certificateId', certificateIds),
      );
      await Promise.all(queries.map(deleteMatches));
    },
  };
}
