import { BlockList, isIP } from 'node:net';

/**
 * Returns a function that tells whether a NameConstraints extension allows a
 * host. OpenSSL checks the other names in the chain.
 */
export function createHostFilter({ permittedSubtrees, excludedSubtrees }) {
  const permittedNames = readSubtrees(permittedSubtrees);
  const excludedNames = readSubtrees(excludedSubtrees);
  return host => {
    const permittedBases = isIP(host)
      ? permittedNames.ranges
      : permittedNames.domains;
    return (
      (permittedBases.length === 0 || containsHost(permittedNames, host)) &&
      !containsHost(excludedNames, host)
    );
  };
}

function readSubtrees(subtrees = []) {
  const getBases = type =>
    Array.from(subtrees, subtree => subtree.base[type]).filter(
      base => base !== undefined,
    );
  const ranges = getBases('iPAddress');
  // One list would match an IPv4 host against IPv6 ranges.
  const subnets = { ipv4: new BlockList(), ipv6: new BlockList() };
  for (const range of ranges) {
    const [address, prefixLength] = range.split('/');
    const family = getFamily(address);
    subnets[family].addSubnet(address, Number(prefixLength), family);
  }
  const domains = getBases('dNSName').map(domain => domain.toLowerCase());
  return { domains, ranges, subnets };
}

function getFamily(address) {
  return `ipv${isIP(address)}`;
}

function containsHost({ domains, subnets }, host) {
  return isIP(host)
    ? subnets[getFamily(host)].check(host, getFamily(host))
    : domains.some(domain => isInDomain(host, domain));
}

/** A domain with a leading dot contains only subdomains; '' contains all. */
function isInDomain(host, domain) {
  if (domain === '' || domain.startsWith('.')) {
    return host.endsWith(domain);
  }
  return host === domain || host.endsWith(`.${domain}`);
}
