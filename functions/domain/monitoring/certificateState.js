import { updateExpiryFindings } from '../diagnosis/index.js';
import {
  capThreshold,
  getDaysLeft,
  getExpiringThreshold,
} from './thresholds.js';

export const HIGH_RISK_DAYS = 7;
export const MEDIUM_RISK_DAYS = 30;

/** Returns whether the last check of certificate obtained no certificate. */
export function hasCheckFailed(certificate) {
  return certificate.consecutiveFailureCount > 0;
}

export function isLeafExpired(certificate, nowMs) {
  return certificate.notAfter !== null && certificate.notAfter < nowMs;
}

function isIntermediateExpired(certificate, nowMs) {
  return (
    certificate.expiringIntermediate !== null && certificate.expiresAt < nowMs
  );
}

function getStatus(certificate, settings, nowMs) {
  if (certificate.lastCheckedAt === null) {
    return 'pending';
  }
  if (hasCheckFailed(certificate)) {
    return 'error';
  }
  if (isLeafExpired(certificate, nowMs)) {
    return 'expired';
  }
  if (
    certificate.failureReason !== 'none' ||
    isIntermediateExpired(certificate, nowMs)
  ) {
    return 'invalid';
  }
  return isRenewalDue(certificate, settings, nowMs) ? 'expiring' : 'ok';
}

/** Returns whether certificate has reached its largest reminder threshold. */
export function isRenewalDue(certificate, settings, nowMs) {
  const daysLeft = getDaysLeft(certificate.expiresAt, nowMs);
  return (
    daysLeft !== null && daysLeft <= getExpiringThreshold(certificate, settings)
  );
}

function getRisk(certificate, status, daysLeft) {
  const isWithinDays = limit =>
    daysLeft !== null && daysLeft <= capThreshold(limit, certificate);

  if (status === 'invalid' || isWithinDays(HIGH_RISK_DAYS)) {
    return 'high';
  }
  if (status === 'error' || isWithinDays(MEDIUM_RISK_DAYS)) {
    return 'medium';
  }
  return 'low';
}

/** Adds the findings of dates that have passed since the last check. */
function getFindings(certificate, nowMs) {
  const { findings, notAfter, expiresAt, expiringIntermediate } = certificate;
  if (expiresAt === null) {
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

/** Returns the fields of certificate that depend on the current time. */
export function getCertificateState(certificate, settings, nowMs) {
  const daysLeft = getDaysLeft(certificate.expiresAt, nowMs);
  const status = getStatus(certificate, settings, nowMs);
  return {
    daysLeft,
    status,
    risk: getRisk(certificate, status, daysLeft),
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
