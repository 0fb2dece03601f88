import { getItemDueAt } from '@certleaf/domain';

/** Returns the time at which the first of items is due; the others are sent with it. */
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
