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
  const resumedCertificates = [];
  const applyChanges = (certificate, changes) =>
    transaction.updateCertificate(
      applyCertificateEdit(certificate, changes, nowMs),
    );

  for (const certificate of certificates) {
    const isOverLimit = idsOverLimit.has(certificate.id);
    if (isOverLimit && !certificate.paused) {
      applyChanges(certificate, { paused: true, pausedReason: 'slotLimit' });
    } else if (!isOverLimit && certificate.pausedReason === 'slotLimit') {
      resumedCertificates.push(applyChanges(certificate, { paused: false }));
    }
  }
  transaction.queueChecks(resumedCertificates, nowMs);
}
