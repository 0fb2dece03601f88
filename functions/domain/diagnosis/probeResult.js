import { getInvalidReason, sortFindings } from './findings.js';

// The attempt that progressed furthest says the most about the server.
const FAILURE_PRECEDENCE = ['handshake', 'timeout', 'connection'];

/** Returns the result of a check, or of one address, with no certificate. */
export function createFailureResult(failureReason, findings = []) {
  return {
    failureReason,
    findings,
    addresses: [],
    served: null,
    expiresAt: null,
    expiringIntermediate: null,
  };
}

/**
 * Returns the ProbeResult of a host from one result per address. The worst
 * certificate decides; the check fails only when no address served one.
 */
export function combineAddressResults(results) {
  const addresses = results.map(result => ({
    address: result.address,
    failureReason: result.failureReason,
    findings: result.findings,
    sha256: result.served?.sha256 ?? null,
    notAfter: result.served?.notAfter ?? null,
  }));
  const reachable = results.filter(result => result.served !== null);
  if (reachable.length === 0) {
    const [{ failureReason, findings }] = [...results].sort(compareFailures);
    return { ...createFailureResult(failureReason, findings), addresses };
  }

  const [worst] = reachable.sort(compareCertificates);
  const findings = reachable.flatMap(result => result.findings);
  if (reachable.some(({ served }) => served.sha256 !== worst.served.sha256)) {
    findings.push('addressCertificateMismatch');
  }
  if (reachable.length < results.length) {
    findings.push('addressUnreachable');
  }
  return {
    failureReason: getInvalidReason(findings),
    findings: sortFindings(findings),
    addresses,
    served: worst.served,
    expiresAt: worst.expiresAt,
    expiringIntermediate: worst.expiringIntermediate,
  };
}

function compareFailures(left, right) {
  return (
    FAILURE_PRECEDENCE.indexOf(left.failureReason) -
    FAILURE_PRECEDENCE.indexOf(right.failureReason)
  );
}

function compareCertificates(left, right) {
  return (
    getSeverityRank(right) - getSeverityRank(left) ||
    left.expiresAt - right.expiresAt ||
    left.served.notAfter - right.served.notAfter ||
    right.findings.length - left.findings.length ||
    left.served.sha256.localeCompare(right.served.sha256)
  );
}

function getSeverityRank({ failureReason, findings }) {
  if (findings.includes('expired')) {
    return 2;
  }
  return failureReason === 'none' ? 0 : 1;
}
