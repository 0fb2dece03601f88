import {
  DAY_MS,
  forecastReminders,
  getLifetimeMs,
  getOverdueAt,
  RUN_GRACE_PERIOD_MS,
} from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';

// A shorter-lived certificate goes from its renewal, with a third of its
// lifetime left, to overdue between two checks, so no sync could confirm it first.
const MIN_CONFIRMABLE_LIFETIME_MS = 3 * DAY_MS;

/** Returns the same key for a local reminder and for its AlertEvent. */
export function getReminderKey({ certificateId, expiresAt, threshold }) {
  return `${certificateId}:${expiresAt}:${threshold}`;
}

function buildReminder(certificate, { threshold, checkAt }) {
  const { id: certificateId, expiresAt } = certificate;
  return {
    type: 'expiry',
    key: getReminderKey({ certificateId, expiresAt, threshold }),
    certificate,
    dueAt: checkAt + RUN_GRACE_PERIOD_MS,
  };
}

/** Its key matches no AlertEvent, so a renewal that is really late is notified too. */
function buildUnconfirmedRenewal(certificate, { checkAt }) {
  const type = 'unconfirmedRenewal';
  return { ...buildReminder(certificate, { threshold: type, checkAt }), type };
}

/**
 * Returns what the phone announces about certificate if it never syncs again,
 * as {type, key, certificate, dueAt}, earliest first. An automatic renewal that
 * was on time at the last check has probably happened by overdueAt, so one
 * unconfirmedRenewal replaces the reminders from there on.
 */
export const listLocalReminders = memoizeByObject((certificate, settings) => {
  const overdueAt = getOverdueAt(certificate, settings);
  const isRenewalExpected =
    overdueAt !== null && certificate.lastCheckedAt < overdueAt;
  const reminders = [];
  for (const alert of forecastReminders(certificate, settings)) {
    if (isRenewalExpected && alert.checkAt >= overdueAt) {
      return getLifetimeMs(certificate) < MIN_CONFIRMABLE_LIFETIME_MS
        ? reminders
        : [...reminders, buildUnconfirmedRenewal(certificate, alert)];
    }
    reminders.push(buildReminder(certificate, alert));
  }
  return reminders;
});
