import { formatHostCount, HIGH_RISK_DAYS } from '@certleaf/domain';
import intersection from 'lodash/intersection.js';

import {
  formatCertificateExpiry,
  formatProblem,
  getProblemIcon,
  isExpiryCode,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import {
  formatDay,
  formatShortDate,
  formatTime,
  isSameDay,
  joinParts,
} from '../../domain/format.js';

/** Returns "since 06:00", "since yesterday" or "since Jan 3". */
function formatSince(timeMs, nowMs) {
  const time = isSameDay(timeMs, nowMs)
    ? formatTime(timeMs)
    : formatDay(timeMs, nowMs);
  return `since ${time}`;
}

function getSummaryParts({ code, section }, certificateView, nowMs) {
  const { daysLeft, expiresAt, paused, status, statusSince } = certificateView;
  const lastKnownExpiry =
    expiresAt !== null &&
    `last known expiry ${formatShortDate(expiresAt, nowMs)}`;
  const problem = formatProblem(code, certificateView, nowMs);
  if (paused) {
    return [
      'Paused',
      isExpiryCode(code) ? lastKnownExpiry : `last check: ${problem}`,
    ];
  }
  if (isExpiryCode(code) || section === 'review') {
    return [problem];
  }
  const isExpiryUrgent = daysLeft !== null && daysLeft <= HIGH_RISK_DAYS;
  const isLastKnown = status === 'error' && daysLeft < 0;
  return [
    problem,
    status === 'error' && formatSince(statusSince, nowMs),
    isExpiryUrgent &&
      (isLastKnown
        ? lastKnownExpiry
        : formatCertificateExpiry(certificateView, nowMs)),
  ];
}

function getAppearance({ code, section, certificateViews: [{ paused }] }) {
  if (paused) {
    return { icon: 'pause-circle-outline', tone: 'neutral' };
  }
  if (code === 'renewalDue') {
    return STATUS_APPEARANCES.expiring;
  }
  const tone = section === 'priority' ? 'danger' : 'warning';
  return { icon: getProblemIcon(code), tone };
}

/**
 * Returns {icon, tone, summary, badgeLabel}. summary has only what is true of
 * every host of issue. badgeLabel is null when summary holds the host count.
 */
export function describeIssue(issue, nowMs) {
  const { icon, tone } = getAppearance(issue);
  const { certificateViews, totalHostCount } = issue;
  const partLists = certificateViews.map(certificateView =>
    getSummaryParts(issue, certificateView, nowMs),
  );
  const countText = formatHostCount(certificateViews.length, totalHostCount);
  // "3 of 40 hosts left" is too wide for a badge.
  const isPartlyRenewed = certificateViews.length < totalHostCount;
  return {
    icon,
    tone,
    summary: joinParts([
      ...intersection(...partLists),
      isPartlyRenewed && countText,
    ]),
    badgeLabel: isPartlyRenewed ? null : countText,
  };
}
