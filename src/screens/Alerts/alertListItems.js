import moment from 'moment';

import { formatShortDate, getDayOffset } from '../../domain/format.js';

/** Returns "Today", "Yesterday" or "Thursday, Jan 7". */
function formatDayTitle(timeMs, nowMs) {
  switch (getDayOffset(timeMs, nowMs)) {
    case 0:
      return 'Today';
    case -1:
      return 'Yesterday';
    default:
      return `${moment(timeMs).format('dddd')}, ${formatShortDate(timeMs, nowMs)}`;
  }
}

/** Returns the list's items for the value of resolveAlerts: rows, and a header per local day. */
export function createAlertListItems(alerts, nowMs) {
  const days = alerts.map(({ event }) =>
    new Date(event.createdAt).toDateString(),
  );
  return alerts.flatMap(({ event, isResolved }, index) => {
    const day = days[index];
    const row = {
      type: 'row',
      key: event.id,
      event,
      isResolved,
      isFirst: day !== days[index - 1],
      isLast: day !== days[index + 1],
    };
    if (!row.isFirst) {
      return [row];
    }
    const title = formatDayTitle(event.createdAt, nowMs);
    return [{ type: 'header', key: day, title }, row];
  });
}
