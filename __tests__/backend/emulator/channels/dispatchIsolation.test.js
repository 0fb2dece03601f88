import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LIMITS, MINUTE_MS } from '@certleaf/domain';

import { waitUntil } from '../../../../dev/backend/waitUntil.js';
import { createEvent } from '../../support/alertEvents.js';
import { setUpChannelBackend } from '../../support/channelBackend.js';
import { createTestBackend } from '../../support/testBackend.js';

test("2,400 due mails and a silent SMTP server do not delay another installation's webhook", async t => {
  const backend = await setUpChannelBackend(t);
  const { adapters, clock, receiver } = backend;
  await backend.queueMails(2400);
  const otherClient = await backend.createProClient();
  await otherClient.addWebhook('generic');
  await otherClient.storeEvents();
  t.mock.method(adapters.mailer, 'sendMail', async () => {
    await waitUntil(() => receiver.requests.length > 0);
    clock.advance(MINUTE_MS);
    return { failureCause: 'mailUnavailable' };
  });
  clock.advance(MINUTE_MS);

  await backend.functions.dispatchAlerts.run();
  await Promise.all((await backend.listQueuedJobs()).map(backend.runJob));

  const deliveries = await otherClient.listDeliveries();
  assert.deepEqual(
    deliveries.map(({ status }) => status),
    ['sent'],
  );
});

test("an installation's backlog of mail does not delay another's mail", async t => {
  const backend = await setUpChannelBackend(t);
  await backend.queueMails(20);
  const otherClient = await backend.createProClient();
  await otherClient.addVerifiedEmail('other@example.com');
  await otherClient.storeEvents();
  t.mock.method(backend.adapters.mailer, 'sendMail', async () => {
    backend.clock.advance(MINUTE_MS / 4);
    return { failureCause: null };
  });

  await backend.dispatchAfter(MINUTE_MS);

  assert.equal((await otherClient.listDeliveries()).length, 1);
});

test('silent receivers delay no other channel', async t => {
  const backend = await setUpChannelBackend(t);
  const emailId = await backend.addVerifiedEmail();
  for (const format of ['generic', 'slack', 'wecom']) {
    await backend.addWebhook(format);
  }
  const openResponses = [];
  backend.receiver.sendResponse = (request, response) =>
    openResponses.push(response);

  const pendingRun = backend.dispatchEvents();
  await waitUntil(
    async () =>
      openResponses.length === 3 && (await backend.listDeliveries()).length > 0,
  );
  const deliveries = await backend.listDeliveries();
  openResponses.forEach(response => response.destroy());
  await pendingRun;

  assert.deepEqual(
    deliveries.map(({ channelId, status }) => [channelId, status]),
    [[emailId, 'sent']],
  );
});

for (const [installationCount, expectedJobCount] of [
  [0, 0],
  [25, 1],
  [26, 2],
  [300, LIMITS.maxInstanceCount],
]) {
  test(`dispatchAlerts puts each of ${installationCount} installations in one of ${expectedJobCount} jobs`, async () => {
    const { clock, firestore, functions, listQueuedJobs } = createTestBackend();
    const installationIds = Array.from(
      { length: installationCount },
      (_, index) => `uid-${index}`,
    );
    const batch = firestore.batch();
    for (const id of installationIds) {
      batch.set(
        firestore.collection(`installations/${id}/events`).doc(),
        createEvent({
          createdAt: clock.getNowMs() - MINUTE_MS,
          dispatchPending: true,
        }),
      );
    }
    await batch.commit();

    await functions.dispatchAlerts.run();

    const jobs = await listQueuedJobs();
    assert.equal(jobs.length, expectedJobCount);
    assert.deepEqual(
      jobs.flatMap(job => job.get('installationIds')).sort(),
      installationIds.sort(),
    );
  });
}
