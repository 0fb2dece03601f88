import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MINUTE_MS } from '@certleaf/domain';

import { writeSlotChanges } from '../../../../functions/application/certificates/slotLimit.js';
import {
  buildEntries,
  listCertificates,
  setUpClient,
} from '../../support/scenarios.js';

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

    function setSlotTotal(slotTotal) {
      const { clock, installations } = backend.adapters;
      return installations.runTransaction(client.uid, async transaction => {
        const installation = await transaction.getInstallation();
        const certificates = await transaction.listCertificates();
        transaction.setInstallation({ ...installation, slotTotal });
        writeSlotChanges(
          transaction,
          certificates,
          slotTotal,
          clock.getNowMs(),
        );
      });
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

  test('resuming past the limit is rejected, also after a manual pause', async () => {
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
