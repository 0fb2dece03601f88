const UNTRUSTED = { status: 'invalid', failureReason: 'untrusted' };
const ADVICE = { status: null, failureReason: 'none' };

/**
 * Every finding, worst first, with the status and the failureReason that it
 * leads to. Advice leaves the status unchanged.
 */
const EFFECT_BY_FINDING = {
  privateAddress: { status: 'error', failureReason: 'dns' },
  ipv6Only: { status: 'error', failureReason: 'connection' },
  nonTlsResponse: { status: 'error', failureReason: 'handshake' },
  startTlsRefused: { status: 'error', failureReason: 'handshake' },
  malformedCertificate: { status: 'error', failureReason: 'handshake' },
  expired: { status: 'expired', failureReason: 'none' },
  selfSigned: { status: 'invalid', failureReason: 'selfSigned' },
  revoked: UNTRUSTED,
  distrustedRoot: UNTRUSTED,
  incompleteChain: UNTRUSTED,
  unknownRoot: UNTRUSTED,
  invalidSignature: UNTRUSTED,
  unauthorizedIssuer: UNTRUSTED,
  intermediateExpired: UNTRUSTED,
  notYetValid: UNTRUSTED,
  weakSignature: UNTRUSTED,
  wrongKeyUsage: UNTRUSTED,
  unknownCriticalExtension: UNTRUSTED,
  chainRejected: UNTRUSTED,
  hostnameMismatch: { status: 'invalid', failureReason: 'hostnameMismatch' },
  caaForbidsIssuer: ADVICE,
  intermediateExpiresBeforeLeaf: ADVICE,
  addressCertificateMismatch: ADVICE,
  addressUnreachable: ADVICE,
  weakKey: ADVICE,
  legacyTls: ADVICE,
  clientCertificateRequired: ADVICE,
};

export const FINDINGS = Object.keys(EFFECT_BY_FINDING);

/** Returns {status, failureReason}, or undefined when code is no finding. */
export function getFindingEffect(code) {
  return EFFECT_BY_FINDING[code];
}

export function isAdviceFinding(code) {
  return EFFECT_BY_FINDING[code] === ADVICE;
}

/** The findings that acceptedFindings can hold. */
export const ACCEPTABLE_FINDINGS = [
  'selfSigned',
  'unknownRoot',
  'incompleteChain',
  'hostnameMismatch',
  ...FINDINGS.filter(isAdviceFinding),
];

export function omitAcceptedFindings(findings, { acceptedFindings }) {
  return findings.filter(code => !acceptedFindings.includes(code));
}

/** Returns whether code makes a certificate invalid. */
export function isInvalidFinding(code) {
  return EFFECT_BY_FINDING[code]?.status === 'invalid';
}

/** Returns whether code makes a certificate expired or invalid. */
export function isFaultFinding(code) {
  return code === 'expired' || isInvalidFinding(code);
}

/** Returns whether failureReason is none, or follows from one of findings. */
export function isReasonExplained({ failureReason, findings }) {
  return (
    failureReason === 'none' ||
    findings.some(
      code => EFFECT_BY_FINDING[code]?.failureReason === failureReason,
    )
  );
}

/** Returns whether code says that a path ends before a trusted root. */
export function isMissingIssuerFinding(code) {
  return code === 'incompleteChain' || code === 'unknownRoot';
}

/** Returns the distinct findings, worst first and unknown ones last. */
export function sortFindings(findings) {
  const knownFindings = FINDINGS.filter(finding => findings.includes(finding));
  return [...new Set([...knownFindings, ...findings])];
}

/** Returns the failureReason of a served certificate with these findings. */
export function getInvalidReason(findings) {
  const [worstFinding] = sortFindings(findings.filter(isInvalidFinding));
  return getFindingEffect(worstFinding)?.failureReason ?? 'none';
}
