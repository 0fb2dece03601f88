import { groupItems, hasCheckFailed } from '@certleaf/domain';
import pMap from 'p-map';

const MAX_CONCURRENT_INSTALLATION_COUNT = 20;

function hasFoundRenewal({ certificate, checkedCertificate }) {
  return (
    certificate.sha256 !== null &&
    checkedCertificate?.previousSha256 === certificate.sha256
  );
}

async function queueChecks(adapters, installationId, oldSha256s, startedAt) {
  const nowMs = adapters.clock.getNowMs();
  // An extra check of an unreachable host would count toward failAlertAfter.
  const needsCheck = certificate =>
    oldSha256s.includes(certificate.sha256) &&
    certificate.lastCheckedAt < startedAt &&
    certificate.nextCheckAt > nowMs &&
    !hasCheckFailed(certificate);

  const leafCertificates = await adapters.channels.listLeafCertificates(
    installationId,
    oldSha256s,
  );
  const certificateIds = leafCertificates
    .filter(needsCheck)
    .map(({ id }) => id);
  if (certificateIds.length === 0) {
    return;
  }
  await adapters.installations.runTransaction(
    installationId,
    async transaction => {
      if (!(await transaction.getInstallation())) {
        return;
      }
      const certificates = await transaction.getCertificates(certificateIds);
      const dueCertificates = certificates
        .filter(needsCheck)
        .map(certificate =>
          transaction.updateCertificate({ ...certificate, nextCheckAt: nowMs }),
        );
      transaction.queueChecks(dueCertificates, nowMs);
    },
  );
}

/**
 * For each of checks that found a leaf renewed, queues a check of the
 * installation's other hosts that served it before startedAt. They would
 * otherwise count as not renewed for up to a day. A check is {installationId,
 * certificate, checkedCertificate}. Never rejects: a scheduled check follows.
 */
export async function queueSharedLeafChecks(adapters, checks, startedAt) {
  await pMap(
    groupItems(checks.filter(hasFoundRenewal), check => check.installationId),
    async installationChecks => {
      const [{ installationId }] = installationChecks;
      const oldSha256s = new Set(
        installationChecks.map(({ certificate }) => certificate.sha256),
      );
      try {
        await queueChecks(adapters, installationId, [...oldSha256s], startedAt);
      } catch (error) {
        adapters.logger.warn('Queuing the checks of a shared leaf failed', {
          installationId,
          error: error.message,
        });
      }
    },
    { concurrency: MAX_CONCURRENT_INSTALLATION_COUNT },
  );
}
