import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import {
  assertNoData,
  getInstallation,
  listCertificates,
} from '../../support/scenarios.js';
import {
  readDocuments,
  setUpTransfer,
  TRANSFER_STEPS,
} from '../../support/transferBackend.js';

/** The source has a due check, a due retry and an event that is not yet sent. */
async function setUpInterruptedTransfer(t, stepName = 'snapshots') {
  const setup = await setUpTransfer(t);
  const { backend, source } = setup;
  await source.storeEvents();
  backend.clock.advance(DAY_MS);
  backend.prober.probedHosts.length = 0;
  const documents = await readDocuments(backend, source);
  await setup.interruptTransfer(stepName);
  return { ...setup, documents };
}

/** Runs both schedules and their jobs, but not the job of the transfer. */
async function runSchedules(backend) {
  await backend.functions.runChecks.run();
  await backend.functions.dispatchAlerts.run();
  for (const job of await backend.listQueuedJobs()) {
    if (job.ref.parent.id !== 'transferJobs') {
      await backend.runJob(job);
    }
  }
}

function countActivity({ prober, receiver, logger }) {
  return {
    checkCount: prober.probedHosts.length,
    messageCount: receiver.requests.length,
    errorCount: logger.entries.filter(({ severity }) => severity === 'error')
      .length,
  };
}

test('a transfer that is killed before its start changes nothing', async t => {
  const { backend, source, target, documents } = await setUpInterruptedTransfer(
    t,
    'start',
  );

  assert.deepEqual(await readDocuments(backend, source), documents);
  await assertNoData(backend, target);
});

for (const stepName of TRANSFER_STEPS.slice(1)) {
  test(`killed before "${stepName}", checks and messages wait for the job, then run once`, async t => {
    const { backend, source } = await setUpInterruptedTransfer(t, stepName);

    await runSchedules(backend);
    const activityBeforeJob = countActivity(backend);
    await backend.runQueuedJobs();
    await backend.dispatchAfter(MINUTE_MS);

    assert.deepEqual(
      [activityBeforeJob, countActivity(backend)],
      [
        { checkCount: 0, messageCount: 0, errorCount: 0 },
        { checkCount: 1, messageCount: 2, errorCount: 0 },
      ],
    );
    await assertNoData(backend, source);
  });
}

describe('after an interrupted transfer', () => {
  test('a repeated request completes it', async t => {
    const { backend, target, documents, transferTo } =
      await setUpInterruptedTransfer(t);

    await transferTo(target);

    assert.deepEqual(await readDocuments(backend, target), documents);
  });

  test('the same code on another phone brings everything there', async t => {
    const { backend, target, documents, transferTo } =
      await setUpInterruptedTransfer(t);
    const otherTarget = backend.createClient();

    await transferTo(otherTarget);

    assert.deepEqual(await readDocuments(backend, otherTarget), documents);
    await assertNoData(backend, target);
  });

  test('the target is told the progress', async t => {
    const { target, documents } = await setUpInterruptedTransfer(t);

    await assert.rejects(getInstallation(target), {
      code: 'unavailable',
      details: {
        reason: 'transferInProgress',
        movedCount: 1,
        documentCount: Object.keys(documents).length,
      },
    });
  });

  test('the source already answers 404', async t => {
    const { source } = await setUpInterruptedTransfer(t);

    await assert.rejects(getInstallation(source), { code: 'not-found' });
  });

  test('the edits of the source are rejected and remove nothing', async t => {
    const { backend, source, target, certificateId, documents, transferTo } =
      await setUpInterruptedTransfer(t);

    for (const [functionName, request] of [
      ['addCertificate', { host: 'example.net' }],
      ['createRecoveryCode', {}],
      ['deleteCertificates', { certificateIds: [certificateId] }],
      ['updateSettings', { failAlertAfter: 1 }],
    ]) {
      await assert.rejects(source.callFunction(functionName, request), {
        reason: 'transferInProgress',
      });
    }

    await transferTo(target);
    assert.deepEqual(await readDocuments(backend, target), documents);
  });

  test('deleteCloudData on the source removes nothing from the target', async t => {
    const { backend, source, target, documents } =
      await setUpInterruptedTransfer(t);

    await source.callFunction('deleteCloudData');

    assert.deepEqual(await readDocuments(backend, target), documents);
  });

  test('deleteCloudData on the target removes both parts', async t => {
    const { backend, source, target } = await setUpInterruptedTransfer(t);

    await target.callFunction('deleteCloudData');

    await assertNoData(backend, source);
    await assertNoData(backend, target);
  });

  test('a job that stalls after its first read leaves the next record of the source', async t => {
    const { backend, source, target, transferTo } =
      await setUpInterruptedTransfer(t);
    const { transfers } = backend.adapters;
    t.mock.method(
      transfers,
      'moveDocuments',
      async transfer => {
        await transferTo(target);
        await source.callFunction('addCertificate', { host: 'example.net' });
        await transfers.moveDocuments(transfer);
      },
      { times: 1 },
    );

    await backend.runQueuedJobs();

    assert.equal((await getInstallation(source)).certificateCount, 1);
    assert.equal((await listCertificates(source)).length, 1);
  });
});
