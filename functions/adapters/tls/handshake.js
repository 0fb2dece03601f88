import { constants } from 'node:crypto';
import { isIP } from 'node:net';
import tls from 'node:tls';

import { EndpointError } from './errors.js';

export const KEY_EXCHANGE_GROUPS =
  'X25519:P-256:P-384:P-521:X448:brainpoolP256r1:brainpoolP384r1:ffdhe2048:ffdhe3072:ffdhe4096';
export const LEGACY_TLS_VERSIONS = ['TLSv1', 'TLSv1.1'];

const NON_TLS_ERROR_PATTERN = /wrong version number|packet length too long/;

/**
 * Returns a SecureContext that also accepts obsolete servers, whose
 * certificates expire too. It must never carry application data.
 */
export function createProbeContext(trustedRoots) {
  return tls.createSecureContext({
    ca: trustedRoots,
    ciphers: 'ALL:!aNULL:!PSK:!SRP:@SECLEVEL=0',
    ecdhCurve: KEY_EXCHANGE_GROUPS,
    minVersion: 'TLSv1',
    secureOptions: constants.SSL_OP_LEGACY_SERVER_CONNECT,
  });
}

/**
 * Performs a TLS handshake on a connected socket. Resolves to the result of
 * inspect({tlsSocket, acceptedChain}) and clientRejection, which is or resolves
 * to true when the server requires a client certificate. acceptedChain is
 * getPeerCertificate(true) when OpenSSL verified the chain, and otherwise null.
 */
export function performHandshake({ socket, host, secureContext }, inspect) {
  return new Promise((resolve, reject) => {
    let acceptedChain = null;
    let isSecure = false;
    const tlsSocket = tls.connect({
      socket,
      secureContext,
      servername: isIP(host) ? undefined : host,
      rejectUnauthorized: false,
      minDHSize: 512,
      // Node has already built this object; building it again is expensive.
      checkServerIdentity: (_host, peerCertificate) => {
        acceptedChain = peerCertificate;
      },
    });

    // After an error, the certificates are readable only synchronously.
    function resolveInspection(clientRejection) {
      try {
        const result = inspect({ tlsSocket, acceptedChain });
        resolve({ result, clientRejection });
      } catch (error) {
        reject(error);
      }
    }

    tlsSocket.once('secureConnect', () => {
      isSecure = true;
      resolveInspection(
        isClientVerdictPending(tlsSocket) && waitForRejection(tlsSocket),
      );
    });
    tlsSocket.on('error', error => {
      if (isSecure) {
        return;
      }
      if (isClientRejected(tlsSocket, error)) {
        resolveInspection(true);
      } else {
        reject(convertHandshakeError(error));
      }
    });
  });
}

// A client has shared signature algorithms only after a CertificateRequest.
function isClientCertificateRequested(tlsSocket) {
  return tlsSocket.getSharedSigalgs().length > 0;
}

function isAlert(error) {
  return /_ALERT_/.test(error.code);
}

/** Up to TLS 1.2, the server rejects the client's Finished message. */
function isClientRejected(tlsSocket, error) {
  if (!tlsSocket.getFinished()) {
    return false;
  }
  // Before TLS 1.2, a CertificateRequest lists no signature algorithms.
  return LEGACY_TLS_VERSIONS.includes(tlsSocket.getProtocol())
    ? isAlert(error)
    : isClientCertificateRequested(tlsSocket);
}

/** In TLS 1.3, the rejection follows the end of the client's handshake. */
function isClientVerdictPending(tlsSocket) {
  return (
    tlsSocket.getProtocol() === 'TLSv1.3' &&
    isClientCertificateRequested(tlsSocket)
  );
}

function waitForRejection(tlsSocket) {
  return new Promise(resolve => {
    tlsSocket.once('error', error => resolve(isAlert(error)));
    tlsSocket.once('close', () => resolve(false));
    tlsSocket.once('data', () => resolve(false));
    tlsSocket.end();
  });
}

function convertHandshakeError(error) {
  const isNonTls = NON_TLS_ERROR_PATTERN.test(error.message);
  return new EndpointError('handshake', {
    finding: isNonTls ? 'nonTlsResponse' : null,
    cause: error,
  });
}
