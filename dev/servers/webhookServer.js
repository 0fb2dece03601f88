import { text as readText } from 'node:stream/consumers';

import { startHttpServer } from './loopbackServer.js';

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
export function startWebhookServer(handleRequest, port) {
  return startHttpServer((request, response) => {
    const { url, headers } = request;
    readText(request).then(
      body => handleRequest({ url, headers, body }, response),
      error => response.destroy(error),
    );
  }, port);
}
