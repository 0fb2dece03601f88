import {
  describeProblems,
  formatList,
  getOutdatedAddresses,
  getTroubleshootingGuide,
  listDistinct,
} from '@certleaf/domain';

import { formatExpiry } from '../../domain/certificates/certificateText.js';
import { formatDate } from '../../domain/format.js';

const WATCH_APPEARANCES = {
  idle: {
    label: 'Idle',
    title: 'No renewal due',
    tone: 'neutral',
    icon: 'calendar-check-outline',
  },
  due: {
    label: 'Due',
    title: 'Renewal due',
    tone: 'warning',
    icon: 'clock-outline',
  },
  watching: {
    label: 'Watching',
    title: 'Awaiting renewal',
    tone: 'link',
    icon: 'eye-outline',
  },
  stalled: {
    label: 'Stalled',
    title: 'Renewal not confirmed',
    tone: 'warning',
    icon: 'timer-sand',
  },
  confirmed: {
    label: 'Confirmed',
    title: 'Renewal complete',
    tone: 'ok',
    icon: 'check-circle-outline',
  },
};

function isWatchOpen({ state }) {
  return state === 'watching' || state === 'stalled';
}

/** A watch starts at a check, which can be a day after the renewal is due. */
function isDueWithoutWatch({ lastCheckedAt, renewalWatch, status }) {
  const { state, confirmedAt } = renewalWatch;
  // A short-lived certificate is already due when its renewal is confirmed.
  const isJustConfirmed = state === 'confirmed' && confirmedAt >= lastCheckedAt;
  return (
    ['expiring', 'expired'].includes(status) &&
    !isWatchOpen(renewalWatch) &&
    !isJustConfirmed
  );
}

/** Returns the {label, title, tone, icon} of the renewal watch of certificate. */
export function getWatchAppearance(certificateView) {
  const { state, startedBy } = certificateView.renewalWatch;
  if (isDueWithoutWatch(certificateView)) {
    return WATCH_APPEARANCES.due;
  }
  return state === 'stalled' && startedBy === 'automatic'
    ? { ...WATCH_APPEARANCES.stalled, title: 'Not renewed yet' }
    : WATCH_APPEARANCES[state];
}

function describePartialRenewal(certificateView, outdatedEntries, nowMs) {
  const servingEntries = certificateView.addresses.filter(
    ({ sha256 }) => sha256 !== null,
  );
  const serverCount = listDistinct(servingEntries, 'address').length;
  const addresses = listDistinct(outdatedEntries, 'address');
  const renewedCount = serverCount - addresses.length;
  const expiry = formatExpiry(outdatedEntries[0].notAfter, nowMs).toLowerCase();
  return [
    `${renewedCount} of ${serverCount} servers ${renewedCount === 1 ? 'has' : 'have'} the new certificate.`,
    `${formatList(addresses)} still ${addresses.length === 1 ? 'serves' : 'serve'} the one that ${expiry}.`,
  ].join(' ');
}

function describeOpenWatch(certificateView, nowMs) {
  const { status, sha256, notAfter, renewalWatch } = certificateView;
  const outdatedEntries = getOutdatedAddresses(certificateView);
  if (status === 'error' || status === 'pending') {
    return 'Certleaf can’t confirm the renewal until a check gets a certificate from this host.';
  }
  if (outdatedEntries.length > 0) {
    return describePartialRenewal(certificateView, outdatedEntries, nowMs);
  }
  if (sha256 !== renewalWatch.oldSha256) {
    return status === 'invalid'
      ? 'A new certificate is served, but it has a problem. The renewal counts once that is fixed.'
      : 'Another certificate is served, but it doesn’t last longer than the old one.';
  }
  return `The server still sends the certificate that ${formatExpiry(notAfter, nowMs).toLowerCase()}. Certleaf confirms the renewal as soon as the new one is served.`;
}

/** Returns what the renewal watch of certificate is waiting for, or has seen. */
export function describeWatch(certificateView, nowMs) {
  if (isDueWithoutWatch(certificateView)) {
    return `${formatExpiry(certificateView.expiresAt, nowMs)}. Certleaf starts watching for the new certificate at the next check. If you’ve renewed already, say so.`;
  }
  switch (certificateView.renewalWatch.state) {
    case 'idle':
      return 'Certleaf starts watching for the new certificate at your first reminder. If you’ve renewed early, say so and it confirms that the new one is served.';
    case 'confirmed':
      return `Every server that answered sent the new certificate. It’s valid until ${formatDate(certificateView.notAfter)}.`;
    default:
      return describeOpenWatch(certificateView, nowMs);
  }
}

/** Returns [{ code, title, steps, command }]: one guide per problem, or else one for the renewal. */
export function getGuides(certificateView) {
  const { renewalWatch } = certificateView;
  const isMarkedRenewed =
    isWatchOpen(renewalWatch) && renewalWatch.startedBy === 'user';
  const problems = describeProblems(certificateView);
  const topics = problems.map(({ code, title }) => ({ code, title }));
  const isRenewalExplained =
    getOutdatedAddresses(certificateView).length > 0 ||
    problems.some(
      ({ code, severity }) =>
        severity === 'danger' || code === 'intermediateExpiresBeforeLeaf',
    );

  if (!isRenewalExplained && isMarkedRenewed) {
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
