import { createHash } from 'node:crypto';

import { REVOKED_SERIAL } from './standInRepository.js';

export const ROUTE_TEST_HOST = 'dual-stack.example.com';
export const WEBHOOK_RECEIVER_PORT = 8025;

const EXAMPLE_HOST_PATTERN = /(^|\.)example\.(com|net|org)$/;
// Each named stand-in under SHORT_SUFFIX also answers under LONG_SUFFIX, which
// gives it a host of a realistic length.
const SHORT_SUFFIX = '.example.com';
const LONG_SUFFIX = '.northwind-traders.example.com';
const ISSUERS = [
  { issuer: 'Evergreen Trust Services', lifetimeDays: 90 },
  { issuer: 'Harbor Certification Authority, Inc.', lifetimeDays: 199 },
  { issuer: 'Northwind Public Key Infrastructure', lifetimeDays: 90 },
  { issuer: 'Summit Secure Technologies Limited', lifetimeDays: 180 },
];
const MIN_DEFAULT_DAYS_LEFT = 35;

/** The scenario fields are described in docs/development.md. */
const SCENARIOS_BY_HOST = {
  'example.org': { description: 'valid', daysLeft: 74, ...ISSUERS[0] },
  'expiring.example.com': { description: 'expires in 21 days', daysLeft: 21 },
  'expiring-soon.example.com': {
    description: 'expires in 5 days',
    daysLeft: 5,
  },
  'expires-today.example.com': {
    description: 'expires in 12 hours',
    daysLeft: 0,
  },
  'expired.example.com': { description: 'expired', daysLeft: -3 },
  'self-signed.example.com': { description: 'self-signed', selfSigned: true },
  'hostname-mismatch.example.com': {
    description: 'issued for another name',
    sans: ['other.example.net'],
  },
  'incomplete-chain.example.com': {
    description: 'sends no intermediate',
    omitsIntermediate: true,
  },
  'unknown-root.example.com': {
    description: 'issued by a private authority',
    hasPrivateRoot: true,
  },
  'distrusted-root.example.com': {
    description: 'issued after its root’s distrust date',
    hasDistrustedRoot: true,
  },
  'revoked.example.com': {
    description: 'on its issuer’s CRL',
    leaf: { serial: REVOKED_SERIAL },
  },
  'revoked-ocsp.example.com': {
    description: 'revoked, and names only an OCSP responder',
    leaf: { serial: REVOKED_SERIAL, crlUrls: [] },
  },
  'revoked-intermediate.example.com': {
    description: 'its intermediate is on the root’s CRL',
    intermediate: { serial: REVOKED_SERIAL },
  },
  'revocation-unknown.example.com': {
    description: 'valid, and its CRL is unreachable',
    leaf: {
      crlUrls: ['http://connection-refused.example.com/'],
      ocspUrl: null,
    },
  },
  'rsa-expired.example.com': {
    description: 'has a valid ECDSA and an expired RSA certificate',
    rsaCertificate: { daysLeft: -3 },
  },
  'caa-forbidden.example.com': {
    description: 'expires in 12 days, and CAA forbids its issuer',
    daysLeft: 12,
    issuer: "Let's Encrypt",
    caaRecords: [{ critical: 0, issue: 'pki.goog' }],
  },
  [ROUTE_TEST_HOST]: {
    description: 'valid over IPv4 and IPv6',
    addresses: [{}, { address: '2001:db8::10' }],
  },
  'ipv6-incomplete-chain.example.com': {
    description: 'sends no intermediate over IPv6',
    addresses: [{}, { address: '2001:db8::10', omitsIntermediate: true }],
  },
  'intermediate-expired.example.com': {
    description: 'its intermediate has expired',
    intermediate: { daysLeft: -3 },
  },
  'intermediate-expiring.example.com': {
    description: 'its intermediate expires in 5 days',
    daysLeft: 80,
    intermediate: { daysLeft: 5 },
  },
  'not-yet-valid.example.com': {
    description: 'valid from next week',
    daysLeft: 97,
    lifetimeDays: 90,
  },
  'weak-signature.example.com': {
    description: 'signed with SHA-1',
    leaf: { hash: 'sha1' },
  },
  'invalid-signature.example.com': {
    description: 'its signature is forged',
    leaf: { isSignatureForged: true },
  },
  'unauthorized-issuer.example.com': {
    description: 'its issuer is not an authority',
    intermediate: { isAuthority: false },
  },
  'wrong-key-usage.example.com': {
    description: 'sends a client certificate',
    leaf: { extendedKeyUsages: ['clientAuth'] },
  },
  'unknown-extension.example.com': {
    description: 'has an unknown critical extension',
    leaf: { hasUnknownCriticalExtension: true },
  },
  'chain-rejected.example.com': {
    description: 'has an email name that its issuer excludes',
    sans: [
      `*${SHORT_SUFFIX}`,
      `*${LONG_SUFFIX}`,
      { rfc822Name: 'admin@example.com' },
    ],
    intermediate: { excludedNames: [{ rfc822Name: 'example.com' }] },
  },
  'weak-key.example.com': {
    description: 'has a 1024-bit RSA key',
    leaf: { key: { type: 'rsa', modulusLength: 1024 } },
  },
  'legacy-tls.example.com': {
    description: 'offers only TLS 1.0',
    tlsOptions: { minVersion: 'TLSv1', maxVersion: 'TLSv1' },
  },
  'client-certificate.example.com': {
    description: 'requires a client certificate',
    tlsOptions: { requestCert: true, rejectUnauthorized: true },
  },
  'partly-renewed.example.com': {
    description: 'two addresses, with 5 and 88 days left',
    addresses: [{ daysLeft: 5 }, { daysLeft: 88 }],
  },
  'address-unreachable.example.com': {
    description: 'one of two addresses refuses connections',
    addresses: [{}, { failure: 'connection' }],
  },
  'dns-failure.example.com': {
    description: 'does not resolve',
    failure: 'dns',
  },
  'private-address.example.com': {
    description: 'resolves to a private address',
    addresses: [{ address: '10.0.0.10' }],
  },
  'timeout.example.com': { description: 'never answers', failure: 'timeout' },
  'connection-refused.example.com': {
    description: 'refuses connections',
    failure: 'connection',
  },
  'ipv6-only.example.com': {
    description: 'has only an IPv6 address, with no route to it',
    addresses: [{ address: '2001:db8::10', failure: 'noRoute' }],
  },
  'handshake-failure.example.com': {
    description: 'resets the handshake',
    failure: 'handshake',
  },
  'plain-http.example.com': {
    description: 'answers without TLS',
    failure: 'nonTlsResponse',
  },
  'malformed-certificate.example.com': {
    description: 'has an extension that cannot be decoded',
    leaf: { hasMalformedExtension: true },
  },
  'starttls.example.com': {
    description: 'STARTTLS, also on ports 143, 110, 21, 389, 3306 and 5432',
    ports: [587, 143, 110, 21, 389, 3306, 5432],
  },
  'starttls-refused.example.com': {
    description: 'a mail server that refuses STARTTLS',
    ports: [587, 143, 110],
    failure: 'startTlsRefused',
  },
  'hooks.example.com': {
    description: 'valid, and forwards to the dev webhook receiver',
    forwardPort: WEBHOOK_RECEIVER_PORT,
  },
  'x.y.a.com': { description: 'issued for *.a.com', sans: ['*.a.com'] },
  host: { description: 'valid, and closed on other ports', ports: [8443] },
};

/** One {host, port, endpoint, description} for each named stand-in. */
export const STAND_IN_HOSTS = Object.entries(SCENARIOS_BY_HOST).map(
  ([shortHost, { description, ports }]) => {
    const host = shortHost.replace(SHORT_SUFFIX, LONG_SUFFIX);
    return {
      host,
      port: ports?.[0] ?? 443,
      endpoint: ports ? `${host}:${ports[0]}` : host,
      description,
    };
  },
);

/** Returns the scenario that host has by default, or null for other hosts. */
export function getBuiltInScenario(host) {
  const shortHost = host.replace(LONG_SUFFIX, SHORT_SUFFIX);
  if (Object.hasOwn(SCENARIOS_BY_HOST, shortHost)) {
    return SCENARIOS_BY_HOST[shortHost];
  }
  return EXAMPLE_HOST_PATTERN.test(host) ? {} : null;
}

/** Returns an issuer, lifetimeDays and daysLeft that depend only on host. */
export function getDefaultProfile(host) {
  const digest = createHash('sha256').update(host).digest();
  const { issuer, lifetimeDays } = ISSUERS[digest[0] % ISSUERS.length];
  const extraDays =
    digest.readUInt16BE(1) % (lifetimeDays - MIN_DEFAULT_DAYS_LEFT - 1);
  return { issuer, lifetimeDays, daysLeft: MIN_DEFAULT_DAYS_LEFT + extraDays };
}
