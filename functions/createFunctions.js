import { LIMITS, REQUEST_SCHEMA_BY_FUNCTION } from '@certleaf/domain';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallable } from './adapters/callable.js';
import { createJobTrigger } from './adapters/jobTrigger.js';
import { CALLABLES } from './application/callables.js';
import { dispatchAlerts } from './application/channels/dispatchAlerts.js';
import { createUnsubscribeHandler } from './application/channels/unsubscribe.js';
import { runChecks } from './application/checks/runChecks.js';
import { JOBS } from './application/jobs.js';
import { recheckPurchases } from './application/purchases/recheckPurchases.js';

/**
 * Returns every Cloud Function by name. secretsByGroup holds the secrets of
 * "mail" and "stores"; a function gets only those of its own secretGroup.
 */
export function createFunctions(adapters, secretsByGroup = {}) {
  function getOptions({
    secretGroup,
    timeoutSeconds = 60,
    maxInstances = LIMITS.maxInstanceCount,
  } = {}) {
    return {
      region: 'us-central1',
      memory: '512MiB',
      maxInstances,
      secrets: secretsByGroup[secretGroup] ?? [],
      timeoutSeconds,
    };
  }

  const callables = Object.entries(CALLABLES).map(([name, callable]) => [
    name,
    createCallable(
      adapters,
      { ...callable, schema: REQUEST_SCHEMA_BY_FUNCTION[name] },
      getOptions(callable),
    ),
  ]);
  const jobTriggers = Object.entries(JOBS).map(([name, job]) => [
    name,
    createJobTrigger(
      adapters,
      job,
      getOptions({ ...job, timeoutSeconds: LIMITS.jobTimeoutSeconds }),
    ),
  ]);

  return {
    ...Object.fromEntries([...callables, ...jobTriggers]),
    runChecks: onSchedule(
      {
        ...getOptions({ timeoutSeconds: 1800 }),
        schedule: '0 */6 * * *',
        timeZone: 'Etc/UTC',
        retryCount: 3,
      },
      () => runChecks(adapters),
    ),
    dispatchAlerts: onSchedule(
      {
        ...getOptions({ timeoutSeconds: 540 }),
        schedule: '* * * * *',
        timeZone: 'Etc/UTC',
      },
      () => dispatchAlerts(adapters),
    ),
    recheckPurchases: onSchedule(
      {
        ...getOptions({ secretGroup: 'stores', timeoutSeconds: 540 }),
        schedule: '0 3 * * *',
        timeZone: 'Etc/UTC',
      },
      () => recheckPurchases(adapters),
    ),
    unsubscribeEmail: onRequest(
      getOptions(),
      createUnsubscribeHandler(adapters),
    ),
  };
}
