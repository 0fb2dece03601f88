import {
  describeProblems,
  getOutdatedAddresses,
  getSanMatch,
} from '@certleaf/domain';

import { STATUS_APPEARANCES } from './certificateText.js';

const SAN_MATCH_ORDER = ['exact', 'wildcard', null];

/** Returns [{ san, match }] with the names that cover host first. */
export function sortSansByMatch(host, sans) {
  return sans
    .map(san => ({ san, match: getSanMatch(host, san) }))
    .sort(
      (first, second) =>
        SAN_MATCH_ORDER.indexOf(first.match) -
        SAN_MATCH_ORDER.indexOf(second.match),
    );
}

function getFailureTitle(certificateView, failureReason) {
  const [problem] = describeProblems({
    ...certificateView,
    failureReason,
    findings: [],
  });
  return problem.shortTitle;
}

/** Returns the badge of an entry of certificate.addresses. */
export function getAddressBadge(entry, certificateView) {
  if (entry.sha256 === null) {
    const label = getFailureTitle(certificateView, entry.failureReason);
    return { label, tone: 'danger' };
  }
  if (getOutdatedAddresses(certificateView).includes(entry)) {
    return { label: 'Older certificate', tone: 'warning' };
  }
  if (entry.sha256 === certificateView.sha256) {
    return { label: 'This certificate', tone: 'neutral' };
  }
  const isNewer = entry.notAfter > certificateView.notAfter;
  return {
    label: isNewer ? 'Newer certificate' : 'Another certificate',
    tone: 'link',
  };
}

/** Returns "OK" or "Timed out" for an entry of certificate.recentChecks. */
export function getCheckTitle({ status, failureReason }, certificateView) {
  return failureReason === 'none' || status === 'expired'
    ? STATUS_APPEARANCES[status].label
    : getFailureTitle(certificateView, failureReason);
}
