import { hasCheckFailed, isFaultFinding } from '../diagnosis/index.js';
import { LIMITS } from '../limits.js';
import { acceptCorrectedFindings } from './acceptedFindings.js';
import { createEvents } from './alertEvents.js';
import { getFaults, updateStatus } from './certificateState.js';
import { addClosingAlert, getOpeningAlerts } from './incidentAlerts.js';
import { openIncident, updateIncidents } from './incidents.js';
import { recordProbeResult } from './recordProbeResult.js';
import { evaluateReminders } from './reminders.js';
import { evaluateRenewalWatch } from './renewalWatch.js';
import { getNextCheckAt } from './schedule.js';
import { isAutoRenewEnabled } from './thresholds.js';

function recordStatus(certificate, settings, nowMs) {
  const updatedCertificate = updateStatus(certificate, settings, nowMs);
  const { status, failureReason, findings } = updatedCertificate;
  const [finding] = hasCheckFailed(certificate)
    ? findings
    : [...getFaults(certificate, nowMs), ...findings.filter(isFaultFinding)];
  return {
    ...updatedCertificate,
    recentChecks: [
      ...certificate.recentChecks,
      { checkedAt: nowMs, status, failureReason, ...(finding && { finding }) },
    ].slice(-LIMITS.maxRecentCheckCount),
  };
}

// failAlertAfter can be lowered below consecutiveFailureCount during an outage.
function isFailureAlertDue(certificate, settings) {
  return certificate.consecutiveFailureCount >= settings.failAlertAfter;
}

/**
 * Returns whether the dates of certificate may raise an alert. After a failed
 * check they are the last known, and an automatic renewal has probably happened.
 */
function canAlertOnDates(certificate, settings) {
  return (
    !hasCheckFailed(certificate) ||
    !isAutoRenewEnabled(certificate, settings) ||
    isFailureAlertDue(certificate, settings)
  );
}

/** A failed check closes no incident. */
function evaluateIncidents(certificate, { settings, trigger, nowMs }) {
  if (!hasCheckFailed(certificate)) {
    return updateIncidents(certificate, { trigger, nowMs });
  }
  const failingCertificate = isFailureAlertDue(certificate, settings)
    ? openIncident(certificate, 'checkFailing', nowMs)
    : certificate;
  const isExpired =
    canAlertOnDates(certificate, settings) &&
    getFaults(certificate, nowMs).includes('expired');
  return isExpired
    ? openIncident(failingCertificate, 'expired', nowMs)
    : failingCertificate;
}

/** While certificate is paused only its watch changes; the other alerts follow a resume. */
function evaluateAlerts(certificate, context) {
  const { settings, proOwned, nowMs } = context;
  const { paused, openIncidents: previousIncidents } = certificate;
  const incidentCertificate = paused
    ? certificate
    : evaluateIncidents(certificate, context);
  const { openIncidents } = incidentCertificate;
  const watchUpdate = proOwned
    ? evaluateRenewalWatch(incidentCertificate, settings, nowMs)
    : { certificate: incidentCertificate, alerts: [] };
  const reminderUpdate =
    !paused && canAlertOnDates(certificate, settings)
      ? evaluateReminders(watchUpdate.certificate, settings, nowMs)
      : { certificate: watchUpdate.certificate, alerts: [] };
  return {
    certificate: reminderUpdate.certificate,
    alerts: [
      ...getOpeningAlerts(previousIncidents, openIncidents),
      ...addClosingAlert(watchUpdate.alerts, previousIncidents, openIncidents),
      ...reminderUpdate.alerts,
    ],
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
  const probeUpdate = recordProbeResult(
    acceptCorrectedFindings(certificate, probeResult),
    probeResult,
    nowMs,
  );
  const alertUpdate = evaluateAlerts(
    recordStatus(probeUpdate.certificate, settings, nowMs),
    {
      settings,
      proOwned,
      trigger: probeResult.trigger,
      nowMs,
    },
  );
  const eventUpdate = createEvents(alertUpdate, settings, nowMs);
  return {
    certificate: {
      ...eventUpdate.certificate,
      nextCheckAt: getNextCheckAt(eventUpdate.certificate, settings, nowMs),
    },
    events: eventUpdate.events,
    snapshots: probeUpdate.snapshots,
  };
}
