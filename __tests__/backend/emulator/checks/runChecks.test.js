import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createFailureResult,
  DAY_MS,
  HOUR_MS,
  SECOND_MS,
} from '@certleaf/domain';

import { runChecks } from '../../../../functions/application/checks/runChecks.js';
import { createServedResult, START_MS } from '../../support/probeResults.js';
import {
  HOST,
  importHosts,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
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
      unavailableCount: 0,
      durationMs: SECOND_MS,
      oldestOverdueMs: HOUR_MS,
    },
  ]);
});
