import { isIP } from 'node:net';

const MISSING_RECORD_CODES = ['ENODATA', 'ENOTFOUND'];

/** Turns the error of a DNS query without records into an empty array. */
export function handleMissingRecords(error) {
  if (!MISSING_RECORD_CODES.includes(error.code)) {
    throw error;
  }
  return [];
}

/**
 * Returns every address of host in family, 4 or 6, private ones included.
 * Rejects when the lookup fails.
 */
export async function resolveFamily({ resolver }, host, family) {
  if (isIP(host)) {
    return isIP(host) === family ? [host] : [];
  }
  const query =
    family === 4 ? resolver.resolve4(host) : resolver.resolve6(host);
  return query.catch(handleMissingRecords);
}

/** Returns the distinct addresses that pass the address guard, sorted. */
export function selectAllowedAddresses(network, addresses) {
  return [...new Set(addresses)]
    .filter(address => network.isAllowedAddress(address))
    .sort();
}

/**
 * Returns the allowed addresses of host, sorted: IPv4, or IPv6 when there is
 * no allowed IPv4 address. The array is empty when every address is private.
 * Rejects when host has no address or the lookup fails.
 */
export async function resolvePublicAddresses(network, host) {
  const ipv4Addresses = await resolveFamily(network, host, 4);
  const allowedAddresses = selectAllowedAddresses(network, ipv4Addresses);
  if (allowedAddresses.length > 0) {
    return allowedAddresses;
  }
  const ipv6Addresses = await resolveFamily(network, host, 6);
  if (ipv4Addresses.length === 0 && ipv6Addresses.length === 0) {
    throw Object.assign(new Error(`host ${host} has no A or AAAA record`), {
      code: 'ENOTFOUND',
    });
  }
  return selectAllowedAddresses(network, ipv6Addresses);
}
