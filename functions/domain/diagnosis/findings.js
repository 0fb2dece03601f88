/** Findings that make a certificate invalid with the reason 'untrusted'. */
export const UNTRUSTED_FINDINGS = [
  'incompleteChain',
  'unknownRoot',
  'invalidSignature',
  'unauthorizedIssuer',
  'intermediateExpired',
  'notYetValid',
  'weakSignature',
  'wrongKeyUsage',
  'unknownCriticalExtension',
  'chainRejected',
];

/** Findings that leave the status unchanged. */
export const ADVICE_FINDINGS = [
  'intermediateExpiresBeforeLeaf',
  'addressCertificateMismatch',
  'addressUnreachable',
  'weakKey',
  'legacyTls',
  'clientCertificateRequired',
];

/** The failure reason that each of these findings explains. */
export const FAILURE_REASONS_BY_FINDING = {
  privateAddress: 'dns',
  ipv6Only: 'connection',
  nonTlsResponse: 'handshake',
  startTlsRefused: 'handshake',
  malformedCertificate: 'handshake',
};

/** Every finding, worst first. */
export const FINDINGS = [
  ...Object.keys(FAILURE_REASONS_BY_FINDING),
  'expired',
  'selfSigned',
  ...UNTRUSTED_FINDINGS,
  'hostnameMismatch',
  ...ADVICE_FINDINGS,
];

/** Returns the distinct findings, worst first and unknown ones last. */
export function sortFindings(findings) {
  const knownFindings = FINDINGS.filter(finding => findings.includes(finding));
  return [...new Set([...knownFindings, ...findings])];
}

/** Returns the failureReason of a served certificate with these findings. */
export function getInvalidReason(findings) {
  if (findings.includes('selfSigned')) {
    return 'selfSigned';
  }
  if (findings.some(finding => UNTRUSTED_FINDINGS.includes(finding))) {
    return 'untrusted';
  }
  return findings.includes('hostnameMismatch') ? 'hostnameMismatch' : 'none';
}
