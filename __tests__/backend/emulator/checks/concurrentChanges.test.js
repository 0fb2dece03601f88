import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { SECOND_MS } from '@certleaf/domain';

import {
  createFakeLeaf,
  createProbeResult,
  START_MS,
} from '../../support/probeResults.js';
import {
  HOST,
  listCertificates,
  listCollectionIds,
  listEventTypes,
  setUpCertificate,
  setUpDueReminder,
} from '../../support/scenarios.js';

describe('during its scheduled check, a certificate', () => {
  async function runChecksDuringCall(functionName, fields) {
    const { backend, client, certificateId } = await setUpDueReminder();
    backend.prober.runDuringNextProbe(HOST, () =>
      client.callFunction(functionName, { certificateId, ...fields }),
    );
    await backend.runChecks();
    return { backend, client };
  }

  test('that is deleted stays deleted', async () => {
    const { backend, client } = await runChecksDuringCall('deleteCertificate');

    assert.deepEqual(await listCollectionIds(backend, client), []);
  });

  test('that is paused stays paused, with no alert', async () => {
    const { client } = await runChecksDuringCall('updateCertificate', {
      paused: true,
    });

    const [{ paused, nextCheckAt }] = await listCertificates(client);
    assert.deepEqual(
      { paused, nextCheckAt },
      { paused: true, nextCheckAt: null },
    );
    assert.deepEqual(await listEventTypes(client), []);
  });

  test('that is edited keeps both the edit and the result', async () => {
    const { client } = await runChecksDuringCall('updateCertificate', {
      label: 'Shop',
    });

    const [{ label, status }] = await listCertificates(client);
    assert.deepEqual({ label, status }, { label: 'Shop', status: 'expiring' });
    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });

  test('that is checked on demand raises one event', async () => {
    const { client } = await runChecksDuringCall('checkNow');

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });
});

describe('a reminder day that is removed during a check does not fire', () => {
  async function setUpRemovalDuringProbe() {
    const setup = await setUpDueReminder();
    setup.backend.prober.runDuringNextProbe(HOST, () =>
      setup.client.callFunction('updateSettings', { reminderDays: [7] }),
    );
    return setup;
  }

  test('in a job', async () => {
    const { backend, client } = await setUpRemovalDuringProbe();

    await backend.runChecks();

    assert.deepEqual(await listEventTypes(client), []);
  });

  test('in checkNow', async () => {
    const { client, certificateId } = await setUpRemovalDuringProbe();

    await client.callFunction('checkNow', { certificateId });

    assert.deepEqual(await listEventTypes(client), []);
  });
});

describe('checkNow', () => {
  test('that ends after a later check returns that check and raises nothing', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    const staleLeaf = createFakeLeaf({
      daysLeft: 80,
      findings: ['selfSigned'],
    });
    backend.prober.runDuringNextProbe(HOST, async () => {
      backend.clock.advance(SECOND_MS);
      await client.callFunction('checkNow', { certificateId });
      backend.prober.setResult(HOST, createProbeResult([staleLeaf], START_MS));
    });

    const { certificate } = await client.callFunction('checkNow', {
      certificateId,
    });

    assert.equal(certificate.status, 'ok');
    assert.deepEqual(await listEventTypes(client), []);
  });

  test('that races a run raises no second event', async () => {
    const { backend, client, certificateId } = await setUpDueReminder();
    backend.prober.runDuringNextProbe(HOST, backend.runChecks);

    await client.callFunction('checkNow', { certificateId });

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });

  test('that is repeated after a lost response raises no second event', async () => {
    const { client, certificateId } = await setUpDueReminder();

    await client.callFunction('checkNow', { certificateId });
    await client.callFunction('checkNow', { certificateId });

    assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
  });
});
