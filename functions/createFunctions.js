import { onDocumentCreated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { createCallables } from './adapters/callable.js';
import { certificateCallables } from './application/certificates/callables.js';
import { channelCallables } from './application/channels/callables.js';
import { dispatchAlerts } from './application/channels/dispatchAlerts.js';
import { createUnsubscribeHandler } from './application/channels/unsubscribe.js';
import {
  JOB_TIMEOUT_SECONDS,
  runCheckJob,
} from './application/checks/runCheckJob.js';
import { runChecks } from './application/checks/runChecks.js';
import { eventCallables } from './application/events/callables.js';
import { installationCallables } from './application/installations/callables.js';
import { purchaseCallables } from './application/purchases/callables.js';
import { recheckPurchases } from './application/purchases/recheckPurchases.js';
import { renewalCallables } from './application/renewals/callables.js';

const OPTIONS = { region: 'us-central1', memory: '512MiB' };
const SCHEDULE_OPTIONS = {
  ...OPTIONS,
  timeZone: 'Etc/UTC',
  timeoutSeconds: 540,
};

function createMonitoringFunctions(adapters) {
  const callables = {
    ...installationCallables,
    ...certificateCallables,
    ...eventCallables,
    ...renewalCallables,
  };
  return {
    ...createCallables(adapters, callables, () => OPTIONS),
    runChecks: onSchedule(
      {
        ...SCHEDULE_OPTIONS,
        schedule: '0 */6 * * *',
        timeoutSeconds: 1800,
        retryCount: 3,
      },
      () => runChecks(adapters),
    ),
    runCheckJob: onDocumentCreated(
      {
        ...OPTIONS,
        document: 'checkJobs/{jobId}',
        concurrency: 1,
        retry: true,
        timeoutSeconds: JOB_TIMEOUT_SECONDS,
      },
      ({ data }) => runCheckJob(adapters, { ...data.data(), id: data.id }),
    ),
  };
}

function createPurchaseFunctions(adapters, secrets) {
  return {
    ...createCallables(adapters, purchaseCallables, () => ({
      ...OPTIONS,
      secrets,
    })),
    recheckPurchases: onSchedule(
      { ...SCHEDULE_OPTIONS, schedule: '0 3 * * *', secrets },
      () => recheckPurchases(adapters),
    ),
  };
}

function createChannelFunctions(adapters, secrets) {
  return {
    ...createCallables(adapters, channelCallables, ({ sendsMail }) =>
      sendsMail ? { ...OPTIONS, secrets } : OPTIONS,
    ),
    dispatchAlerts: onSchedule(
      { ...SCHEDULE_OPTIONS, schedule: '* * * * *', secrets },
      () => dispatchAlerts(adapters),
    ),
    unsubscribeEmail: onRequest(OPTIONS, createUnsubscribeHandler(adapters)),
  };
}

/** Returns every Cloud Function by name. Each gets only the secrets it uses. */
export function createFunctions(
  adapters,
  { purchaseSecrets = [], mailSecrets = [] } = {},
) {
  return {
    ...createMonitoringFunctions(adapters),
    ...createPurchaseFunctions(adapters, purchaseSecrets),
    ...createChannelFunctions(adapters, mailSecrets),
  };
}
