import { addSentItems, getChannelFailure } from '@certleaf/domain';

import { hasSameTarget } from './channelRecord.js';

/** A generic webhook gets every event, so it records no items. */
function getNextSentItems({ format, sentItems }, { delivery, items }) {
  return delivery.status === 'sent' && format !== 'generic'
    ? addSentItems(sentItems, items, delivery.at)
    : sentItems;
}

/**
 * Logs attempt.delivery. The last attempt of a message is also recorded on
 * storedChannel, unless that is null or has another target than attempt.channel.
 */
export function writeDeliveryResult(transaction, storedChannel, attempt) {
  const { delivery } = attempt;
  transaction.setDelivery(delivery);
  if (
    delivery.status === 'retrying' ||
    !storedChannel ||
    !hasSameTarget(storedChannel, attempt.channel)
  ) {
    return;
  }
  const failure = getChannelFailure(delivery);
  const sentItems = getNextSentItems(storedChannel, attempt);
  if (
    failure !== storedChannel.failure ||
    sentItems !== storedChannel.sentItems
  ) {
    transaction.setChannel({ ...storedChannel, failure, sentItems });
  }
}
