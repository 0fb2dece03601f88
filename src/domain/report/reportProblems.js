import { describeProblems, formatUtcDateTime } from '@certleaf/domain';
import { formatExpiry } from '../certificateText.js';

/** Returns describeProblems(certificate), led by a renewal that is due. */
export function getReportProblems(certificate, nowMs) {
  const { status, expiresAt, expiringIntermediate } = certificate;
  const problems = describeProblems(certificate);
  // An intermediate that expires first has a finding and a fix of its own.
  if (status !== 'expiring' || expiringIntermediate) {
    return problems;
  }

  const renewal = {
    code: 'renewalDue',
    severity: certificate.risk === 'high' ? 'danger' : 'warning',
    title: formatExpiry(expiresAt, nowMs),
    hint: `Renew it before ${formatUtcDateTime(expiresAt)}.`,
  };
  return [renewal, ...problems];
}
