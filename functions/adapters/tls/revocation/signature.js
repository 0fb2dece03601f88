import { constants, createVerify, verify } from 'node:crypto';

import { formatSignatureAlgorithm } from '../certificates/algorithms.js';

/**
 * Returns {update(bytes), verify(publicKey, signature)}, which checks one
 * signature. algorithm is an AlgorithmIdentifier of @peculiar/asn1-x509.
 */
export function createVerifier(algorithm) {
  const algorithmName = formatSignatureAlgorithm(algorithm);
  if (algorithmName.startsWith('Ed')) {
    return createEdDsaVerifier();
  }
  const [hashName] = /SHA-\d+$/.exec(algorithmName) ?? [algorithmName];
  const verifier = createVerify(hashName.replace('-', ''));
  const padding = algorithmName.startsWith('RSA-PSS')
    ? constants.RSA_PKCS1_PSS_PADDING
    : undefined;
  return {
    update: bytes => verifier.update(bytes),
    verify: (key, signature) => verifier.verify({ key, padding }, signature),
  };
}

/** EdDSA, which no public authority uses, needs the whole message at once. */
function createEdDsaVerifier() {
  const parts = [];
  return {
    update: bytes => parts.push(bytes),
    verify: (key, signature) =>
      verify(null, Buffer.concat(parts), key, signature),
  };
}
