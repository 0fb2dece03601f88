import {
  DAY_MS,
  formatCount,
  getOverdueThreshold,
  getReminderDays,
  isExpiryDayAlertEnabled,
  reminderDaysSchema,
} from '@certleaf/domain';

import { joinParts } from '../format.js';

const COMMON_REMINDER_DAYS = [60, 45, 30, 21, 14, 7, 3, 1];

export function getSuggestedDays(reminderDays) {
  return COMMON_REMINDER_DAYS.filter(day => !reminderDays.includes(day));
}

/** Returns the days in effect. Automatic renewal can cap one to 0, which is not a valid override. */
export function getEditableDays(certificateView, settings) {
  return getReminderDays(certificateView, settings).filter(day => day > 0);
}

/** Returns {reminderDays}, largest first, with the day in text added; or {error}. */
export function addReminderDay(reminderDays, text) {
  const day = /^\d+$/.test(text.trim()) ? Number(text) : null;
  if (reminderDays.includes(day)) {
    return { error: 'You already have a reminder on that day.' };
  }
  const result = reminderDaysSchema.safeParse([...reminderDays, day]);
  return result.success
    ? { reminderDays: result.data.sort((left, right) => right - left) }
    : { error: result.error.issues[0].message };
}

/** Returns "30, 14 and 7 days before · Expiry day". */
export function describeReminders({ reminderDays, expiryDayAlert }) {
  if (reminderDays.length === 0) {
    return expiryDayAlert ? 'Only on the expiry day' : 'No reminders';
  }
  const earlierDays = reminderDays.slice(0, -1).join(', ');
  const lastDay = formatCount(reminderDays.at(-1), 'day');
  const days = earlierDays ? `${earlierDays} and ${lastDay}` : lastDay;
  return joinParts([`${days} before`, expiryDayAlert && 'Expiry day']);
}

export function describeFailAlertAfter(failureCount) {
  return failureCount === 1
    ? 'After the first failed check'
    : `After ${failureCount} failed checks in a row`;
}

/** Returns what autoRenewEnabled does for this certificate. */
export function describeAutoRenew(certificateView) {
  if (certificateView.reminderDays !== null) {
    return 'Your custom days apply as they are, so this only lowers the risk level while renewal is on time.';
  }
  const lateRenewal =
    certificateView.notAfter === null
      ? 'a quarter of its lifetime'
      : formatCount(getOverdueThreshold(certificateView), 'day');
  return `Let’s Encrypt and similar services renew well before expiry. With this on, you get no reminder while it has more than ${lateRenewal} left.`;
}

/**
 * Returns [{day, dueAt, isPassed}] for the reminders in effect; day 0 is the
 * expiry-day alert. dueAt is null before the first certificate is seen.
 */
export function getReminderSchedule(certificateView, settings) {
  const { daysLeft, expiresAt } = certificateView;
  const reminderDays = getReminderDays(certificateView, settings);
  const expiryDayAlert = isExpiryDayAlertEnabled(certificateView, settings);
  const days = new Set(expiryDayAlert ? [...reminderDays, 0] : reminderDays);
  return [...days].map(day => ({
    day,
    dueAt: expiresAt === null ? null : expiresAt - day * DAY_MS,
    isPassed: expiresAt !== null && daysLeft < day,
  }));
}
