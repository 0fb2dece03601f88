import { X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { LRUCache } from 'lru-cache';

import { EndpointError } from '../errors.js';

const MAX_CACHED_CERTIFICATE_COUNT = 500;
// OpenSSL limits a chain to 100 KB, and an ASN.1 node takes at least 2 bytes.
const PARSE_OPTIONS = {
  berOptions: { maxNodes: 50 * 1024, parseEmbedded: false },
};

export function parseAsn1(der, schema) {
  return AsnConvert.parse(der, schema, PARSE_OPTIONS);
}

export function parseCertificate(der) {
  return parseAsn1(der, Certificate);
}

/**
 * Returns a function from a certificate to decode(certificate), cached by
 * sha256. An exception in decode becomes the finding malformedCertificate.
 */
export function createCachedDecoder(decode) {
  const cache = new LRUCache({ max: MAX_CACHED_CERTIFICATE_COUNT });
  return x509Certificate => {
    if (!cache.has(x509Certificate.sha256)) {
      try {
        cache.set(x509Certificate.sha256, decode(x509Certificate));
      } catch (cause) {
        throw createMalformedError(cause);
      }
    }
    return cache.get(x509Certificate.sha256);
  };
}

export function createMalformedError(cause) {
  return new EndpointError('handshake', {
    finding: 'malformedCertificate',
    cause,
  });
}

export const getCryptoObjects = createCachedDecoder(({ der }) => {
  const nodeCertificate = new X509Certificate(der);
  return { nodeCertificate, publicKey: nodeCertificate.publicKey };
});
