import {
  buildAlertItems,
  filterByChannelScope,
  getItemDueAt,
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

/** One item that cannot wait takes the others with it. */
export function getMessageDueAt({ sentItems }, items) {
  return Math.min(...items.map(item => getItemDueAt(sentItems, item)));
}

/** Postpones message to dueAt, with the events of the one that channel already holds. */
export async function holdMessage(transaction, channel, message, dueAt) {
  const { heldMessageId } = channel;
  const heldMessage =
    heldMessageId && heldMessageId !== message.id
      ? await transaction.getMessage(heldMessageId)
      : null;
  const nextMessage = { ...message, nextAttemptAt: dueAt };
  if (heldMessage?.leaseId === null) {
    nextMessage.eventIds = [...heldMessage.eventIds, ...message.eventIds];
    nextMessage.nextAttemptAt = Math.min(dueAt, heldMessage.nextAttemptAt);
    transaction.deleteMessage(heldMessageId);
  }
  // createdAt is the time that the message shows.
  transaction.setMessage({
    ...nextMessage,
    createdAt: nextMessage.nextAttemptAt,
  });
  transaction.setChannel({ ...channel, heldMessageId: message.id });
}
