import { once } from 'node:events';
import https from 'node:https';

import { parseEndpoint } from '@certleaf/domain';
import pTimeout from 'p-timeout';

import {
  connectVerifiedTls,
  resolvePublicAddresses,
} from '../network/index.js';

const MAX_ADDRESS_COUNT = 3;
const MAX_RESPONSE_BYTE_COUNT = 16 * 1024;
const TIMEOUT_ERROR_NAMES = ['AbortError', 'TimeoutError'];

/** Returns the first MAX_RESPONSE_BYTE_COUNT bytes, also of a truncated body. */
function readBody(response) {
  return new Promise(resolve => {
    let body = Buffer.alloc(0);
    response.on('data', chunk => {
      body = Buffer.concat([body, chunk]);
      if (body.length >= MAX_RESPONSE_BYTE_COUNT) {
        response.destroy();
      }
    });
    response.on('close', () => {
      resolve(body.toString('utf8', 0, MAX_RESPONSE_BYTE_COUNT));
    });
  });
}

function toFailure(error, failureCause) {
  return {
    failureCause: TIMEOUT_ERROR_NAMES.includes(error.name)
      ? 'timeout'
      : failureCause,
    errorCode: error.code,
  };
}

/** An attempt has timeoutMs to resolve and connect, and timeoutMs to respond. */
export function createWebhookClient(network, timeoutMs) {
  /** Returns {addresses}, or {failureCause} if host has no public address. */
  async function resolveHost(host) {
    try {
      const addresses = await pTimeout(resolvePublicAddresses(network, host), {
        milliseconds: timeoutMs,
      });
      return addresses.length > 0
        ? { addresses: addresses.slice(0, MAX_ADDRESS_COUNT) }
        : { failureCause: 'notPublic' };
    } catch (error) {
      return toFailure(error, 'dns');
    }
  }

  /** Returns {socket} for the first address that accepts, or {failureCause}. */
  async function connectToAny(addresses, { host, port }, remainingMs) {
    const addressTimeoutMs = Math.max(
      0,
      Math.ceil(remainingMs / addresses.length),
    );
    let lastError;
    for (const address of addresses) {
      const socket = network.connectSocket({ address, port, host });
      const signal = AbortSignal.timeout(addressTimeoutMs);
      try {
        await once(socket, 'connect', { signal });
        return { socket };
      } catch (error) {
        socket.destroy();
        lastError = error;
      }
    }
    return toFailure(lastError, 'connection');
  }

  async function sendRequest(socket, host, { url, headers, body }) {
    const tlsSocket = connectVerifiedTls(network, socket, host);
    try {
      const response = await new Promise((resolve, reject) => {
        const options = {
          method: 'POST',
          headers: {
            'content-type': 'application/json; charset=utf-8',
            'user-agent': 'Certleaf',
            ...headers,
          },
          createConnection: () => tlsSocket,
          defaultPort: 443,
          signal: AbortSignal.timeout(timeoutMs),
        };
        https.request(url, options, resolve).on('error', reject).end(body);
      });
      return { httpCode: response.statusCode, body: await readBody(response) };
    } catch (error) {
      return toFailure(error, tlsSocket.authorized ? 'connection' : 'tls');
    } finally {
      tlsSocket.destroy();
    }
  }

  /**
   * Returns {httpCode, body}, or {failureCause} without a response. It connects
   * to an address that passed the guard, never to the name, and follows no
   * redirect.
   */
  async function postJson(request) {
    const { host, port } = parseEndpoint(new URL(request.url).origin);
    const connectDeadline = performance.now() + timeoutMs;
    const resolution = await resolveHost(host);
    if (resolution.failureCause) {
      return resolution;
    }
    const connection = await connectToAny(
      resolution.addresses,
      { host, port },
      connectDeadline - performance.now(),
    );
    if (connection.failureCause) {
      return connection;
    }
    return sendRequest(connection.socket, host, request);
  }

  return { resolveHost, postJson };
}
