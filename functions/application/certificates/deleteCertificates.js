import { createCertificateNotFoundError } from '../requestErrors.js';
import { writeSlotChanges } from './slotLimit.js';

/** Returns the number of certificates that existed. */
async function deleteRecords(transaction, certificateIds, nowMs) {
  const installation = await transaction.getInstallation();
  const certificates = await transaction.getCertificates(certificateIds);
  if (!installation || certificates.length === 0) {
    return 0;
  }
  const deletedIds = new Set(certificates.map(({ id }) => id));

  if (installation.certificateCount > installation.slotTotal) {
    const allCertificates = await transaction.listCertificates();
    writeSlotChanges(
      transaction,
      allCertificates.filter(({ id }) => !deletedIds.has(id)),
      installation.slotTotal,
      nowMs,
    );
  }
  deletedIds.forEach(transaction.deleteCertificate);
  transaction.setInstallation({
    ...installation,
    certificateCount: installation.certificateCount - deletedIds.size,
  });
  return deletedIds.size;
}

async function deleteWithHistory(adapters, installationId, certificateIds) {
  const deletedCount = await adapters.installations.runTransaction(
    installationId,
    transaction =>
      deleteRecords(transaction, certificateIds, adapters.clock.getNowMs()),
  );
  // Also for ids that no longer exist, so that a retry finishes the deletion.
  await adapters.certificates.deleteSnapshotsAndEvents(
    installationId,
    certificateIds,
  );
  return deletedCount;
}

/** Skips unknown ids, so that a repeated request is harmless. */
export async function deleteCertificates(
  adapters,
  installationId,
  { certificateIds },
) {
  await deleteWithHistory(adapters, installationId, certificateIds);
  return {};
}

export async function deleteCertificate(
  adapters,
  installationId,
  { certificateId },
) {
  const deletedCount = await deleteWithHistory(adapters, installationId, [
    certificateId,
  ]);
  if (deletedCount === 0) {
    throw createCertificateNotFoundError(certificateId);
  }
  return {};
}
