import { MINUTE_MS } from '../time.js';
import { isNewFailure } from './attempts.js';

/** After this time a held failure counts, since a large provider can be down. */
export const FAILURE_HOLD_MS = 30 * MINUTE_MS;

const MIN_UNRELATED_FAILURE_COUNT = 20;

/**
 * Returns those of failures, each a {certificate, probeResult}, that a job of
 * probedCount endpoints does not record yet: although its self-test passes, the
 * checker is their likeliest cause.
 */
export function selectHeldFailures(failures, probedCount, nowMs) {
  const massFailureReason = findMassFailureReason(failures, probedCount);
  return failures.filter(({ certificate, probeResult }) => {
    const heldSince = certificate.checkState.failureHeldSince ?? nowMs;
    return (
      nowMs - heldSince < FAILURE_HOLD_MS &&
      (probeResult.failureReason === massFailureReason ||
        hasLostIpv6Route(certificate, probeResult))
    );
  });
}

/** Returns the failureReason with which most endpoints newly fail, if any. */
function findMassFailureReason(failures, probedCount) {
  const probeResults = failures
    .filter(isUnexpectedFailure)
    .map(({ probeResult }) => probeResult);
  const failureReasons = probeResults.map(({ failureReason }) => failureReason);
  return [...new Set(failureReasons)].find(failureReason => {
    const matchingResults = probeResults.filter(
      probeResult => probeResult.failureReason === failureReason,
    );
    return (
      matchingResults.length > probedCount / 2 &&
      countUnrelated(matchingResults) >= MIN_UNRELATED_FAILURE_COUNT
    );
  });
}

/**
 * Returns isNewFailure, except for a first check whose name is private or has no
 * record: an import often has many of those.
 */
function isUnexpectedFailure({ certificate, probeResult }) {
  const isUnknownName =
    certificate.lastCheckedAt === null &&
    probeResult.failureReason === 'dns' &&
    !probeResult.hasResolverFailed;
  return isNewFailure(certificate, probeResult) && !isUnknownName;
}

/** Counts the probeResults that share no address with an earlier one. */
function countUnrelated(probeResults) {
  const seenAddresses = new Set();
  let unrelatedCount = 0;
  for (const { handshakes } of probeResults) {
    if (!handshakes.some(({ address }) => seenAddresses.has(address))) {
      unrelatedCount += 1;
    }
    handshakes.forEach(({ address }) => seenAddresses.add(address));
  }
  return unrelatedCount;
}

function hasLostIpv6Route(certificate, { findings, uncheckedAddresses }) {
  return (
    findings.includes('ipv6Only') &&
    certificate.addresses.some(({ address }) =>
      uncheckedAddresses.includes(address),
    )
  );
}
