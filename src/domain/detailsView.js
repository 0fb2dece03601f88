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

function getFailureTitle(certificate, failureReason) {
  const [problem] = describeProblems({
    ...certificate,
    failureReason,
    findings: [],
  });
  return problem.shortTitle;
}

/** Returns the badge of an entry of certificate.addresses. */
export function getAddressBadge(entry, certificate) {
  if (entry.sha256 === null) {
    const label = getFailureTitle(certificate, entry.failureReason);
    return { label, tone: 'danger' };
  }
  if (getOutdatedAddresses(certificate).includes(entry)) {
    return { label: 'Older certificate', tone: 'warning' };
  }
  if (entry.sha256 === certificate.sha256) {
    return { label: 'This certificate', tone: 'neutral' };
  }
  const isNewer = entry.notAfter > certificate.notAfter;
  return {
    label: isNewer ? 'Newer certificate' : 'Another certificate',
    tone: 'link',
  };
}

/** Returns "OK" or "Timed out" for an entry of certificate.recentChecks. */
export function getCheckTitle({ status, failureReason }, certificate) {
  return failureReason === 'none' || status === 'expired'
    ? STATUS_APPEARANCES[status].label
    : getFailureTitle(certificate, failureReason);
}
