import { createHash } from 'node:crypto';

import { id_RSASSA_PSS, RsaSaPssParams } from '@peculiar/asn1-rsa';

import {
  createCachedDecoder,
  getCryptoObjects,
  parseAsn1,
  parseCertificate,
} from './decode.js';

const KEY_TYPES = {
  rsa: { name: 'RSA' },
  'rsa-pss': { name: 'RSA-PSS' },
  dsa: { name: 'DSA' },
  ec: { name: 'ECDSA' },
  ed25519: { name: 'Ed25519', bits: 256 },
  ed448: { name: 'Ed448', bits: 456 },
};

const MIN_KEY_BITS = { RSA: 2048, 'RSA-PSS': 2048, DSA: 2048, ECDSA: 256 };

const SIGNATURE_NAMES_BY_OID = {
  '1.2.840.113549.1.1.2': 'RSA with MD2',
  '1.2.840.113549.1.1.3': 'RSA with MD4',
  '1.2.840.113549.1.1.4': 'RSA with MD5',
  '1.2.840.113549.1.1.5': 'RSA with SHA-1',
  '1.3.14.3.2.29': 'RSA with SHA-1',
  '1.2.840.113549.1.1.14': 'RSA with SHA-224',
  '1.2.840.113549.1.1.11': 'RSA with SHA-256',
  '1.2.840.113549.1.1.12': 'RSA with SHA-384',
  '1.2.840.113549.1.1.13': 'RSA with SHA-512',
  '1.2.840.10045.4.1': 'ECDSA with SHA-1',
  '1.2.840.10045.4.3.1': 'ECDSA with SHA-224',
  '1.2.840.10045.4.3.2': 'ECDSA with SHA-256',
  '1.2.840.10045.4.3.3': 'ECDSA with SHA-384',
  '1.2.840.10045.4.3.4': 'ECDSA with SHA-512',
  '1.2.840.10040.4.3': 'DSA with SHA-1',
  '2.16.840.1.101.3.4.3.2': 'DSA with SHA-256',
  '1.3.101.112': 'Ed25519',
  '1.3.101.113': 'Ed448',
  '2.16.840.1.101.3.4.3.17': 'ML-DSA-44',
  '2.16.840.1.101.3.4.3.18': 'ML-DSA-65',
  '2.16.840.1.101.3.4.3.19': 'ML-DSA-87',
};

const HASH_NAMES_BY_OID = {
  '1.2.840.113549.2.5': 'MD5',
  '1.3.14.3.2.26': 'SHA-1',
  '2.16.840.1.101.3.4.2.4': 'SHA-224',
  '2.16.840.1.101.3.4.2.1': 'SHA-256',
  '2.16.840.1.101.3.4.2.2': 'SHA-384',
  '2.16.840.1.101.3.4.2.3': 'SHA-512',
};

const decodeAlgorithms = createCachedDecoder(x509Certificate => {
  const { nodeCertificate, publicKey } = getCryptoObjects(x509Certificate);
  const { asymmetricKeyType = 'unknown', asymmetricKeyDetails } = publicKey;
  const keyType = KEY_TYPES[asymmetricKeyType];
  const { bits, nistCurve, asn1Curve } = nodeCertificate.toLegacyObject();
  return {
    keyAlgorithm: keyType?.name ?? asymmetricKeyType.toUpperCase(),
    keyCurve: nistCurve ?? asn1Curve ?? null,
    keyBits:
      keyType?.bits ?? asymmetricKeyDetails.modulusLength ?? bits ?? null,
    publicKeySha256: createHash('sha256')
      .update(publicKey.export({ type: 'spki', format: 'der' }))
      .digest('hex'),
    signatureAlgorithm: formatSignatureAlgorithm(
      parseCertificate(x509Certificate.der).signatureAlgorithm,
    ),
  };
});

/** Returns a name such as "RSA with SHA-256", or else the OID. */
export function formatSignatureAlgorithm({ algorithm, parameters }) {
  if (algorithm !== id_RSASSA_PSS) {
    return SIGNATURE_NAMES_BY_OID[algorithm] ?? algorithm;
  }
  const hashOid = parseAsn1(parameters, RsaSaPssParams).hashAlgorithm.algorithm;
  return `RSA-PSS with ${HASH_NAMES_BY_OID[hashOid] ?? hashOid}`;
}

/**
 * Returns {keyAlgorithm, keyCurve, keyBits, publicKeySha256,
 * signatureAlgorithm} of x509Certificate.
 */
export function getAlgorithms(x509Certificate) {
  return x509Certificate.knownLeaf ?? decodeAlgorithms(x509Certificate);
}

export function hasWeakKey(x509Certificate) {
  const { keyAlgorithm, keyBits } = getAlgorithms(x509Certificate);
  return keyBits < (MIN_KEY_BITS[keyAlgorithm] ?? 0);
}

export function hasWeakSignature(x509Certificate) {
  return / (MD\d|SHA-1)$/.test(
    getAlgorithms(x509Certificate).signatureAlgorithm,
  );
}
