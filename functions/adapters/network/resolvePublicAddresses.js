import { isIP } from 'node:net';

const MISSING_RECORD_CODES = ['ENODATA', 'ENOTFOUND'];

/**
 * Returns the allowed addresses of host, sorted: IPv4, or IPv6 when there is
 * no allowed IPv4 address. The array is empty when every address is private.
 * Rejects when host has no address or the lookup fails.
 */
export async function resolvePublicAddresses(network, host) {
  const selectAllowed = addresses =>
    [...new Set(addresses)]
      .filter(address => network.isAllowedAddress(address))
      .sort();

  if (isIP(host)) {
    return selectAllowed([host]);
  }
  const ipv4Addresses = await network.resolver
    .resolve4(host)
    .catch(handleMissingRecords);
  const allowedAddresses = selectAllowed(ipv4Addresses);
  if (allowedAddresses.length > 0) {
    return allowedAddresses;
  }
  const ipv6Addresses = await network.resolver
    .resolve6(host)
    .catch(handleMissingRecords);
  if (ipv4Addresses.length === 0 && ipv6Addresses.length === 0) {
    throw Object.assign(new Error(`host ${host} has no A or AAAA record`), {
      code: 'ENOTFOUND',
    });
  }
  return selectAllowed(ipv6Addresses);
}

function handleMissingRecords(error) {
  if (!MISSING_RECORD_CODES.includes(error.code)) {
    throw error;
  }
  return [];
}
