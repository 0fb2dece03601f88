import { isKnownSlow, LIMITS, SECOND_MS } from '@certleaf/domain';
import pMap from 'p-map';

import {
  assertCheckerAvailable,
  checkCertificate,
} from './checkCertificate.js';

// Leaves a minute for the running checks and the continuation job.
const LAST_CHECK_START_MS = (LIMITS.jobTimeoutSeconds - 60) * SECOND_MS;
const MAX_CONCURRENT_CHECK_COUNT = 300;

function isDue({ nextCheckAt }, nowMs) {
  return nextCheckAt !== null && nextCheckAt <= nowMs;
}

/** Known-slow endpoints start first, so their timeouts overlap the other checks. */
function getPriority({ certificate }) {
  return isKnownSlow(certificate) ? 1 : 0;
}

async function loadDueCertificates(adapters, certificatePaths, nowMs) {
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
  const installations = await adapters.installations.getInstallations(
    [...installationIds],
    logReadError,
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

/** Returns the outcome of one certificate, and never rejects. */
async function runCheck(adapters, loadedCertificate, startedAt) {
  if (adapters.clock.getNowMs() - startedAt > LAST_CHECK_START_MS) {
    return 'deferred';
  }
  try {
    // A certificate that was paused or checked meanwhile is no longer due.
    const checkedCertificate = await checkCertificate(
      adapters,
      loadedCertificate,
      certificate => isDue(certificate, startedAt),
    );
    return checkedCertificate ? 'checked' : 'skipped';
  } catch (error) {
    if (error.code === 'unavailable') {
      return 'unavailable';
    }
    // The certificate stays due, so the next run tries it again.
    adapters.logger.error('Check failed', {
      certificatePath: loadedCertificate.path,
      error: error.stack,
    });
    return 'error';
  }
}

/**
 * Checks those of job.certificatePaths that are still due, so running a job
 * again repeats nothing. It rejects when the job should be retried.
 */
export async function runCheckJob(adapters, job) {
  const startedAt = adapters.clock.getNowMs();
  await assertCheckerAvailable(adapters);
  const dueCertificates = await loadDueCertificates(
    adapters,
    job.certificatePaths,
    startedAt,
  );
  const outcomes = await pMap(
    dueCertificates,
    dueCertificate => runCheck(adapters, dueCertificate, startedAt),
    { concurrency: MAX_CONCURRENT_CHECK_COUNT },
  );
  const getPaths = outcome =>
    dueCertificates
      .filter((_, index) => outcomes[index] === outcome)
      .map(({ path }) => path);

  const deferredPaths = getPaths('deferred');
  if (deferredPaths.length > 0) {
    await adapters.jobs.queueJob(
      'check',
      { certificatePaths: deferredPaths },
      adapters.clock.getNowMs(),
    );
  }
  const unavailableCount = getPaths('unavailable').length;
  adapters.logger.info('Check job ended', {
    jobId: job.id,
    certificateCount: job.certificatePaths.length,
    dueCount: dueCertificates.length,
    checkedCount: getPaths('checked').length,
    errorCount: getPaths('error').length,
    deferredCount: deferredPaths.length,
    unavailableCount,
    durationMs: adapters.clock.getNowMs() - startedAt,
    oldestOverdueMs: Math.max(
      0,
      ...dueCertificates.map(
        ({ certificate }) => startedAt - certificate.nextCheckAt,
      ),
    ),
  });
  if (unavailableCount > 0) {
    throw new Error(
      `Firestore or the checker's own DNS was unavailable for ${unavailableCount} checks of job ${job.id}.`,
    );
  }
}
