import { isKnownSlow } from '@certleaf/domain';

import { suspendAbandonedInstallations } from '../installations/suspension.js';

export function isDue({ nextCheckAt }, nowMs) {
  return nextCheckAt !== null && nextCheckAt <= nowMs;
}

/** Known-slow endpoints start first, so their timeouts overlap the other checks. */
function getPriority({ certificate }) {
  return isKnownSlow(certificate) ? 1 : 0;
}

/** Returns the due ones of certificatePaths, each with its installation. */
export async function loadDueCertificates(adapters, certificatePaths, nowMs) {
  const logReadError = (path, error) =>
    adapters.logger.error('Reading a record failed', {
      path,
      error: error.stack,
    });
  const certificateDocuments =
    await adapters.certificates.getCertificateDocuments(
      certificatePaths,
      logReadError,
    );
  const dueCertificates = certificateDocuments.filter(({ certificate }) =>
    isDue(certificate, nowMs),
  );

  const installationIds = new Set(
    dueCertificates.map(({ installationId }) => installationId),
  );
  const installations = await suspendAbandonedInstallations(
    adapters,
    await adapters.installations.getInstallations(
      [...installationIds],
      logReadError,
    ),
  );
  const installationById = new Map(
    installations.map(installation => [installation.id, installation]),
  );

  return dueCertificates
    .map(dueCertificate => ({
      ...dueCertificate,
      installation: installationById.get(dueCertificate.installationId),
    }))
    .filter(({ installation }) => installation)
    .sort((left, right) => getPriority(right) - getPriority(left));
}
