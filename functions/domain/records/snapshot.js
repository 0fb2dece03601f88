import { readRecord } from './record.js';

/** The fields of any X.509 certificate. */
const X509_DEFAULTS = {
  // The subject's distinguished name.
  subject: '',
  // The issuer's distinguished name.
  issuer: '',
  // The start of the validity period.
  notBefore: null,
  // The end of the validity period.
  notAfter: null,
  // The serial number in hex.
  serial: '',
  // The SHA-256 fingerprint in lowercase hex.
  sha256: null,
  // The key's algorithm, such as RSA or ECDSA.
  keyAlgorithm: null,
  // The curve of an ECDSA key.
  keyCurve: null,
  // The key's length in bits.
  keyBits: null,
  // The algorithm of the issuer's signature.
  signatureAlgorithm: null,
};

const CHAIN_ITEM_DEFAULTS = {
  ...X509_DEFAULTS,
  // leaf, intermediate or anchor.
  role: 'intermediate',
  // The subject's display name.
  name: '',
  // The issuer's display name.
  issuerName: '',
  // The findings that this certificate causes.
  findings: [],
};

/** One distinct leaf that an endpoint has served, with its chain. */
export const SNAPSHOT_DEFAULTS = {
  ...X509_DEFAULTS,
  // Derived from certificateId and sha256.
  id: null,
  // The id of the certificate record.
  certificateId: null,
  // The first check that obtained the leaf.
  firstSeenAt: null,
  // The last check that changed this record.
  checkedAt: null,
  // The subject's common name.
  subjectCN: null,
  // The issuer's common name.
  issuerCN: null,
  // The issuer's organization.
  issuerOrganization: null,
  // The SHA-256 of the leaf's SubjectPublicKeyInfo.
  publicKeySha256: null,
  // The negotiated protocol, such as TLSv1.3.
  tlsVersion: null,
  // The negotiated cipher suite.
  cipher: null,
  // The leaf's DNS names and IP addresses.
  sans: [],
  // One CHAIN_ITEM_DEFAULTS entry per certificate of the path, leaf first.
  chain: [],
};

export function readSnapshot(storedSnapshot) {
  const snapshot = readRecord(SNAPSHOT_DEFAULTS, storedSnapshot);
  return {
    ...snapshot,
    chain: snapshot.chain.map(item => ({ ...CHAIN_ITEM_DEFAULTS, ...item })),
  };
}
