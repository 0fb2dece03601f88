import { migrateCertificateToVersion2 } from './certificateVersion2.js';
import { readRecord } from './record.js';

/** An entry of addresses: one handshake of the last check. */
const ADDRESS_DEFAULTS = {
  // The IP address.
  address: null,
  // The keyAlgorithm of its leaf. An address has one entry per key type.
  keyType: null,
  // As the certificate's field, for this handshake alone.
  failureReason: 'none',
  // The findings that this handshake causes.
  findings: [],
  // The SHA-256 of its leaf; null when it served none.
  sha256: null,
  // The notAfter of its leaf.
  notAfter: null,
  // The id of the snapshot with the chain that it sent.
  snapshotId: null,
  // Whether another address has replaced this leaf with a valid, later one.
  isOutdated: false,
};

export const RENEWAL_WATCH_DEFAULTS = {
  // The id of the certificate record.
  certificateId: null,
  // idle, watching, confirmed or stalled.
  state: 'idle',
  // When state last became watching.
  startedAt: null,
  // user or automatic.
  startedBy: null,
  // The SHA-256 of the leaf that is to be replaced.
  oldSha256: null,
  // The SHA-256 of the leaf that confirmed the watch.
  newSha256: null,
  // When state became confirmed.
  confirmedAt: null,
};

/** What the rules remember between checks. The API never returns it. */
const CHECK_STATE_DEFAULTS = {
  // When a job began to hold back a failure that the checker may have caused.
  failureHeldSince: null,
  // The number of events raised; the next event's id derives from it.
  eventCount: 0,
  // When the probe of the last recorded check started.
  probeStartedAt: 0,
  // {sha256, expiresAt, remindedDaysLeft} of each recent leaf with a reminder.
  remindedLeaves: [],
  // What is known about each fault that has had an incident; see incidents.js.
  faultStateByCode: {},
  // {id, digest, unusedDigest, firstSeenAt, replacedSha256s} of each recently
  // written snapshot.
  storedSnapshots: [],
  // The leaves that the addresses last served; see getNextKnownLeaves.
  knownLeaves: [],
  // {sha256, code, details} of each recent finding that a download proved.
  provenFindings: [],
  // When every address was last asked for each key type.
  keyTypesCheckedAt: null,
  // When an address last served two key types.
  secondKeyTypeSeenAt: null,
  // The leaf that expires first, as createWatchedLeaf describes it.
  servedLeaf: null,
  // The leaf that the last replacement removed, in that form, with replacedAt.
  replacedLeaf: null,
  // The leaf whose successor the renewal watch awaits, in that form.
  watchedLeaf: null,
  // The SHA-256 of each recent leaf for which renewed was raised.
  renewedSha256s: [],
};

/** A monitored endpoint. Times are epoch milliseconds. */
export const CERTIFICATE_DEFAULTS = {
  // A uuid, which the app may choose.
  id: null,
  // A lowercase ASCII name or an IP address.
  host: null,
  // 1 to 65535.
  port: 443,
  // The name or address that is resolved and connected to in place of host,
  // which remains the SNI and the name to match.
  connectHost: null,
  // When updateEndpoint last changed one of those three fields. Earlier events
  // are about another endpoint.
  endpointChangedAt: null,
  // When it was added. The oldest records hold the slots.
  createdAt: null,
  // Incremented by every write, so that the app can drop a late response.
  version: 0,

  // The user's name for it.
  label: null,
  // The user's groups, such as a client. They are compared without case.
  tags: [],
  // Whether scheduled checks skip it.
  paused: false,
  // slotLimit when the backend paused it; null when the user did.
  pausedReason: null,
  // Replaces settings.reminderDays unless null.
  reminderDays: null,
  // Replaces settings.expiryDayAlert unless null.
  expiryDayAlert: null,
  // Whether it renews automatically, whatever settings.autoRenewEnabled says.
  autoRenewEnabled: false,
  // The findings that the user expects. They affect no status, risk or alert.
  acceptedFindings: [],

  // pending, ok, expiring, expired, error or invalid, at the last write.
  status: 'pending',
  // When status last changed.
  statusSince: null,
  // low, medium or high, at the last write.
  risk: 'low',
  // Why the last check failed or found the certificate invalid, or none.
  failureReason: 'none',
  // The findings of the last check, worst first.
  findings: [],
  // The names and dates that the hint of a finding gives, by its code.
  findingDetails: {},
  // One ADDRESS_DEFAULTS entry per handshake.
  addresses: [],
  // The IPv6 addresses to which the checker had no route.
  uncheckedAddresses: [],
  // Whether the AAAA query failed while the A query was answered.
  hasIpv6LookupFailed: false,
  // {sha256, addresses} of each leaf that addresses served earlier, when they
  // have since been unreachable or unchecked. A failed check keeps it.
  lastKnownLeaves: [],
  // good, revoked or unknown, over every served leaf and intermediate. A
  // failed check keeps it.
  revocationStatus: 'unknown',
  // While revocationStatus is good, the time of the oldest answer for a leaf.
  notRevokedAsOf: null,
  // When the last check ended.
  lastCheckedAt: null,
  // When the next check is due; null while paused, except before the first one.
  nextCheckAt: null,
  // The number of checks since the last one that obtained a certificate.
  consecutiveFailureCount: 0,
  // {checkedAt, status, failureReason, finding?} of the last checks, oldest
  // first. finding is the worst one, and absent when there was only advice.
  // With the status ok or expiring, it is an accepted one.
  recentChecks: [],
  // {id, code, openedAt} of each alerted fault that is not yet proven fixed. code
  // is checkFailing, expired, or a finding that makes the certificate invalid.
  openIncidents: [],
  // The incidents whose findings were accepted since the last check. Undoing
  // that returns them to openIncidents, so their alert is not repeated.
  acceptedIncidents: [],
  // The times of the last checks that found a leaf replaced, oldest first.
  replacementTimes: [],
  // The backend's {shortTitle, title, hint} by problem code. Only API responses
  // fill it, for an app that is older than a code.
  problemTextByCode: {},

  // The id of the worst handshake's snapshot. A failed check keeps this field
  // and those below, which describe the served leaf that expires first.
  currentSnapshotId: null,
  // The leaf's SHA-256 fingerprint in lowercase hex.
  sha256: null,
  // The leaf's wildcard name that covers host, or else its common name or its
  // first alternative name. null in release 1.0.0, until the next check.
  leafName: null,
  // The organization of the leaf's issuer, or else its common name.
  issuer: null,
  // The start of the leaf's validity period.
  notBefore: null,
  // The end of the leaf's validity period.
  notAfter: null,
  // The sha256 before this one; null unless that leaf expired earlier.
  previousSha256: null,
  // The earliest notAfter on the path. Days left and reminders count to it.
  expiresAt: null,
  // The name of the issuer that sets expiresAt; null when the leaf sets it.
  expiringIntermediate: null,
  // The days left at each reminder for this sha256 and expiresAt, oldest first.
  remindedDaysLeft: [],
  // The algorithm of the leaf's key, such as RSA or ECDSA.
  keyAlgorithm: null,
  // The curve of an ECDSA key.
  keyCurve: null,
  // The key's length in bits.
  keyBits: null,
  // The SHA-256 of the leaf's SubjectPublicKeyInfo.
  publicKeySha256: null,
  // The algorithm of the issuer's signature on the leaf.
  signatureAlgorithm: null,

  // The renewal watch (PRO).
  renewalWatch: RENEWAL_WATCH_DEFAULTS,
  // {type, createdAt} of the last changes of renewalWatch, oldest first. type is
  // started, marked, confirmed (with the new notAfter), reopened, replaced,
  // ended, or cancelled (with dueSha256, the leaf that was due then, or null).
  renewalLog: [],
  // Backend only.
  checkState: CHECK_STATE_DEFAULTS,
};

export function readCertificate(storedCertificate) {
  const certificate = readRecord(CERTIFICATE_DEFAULTS, storedCertificate, {
    2: migrateCertificateToVersion2,
  });
  return {
    ...certificate,
    addresses: certificate.addresses.map(entry => ({
      ...ADDRESS_DEFAULTS,
      ...entry,
    })),
    renewalWatch: {
      ...RENEWAL_WATCH_DEFAULTS,
      ...certificate.renewalWatch,
      certificateId: certificate.id,
    },
    checkState: { ...CHECK_STATE_DEFAULTS, ...certificate.checkState },
  };
}
