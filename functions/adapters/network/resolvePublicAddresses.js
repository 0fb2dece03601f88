import { isIP } from 'node:net';

/**
 * Returns the allowed addresses of host, sorted: IPv4, or IPv6 when there is
 * no allowed IPv4 address. The array is empty when every address is private.
 * Rejects with the resolver's error when host has no address.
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
      code: 'ENODATA',
    });
  }
  return selectAllowed(ipv6Addresses);
}

function handleMissingRecords(error) {
  if (error.code !== 'ENODATA') {
    throw error;
  }
  return [];
}
