import { X509Certificate } from 'node:crypto';

import { readFields } from '../certificates/fields.js';
import { namesIssuer } from './issuers.js';

/** Indexes trustedRoots, an array with one PEM certificate per element. */
export function createTrustStore(trustedRoots) {
  const roots = trustedRoots.map(pem =>
    readFields(new X509Certificate(pem).toLegacyObject()),
  );
  const fingerprints = new Set(roots.map(root => root.sha256));
  const rootsBySubject = new Map();
  for (const root of roots) {
    const subject = root.normalizedSubject;
    rootsBySubject.set(subject, [...(rootsBySubject.get(subject) ?? []), root]);
  }

  return {
    hasCertificate: x509Certificate => fingerprints.has(x509Certificate.sha256),

    findIssuers(x509Certificate) {
      const candidates = rootsBySubject.get(x509Certificate.normalizedIssuer);
      return (
        candidates?.filter(root => namesIssuer(x509Certificate, root)) ?? []
      );
    },
  };
}
