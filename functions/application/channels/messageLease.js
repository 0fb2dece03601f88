import { randomUUID } from 'node:crypto';

import {
  DELIVERY_RETRY_DELAYS_MS,
  isChannelActive,
  MINUTE_MS,
} from '@certleaf/domain';

import { writeDeliveryResult } from './deliveryResult.js';
import { getMessageDueAt, holdMessage } from './heldMessages.js';
import { getMessageContent } from './messageContent.js';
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

async function writeLease(transaction, dueMessage, alertData, nowMs) {
  const { message, channel, installation, isTransferring } =
    await transaction.getMessageRecords(dueMessage);
  if (isTransferring || message?.nextAttemptAt !== dueMessage.nextAttemptAt) {
    return null;
  }
  const isSendable =
    installation?.proOwned && channel && isChannelActive(channel);
  const content =
    isSendable && getMessageContent(channel, alertData, installation.settings);
  if (!content || content.items.length === 0) {
    await cancelMessage(transaction, message);
    return null;
  }
  const dueAt = getMessageDueAt(channel, content.items);
  if (dueAt > nowMs && message.leaseId === null) {
    await holdMessage(transaction, channel, message, dueAt);
    return null;
  }

  const expiresAt = nowMs + LEASE_DURATION_MS;
  const leasedMessage = {
    ...message,
    leaseId: randomUUID(),
    nextAttemptAt: expiresAt,
  };
  transaction.setMessage(leasedMessage);
  return {
    installationId: dueMessage.installationId,
    message: leasedMessage,
    channel,
    content,
    expiresAt,
  };
}

/**
 * Returns the exclusive right to send dueMessage, or null if another job leased
 * it after it was listed, or it is held or no longer to be sent.
 */
export async function acquireLease(
  { clock, installations },
  dueMessage,
  loadAlertData,
) {
  const alertData = await loadAlertData(dueMessage);
  const lease = await installations.runTransaction(
    dueMessage.installationId,
    transaction =>
      writeLease(transaction, dueMessage, alertData, clock.getNowMs()),
  );
  const isUsable =
    lease && lease.expiresAt - clock.getNowMs() >= MIN_REMAINING_LEASE_MS;

  return isUsable ? lease : null;
}

/**
 * Returns whether message is under the transaction's installation. Writes
 * nothing if the lease was lost or the cloud data was deleted.
 */
async function writeAttempt(transaction, attempt) {
  const { message, delivery } = attempt;
  const {
    message: storedMessage,
    channel,
    installation,
    isTransferring,
  } = await transaction.getMessageRecords(message);
  const isDeleted = !installation && !isTransferring;
  if (storedMessage?.leaseId !== message.leaseId || isDeleted) {
    return storedMessage !== null;
  }

  writeDeliveryResult(transaction, channel, attempt);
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
  return true;
}

/** Follows a message that a transfer has moved, or it would be sent again. */
async function recordAttempt(adapters, installationId, attempt) {
  const isFound = await adapters.installations.runTransaction(
    installationId,
    transaction => writeAttempt(transaction, attempt),
  );
  const movedMessage =
    !isFound && (await adapters.channels.findMessage(attempt.message.id));
  if (movedMessage) {
    await recordAttempt(adapters, movedMessage.installationId, attempt);
  }
}

function scheduleRetry({ delivery, isRetryable }) {
  const delayMs = DELIVERY_RETRY_DELAYS_MS[delivery.attemptNumber - 1];

  return isRetryable && delayMs
    ? { ...delivery, status: 'retrying', nextAttemptAt: delivery.at + delayMs }
    : delivery;
}

/** Makes and records one attempt. Returns its Delivery's status, and isThrottled. */
export async function sendLeasedMessage(
  adapters,
  { installationId, message, channel, content },
) {
  const attempt = await sendMessage(
    adapters,
    channel,
    { ...message, ...content },
    message.attemptCount + 1,
  );
  const delivery = scheduleRetry(attempt);
  await recordAttempt(adapters, installationId, {
    message,
    channel,
    delivery,
    items: content.items,
  });
  return { status: delivery.status, isThrottled: attempt.isThrottled };
}
