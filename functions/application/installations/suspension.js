import { hasActiveChannel, hasRecentSync } from '@certleaf/domain';
import pMap from 'p-map';

const TRANSACTION_CONCURRENCY = 20;

/** Returns false, and writes nothing, after a recent sync or with an active channel. */
async function writeSuspension(transaction, nowMs) {
  const installation = await transaction.getInstallation();
  if (
    !installation ||
    hasRecentSync(installation, nowMs) ||
    hasActiveChannel(installation, await transaction.listChannels())
  ) {
    return false;
  }
  for (const certificate of await transaction.listCertificates()) {
    if (certificate.nextCheckAt !== null) {
      transaction.updateCertificate({ ...certificate, nextCheckAt: null });
    }
  }
  transaction.setInstallation({ ...installation, isSuspended: true });
  return true;
}

/** Returns whether installation was suspended. */
async function suspendIfAbandoned({ clock, installations }, installation) {
  const nowMs = clock.getNowMs();
  if (hasRecentSync(installation, nowMs)) {
    return false;
  }
  // Release 1.0.0 stored no lastSyncedAt, so its age is counted from nowMs.
  if (installation.lastSyncedAt === null) {
    await installations.setLastSyncedAt(installation.id, nowMs);
    return false;
  }
  return installations.runTransaction(installation.id, transaction =>
    writeSuspension(transaction, nowMs),
  );
}

/**
 * Suspends those of installations that have no recent sync and no active
 * channel. Returns the others, and any whose suspension failed.
 */
export async function suspendAbandonedInstallations(adapters, installations) {
  const suspensionFlags = await pMap(
    installations,
    installation =>
      suspendIfAbandoned(adapters, installation).catch(error => {
        adapters.logger.error('Suspending an installation failed', {
          installationId: installation.id,
          error: error.stack,
        });
        return false;
      }),
    { concurrency: TRANSACTION_CONCURRENCY },
  );
  return installations.filter((_, index) => !suspensionFlags[index]);
}

/** Queues a check of those of certificates that are suspended or due at nowMs. */
export function resumeChecks(transaction, certificates, nowMs) {
  const dueCertificates = certificates
    .map(certificate =>
      certificate.nextCheckAt === null && !certificate.paused
        ? transaction.updateCertificate({ ...certificate, nextCheckAt: nowMs })
        : certificate,
    )
    .filter(({ nextCheckAt }) => nextCheckAt !== null && nextCheckAt <= nowMs);
  transaction.queueChecks(dueCertificates, nowMs);
}

export function resumeInstallation({ installations }, installationId, nowMs) {
  return installations.runTransaction(installationId, async transaction => {
    const installation = await transaction.getInstallation();
    if (installation?.isSuspended) {
      resumeChecks(transaction, await transaction.listCertificates(), nowMs);
      transaction.setInstallation({
        ...installation,
        isSuspended: false,
        lastSyncedAt: nowMs,
      });
    }
  });
}
