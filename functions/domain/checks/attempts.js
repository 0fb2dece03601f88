import {
  combineHandshakes,
  listSuccessfulHandshakes,
} from '../diagnosis/index.js';
import { listDistinct } from '../listDistinct.js';
import { hasSecondKeyType } from '../monitoring/index.js';

function listByAddress(entries, address) {
  return entries.filter(entry => entry.address === address);
}

/** Returns whether DNS or any address failed in probeResult. */
export function hasAnyFailure({ servedLeaf, handshakes }) {
  return (
    servedLeaf === null || handshakes.some(entry => entry.servedLeaf === null)
  );
}

/** Returns whether probeResult fails, and the last check did not in that way. */
export function isNewFailure(certificate, { servedLeaf, failureReason }) {
  return servedLeaf === null && failureReason !== certificate.failureReason;
}

/** Returns whether an address that served two certificates now serves one. */
export function hasLostKeyType(certificate, { handshakes }) {
  return handshakes.some(
    ({ address, servedLeaf }) =>
      servedLeaf !== null &&
      listByAddress(handshakes, address).length === 1 &&
      hasSecondKeyType(certificate, address),
  );
}

function hasNewAddressFailure(certificate, { handshakes }) {
  return handshakes.some(
    ({ address, servedLeaf }) =>
      servedLeaf === null &&
      listByAddress(certificate.addresses, address)[0]?.sha256 !== null,
  );
}

/** Returns whether a job probes certificate again before it records probeResult. */
export function needsSecondAttempt(certificate, probeResult) {
  if (probeResult.servedLeaf === null) {
    return isNewFailure(certificate, probeResult);
  }
  return (
    hasNewAddressFailure(certificate, probeResult) ||
    hasLostKeyType(certificate, probeResult) ||
    (certificate.lastCheckedAt === null && probeResult.isKeyTypeUnanswered)
  );
}

/** Returns one ProbeResult, with the better attempt on each address. */
export function mergeAttempts(firstResult, secondResult) {
  if (firstResult.servedLeaf === null) {
    return secondResult;
  }
  if (secondResult.servedLeaf === null) {
    return firstResult;
  }
  // The second DNS answer can lack an address on which the first found a fault.
  const addresses = listDistinct(
    [
      ...secondResult.handshakes,
      ...listSuccessfulHandshakes(firstResult.handshakes),
    ],
    'address',
  );
  const countServed = handshakes => listSuccessfulHandshakes(handshakes).length;
  const handshakes = addresses.flatMap(address => {
    const firstHandshakes = listByAddress(firstResult.handshakes, address);
    const secondHandshakes = listByAddress(secondResult.handshakes, address);
    return countServed(firstHandshakes) > countServed(secondHandshakes)
      ? firstHandshakes
      : secondHandshakes;
  });
  const { failureReason, findings, findingDetails, servedLeaf, firstToExpire } =
    combineHandshakes(handshakes);
  return {
    ...secondResult,
    failureReason,
    findings,
    findingDetails,
    handshakes,
    servedLeaf,
    firstToExpire,
    uncheckedAddresses: secondResult.uncheckedAddresses.filter(
      address => !addresses.includes(address),
    ),
  };
}
