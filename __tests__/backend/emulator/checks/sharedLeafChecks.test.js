import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFailureResult, HOUR_MS } from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import { HOST, rejectOnce, setUpCertificate } from '../../support/scenarios.js';

const OTHER_HOST = 'www.example.org';

/** OTHER_HOST is added 12 hours after HOST with the same leaf, which HOST then renews. */
async function setUpRenewal(prepareOtherHost) {
  const { backend, client, certificateId } = await setUpCertificate();
  backend.clock.advance(12 * HOUR_MS);
  const { certificate } = await client.callFunction('addCertificate', {
    host: OTHER_HOST,
  });
  await prepareOtherHost?.({ backend, client, certificateId: certificate.id });
  backend.clock.advance(HOUR_MS);
  backend.prober.setResult(HOST, createServedResult(89));
  backend.prober.probedHosts.length = 0;
  return {
    backend,
    checkHost: () => client.callFunction('checkNow', { certificateId }),
  };
}

test('a renewal that Check now finds checks the other host of the leaf', async () => {
  const { backend, checkHost } = await setUpRenewal();

  await checkHost();
  await backend.runQueuedJobs();

  assert.deepEqual(backend.prober.probedHosts, [HOST, OTHER_HOST]);
});

test('a renewal that a run finds checks the other host before it is due', async () => {
  const { backend } = await setUpRenewal();
  backend.clock.advance(11 * HOUR_MS);

  await backend.runChecks();
  await backend.runQueuedJobs();

  assert.deepEqual(backend.prober.probedHosts, [HOST, OTHER_HOST]);
});

test('a host that the same job checked is not checked again', async () => {
  const { backend } = await setUpRenewal();
  backend.clock.advance(23 * HOUR_MS);

  await backend.runChecks();

  assert.deepEqual(await backend.listQueuedJobs(), []);
});

for (const [state, prepareOtherHost] of Object.entries({
  paused: ({ client, certificateId }) =>
    client.callFunction('updateCertificate', { certificateId, paused: true }),
  unreachable({ backend, client, certificateId }) {
    backend.prober.setResult(OTHER_HOST, createFailureResult('timeout'));
    return client.callFunction('checkNow', { certificateId });
  },
})) {
  test(`a host that is ${state} gets no extra check`, async () => {
    const { backend, checkHost } = await setUpRenewal(prepareOtherHost);

    await checkHost();

    assert.deepEqual(await backend.listQueuedJobs(), []);
  });
}

test('Check now returns its result when the other hosts cannot be listed', async t => {
  const { backend, checkHost } = await setUpRenewal();
  rejectOnce(t, backend.adapters.channels, 'listLeafCertificates');

  const { certificate } = await checkHost();

  assert.equal(certificate.sha256, createServedResult(89).servedLeaf.sha256);
});
