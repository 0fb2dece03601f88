import {
  describeProblems,
  getOutdatedAddresses,
  getTroubleshootingGuide,
  isWatchOpen,
} from '@certleaf/domain';

import { isRenewalUndone } from './renewalView.js';

/** Returns [{ code, title, steps, command }]: one guide per problem, or else one for the renewal. */
export function getGuides(certificateView) {
  const { renewalWatch } = certificateView;
  const isNewLeafIssued =
    isRenewalUndone(certificateView) ||
    (isWatchOpen(renewalWatch) && renewalWatch.startedBy === 'user');
  const problems = describeProblems(certificateView);
  const topics = problems.map(({ code, title }) => ({ code, title }));
  const isRenewalExplained =
    getOutdatedAddresses(certificateView).length > 0 ||
    problems.some(
      ({ code, severity }) =>
        severity === 'danger' || code === 'intermediateExpiresBeforeLeaf',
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
