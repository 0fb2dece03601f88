import { LRUCache } from 'lru-cache';

import { getCryptoObjects } from '../certificates/decode.js';
import { getExtensions } from '../certificates/extensions.js';

const signatureResults = new LRUCache({ max: 1000 });

/** Returns whether certificate names issuer, by subject and key identifier. */
export function namesIssuer(x509Certificate, issuer) {
  if (x509Certificate.normalizedIssuer !== issuer.normalizedSubject) {
    return false;
  }
  const { authorityKeyId } = getExtensions(x509Certificate);
  const { subjectKeyId } = getExtensions(issuer);
  return !authorityKeyId || !subjectKeyId || authorityKeyId === subjectKeyId;
}

export function isSignedBy(x509Certificate, issuer) {
  const key = x509Certificate.sha256 + issuer.sha256;
  if (!signatureResults.has(key)) {
    const { nodeCertificate } = getCryptoObjects(x509Certificate);
    signatureResults.set(
      key,
      nodeCertificate.verify(getCryptoObjects(issuer).publicKey),
    );
  }
  return signatureResults.get(key);
}

export function isSelfIssued(x509Certificate) {
  return x509Certificate.normalizedSubject === x509Certificate.normalizedIssuer;
}

export function isSelfSigned(x509Certificate) {
  return (
    isSelfIssued(x509Certificate) &&
    isSignedBy(x509Certificate, x509Certificate)
  );
}
