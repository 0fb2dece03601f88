import {
  hasCheckFailed,
  isFaultFinding,
  omitAcceptedFindings,
  updateExpiryFindings,
} from '../diagnosis/index.js';
import { getDaysLeft } from '../time.js';
import { getOverdueAt, getRenewalDueAt } from './thresholds.js';

export const HIGH_RISK_DAYS = 7;
export const MEDIUM_RISK_DAYS = 30;

/** Adds the findings of dates that have passed since the last check. */
function getFindings(certificate, nowMs) {
  const { findings, notAfter, expiresAt, expiringIntermediate } = certificate;
  if (expiresAt === null || nowMs <= expiresAt) {
    return findings;
  }
  const firstToExpire = {
    notAfter: expiresAt,
    isLeaf: expiringIntermediate === null,
  };
  return updateExpiryFindings(
    updateExpiryFindings(findings, firstToExpire, nowMs),
    { notAfter, isLeaf: true },
    nowMs,
  );
}

/**
 * Returns the findings that make certificate expired or invalid at nowMs. This
 * alone decides which findings count for status, risk, incidents and renewals.
 */
export function getFaults(certificate, nowMs) {
  const faults = getFindings(certificate, nowMs).filter(isFaultFinding);
  return omitAcceptedFindings(faults, certificate);
}

/** Returns whether certificate has reached its first reminder. */
export function isRenewalDue(certificate, settings, nowMs) {
  return (
    certificate.expiresAt !== null &&
    nowMs >= getRenewalDueAt(certificate, settings)
  );
}

function getStatus(certificate, settings, nowMs) {
  if (certificate.lastCheckedAt === null) {
    return 'pending';
  }
  if (hasCheckFailed(certificate)) {
    return 'error';
  }
  const faults = getFaults(certificate, nowMs);
  if (faults.includes('expired')) {
    return 'expired';
  }
  // A fault that is newer than the app shows only in failureReason.
  if (faults.length > 0 || certificate.failureReason !== 'none') {
    return 'invalid';
  }
  return isRenewalDue(certificate, settings, nowMs) ? 'expiring' : 'ok';
}

/** daysLeft is null when the dates imply no risk. */
function getRisk(status, daysLeft) {
  const isWithinDays = limit => daysLeft !== null && daysLeft <= limit;

  if (status === 'invalid' || isWithinDays(HIGH_RISK_DAYS)) {
    return 'high';
  }
  if (status === 'error' || isWithinDays(MEDIUM_RISK_DAYS)) {
    return 'medium';
  }
  return 'low';
}

/** Returns the fields of certificate that depend on the current time. */
export function getCertificateState(certificate, settings, nowMs) {
  const daysLeft = getDaysLeft(certificate.expiresAt, nowMs);
  const status = getStatus(certificate, settings, nowMs);
  const overdueAt = getOverdueAt(certificate, settings);
  const isRenewalOnTime = overdueAt !== null && nowMs < overdueAt;
  return {
    daysLeft,
    status,
    risk: getRisk(status, isRenewalOnTime ? null : daysLeft),
    findings: getFindings(certificate, nowMs),
  };
}

/** Returns certificate with the status and risk that it has at nowMs. */
export function updateStatus(certificate, settings, nowMs) {
  const { status, risk } = getCertificateState(certificate, settings, nowMs);
  return {
    ...certificate,
    status,
    risk,
    statusSince:
      status === certificate.status ? certificate.statusSince : nowMs,
  };
}
