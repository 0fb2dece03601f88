import {
  createPrivateKey,
  createPublicKey,
  generateKeyPairSync,
  randomBytes,
  sign,
  X509Certificate,
} from 'node:crypto';

import { DAY_MS } from '@certleaf/domain';
import * as rsa from '@peculiar/asn1-rsa';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as asn1X509 from '@peculiar/asn1-x509';

import { buildExtensions } from './certificateExtensions.js';

const ATTRIBUTE_OIDS = {
  C: '2.5.4.6',
  O: '2.5.4.10',
  OU: '2.5.4.11',
  CN: '2.5.4.3',
};

const SIGNATURE_OIDS = {
  ec: {
    sha1: '1.2.840.10045.4.1',
    sha256: '1.2.840.10045.4.3.2',
    sha384: '1.2.840.10045.4.3.3',
  },
  rsa: {
    md5: rsa.id_md5WithRSAEncryption,
    sha1: rsa.id_sha1WithRSAEncryption,
    sha256: rsa.id_sha256WithRSAEncryption,
    sha384: rsa.id_sha384WithRSAEncryption,
  },
};
const ED25519_OID = '1.3.101.112';
const PSS_SALT_LENGTH = 32;

/** Returns a certificate authority: a root, or an intermediate of issuer. */
export function createAuthority(options = {}) {
  return createCertificate({
    subject: { CN: `Test CA ${randomBytes(4).toString('hex')}` },
    notBefore: Date.now() - 3650 * DAY_MS,
    notAfter: Date.now() + (options.issuer ? 3650 : 7300) * DAY_MS,
    isAuthority: true,
    keyUsages: ['keyCertSign', 'cRLSign'],
    ...options,
  });
}

/** Returns a server certificate for sans, self-signed when issuer is absent. */
export function createLeaf(options) {
  return createCertificate({
    subject: { CN: options.sans[0] },
    notBefore: Date.now() - 10 * DAY_MS,
    notAfter: Date.now() + 80 * DAY_MS,
    isAuthority: false,
    extendedKeyUsages: ['serverAuth'],
    ...options,
  });
}

/**
 * subject maps attribute types to values, or is an array of [type, value]. key
 * holds the type and options of generateKeyPairSync, and keyPair reuses existing
 * keys. serial is hexadecimal. buildExtensions reads the other options.
 */
function createCertificate({
  subject,
  issuer,
  notBefore,
  notAfter,
  key = { type: 'ec', namedCurve: 'P-256' },
  keyPair = generateKeyPairSync(key.type, key),
  hash = 'sha256',
  serial = `05${randomBytes(15).toString('hex')}`,
  isSignatureForged = false,
  ...extensionOptions
}) {
  const spki = keyPair.publicKey.export({ type: 'spki', format: 'der' });
  const signer = issuer ?? { subject, keyPair, spki };
  const { privateKey } = signer.keyPair;
  const signatureAlgorithm = getSignatureAlgorithm(privateKey, hash);
  const tbsCertificate = new asn1X509.TBSCertificate({
    version: asn1X509.Version.v3,
    serialNumber: Uint8Array.from(Buffer.from(serial, 'hex')).buffer,
    signature: signatureAlgorithm,
    issuer: buildName(signer.subject),
    subject: buildName(subject),
    validity: new asn1X509.Validity({
      notBefore: truncateToSecond(notBefore),
      notAfter: truncateToSecond(notAfter),
    }),
    subjectPublicKeyInfo: AsnConvert.parse(spki, asn1X509.SubjectPublicKeyInfo),
    extensions: buildExtensions(spki, signer.spki, extensionOptions),
  });
  const signature = signBytes(
    isSignatureForged ? randomBytes(32) : AsnConvert.serialize(tbsCertificate),
    privateKey,
    hash,
  );
  const der = AsnConvert.serialize(
    new asn1X509.Certificate({
      tbsCertificate,
      signatureAlgorithm,
      signatureValue: Uint8Array.from(signature).buffer,
    }),
  );
  const x509Certificate = new X509Certificate(Buffer.from(der));
  return {
    subject,
    serial,
    keyPair,
    spki,
    pem: x509Certificate.toString(),
    keyPem: keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    sha256: x509Certificate.fingerprint256.replaceAll(':', '').toLowerCase(),
    notAfter: Date.parse(x509Certificate.validTo),
  };
}

/** Returns a result of createCertificate from its JSON, which has no keys. */
export function restoreCertificate(fields) {
  const publicKey = createPublicKey(fields.keyPem);
  return {
    ...fields,
    keyPair: { publicKey, privateKey: createPrivateKey(fields.keyPem) },
    spki: publicKey.export({ type: 'spki', format: 'der' }),
  };
}

export function getDer({ pem }) {
  return new X509Certificate(pem).raw;
}

export function signBytes(bytes, privateKey, hash) {
  return sign(
    privateKey.asymmetricKeyType === 'ed25519' ? null : hash,
    Buffer.from(bytes),
    {
      key: privateKey,
      saltLength: PSS_SALT_LENGTH,
    },
  );
}

export function truncateToSecond(timeMs) {
  return new Date(Math.floor(timeMs / 1000) * 1000);
}

export function buildName(subject) {
  const attributes = Array.isArray(subject) ? subject : Object.entries(subject);
  return new asn1X509.Name(
    attributes.map(
      ([type, utf8String]) =>
        new asn1X509.RelativeDistinguishedName([
          new asn1X509.AttributeTypeAndValue({
            type: ATTRIBUTE_OIDS[type],
            value: new asn1X509.AttributeValue({ utf8String }),
          }),
        ]),
    ),
  );
}

export function getSignatureAlgorithm({ asymmetricKeyType }, hash) {
  if (asymmetricKeyType === 'ed25519') {
    return new asn1X509.AlgorithmIdentifier({ algorithm: ED25519_OID });
  }
  if (asymmetricKeyType === 'rsa-pss') {
    const parameters = new rsa.RsaSaPssParams({
      hashAlgorithm: rsa.sha256,
      maskGenAlgorithm: new asn1X509.AlgorithmIdentifier({
        algorithm: rsa.id_mgf1,
        parameters: AsnConvert.serialize(rsa.sha256),
      }),
      saltLength: PSS_SALT_LENGTH,
    });
    return new asn1X509.AlgorithmIdentifier({
      algorithm: rsa.id_RSASSA_PSS,
      parameters: AsnConvert.serialize(parameters),
    });
  }
  return new asn1X509.AlgorithmIdentifier({
    algorithm: SIGNATURE_OIDS[asymmetricKeyType][hash],
    parameters: asymmetricKeyType === 'rsa' ? null : undefined,
  });
}

/** Returns the options of a server with one chain per key type, leaf first. */
export function getServerCredentials(...chains) {
  return {
    key: chains.map(([leaf]) => leaf.keyPem),
    cert: chains.map(chain => chain.map(({ pem }) => pem).join('')),
    // OpenSSL otherwise refuses to serve weak keys and signatures.
    ciphers: 'DEFAULT:@SECLEVEL=0',
  };
}
