import { constants, verify } from 'node:crypto';

import { formatSignatureAlgorithm } from '../certificates/algorithms.js';

/**
 * Returns whether publicKey made signature over signedBytes. algorithm is an
 * AlgorithmIdentifier of @peculiar/asn1-x509.
 */
export function isSignatureValid(
  { signedBytes, algorithm, signature },
  publicKey,
) {
  const algorithmName = formatSignatureAlgorithm(algorithm);
  const hashName = /SHA-\d+$/.exec(algorithmName)?.[0].replace('-', '') ?? null;
  const padding = algorithmName.startsWith('RSA-PSS')
    ? constants.RSA_PKCS1_PSS_PADDING
    : undefined;
  return verify(hashName, signedBytes, { key: publicKey, padding }, signature);
}
