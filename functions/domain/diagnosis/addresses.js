/** Returns the entries of addresses whose leaf expires before the newest one. */
export function getOutdatedAddresses({ addresses }) {
  const reachable = addresses.filter(entry => entry.sha256 !== null);
  const latestNotAfter = Math.max(...reachable.map(entry => entry.notAfter));
  return reachable.filter(entry => entry.notAfter < latestNotAfter);
}

/**
 * Returns the IP addresses that have the problem named by code, or an empty
 * array when the problem is not limited to some of the host's addresses.
 */
export function getAffectedAddresses(code, certificate) {
  const entries = getAffectedEntries(code, certificate);
  return entries.length < certificate.addresses.length
    ? entries.map(entry => entry.address)
    : [];
}

function getAffectedEntries(code, certificate) {
  switch (code) {
    case 'addressCertificateMismatch':
    case 'renewalDue':
    case 'renewalStalled':
      return getOutdatedAddresses(certificate);
    case 'addressUnreachable':
      return certificate.addresses.filter(entry => entry.sha256 === null);
    default:
      return certificate.addresses.filter(entry =>
        entry.findings?.includes(code),
      );
  }
}

/** Returns whether the last check of certificate ran until its deadline. */
export function isKnownSlow({ failureReason, addresses = [] }) {
  return (
    failureReason === 'timeout' ||
    addresses.some(entry => entry.failureReason === 'timeout')
  );
}
