import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import tls from 'node:tls';
import { urlToHttpOptions } from 'node:url';

import pLimit from 'p-limit';

import { resolvePublicAddresses } from '../../network/index.js';
import { runWithConnection } from '../connection.js';
import { createDeadline } from '../deadline.js';

export const LARGE_BODY_BYTE_COUNT = 1024 * 1024;

const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
const TRANSPORTS_BY_PROTOCOL = {
  'http:': { client: http, defaultPort: 80 },
  'https:': { client: https, defaultPort: 443 },
};

// Large bodies are read one at a time, which bounds the memory of a process.
const runExclusively = pLimit(1);

/**
 * Returns the body at request.url, after a GET, or a POST of request.getBody()
 * with request.headers. Rejects for a private address, an HTTP error, more than
 * request.maxByteCount bytes, or after timeoutMs.
 */
export async function downloadBody(network, request, timeoutMs) {
  const deadline = createDeadline(timeoutMs);
  try {
    let url = new URL(request.url);
    for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
      const { body, location } = await requestUrl(url, request, {
        network,
        deadline,
      });
      if (body) {
        return body;
      }
      url = new URL(location, url);
    }
    throw new Error(`${request.url} redirects too often`);
  } finally {
    deadline.stop();
  }
}

/** Returns {body}, or {location} for a redirect. */
async function requestUrl(url, request, { network, deadline }) {
  const { client, defaultPort } = TRANSPORTS_BY_PROTOCOL[url.protocol];
  const { hostname: host, port = defaultPort } = urlToHttpOptions(url);
  const addresses = await Promise.race([
    resolvePublicAddresses(network, host),
    deadline.promise,
  ]);
  if (!addresses?.length) {
    throw new Error(`host ${host} gave no public address`);
  }

  async function handleSocket(socket) {
    const options = {
      method: request.getBody ? 'POST' : 'GET',
      headers: { 'user-agent': 'Certleaf', ...request.headers },
      defaultPort,
      createConnection: () =>
        client === https ? startTls(socket, host, network) : socket,
    };
    const response = await new Promise((resolve, reject) => {
      client
        .request(url, options, resolve)
        .on('error', reject)
        .end(request.getBody?.());
    });
    const { statusCode, headers } = response;
    if (REDIRECT_STATUS_CODES.includes(statusCode) && headers.location) {
      return { location: headers.location };
    }
    if (statusCode !== 200) {
      throw new Error(`${url} answered with status ${statusCode}`);
    }
    return { body: await readBody(response, request.maxByteCount, deadline) };
  }

  const target = { address: addresses[0], port, host };
  return runWithConnection({ network, deadline }, target, handleSocket);
}

function startTls(socket, host, { secureContext }) {
  const servername = isIP(host) ? undefined : host;
  return tls.connect({ socket, host, servername, secureContext });
}

async function readBody(response, maxByteCount, deadline) {
  const declaredByteCount = Number(response.headers['content-length'] ?? 0);
  let body = Buffer.alloc(0);
  let byteCount = 0;

  // Collecting the chunks for Buffer.concat would hold a large body twice.
  function appendChunk(chunk) {
    const requiredByteCount = Math.max(
      byteCount + chunk.length,
      declaredByteCount,
    );
    if (requiredByteCount > maxByteCount) {
      throw new Error(`body exceeds maxByteCount ${maxByteCount}`);
    }
    if (requiredByteCount > body.length) {
      const largerBody = Buffer.alloc(
        Math.max(requiredByteCount, 2 * body.length),
      );
      body.copy(largerBody);
      body = largerBody;
    }
    byteCount += chunk.copy(body, byteCount);
  }

  /** Returns whether the body ended within pauseByteCount bytes. */
  async function readChunks(pauseByteCount) {
    for await (const chunk of response.iterator({ destroyOnReturn: false })) {
      appendChunk(chunk);
      if (byteCount > pauseByteCount) {
        return false;
      }
    }
    return true;
  }

  if (!(await readChunks(LARGE_BODY_BYTE_COUNT))) {
    deadline.stop();
    await runExclusively(() => {
      deadline.restart();
      return readChunks(Infinity);
    });
  }
  return body.subarray(0, byteCount);
}
