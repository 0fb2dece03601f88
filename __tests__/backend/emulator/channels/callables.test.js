import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ADDRESS, setUpChannelBackend } from '../../support/channelBackend.js';
import { RECEIVER_URL } from '../../support/channelServers.js';

const SECRET_PATH = 'dingtalk?access_token=private-token-k9Qz';

test('listChannels returns no full URL, secret, code hash or token', async t => {
  const { addEmail, addWebhook, clock, listChannels } =
    await setUpChannelBackend(t);
  const createdAt = clock.getNowMs();
  const emailId = await addEmail();
  clock.advance(1);
  const webhookId = await addWebhook('dingtalk', {
    path: SECRET_PATH,
    secret: 'SEC1',
  });

  assert.deepEqual(await listChannels(), [
    {
      id: emailId,
      kind: 'email',
      enabled: true,
      createdAt,
      name: null,
      tags: [],
      failure: null,
      address: ADDRESS,
      verified: false,
      verifyCodeSentAt: createdAt,
    },
    {
      id: webhookId,
      kind: 'webhook',
      enabled: true,
      createdAt: createdAt + 1,
      name: null,
      tags: [],
      failure: null,
      url: `${RECEIVER_URL}/…k9Qz`,
      format: 'dingtalk',
      hasSecret: true,
    },
  ]);
});

for (const [fields, reason] of [
  [{ url: 'http://hooks.example.com/' }, 'httpsRequired'],
  [{ url: 'https://192.168.1.10/' }, 'notPublic'],
  [{ secret: 'password' }, 'invalidSecret'],
  [{ format: 'teams' }, 'invalidRequest'],
]) {
  test(`addWebhook rejects ${JSON.stringify(fields)} as ${reason}`, async t => {
    const { callFunction } = await setUpChannelBackend(t);
    const request = { url: RECEIVER_URL, format: 'generic', ...fields };

    await assert.rejects(callFunction('addWebhook', request), { reason });
  });
}

test('addWebhook rejects a name with only private addresses', async t => {
  const { addWebhook, receiver } = await setUpChannelBackend(t);
  receiver.addresses = ['10.0.0.5'];

  await assert.rejects(addWebhook('generic'), { reason: 'notPublic' });
});

test('updateChannel rejects a name with only private addresses', async t => {
  const { addWebhook, callFunction, receiver } = await setUpChannelBackend(t);
  const channelId = await addWebhook('slack');
  receiver.addresses = ['10.0.0.5'];

  await assert.rejects(
    callFunction('updateChannel', { channelId, url: RECEIVER_URL }),
    { reason: 'notPublic' },
  );
});

for (const [changes, expectedHasSecret] of [
  [{ url: `${RECEIVER_URL}/other` }, true],
  [{ enabled: false }, true],
  [{ secret: null }, false],
  [{ format: 'slack' }, false],
]) {
  test(`updateChannel with ${JSON.stringify(changes)} leaves hasSecret ${expectedHasSecret}`, async t => {
    const { addWebhook, callFunction } = await setUpChannelBackend(t);
    const channelId = await addWebhook('dingtalk', { secret: 'SEC1' });

    const { channel } = await callFunction('updateChannel', {
      channelId,
      ...changes,
    });

    assert.equal(channel.hasSecret, expectedHasSecret);
  });
}

for (const [changes, expected] of [
  [{ enabled: false }, { name: '#ops', tags: ['Acme'] }],
  [
    { name: ' ', tags: [] },
    { name: null, tags: [] },
  ],
  [{ tags: [' Birch ', 'BIRCH'] }, { name: '#ops', tags: ['Birch'] }],
]) {
  test(`updateChannel with ${JSON.stringify(changes)} leaves ${JSON.stringify(expected)}`, async t => {
    const { addWebhook, callFunction } = await setUpChannelBackend(t);
    const channelId = await addWebhook('slack', {
      name: '#ops',
      tags: ['Acme'],
    });

    const { channel } = await callFunction('updateChannel', {
      channelId,
      ...changes,
    });

    assert.deepEqual({ name: channel.name, tags: channel.tags }, expected);
  });
}

test('the same address in another spelling is a duplicate', async t => {
  const { addEmail } = await setUpChannelBackend(t);
  await addEmail();

  await assert.rejects(addEmail(' OPS@example.com'), { reason: 'duplicate' });
});

test('the same URL is a duplicate', async t => {
  const { addWebhook } = await setUpChannelBackend(t);
  await addWebhook('slack');

  await assert.rejects(addWebhook('slack'), { reason: 'duplicate' });
});

test('a repeated addEmail adds one channel and sends one code', async t => {
  const { callFunction, mails } = await setUpChannelBackend(t);
  const request = { id: randomUUID(), address: ADDRESS };

  const response = await callFunction('addEmail', request);

  assert.deepEqual(await callFunction('addEmail', request), response);
  assert.equal(mails.length, 1);
});

test('a repeated addWebhook returns the same channel', async t => {
  const { callFunction } = await setUpChannelBackend(t);
  const request = { id: randomUUID(), url: RECEIVER_URL, format: 'generic' };

  const response = await callFunction('addWebhook', request);

  assert.deepEqual(await callFunction('addWebhook', request), response);
});

test('20 addresses can be verified in a day, and the next is rejected', async t => {
  const { addEmail, addVerifiedEmail } = await setUpChannelBackend(t);
  for (let index = 0; index < 20; index += 1) {
    await addVerifiedEmail(`ops-${index}@example.com`);
  }

  await assert.rejects(addEmail(), {
    details: { reason: 'limitExceeded', limit: 20 },
  });
});

test('webhook 21 is rejected, also in a concurrent request', async t => {
  const { addWebhook } = await setUpChannelBackend(t);
  for (let index = 0; index < 19; index += 1) {
    await addWebhook('generic', { path: index });
  }

  const results = await Promise.allSettled([
    addWebhook('slack'),
    addWebhook('wecom'),
  ]);

  assert.deepEqual(
    results.flatMap(result => result.reason?.details ?? []),
    [{ reason: 'limitExceeded', limit: 20 }],
  );
});
