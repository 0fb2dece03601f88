import { readFields, readIssuerFields } from '../certificates/fields.js';

// getPeerX509Certificate() is the only way to list every served certificate,
// and Node leaks about 6 KB for each one after the leaf. These limits count the
// leaked certificates of a process, so it loses at most about 50 MB.
const DEFAULT_LEAK_LIMITS = { display: 3000, search: 8000 };
// More than any real chain needs after its leaf. Without this limit, one server
// could use up the others.
const MAX_ISSUER_BYTE_COUNT = 8 * 1024;
// Bounds the CPU time that one server can demand of a path search.
const MAX_CERTIFICATE_COUNT = 32;

/**
 * Returns the leaf and the issuers that Node links to it, without a leak. It
 * misses unrelated certificates and some that are served out of order.
 */
export function readLinkedCertificates({ tlsSocket, acceptedChain }) {
  const [leaf, ...issuers] = followIssuerLinks(
    acceptedChain ?? tlsSocket.getPeerCertificate(true),
  ).slice(0, MAX_CERTIFICATE_COUNT);
  return [readFields(leaf), ...issuers.map(readIssuerFields)];
}

export function createChainReader(leakLimits = DEFAULT_LEAK_LIMITS) {
  let leakedCount = 0;

  return {
    /**
     * Returns every served certificate, leaf first, or null past the limit for
     * purpose, 'display' or 'search'. It works once per session.
     */
    readServedCertificates(session, purpose) {
      if (leakedCount >= leakLimits[purpose] || isOversized(session)) {
        return null;
      }
      const nodeCertificates = followIssuerLinks(
        session.tlsSocket.getPeerX509Certificate(),
      );
      leakedCount += nodeCertificates.length - 1;
      const certificateByFingerprint = new Map(
        nodeCertificates.map(item => [item.fingerprint256, item]),
      );
      return [...certificateByFingerprint.values()]
        .slice(0, MAX_CERTIFICATE_COUNT)
        .filter(hasReadableKey)
        .map(nodeCertificate => readFields(nodeCertificate.toLegacyObject()));
    },
  };
}

function isOversized({ socket, tlsSocket }) {
  return (
    !tlsSocket.authorized &&
    socket.bytesRead - tlsSocket.getPeerCertificate().raw.length >
      MAX_ISSUER_BYTE_COUNT
  );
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
