import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS } from '@certleaf/domain';

import { createDeadline } from '../../../../functions/adapters/tls/deadline.js';
import { TRAFFIC_LIMITS } from '../../../../functions/adapters/tls/trafficLimits.js';
import { assertOk } from '../diagnosis/support/assertions.js';
import { validChain } from '../diagnosis/support/chains.js';
import {
  createRecord,
  mockDeadlines,
  probeServers,
  serveChain,
  SHORT_TIMEOUT_MS,
  startProber,
} from '../diagnosis/support/probe.js';

const serveValid = serveChain(validChain);

function blockProcess(durationMs) {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, durationMs);
}

function probeTogether(prober, count) {
  return Promise.all(
    Array.from({ length: count }, () =>
      prober.probeEndpoint(createRecord(), Date.now()),
    ),
  );
}

test('a deadline counts only the time between start and stop', t => {
  mockDeadlines(t);
  const deadline = createDeadline(10_000);

  deadline.start();
  t.mock.timers.tick(3000);
  deadline.stop();
  t.mock.timers.tick(60_000);

  assert.equal(deadline.getRemainingMs(), 7000);
});

test('a stop of the process for longer than the timeout fails no check', async t => {
  const stallThenServe = socket => {
    blockProcess(2 * SHORT_TIMEOUT_MS);
    serveValid(socket);
  };
  const handleConnection = t.mock.fn(serveValid, stallThenServe, { times: 1 });

  assertOk(
    await probeServers(t, [handleConnection], { timeoutMs: SHORT_TIMEOUT_MS }),
  );
});

test('hosts with 8 addresses do not fail for lack of CPU time', async t => {
  const serveSlowly = socket => {
    blockProcess(SHORT_TIMEOUT_MS / 50);
    serveValid(socket);
  };
  const { prober } = await startProber(t, Array(8).fill(serveSlowly), {
    timeoutMs: SHORT_TIMEOUT_MS,
  });

  const probeResults = await probeTogether(prober, 10);

  probeResults.forEach(probeResult => assertOk(probeResult));
});

test('names on a slow server wait for their slots without a timeout', async t => {
  const serveLate = socket => {
    t.mock.timers.tick(0.4 * LIMITS.checkTimeoutMs);
    serveValid(socket);
  };
  const { prober } = await startProber(t, [serveLate], {
    trafficLimits: { ...TRAFFIC_LIMITS, maxConnectionsPerAddress: 1 },
  });
  mockDeadlines(t);

  const probeResults = await probeTogether(prober, 5);

  probeResults.forEach(probeResult => assertOk(probeResult));
});
