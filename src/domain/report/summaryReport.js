import { formatCount, formatUtcDate } from '@certleaf/domain';

import {
  RISK_APPEARANCES,
  STATUS_APPEARANCES,
} from '../certificates/certificateText.js';
import {
  CHECKED_STATUSES,
  getHealthHeadline,
  getHealthReport,
} from '../certificates/healthReport.js';
import { formatIssuerName } from '../certificates/issuers.js';
import { formatAdvice, TITLE_BY_SECTION } from '../certificates/issues.js';
import { sortByExpiry } from '../certificates/listOrder.js';
import { joinParts } from '../format.js';
import { paginateRows } from './paginateRows.js';
import {
  addHeading,
  formatReportEndpoint,
  getReportFileName,
  renderReport,
} from './renderReport.js';
import { getIssueView } from './reportIssues.js';
import { SUMMARY_TEMPLATE } from './summaryTemplate.js';

const UNKNOWN_VALUE = '–';

/**
 * Returns {html, fileName}. certificateViews are all certificates, unless they
 * are those with tag or, with isSelection, those that the user selected.
 */
export function createSummaryReport(
  certificateViews,
  nowMs,
  { tag = null, isSelection = false } = {},
) {
  const health = getHealthReport(certificateViews);
  const rows = sortByExpiry(certificateViews).map(getRow);
  const getSection = (heading, issues) =>
    addHeading(
      heading,
      issues.map(issue => getIssueView(issue, nowMs)),
    );
  const view = {
    documentTitle: joinParts(['Certificate health report', tag]),
    headline: joinParts([
      tag,
      formatCount(
        health.totalCount,
        isSelection ? 'selected certificate' : 'certificate',
      ),
      getHealthHeadline(health),
    ]),
    subtitle: getSubtitle(certificateViews, health),
    tiles: CHECKED_STATUSES.map(status => getTile(status, health.statusCounts)),
    distribution: getBars(health.distribution),
    issues: [
      ...getSection('Priority issues', health.priorityIssues),
      ...getSection(TITLE_BY_SECTION.review, health.reviewIssues),
    ],
    tables: addHeading(
      `${formatScope(tag, isSelection)}, by expiry`,
      paginateRows(rows).map(pageRows => ({ rows: pageRows })),
    ),
  };

  return {
    html: renderReport(SUMMARY_TEMPLATE, view, nowMs),
    fileName: getReportFileName(joinParts(['health-report', tag]), nowMs),
  };
}

function formatScope(tag, isSelection) {
  if (tag !== null) {
    return `Certificates tagged ${tag}`;
  }
  return isSelection ? 'Selected certificates' : 'All certificates';
}

/** Returns the dates of the oldest and the newest result, or null without one. */
function formatCheckPeriod(certificateViews) {
  const times = certificateViews.flatMap(view => view.lastCheckedAt ?? []);
  if (times.length === 0) {
    return null;
  }
  const firstDate = formatUtcDate(Math.min(...times));
  const lastDate = formatUtcDate(Math.max(...times));
  return firstDate === lastDate
    ? `Checked on ${lastDate}`
    : `Checked between ${firstDate} and ${lastDate}`;
}

function getSubtitle(certificateViews, { pausedCount, statusCounts }) {
  return joinParts([
    formatCheckPeriod(certificateViews),
    pausedCount > 0 && `${pausedCount} paused, shown in gray`,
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
    segments: Object.entries(bucket.countsByTone)
      .filter(([, count]) => count > 0)
      .map(([tone, count]) => ({
        tone,
        percent: Math.ceil((100 * count) / maxCount),
      })),
  }));
}

function formatDateCell(timeMs) {
  return timeMs === null ? UNKNOWN_VALUE : formatUtcDate(timeMs);
}

function getRow(certificateView) {
  const { status, risk, paused, label, issuer, daysLeft } = certificateView;
  const riskLabel = RISK_APPEARANCES[risk].shortLabel;

  return {
    endpoint: formatReportEndpoint(certificateView),
    note: joinParts([paused && 'Paused', formatAdvice(certificateView), label]),
    status: STATUS_APPEARANCES[status].label,
    tone: paused ? 'neutral' : STATUS_APPEARANCES[status].tone,
    risk: status === 'pending' ? UNKNOWN_VALUE : riskLabel,
    expiryDate: formatDateCell(certificateView.expiresAt),
    daysLeft: daysLeft ?? UNKNOWN_VALUE,
    issuer: issuer === null ? UNKNOWN_VALUE : formatIssuerName(issuer),
    checkDate: formatDateCell(certificateView.lastCheckedAt),
  };
}
