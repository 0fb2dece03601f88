import { createHash } from 'node:crypto';

import {
  combineHandshakes,
  createFailedHandshake,
  DAY_MS,
  getInvalidReason,
  HOUR_MS,
} from '@certleaf/domain';

/** A time at which runChecks starts. */
export const START_MS = Date.parse('2027-01-01T00:00:00Z');

/** Returns a time that has daysLeft whole days left at START_MS. */
function getExpiryTime(daysLeft) {
  return START_MS + daysLeft * DAY_MS + 20 * HOUR_MS;
}

/**
 * Returns what a server is configured to serve. Leaves with equal dates and
 * serial have equal sha256. daysLeft and intermediateDaysLeft are at START_MS.
 */
export function createFakeLeaf({
  daysLeft,
  notAfter = getExpiryTime(daysLeft),
  lifetimeMs = 365 * DAY_MS,
  serial = '01',
  findings = [],
  intermediateDaysLeft = 2000,
  tlsVersion = 'TLSv1.3',
  keyAlgorithm = 'ECDSA',
}) {
  const notBefore = notAfter - lifetimeMs;
  const sha256 = createHash('sha256')
    .update(`${notBefore}/${notAfter}/${serial}`)
    .digest('hex');
  const intermediate = {
    role: 'intermediate',
    name: 'Example CA R1',
    notAfter: getExpiryTime(intermediateDaysLeft),
    sha256: `intermediate-${intermediateDaysLeft}`,
    findings: [],
  };
  return {
    sha256,
    notBefore,
    notAfter,
    findings,
    tlsVersion,
    keyAlgorithm,
    intermediate,
  };
}

function createHandshake(address, leaf, nowMs) {
  const { sha256, notBefore, notAfter, tlsVersion, intermediate } = leaf;
  const findings = [
    ...(notAfter < nowMs ? ['expired'] : []),
    ...(intermediate.notAfter < nowMs ? ['intermediateExpired'] : []),
    ...leaf.findings,
  ];
  return {
    address,
    failureReason: getInvalidReason(findings),
    findings,
    findingDetails: {},
    notRevokedAsOf: null,
    provenFindings: [],
    crlUrls: [],
    expiresAt: Math.min(notAfter, intermediate.notAfter),
    expiringIntermediate:
      intermediate.notAfter < notAfter ? intermediate.name : null,
    servedLeaf: {
      sha256,
      notBefore,
      notAfter,
      tlsVersion,
      cipher: 'TLS_AES_256_GCM_SHA384',
      subjectCN: 'example.org',
      sans: ['example.org', '*.example.org'],
      issuerCN: intermediate.name,
      issuerOrganization: 'Example CA',
      keyAlgorithm: leaf.keyAlgorithm,
      keyCurve: 'P-256',
      keyBits: 256,
      publicKeySha256: sha256,
      signatureAlgorithm: 'ECDSA with SHA-256',
      chain: [{ role: 'leaf', sha256, findings: leaf.findings }, intermediate],
      unusedCertificates: [],
      findingDetails: {},
    },
  };
}

/** In place of a leaf, an IPv6 address to which the checker has no route. */
export const NO_ROUTE = { isIpv6: true };

/** Returns leaf as served on an IPv6 address. */
export function toIpv6Leaf(leaf) {
  return { ...leaf, isIpv6: true };
}

/**
 * Returns the ProbeResult of a host with one address per element of leaves: a
 * leaf, an array with one leaf per key type, NO_ROUTE, or null, which times out.
 */
export function createProbeResult(leaves, nowMs) {
  const addresses = leaves.map((leaf, index) =>
    leaf?.isIpv6 ? `2001:db8::${10 + index}` : `203.0.113.${10 + index}`,
  );
  const handshakes = addresses.flatMap((address, index) =>
    leaves[index] === null
      ? createFailedHandshake(address, 'timeout')
      : [leaves[index]]
          .flat()
          .filter(leaf => leaf !== NO_ROUTE)
          .map(leaf => createHandshake(address, leaf, nowMs)),
  );
  return {
    ...combineHandshakes(handshakes),
    uncheckedAddresses: addresses.filter(
      (_address, index) => leaves[index] === NO_ROUTE,
    ),
  };
}

/** Returns the ProbeResult of a trusted 90-day leaf with daysLeft at START_MS. */
export function createServedResult(daysLeft) {
  return createProbeResult(
    [createFakeLeaf({ daysLeft, lifetimeMs: 90 * DAY_MS })],
    START_MS,
  );
}
