import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS } from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import {
  HOST,
  listCertificates,
  listEventTypes,
  setUpCertificate,
} from '../../support/scenarios.js';

const OLD_RESULT = createServedResult(40);
const NEW_RESULT = createServedResult(90);

function setUpProCertificate() {
  return setUpCertificate({ productId: 'pro', probeResult: OLD_RESULT });
}

async function setUpUserWatch() {
  const setup = await setUpProCertificate();
  await setup.client.callFunction('markRenewed', {
    certificateId: setup.certificateId,
  });
  return setup;
}

async function runChecksAfter(backend, durationMs) {
  backend.clock.advance(durationMs);
  await backend.runChecks();
}

async function getWatch(client) {
  const [{ renewalWatch }] = await listCertificates(client);
  return renewalWatch;
}

test('a watch starts by itself at the largest reminder day', async () => {
  const { backend, client } = await setUpProCertificate();

  await runChecksAfter(backend, 10 * DAY_MS);

  const { state, startedBy, oldSha256 } = await getWatch(client);
  assert.deepEqual(
    [state, startedBy, oldSha256],
    ['watching', 'automatic', OLD_RESULT.servedLeaf.sha256],
  );
});

test('no watch starts without PRO', async () => {
  const { backend, client } = await setUpCertificate({
    probeResult: OLD_RESULT,
  });

  await runChecksAfter(backend, 10 * DAY_MS);

  assert.equal((await getWatch(client)).state, 'idle');
});

test('markRenewed confirms at once when the new leaf is already served', async () => {
  const { backend, client, certificateId } = await setUpProCertificate();
  backend.prober.setResult(HOST, NEW_RESULT);

  const { certificate } = await client.callFunction('markRenewed', {
    certificateId,
  });

  assert.equal(certificate.renewalWatch.state, 'confirmed');
});

test('a repeated markRenewed raises no second renewed alert', async () => {
  const { backend, client, certificateId } = await setUpProCertificate();
  backend.prober.setResult(HOST, NEW_RESULT);

  await client.callFunction('markRenewed', { certificateId });
  await client.callFunction('markRenewed', { certificateId });

  assert.deepEqual(await listEventTypes(client), ['renewed']);
});

test('recheckRenewal confirms a watch and returns the new snapshot', async () => {
  const { backend, client, certificateId } = await setUpUserWatch();
  backend.prober.setResult(HOST, NEW_RESULT);

  const { certificate, snapshot } = await client.callFunction(
    'recheckRenewal',
    { certificateId },
  );

  assert.equal(certificate.renewalWatch.state, 'confirmed');
  assert.equal(snapshot.sha256, NEW_RESULT.servedLeaf.sha256);
});

test('a stalled watch can still be confirmed', async () => {
  const { backend, client } = await setUpUserWatch();
  await runChecksAfter(backend, 72 * HOUR_MS);
  backend.prober.setResult(HOST, NEW_RESULT);

  await runChecksAfter(backend, DAY_MS);

  assert.equal((await getWatch(client)).state, 'confirmed');
  assert.deepEqual(await listEventTypes(client), ['renewalStalled', 'renewed']);
});

for (const [isAnotherRenewal, expectedState] of [
  [false, 'confirmed'],
  [true, 'watching'],
]) {
  test(`markRenewed four days after a renewal is ${expectedState} with isAnotherRenewal ${isAnotherRenewal}`, async () => {
    const { backend, client, certificateId } = await setUpProCertificate();
    backend.prober.setResult(HOST, NEW_RESULT);
    await runChecksAfter(backend, DAY_MS);
    backend.clock.advance(4 * DAY_MS);

    await client.callFunction('markRenewed', {
      certificateId,
      isAnotherRenewal,
    });

    assert.equal((await getWatch(client)).state, expectedState);
  });
}

test('a cancelled watch does not stall', async () => {
  const { backend, client, certificateId } = await setUpUserWatch();

  await client.callFunction('cancelRenewalWatch', { certificateId });
  await runChecksAfter(backend, 72 * HOUR_MS);

  assert.equal((await getWatch(client)).state, 'idle');
});

test('listSnapshots returns each served leaf once, the newest first', async () => {
  const { backend, client, certificateId } = await setUpProCertificate();
  for (const probeResult of [NEW_RESULT, OLD_RESULT, NEW_RESULT]) {
    backend.prober.setResult(HOST, probeResult);
    await runChecksAfter(backend, DAY_MS);
  }

  const { snapshots } = await client.callFunction('listSnapshots', {
    certificateId,
  });

  assert.deepEqual(
    snapshots.map(({ sha256 }) => sha256),
    [NEW_RESULT.servedLeaf.sha256, OLD_RESULT.servedLeaf.sha256],
  );
});
