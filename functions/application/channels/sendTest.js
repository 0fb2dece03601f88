import { randomUUID } from 'node:crypto';

import { isChannelActive, RequestError } from '@certleaf/domain';

import { assertChannelEnabled, assertChannelExists } from './channelRecord.js';
import { sendMessage } from './sendMessage.js';

/** A test has one attempt. Its id is the id of its Delivery. */
async function sendTest(
  adapters,
  installationId,
  { id = randomUUID(), channelId },
  kind,
) {
  const { clock, installations } = adapters;
  const [channel, storedDelivery] = await installations.runTransaction(
    installationId,
    transaction =>
      Promise.all([
        transaction.getChannel(channelId),
        transaction.getDelivery(id),
      ]),
  );
  if (storedDelivery) {
    return { delivery: storedDelivery };
  }
  assertChannelExists(channel, channelId, kind);
  assertChannelEnabled(channel);
  if (!isChannelActive(channel)) {
    throw new RequestError(
      'failed-precondition',
      'notVerified',
      `Email channel ${channelId} is not verified.`,
    );
  }

  const message = { id, createdAt: clock.getNowMs(), events: [], isTest: true };
  const attempt = await sendMessage(adapters, channel, message, 1);
  const delivery = { ...attempt.delivery, id };

  await installations.runTransaction(installationId, async transaction => {
    // The cloud data may have been deleted during the attempt.
    const installation = await transaction.getInstallation();
    if (installation?.proOwned) {
      transaction.setDelivery(delivery);
    }
  });
  return { delivery };
}

export function sendTestEmail(adapters, installationId, request) {
  return sendTest(adapters, installationId, request, 'email');
}

export function sendTestWebhook(adapters, installationId, request) {
  return sendTest(adapters, installationId, request, 'webhook');
}
