import { getExpiryFindings } from '@certleaf/domain';

import { hasWeakKey, hasWeakSignature } from '../certificates/algorithms.js';
import { createMalformedError } from '../certificates/decode.js';
import { isSelfSigned } from './issuers.js';

/**
 * Returns {items, firstToExpire} for x509Certificates, leaf first. Each item is
 * {x509Certificate, role, findings, findingDetails}, with the date and algorithm
 * findings at nowMs added to trustFindings[index].
 */
export function evaluatePath(x509Certificates, trustFindings, check) {
  const { trustStore, nowMs } = check;
  const [leaf] = x509Certificates;
  const firstToExpire = x509Certificates.reduce((earliest, x509Certificate) =>
    x509Certificate.notAfter < earliest.notAfter ? x509Certificate : earliest,
  );

  const items = x509Certificates.map((x509Certificate, index) => {
    const isLeaf = index === 0;
    const isTrusted = trustStore.hasCertificate(x509Certificate);
    const isAnchor = !isLeaf && (isTrusted || isSelfSigned(x509Certificate));
    const findings = [
      ...(trustFindings[index] ?? []),
      ...getDateFindings(x509Certificate, { isLeaf, firstToExpire, nowMs }),
    ];
    if (leaf.notBefore > (x509Certificate.distrustAfter ?? Infinity)) {
      findings.push('distrustedRoot');
    }
    // No client verifies the signature on a root.
    if (!isTrusted && !isAnchor && hasWeakSignature(x509Certificate)) {
      findings.push('weakSignature');
    }
    if (hasWeakKey(x509Certificate)) {
      findings.push('weakKey');
    }
    const issuerRole = isAnchor ? 'anchor' : 'intermediate';
    return {
      x509Certificate,
      role: isLeaf ? 'leaf' : issuerRole,
      findings,
      findingDetails: getFindingDetails(x509Certificate, findings, isAnchor),
    };
  });
  return { items, firstToExpire };
}

function getDateFindings(x509Certificate, { isLeaf, firstToExpire, nowMs }) {
  const { notBefore, notAfter } = x509Certificate;
  if (Number.isNaN(notBefore) || Number.isNaN(notAfter)) {
    throw createMalformedError(new Error('notBefore or notAfter is no date'));
  }
  const isFirstToExpire = x509Certificate === firstToExpire;
  return [
    ...(notBefore > nowMs ? ['notYetValid'] : []),
    ...getExpiryFindings({ notAfter, isLeaf, isFirstToExpire }, nowMs),
  ];
}

/** Returns the values that the hints of findings name, by code. */
function getFindingDetails(
  { name, notAfter, distrustAfter },
  findings,
  isAnchor,
) {
  const detailsByCode = {
    distrustedRoot: { name, distrustAfter },
    intermediateExpired: { name },
    intermediateExpiresBeforeLeaf: { name, notAfter },
    unknownRoot: isAnchor && { missingIssuerNames: [], rootName: name },
  };
  return Object.fromEntries(
    findings
      .filter(code => detailsByCode[code])
      .map(code => [code, detailsByCode[code]]),
  );
}
