import assert from 'node:assert/strict';
import net from 'node:net';
import { test } from 'node:test';

import { DAY_MS } from '@certleaf/domain';

import {
  findClosedPort,
  LOOPBACK_ADDRESS,
} from '../../../../dev/servers/loopbackServer.js';
import { createWebhookClient } from '../../../../functions/adapters/channels/webhookClient.js';
import {
  PUBLIC_ADDRESS,
  RECEIVER_URL,
  startReceiver,
} from '../../support/channelServers.js';

function postJson(
  network,
  { url = `${RECEIVER_URL}/slack`, timeoutMs = 30_000 } = {},
) {
  return createWebhookClient(network, timeoutMs).postJson({
    url,
    body: '{"text":"证书"}',
  });
}

test('postJson sends UTF-8 JSON and returns the response', async t => {
  const { network, requests } = await startReceiver(t);

  assert.deepEqual(await postJson(network), { httpCode: 200, body: 'ok' });
  assert.equal(requests[0].body, '{"text":"证书"}');
  assert.equal(requests[0].headers.host, 'hooks.example.com');
  assert.equal(requests[0].headers['content-length'], '17');
  assert.match(requests[0].headers['content-type'], /^application\/json/);
});

test('credentials in the URL become Basic authentication', async t => {
  const { network, requests } = await startReceiver(t);

  await postJson(network, { url: 'https://ops:p%40ss@hooks.example.com/' });

  assert.equal(requests[0].headers.authorization, `Basic ${btoa('ops:p@ss')}`);
});

test('a host with only private addresses gets no connection', async t => {
  const receiver = await startReceiver(t);
  const connectSocket = t.mock.method(receiver.network, 'connectSocket');
  receiver.addresses = ['10.0.0.5', '127.0.0.1'];

  assert.deepEqual(await postJson(receiver.network), {
    failureCause: 'notPublic',
  });
  assert.equal(connectSocket.mock.callCount(), 0);
});

test('of mixed addresses, only the public one gets a connection', async t => {
  const receiver = await startReceiver(t);
  const connectSocket = t.mock.method(receiver.network, 'connectSocket');
  receiver.addresses = ['10.0.0.5', PUBLIC_ADDRESS];

  await postJson(receiver.network);

  assert.deepEqual(
    connectSocket.mock.calls.map(call => call.arguments[0].address),
    [PUBLIC_ADDRESS],
  );
});

test('the next address is tried when the first refuses the connection', async t => {
  const receiver = await startReceiver(t);
  const closedPort = await findClosedPort();
  receiver.addresses = [PUBLIC_ADDRESS, '93.184.215.15'];
  t.mock.method(
    receiver.network,
    'connectSocket',
    () => net.connect(closedPort, LOOPBACK_ADDRESS),
    { times: 1 },
  );

  assert.equal((await postJson(receiver.network)).httpCode, 200);
});

test('a refused connection has the cause connection', async t => {
  const { network } = await startReceiver(t);
  const closedPort = await findClosedPort();
  network.connectSocket = () => net.connect(closedPort, LOOPBACK_ADDRESS);

  assert.equal((await postJson(network)).failureCause, 'connection');
});

test('a connection that closes before the response has the cause connection', async t => {
  const receiver = await startReceiver(t);
  receiver.sendResponse = (request, response) => response.destroy();

  assert.equal((await postJson(receiver.network)).failureCause, 'connection');
});

test('a name that does not resolve has the cause dns', async t => {
  const receiver = await startReceiver(t);
  receiver.addresses = [];

  assert.equal((await postJson(receiver.network)).failureCause, 'dns');
});

test('a silent receiver has the cause timeout', async t => {
  const receiver = await startReceiver(t);
  receiver.sendResponse = () => {};

  const failure = await postJson(receiver.network, { timeoutMs: 200 });

  assert.equal(failure.failureCause, 'timeout');
});

test('a silent name server has the cause timeout', async t => {
  const { network } = await startReceiver(t);
  network.resolver.resolve4 = () => new Promise(() => {});

  const failure = await postJson(network, { timeoutMs: 10 });

  assert.equal(failure.failureCause, 'timeout');
});

for (const [description, leafOptions] of [
  ['self-signed', { issuer: undefined }],
  ['expired', { notAfter: Date.now() - DAY_MS }],
  ['for another name', { sans: ['other.example.com'] }],
]) {
  test(`nothing is sent to a receiver whose certificate is ${description}`, async t => {
    const { network, requests } = await startReceiver(t, leafOptions);

    assert.equal((await postJson(network)).failureCause, 'tls');
    assert.deepEqual(requests, []);
  });
}

test('a redirect is not followed', async t => {
  const receiver = await startReceiver(t);
  receiver.sendResponse = (request, response) =>
    response.writeHead(307, { location: `${RECEIVER_URL}/other` }).end();

  assert.equal((await postJson(receiver.network)).httpCode, 307);
  assert.equal(receiver.requests.length, 1);
});

test('an oversized response is cut off at 16 KiB and keeps its status', async t => {
  const receiver = await startReceiver(t);
  receiver.sendResponse = (request, response) =>
    response.write('x'.repeat(1_000_000));

  assert.deepEqual(await postJson(receiver.network), {
    httpCode: 200,
    body: 'x'.repeat(16 * 1024),
  });
});

test('a truncated response keeps its status', async t => {
  const receiver = await startReceiver(t);
  receiver.sendResponse = (request, response) =>
    response.write('o', () => response.socket.end());

  assert.deepEqual(await postJson(receiver.network), {
    httpCode: 200,
    body: 'o',
  });
});
