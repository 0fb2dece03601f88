import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as waitForImmediate } from 'node:timers/promises';

import { createConnectionLimiter } from '../../../../functions/adapters/tls/connectionLimiter.js';
import { TRAFFIC_LIMITS } from '../../../../functions/adapters/tls/trafficLimits.js';

const TARGET = { address: '203.0.113.1', port: 443 };
const ONE_SLOT_LIMITS = { ...TRAFFIC_LIMITS, maxConnectionsPerAddress: 1 };

/** Queues connections, {port?, hasTimedOut}; returns the isPortSilent of each. */
function runConnections(connections, limits = ONE_SLOT_LIMITS) {
  const acquireSlot = createConnectionLimiter(limits);
  return Promise.all(
    connections.map(async ({ port = TARGET.port, hasTimedOut }) => {
      const slot = await acquireSlot({ ...TARGET, port }, {});
      setImmediate(slot.release, hasTimedOut);
      return slot.isPortSilent;
    }),
  );
}

test('an address has 6 slots for all its ports, and blocks no other', async () => {
  const acquireSlot = createConnectionLimiter(TRAFFIC_LIMITS);
  const grantedPorts = [];
  for (let port = 1; port <= 8; port++) {
    acquireSlot({ ...TARGET, port }, {}).then(() => grantedPorts.push(port));
  }

  await acquireSlot({ ...TARGET, address: '203.0.113.2' }, {});

  assert.deepEqual(grantedPorts, [1, 2, 3, 4, 5, 6]);
});

test('a connection with priority gets the next free slot', async () => {
  const acquireSlot = createConnectionLimiter(ONE_SLOT_LIMITS);
  const firstSlot = await acquireSlot(TARGET, {});
  const nextGrant = Promise.race(
    [false, true].map(hasPriority =>
      acquireSlot(TARGET, { hasPriority }).then(() => ({ hasPriority })),
    ),
  );

  firstSlot.release(false);

  assert.deepEqual(await nextGrant, { hasPriority: true });
});

test('a cancelled connection passes its slot on', async () => {
  const acquireSlot = createConnectionLimiter(ONE_SLOT_LIMITS);

  const results = await Promise.allSettled([
    acquireSlot(TARGET, { isCancelled: () => true }),
    acquireSlot(TARGET, {}),
  ]);

  assert.deepEqual(
    results.map(({ status }) => status),
    ['rejected', 'fulfilled'],
  );
});

test('second attempts on one address do not start together', async t => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const acquireSlot = createConnectionLimiter(TRAFFIC_LIMITS);
  const handleGrant = t.mock.fn();

  await Promise.race(
    [1, 2].map(() =>
      acquireSlot(TARGET, { isSecondAttempt: true }).then(handleGrant),
    ),
  );
  await waitForImmediate();

  assert.equal(handleGrant.mock.callCount(), 1);
});

test('30 of 300 connections to a silent port have the full timeout', async () => {
  const connections = Array(300).fill({ hasTimedOut: true });

  const silentFlags = await runConnections(connections, TRAFFIC_LIMITS);

  assert.equal(silentFlags.filter(isPortSilent => !isPortSilent).length, 30);
});

test('an answer restores the full timeout', async () => {
  const connections = [true, false, true].map(hasTimedOut => ({ hasTimedOut }));

  assert.deepEqual(await runConnections(connections), [false, true, false]);
});

test('a silent port does not shorten the timeout of another', async () => {
  const connections = [8443, 443].map(port => ({ port, hasTimedOut: true }));

  assert.deepEqual(await runConnections(connections), [false, false]);
});
