import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DAY_MS, WEBHOOK_FORMATS } from '@certleaf/domain';

import { ADDRESS, setUpChannelBackend } from '../../support/channelBackend.js';
import { RECEIVER_URL } from '../../support/channelServers.js';

for (const format of Object.keys(WEBHOOK_FORMATS)) {
  test(`a ${format} test message arrives and is logged as sent`, async t => {
    const { addWebhook, callFunction, listDeliveries, receiver } =
      await setUpChannelBackend(t);
    const channelId = await addWebhook(format);

    const { delivery } = await callFunction('sendTestWebhook', { channelId });

    assert.match(receiver.requests[0].body, /certleaf\W+test/i);
    assert.equal(delivery.status, 'sent');
    assert.deepEqual(await listDeliveries(), [delivery]);
  });
}

test('a test mail arrives and is logged as sent', async t => {
  const { addVerifiedEmail, callFunction, mails } =
    await setUpChannelBackend(t);
  const channelId = await addVerifiedEmail();

  const { delivery } = await callFunction('sendTestEmail', { channelId });

  assert.equal(mails[0].to.text, ADDRESS);
  assert.equal(delivery.status, 'sent');
});

test('HTTP 200 with DingTalk errcode 310000 is logged as failed, with its cause', async t => {
  const { addWebhook, callFunction, listDeliveries } =
    await setUpChannelBackend(t);
  const channelId = await addWebhook('dingtalk', { path: 'dingtalk-rejected' });

  await callFunction('sendTestWebhook', { channelId });

  const [{ status, httpCode, providerCode, failureCause }] =
    await listDeliveries();
  assert.deepEqual(
    [status, httpCode, providerCode, failureCause],
    ['failed', 200, 310000, 'signatureRejected'],
  );
});

test('a test uses an unsaved URL and format, and saves neither', async t => {
  const { addWebhook, callFunction, listChannels, receiver } =
    await setUpChannelBackend(t);
  const channelId = await addWebhook('slack');
  const savedChannels = await listChannels();

  await callFunction('sendTestWebhook', {
    channelId,
    url: `${RECEIVER_URL}/wecom`,
    format: 'wecom',
  });

  const [{ url, body }] = receiver.requests;
  assert.deepEqual([url, JSON.parse(body).msgtype], ['/wecom', 'text']);
  assert.deepEqual(await listChannels(), savedChannels);
});

test('a test rejects an unsaved URL that could not be saved', async t => {
  const { addWebhook, callFunction } = await setUpChannelBackend(t);
  const request = {
    channelId: await addWebhook('slack'),
    url: 'http://hooks.example.com/',
  };

  await assert.rejects(callFunction('sendTestWebhook', request), {
    reason: 'httpsRequired',
  });
});

test('an unverified address gets no test mail', async t => {
  const { addEmail, callFunction } = await setUpChannelBackend(t);
  const channelId = await addEmail();

  await assert.rejects(callFunction('sendTestEmail', { channelId }), {
    reason: 'notVerified',
  });
});

for (const functionName of ['sendTestEmail', 'sendVerificationCode']) {
  test(`${functionName} rejects a disabled address`, async t => {
    const { addEmail, callFunction } = await setUpChannelBackend(t);
    const channelId = await addEmail();
    await callFunction('updateChannel', { channelId, enabled: false });

    await assert.rejects(callFunction(functionName, { channelId }), {
      reason: 'channelDisabled',
    });
  });
}

test('a repeated request sends one test message', async t => {
  const { addWebhook, callFunction, receiver } = await setUpChannelBackend(t);
  const request = { id: randomUUID(), channelId: await addWebhook('slack') };

  const response = await callFunction('sendTestWebhook', request);

  assert.deepEqual(await callFunction('sendTestWebhook', request), response);
  assert.equal(receiver.requests.length, 1);
});

test('after 60 test messages in a minute', async t => {
  const { addWebhook, callFunction, clock, listDeliveries } =
    await setUpChannelBackend(t);
  const channelId = await addWebhook('slack');
  const sendTest = () => callFunction('sendTestWebhook', { channelId });
  const sentDeliveries = [];
  for (let index = 0; index < 60; index += 1) {
    // Some deliveries share a time, as those of one dispatch run do.
    clock.advance(index % 4 === 0 ? 1 : 0);
    sentDeliveries.push((await sendTest()).delivery);
  }

  await t.test('the next one is rejected', async () => {
    await assert.rejects(sendTest(), { reason: 'rateLimited' });
  });

  await t.test(
    'the pages of the log hold each once, newest first',
    async () => {
      const deliveries = [];
      let page = { pageCursor: null };
      do {
        page = await callFunction('listDeliveries', {
          pageCursor: page.pageCursor,
        });
        deliveries.push(...page.deliveries);
      } while (page.pageCursor);

      assert.equal(new Set(deliveries.map(({ id }) => id)).size, 60);
      assert.deepEqual(
        deliveries.map(({ at }) => at),
        sentDeliveries.map(({ at }) => at).reverse(),
      );
    },
  );

  await t.test('the log is empty 90 days later', async () => {
    clock.advance(90 * DAY_MS);

    assert.deepEqual(await listDeliveries(), []);
  });
});
