import { checkDueCertificates } from './checkDueCertificates.js';
import { loadDueCertificates } from './loadDueCertificates.js';
import { queueSharedLeafChecks } from './sharedLeafChecks.js';

/**
 * Checks those of job.certificatePaths that are still due, so running a job
 * again repeats nothing. It rejects when the job should be retried.
 */
export async function runCheckJob(adapters, job) {
  const startedAt = adapters.clock.getNowMs();
  const checks = await checkDueCertificates(
    adapters,
    await loadDueCertificates(adapters, job.certificatePaths, startedAt),
    startedAt,
  );
  await queueSharedLeafChecks(adapters, checks, startedAt);
  const getPaths = outcome =>
    checks.filter(check => check.outcome === outcome).map(({ path }) => path);

  const deferredPaths = getPaths('deferred');
  const heldCount = getPaths('held').length;
  const unavailableCount = getPaths('unavailable').length;
  adapters.logger.info('Check job ended', {
    jobId: job.id,
    certificateCount: job.certificatePaths.length,
    dueCount: checks.length,
    checkedCount: getPaths('checked').length,
    errorCount: getPaths('error').length,
    deferredCount: deferredPaths.length,
    heldCount,
    unavailableCount,
    durationMs: adapters.clock.getNowMs() - startedAt,
    oldestOverdueMs: Math.max(
      0,
      ...checks.map(({ certificate }) => startedAt - certificate.nextCheckAt),
    ),
  });

  // A retry also covers the deferred checks.
  if (unavailableCount > 0) {
    throw new Error(
      `Firestore or the checker was unavailable for ${unavailableCount} checks of job ${job.id}.`,
    );
  }
  if (heldCount > 0) {
    throw new Error(
      `Job ${job.id} holds ${heldCount} failures that the checker may have caused.`,
    );
  }
  if (deferredPaths.length > 0) {
    await adapters.jobs.queueJob(
      'check',
      { certificatePaths: deferredPaths },
      adapters.clock.getNowMs(),
    );
  }
}
