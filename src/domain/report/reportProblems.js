import { describeProblems, formatUtcDateTime } from '@certleaf/domain';
import { formatExpiry } from '../certificateText.js';

/** Returns describeProblems(certificate), led by a renewal that is due. */
export function getReportProblems(certificate, nowMs) {
  const { status, risk, expiresAt, expiringIntermediate } = certificate;
  const problems = describeProblems(certificate);
  // With reminders off, the status stays ok while the risk rises.
  const isRenewalDue =
    status === 'expiring' || (status === 'ok' && risk === 'high');
  // An intermediate that expires first has a finding and a fix of its own.
  if (!isRenewalDue || expiringIntermediate) {
    return problems;
  }

  const renewal = {
    code: 'renewalDue',
    severity: risk === 'high' ? 'danger' : 'warning',
    shortTitle: 'Renewal due',
    title: formatExpiry(expiresAt, nowMs),
    hint: `Renew it before ${formatUtcDateTime(expiresAt)}.`,
  };
  return [renewal, ...problems];
}
