import { X509Certificate } from 'node:crypto';

import { readFields } from '../certificates/fields.js';
import { isSignedBy, namesIssuer } from './issuers.js';

/** Indexes trustedRoots, an array of {pem, distrustAfter}. */
export function createTrustStore(trustedRoots) {
  const roots = trustedRoots.map(({ pem, distrustAfter }) => ({
    ...readFields(new X509Certificate(pem).toLegacyObject()),
    distrustAfter,
  }));
  const fingerprints = new Set(roots.map(root => root.sha256));
  const rootsBySubject = new Map();
  for (const root of roots) {
    const subject = root.normalizedSubject;
    rootsBySubject.set(subject, [...(rootsBySubject.get(subject) ?? []), root]);
  }

  function findIssuers(x509Certificate) {
    const candidates = rootsBySubject.get(x509Certificate.normalizedIssuer);
    return candidates?.filter(root => namesIssuer(x509Certificate, root)) ?? [];
  }

  return {
    hasCertificate: x509Certificate => fingerprints.has(x509Certificate.sha256),

    /** Returns the roots that x509Certificate names as its issuer. */
    findIssuers,

    /** Returns a root that signed x509Certificate, or undefined. */
    findAnchor: x509Certificate =>
      findIssuers(x509Certificate).find(root =>
        isSignedBy(x509Certificate, root),
      ),
  };
}
