import { readFields, readIssuerFields } from '../certificates/fields.js';

// getPeerX509Certificate() is the only way to list every served certificate, and
// Node leaks each one after the leaf: about 5 KB and twice its size.
const LEAK_OVERHEAD_BYTE_COUNT = 5 * 1024;
const MAX_LEAKED_BYTE_COUNT = 24 * 1024 * 1024;
// Bounds the CPU time that one server can demand of a path search.
const MAX_CERTIFICATE_COUNT = 32;

/**
 * Returns the leaf and the issuers that Node links to it, without a leak. It
 * misses unrelated certificates and some that are served out of order.
 */
export function readLinkedCertificates(peerCertificate) {
  const [leaf, ...issuers] = followIssuerLinks(peerCertificate).slice(
    0,
    MAX_CERTIFICATE_COUNT,
  );
  return [readFields(leaf), ...issuers.map(readIssuerFields)];
}

/**
 * Returns readServedCertificates(tlsSocket), which works once per socket. It
 * gives every served certificate, leaf first, or null once its calls have leaked
 * maxLeakedByteCount.
 */
export function createChainReader(maxLeakedByteCount = MAX_LEAKED_BYTE_COUNT) {
  let leakedByteCount = 0;

  return function readServedCertificates(tlsSocket) {
    if (leakedByteCount >= maxLeakedByteCount) {
      return null;
    }
    const nodeCertificates = followIssuerLinks(
      tlsSocket.getPeerX509Certificate(),
    );
    for (const { raw } of nodeCertificates.slice(1)) {
      leakedByteCount += LEAK_OVERHEAD_BYTE_COUNT + 2 * raw.length;
    }
    const certificateByFingerprint = new Map(
      nodeCertificates.map(item => [item.fingerprint256, item]),
    );
    return [...certificateByFingerprint.values()]
      .slice(0, MAX_CERTIFICATE_COUNT)
      .filter(hasReadableKey)
      .map(nodeCertificate => readFields(nodeCertificate.toLegacyObject()));
  };
}

// On Node 24, toLegacyObject() crashes the process when the key is unreadable.
// Such a certificate can be neither the leaf nor an issuer.
export function hasReadableKey(nodeCertificate) {
  try {
    return Boolean(nodeCertificate.publicKey);
  } catch {
    return false;
  }
}

/** Follows issuerCertificate, which in a root refers to the root itself. */
function followIssuerLinks(leaf) {
  const chain = [];
  let link = leaf;
  while (link && !chain.includes(link)) {
    chain.push(link);
    link = link.issuerCertificate;
  }
  return chain;
}
