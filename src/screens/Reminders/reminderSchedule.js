import {
  DAY_MS,
  forecastReminders,
  formatCount,
  isAutoRenewInherited,
  isExpiryDayAlertEnabled,
  listReminders,
  MAX_SHORT_LIFETIME_DAYS,
} from '@certleaf/domain';

import { formatDay, formatTime } from '../../domain/format.js';

/** Returns the value of listReminders, without dueAt until a leaf is known. */
function getReminders(certificateView, settings) {
  if (certificateView.expiresAt !== null) {
    return listReminders(certificateView, settings);
  }
  const days = new Set(certificateView.reminderDays ?? settings.reminderDays);
  if (isExpiryDayAlertEnabled(certificateView, settings)) {
    days.add(0);
  }
  return [...days]
    .sort((first, second) => second - first)
    .map(threshold => ({ threshold }));
}

/** Returns the reminder days in effect. Day 0 is not a valid override. */
export function getEditableDays(certificateView, settings) {
  return getReminders(certificateView, settings)
    .map(({ threshold }) => threshold)
    .filter(day => day > 0);
}

/** Returns what automatic renewal does for this certificate. */
export function describeAutoRenew(certificateView, settings) {
  const effect =
    certificateView.reminderDays === null
      ? 'With this on, you get no reminder while more than a quarter of its lifetime is left.'
      : 'Your custom days apply as they are, and the risk stays low while renewal is on time.';
  return isAutoRenewInherited(certificateView, settings)
    ? `Turned on in Settings for certificates of up to ${MAX_SHORT_LIFETIME_DAYS} days. ${effect}`
    : effect;
}

function formatDueTime(checkAt, nowMs) {
  if (checkAt <= nowMs) {
    return 'At the next check';
  }
  const time = checkAt - nowMs < DAY_MS ? `, ${formatTime(checkAt)}` : '';
  return `Due ${formatDay(checkAt, nowMs)}${time}`;
}

/**
 * Returns [{title, icon, stateText, isUpcoming}] for the reminders in effect.
 * stateText is null before the first certificate is seen.
 */
export function getReminderSchedule(certificateView, settings, nowMs) {
  const reminders = getReminders(certificateView, settings);
  const { paused } = certificateView;
  // A resume checks at once, and sends the reminder that fell due meanwhile.
  const forecast = forecastReminders(
    paused
      ? { ...certificateView, paused: false, nextCheckAt: nowMs }
      : certificateView,
    settings,
  );
  const sentReminders = certificateView.remindedDaysLeft.map(daysLeft =>
    reminders.findLast(({ threshold }) => daysLeft <= threshold),
  );

  function getState(reminder) {
    const { threshold, dueAt } = reminder;
    const { checkAt } =
      forecast.find(entry => entry.threshold === threshold) ?? {};
    if (checkAt && paused) {
      return {
        icon: 'bell-off-outline',
        stateText: 'Paused',
        isUpcoming: false,
      };
    }
    if (checkAt || !dueAt) {
      const stateText = checkAt ? formatDueTime(checkAt, nowMs) : null;
      return { icon: 'bell-outline', stateText, isUpcoming: true };
    }
    if (sentReminders.includes(reminder)) {
      return {
        icon: 'bell-check-outline',
        stateText: 'Sent',
        isUpcoming: false,
      };
    }
    if (dueAt <= nowMs) {
      return { icon: 'history', stateText: 'Passed', isUpcoming: false };
    }
    return {
      icon: 'bell-off-outline',
      stateText: 'Skipped',
      isUpcoming: false,
    };
  }

  return reminders.map(reminder => ({
    title:
      reminder.threshold === 0
        ? 'On the expiry day'
        : `${formatCount(reminder.threshold, 'day')} before`,
    ...getState(reminder),
  }));
}
