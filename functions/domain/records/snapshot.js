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
  // leaf, intermediate, anchor or unused.
  role: 'intermediate',
  // The subject's display name.
  name: '',
  // The issuer's display name.
  issuerName: '',
  // The findings that this certificate causes.
  findings: [],
};

/**
 * One distinct leaf that an endpoint has served, with its chain. A server that
 * sends the same leaf with another chain or cipher has a further snapshot.
 */
export const SNAPSHOT_DEFAULTS = {
  ...X509_DEFAULTS,
  // Derived from certificateId and sha256; see recordSnapshots.
  id: null,
  // The id of the certificate record.
  certificateId: null,
  // The first check that obtained the leaf.
  firstSeenAt: null,
  // The last check that changed this record.
  checkedAt: null,
  // The SHA-256 of each leaf that this one replaced; empty when it appeared
  // beside the others. null, in release 1.0.0, stands for the previous leaf.
  replacedSha256s: null,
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
  // The email addresses among its alternative names.
  emailSans: [],
  // The URIs among its alternative names.
  uriSans: [],
  // One CHAIN_ITEM_DEFAULTS entry per certificate of the path, leaf first.
  chain: [],
  // One such entry per served certificate that is not on the path.
  unusedCertificates: [],
  // As the certificate's field, for the findings of chain.
  findingDetails: {},
};

function readChainItem(item) {
  return { ...CHAIN_ITEM_DEFAULTS, ...item };
}

export function readSnapshot(storedSnapshot) {
  const snapshot = readRecord(SNAPSHOT_DEFAULTS, storedSnapshot);
  return {
    ...snapshot,
    chain: snapshot.chain.map(readChainItem),
    unusedCertificates: snapshot.unusedCertificates.map(readChainItem),
  };
}
