import {
  DAY_MS,
  forecastReminders,
  getAlertKey,
  getLeafKey,
  getLifetimeMs,
  getOverdueAt,
  groupItems,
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

/** Returns whether reminderKeys are those of several hosts with one expiry and threshold. */
export function isMergedReminder(reminderKeys) {
  const suffixes = reminderKeys.map(key => key.slice(key.indexOf(':')));
  return reminderKeys.length > 1 && new Set(suffixes).size === 1;
}

function buildReminder(certificate, { type, threshold, checkAt }) {
  const { id: certificateId, sha256, expiresAt } = certificate;
  return {
    type: 'expiry',
    key: getReminderKey({ certificateId, expiresAt, threshold }),
    alertKey: getAlertKey({ type, sha256, expiresAt, threshold }),
    certificate,
    dueAt: checkAt + RUN_GRACE_PERIOD_MS,
  };
}

/** Its key matches no AlertEvent, so a renewal that is really late is notified too. */
function buildUnconfirmedRenewal(certificate, alert) {
  const type = 'unconfirmedRenewal';
  const { key } = buildReminder(certificate, { ...alert, threshold: type });
  return { ...buildReminder(certificate, alert), type, key };
}

/**
 * Returns what the phone announces about certificate if it never syncs again,
 * as {type, key, alertKey, certificate, dueAt}, earliest first. An automatic
 * renewal that was on time at the last check has probably happened by overdueAt,
 * so one unconfirmedRenewal replaces the reminders from there on.
 */
const listCertificateReminders = memoizeByObject((certificate, settings) => {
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

const moveReminder = memoizeByObject((reminder, dueAt) => ({
  ...reminder,
  dueAt,
}));

/** Moves the reminders with one alertKey to the earliest dueAt among them. */
function alignReminders(reminders) {
  return groupItems(reminders, ({ alertKey }) => alertKey).flatMap(group => {
    group.sort((left, right) => left.dueAt - right.dueAt);
    return group.map(reminder => moveReminder(reminder, group[0].dueAt));
  });
}

/** The hosts of one leaf are checked at different times, but announced together. */
export function listLocalReminders(certificates, settings) {
  const listReminders = certificate =>
    listCertificateReminders(certificate, settings);

  return groupItems(certificates, getLeafKey).flatMap(leafCertificates =>
    leafCertificates.length === 1
      ? listReminders(leafCertificates[0])
      : alignReminders(leafCertificates.flatMap(listReminders)),
  );
}
