import { groupItems } from '@certleaf/domain';

import {
  formatAttentionCount,
  isExpiryCode,
  STATUS_APPEARANCES,
} from './certificateText.js';
import { getDistribution } from './expiryBuckets.js';
import { listIssues, needsAttention } from './issues.js';
import { sortCertificates } from './listOrder.js';
import { countRenewalsByLeaf } from './renewalCounts.js';

/** The statuses after a check, in the order in which a report counts them. */
export const CHECKED_STATUSES = [
  'ok',
  'expiring',
  'expired',
  'invalid',
  'error',
];

function countStatuses(certificateViews) {
  const counts = Object.fromEntries(
    Object.keys(STATUS_APPEARANCES).map(status => [status, 0]),
  );
  for (const { status } of certificateViews) {
    counts[status] += 1;
  }
  return counts;
}

/**
 * Returns each distinct issue with its certificateViews, most urgent first.
 * For an expiry, totalHostCount includes the hosts that have renewed the leaf.
 */
function groupIssues(certificateViews) {
  const affectedViews = sortCertificates(
    certificateViews.filter(view => listIssues(view).length > 0),
    ['urgency', 'expiry', 'domain'],
  );
  const occurrences = affectedViews.flatMap(view =>
    listIssues(view).map(issue => ({ issue, view })),
  );
  const renewalCounts = countRenewalsByLeaf(certificateViews);
  return groupItems(occurrences, ({ issue }) => issue.key).map(group => {
    const { issue, view } = group[0];
    const renewedCount = isExpiryCode(issue.code)
      ? (renewalCounts[view.sha256] ?? 0)
      : 0;
    return {
      ...issue,
      certificateViews: group.map(occurrence => occurrence.view),
      totalHostCount: group.length + renewedCount,
    };
  });
}

/** The counts already show due renewals, so they follow the other issues. */
function moveRenewalsLast(issues) {
  return [
    ...issues.filter(({ code }) => code !== 'renewalDue'),
    ...issues.filter(({ code }) => code === 'renewalDue'),
  ];
}

/** Returns the number of certificates that have any of issues. */
export function countAffectedCertificates(issues) {
  return new Set(issues.flatMap(issue => issue.certificateViews)).size;
}

/**
 * Summarizes certificateViews. The status of a paused certificate is only the
 * last known one, so it is not in statusCounts and its tone is neutral.
 */
export function getHealthReport(certificateViews) {
  const activeViews = certificateViews.filter(({ paused }) => !paused);
  const pausedCount = certificateViews.length - activeViews.length;
  const statusCounts = countStatuses(activeViews);
  const { ok, expiring, expired, invalid, error, pending } = statusCounts;
  const issues = groupIssues(certificateViews);
  return {
    totalCount: certificateViews.length,
    pausedCount,
    attentionCount: activeViews.filter(needsAttention).length,
    statusCounts,
    countsByTone: {
      ok,
      warning: expiring,
      danger: expired + invalid + error,
      neutral: pending + pausedCount,
    },
    priorityIssues: issues.filter(({ section }) => section === 'priority'),
    reviewIssues: moveRenewalsLast(
      issues.filter(({ section }) => section === 'review'),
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
  if (report.reviewIssues.length > 0) {
    return `${countAffectedCertificates(report.reviewIssues)} worth a look`;
  }
  if (statusCounts.ok === 0) {
    return 'Waiting for the first checks';
  }
  return statusCounts.ok === totalCount
    ? 'All healthy'
    : 'Nothing needs attention';
}
