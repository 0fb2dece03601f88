import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@certleaf/domain';

import { assertNoData, HOST, listEventTypes } from '../../support/scenarios.js';
import { readDocuments, setUpTransfer } from '../../support/transferBackend.js';

test('a transfer during a check raises its alert once, at the target', async t => {
  const { backend, source, target, transferTo } = await setUpTransfer(t);
  backend.clock.advance(7 * DAY_MS);
  backend.prober.runDuringNextProbe(HOST, () => transferTo(target));

  await backend.runChecks();
  await backend.runQueuedJobs();

  assert.deepEqual(await listEventTypes(target), [
    'expiryReminder',
    'expiryReminder',
  ]);
  await assertNoData(backend, source);
});

for (const [description, runTransfer] of [
  ['has not moved the message', setup => setup.interruptTransfer('messages')],
  ['has moved the message', setup => setup.interruptTransfer('deliveries')],
  ['has ended', setup => setup.transferTo(setup.target)],
]) {
  test(`a delivery that is answered when a transfer ${description} is logged and not repeated`, async t => {
    const setup = await setUpTransfer(t);
    const { backend, target } = setup;
    backend.receiver.sendResponse = (_, response) =>
      runTransfer(setup).finally(() => response.end());

    await backend.dispatchAfter(MINUTE_MS);
    await backend.runQueuedJobs();
    await backend.dispatchAfter(HOUR_MS);

    const { deliveries } = await target.callFunction('listDeliveries');
    assert.deepEqual(
      deliveries.map(({ status }) => status),
      ['sent', 'retrying'],
    );
    assert.equal(backend.receiver.requests.length, 1);
  });
}

test('a read mark between the read and the commit of a page is moved too', async t => {
  const { backend, source, target, interruptTransfer } = await setUpTransfer(t);
  const { syncCursor } = await source.callFunction('listEvents');
  await interruptTransfer('events');
  t.mock.method(
    Object.getPrototypeOf(backend.firestore.batch()),
    'commit',
    async function commitAfterReadMark() {
      await source.callFunction('markEventsRead', { syncCursor });
      return this.commit();
    },
    { times: 1 },
  );

  await backend.runQueuedJobs();

  assert.equal((await target.callFunction('listEvents')).unreadCount, 0);
});

test('of two phones that enter the code at once, the later one gets everything', async t => {
  const { backend, source, target, transferTo } = await setUpTransfer(t);
  const documents = await readDocuments(backend, source);
  const earlierTarget = backend.createClient();
  const { transfers } = backend.adapters;
  t.mock.method(
    transfers,
    'countDocuments',
    async installationId => {
      await transferTo(earlierTarget);
      return transfers.countDocuments(installationId);
    },
    { times: 1 },
  );

  await transferTo(target);

  assert.deepEqual(await readDocuments(backend, target), documents);
  await assertNoData(backend, earlierTarget);
});
