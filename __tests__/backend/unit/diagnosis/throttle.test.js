import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { isKnownSlow } from '@certleaf/domain';

import {
  ACTIVE_PERIOD_MS,
  BATCH_SIZE,
  createThrottle,
  MAX_ACTIVE_TASK_COUNT,
} from '../../../../functions/adapters/tls/throttle.js';

const NO_PRIORITY = { hasPriority: false };

async function waitForIterations(iterationCount) {
  for (let index = 0; index < iterationCount; index++) {
    await waitForImmediate();
  }
}

/** Queues tasks that never finish, and returns the mock that they all call. */
function queueEndlessTasks(t, taskCount) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const runThrottled = createThrottle();
  const task = t.mock.fn(() => new Promise(() => {}));
  for (let index = 0; index < taskCount; index++) {
    runThrottled(task, NO_PRIORITY);
  }
  return task;
}

test('one batch starts per event loop iteration', async t => {
  const task = queueEndlessTasks(t, 4 * BATCH_SIZE);

  await waitForIterations(3);

  assert.equal(task.mock.callCount(), 3 * BATCH_SIZE);
});

test('the number of active tasks is limited', async t => {
  const task = queueEndlessTasks(t, MAX_ACTIVE_TASK_COUNT + 5);

  await waitForIterations(MAX_ACTIVE_TASK_COUNT + 5);

  assert.equal(task.mock.callCount(), MAX_ACTIVE_TASK_COUNT);
});

test('tasks that wait for silent peers do not block the queue', async t => {
  const task = queueEndlessTasks(t, MAX_ACTIVE_TASK_COUNT + 5);
  await waitForIterations(MAX_ACTIVE_TASK_COUNT);

  t.mock.timers.tick(ACTIVE_PERIOD_MS);
  await waitForIterations(5);

  assert.equal(task.mock.callCount(), MAX_ACTIVE_TASK_COUNT + 5);
});

test('a task with priority starts before earlier ones', async () => {
  const runThrottled = createThrottle();
  const startOrder = [];

  await Promise.all([
    runThrottled(() => startOrder.push('first'), NO_PRIORITY),
    runThrottled(() => startOrder.push('second'), NO_PRIORITY),
    runThrottled(() => startOrder.push('priority'), { hasPriority: true }),
  ]);

  assert.deepEqual(startOrder, ['priority', 'first', 'second']);
});

test('a task that throws rejects only its own call', async () => {
  const runThrottled = createThrottle();

  const results = await Promise.allSettled([
    runThrottled(() => assert.fail('task error'), NO_PRIORITY),
    runThrottled(() => 'done', NO_PRIORITY),
  ]);

  assert.deepEqual(
    results.map(result => result.status),
    ['rejected', 'fulfilled'],
  );
});

for (const [name, failureReason, addressReason, expected] of [
  ['a timeout', 'timeout', 'timeout', true],
  ['one silent address', 'none', 'timeout', true],
  ['a refused connection', 'connection', 'connection', false],
]) {
  test(`isKnownSlow is ${expected} after ${name}`, () => {
    const addresses = [{ failureReason: addressReason }];

    assert.equal(isKnownSlow({ failureReason, addresses }), expected);
  });
}
