import {
  describeProblems,
  formatUtcDateTime,
  getOutdatedAddresses,
} from '@certleaf/domain';

import { formatExpiry } from '../certificates/certificateText.js';
import { isExpiring } from '../certificates/issues.js';

/** Returns the finding behind an expiry that renewing would not fix. */
function getExpiryCause(certificateView) {
  if (certificateView.expiringIntermediate) {
    return 'intermediateExpiresBeforeLeaf';
  }
  return getOutdatedAddresses(certificateView).length > 0
    ? 'addressCertificateMismatch'
    : null;
}

/** Returns the problem that says how to prevent the expiry of certificateView. */
export function getRenewalProblem(certificateView, nowMs) {
  const { expiresAt, risk } = certificateView;
  const causeCode = getExpiryCause(certificateView);
  // An accepted finding still explains the expiry.
  const problem = describeProblems({
    ...certificateView,
    acceptedFindings: [],
  }).find(({ code }) => code === causeCode) ?? {
    code: 'renewalDue',
    shortTitle: 'Renewal due',
    title: formatExpiry(expiresAt, nowMs),
    hint: `Renew it before ${formatUtcDateTime(expiresAt)}.`,
  };
  return { ...problem, severity: risk === 'high' ? 'danger' : 'warning' };
}

/** Returns describeProblems(certificateView), led by the problem of a due renewal. */
export function getReportProblems(certificateView, nowMs) {
  const problems = describeProblems(certificateView);
  if (!isExpiring(certificateView)) {
    return problems;
  }
  const renewal = getRenewalProblem(certificateView, nowMs);
  return [renewal, ...problems.filter(({ code }) => code !== renewal.code)];
}
