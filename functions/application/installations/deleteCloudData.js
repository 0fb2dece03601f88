import { finishTransfer } from './transferInstallation.js';

/**
 * Once this commits, the installation reads as absent, no running check,
 * delivery or add can commit, and a job guarantees the rest of the deletion.
 */
async function startDeletion(transaction, installationId, nowMs) {
  // Throws if a transfer has just started; its marker must not be replaced.
  await transaction.getInstallation();
  // A check commits only to an existing certificate.
  for (const certificate of await transaction.listCertificates()) {
    transaction.deleteCertificate(certificate.id);
  }
  transaction.setTombstone();
  transaction.queueJob('deletion', { installationId }, nowMs);
}

/** Resolves when nothing is left, usually before its job has started. */
export async function deleteCloudData(adapters, installationId) {
  const { clock, installations } = adapters;
  await finishTransfer(adapters, installationId);
  await installations.runTransaction(installationId, transaction =>
    startDeletion(transaction, installationId, clock.getNowMs()),
  );
  await installations.finishDeletion(installationId);
  return {};
}

export function runDeletionJob({ installations }, { installationId }) {
  return installations.finishDeletion(installationId);
}
