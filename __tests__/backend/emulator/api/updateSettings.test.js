import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_MS } from '@certleaf/domain';

import { createServedResult, START_MS } from '../../support/probeResults.js';
import { listCertificates, setUpCertificate } from '../../support/scenarios.js';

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
