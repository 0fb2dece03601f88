import { isAttemptDue, isBurstReady, LIMITS } from '@certleaf/domain';

// Each job opens SMTP connections of its own, so a small run stays in one job.
const INSTALLATION_COUNT_PER_JOB = 25;

/** Returns the installations that have a ready burst or a due message. */
async function listDueInstallationIds({ channels }, nowMs) {
  const [eventTimesById, attemptTimesById] = await Promise.all([
    channels.listPendingEventTimes(),
    channels.listNextAttemptTimes(),
  ]);

  const installationIds = new Set();
  for (const [installationId, eventTimes] of eventTimesById) {
    if (isBurstReady(eventTimes, nowMs)) {
      installationIds.add(installationId);
    }
  }
  for (const [installationId, attemptTimes] of attemptTimesById) {
    if (attemptTimes.some(attemptTime => isAttemptDue(attemptTime, nowMs))) {
      installationIds.add(installationId);
    }
  }
  return [...installationIds];
}

/**
 * Distributes the due installations over jobs; each one triggers runDispatchJob.
 * There is at most one job per instance, so no job waits for another.
 */
export async function dispatchAlerts(adapters) {
  const nowMs = adapters.clock.getNowMs();
  const dueIds = await listDueInstallationIds(adapters, nowMs);
  const jobCount = Math.min(
    Math.ceil(dueIds.length / INSTALLATION_COUNT_PER_JOB),
    LIMITS.maxInstanceCount,
  );

  for (let jobIndex = 0; jobIndex < jobCount; jobIndex += 1) {
    const installationIds = dueIds.filter(
      (_, index) => index % jobCount === jobIndex,
    );
    await adapters.jobs.queueJob('dispatch', { installationIds }, nowMs);
  }
}
