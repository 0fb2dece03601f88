import {
  describeProblems,
  formatUtcDateTime,
  getOutdatedAddresses,
} from '@certleaf/domain';

import { formatExpiry } from '../certificates/certificateText.js';

/** Returns describeProblems(certificate), plus a problem for a due renewal. */
export function getReportProblems(certificateView, nowMs) {
  const { status, risk, expiresAt } = certificateView;
  const problems = describeProblems(certificateView);
  // With reminders off, the status stays ok while the risk rises.
  const isExpiring =
    status === 'expiring' || (status === 'ok' && risk === 'high');
  if (!isExpiring) {
    return problems;
  }

  const severity = risk === 'high' ? 'danger' : 'warning';
  const causeCode = getExpiryCause(certificateView);
  if (problems.some(({ code }) => code === causeCode)) {
    return problems.map(problem =>
      problem.code === causeCode ? { ...problem, severity } : problem,
    );
  }

  const renewal = {
    code: 'renewalDue',
    severity,
    shortTitle: 'Renewal due',
    title: formatExpiry(expiresAt, nowMs),
    hint: `Renew it before ${formatUtcDateTime(expiresAt)}.`,
  };
  return [renewal, ...problems];
}

/** Returns the finding behind an expiry that renewing would not fix. */
function getExpiryCause(certificateView) {
  if (certificateView.expiringIntermediate) {
    return 'intermediateExpiresBeforeLeaf';
  }
  return getOutdatedAddresses(certificateView).length > 0
    ? 'addressCertificateMismatch'
    : null;
}
