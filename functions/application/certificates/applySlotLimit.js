import { applyCertificateEdit } from '@certleaf/domain';

/** The oldest certificates hold the slots, whether or not they are paused. */
export function getIdsOverSlotLimit(certificates, slotTotal) {
  const oldestFirst = certificates.toSorted(
    (left, right) =>
      left.createdAt - right.createdAt || left.id.localeCompare(right.id),
  );
  return new Set(oldestFirst.slice(slotTotal).map(({ id }) => id));
}

/**
 * Pauses the certificates over slotTotal, and resumes those that were paused
 * for that reason and fit again. certificates is the installation's whole list.
 */
export function writeSlotChanges(transaction, certificates, slotTotal, nowMs) {
  const idsOverLimit = getIdsOverSlotLimit(certificates, slotTotal);
  const changedCertificates = certificates.flatMap(certificate => {
    const isOverLimit = idsOverLimit.has(certificate.id);
    if (isOverLimit && !certificate.paused) {
      return applyCertificateEdit(
        certificate,
        { paused: true, pausedReason: 'slotLimit' },
        nowMs,
      );
    }
    if (!isOverLimit && certificate.pausedReason === 'slotLimit') {
      return applyCertificateEdit(certificate, { paused: false }, nowMs);
    }
    return [];
  });
  changedCertificates.forEach(transaction.setCertificate);
  transaction.queueChecks(changedCertificates, nowMs);
}

/** Call after slotTotal has changed. It is idempotent. */
export function applySlotLimit(adapters, installationId) {
  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const installation = await transaction.getInstallation();
      if (installation) {
        writeSlotChanges(
          transaction,
          await transaction.listCertificates(),
          installation.slotTotal,
          adapters.clock.getNowMs(),
        );
      }
    },
  );
}
