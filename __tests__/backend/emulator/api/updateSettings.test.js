import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, DEFAULT_SETTINGS, HOUR_MS } from '@certleaf/domain';

import { createServedResult, START_MS } from '../../support/probeResults.js';
import {
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

for (const [changes, fieldName, expected] of [
  [{ autoRenewEnabled: true }, 'status', 'ok'],
  [{ autoRenewEnabled: true }, 'risk', 'low'],
  [{ checkIntervalHours: 6 }, 'nextCheckAt', START_MS + 6 * HOUR_MS],
]) {
  test(`${JSON.stringify(changes)} updates the stored ${fieldName}`, async () => {
    const { client } = await setUpCertificate({
      probeResult: createServedResult(28),
    });

    await client.callFunction('updateSettings', changes);

    const [certificate] = await listCertificates(client);
    assert.equal(certificate[fieldName], expected);
  });
}

test('checkIntervalHours 12 is rejected', async () => {
  const { client } = await setUpCertificate();

  await assert.rejects(
    client.callFunction('updateSettings', { checkIntervalHours: 12 }),
    { code: 'invalid-argument' },
  );
});

test('updateSettings keeps the settings that it is not given', async () => {
  const { client } = setUpClient();
  await client.callFunction('updateSettings', { failAlertAfter: 1 });

  await client.callFunction('updateSettings', { reminderDays: [] });

  const { settings } = await client.callFunction('getInstallation');
  assert.deepEqual(settings, {
    ...DEFAULT_SETTINGS,
    failAlertAfter: 1,
    reminderDays: [],
  });
});

test('updateSettings recomputes the status of the certificates', async () => {
  const { client } = await setUpCertificate();

  await client.callFunction('updateSettings', { reminderDays: [85] });

  const [{ status }] = await listCertificates(client);
  assert.equal(status, 'expiring');
});

test('updateSettings applies to the next scheduled check', async () => {
  const { backend, client } = await setUpCertificate();
  await client.callFunction('updateSettings', { reminderDays: [85] });
  backend.clock.advance(DAY_MS);

  await backend.runChecks();

  assert.deepEqual(await listEventTypes(client), ['expiryReminder']);
});
