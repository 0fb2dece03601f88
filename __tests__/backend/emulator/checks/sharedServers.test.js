import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  discardInput,
  resetConnection,
} from '../../../../dev/servers/connectionHandlers.js';
import { TRAFFIC_LIMITS } from '../../../../functions/adapters/tls/trafficLimits.js';
import {
  importHosts,
  listCertificates,
  setUpClient,
} from '../../support/scenarios.js';
import {
  createChain,
  intermediate,
} from '../../unit/diagnosis/support/chains.js';
import {
  serveChain,
  SHORT_TIMEOUT_MS,
  startProber,
} from '../../unit/diagnosis/support/probe.js';

const HOST_COUNT = 23;
const SECOND_ATTEMPT_DELAY_MS = 400;
const serveWildcard = serveChain(
  createChain([intermediate], { sans: ['*.example.org'] }),
);

/** Imports HOST_COUNT names on one server, runs one job and returns the records. */
async function importNames(t, handleConnection, options) {
  const { prober, sockets } = await startProber(
    t,
    [socket => handleConnection(socket, sockets)],
    {
      trafficLimits: {
        ...TRAFFIC_LIMITS,
        secondAttemptDelayMs: SECOND_ATTEMPT_DELAY_MS,
        secondAttemptRates: [],
      },
      ...options,
    },
  );
  const { backend, client } = setUpClient({ prober, startMs: Date.now() });
  await client.buyProduct('slots_20');
  await importHosts(client, HOST_COUNT);
  await backend.runQueuedJobs();
  return listCertificates(client);
}

function assertOneCheckEach(certificates, failureReason) {
  assert.deepEqual(
    certificates.flatMap(({ recentChecks }) =>
      recentChecks.map(check => check.failureReason),
    ),
    Array(HOST_COUNT).fill(failureReason),
  );
}

test('names on a server that takes 6 connections at once are all ok', async t => {
  function serveAtMostSix(socket, clientSockets) {
    const openCount = clientSockets.filter(item => !item.destroyed).length;
    return openCount > 6 ? resetConnection(socket) : serveWildcard(socket);
  }

  assertOneCheckEach(await importNames(t, serveAtMostSix), 'none');
});

test('a failed first attempt and a successful second one are one check', async t => {
  const handleConnection = t.mock.fn(serveWildcard, resetConnection, {
    times: 10,
  });

  assertOneCheckEach(await importNames(t, handleConnection), 'none');
});

test('second attempts outlast the period in which a server refuses connections', async t => {
  let refusalEndMs;
  function refuseAtFirst(socket) {
    refusalEndMs ??= performance.now() + 0.9 * SECOND_ATTEMPT_DELAY_MS;
    return performance.now() < refusalEndMs
      ? resetConnection(socket)
      : serveWildcard(socket);
  }

  assertOneCheckEach(await importNames(t, refuseAtFirst), 'none');
});

test('names on one silent address all fail within one job', async t => {
  const certificates = await importNames(t, discardInput, {
    timeoutMs: SHORT_TIMEOUT_MS,
  });

  assertOneCheckEach(certificates, 'timeout');
});
