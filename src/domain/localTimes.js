// The rule for dates and times: screens and notifications use the device's time
// zone without a label. Text that leaves the device, which includes everything
// that the backend words, uses UTC and says so.
import { replaceUtcDateTimes } from '@certleaf/domain';

import { formatDate, formatTime } from './format.js';

/** Returns "Mar 11, 2027, 03:00" in the device's time zone. */
export function formatDateTime(timeMs) {
  return `${formatDate(timeMs)}, ${formatTime(timeMs)}`;
}

/** Converts the UTC times in the text of an alert or a problem for display. */
export function localizeTimes(text) {
  return replaceUtcDateTimes(text, formatDateTime);
}
