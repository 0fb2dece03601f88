import {
  describeProblems,
  formatCount,
  getTargetHost,
  isFaultFinding,
  isIpAddress,
  isValidEntry,
  listDistinct,
} from '@certleaf/domain';

import { listAlternativeNames } from '../../domain/certificates/detailsView.js';
import { formatShortDate, formatTimeOrDate } from '../../domain/format.js';

const NOT_CHECKED = { outcome: 'unknown', value: 'Couldn’t be checked' };
const MATCH_LABELS = { exact: 'Exact', wildcard: 'Wildcard' };

function getTrustItem(certificateView, snapshot) {
  const problem = describeProblems(certificateView).find(
    ({ code }) => isFaultFinding(code) && code !== 'hostnameMismatch',
  );
  // A finding that is newer than this app shows only in failureReason.
  if (problem || certificateView.failureReason === 'untrusted') {
    return {
      outcome: problem?.isAccepted ? 'accepted' : 'failed',
      label: 'Not trusted',
      value: problem?.shortTitle,
    };
  }
  return {
    outcome: 'passed',
    label: 'Trusted by browsers',
    value: snapshot?.chain.at(-1).name,
  };
}

function getNameItem({ acceptedFindings, findings, host }, snapshot) {
  if (findings.includes('hostnameMismatch')) {
    return acceptedFindings.includes('hostnameMismatch')
      ? {
          outcome: 'accepted',
          label: 'Name',
          value: 'Not covered, as expected',
        }
      : { outcome: 'failed', label: 'Name', value: 'Not covered' };
  }
  const [bestName] = snapshot ? listAlternativeNames(host, snapshot) : [];
  return {
    outcome: 'passed',
    label: 'Name matches',
    value: MATCH_LABELS[bestName?.kind],
  };
}

function getRevocationItem(
  { revocationStatus, notRevokedAsOf, findingDetails },
  nowMs,
) {
  switch (revocationStatus) {
    case 'good':
      return {
        outcome: 'passed',
        label: 'Not revoked',
        value: `As of ${formatTimeOrDate(notRevokedAsOf, nowMs)}`,
      };
    case 'revoked':
      return {
        outcome: 'failed',
        label: 'Revoked',
        value: `On ${formatShortDate(findingDetails.revoked.revokedAt, nowMs)}`,
      };
    default:
      return { ...NOT_CHECKED, label: 'Revocation' };
  }
}

function getFamilyName(address) {
  return address.includes(':') ? 'IPv6' : 'IPv4';
}

function getFamilyItem(
  label,
  { acceptedFindings, addresses, uncheckedAddresses, hasIpv6LookupFailed },
) {
  const entries = addresses.filter(
    ({ address }) => getFamilyName(address) === label,
  );
  if (entries.length > 0) {
    return { label, ...countValidServers(entries, acceptedFindings) };
  }
  // Release 1.0.0, whose entries have no snapshotId, skipped IPv6.
  const isIpv6Unchecked =
    hasIpv6LookupFailed ||
    uncheckedAddresses.length > 0 ||
    addresses.every(({ snapshotId }) => !snapshotId);
  return label === 'IPv6' && isIpv6Unchecked
    ? { ...NOT_CHECKED, label }
    : { outcome: 'absent', label, value: 'No public address' };
}

function countValidServers(entries, acceptedFindings) {
  const serverCount = listDistinct(entries, 'address').length;
  const faultyCount = listDistinct(
    entries.filter(entry => !isValidEntry(entry, acceptedFindings)),
    'address',
  ).length;
  return {
    outcome: faultyCount === 0 ? 'passed' : 'failed',
    value: `${serverCount - faultyCount} of ${formatCount(serverCount, 'server')}${faultyCount === 0 ? '' : ' OK'}`,
  };
}

/**
 * Returns [{outcome, label, value}] for a check that obtained a certificate.
 * outcome is passed, failed, accepted, unknown or absent. snapshot may be null.
 */
export function getChecklist({ certificateView, snapshot, nowMs }) {
  const targetHost = getTargetHost(certificateView);
  const familyNames = isIpAddress(targetHost)
    ? [getFamilyName(targetHost)]
    : ['IPv4', 'IPv6'];
  return [
    getTrustItem(certificateView, snapshot),
    getNameItem(certificateView, snapshot),
    getRevocationItem(certificateView, nowMs),
    ...familyNames.map(name => getFamilyItem(name, certificateView)),
  ];
}
