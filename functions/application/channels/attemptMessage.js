import { randomUUID } from 'node:crypto';

import {
  DELIVERY_RETRY_DELAYS_MS,
  isChannelActive,
  MINUTE_MS,
} from '@certleaf/domain';

import { sendMessage } from './sendMessage.js';

/** Longer than any attempt. After a crash, the message is due when it expires. */
export const LEASE_DURATION_MS = 3 * MINUTE_MS;
// With less left, as after a stalled commit, another job could send it as well.
const MIN_REMAINING_LEASE_MS = MINUTE_MS;

/** Deletes message, and makes its last attempt the final one in the log. */
async function cancelMessage(transaction, { id, lastDeliveryId }) {
  const delivery =
    lastDeliveryId && (await transaction.getDelivery(lastDeliveryId));
  if (delivery) {
    transaction.setDelivery({
      ...delivery,
      status: 'failed',
      nextAttemptAt: null,
    });
  }
  transaction.deleteMessage(id);
}

/**
 * Returns {message, channel, expiresAt}, or null if another job leased
 * dueMessage after it was listed, or it is no longer to be sent.
 */
async function leaseMessage(transaction, dueMessage, eventCount, nowMs) {
  const storedMessage = await transaction.getMessage(dueMessage.id);
  if (storedMessage?.nextAttemptAt !== dueMessage.nextAttemptAt) {
    return null;
  }
  const installation = await transaction.getInstallation();
  const channel = await transaction.getChannel(storedMessage.channelId);
  const isSendable =
    eventCount > 0 &&
    installation?.proOwned &&
    channel &&
    isChannelActive(channel);
  if (!isSendable) {
    await cancelMessage(transaction, storedMessage);
    return null;
  }

  const message = {
    ...storedMessage,
    leaseId: randomUUID(),
    nextAttemptAt: nowMs + LEASE_DURATION_MS,
  };
  transaction.setMessage(message);
  return { message, channel, expiresAt: message.nextAttemptAt };
}

/** Writes nothing if the lease was lost or the cloud data was deleted. */
async function recordAttempt(transaction, message, delivery) {
  const storedMessage = await transaction.getMessage(message.id);
  const installation = await transaction.getInstallation();
  if (storedMessage?.leaseId !== message.leaseId || !installation?.proOwned) {
    return;
  }

  transaction.setDelivery(delivery);
  if (delivery.status === 'retrying') {
    transaction.setMessage({
      ...message,
      attemptCount: delivery.attemptNumber,
      nextAttemptAt: delivery.nextAttemptAt,
      lastDeliveryId: delivery.id,
    });
  } else {
    transaction.deleteMessage(message.id);
  }
}

function scheduleRetry({ delivery, isRetryable }) {
  const delayMs = DELIVERY_RETRY_DELAYS_MS[delivery.attemptNumber - 1];

  return isRetryable && delayMs
    ? { ...delivery, status: 'retrying', nextAttemptAt: delivery.at + delayMs }
    : delivery;
}

/**
 * Sends dueMessage under a lease. Returns {status, isThrottled?}, where status
 * is that of its Delivery, or 'skipped'.
 */
export async function attemptMessage(adapters, dueMessage, events) {
  const { clock, installations } = adapters;
  const { installationId } = dueMessage;
  const lease = await installations.runTransaction(
    installationId,
    transaction =>
      leaseMessage(transaction, dueMessage, events.length, clock.getNowMs()),
  );
  if (!lease || lease.expiresAt - clock.getNowMs() < MIN_REMAINING_LEASE_MS) {
    return { status: 'skipped' };
  }

  const { message, channel } = lease;
  const attempt = await sendMessage(
    adapters,
    channel,
    { ...message, events },
    message.attemptCount + 1,
  );
  const delivery = scheduleRetry(attempt);
  await installations.runTransaction(installationId, transaction =>
    recordAttempt(transaction, message, delivery),
  );
  return { status: delivery.status, isThrottled: attempt.isThrottled };
}
