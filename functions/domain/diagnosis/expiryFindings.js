/**
 * Returns the findings that notAfter gives one certificate of a path at nowMs.
 * isFirstToExpire tells whether it has the earliest notAfter on that path.
 */
export function getExpiryFindings(
  { notAfter, isLeaf, isFirstToExpire = false },
  nowMs,
) {
  if (notAfter < nowMs) {
    return [isLeaf ? 'expired' : 'intermediateExpired'];
  }
  return isFirstToExpire && !isLeaf ? ['intermediateExpiresBeforeLeaf'] : [];
}

/**
 * Returns the findings of an earlier check, updated for an expiry of
 * pathItem ({notAfter, isLeaf}) between that check and nowMs.
 */
export function updateExpiryFindings(findings, pathItem, nowMs) {
  const [finding] = getExpiryFindings(pathItem, nowMs);
  if (finding === undefined || findings.includes(finding)) {
    return findings;
  }
  const remainingFindings = findings.filter(
    code => pathItem.isLeaf || code !== 'intermediateExpiresBeforeLeaf',
  );
  return [finding, ...remainingFindings];
}
