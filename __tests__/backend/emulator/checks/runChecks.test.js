import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFailureResult,
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
} from '@certleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { waitUntil } from '../../../../dev/backend/waitUntil.js';
import {
  CHECK_INSTANCE_COUNT,
  runChecks,
} from '../../../../functions/application/checks/runChecks.js';
import { createServedResult, START_MS } from '../../support/probeResults.js';
import {
  getIds,
  HOST,
  importHosts,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
  setUpDueReminder,
} from '../../support/scenarios.js';

/** Runs runChecks at the next runCount run times; each check takes 5 seconds. */
async function runSchedule(backend, runCount) {
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    const elapsedMs = backend.clock.getNowMs() % (6 * HOUR_MS);
    backend.clock.advance(6 * HOUR_MS - elapsedMs);
    backend.prober.runDuringNextProbe(HOST, () =>
      backend.clock.advance(5 * SECOND_MS),
    );
    await backend.runChecks();
  }
}

for (const [description, probeResult, expectedHours] of [
  ['a healthy certificate', createServedResult(80), [0, 24]],
  [
    'a certificate with 10 days left',
    createServedResult(10),
    [0, 6, 12, 18, 24],
  ],
  [
    'an unreachable host',
    createFailureResult('connection'),
    [0, 6, 12, 18, 24],
  ],
]) {
  test(`${description} is checked at hours ${expectedHours.join(', ')}`, async () => {
    const { backend, client } = await setUpCertificate({ probeResult });

    await runSchedule(backend, 4);

    const [{ recentChecks }] = await listCertificates(client);
    assert.deepEqual(
      recentChecks.map(({ checkedAt }) =>
        Math.floor((checkedAt - START_MS) / HOUR_MS),
      ),
      expectedHours,
    );
  });
}

test('a passed threshold raises one reminder over several runs', async () => {
  const { backend, client } = await setUpCertificate();
  backend.clock.advance(67 * DAY_MS);

  await runSchedule(backend, 3);

  assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
});

test('three failures and a success raise checkFailing, then recovered', async () => {
  const { backend, client } = await setUpCertificate({
    probeResult: createFailureResult('timeout'),
  });
  await runSchedule(backend, 2);
  backend.prober.setResult(HOST, createServedResult(80));

  await runSchedule(backend, 1);

  assert.deepEqual(await listEventTypes(client), ['checkFailing', 'recovered']);
});

test('one job applies the settings of each installation', async () => {
  const { backend, client } = await setUpCertificate();
  const otherClient = backend.createClient();
  await otherClient.callFunction('addCertificate', { host: HOST });
  await otherClient.callFunction('updateSettings', { reminderDays: [85] });
  backend.clock.advance(DAY_MS);

  await backend.runChecks();

  assert.deepEqual(await listEventTypes(client), []);
  assert.deepEqual(await listEventTypes(otherClient), ['expiryReminder']);
});

test('each due certificate goes into exactly one job', async () => {
  const { backend, client } = setUpClient();
  await importHosts(client, 3);
  await backend.runQueuedJobs();
  backend.clock.advance(DAY_MS);

  await runChecks(backend.adapters, 2);

  const pathsByJob = (await backend.listQueuedJobs()).map(job =>
    job.get('certificatePaths'),
  );
  assert.deepEqual(pathsByJob.map(paths => paths.length).sort(), [1, 2]);
  assert.equal(new Set(pathsByJob.flat()).size, 3);
});

test('a job beyond the number of instances is queued when another has ended', async t => {
  const { backend, client } = setUpClient();
  await client.buyProduct('slots_20');
  await importHosts(client, CHECK_INSTANCE_COUNT + 1);
  await backend.runQueuedJobs();
  backend.clock.advance(DAY_MS);
  const waitSpy = t.mock.method(backend.adapters.jobs, 'waitForFewerJobs');
  const pendingRun = runChecks(backend.adapters, 1);
  await waitUntil(() => waitSpy.mock.callCount() > 0);
  const firstJobs = await backend.listQueuedJobs();

  await backend.runJob(firstJobs[0]);
  await pendingRun;

  assert.equal(firstJobs.length, CHECK_INSTANCE_COUNT);
  assert.equal((await backend.listQueuedJobs()).length, CHECK_INSTANCE_COUNT);
});

test('a certificate of release 1.0.0, which has no checkShard, is checked', async () => {
  const { backend, client, certificateId } = await setUpDueReminder();
  await backend.firestore
    .doc(`installations/${client.uid}/certificates/${certificateId}`)
    .update({ checkShard: FieldValue.delete() });

  await backend.runChecks();

  assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
});

test('a run reads no paused certificate in search of missing shards', async () => {
  const { backend, client } = setUpClient();
  const countRunReads = async () =>
    (await backend.countOperations(backend.functions.runChecks.run)).readCount;
  const expected = await countRunReads();
  const certificateIds = getIds(await importHosts(client, 3));
  await backend.runQueuedJobs();
  await client.callFunction('updateCertificates', {
    certificateIds,
    paused: true,
  });

  assert.equal(await countRunReads(), expected);
});

test('a run with nothing due queues no job', async () => {
  const { backend } = await setUpCertificate();

  await runChecks(backend.adapters);

  assert.deepEqual(await backend.listQueuedJobs(), []);
});

test('a job starts the endpoints that timed out last time first', async () => {
  const { backend, client } = await setUpCertificate();
  backend.clock.advance(2 * DAY_MS);
  backend.prober.setResult('slow.example.org', createFailureResult('timeout'));
  await client.callFunction('addCertificate', { host: 'slow.example.org' });
  backend.clock.advance(DAY_MS);

  await backend.runChecks();

  assert.deepEqual(backend.prober.probedHosts.slice(-2), [
    'slow.example.org',
    HOST,
  ]);
});

test('a job logs one line with its counts, duration and oldest overdue check', async () => {
  const { backend } = await setUpCertificate();
  backend.clock.advance(DAY_MS + HOUR_MS);
  backend.prober.runDuringNextProbe(HOST, () =>
    backend.clock.advance(SECOND_MS),
  );

  await backend.runChecks();

  const entries = backend.logger.entries.filter(entry => entry.jobId);
  assert.deepEqual(entries, [
    {
      severity: 'info',
      message: 'Check job ended',
      jobId: entries[0].jobId,
      certificateCount: 1,
      dueCount: 1,
      checkedCount: 1,
      errorCount: 0,
      deferredCount: 0,
      heldCount: 0,
      unavailableCount: 0,
      durationMs: SECOND_MS,
      oldestOverdueMs: HOUR_MS,
    },
  ]);
});
