import {
  CHANNEL_KINDS,
  isBurstReady,
  LIMITS,
  selectDueMessages,
} from '@certleaf/domain';

import { MAX_ATTEMPT_COUNT } from './attemptMessages.js';

// Each job opens SMTP connections of its own, so a small run stays in one job.
const INSTALLATION_COUNT_PER_JOB = 25;
const MESSAGE_COUNT_PER_JOB = 250;
// With one job per instance, no job waits for another.
const MAX_JOB_COUNT = LIMITS.maxInstanceCount;

async function listReadyInstallationIds({ channels }, nowMs) {
  return [...(await channels.listPendingEventTimes())]
    .filter(([, eventTimes]) => isBurstReady(eventTimes, nowMs))
    .map(([installationId]) => installationId);
}

async function listDueMessagePaths({ channels }, nowMs) {
  const messages = await channels.listMessageSchedule();
  const maxCount = MAX_JOB_COUNT * MAX_ATTEMPT_COUNT;

  return CHANNEL_KINDS.flatMap(channelKind =>
    selectDueMessages(messages, { channelKind, maxCount }, nowMs),
  ).map(({ path }) => path);
}

/**
 * Spreads the installations with ready events, and the due messages, over jobs.
 * Each one triggers runDispatchJob.
 */
export async function dispatchAlerts(adapters) {
  const nowMs = adapters.clock.getNowMs();
  const [installationIds, messagePaths] = await Promise.all([
    listReadyInstallationIds(adapters, nowMs),
    listDueMessagePaths(adapters, nowMs),
  ]);
  const jobCount = Math.min(
    Math.ceil(
      installationIds.length / INSTALLATION_COUNT_PER_JOB +
        messagePaths.length / MESSAGE_COUNT_PER_JOB,
    ),
    MAX_JOB_COUNT,
  );

  for (let jobIndex = 0; jobIndex < jobCount; jobIndex += 1) {
    const isInJob = (_, index) => index % jobCount === jobIndex;
    await adapters.jobs.queueJob(
      'dispatch',
      {
        installationIds: installationIds.filter(isInJob),
        messagePaths: messagePaths.filter(isInJob),
      },
      nowMs,
    );
  }
}
