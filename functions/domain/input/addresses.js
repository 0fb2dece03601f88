import ipaddr from 'ipaddr.js';

const GLOBAL_IPV6_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');
const DOTTED_DECIMAL_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;

export function isIpv6Address(host) {
  return ipaddr.IPv6.isValid(host);
}

/** Returns whether host is a dotted-decimal IPv4 or unbracketed IPv6 address. */
export function isIpAddress(host) {
  return DOTTED_DECIMAL_PATTERN.test(host)
    ? ipaddr.IPv4.isValidFourPartDecimal(host)
    : isIpv6Address(host);
}

/**
 * Returns whether ip is a globally routable unicast address. An IPv6 address
 * that embeds an IPv4 address (mapped, NAT64, 6to4, Teredo) is not.
 */
export function isPublicAddress(ip) {
  if (!isIpAddress(ip)) {
    return false;
  }
  const address = ipaddr.parse(ip);
  return (
    address.range() === 'unicast' &&
    (address.kind() === 'ipv4' || address.match(GLOBAL_IPV6_RANGE))
  );
}
