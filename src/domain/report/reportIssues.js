import {
  formatHostCount,
  formatUtcDate,
  getSharedLeafName,
  groupItems,
} from '@certleaf/domain';
import intersection from 'lodash/intersection.js';

import {
  formatCertificateExpiry,
  STATUS_APPEARANCES,
} from '../certificates/certificateText.js';
import { listAdviceCodes } from '../certificates/issues.js';
import { joinParts } from '../format.js';
import { getRenewalProblem, getReportProblems } from './reportProblems.js';
import { formatReportEndpoint } from './renderReport.js';

function describePaused({ expiresAt, lastCheckedAt }) {
  const hint = `Last checked on ${formatUtcDate(lastCheckedAt)}. Resume it to see what it serves now.`;
  return {
    tone: 'neutral',
    summaryParts: [
      'Paused',
      expiresAt !== null && `Last known expiry ${formatUtcDate(expiresAt)}`,
    ],
    problems: [{ shortTitle: 'Not monitored', hint }],
  };
}

/** Returns {tone, summaryParts, problems} for one host of the issue with code. */
function describeHost(code, certificateView, nowMs) {
  const { expiresAt, paused, status, statusSince } = certificateView;
  if (paused) {
    return describePaused(certificateView);
  }
  if (code === 'renewalDue') {
    return {
      tone: STATUS_APPEARANCES.expiring.tone,
      summaryParts: [formatCertificateExpiry(certificateView, nowMs)],
      problems: [getRenewalProblem(certificateView, nowMs)],
    };
  }
  const problems = getReportProblems(certificateView, nowMs);
  const adviceCodes = listAdviceCodes(certificateView);
  if (adviceCodes.includes(code)) {
    return {
      tone: 'warning',
      summaryParts: ['Recommended'],
      problems: problems.filter(problem => problem.code === code),
    };
  }
  return {
    tone: 'danger',
    summaryParts:
      status === 'error'
        ? [
            'Error',
            `Failing since ${formatUtcDate(statusSince)}`,
            expiresAt !== null &&
              `Last known expiry ${formatUtcDate(expiresAt)}`,
          ]
        : [
            status === 'invalid' && 'Invalid',
            formatCertificateExpiry(certificateView, nowMs),
          ],
    problems: problems.filter(problem => !adviceCodes.includes(problem.code)),
  };
}

/** Returns each distinct problem once, with its endpoints unless all hosts have it. */
function mergeProblems(hosts) {
  const problems = hosts.flatMap(host =>
    host.problems.map(problem => ({ ...problem, endpoint: host.endpoint })),
  );
  return groupItems(problems, ({ hint }) => hint).map(group => ({
    shortTitle: group[0].shortTitle,
    hint: group[0].hint,
    scope:
      group.length < hosts.length &&
      group.map(({ endpoint }) => endpoint).join(', '),
  }));
}

/** Returns the template's view of an issue of getHealthReport. */
export function getIssueView(
  { code, certificateViews, totalHostCount },
  nowMs,
) {
  const hosts = certificateViews.map(certificateView => ({
    endpoint: formatReportEndpoint(certificateView),
    ...describeHost(code, certificateView, nowMs),
  }));
  const isShared = hosts.length > 1;
  return {
    title: isShared
      ? `${getSharedLeafName(certificateViews)} · ${formatHostCount(hosts.length, totalHostCount)}`
      : hosts[0].endpoint,
    tone: hosts[0].tone,
    summary: joinParts(intersection(...hosts.map(host => host.summaryParts))),
    problems: mergeProblems(hosts),
    endpoints: isShared ? hosts.map(({ endpoint }) => endpoint) : [],
  };
}
