// The rule for dates and times: screens and notifications use the device's time
// zone without a label. Text that leaves the device, which includes everything
// that the backend words, uses UTC and says so.
import { DAY_MS, replaceUtcDateTimes } from '@certleaf/domain';

import { formatDate, formatShortDate, formatTime } from './format.js';

/** Returns "Mar 11, 2027, 03:00" in the device's time zone. */
export function formatDateTime(timeMs) {
  return `${formatDate(timeMs)}, ${formatTime(timeMs)}`;
}

/**
 * Converts the UTC times in the text of an alert or a problem to local dates.
 * One within a day of writtenAt keeps its time of day.
 */
export function localizeTimes(text, writtenAt) {
  return replaceUtcDateTimes(text, timeMs =>
    Math.abs(timeMs - writtenAt) <= DAY_MS
      ? `${formatShortDate(timeMs, writtenAt)}, ${formatTime(timeMs)}`
      : formatDate(timeMs),
  );
}
