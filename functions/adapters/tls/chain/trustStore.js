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
    hasCertificate: certificate => fingerprints.has(certificate.sha256),

    findIssuers(certificate) {
      const candidates = rootsBySubject.get(certificate.normalizedIssuer);
      return candidates?.filter(root => namesIssuer(certificate, root)) ?? [];
    },
  };
}
