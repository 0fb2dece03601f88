import { HIGH_RISK_DAYS, MEDIUM_RISK_DAYS } from '@certleaf/domain';

import { formatDay, formatTime, isSameDay, joinParts } from '../format.js';
import {
  formatAttentionCount,
  formatExpiry,
  getCertificateSummary,
  STATUS_APPEARANCES,
} from './certificateText.js';
import { needsAttention, sortByExpiry, STATUS_ORDER } from './listQuery.js';

const EXPIRY_BUCKETS = [
  { label: 'Past', severity: 'danger', maxDaysLeft: -1 },
  { label: '0–7', severity: 'danger', maxDaysLeft: HIGH_RISK_DAYS },
  { label: '8–30', severity: 'warning', maxDaysLeft: MEDIUM_RISK_DAYS },
  { label: '31–60', severity: 'ok', maxDaysLeft: 60 },
  { label: '61–90', severity: 'ok', maxDaysLeft: 90 },
  { label: '90+', severity: 'ok', maxDaysLeft: Infinity },
];

function countStatuses(certificateViews) {
  const counts = Object.fromEntries(STATUS_ORDER.map(status => [status, 0]));
  for (const { status } of certificateViews) {
    counts[status] += 1;
  }
  return counts;
}

function getDistribution(certificateViews) {
  const buckets = certificateViews
    .filter(({ daysLeft }) => daysLeft !== null)
    .map(({ daysLeft }) =>
      EXPIRY_BUCKETS.find(bucket => daysLeft <= bucket.maxDaysLeft),
    );
  return EXPIRY_BUCKETS.map(({ label, severity }) => ({
    label,
    severity,
    count: buckets.filter(bucket => bucket.label === label).length,
  }));
}

function isExpiryUrgent({ daysLeft }) {
  return daysLeft !== null && daysLeft <= HIGH_RISK_DAYS;
}

/** High risk is expired, invalid, or HIGH_RISK_DAYS as capped by autoRenewEnabled. */
function isPriority({ paused, risk, status }) {
  return !paused && (risk === 'high' || status === 'error');
}

/** With reminders off, a certificate is "ok" until it expires. */
function getIssueStatus({ status }) {
  return status === 'ok' ? 'expiring' : status;
}

function getIssueRank(certificateView) {
  return STATUS_ORDER.indexOf(getIssueStatus(certificateView));
}

/** Returns the priority certificates by status, then by expiry. */
function listPriorityCertificates(certificateViews) {
  return sortByExpiry(certificateViews.filter(isPriority)).sort(
    (first, second) => getIssueRank(first) - getIssueRank(second),
  );
}

/** Returns "since 06:00", "since yesterday" or "since Jan 3". */
function formatSince(timeMs, nowMs) {
  const time = isSameDay(timeMs, nowMs)
    ? formatTime(timeMs)
    : formatDay(timeMs, nowMs);
  return `since ${time}`;
}

function getIssueSummary(certificateView, status, nowMs) {
  const hasExpiryText = status !== 'expired' && isExpiryUrgent(certificateView);
  return joinParts([
    status !== 'expiring' && getCertificateSummary(certificateView, nowMs),
    status === 'error' && formatSince(certificateView.statusSince, nowMs),
    hasExpiryText && formatExpiry(certificateView.expiresAt, nowMs),
  ]);
}

function createIssue(certificateView, nowMs) {
  const status = getIssueStatus(certificateView);
  const { tone, icon } = STATUS_APPEARANCES[status];
  return {
    certificateView,
    severity: tone,
    icon,
    summary: getIssueSummary(certificateView, status, nowMs),
  };
}

/**
 * Summarizes certificates, which have getCertificateState merged in. The
 * counts and the distribution include paused certificates; attentionCount and
 * priorityIssues do not.
 */
export function getHealthReport(certificateViews, nowMs) {
  const statusCounts = countStatuses(certificateViews);
  const { ok, expiring, expired, invalid, error } = statusCounts;
  return {
    totalCount: certificateViews.length,
    pausedCount: certificateViews.filter(({ paused }) => paused).length,
    attentionCount: certificateViews.filter(needsAttention).length,
    statusCounts,
    severityCounts: {
      ok,
      warning: expiring,
      danger: expired + invalid + error,
    },
    priorityIssues: listPriorityCertificates(certificateViews).map(
      certificateView => createIssue(certificateView, nowMs),
    ),
    distribution: getDistribution(certificateViews),
  };
}

/** Returns the one-line summary of a health report. */
export function getHealthHeadline(report) {
  const { attentionCount, pausedCount, statusCounts, totalCount } = report;
  if (attentionCount > 0) {
    return formatAttentionCount(attentionCount);
  }
  if (pausedCount === totalCount) {
    return 'Monitoring is paused';
  }
  if (statusCounts.pending === totalCount) {
    return 'Waiting for the first checks';
  }
  return statusCounts.ok === totalCount
    ? 'All healthy'
    : 'Nothing needs attention';
}
