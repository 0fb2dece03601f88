import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import {
  backdateWrites,
  importHosts,
  setUpClient,
  syncClient,
} from '../../support/scenarios.js';

async function setUpCheckedCertificates(certificateCount) {
  const { backend, client } = setUpClient();
  await client.buyProduct('slots_20');
  const [{ id }] = await importHosts(client, certificateCount);
  await backend.runQueuedJobs();
  return { backend, client, certificateId: id };
}

test('an unchanged check costs 2 reads and 1 write', async () => {
  const { backend } = await setUpCheckedCertificates(10);
  backend.clock.advance(DAY_MS);

  const scheduleCounts = await backend.countOperations(
    backend.functions.runChecks.run,
  );
  const [job] = await backend.listQueuedJobs();
  const jobCounts = await backend.countOperations(() => backend.runJob(job));

  // The job itself is written twice, and reads the installation once.
  assert.deepEqual(scheduleCounts, { readCount: 10, writeCount: 1 });
  assert.deepEqual(jobCounts, { readCount: 10 + 1, writeCount: 10 + 1 });
});

test('a sync with nothing new costs 3 reads', async () => {
  const { backend, client } = await setUpCheckedCertificates(10);
  await backdateWrites(backend, client);
  const cursors = await syncClient(client);

  const counts = await backend.countOperations(() =>
    syncClient(client, cursors),
  );

  assert.deepEqual(counts, { readCount: 3, writeCount: 0 });
});

test('calls for one certificate cost the same at any certificateCount', async () => {
  async function countOperations(certificateCount) {
    const { backend, client, certificateId } =
      await setUpCheckedCertificates(certificateCount);
    return backend.countOperations(async () => {
      await client.callFunction('addCertificate', { host: 'example.net' });
      await client.callFunction('checkNow', { certificateId });
      await client.callFunction('updateCertificate', {
        certificateId,
        paused: true,
      });
      await client.callFunction('updateCertificate', {
        certificateId,
        paused: false,
      });
      await client.callFunction('deleteCertificate', { certificateId });
    });
  }

  assert.deepEqual(await countOperations(10), await countOperations(1));
});
