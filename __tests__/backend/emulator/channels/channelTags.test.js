import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE_MS, SECOND_MS } from '@certleaf/domain';

import { ADDRESS, setUpChannelBackend } from '../../support/channelBackend.js';
import { RECEIVER_URL } from '../../support/channelServers.js';
import { createServedResult } from '../../support/probeResults.js';

const TAGS_BY_HOST = {
  'acme.example.org': ['Acme', 'production'],
  'birch.example.org': ['Birch'],
  'own.example.org': [],
};

/** Adds the hosts of TAGS_BY_HOST, each with a reminder that awaits dispatch. */
async function setUpTaggedHosts(t) {
  const backend = await setUpChannelBackend(t);
  const { callFunction, prober, receiver } = backend;
  const idByHost = {};
  for (const [host, tags] of Object.entries(TAGS_BY_HOST)) {
    prober.setResult(host, createServedResult(7));
    const { certificate } = await callFunction('addCertificate', {
      host,
      port: 443,
      tags,
    });
    idByHost[host] = certificate.id;
  }
  return {
    ...backend,
    idByHost,
    setTags: (host, tags) =>
      callFunction('updateCertificate', {
        certificateId: idByHost[host],
        tags,
      }),
    listRequestHosts: () =>
      receiver.requests.map(({ body }) =>
        JSON.parse(body).data.events.map(({ host }) => host),
      ),
  };
}

for (const [tags, expectedHosts] of [
  [[], [Object.keys(TAGS_BY_HOST)]],
  [['ACME'], [['acme.example.org']]],
  [['production', 'Birch'], [['acme.example.org', 'birch.example.org']]],
  [['Cedar'], []],
]) {
  test(`a channel with the tags [${tags}] gets [${expectedHosts}]`, async t => {
    const { addWebhook, dispatchAfter, listRequestHosts } =
      await setUpTaggedHosts(t);
    await addWebhook('generic', { tags });

    await dispatchAfter(MINUTE_MS);

    assert.deepEqual(listRequestHosts(), expectedHosts);
  });
}

test('a retry omits a certificate that has lost the tag', async t => {
  const { addWebhook, dispatchAfter, listRequestHosts, setTags } =
    await setUpTaggedHosts(t);
  await addWebhook('generic', { path: 'unavailable', tags: ['Acme', 'Birch'] });
  await dispatchAfter(MINUTE_MS);

  await setTags('birch.example.org', []);
  await dispatchAfter(MINUTE_MS);

  assert.deepEqual(listRequestHosts()[1], ['acme.example.org']);
});

test('a retry follows the new tags of its channel', async t => {
  const { addWebhook, callFunction, dispatchAfter, listRequestHosts } =
    await setUpTaggedHosts(t);
  const channelId = await addWebhook('generic', { path: 'unavailable' });
  await dispatchAfter(MINUTE_MS);

  await callFunction('updateChannel', { channelId, tags: ['Birch'] });
  await dispatchAfter(MINUTE_MS);

  assert.deepEqual(listRequestHosts()[1], ['birch.example.org']);
});

test('a retry with no certificate left is cancelled', async t => {
  const { addWebhook, dispatchAfter, listRequestHosts, setTags } =
    await setUpTaggedHosts(t);
  await addWebhook('generic', { path: 'unavailable', tags: ['Birch'] });
  await dispatchAfter(MINUTE_MS);

  await setTags('birch.example.org', ['Acme']);
  await dispatchAfter(MINUTE_MS);

  assert.equal(listRequestHosts().length, 1);
});

test('a channel gets no event about the endpoint from before an edit', async t => {
  const backend = await setUpTaggedHosts(t);
  await backend.addWebhook('generic', { tags: ['Birch'] });
  backend.clock.advance(SECOND_MS);

  await backend.callFunction('updateEndpoint', {
    certificateId: backend.idByHost['acme.example.org'],
    host: 'shop.birch.example.org',
  });
  await backend.setTags('acme.example.org', ['Birch']);
  await backend.dispatchAfter(MINUTE_MS);

  assert.deepEqual(backend.listRequestHosts(), [['birch.example.org']]);
});

const CHANNEL_ID = randomUUID();
const ADD_EMAIL_CALL = ['addEmail', { id: CHANNEL_ID, address: ADDRESS }];
const ADD_WEBHOOK_CALL = [
  'addWebhook',
  { id: CHANNEL_ID, url: RECEIVER_URL, format: 'generic' },
];

for (const [firstCall, [functionName, request]] of [
  [ADD_WEBHOOK_CALL, ADD_WEBHOOK_CALL],
  [ADD_EMAIL_CALL, ADD_EMAIL_CALL],
  [
    ADD_EMAIL_CALL,
    ['changeEmailAddress', { channelId: CHANNEL_ID, address: ADDRESS }],
  ],
]) {
  test(`${functionName} saves its tags when an earlier call has saved its target`, async t => {
    const { callFunction, listChannels } = await setUpChannelBackend(t);
    await callFunction(...firstCall);

    await callFunction(functionName, { ...request, tags: ['Acme'] });

    assert.deepEqual((await listChannels())[0].tags, ['Acme']);
  });
}
