import { isAdviceFinding } from '../diagnosis/index.js';
import { LIMITS } from '../limits.js';
import { createEvents } from './alertEvents.js';
import { updateStatus } from './certificateState.js';
import { evaluateExpiryAlerts } from './expiryAlerts.js';
import { recordProbeResult } from './recordProbeResult.js';
import { evaluateRenewalWatch } from './renewalWatch.js';
import { getNextCheckAt } from './schedule.js';
import { evaluateStatusAlerts } from './statusAlerts.js';

function recordStatus(certificate, settings, nowMs) {
  const updatedCertificate = updateStatus(certificate, settings, nowMs);
  const { status, failureReason, findings } = updatedCertificate;
  const finding = findings.find(code => !isAdviceFinding(code));
  return {
    ...updatedCertificate,
    nextCheckAt: getNextCheckAt(certificate, nowMs),
    recentChecks: [
      ...certificate.recentChecks,
      { checkedAt: nowMs, status, failureReason, ...(finding && { finding }) },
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
 * its new events, and the snapshots that have changed. Returns null when
 * probeResult.startedAt precedes the start of the recorded check.
 */
export function evaluateCheck({
  certificate,
  probeResult,
  settings,
  proOwned,
  nowMs,
}) {
  if (probeResult.startedAt < certificate.checkState.probeStartedAt) {
    return null;
  }
  const probeUpdate = recordProbeResult(certificate, probeResult, nowMs);
  const alertResult = evaluateAlerts({
    certificate: recordStatus(probeUpdate.certificate, settings, nowMs),
    settings,
    proOwned,
    nowMs,
  });
  return {
    ...createEvents(alertResult.certificate, alertResult.alerts, nowMs),
    snapshots: probeUpdate.snapshots,
  };
}
