import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { DAY_MS, MINUTE_MS } from '@certleaf/domain';

import { applySlotLimit } from '../../../../functions/application/certificates/applySlotLimit.js';
import { buildServedResult } from '../../support/fakeProber.js';
import {
  buildEntries,
  getInstallation,
  importHosts,
  listCertificates,
  listCollectionIds,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';
import { START_MS } from '../../support/testBackend.js';

const EXPIRING_RESULT = buildServedResult(START_MS + 5 * DAY_MS);

describe('updating', () => {
  test('changes only the given fields, and increments the version', async () => {
    const { client, certificateId } = await setUpCertificate();
    const [previous] = await listCertificates(client);
    const changes = { label: 'Shop', reminderDays: [5] };

    const { certificate } = await client.callFunction('updateCertificate', {
      certificateId,
      ...changes,
    });

    assert.deepEqual(certificate, {
      ...previous,
      ...changes,
      version: previous.version + 1,
    });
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
    const ids = (await importHosts(client, 2)).map(({ id }) => id);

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
    const [first, second] = await importHosts(client, 3);
    const request = { certificateIds: [first.id, second.id, first.id] };

    await client.callFunction('deleteCertificates', request);
    await client.callFunction('deleteCertificates', request);

    assert.equal((await getInstallation(client)).certificateCount, 1);
  });

  test('a retry finishes a deletion that failed halfway', async context => {
    const { backend, client, certificateId } = await setUpCertificate({
      probeResult: EXPIRING_RESULT,
    });
    const request = { certificateIds: [certificateId] };
    context.mock.method(
      backend.adapters.certificates,
      'deleteSnapshotsAndEvents',
      () => Promise.reject(new Error('UNAVAILABLE')),
      { times: 1 },
    );
    await assert.rejects(
      client.callFunction('deleteCertificates', request),
      /UNAVAILABLE/,
    );

    await client.callFunction('deleteCertificates', request);

    assert.deepEqual(await listCollectionIds(backend, client), []);
  });
});

describe('with fewer slots than certificates', () => {
  /** Adds three certificates, a minute apart; ids is oldest first. */
  async function setUpThreeCertificates() {
    const { backend, client } = setUpClient();
    const ids = [];
    for (const entry of buildEntries(3)) {
      const { certificate } = await client.callFunction(
        'addCertificate',
        entry,
      );
      ids.push(certificate.id);
      backend.clock.advance(MINUTE_MS);
    }

    async function setSlotTotal(slotTotal) {
      await backend.adapters.installations.updateInstallation(client.uid, {
        slotTotal,
      });
      await applySlotLimit(backend.adapters, client.uid);
    }

    async function getPauseStates() {
      return (await listCertificates(client))
        .sort((left, right) => left.createdAt - right.createdAt)
        .map(
          ({ paused, pausedReason }) =>
            pausedReason ?? (paused ? 'paused' : 'active'),
        );
    }

    return { backend, client, ids, setSlotTotal, getPauseStates };
  }

  test('the newest certificates are paused', async () => {
    const { setSlotTotal, getPauseStates } = await setUpThreeCertificates();

    await setSlotTotal(1);

    assert.deepEqual(await getPauseStates(), [
      'active',
      'slotLimit',
      'slotLimit',
    ]);
  });

  test('new slots resume them and queue their checks', async () => {
    const { backend, setSlotTotal, getPauseStates } =
      await setUpThreeCertificates();
    await setSlotTotal(1);

    await setSlotTotal(3);

    assert.deepEqual(await getPauseStates(), ['active', 'active', 'active']);
    const [job] = await backend.listQueuedJobs();
    assert.equal(job.get('certificatePaths').length, 2);
  });

  test('new slots do not resume what the user paused', async () => {
    const { client, ids, setSlotTotal, getPauseStates } =
      await setUpThreeCertificates();
    await client.callFunction('updateCertificate', {
      certificateId: ids[2],
      paused: true,
    });
    await setSlotTotal(1);

    await setSlotTotal(3);

    assert.deepEqual(await getPauseStates(), ['active', 'active', 'paused']);
  });

  test('a deletion gives its slot to the oldest paused certificate', async () => {
    const { client, ids, setSlotTotal, getPauseStates } =
      await setUpThreeCertificates();
    await setSlotTotal(1);

    await client.callFunction('deleteCertificate', { certificateId: ids[0] });

    assert.deepEqual(await getPauseStates(), ['active', 'slotLimit']);
  });

  test('resuming past the limit is refused, also after pausing by hand', async () => {
    const { client, ids, setSlotTotal } = await setUpThreeCertificates();
    await setSlotTotal(2);
    await client.callFunction('updateCertificate', {
      certificateId: ids[2],
      paused: true,
    });

    await assert.rejects(
      client.callFunction('updateCertificate', {
        certificateId: ids[2],
        paused: false,
      }),
      { reason: 'slotLimit' },
    );
  });

  test('a certificate that holds a slot can be resumed', async () => {
    const { client, ids, setSlotTotal, getPauseStates } =
      await setUpThreeCertificates();
    await setSlotTotal(2);
    await client.callFunction('updateCertificate', {
      certificateId: ids[0],
      paused: true,
    });

    await client.callFunction('updateCertificate', {
      certificateId: ids[0],
      paused: false,
    });

    assert.deepEqual(await getPauseStates(), ['active', 'active', 'slotLimit']);
  });
});
