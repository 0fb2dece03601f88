import { groupItems } from '@certleaf/domain';
import sortBy from 'lodash/sortBy.js';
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

/** Returns the row of item, and with isExpanded one per host, those left first. */
function createItemRows(item, isExpanded) {
  const hosts = isExpanded
    ? sortBy(item.hosts, [({ isLeft }) => !isLeft, 'host', 'port'])
    : [];
  return [
    { type: 'alert', key: item.id, item, isExpanded },
    ...hosts.map(host => ({
      type: 'host',
      key: `${item.id}/${host.certificateId}`,
      item,
      host,
    })),
  ];
}

/** Returns the list's entries for the value of buildAlertItems: rows, and a header per local day. */
export function createAlertListItems(items, isItemExpanded, nowMs) {
  const getDay = ({ events }) => new Date(events[0].createdAt).toDateString();

  return groupItems(items, getDay).flatMap(dayItems => {
    const [firstItem] = dayItems;
    const title = formatDayTitle(firstItem.events[0].createdAt, nowMs);
    const rows = dayItems.flatMap(item =>
      createItemRows(item, isItemExpanded(item)),
    );
    return [
      { type: 'header', key: getDay(firstItem), title },
      ...rows.map((row, index) => ({
        ...row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ];
  });
}
