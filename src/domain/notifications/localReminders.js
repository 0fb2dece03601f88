import {
  forecastReminders,
  getDaysLeft,
  getOverdueThreshold,
  isAutoRenewEnabled,
  RUN_GRACE_PERIOD_MS,
} from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';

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

/** Returns whether certificate renews automatically and was on time when last checked. */
function isRenewalExpected(certificate, settings) {
  const { expiresAt, lastCheckedAt } = certificate;
  return (
    isAutoRenewEnabled(certificate, settings) &&
    getDaysLeft(expiresAt, lastCheckedAt) > getOverdueThreshold(certificate)
  );
}

/**
 * Returns what the phone announces about certificate if it never syncs again,
 * as {type, key, certificate, dueAt}, earliest first. An expected renewal has
 * probably happened by its overdue threshold, so one unconfirmedRenewal
 * replaces the reminders from there on.
 */
export const listLocalReminders = memoizeByObject((certificate, settings) => {
  const reminders = [];
  for (const alert of forecastReminders(certificate, settings)) {
    if (
      isRenewalExpected(certificate, settings) &&
      alert.threshold <= getOverdueThreshold(certificate)
    ) {
      return [...reminders, buildUnconfirmedRenewal(certificate, alert)];
    }
    reminders.push(buildReminder(certificate, alert));
  }
  return reminders;
});
