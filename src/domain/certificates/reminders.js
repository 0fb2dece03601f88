import { formatCount, formatList, reminderDaysSchema } from '@certleaf/domain';

import { joinParts } from '../format.js';

const COMMON_REMINDER_DAYS = [60, 45, 30, 21, 14, 7, 3, 1];

export function getSuggestedDays(reminderDays) {
  return COMMON_REMINDER_DAYS.filter(day => !reminderDays.includes(day));
}

/** Returns {reminderDays}, largest first, with the day in text added; or {error}. */
export function addReminderDay(reminderDays, text) {
  const day = /^\d+$/.test(text.trim()) ? Number(text) : null;
  if (reminderDays.includes(day)) {
    return { error: 'You already have a reminder on that day.' };
  }
  const { data: nextDays, error } = reminderDaysSchema.safeParse([
    ...reminderDays,
    day,
  ]);
  return error
    ? { error: error.issues[0].message }
    : { reminderDays: nextDays.sort((left, right) => right - left) };
}

/** Returns "30, 14 and 7 days before · Expiry day". */
export function describeReminders({ reminderDays, expiryDayAlert }) {
  if (reminderDays.length === 0) {
    return expiryDayAlert ? 'Only on the expiry day' : 'No reminders';
  }
  const days = formatList([
    ...reminderDays.slice(0, -1),
    formatCount(reminderDays.at(-1), 'day'),
  ]);
  return joinParts([`${days} before`, expiryDayAlert && 'Expiry day']);
}

export function describeFailAlertAfter(failureCount) {
  return failureCount === 1
    ? 'After the first failed check'
    : `After ${failureCount} failed checks in a row`;
}
