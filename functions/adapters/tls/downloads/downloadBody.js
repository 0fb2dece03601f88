import http from 'node:http';
import https from 'node:https';
import { urlToHttpOptions } from 'node:url';

import pLimit from 'p-limit';

import {
  connectVerifiedTls,
  resolvePublicAddresses,
} from '../../network/index.js';
import { runWithConnection } from '../connection.js';
import { createDeadline } from '../deadline.js';
import { runDnsLookup } from '../dnsLookup.js';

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
 * Requests request.url with a GET, or a POST of request.getBody() with
 * request.headers. Returns the body's byteCount, and the value of
 * request.readBody(chunks), which takes an async iterator of Buffers. Rejects
 * for a private address, an HTTP error, more than request.maxByteCount bytes, or
 * after check.timeoutMs.
 */
export async function downloadBody(request, check) {
  const deadline = createDeadline(check.timeoutMs);
  const context = { ...check, deadline, hasPriority: true };
  let url = new URL(request.url);
  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const { body, location } = await requestUrl(url, request, context);
    if (body) {
      return body;
    }
    url = new URL(location, url);
  }
  throw new Error(`${request.url} redirects too often`);
}

/** Returns {body}, or {location} for a redirect. */
async function requestUrl(url, request, context) {
  const { network, deadline } = context;
  const { client, defaultPort } = TRANSPORTS_BY_PROTOCOL[url.protocol];
  const { hostname: host, port = defaultPort } = urlToHttpOptions(url);
  const [address] = await runDnsLookup(context, deadline, () =>
    resolvePublicAddresses(network, host),
  );
  if (!address) {
    throw new Error(`host ${host} gave no public address`);
  }

  async function handleSocket(socket) {
    const options = {
      method: request.getBody ? 'POST' : 'GET',
      headers: { 'user-agent': 'Certleaf', ...request.headers },
      defaultPort,
      createConnection: () =>
        client === https ? connectVerifiedTls(network, socket, host) : socket,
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
    return { body: await readBody(response, request, deadline) };
  }

  return runWithConnection(context, { address, port, host }, handleSocket);
}

async function readBody(response, request, deadline) {
  const { maxByteCount } = request;
  const declaredByteCount = Number(response.headers['content-length'] ?? 0);
  let byteCount = 0;
  let releaseLock = null;

  async function* readChunks() {
    for await (const chunk of response) {
      byteCount += chunk.length;
      if (Math.max(byteCount, declaredByteCount) > maxByteCount) {
        throw new Error(`body exceeds maxByteCount ${maxByteCount}`);
      }
      if (byteCount > LARGE_BODY_BYTE_COUNT && !releaseLock) {
        deadline.stop();
        releaseLock = await acquireLock();
        deadline.start();
      }
      yield chunk;
    }
  }

  try {
    return { value: await request.readBody(readChunks()), byteCount };
  } finally {
    releaseLock?.();
  }
}

/** Resolves to the function that lets the next large body be read. */
function acquireLock() {
  return new Promise(resolve => runExclusively(() => new Promise(resolve)));
}
