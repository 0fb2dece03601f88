import {
  getInvalidReason,
  isInvalidFinding,
  omitAcceptedFindings,
  sortFindings,
} from './findings.js';

// The attempt that progressed furthest says the most about the server.
const FAILURE_PRECEDENCE = ['handshake', 'timeout', 'connection'];

/** Returns the ProbeResult of a check that obtained no certificate. */
export function createFailureResult(failureReason, findings = []) {
  return {
    failureReason,
    findings,
    findingDetails: {},
    // One result per address and key type. servedLeaf is null in a failed one.
    handshakes: [],
    // The servedLeaf of the worst handshake.
    servedLeaf: null,
    // The handshake whose certificate expires first.
    firstToExpire: null,
    uncheckedAddresses: [],
    hasIpv6LookupFailed: false,
    // Whether a dns failure is an error or a timeout, as opposed to an answer.
    hasResolverFailed: false,
    // Whether every address was asked for a certificate of each key type.
    hasCheckedKeyTypes: false,
    // Whether a handshake for the other key type got no certificate and no alert.
    isKeyTypeUnanswered: false,
    // When the probe started, and whether add, checkNow or schedule started it.
    // The caller of the prober sets both.
    startedAt: 0,
    trigger: 'schedule',
  };
}

export function createFailedHandshake(address, failureReason, findings = []) {
  return { address, failureReason, findings, servedLeaf: null };
}

/** Returns the handshakes that obtained a certificate, worst first apart from acceptedFindings. */
export function listSuccessfulHandshakes(handshakes, acceptedFindings = []) {
  return handshakes
    .filter(({ servedLeaf }) => servedLeaf !== null)
    .sort((left, right) => compareSeverity(left, right, acceptedFindings));
}

/**
 * Returns the ProbeResult of a host from its handshakes. The check fails only
 * when none of them obtained a certificate.
 */
export function combineHandshakes(handshakes) {
  const successfulHandshakes = listSuccessfulHandshakes(handshakes);
  if (successfulHandshakes.length === 0) {
    const [{ failureReason, findings }] = [...handshakes].sort(compareFailures);
    return { ...createFailureResult(failureReason, findings), handshakes };
  }

  const findings = successfulHandshakes.flatMap(
    handshake => handshake.findings,
  );
  if (doAddressesDiffer(successfulHandshakes)) {
    findings.push('addressCertificateMismatch');
  }
  if (successfulHandshakes.length < handshakes.length) {
    findings.push('addressUnreachable');
  }
  return {
    ...createFailureResult(getInvalidReason(findings), sortFindings(findings)),
    // The worst handshake with a finding supplies its details.
    findingDetails: Object.assign(
      {},
      ...successfulHandshakes
        .map(({ findingDetails }) => findingDetails)
        .reverse(),
    ),
    handshakes,
    servedLeaf: successfulHandshakes[0].servedLeaf,
    firstToExpire: [...successfulHandshakes].sort(compareExpiry)[0],
  };
}

/** An RSA and an ECDSA leaf that one address serves together do not differ. */
function doAddressesDiffer(handshakes) {
  const leafCount = new Set(
    handshakes.map(({ servedLeaf }) => servedLeaf.sha256),
  ).size;
  const countLeaves = address =>
    handshakes.filter(other => other.address === address).length;
  return handshakes.every(({ address }) => countLeaves(address) < leafCount);
}

function compareFailures(left, right) {
  return (
    FAILURE_PRECEDENCE.indexOf(left.failureReason) -
    FAILURE_PRECEDENCE.indexOf(right.failureReason)
  );
}

const isExpired = ({ findings }) => findings.includes('expired');

/** An expired leaf precedes an intermediate that expired before it. */
function compareExpiry(left, right) {
  return (
    isExpired(right) - isExpired(left) ||
    left.expiresAt - right.expiresAt ||
    left.servedLeaf.notAfter - right.servedLeaf.notAfter ||
    left.servedLeaf.sha256.localeCompare(right.servedLeaf.sha256)
  );
}

function compareSeverity(left, right, acceptedFindings) {
  const isInvalid = ({ findings }) =>
    omitAcceptedFindings(findings, { acceptedFindings }).some(isInvalidFinding);
  return (
    isExpired(right) - isExpired(left) ||
    isInvalid(right) - isInvalid(left) ||
    compareExpiry(left, right) ||
    right.findings.length - left.findings.length
  );
}
