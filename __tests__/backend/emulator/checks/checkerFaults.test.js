import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createFailureResult,
  DAY_MS,
  FAILURE_HOLD_MS,
  MINUTE_MS,
  RUN_INTERVAL_MS,
} from '@certleaf/domain';

import { createServedResult } from '../../support/probeResults.js';
import {
  HOST,
  importHosts,
  listCertificates,
  listEventTypes,
  setUpCertificate,
  setUpClient,
} from '../../support/scenarios.js';

const UNAVAILABLE = { reason: 'checkerUnavailable' };
const SERVFAIL = { ...createFailureResult('dns'), hasResolverFailed: true };
const HOST_COUNT = 20;

/** Returns the distinct histories of the client's certificates, as 'ok error'. */
async function listHistories(client) {
  const histories = (await listCertificates(client)).map(({ recentChecks }) =>
    recentChecks.map(({ status }) => status).join(' '),
  );
  return [...new Set(histories)];
}

function cutNetworkDuringProbe({ prober }) {
  prober.runDuringNextProbe(HOST, async () => {
    await new Promise(setImmediate);
    prober.setNetworkWorking(false);
  });
}

describe("while the checker's own network is down", () => {
  test('three runs record no failure', async () => {
    const { backend, client } = await setUpCertificate();
    backend.prober.setNetworkWorking(false);
    backend.clock.advance(DAY_MS);

    for (let runIndex = 0; runIndex < 3; runIndex++) {
      await assert.rejects(backend.runChecks(), /checker was unavailable/);
      backend.clock.advance(RUN_INTERVAL_MS);
    }

    assert.deepEqual(await listHistories(client), ['ok']);
  });

  for (const [name, probeResult, expected] of [
    ['healthy', createServedResult(80), 'ok ok'],
    ['failing', SERVFAIL, 'error error'],
  ]) {
    test(`a running job leaves a ${name} host to its retry`, async () => {
      const { backend, client } = await setUpCertificate({ probeResult });
      backend.clock.advance(DAY_MS);
      await backend.functions.runChecks.run();
      const [job] = await backend.listQueuedJobs();
      cutNetworkDuringProbe(backend);
      await assert.rejects(backend.runJob(job));
      backend.prober.setNetworkWorking(true);

      await backend.runJob(job);

      assert.deepEqual(await listHistories(client), [expected]);
    });
  }

  test('addCertificate rejects and saves nothing', async () => {
    const { backend, client } = setUpClient();
    cutNetworkDuringProbe(backend);

    await assert.rejects(
      client.callFunction('addCertificate', { host: HOST }),
      UNAVAILABLE,
    );

    assert.deepEqual(await listCertificates(client), []);
  });

  test('checkNow rejects, also when the fault ends before its timeout', async () => {
    const { backend, client, certificateId } = await setUpCertificate();
    backend.prober.setResult(HOST, SERVFAIL);
    backend.prober.setNetworkWorking(false);
    backend.prober.runDuringNextProbe(HOST, async () => {
      await new Promise(setImmediate);
      backend.prober.setNetworkWorking(true);
    });

    await assert.rejects(
      client.callFunction('checkNow', { certificateId }),
      UNAVAILABLE,
    );
  });
});

describe('when every host of a job fails and the self-test passes', () => {
  async function setUpHeldFailures() {
    const { backend, client } = setUpClient();
    await client.buyProduct('slots_20');
    const certificates = await importHosts(client, HOST_COUNT);
    await backend.runQueuedJobs();
    const setResults = probeResult =>
      certificates.forEach(({ host }) =>
        backend.prober.setResult(host, probeResult),
      );
    setResults(SERVFAIL);
    backend.clock.advance(DAY_MS);
    await assert.rejects(backend.runChecks(), /holds 20 failures/);
    return { backend, client, setResults };
  }

  test('a fault of 10 minutes records no failure', async () => {
    const { backend, client, setResults } = await setUpHeldFailures();
    backend.clock.advance(10 * MINUTE_MS);
    setResults(createServedResult(80));

    await backend.runChecks();

    assert.deepEqual(await listHistories(client), ['ok ok']);
  });

  test('a real outage raises checkFailing in its third run', async () => {
    const { backend, client } = await setUpHeldFailures();

    for (const waitMs of [
      FAILURE_HOLD_MS,
      RUN_INTERVAL_MS - FAILURE_HOLD_MS,
      RUN_INTERVAL_MS,
    ]) {
      backend.clock.advance(waitMs);
      await backend.runChecks();
    }

    assert.deepEqual(
      await listEventTypes(client),
      Array(HOST_COUNT).fill('checkFailing'),
    );
  });

  test('a failed self-test restarts the 30 minutes', async () => {
    const { backend } = await setUpHeldFailures();
    backend.clock.advance(FAILURE_HOLD_MS);
    backend.prober.setNetworkWorking(false);
    await assert.rejects(backend.runChecks(), /checker was unavailable/);
    backend.prober.setNetworkWorking(true);

    await assert.rejects(backend.runChecks(), /holds 20 failures/);
  });
});
