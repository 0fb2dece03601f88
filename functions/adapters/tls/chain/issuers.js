import { LRUCache } from 'lru-cache';

import { getCryptoObjects } from '../certificates/decode.js';
import { getExtensions } from '../certificates/extensions.js';

const signatureResults = new LRUCache({ max: 1000 });

/** Returns whether certificate names issuer, by subject and key identifier. */
export function namesIssuer(certificate, issuer) {
  if (certificate.normalizedIssuer !== issuer.normalizedSubject) {
    return false;
  }
  const { authorityKeyId } = getExtensions(certificate);
  const { subjectKeyId } = getExtensions(issuer);
  return !authorityKeyId || !subjectKeyId || authorityKeyId === subjectKeyId;
}

export function isSignedBy(certificate, issuer) {
  const key = certificate.sha256 + issuer.sha256;
  if (!signatureResults.has(key)) {
    const { x509 } = getCryptoObjects(certificate);
    signatureResults.set(key, x509.verify(getCryptoObjects(issuer).publicKey));
  }
  return signatureResults.get(key);
}

export function isSelfIssued(certificate) {
  return certificate.normalizedSubject === certificate.normalizedIssuer;
}

export function isSelfSigned(certificate) {
  return isSelfIssued(certificate) && isSignedBy(certificate, certificate);
}
