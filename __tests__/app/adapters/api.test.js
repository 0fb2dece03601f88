/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import axios from 'axios';

import { createApi } from '../../../src/adapters/api.js';

// On Node, axios would send these requests to the environment's HTTP_PROXY.
axios.defaults.proxy = false;

let server;

async function startApi(handleRequest, getIdToken = async () => 'id-token') {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createApi({
    auth: { getIdToken },
    functionsUrl: `http://127.0.0.1:${server.address().port}`,
  });
}

function createResponder(statusCode, body) {
  return (request, response) => response.writeHead(statusCode).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a call posts the request with the ID token and returns the result', async () => {
  const api = await startApi(async (request, response) => {
    const { url, headers } = request;
    const result = {
      url,
      authorization: headers.authorization,
      body: await json(request),
    };
    response.end(JSON.stringify({ result }));
  });

  expect(await api.callFunction('checkNow', { certificateId: 'a' })).toEqual({
    url: '/checkNow',
    authorization: 'Bearer id-token',
    body: { data: { certificateId: 'a' } },
  });
});

test('an error keeps the reason and details of the backend', async () => {
  const details = { reason: 'limitExceeded', limit: 5 };
  const api = await startApi(
    createResponder(429, JSON.stringify({ error: { details } })),
  );

  await expect(api.callFunction('addEmail')).rejects.toMatchObject({
    reason: 'limitExceeded',
    details,
  });
});

// notFound would empty the cache, and an error would roll back an edit.
test.each([
  ['a 404 page', 404, '<html>Page not found</html>'],
  ['a 200 page', 200, '<html>Sign in to this network</html>'],
  ['an internal error', 500, '{"error":{"message":"INTERNAL"}}'],
])('%s is a serverError', async (_, statusCode, body) => {
  const api = await startApi(createResponder(statusCode, body));

  await expect(api.callFunction('getInstallation')).rejects.toMatchObject({
    reason: 'serverError',
  });
});

test('a reset connection is offline', async () => {
  const api = await startApi(request => request.socket.destroy());

  await expect(api.callFunction('getInstallation')).rejects.toMatchObject({
    reason: 'offline',
  });
});

test('a sign-in without a network is offline', async () => {
  const api = await startApi(
    createResponder(200, '{"result":{}}'),
    jest.fn().mockRejectedValue({ code: 'auth/network-request-failed' }),
  );

  await expect(api.callFunction('getInstallation')).rejects.toMatchObject({
    reason: 'offline',
  });
});

test('a sign-in that hangs is offline within 20 seconds', async () => {
  const api = await startApi(
    createResponder(200, '{"result":{}}'),
    () => new Promise(() => {}),
  );
  jest.useFakeTimers();

  const call = api.callFunction('checkNow');
  jest.advanceTimersByTime(20_000);

  await expect(call).rejects.toMatchObject({ reason: 'offline' });
});
