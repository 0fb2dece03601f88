import { createIdleWatch } from './renewalWatch.js';

/** What the rules remember between checks. The API never returns it. */
const INITIAL_CHECK_STATE = {
  // alertEvents.js
  eventCount: 0,
  // expiryAlerts.js
  sentExpiryAlerts: [],
  // statusAlerts.js
  wasInvalid: false,
  isFailureAlertOpen: false,
  isValidityAlertOpen: false,
  // snapshots.js
  storedSnapshots: [],
  // leafHistory.js
  servedLeaf: null,
  replacedLeaf: null,
  // renewalWatch.js
  watchedLeaf: null,
  renewedSha256s: [],
};

/** Returns a pending certificate record that is due at nowMs. */
export function createCertificate(
  {
    id,
    host,
    port,
    label = null,
    paused = false,
    reminderDays = null,
    expiryDayAlert = null,
    autoRenewEnabled = false,
  },
  nowMs,
) {
  return {
    id,
    host,
    port,
    label,
    paused,
    pausedReason: null,
    reminderDays,
    expiryDayAlert,
    autoRenewEnabled,
    createdAt: nowMs,

    status: 'pending',
    failureReason: 'none',
    risk: 'low',
    statusSince: nowMs,
    lastCheckedAt: null,
    nextCheckAt: paused ? null : nowMs,
    consecutiveFailureCount: 0,
    findings: [],
    addresses: [],
    recentChecks: [],

    currentSnapshotId: null,
    sha256: null,
    issuer: null,
    notBefore: null,
    notAfter: null,
    expiresAt: null,
    expiringIntermediate: null,
    keyAlgorithm: null,
    keyCurve: null,
    keyBits: null,
    publicKeySha256: null,
    signatureAlgorithm: null,

    renewalWatch: createIdleWatch(id),
    checkState: INITIAL_CHECK_STATE,
  };
}

/**
 * Returns certificate with changes applied. Pausing clears nextCheckAt, and
 * resuming makes the certificate due at nowMs.
 */
export function applyCertificateEdit(certificate, changes, nowMs) {
  const edited = { ...certificate, ...changes };
  if (changes.paused === true) {
    const pausedReason = changes.pausedReason ?? null;
    return { ...edited, pausedReason, nextCheckAt: null };
  }
  if (changes.paused === false && certificate.paused) {
    return { ...edited, pausedReason: null, nextCheckAt: nowMs };
  }
  return edited;
}
