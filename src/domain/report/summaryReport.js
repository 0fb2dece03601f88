import {
  formatCount,
  formatEndpoint,
  formatUtcDate,
  formatUtcDateTime,
} from '@certleaf/domain';

import {
  formatExpiry,
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../certificates/certificateText.js';
import {
  getHealthHeadline,
  getHealthReport,
} from '../certificates/healthReport.js';
import { sortByExpiry } from '../certificates/listQuery.js';
import { joinParts } from '../format.js';
import { paginateRows } from './paginateRows.js';
import { addHeading, getReportFileName, renderReport } from './renderReport.js';
import { getReportProblems } from './reportProblems.js';
import { SUMMARY_TEMPLATE } from './summaryTemplate.js';

const TILE_STATUSES = ['ok', 'expiring', 'expired', 'invalid', 'error'];
const UNKNOWN_VALUE = '–';

/** Returns {html, fileName} for certificates that have their current state. */
export function createSummaryReport(certificateViews, lastSyncedAt, nowMs) {
  const health = getHealthReport(certificateViews, nowMs);
  const rows = sortByExpiry(certificateViews).map(getRow);
  const view = {
    documentTitle: 'Certificate health report',
    headline: joinParts([
      formatCount(health.totalCount, 'certificate'),
      getHealthHeadline(health),
    ]),
    subtitle: getSubtitle(health, lastSyncedAt),
    tiles: TILE_STATUSES.map(status => getTile(status, health.statusCounts)),
    distribution: getBars(health.distribution),
    issues: addHeading(
      'Priority issues',
      health.priorityIssues.map(issue => getIssue(issue, nowMs)),
    ),
    tables: addHeading(
      'All certificates, by expiry',
      paginateRows(rows).map(pageRows => ({ rows: pageRows })),
    ),
  };

  return {
    html: renderReport(SUMMARY_TEMPLATE, view, nowMs),
    fileName: getReportFileName('health-report', nowMs),
  };
}

function getSubtitle({ pausedCount, statusCounts }, lastSyncedAt) {
  return joinParts([
    lastSyncedAt && `Results as of ${formatUtcDateTime(lastSyncedAt)}`,
    pausedCount > 0 && `${pausedCount} paused`,
    statusCounts.pending > 0 && `${statusCounts.pending} not checked yet`,
  ]);
}

function getTile(status, statusCounts) {
  const { label, tone } = STATUS_APPEARANCES[status];
  const count = statusCounts[status];
  return { caption: label, value: count, tone: count > 0 ? tone : 'neutral' };
}

function getBars(distribution) {
  const maxCount = Math.max(1, ...distribution.map(({ count }) => count));
  return distribution.map(bucket => ({
    ...bucket,
    percent: Math.ceil((100 * bucket.count) / maxCount),
  }));
}

// issue.summary is not used: its "since yesterday" would go stale in a saved file.
function getIssue({ certificateView, severity }, nowMs) {
  const { status, statusSince, expiresAt } = certificateView;

  return {
    endpoint: formatEndpoint(certificateView),
    severity,
    summary: joinParts([
      status === 'error' && `Failing since ${formatUtcDate(statusSince)}`,
      status === 'invalid' && STATUS_APPEARANCES.invalid.label,
      expiresAt !== null && formatExpiry(expiresAt, nowMs),
    ]),
    problems: getReportProblems(certificateView, nowMs),
  };
}

function getRow(certificateView) {
  const { status, risk, paused, label, expiresAt, daysLeft } = certificateView;
  const riskLabel = RISK_APPEARANCES[risk].shortLabel;

  return {
    endpoint: formatEndpoint(certificateView),
    note: joinParts([paused && 'Paused', label]),
    status: STATUS_APPEARANCES[status].label,
    tone: paused ? 'neutral' : STATUS_APPEARANCES[status].tone,
    risk: status === 'pending' ? UNKNOWN_VALUE : riskLabel,
    expiryDate: expiresAt === null ? UNKNOWN_VALUE : formatUtcDate(expiresAt),
    daysLeft: daysLeft < 0 ? 'Past' : (daysLeft ?? UNKNOWN_VALUE),
    issuer: certificateView.issuer ?? UNKNOWN_VALUE,
  };
}
