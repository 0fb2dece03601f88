import { once } from 'node:events';
import { createServer } from 'node:http';

import { LOOPBACK_ADDRESS } from './loopbackServer.js';

const RESPONSE_BY_PATH = new Map([
  ['slack', [200, 'ok']],
  ['wecom', [200, '{"errcode":0,"errmsg":"ok"}']],
  ['feishu', [200, '{"code":0,"msg":"success"}']],
  ['dingtalk', [200, '{"errcode":0,"errmsg":"ok"}']],
  ['dingtalk-rejected', [200, '{"errcode":310000,"errmsg":"sign not match"}']],
  ['unavailable', [503, 'Service Unavailable']],
]);

/** Answers as the service that the first path segment names, else with 204. */
export function respondByPath({ url }, response) {
  const [, pathSegment] = url.split(/[/?]/);
  const [httpCode, body] = RESPONSE_BY_PATH.get(pathSegment) ?? [204];
  response.writeHead(httpCode).end(body);
}

/**
 * Starts an HTTP server on loopback, behind a stand-in host that terminates
 * TLS. It calls handleRequest({url, headers, body}, response).
 */
export async function startWebhookServer(handleRequest, port = 0) {
  const server = createServer((request, response) => {
    const { url, headers } = request;
    let body = '';
    request.setEncoding('utf8');
    request.on('data', chunk => {
      body += chunk;
    });
    request.on('end', () => handleRequest({ url, headers, body }, response));
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  return {
    port: server.address().port,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
