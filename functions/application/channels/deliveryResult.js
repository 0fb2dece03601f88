import { getChannelFailure } from '@certleaf/domain';

import { hasSameTarget } from './channelRecord.js';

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
  if (failure !== null || storedChannel.failure !== null) {
    transaction.setChannel({ ...storedChannel, failure });
  }
}
