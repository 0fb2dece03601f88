import { randomUUID } from 'node:crypto';

import { CallError } from '../../../dev/backend/client.js';
import { listJobDocuments } from '../../../dev/backend/jobs.js';
import { assertSavedDataClosed } from '../../../dev/backend/savedData.js';
import { createFakeClock } from '../../../dev/fakes/clock.js';
import {
  createDevStoreVerifier,
  createPurchaseRequest,
} from '../../../dev/functions/purchases.js';
import { writeSnapshotsAndEvents } from '../../../functions/adapters/firestore/checkResults.js';
import { getJobCollectionId } from '../../../functions/adapters/firestore/references.js';
import { createAdapters } from '../../../functions/adapters/index.js';
import { JOBS } from '../../../functions/application/jobs.js';
import { createFunctions } from '../../../functions/createFunctions.js';
import { copyAsJson } from '../../support/copyAsJson.js';
import { createFakeProber } from './fakeProber.js';
import { createObservedFirestore } from './observedFirestore.js';
import { START_MS } from './probeResults.js';

// Every emulator test file imports this module.
await assertSavedDataClosed();

function createTestLogger() {
  const entries = [];
  const createLogFunction = severity => (message, fields) => {
    entries.push({ severity, message, ...fields });
  };
  return {
    entries,
    info: createLogFunction('info'),
    warn: createLogFunction('warn'),
    error: createLogFunction('error'),
  };
}

/**
 * Returns the production functions, run in this process on the Firestore
 * emulator with a project, a clock and a prober of their own. It is cheap
 * enough to create one per test.
 *
 * parts replaces arguments of createAdapters (network, prober, storeVerifier,
 * getMailConfig).
 */
export function createTestBackend({
  projectId = `demo-${randomUUID()}`,
  startMs = START_MS,
  ...parts
} = {}) {
  const clock = createFakeClock(startMs);
  const { firestore, countOperations } = createObservedFirestore(projectId);
  const adapters = createAdapters({
    firestore,
    clock,
    logger: createTestLogger(),
    prober: createFakeProber(startMs),
    storeVerifier: createDevStoreVerifier(),
    ...parts,
  });
  const functions = createFunctions(adapters);

  function createClient(uid = randomUUID()) {
    async function callFunction(functionName, data = {}) {
      try {
        return copyAsJson(
          await functions[functionName].run({
            auth: { uid },
            data: copyAsJson(data),
          }),
        );
      } catch (error) {
        throw error.httpErrorCode ? new CallError(error.toJSON()) : error;
      }
    }

    const buyProduct = productId =>
      callFunction('verifyPurchase', createPurchaseRequest(productId));

    /** Commits events together, as a check of a PRO installation would. */
    async function storeEvents(events) {
      const batch = firestore.batch();
      writeSnapshotsAndEvents(
        firestore,
        batch,
        { id: uid, proOwned: true },
        { snapshots: [], events },
      );
      await batch.commit();
    }

    return { uid, callFunction, buyProduct, storeEvents };
  }

  const listQueuedJobs = () => listJobDocuments(firestore, ['queued']);

  function runJob(jobDocument) {
    const functionName = Object.keys(JOBS).find(
      name => getJobCollectionId(JOBS[name].kind) === jobDocument.ref.parent.id,
    );
    return functions[functionName].run({ data: jobDocument });
  }

  /** Does what the Firestore trigger does in production, one job at a time. */
  async function runQueuedJobs() {
    for (const jobDocument of await listQueuedJobs()) {
      await runJob(jobDocument);
    }
  }

  async function runScheduledFunction(functionName) {
    await functions[functionName].run();
    await runQueuedJobs();
  }

  return {
    adapters,
    clock: adapters.clock,
    firestore,
    functions,
    logger: adapters.logger,
    prober: adapters.prober,
    projectId,
    countOperations,
    createClient,
    dispatchAlerts: () => runScheduledFunction('dispatchAlerts'),
    listQueuedJobs,
    runChecks: () => runScheduledFunction('runChecks'),
    runJob,
    runQueuedJobs,
  };
}
