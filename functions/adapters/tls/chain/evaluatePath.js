import { hasWeakKey, hasWeakSignature } from '../certificates/algorithms.js';
import { createMalformedError } from '../certificates/decode.js';
import { isSelfSigned } from './issuers.js';

/**
 * Returns {items, firstToExpire} for certificates, leaf first. Each item is
 * {certificate, role, findings}, with the date and algorithm findings at nowMs
 * added to trustFindings[index].
 */
export function evaluatePath(certificates, trustFindings, check) {
  const { trustStore, nowMs } = check;
  const firstToExpire = certificates.reduce((earliest, certificate) =>
    certificate.notAfter < earliest.notAfter ? certificate : earliest,
  );

  const items = certificates.map((certificate, index) => {
    const isLeaf = index === 0;
    const isTrusted = trustStore.hasCertificate(certificate);
    const isAnchor = !isLeaf && (isTrusted || isSelfSigned(certificate));
    const findings = [
      ...(trustFindings[index] ?? []),
      ...getDateFindings(certificate, { isLeaf, firstToExpire, nowMs }),
    ];
    // No client verifies the signature on a root.
    if (!isTrusted && !isAnchor && hasWeakSignature(certificate)) {
      findings.push('weakSignature');
    }
    if (hasWeakKey(certificate)) {
      findings.push('weakKey');
    }
    const issuerRole = isAnchor ? 'anchor' : 'intermediate';
    return { certificate, role: isLeaf ? 'leaf' : issuerRole, findings };
  });
  return { items, firstToExpire };
}

function getDateFindings(certificate, { isLeaf, firstToExpire, nowMs }) {
  const { notBefore, notAfter } = certificate;
  if (Number.isNaN(notBefore) || Number.isNaN(notAfter)) {
    throw createMalformedError(new Error('notBefore or notAfter is no date'));
  }
  const findings = notBefore > nowMs ? ['notYetValid'] : [];
  if (notAfter < nowMs) {
    findings.push(isLeaf ? 'expired' : 'intermediateExpired');
  } else if (!isLeaf && certificate === firstToExpire) {
    findings.push('intermediateExpiresBeforeLeaf');
  }
  return findings;
}
