import {
  describeProblems,
  getOutdatedAddresses,
  getTroubleshootingGuide,
  isWatchOpen,
} from '@certleaf/domain';

import { isRenewalUndone } from './renewalView.js';

/**
 * Returns [{ code, title, steps, command }]: one guide per problem, or else one
 * for the renewal. An expired leaf that another host (hasMissedRenewal) or
 * address has renewed gets only the guide to installing its successor.
 */
export function getGuides(certificateView, { hasMissedRenewal = false } = {}) {
  const { renewalWatch } = certificateView;
  const isNewLeafIssued =
    hasMissedRenewal ||
    isRenewalUndone(certificateView) ||
    (isWatchOpen(renewalWatch) && renewalWatch.startedBy === 'user');
  const isOutdated = getOutdatedAddresses(certificateView).length > 0;
  const isRenewedElsewhere = hasMissedRenewal || isOutdated;
  const problems = describeProblems(certificateView).filter(
    ({ code, isAccepted }) =>
      !isAccepted && !(isRenewedElsewhere && code === 'expired'),
  );
  const topics = problems.map(({ code, title }) => ({ code, title }));
  const isRenewalExplained = problems.some(
    ({ code, severity }) =>
      severity === 'danger' ||
      code === 'intermediateExpiresBeforeLeaf' ||
      (code === 'addressCertificateMismatch' && isOutdated),
  );

  if (!isRenewalExplained && isNewLeafIssued) {
    topics.unshift({
      code: 'renewalStalled',
      title: 'Serve the new certificate',
    });
  } else if (!isRenewalExplained && certificateView.status === 'expiring') {
    topics.unshift({ code: 'renewalDue', title: 'Renew the certificate' });
  }
  return topics.map(topic => ({
    ...topic,
    ...getTroubleshootingGuide(topic.code, certificateView),
  }));
}
