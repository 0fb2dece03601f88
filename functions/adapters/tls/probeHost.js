import { isIPv6 } from 'node:net';

import {
  combineHandshakes,
  createFailureResult,
  LIMITS,
  SECOND_MS,
} from '@certleaf/domain';

import { resolveFamily, selectAllowedAddresses } from '../network/index.js';
import { waitWithTimeout } from './deadline.js';
import { probeAddress } from './probeAddress.js';

// Some name servers answer A queries and drop AAAA queries.
const AAAA_GRACE_PERIOD_MS = 2 * SECOND_MS;

/** Returns the ProbeResult of check.host from each of its public addresses. */
export async function probeHost(check) {
  const resolution = await resolveHost(check);
  if (resolution === null) {
    return createFailureResult('dns');
  }
  const { ipv4Addresses, ipv6Addresses, hasIpv6LookupFailed } = resolution;
  const addresses = [ipv4Addresses, ipv6Addresses].flatMap(familyAddresses =>
    selectAllowedAddresses(check.network, familyAddresses).slice(
      0,
      LIMITS.maxAddressCount,
    ),
  );
  if (addresses.length === 0) {
    return createFailureResult('dns', ['privateAddress']);
  }

  const handshakeLists = await Promise.all(
    addresses.map(address => probeAddress(address, check)),
  );
  const handshakes = handshakeLists.flat();
  return {
    ...(handshakes.length > 0
      ? combineHandshakes(handshakes)
      : createFailureResult('connection', ['ipv6Only'])),
    uncheckedAddresses: addresses.filter(
      (_address, index) => handshakeLists[index].length === 0,
    ),
    hasIpv6LookupFailed,
    hasCheckedKeyTypes: check.checksKeyTypes,
  };
}

/** Returns null when the A query fails or neither query gives an address. */
async function resolveHost({ network, host, certificate, deadline }) {
  const [ipv4Query, ipv6Query] = [4, 6].map(family =>
    Promise.race([
      resolveFamily(network, host, family).catch(() => null),
      deadline.promise,
    ]),
  );
  const ipv4Addresses = await ipv4Query;
  if (ipv4Addresses === null) {
    return null;
  }
  const hasIpv4 = ipv4Addresses.length > 0;
  const ipv6Addresses = await (hasIpv4
    ? waitWithTimeout(ipv6Query, AAAA_GRACE_PERIOD_MS)
    : ipv6Query);
  if (!hasIpv4 && !ipv6Addresses?.length) {
    return null;
  }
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
