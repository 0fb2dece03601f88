import { X509Certificate } from 'node:crypto';
import { isIP, isIPv6 } from 'node:net';

import { LRUCache } from 'lru-cache';

const MAX_URL_COUNT = 2;
const HTTP_URL_PATTERN = /^https?:\/\/.{1,500}$/i;

const issuerFieldsByFingerprint = new LRUCache({ max: 200 });

/**
 * Returns the fields that Node has already decoded in a certificate object from
 * getPeerCertificate() or toLegacyObject().
 */
export function readFields(peerCertificate) {
  const {
    subject = {},
    issuer = {},
    infoAccess = {},
    subjectaltname,
  } = peerCertificate;
  const sanEntries = subjectaltname?.split(', ') ?? [];
  const dnsNames = getSanValues(sanEntries, 'DNS:');
  const ipAddresses = getSanValues(sanEntries, 'IP Address:')
    .filter(isIP)
    .map(normalizeAddress);
  const subjectText = formatDistinguishedName(peerCertificate, 'subject');
  const issuerText = formatDistinguishedName(peerCertificate, 'issuer');
  return {
    der: peerCertificate.raw,
    sha256: peerCertificate.fingerprint256.replaceAll(':', '').toLowerCase(),
    isAuthority: peerCertificate.ca,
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
    emailAddresses: getSanValues(sanEntries, 'email:'),
    uris: getSanValues(sanEntries, 'URI:'),
    issuerUrls: selectHttpUrls(infoAccess['CA Issuers - URI']),
    ocspUrls: selectHttpUrls(infoAccess['OCSP - URI']),
  };
}

/** Returns the first of urls that a check can download. */
export function selectHttpUrls(urls = []) {
  return urls.filter(url => HTTP_URL_PATTERN.test(url)).slice(0, MAX_URL_COUNT);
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

/** fieldName is 'subject' or 'issuer'. */
function formatDistinguishedName(peerCertificate, fieldName) {
  return listAttributes(peerCertificate, fieldName)
    .map(
      ([type, value]) =>
        `${type}=${/[,"]/.test(value) ? JSON.stringify(value) : value}`,
    )
    .join(', ');
}

/** Returns the [type, value] pairs of a name in the certificate's order. */
function listAttributes(peerCertificate, fieldName) {
  const attributes = Object.entries(peerCertificate[fieldName] ?? {});
  if (!attributes.some(([, value]) => Array.isArray(value))) {
    return attributes;
  }
  // peerCertificate groups the values of a repeated type. X509Certificate keeps
  // the order but escapes the values, so it supplies only the types.
  const valuesByType = new Map(
    attributes.map(([type, value]) => [type, [value].flat()]),
  );
  return new X509Certificate(peerCertificate.raw)[fieldName]
    .split(/\n| \+ /)
    .map(attribute => attribute.split('=')[0])
    .map(type => [type, valuesByType.get(type)?.shift() ?? '']);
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
