import {
  describeProblems,
  formatList,
  listDistinct,
  updateExpiryFindings,
} from '@certleaf/domain';

import { formatShortDate, joinParts } from '../format.js';
import { getProblemIcon, STATUS_APPEARANCES } from './certificateText.js';

const TONE_ORDER = ['danger', 'warning', 'ok', 'neutral'];
const OUTDATED_PROBLEM = {
  code: 'addressCertificateMismatch',
  severity: 'warning',
  shortTitle: 'Older certificate',
  title: 'Older certificate',
  hint: 'Another server has replaced this certificate, so install the new one here too and reload.',
};

function compareTones(left, right) {
  return TONE_ORDER.indexOf(left) - TONE_ORDER.indexOf(right);
}

/**
 * Returns describeProblems for one entry of certificateView.addresses. The
 * findingDetails of its snapshot take precedence over those of the record.
 */
export function getEntryProblems(entry, { certificateView, snapshot, nowMs }) {
  const { failureReason, findings, notAfter } = entry;
  const problems = describeProblems({
    ...certificateView,
    addresses: [],
    failureReason,
    findings:
      notAfter === null
        ? findings
        : updateExpiryFindings(findings, { notAfter, isLeaf: true }, nowMs),
    findingDetails: {
      ...certificateView.findingDetails,
      ...snapshot?.findingDetails,
    },
  });
  return entry.isOutdated ? [...problems, OUTDATED_PROBLEM] : problems;
}

/** Returns "ECDSA and RSA · both until Apr 7" for the entries of one address. */
function describeValidity(entries, nowMs) {
  const dates = entries.map(({ notAfter }) => formatShortDate(notAfter, nowMs));
  if (new Set(dates).size > 1) {
    return joinParts(
      entries.map(({ keyType }, index) => `${keyType} until ${dates[index]}`),
    );
  }
  return joinParts([
    formatList(listDistinct(entries, 'keyType')),
    `${entries.length > 1 ? 'both until' : 'until'} ${dates[0]}`,
  ]);
}

/** Returns {address, worstEntry, icon, tone, title, caption} of an address. */
export function getServerRow(address, certificateView, nowMs) {
  const entries = certificateView.addresses.filter(
    entry => entry.address === address,
  );
  const [worstProblem] = entries
    .flatMap(entry =>
      getEntryProblems(entry, { certificateView, nowMs }).map(problem => ({
        ...problem,
        entry,
      })),
    )
    // CAA is a matter of DNS, not of a server.
    .filter(({ code }) => code !== 'caaForbidsIssuer')
    .sort((left, right) => compareTones(left.severity, right.severity));
  const row = {
    address,
    worstEntry: worstProblem?.entry ?? entries[0],
    title: address,
  };
  if (!worstProblem) {
    const { icon, tone } = STATUS_APPEARANCES.ok;
    return { ...row, icon, tone, caption: describeValidity(entries, nowMs) };
  }

  const { code, severity, shortTitle, entry } = worstProblem;
  const isOnOneKeyType = entries.some(
    other => other !== entry && !other.findings.includes(code),
  );
  return {
    ...row,
    icon: getProblemIcon(code),
    tone: severity,
    caption: joinParts([
      shortTitle,
      isOnOneKeyType && `${entry.keyType} only`,
      entry.notAfter >= nowMs &&
        `expires ${formatShortDate(entry.notAfter, nowMs)}`,
    ]),
  };
}

/** Returns one row per address, worst first. An unchecked one has no address. */
export function getServerRows(certificateView, nowMs) {
  return [
    ...listDistinct(certificateView.addresses, 'address')
      .map(address => getServerRow(address, certificateView, nowMs))
      .sort((left, right) => compareTones(left.tone, right.tone)),
    ...certificateView.uncheckedAddresses.map(address => ({
      icon: 'help-circle-outline',
      tone: 'neutral',
      title: address,
      caption: 'Not checked · Certleaf had no IPv6 route',
    })),
  ];
}
