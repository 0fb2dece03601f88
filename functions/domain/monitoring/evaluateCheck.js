import { LIMITS } from '../limits.js';
import { createEvents } from './alertEvents.js';
import { updateStatus } from './certificateState.js';
import { evaluateExpiryAlerts } from './expiryAlerts.js';
import { recordServedLeaf } from './leafHistory.js';
import { evaluateRenewalWatch } from './renewalWatch.js';
import { getNextCheckAt } from './schedule.js';
import { recordSnapshot } from './snapshots.js';
import { evaluateStatusAlerts } from './statusAlerts.js';

/** A failed check keeps the fields of the last known leaf. */
function recordProbeResult(certificate, probeResult, nowMs) {
  const { failureReason, findings, addresses, served } = probeResult;
  const checkedCertificate = {
    ...certificate,
    failureReason,
    findings,
    addresses,
    lastCheckedAt: nowMs,
    consecutiveFailureCount:
      served === null ? certificate.consecutiveFailureCount + 1 : 0,
  };
  if (served === null) {
    return { certificate: checkedCertificate, snapshot: null };
  }

  const withLeaf = {
    ...checkedCertificate,
    sha256: served.sha256,
    issuer: served.issuerOrganization ?? served.issuerCN,
    notBefore: served.notBefore,
    notAfter: served.notAfter,
    expiresAt: probeResult.expiresAt,
    expiringIntermediate: probeResult.expiringIntermediate,
    keyAlgorithm: served.keyAlgorithm,
    keyCurve: served.keyCurve,
    keyBits: served.keyBits,
    publicKeySha256: served.publicKeySha256,
    signatureAlgorithm: served.signatureAlgorithm,
  };
  return recordSnapshot(recordServedLeaf(withLeaf, nowMs), served, nowMs);
}

function recordStatus(certificate, settings, nowMs) {
  const updated = updateStatus(certificate, settings, nowMs);
  const { status, failureReason } = updated;
  return {
    ...updated,
    nextCheckAt: getNextCheckAt(certificate, nowMs),
    recentChecks: [
      ...certificate.recentChecks,
      { checkedAt: nowMs, status, failureReason },
    ].slice(-LIMITS.maxRecentCheckCount),
  };
}

function evaluateAlerts({ certificate, settings, proOwned, nowMs }) {
  const watch = proOwned
    ? evaluateRenewalWatch(certificate, settings, nowMs)
    : { certificate, alerts: [] };
  // The alerts of a paused certificate stay unsent until it is resumed.
  if (certificate.paused) {
    return watch;
  }
  const expiry = evaluateExpiryAlerts(watch.certificate, settings, nowMs);
  const alerts = [...watch.alerts, ...expiry.alerts];
  const status = evaluateStatusAlerts(expiry.certificate, settings, alerts);
  return {
    certificate: status.certificate,
    alerts: [...status.alerts, ...alerts],
  };
}

/**
 * Turns the stored certificate and the result of a check into the next record,
 * its new events, and the snapshot to write (null when nothing changed).
 */
export function evaluateCheck({
  certificate,
  probeResult,
  settings,
  proOwned,
  nowMs,
}) {
  const probeUpdate = recordProbeResult(certificate, probeResult, nowMs);
  const alertResult = evaluateAlerts({
    certificate: recordStatus(probeUpdate.certificate, settings, nowMs),
    settings,
    proOwned,
    nowMs,
  });
  return {
    ...createEvents(alertResult.certificate, alertResult.alerts, nowMs),
    snapshot: probeUpdate.snapshot,
  };
}
