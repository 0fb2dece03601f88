import { listDistinct } from '../listDistinct.js';
import { formatList } from '../text.js';
import { DAY_MS } from '../time.js';
import { isAdviceFinding } from './findings.js';

/** Returns the entries of addresses that a renewal has not reached. */
export function getOutdatedAddresses({ addresses }) {
  return addresses.filter(entry => entry.isOutdated);
}

/** Returns the addresses of getOutdatedAddresses as a list; '' for none. */
export function formatOutdatedAddresses(certificate) {
  return formatList(listDistinct(getOutdatedAddresses(certificate), 'address'));
}

/** Returns whether an entry of addresses has a certificate with no fault but acceptedFindings. */
export function isValidEntry({ sha256, findings }, acceptedFindings) {
  return (
    sha256 !== null &&
    findings.every(
      code => isAdviceFinding(code) || acceptedFindings.includes(code),
    )
  );
}

/**
 * Returns whether two leaves belong to one renewal. The notAfter of an RSA and
 * an ECDSA leaf usually differs by minutes.
 */
export function areDueTogether(leaf, otherLeaf) {
  return Math.abs(leaf.notAfter - otherLeaf.notAfter) < DAY_MS;
}

/** Returns the entries of certificate.addresses that have the problem code. */
export function getAffectedEntries(code, certificate) {
  const { addresses, sha256 } = certificate;
  switch (code) {
    case 'addressCertificateMismatch':
      return getOutdatedAddresses(certificate);
    case 'addressUnreachable':
      return addresses.filter(entry => entry.sha256 === null);
    // The leaf that expires first can also expire between two checks.
    case 'expired':
      return addresses.filter(
        entry => entry.sha256 === sha256 || entry.findings.includes(code),
      );
    case 'renewalDue':
    case 'renewalStalled':
      return addresses.filter(entry => areDueTogether(entry, certificate));
    default:
      return addresses.filter(entry => entry.findings.includes(code));
  }
}

/**
 * Returns where the problem code is, or null unless it is limited to some of the
 * handshakes. text names all of them, as in "the RSA certificate on 192.0.2.1".
 * address is the first, and keyType is null unless it needs telling apart there.
 */
export function getProblemScope(code, certificate) {
  const entries = getAffectedEntries(code, certificate);
  const otherEntries = certificate.addresses.filter(
    entry => !entries.includes(entry),
  );
  if (entries.length === 0 || otherEntries.length === 0) {
    return null;
  }
  const [{ address, keyType }] = entries;
  const addresses = listDistinct(entries, 'address');
  if (!otherEntries.some(entry => addresses.includes(entry.address))) {
    return { text: formatList(addresses), address, keyType: null };
  }

  const parts = listDistinct(entries, 'keyType').map(type => {
    const hasKeyType = entry => entry.keyType === type;
    return otherEntries.some(hasKeyType)
      ? `the ${type} certificate on ${formatList(listDistinct(entries.filter(hasKeyType), 'address'))}`
      : `the ${type} certificate`;
  });
  return { text: formatList(parts), address, keyType };
}

/** Returns whether the last check of certificate obtained no certificate. */
export function hasCheckFailed(certificate) {
  return certificate.consecutiveFailureCount > 0;
}

/**
 * Returns whether the last check of certificate leaves open what address serves.
 * An address that DNS no longer lists, or that is expected to be unreachable,
 * serves nothing.
 */
export function isAddressUnverified(address, certificate) {
  const { addresses, uncheckedAddresses, hasIpv6LookupFailed } = certificate;
  const entry = addresses.find(candidate => candidate.address === address);
  if (entry) {
    return (
      entry.sha256 === null &&
      !certificate.acceptedFindings.includes('addressUnreachable')
    );
  }
  // A CDN rotates its addresses, so any unchecked one can stand for this one.
  const isIpv6Unchecked = uncheckedAddresses.length > 0 || hasIpv6LookupFailed;
  return isIpv6Unchecked && address.includes(':');
}

/** Returns whether the leaf sha256 is served, or was when last known. */
export function isLeafServed(sha256, certificate) {
  const hasLeaf = leaf => leaf.sha256 === sha256;
  return (
    sha256 !== null &&
    [
      certificate,
      ...certificate.addresses,
      ...certificate.lastKnownLeaves,
    ].some(hasLeaf)
  );
}

/** Returns whether the last check of certificate ran until its deadline. */
export function isKnownSlow({ failureReason, addresses }) {
  return (
    failureReason === 'timeout' ||
    addresses.some(entry => entry.failureReason === 'timeout')
  );
}
