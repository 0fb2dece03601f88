import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import { DAY_MS } from '@certleaf/domain';

import { createCrl } from './certificateRevocationList.js';
import { getDer } from './certificates.js';
import { createOcspResponse } from './certificateStatusResponse.js';

export const REPOSITORY_HOST = 'pki.example.com';
/** Every stand-in authority has revoked the certificate with this serial. */
export const REVOKED_SERIAL = '05dead5ea1ed0c0ffee0ddba11f00d42';

// An answer stays current however far the dev clock is advanced.
const ANSWER_VALIDITY_MS = 3650 * DAY_MS;

/** Returns the certificate options with the URLs of issuer. */
export function getRepositoryUrls({ sha256 }) {
  const baseUrl = `http://${REPOSITORY_HOST}/${sha256}`;
  return {
    crlUrls: [`${baseUrl}/crl`],
    ocspUrl: `${baseUrl}/ocsp`,
    issuerUrl: `${baseUrl}/certificate`,
  };
}

/** Returns the connection handler that serves the URLs of getRepositoryUrls. */
export function createRepositoryHandler(authorityBySha256, revokedAt) {
  const revocation = { revokedAt, reason: 'keyCompromise' };

  function buildResponse(authority, resourceName, requestBody) {
    const nextUpdate = Date.now() + ANSWER_VALIDITY_MS;
    switch (resourceName) {
      case 'crl':
        return createCrl({
          issuer: authority,
          entries: [{ serial: REVOKED_SERIAL, ...revocation }],
          nextUpdate,
        });
      case 'ocsp':
        return createOcspResponse(requestBody, {
          signer: authority,
          status: requestBody.includes(REVOKED_SERIAL, 'hex')
            ? 'revoked'
            : 'good',
          nextUpdate,
          ...revocation,
        });
      default:
        return getDer(authority);
    }
  }

  const server = http.createServer(async (request, response) => {
    const [, sha256, resourceName] = request.url.split('/');
    const authority = authorityBySha256.get(sha256);
    const requestBody = await buffer(request).catch(() => null);
    if (authority && requestBody) {
      response.end(buildResponse(authority, resourceName, requestBody));
    } else {
      response.writeHead(404).end();
    }
  });
  return socket => server.emit('connection', socket.resume());
}
