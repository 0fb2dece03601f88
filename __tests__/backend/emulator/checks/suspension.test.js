import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';
import { FieldValue } from 'firebase-admin/firestore';

import { setUpChannelBackend } from '../../support/channelBackend.js';
import {
  getInstallation,
  HOST,
  listCertificates,
  listEventTypes,
  setUpCertificate,
} from '../../support/scenarios.js';

/** Returns the number of checks of the run that starts in dayCount days. */
async function countChecksAfter(backend, dayCount) {
  backend.clock.advance(dayCount * DAY_MS);
  backend.prober.probedHosts.length = 0;
  await backend.runChecks();
  return backend.prober.probedHosts.length;
}

for (const [dayCount, expectedCheckCount] of [
  [179, 1],
  [180, 0],
]) {
  test(`${dayCount} days after the last sync, a run makes ${expectedCheckCount} checks`, async () => {
    const { backend } = await setUpCertificate();

    assert.equal(await countChecksAfter(backend, dayCount), expectedCheckCount);
  });
}

test('a sync restarts the 180 days', async () => {
  const { backend, client } = await setUpCertificate();
  backend.clock.advance(100 * DAY_MS);

  await getInstallation(client);

  assert.equal(await countChecksAfter(backend, 179), 1);
});

test('without lastSyncedAt, the 180 days start at the next run', async () => {
  const { backend, client } = await setUpCertificate();
  await backend.firestore
    .doc(`installations/${client.uid}`)
    .update({ lastSyncedAt: FieldValue.delete() });

  assert.equal(await countChecksAfter(backend, 200), 1);
  assert.equal(await countChecksAfter(backend, 180), 0);
});

for (const [enabled, expectedCheckCount] of [
  [true, 1],
  [false, 0],
]) {
  test(`with no sync and a webhook with enabled: ${enabled}, a run makes ${expectedCheckCount} checks`, async t => {
    const backend = await setUpChannelBackend(t);
    const channelId = await backend.addWebhook('generic');
    await backend.callFunction('updateChannel', { channelId, enabled });
    await backend.callFunction('addCertificate', { host: HOST });

    assert.equal(await countChecksAfter(backend, 180), expectedCheckCount);
  });
}

describe('a suspended installation', () => {
  async function setUpSuspension() {
    const setup = await setUpCertificate();
    const { recoveryCode } =
      await setup.client.callFunction('createRecoveryCode');
    await countChecksAfter(setup.backend, 180);
    return { ...setup, recoveryCode };
  }

  test('gets no job from later runs', async () => {
    const { backend } = await setUpSuspension();
    backend.clock.advance(DAY_MS);

    await backend.functions.runChecks.run();

    assert.deepEqual(await backend.listQueuedJobs(), []);
  });

  test('keeps its certificates unpaused', async () => {
    const { client } = await setUpSuspension();

    const [certificate] = await listCertificates(client);

    assert.equal(certificate.paused, false);
  });

  test('is checked at its next sync, and raises the alert that it missed', async () => {
    const { backend, client } = await setUpSuspension();
    assert.deepEqual(await listEventTypes(client), []);

    await getInstallation(client);
    await backend.runQueuedJobs();

    assert.deepEqual(await listEventTypes(client), ['expired']);
  });

  test('is checked after a transfer', async () => {
    const { backend, recoveryCode } = await setUpSuspension();
    const target = backend.createClient();

    await target.callFunction('transferInstallation', { recoveryCode });
    await backend.runQueuedJobs();

    assert.deepEqual(await listEventTypes(target), ['expired']);
  });
});

test('the sync after a suspension does not schedule a paused certificate', async () => {
  const { backend, client, certificateId } = await setUpCertificate();
  await client.callFunction('addCertificate', { host: 'example.net' });
  await client.callFunction('updateCertificate', {
    certificateId,
    paused: true,
  });
  await countChecksAfter(backend, 180);

  await getInstallation(client);

  const { certificate } = await client.callFunction('getCertificate', {
    certificateId,
  });
  assert.equal(certificate.nextCheckAt, null);
});
