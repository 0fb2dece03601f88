import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ADDRESS, createChannelBackend } from '../../support/channelBackend.js';
import { RECEIVER_URL } from '../../support/channelServers.js';

const SECRET_PATH = 'dingtalk?access_token=private-token-k9Qz';

test('every channel function but deleteChannel requires PRO', async t => {
  const { callFunction } = (await createChannelBackend(t)).createClient();
  const channelId = randomUUID();

  for (const [functionName, request] of Object.entries({
    listChannels: {},
    listDeliveries: {},
    addEmail: { address: ADDRESS },
    changeEmailAddress: { channelId, address: ADDRESS },
    sendVerificationCode: { channelId },
    verifyEmail: { channelId, code: '123456' },
    sendTestEmail: { channelId },
    addWebhook: { url: RECEIVER_URL, format: 'generic' },
    sendTestWebhook: { channelId },
    updateChannel: { channelId, enabled: true },
  })) {
    await assert.rejects(callFunction(functionName, request), {
      reason: 'proRequired',
    });
  }
});

test('another installation can neither see nor change a channel', async t => {
  const backend = await createChannelBackend(t);
  const channelId = await backend.addWebhook('slack');
  const { buyProduct, callFunction } = backend.createClient();
  await buyProduct('pro');
  const refusal = { reason: 'channelNotFound' };

  assert.deepEqual(await callFunction('listChannels'), { channels: [] });
  await assert.rejects(callFunction('sendTestWebhook', { channelId }), refusal);
  await assert.rejects(
    callFunction('updateChannel', { channelId, enabled: false }),
    refusal,
  );
  await callFunction('deleteChannel', { channelId });
  assert.equal((await backend.listChannels())[0].enabled, true);
});

test('listChannels returns no full URL, secret, code hash or token', async t => {
  const { addEmail, addWebhook, clock, listChannels } =
    await createChannelBackend(t);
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
      address: ADDRESS,
      verified: false,
      verifyCodeSentAt: createdAt,
    },
    {
      id: webhookId,
      kind: 'webhook',
      enabled: true,
      createdAt: createdAt + 1,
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
  test(`addWebhook refuses ${JSON.stringify(fields)} as ${reason}`, async t => {
    const { callFunction } = await createChannelBackend(t);
    const request = { url: RECEIVER_URL, format: 'generic', ...fields };

    await assert.rejects(callFunction('addWebhook', request), { reason });
  });
}

test('a name with only private addresses can be neither added nor set', async t => {
  const { addWebhook, callFunction, receiver } = await createChannelBackend(t);
  const channelId = await addWebhook('slack');
  receiver.addresses = ['10.0.0.5'];
  const refusal = { reason: 'notPublic' };

  await assert.rejects(addWebhook('generic'), refusal);
  await assert.rejects(
    callFunction('updateChannel', { channelId, url: RECEIVER_URL }),
    refusal,
  );
});

test('updateChannel cannot mark an address as verified', async t => {
  const { addEmail, callFunction } = await createChannelBackend(t);
  const request = { channelId: await addEmail(), verified: true };

  await assert.rejects(callFunction('updateChannel', request), {
    reason: 'invalidRequest',
  });
});

for (const [changes, expectedHasSecret] of [
  [{ url: `${RECEIVER_URL}/other` }, true],
  [{ enabled: false }, true],
  [{ secret: null }, false],
  [{ format: 'slack' }, false],
]) {
  test(`updateChannel with ${JSON.stringify(changes)} leaves hasSecret ${expectedHasSecret}`, async t => {
    const { addWebhook, callFunction } = await createChannelBackend(t);
    const channelId = await addWebhook('dingtalk', { secret: 'SEC1' });

    const { channel } = await callFunction('updateChannel', {
      channelId,
      ...changes,
    });

    assert.equal(channel.hasSecret, expectedHasSecret);
  });
}

test('the same address or URL is a duplicate', async t => {
  const { addEmail, addWebhook } = await createChannelBackend(t);
  await addEmail();
  await addWebhook('slack');

  await assert.rejects(addEmail(' OPS@example.com'), { reason: 'duplicate' });
  await assert.rejects(addWebhook('slack'), { reason: 'duplicate' });
});

test('a repeated addEmail adds one channel and sends one code', async t => {
  const { callFunction, mails } = await createChannelBackend(t);
  const request = { id: randomUUID(), address: ADDRESS };

  const response = await callFunction('addEmail', request);

  assert.deepEqual(await callFunction('addEmail', request), response);
  assert.equal(mails.length, 1);
});

test('a repeated addWebhook returns the same channel', async t => {
  const { callFunction } = await createChannelBackend(t);
  const request = { id: randomUUID(), url: RECEIVER_URL, format: 'generic' };

  const response = await callFunction('addWebhook', request);

  assert.deepEqual(await callFunction('addWebhook', request), response);
});

test('the sixth address is refused', async t => {
  const { addEmail } = await createChannelBackend(t);
  for (let index = 0; index < 5; index += 1) {
    await addEmail(`ops-${index}@example.com`);
  }

  await assert.rejects(addEmail(), {
    details: { reason: 'limitExceeded', limit: 5 },
  });
});

test('the eleventh webhook is refused, also in a concurrent request', async t => {
  const { addWebhook } = await createChannelBackend(t);
  for (let index = 0; index < 9; index += 1) {
    await addWebhook('generic', { path: index });
  }

  const results = await Promise.allSettled([
    addWebhook('slack'),
    addWebhook('wecom'),
  ]);

  assert.deepEqual(
    results.flatMap(result => result.reason?.details ?? []),
    [{ reason: 'limitExceeded', limit: 10 }],
  );
});
