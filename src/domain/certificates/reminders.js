import { formatCount, reminderDaysSchema } from '@certleaf/domain';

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
