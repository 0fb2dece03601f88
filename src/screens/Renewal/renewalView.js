import {
  getLastWatchChange,
  isLeafServed,
  isRenewalDue,
  isWatchCancelled,
  isWatchOpen,
} from '@certleaf/domain';

import { formatExpiry } from '../../domain/certificates/certificateText.js';
import { formatDate } from '../../domain/format.js';
import {
  describeAwaitedRenewal,
  describeConfirmedRenewal,
} from './servedText.js';

function describeLastKnownExpiry({ expiresAt }) {
  return expiresAt === null
    ? ''
    : ` The last known expiry is ${formatDate(expiresAt)}.`;
}

/** What the watch card can show. getText takes (certificateView, nowMs). */
const WATCH_VIEWS = {
  paused: {
    label: 'Paused',
    title: 'Monitoring is paused',
    tone: 'neutral',
    icon: 'pause-circle-outline',
    getText: view =>
      `Certleaf isn’t watching for a renewal until you resume.${describeLastKnownExpiry(view)}`,
  },
  idle: {
    label: 'Idle',
    title: 'No renewal due',
    tone: 'neutral',
    icon: 'calendar-check-outline',
    getText: () =>
      'Certleaf starts watching for the new certificate at your first reminder. If you’ve renewed early, say so and it confirms that the new one is served.',
  },
  cancelled: {
    label: 'Idle',
    title: 'Watch cancelled',
    tone: 'neutral',
    icon: 'eye-off-outline',
    getText: ({ expiresAt }, nowMs) =>
      `${formatExpiry(expiresAt, nowMs)}. Your reminders are unchanged. When you’ve renewed, say so and Certleaf confirms it.`,
  },
  replaced: {
    label: 'Idle',
    title: 'Replaced, not renewed',
    tone: 'neutral',
    icon: 'swap-horizontal',
    getText: () =>
      'The new certificate doesn’t last longer than the old one. Certleaf will confirm the next renewal.',
  },
  due: {
    label: 'Due',
    title: 'Renewal due',
    tone: 'warning',
    icon: 'clock-outline',
    getText: ({ expiresAt }, nowMs) =>
      `${formatExpiry(expiresAt, nowMs)}. Certleaf starts watching for the new certificate at the next check. If you’ve renewed already, say so.`,
  },
  watching: {
    label: 'Watching',
    title: 'Awaiting renewal',
    tone: 'link',
    icon: 'eye-outline',
    getText: (view, nowMs) =>
      `${describeAwaitedRenewal(view, nowMs)} Certleaf keeps watching.`,
  },
  stalled: {
    label: 'Stalled',
    title: 'Renewal not confirmed',
    tone: 'warning',
    icon: 'timer-sand',
    getText: (view, nowMs) => WATCH_VIEWS.watching.getText(view, nowMs),
  },
  undone: {
    label: 'Reopened',
    title: 'Renewal undone',
    tone: 'warning',
    icon: 'undo-variant',
    getText: (view, nowMs) =>
      `The certificate changed again after the renewal was confirmed. ${describeAwaitedRenewal(view, nowMs)}`,
  },
  confirmed: {
    label: 'Confirmed',
    title: 'Renewal complete',
    tone: 'ok',
    icon: 'check-circle-outline',
    getText: describeConfirmedRenewal,
  },
};

/** Release 1.0.0 left a watch confirmed after a rollback, so its leaf is tested too. */
export function isRenewalUndone(certificateView) {
  const { state, oldSha256 } = certificateView.renewalWatch;
  return state === 'confirmed'
    ? isLeafServed(oldSha256, certificateView)
    : getLastWatchChange(certificateView) === 'reopened';
}

function getViewName(certificateView, settings, nowMs) {
  const { lastCheckedAt, paused, renewalLog, renewalWatch } = certificateView;
  if (paused) {
    return 'paused';
  }
  if (isRenewalUndone(certificateView)) {
    return 'undone';
  }
  if (isWatchOpen(renewalWatch)) {
    return renewalWatch.state;
  }
  if (isWatchCancelled(certificateView)) {
    return 'cancelled';
  }
  // A short-lived certificate is already due when its watch concludes.
  const isJustConcluded = renewalLog.some(
    ({ createdAt }) => createdAt >= lastCheckedAt,
  );
  const name =
    getLastWatchChange(certificateView) === 'replaced'
      ? 'replaced'
      : renewalWatch.state;
  const isOutcomeShown = isJustConcluded && name !== 'idle';
  return !isOutcomeShown && isRenewalDue(certificateView, settings, nowMs)
    ? 'due'
    : name;
}

/** Returns the {label, title, tone, icon, text, sinceMs} of the renewal watch. */
export function describeWatch(certificateView, settings, nowMs) {
  const { startedAt, startedBy, confirmedAt } = certificateView.renewalWatch;
  const name = getViewName(certificateView, settings, nowMs);
  const { getText, title, ...appearance } = WATCH_VIEWS[name];
  return {
    ...appearance,
    title:
      name === 'stalled' && startedBy === 'automatic'
        ? 'Not renewed yet'
        : title,
    text: getText(certificateView, nowMs),
    sinceMs: ['paused', 'due'].includes(name)
      ? null
      : (confirmedAt ?? startedAt),
  };
}

/**
 * Returns the {title, message} for a replacement that an earlier check saw, if
 * "I renewed" concluded with one; otherwise null.
 */
export function describeEarlierReplacement(certificate) {
  const { type, createdAt, notAfter } = certificate.renewalLog.at(-1);
  if (
    createdAt >= certificate.lastCheckedAt ||
    isWatchOpen(certificate.renewalWatch)
  ) {
    return null;
  }
  const sighting = `Certleaf saw a new certificate on ${formatDate(createdAt)}`;
  const question = 'Have you renewed it again since then?';
  return type === 'confirmed'
    ? {
        title: 'Already renewed',
        message: `${sighting}, valid until ${formatDate(notAfter)}. ${question}`,
      }
    : {
        title: 'Already replaced',
        message: `${sighting}, but it doesn’t last longer than the old one. ${question}`,
      };
}
