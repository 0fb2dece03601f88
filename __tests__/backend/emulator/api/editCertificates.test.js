import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { createServedResult, START_MS } from '../../support/probeResults.js';
import {
  getIds,
  getInstallation,
  importHosts,
  listCertificates,
  listCollectionIds,
  rejectOnce,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

const EXPIRING_RESULT = createServedResult(5);

describe('updating', () => {
  test('changes only the given fields, and increments the version', async () => {
    const { client, certificateId } = await setUpCertificate();
    const [previousCertificate] = await listCertificates(client);
    const changes = { label: 'Shop', reminderDays: [5] };

    const { certificate } = await client.callFunction('updateCertificate', {
      certificateId,
      ...changes,
    });

    assert.deepEqual(certificate, {
      ...previousCertificate,
      ...changes,
      version: previousCertificate.version + 1,
    });
  });

  for (const [changes, expected] of [
    [{ reminderDays: [5] }, ['ok', 'medium']],
    [{ autoRenewEnabled: true }, ['ok', 'low']],
  ]) {
    test(`${JSON.stringify(changes)} recomputes the status and the risk`, async () => {
      const { client, certificateId } = await setUpCertificate({
        probeResult: createServedResult(25),
      });

      await client.callFunction('updateCertificate', {
        certificateId,
        ...changes,
      });

      const [{ status, risk }] = await listCertificates(client);
      assert.deepEqual([status, risk], expected);
    });
  }

  test('stores a label that ends in half of a surrogate pair', async () => {
    const { client, certificateId } = await setUpCertificate();

    await client.callFunction('updateCertificate', {
      certificateId,
      label: 'Shop \ud83d',
    });

    const [{ label }] = await listCertificates(client);
    assert.equal(label, 'Shop \ufffd');
  });

  test('pausing takes the certificate out of the schedule', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    await client.callFunction('updateCertificate', {
      certificateId,
      paused: true,
    });
    backend.clock.advance(2 * DAY_MS);

    await backend.runChecks();

    const [certificate] = await listCertificates(client);
    assert.equal(certificate.lastCheckedAt, START_MS);
  });

  test('resuming checks without waiting for a run', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    await client.callFunction('updateCertificate', {
      certificateId,
      paused: true,
    });
    backend.clock.advance(MINUTE_MS);

    await client.callFunction('updateCertificate', {
      certificateId,
      paused: false,
    });
    await backend.runQueuedJobs();

    const [certificate] = await listCertificates(client);
    assert.equal(certificate.lastCheckedAt, START_MS + MINUTE_MS);
  });

  test('resuming a certificate that is not paused queues no check', async () => {
    const { backend, client, certificateId } = await setUpCertificate();

    await client.callFunction('updateCertificate', {
      certificateId,
      paused: false,
    });

    assert.deepEqual(await backend.listQueuedJobs(), []);
  });

  test('updateCertificates skips unknown and repeated ids', async () => {
    const { client } = setUpClient();
    const ids = getIds(await importHosts(client, 2));

    const { certificates } = await client.callFunction('updateCertificates', {
      certificateIds: [...ids, randomUUID(), ids[0]],
      paused: true,
    });

    assert.deepEqual(
      certificates.map(({ id, paused }) => [id, paused]),
      ids.map(id => [id, true]),
    );
  });
});

describe('deleting', () => {
  test('removes the certificate with its snapshots and events', async () => {
    const { backend, client, certificateId } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });

    await client.callFunction('deleteCertificate', { certificateId });

    assert.deepEqual(await listCollectionIds(backend, client), []);
  });

  test('keeps the snapshots and events of other certificates', async () => {
    const { backend, client } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    const [{ id }] = await importHosts(client, 1);

    await client.callFunction('deleteCertificate', { certificateId: id });

    assert.deepEqual(await listCollectionIds(backend, client), [
      'certificates',
      'events',
      'snapshots',
    ]);
  });

  test('a repeated deleteCertificates frees each slot once', async () => {
    const { client } = setUpClient();
    const [firstId, secondId] = getIds(await importHosts(client, 3));
    const request = { certificateIds: [firstId, secondId, firstId] };

    await client.callFunction('deleteCertificates', request);
    await client.callFunction('deleteCertificates', request);

    assert.equal((await getInstallation(client)).certificateCount, 1);
  });

  test('a retry finishes a deletion that failed halfway', async t => {
    const { backend, client, certificateId } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    const request = { certificateIds: [certificateId] };
    rejectOnce(t, backend.adapters.certificates, 'deleteSnapshotsAndEvents');
    await assert.rejects(
      client.callFunction('deleteCertificates', request),
      /injected crash/,
    );

    await client.callFunction('deleteCertificates', request);

    assert.deepEqual(await listCollectionIds(backend, client), []);
  });
});
