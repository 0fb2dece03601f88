import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  HOST,
  listCertificates,
  listCollectionIds,
  listEventTypes,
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

describe('checkNow', () => {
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
