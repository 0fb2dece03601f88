import { constants } from 'node:crypto';
import { isIP } from 'node:net';
import tls from 'node:tls';

import { EndpointError } from './errors.js';

export const KEY_EXCHANGE_GROUPS =
  'X25519:P-256:P-384:P-521:X448:brainpoolP256r1:brainpoolP384r1:ffdhe2048:ffdhe3072:ffdhe4096';
export const LEGACY_TLS_VERSIONS = ['TLSv1', 'TLSv1.1'];

const NON_TLS_ERROR_PATTERN = /wrong version number|packet length too long/;

const OFFERS_BY_KEY_TYPE = {
  RSA: {
    ciphers: 'aRSA',
    sigalgs:
      'rsa_pss_rsae_sha256:rsa_pss_rsae_sha384:rsa_pss_rsae_sha512:rsa_pkcs1_sha256:rsa_pkcs1_sha384:rsa_pkcs1_sha512',
  },
  ECDSA: {
    ciphers: 'aECDSA',
    sigalgs:
      'ecdsa_secp256r1_sha256:ecdsa_secp384r1_sha384:ecdsa_secp521r1_sha512',
  },
};

/**
 * Returns getSecureContext(keyType), whose context offers only that key type,
 * or all for null. The contexts also accept obsolete servers, whose
 * certificates expire too, and must never carry application data.
 */
export function createProbeContexts(trustedRoots) {
  const contextByKeyType = new Map();

  function createContext({ ciphers = 'ALL', sigalgs } = {}) {
    return tls.createSecureContext({
      ca: trustedRoots.map(root => root.pem),
      ciphers: `${ciphers}:!aNULL:!eNULL:!PSK:!SRP:@SECLEVEL=0`,
      sigalgs,
      ecdhCurve: KEY_EXCHANGE_GROUPS,
      minVersion: 'TLSv1',
      secureOptions: constants.SSL_OP_LEGACY_SERVER_CONNECT,
    });
  }

  return function getSecureContext(keyType) {
    if (!contextByKeyType.has(keyType)) {
      contextByKeyType.set(keyType, createContext(OFFERS_BY_KEY_TYPE[keyType]));
    }
    return contextByKeyType.get(keyType);
  };
}

/**
 * Performs a TLS handshake on a connected socket. Resolves to inspection, the
 * value of inspectSession(tlsSocket, verifiedChain), and
 * clientRejection, which is or resolves to true when the server requires a
 * client certificate. verifiedChain is getPeerCertificate(true) when OpenSSL
 * verified the chain, and otherwise null.
 */
export function performHandshake(
  { socket, host, secureContext },
  inspectSession,
) {
  return new Promise((resolve, reject) => {
    let verifiedChain = null;
    let isSecure = false;
    const tlsSocket = tls.connect({
      socket,
      secureContext,
      servername: isIP(host) ? undefined : host,
      rejectUnauthorized: false,
      minDHSize: 512,
      // Node has already built this object; building it again is expensive.
      checkServerIdentity: (_host, peerCertificate) => {
        verifiedChain = peerCertificate;
      },
    });

    // After an error, the certificates are readable only synchronously.
    function resolveInspection(clientRejection) {
      try {
        const inspection = inspectSession(tlsSocket, verifiedChain);
        resolve({ inspection, clientRejection });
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

export function isAlert(error) {
  return /_ALERT_/.test(error?.code);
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
