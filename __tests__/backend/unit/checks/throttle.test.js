import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import {
  BATCH_SIZE,
  createThrottle,
} from '../../../../functions/adapters/tls/throttle.js';

/** Queues turnCount turns on a mocked clock; returns the times of the started ones. */
function queueTurns(t, rates, turnCount) {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'] });
  t.mock.method(performance, 'now', Date.now);
  const waitForTurn = createThrottle(rates);
  const startTimes = [];
  for (let index = 0; index < turnCount; index++) {
    waitForTurn().then(() => startTimes.push(Date.now()));
  }
  return startTimes;
}

async function advanceClock(t, stepsMs) {
  for (const stepMs of [0, ...stepsMs]) {
    t.mock.timers.tick(stepMs);
    await waitForImmediate();
  }
}

test('one batch starts per event loop iteration', async t => {
  const startTimes = queueTurns(t, [], 3 * BATCH_SIZE);

  await waitForImmediate();
  await waitForImmediate();

  assert.equal(startTimes.length, 2 * BATCH_SIZE);
});

test('every rate holds', async t => {
  const rates = [
    { count: 2, periodMs: 1000 },
    { count: 5, periodMs: 6000 },
  ];
  const startTimes = queueTurns(t, rates, 8);

  await advanceClock(t, Array(14).fill(500));

  assert.deepEqual(startTimes, [0, 0, 1000, 1000, 2000, 6000, 6000, 7000]);
});

test('a stall of the process is not followed by a burst', async t => {
  const startTimes = queueTurns(t, [{ count: 2, periodMs: 1000 }], 10);

  await advanceClock(t, [10_000]);

  assert.equal(startTimes.length, 4);
});
