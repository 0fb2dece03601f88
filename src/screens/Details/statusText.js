import {
  DAY_MS,
  describeProblems,
  forecastReminders,
  getFaults,
  getProblemShortTitle,
  getRenewalHint,
  isAdviceFinding,
  isAutoRenewEnabled,
  listReminders,
  MISSED_RENEWAL_HINT,
} from '@certleaf/domain';

import {
  formatExpiry,
  isExpiryCode,
} from '../../domain/certificates/certificateText.js';
import { formatDay, formatTime } from '../../domain/format.js';

function describeAutomaticRenewal(certificateView, settings, nowMs) {
  const [reminder] = listReminders(certificateView, settings);
  if (!reminder) {
    return 'Renews automatically. Reminders are off.';
  }
  // The check that raises the reminder, as on the Reminders screen.
  const dueAt =
    forecastReminders(certificateView, settings)[0]?.checkAt ?? reminder.dueAt;
  const time = dueAt - nowMs < DAY_MS ? `${formatTime(dueAt)} ` : '';
  return `Renews automatically. You’ll hear if it hasn’t by ${time}${formatDay(dueAt, nowMs)}.`;
}

/**
 * Returns describeProblems(certificateView), led by a due renewal. That has no
 * hint when another problem may explain the expiry.
 */
export function listBannerProblems(certificateView, settings, nowMs) {
  const { status, paused, expiresAt } = certificateView;
  const problems = describeProblems(certificateView);
  if (status !== 'expiring') {
    return problems;
  }
  const expiry = formatExpiry(expiresAt, nowMs);
  const renewalProblem = {
    code: 'renewalDue',
    severity: 'warning',
    title: paused ? `Last known certificate ${expiry.toLowerCase()}` : expiry,
    hint: problems.every(({ isAccepted }) => isAccepted)
      ? getRenewalHint(certificateView, settings)
      : null,
  };
  return [renewalProblem, ...problems];
}

/** Returns problems for a host whose leaf another host has renewed. */
export function applyMissedRenewalHint(problems) {
  return problems.map(problem =>
    isExpiryCode(problem.code)
      ? { ...problem, hint: MISSED_RENEWAL_HINT }
      : problem,
  );
}

/** Returns the banner's {title, message} for a status that no problem describes, or null. */
export function getStatusText({ certificateView, problems, settings, nowMs }) {
  const { status, paused } = certificateView;
  if (status === 'pending' && !paused) {
    return {
      title: 'Waiting for the first check',
      message: 'The result appears here in a moment.',
    };
  }
  const isTrusted = problems.every(
    ({ code, isAccepted }) => isAccepted && isAdviceFinding(code),
  );
  if (status === 'ok' && !paused && isTrusted) {
    return {
      title: 'Valid and trusted',
      message:
        isAutoRenewEnabled(certificateView, settings) &&
        describeAutomaticRenewal(certificateView, settings, nowMs),
    };
  }
  return null;
}

/** Returns {title, message} for the open incidents that the last check did not see, or null. */
export function describeUnconfirmedFix(certificateView, nowMs) {
  const { openIncidents, lastKnownLeaves, paused, status } = certificateView;
  const faults = getFaults(certificateView, nowMs);
  const titles = openIncidents
    .filter(({ code }) => code !== 'checkFailing' && !faults.includes(code))
    .map(({ code }) => getProblemShortTitle(code, certificateView));
  if (titles.length === 0 || paused || status === 'error') {
    return null;
  }
  return {
    title: `Not confirmed as fixed: ${titles.join(', ').toLowerCase()}`,
    message:
      lastKnownLeaves.length > 0
        ? 'The last check didn’t find it, but couldn’t check every server.'
        : 'It has come back before, so it counts as fixed after 24 hours without it, or when you tap Check now.',
  };
}

/** Returns {title, message} for an accepted finding, also one that the last check did not see. */
export function describeAcceptedFinding(code, certificateView) {
  const problem = describeProblems(certificateView).find(
    candidate => candidate.code === code,
  );
  return problem
    ? { title: problem.title, message: problem.hint }
    : {
        title: `Marked as expected: ${getProblemShortTitle(code, certificateView)}`,
        message: 'It isn’t seen now, and raises no alert if it appears.',
      };
}
