import {
  describeProblems,
  formatCount,
  formatShortEndpoint,
  getDaysLeft,
  getFindingEffect,
  getProblemShortTitle,
  HOUR_MS,
  isAdviceFinding,
  isKnownProblem,
} from '@certleaf/domain';

import { getErrorMessage } from '../errors/errorMessages.js';

/** Every status, worst first, with its label and the tone of its badge. */
export const STATUS_APPEARANCES = {
  expired: { label: 'Expired', tone: 'danger', icon: 'clock-alert-outline' },
  invalid: { label: 'Invalid', tone: 'danger', icon: 'link-variant-off' },
  error: { label: 'Error', tone: 'danger', icon: 'lan-disconnect' },
  expiring: { label: 'Expiring', tone: 'warning', icon: 'clock-outline' },
  pending: { label: 'Pending', tone: 'neutral', icon: 'timer-sand' },
  ok: { label: 'OK', tone: 'ok', icon: 'check-circle-outline' },
};

export function isFaultStatus(status) {
  return STATUS_APPEARANCES[status].tone === 'danger';
}

/** Every risk, worst first. */
export const RISK_APPEARANCES = {
  high: { label: 'High risk', shortLabel: 'High', tone: 'danger' },
  medium: { label: 'Medium risk', shortLabel: 'Medium', tone: 'warning' },
  low: { label: 'Low risk', shortLabel: 'Low', tone: 'ok' },
};

export const CHAIN_ROLE_LABELS = {
  leaf: 'Leaf',
  intermediate: 'Intermediate',
  anchor: 'Trust anchor',
  unused: 'Sent, but not on the path',
};

/**
 * Returns "Expires in 5 days" or "Expired 3 days ago". Both counts are
 * getDaysLeft, as in the CSV and the PDF. That counts a started day after expiry
 * as a whole one, so the first two days are given in hours.
 */
export function formatExpiry(expiresAt, nowMs) {
  const daysLeft = getDaysLeft(expiresAt, nowMs);
  if (daysLeft < -2) {
    return `Expired ${formatCount(-daysLeft, 'day')} ago`;
  }
  if (daysLeft < 0) {
    const hourCount = Math.floor((nowMs - expiresAt) / HOUR_MS);
    return hourCount === 0
      ? 'Just expired'
      : `Expired ${formatCount(hourCount, 'hour')} ago`;
  }
  return daysLeft === 0
    ? 'Expires within 24 hours'
    : `Expires in ${formatCount(daysLeft, 'day')}`;
}

/** Like formatExpiry, but "Chain expired 9 days ago" if an intermediate expired first. */
export function formatCertificateExpiry(certificate, nowMs) {
  const { expiresAt, expiringIntermediate } = certificate;
  const expiry = formatExpiry(expiresAt, nowMs);
  return expiringIntermediate !== null && expiresAt < nowMs
    ? `Chain ${expiry.toLowerCase()}`
    : expiry;
}

/** Returns whether code, of a problem or an issue, is about expiresAt. */
export function isExpiryCode(code) {
  return ['expired', 'intermediateExpired', 'renewalDue'].includes(code);
}

/** Returns "Incomplete chain" or "Expired 3 days ago" for the code of an issue. */
export function formatProblem(code, certificateView, nowMs) {
  return isExpiryCode(code)
    ? formatCertificateExpiry(certificateView, nowMs)
    : getProblemShortTitle(code, certificateView);
}

/** Returns the fraction of the lifetime that is left, from 0 to 1. */
export function getRemainingRatio({ notBefore, expiresAt }, nowMs) {
  if (expiresAt === null || expiresAt <= nowMs) {
    return 0;
  }
  return (expiresAt - nowMs) / (expiresAt - Math.min(notBefore, nowMs));
}

export function formatAttentionCount(count) {
  return formatCount(count, 'needs attention', 'need attention');
}

/** Returns the icon of a failure reason, a finding or renewalDue. */
export function getProblemIcon(code) {
  if (!isKnownProblem(code)) {
    return 'information-outline';
  }
  if (isAdviceFinding(code)) {
    return 'alert-outline';
  }
  if (code === 'renewalDue') {
    return STATUS_APPEARANCES.expiring.icon;
  }
  if (code === 'revoked') {
    return 'cancel';
  }
  const status = getFindingEffect(code)?.status ?? 'error';
  return STATUS_APPEARANCES[status].icon;
}

/** Returns "Let's Encrypt (R11)" for a Snapshot. */
export function formatIssuer({ issuer, issuerCN, issuerOrganization }) {
  if (issuerOrganization && issuerCN && issuerOrganization !== issuerCN) {
    return `${issuerOrganization} (${issuerCN})`;
  }
  return issuerOrganization || issuerCN || issuer || 'None';
}

/** Returns the snackbar text for the record that an on-demand check returned. */
export function getCheckResultMessage(certificate) {
  const problem = describeProblems(certificate).find(
    ({ isAccepted }) => !isAccepted,
  );
  const summary =
    problem?.title ??
    formatExpiry(certificate.expiresAt, certificate.lastCheckedAt);
  return `Checked ${formatShortEndpoint(certificate)}. ${summary}.`;
}

/** Returns the snackbar text for an on-demand check whose request failed. */
export function getCheckErrorMessage(certificate, error) {
  return `Couldn’t check ${formatShortEndpoint(certificate)}. ${getErrorMessage(error)}`;
}
