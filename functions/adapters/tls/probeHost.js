import { isIPv6 } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  combineHandshakes,
  createFailureResult,
  getTargetHost,
  LIMITS,
} from '@certleaf/domain';

import { resolveFamily, selectAllowedAddresses } from '../network/index.js';
import { createDeadline, waitWithTimeout } from './deadline.js';
import { runDnsLookup } from './dnsLookup.js';
import { createCancelledError } from './errors.js';
import { probeAddress } from './probeAddress.js';

// Some name servers answer A queries and drop AAAA queries.
const AAAA_TIMEOUT_RATIO = 0.2;

/**
 * Returns the ProbeResult of check.host from each public address of it, or of the
 * certificate's connectHost. Each address has the part of check.timeoutMs that
 * DNS has left.
 */
export async function probeHost(check) {
  if (check.isCancelled?.()) {
    throw createCancelledError();
  }
  if (check.isSecondAttempt) {
    await sleep(check.secondAttemptDelayMs);
  }
  const dnsDeadline = createDeadline(check.timeoutMs);
  const resolution = await runDnsLookup(check, dnsDeadline, () =>
    resolveHost(check),
  ).catch(() => null);
  if (resolution === null) {
    return { ...createFailureResult('dns'), hasResolverFailed: true };
  }
  const { ipv4Addresses, ipv6Addresses, hasIpv6LookupFailed } = resolution;
  if (ipv4Addresses.length + ipv6Addresses.length === 0) {
    return createFailureResult('dns');
  }
  const addresses = [ipv4Addresses, ipv6Addresses].flatMap(familyAddresses =>
    selectAllowedAddresses(check.network, familyAddresses).slice(
      0,
      LIMITS.maxAddressCount,
    ),
  );
  if (addresses.length === 0) {
    return createFailureResult('dns', ['privateAddress']);
  }

  const addressResults = await Promise.all(
    addresses.map(address =>
      probeAddress(address, {
        ...check,
        deadline: createDeadline(dnsDeadline.getRemainingMs()),
      }),
    ),
  );
  const handshakes = addressResults.flatMap(entry => entry.handshakes);
  const isKeyTypeUnanswered = addressResults.some(
    entry => entry.isKeyTypeUnanswered,
  );
  return {
    ...(handshakes.length > 0
      ? combineHandshakes(handshakes)
      : createFailureResult('connection', ['ipv6Only'])),
    uncheckedAddresses: addresses.filter(
      (_address, index) => addressResults[index].handshakes.length === 0,
    ),
    hasIpv6LookupFailed,
    hasCheckedKeyTypes: check.checksKeyTypes && !isKeyTypeUnanswered,
    isKeyTypeUnanswered,
  };
}

/** Rejects when the A query fails, or is empty and the AAAA query fails. */
async function resolveHost({ network, certificate, timeoutMs }) {
  const host = getTargetHost(certificate);
  const ipv6Query = resolveFamily(network, host, 6);
  const optionalIpv6Query = ipv6Query.catch(() => null);
  const ipv4Addresses = await resolveFamily(network, host, 4);
  const ipv6Addresses = await (ipv4Addresses.length > 0
    ? waitWithTimeout(optionalIpv6Query, timeoutMs * AAAA_TIMEOUT_RATIO)
    : ipv6Query);
  return {
    ipv4Addresses,
    ipv6Addresses: ipv6Addresses ?? getPreviousIpv6Addresses(certificate),
    hasIpv6LookupFailed: ipv6Addresses === null,
  };
}

/**
 * One failed AAAA query must not make a faulty server look fixed. After two in
 * a row, the addresses may no longer belong to the host.
 */
function getPreviousIpv6Addresses({ addresses, hasIpv6LookupFailed }) {
  return hasIpv6LookupFailed
    ? []
    : addresses.map(entry => entry.address).filter(isIPv6);
}
