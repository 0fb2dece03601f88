import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createFailureResult,
  DAY_MS,
  RUN_INTERVAL_MS,
  SECOND_MS,
} from '@certleaf/domain';
import { GrpcStatus } from 'firebase-admin/firestore';

import { waitUntil } from '../../../../dev/backend/waitUntil.js';
import {
  HOST,
  importHosts,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
  setUpDueReminder,
} from '../../support/scenarios.js';

const OTHER_HOST = 'other.example.org';

/** HOST and OTHER_HOST were checked once, and are both in one queued job. */
async function setUpQueuedJob() {
  const setup = await setUpCertificate();
  const { backend, client } = setup;
  await client.callFunction('addCertificate', { host: OTHER_HOST });
  backend.clock.advance(DAY_MS);
  await backend.functions.runChecks.run();
  const [job] = await backend.listQueuedJobs();
  return { ...setup, job };
}

async function getCheckCountByHost(client) {
  const certificates = await listCertificates(client);
  return Object.fromEntries(
    certificates.map(({ host, recentChecks }) => [host, recentChecks?.length]),
  );
}

describe('a job', () => {
  test('that crashes halfway and runs again checks each certificate once', async () => {
    const { backend, client, job } = await setUpQueuedJob();
    backend.prober.runDuringNextProbe(OTHER_HOST, () => new Promise(() => {}));
    backend.runJob(job);
    await waitUntil(
      async () => (await getCheckCountByHost(client))[HOST] === 2,
    );

    await backend.runJob(job);

    assert.deepEqual(await getCheckCountByHost(client), {
      [HOST]: 2,
      [OTHER_HOST]: 2,
    });
  });

  test('that overlaps another run counts a failure once', async () => {
    const { backend, client } = await setUpDueReminder();
    backend.prober.setResult(HOST, createFailureResult('timeout'));
    backend.prober.runDuringNextProbe(HOST, backend.runChecks);

    await backend.runChecks();

    const [certificate] = await listCertificates(client);
    assert.equal(certificate.consecutiveFailureCount, 1);
    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });

  test('that nears its time limit defers the rest to a new job', async () => {
    const { backend, client } = setUpClient();
    await client.buyProduct('slots_500');
    const [{ host }] = await importHosts(client, 310);
    backend.prober.runDuringNextProbe(host, () =>
      backend.clock.advance(500 * SECOND_MS),
    );
    await backend.runQueuedJobs();
    const firstJobProbeCount = backend.prober.probedHosts.length;

    await backend.runQueuedJobs();

    assert.ok(firstJobProbeCount < 310);
    assert.deepEqual(
      Object.values(await getCheckCountByHost(client)),
      Array(310).fill(1),
    );
  });

  test('whose write fails is retried, and then loses nothing', async t => {
    const { backend, client, job } = await setUpQueuedJob();
    const failingBatch = backend.firestore.batch();
    failingBatch.commit = () =>
      Promise.reject(
        Object.assign(new Error(), { code: GrpcStatus.UNAVAILABLE }),
      );
    t.mock.method(backend.firestore, 'batch', () => failingBatch, {
      times: 1,
    });
    await assert.rejects(backend.runJob(job), /unavailable for 1 checks/);

    await backend.runJob(job);

    assert.deepEqual(await getCheckCountByHost(client), {
      [HOST]: 2,
      [OTHER_HOST]: 2,
    });
  });

  test('logs an unreadable record and checks the others', async () => {
    const { backend, client, certificateId, job } = await setUpQueuedJob();
    const certificatePath = `installations/${client.uid}/certificates/${certificateId}`;
    await backend.firestore
      .doc(certificatePath)
      .update({ addresses: null, checkState: null });

    await backend.runJob(job);

    const errors = backend.logger.entries.filter(
      ({ severity }) => severity === 'error',
    );
    assert.deepEqual(
      errors.map(error => error.path),
      [certificatePath],
    );
    assert.deepEqual(backend.prober.probedHosts.slice(2), [OTHER_HOST]);
  });

  test('leaves a certificate whose probe throws for the next run', async () => {
    const { backend, client, job } = await setUpQueuedJob();
    backend.prober.runDuringNextProbe(HOST, () =>
      Promise.reject(new Error('unreadable certificate')),
    );
    await backend.runJob(job);

    await backend.runChecks();

    assert.deepEqual(await getCheckCountByHost(client), {
      [HOST]: 2,
      [OTHER_HOST]: 2,
    });
  });
});

test('a job that still kills its instance after the next run is abandoned', async () => {
  const { backend, job } = await setUpQueuedJob();
  backend.clock.advance(RUN_INTERVAL_MS + 1);
  backend.prober.runDuringNextProbe(HOST, () => new Promise(() => {}));
  backend.runJob(job);
  await waitUntil(() => backend.prober.probedHosts.length === 4);

  await backend.runJob(job);

  assert.equal(backend.prober.probedHosts.length, 4);
  assert.equal((await job.ref.get()).get('state'), 'abandoned');
});
