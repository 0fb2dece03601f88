import {
  buildAlertItems,
  filterByChannelScope,
  isItemSent,
  omitObsoleteAlerts,
  sortByUrgency,
  sortItemsByUrgency,
} from '@certleaf/domain';

/**
 * Returns the {items, events} of alertData that channel is to get, most urgent
 * first. It runs before each attempt, because tags can change between two.
 */
export function getMessageContent(channel, alertData, settings) {
  const { events, certificates } = filterByChannelScope(channel, alertData);
  const items = buildAlertItems({
    events: omitObsoleteAlerts(events, certificates),
    certificates,
    settings,
  }).filter(item => !isItemSent(channel.sentItems, item));

  return {
    items: sortItemsByUrgency(items),
    events: sortByUrgency(items.flatMap(item => item.events)),
  };
}
