import {
  describeProblems,
  getLeafKey,
  getProblemShortTitle,
  isAdviceFinding,
  isKnownProblem,
  omitAcceptedFindings,
} from '@certleaf/domain';

import { joinParts } from '../format.js';
import { memoizeByObject } from '../memoize.js';
import { isFaultStatus } from './certificateText.js';

export const TITLE_BY_SECTION = {
  priority: 'Fix first',
  review: 'Worth a look',
};

/** With reminders off, a certificate is ok until it expires, but at high risk. */
export function isExpiring({ risk, status }) {
  return status === 'expiring' || (status === 'ok' && risk === 'high');
}

export function needsAttention(certificateView) {
  const { paused, status } = certificateView;
  return !paused && (isFaultStatus(status) || isExpiring(certificateView));
}

/** Returns the failure reason or finding behind a fault status, or null. */
export function getFaultCode(certificateView) {
  return isFaultStatus(certificateView.status)
    ? describeProblems(certificateView)[0].code
    : null;
}

/** Returns the unaccepted advice, and the unknown findings that are not the fault. */
export function listAdviceCodes(certificateView) {
  const codes = omitAcceptedFindings(certificateView.findings, certificateView);
  return codes.filter(code =>
    isKnownProblem(code)
      ? isAdviceFinding(code)
      : code !== getFaultCode(certificateView),
  );
}

/** Returns "Weak key · Outdated TLS", or an empty string. */
export function formatAdvice(certificateView) {
  return joinParts(
    listAdviceCodes(certificateView).map(code =>
      getProblemShortTitle(code, certificateView),
    ),
  );
}

/**
 * Returns {code, section, key} for the fault or due renewal of a certificate,
 * then for each advice unless it is paused. section is a key of
 * TITLE_BY_SECTION. key is equal for the hosts that share a leaf and the issue.
 */
export const listIssues = memoizeByObject(certificateView => {
  const { paused, risk, status } = certificateView;
  const createIssue = (code, section) => ({
    code,
    section,
    key: [getLeafKey(certificateView), code, section, paused].join(),
  });
  const mainCode = isExpiring(certificateView)
    ? 'renewalDue'
    : getFaultCode(certificateView);
  const isPriority = !paused && (risk === 'high' || isFaultStatus(status));
  const mainIssues = mainCode
    ? [createIssue(mainCode, isPriority ? 'priority' : 'review')]
    : [];
  const adviceCodes = paused ? [] : listAdviceCodes(certificateView);
  return [
    ...mainIssues,
    ...adviceCodes.map(code => createIssue(code, 'review')),
  ];
});
