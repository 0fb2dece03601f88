import { BlockList, isIPv6 } from 'node:net';

/** Returns whether nameConstraints allows every DNS and IP SAN of leaf. */
export function satisfiesNameConstraints(leaf, nameConstraints) {
  function isAllowed(name, type, isInSubtree) {
    const permitted = getBases(nameConstraints.permittedSubtrees, type);
    const excluded = getBases(nameConstraints.excludedSubtrees, type);
    const containsName = base => isInSubtree(name, base);
    return (
      (permitted.length === 0 || permitted.some(containsName)) &&
      !excluded.some(containsName)
    );
  }

  return (
    leaf.dnsNames.every(name => isAllowed(name, 'dNSName', isInDomain)) &&
    leaf.ipAddresses.every(name => isAllowed(name, 'iPAddress', isInSubnet))
  );
}

function getBases(subtrees, type) {
  return Array.from(subtrees ?? [], subtree => subtree.base[type]).filter(
    base => base !== undefined,
  );
}

/** A base with a leading dot contains only subdomains; '' contains all names. */
function isInDomain(dnsName, base) {
  const name = dnsName.toLowerCase();
  const domain = base.toLowerCase();
  if (domain === '' || domain.startsWith('.')) {
    return name.endsWith(domain);
  }
  return name === domain || name.endsWith(`.${domain}`);
}

function isInSubnet(address, cidr) {
  const [network, prefixLength] = cidr.split('/');
  if (isIPv6(address) !== isIPv6(network)) {
    return false;
  }
  const family = isIPv6(address) ? 'ipv6' : 'ipv4';
  const subnet = new BlockList();
  subnet.addSubnet(network, Number(prefixLength), family);
  return subnet.check(address, family);
}
