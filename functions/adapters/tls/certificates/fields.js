import { isIP, isIPv6 } from 'node:net';

import { LRUCache } from 'lru-cache';

const issuerFieldsByFingerprint = new LRUCache({ max: 200 });

/**
 * Returns the fields that Node has already decoded in a certificate object from
 * getPeerCertificate() or toLegacyObject().
 */
export function readFields(peerCertificate) {
  const { subject = {}, issuer = {}, subjectaltname } = peerCertificate;
  const sanEntries = subjectaltname?.split(', ') ?? [];
  const dnsNames = getSanValues(sanEntries, 'DNS:');
  const ipAddresses = getSanValues(sanEntries, 'IP Address:')
    .filter(isIP)
    .map(normalizeAddress);
  const subjectText = formatDistinguishedName(subject);
  const issuerText = formatDistinguishedName(issuer);
  return {
    der: peerCertificate.raw,
    sha256: peerCertificate.fingerprint256.replaceAll(':', '').toLowerCase(),
    serial: peerCertificate.serialNumber,
    notBefore: Date.parse(peerCertificate.valid_from),
    notAfter: Date.parse(peerCertificate.valid_to),
    subject: subjectText,
    normalizedSubject: normalizeName(subjectText),
    subjectCN: getAttribute(subject, 'CN'),
    name:
      getDisplayName(subject) ?? dnsNames[0] ?? ipAddresses[0] ?? subjectText,
    issuer: issuerText,
    normalizedIssuer: normalizeName(issuerText),
    issuerCN: getAttribute(issuer, 'CN'),
    issuerOrganization: getAttribute(issuer, 'O'),
    issuerName: getDisplayName(issuer) ?? issuerText,
    dnsNames,
    ipAddresses,
  };
}

/** Is readFields with a cache, because most endpoints share a few issuers. */
export function readIssuerFields(peerCertificate) {
  const { fingerprint256 } = peerCertificate;
  if (!issuerFieldsByFingerprint.has(fingerprint256)) {
    issuerFieldsByFingerprint.set(fingerprint256, readFields(peerCertificate));
  }
  return issuerFieldsByFingerprint.get(fingerprint256);
}

/** Returns the form of a distinguished name that X.509 compares. */
function normalizeName(distinguishedName) {
  return distinguishedName.toLowerCase().replace(/\s+/g, '');
}

/** Returns the last, most specific value of an attribute that may repeat. */
function getAttribute(attributes, type) {
  const value = attributes[type];
  return (Array.isArray(value) ? value.at(-1) : value) || null;
}

function getDisplayName(attributes) {
  return getAttribute(attributes, 'CN') ?? getAttribute(attributes, 'O');
}

function formatDistinguishedName(attributes) {
  const parts = [];
  for (const [type, values] of Object.entries(attributes)) {
    for (const value of Array.isArray(values) ? values : [values]) {
      const needsQuotes = /[,"]/.test(value);
      parts.push(`${type}=${needsQuotes ? JSON.stringify(value) : value}`);
    }
  }
  return parts.join(', ');
}

// Node writes a value with special characters as a JSON string in which commas
// are escaped, so a value cannot imitate the separator between entries.
function getSanValues(sanEntries, prefix) {
  const values = sanEntries
    .filter(entry => entry.startsWith(prefix))
    .map(entry => entry.slice(prefix.length))
    .map(value => (value.startsWith('"') ? JSON.parse(value) : value));
  return [...new Set(values)];
}

function normalizeAddress(address) {
  return isIPv6(address)
    ? new URL(`https://[${address}]`).hostname.slice(1, -1)
    : address;
}
