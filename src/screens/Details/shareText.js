import { formatEndpoint, formatUtcDateTime } from '@certleaf/domain';

import { isFaultStatus } from '../../domain/certificates/certificateText.js';
import { isLastKnown } from '../../domain/certificates/detailsView.js';

/** Returns a sentence on whether the leaf changed after checkedAt; null if unknown. */
function describeLeafChange(certificateView, snapshot, checkedAt) {
  if (certificateView.replacementTimes.some(timeMs => timeMs > checkedAt)) {
    return 'The certificate has been replaced since.';
  }
  if (snapshot?.firstSeenAt > checkedAt) {
    return 'This certificate was first seen after it.';
  }
  return snapshot && !isLastKnown(certificateView)
    ? 'The certificate hasn’t changed since.'
    : null;
}

/**
 * Returns {checkedAt, changeText} for the last check before the current fault,
 * or null when there is no fault or no such check. snapshot may be null.
 */
export function getLastGoodCheck(certificateView, snapshot) {
  const { acceptedFindings, recentChecks } = certificateView;
  const check = recentChecks.findLast(
    ({ status, finding }) =>
      !isFaultStatus(status) &&
      (!finding || acceptedFindings.includes(finding)),
  );
  if (!check || !isFaultStatus(certificateView.status)) {
    return null;
  }
  const { checkedAt } = check;
  return {
    checkedAt,
    changeText: describeLeafChange(certificateView, snapshot, checkedAt),
  };
}

function describeLastGoodCheck(certificateView, snapshot) {
  const check = getLastGoodCheck(certificateView, snapshot);
  return check
    ? `Last good check: ${formatUtcDateTime(check.checkedAt)}. ${check.changeText ?? 'Whether the certificate has changed since is unknown.'}`
    : 'No good check is on record.';
}

/**
 * Returns the plain text that tells someone else about problems, each a
 * {title, hint}. Its times are in UTC, because the reader's zone is unknown.
 */
export function formatShareText(certificateView, snapshot, problems) {
  const { expiresAt, lastCheckedAt, status } = certificateView;
  const expiryName = isLastKnown(certificateView)
    ? 'Last known expiry'
    : 'Expiry';
  const facts = [
    expiresAt !== null && `${expiryName}: ${formatUtcDateTime(expiresAt)}.`,
    `Checked by Certleaf: ${formatUtcDateTime(lastCheckedAt)}.`,
    isFaultStatus(status) && describeLastGoodCheck(certificateView, snapshot),
  ];
  return [
    formatEndpoint(certificateView),
    ...problems.map(({ title, hint }) => (hint ? `${title}\n${hint}` : title)),
    facts.filter(Boolean).join('\n'),
  ].join('\n\n');
}
