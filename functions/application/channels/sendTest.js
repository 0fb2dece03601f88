import { randomUUID } from 'node:crypto';

import { isChannelActive, RequestError } from '@certleaf/domain';

import { assertChannelEnabled, assertChannelExists } from './channelRecord.js';
import { writeDeliveryResult } from './deliveryResult.js';
import { sendMessage } from './sendMessage.js';
import {
  applyWebhookChanges,
  validateWebhookChanges,
} from './webhookChannels.js';

/**
 * A test has one attempt. Its id is the id of its Delivery. webhookFields
 * replace the stored ones for this test, and are not saved.
 */
async function sendTest(
  adapters,
  installationId,
  { id = randomUUID(), channelId, ...webhookFields },
  kind,
) {
  const { clock, installations } = adapters;
  const [storedChannel, storedDelivery] = await installations.runTransaction(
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
  assertChannelExists(storedChannel, channelId, kind);
  const channel = applyWebhookChanges(
    storedChannel,
    await validateWebhookChanges(adapters, webhookFields),
  );
  assertChannelEnabled(channel);
  if (!isChannelActive(channel)) {
    throw new RequestError(
      'failed-precondition',
      'notVerified',
      `Email channel ${channelId} is not verified.`,
    );
  }

  const message = {
    id,
    createdAt: clock.getNowMs(),
    events: [],
    items: [],
    isTest: true,
  };
  const attempt = await sendMessage(adapters, channel, message, 1);
  const delivery = { ...attempt.delivery, id };

  await installations.runTransaction(installationId, async transaction => {
    // The cloud data may have been deleted during the attempt.
    const installation = await transaction.getInstallation();
    if (installation?.proOwned) {
      const latestChannel = await transaction.getChannel(channelId);
      writeDeliveryResult(transaction, latestChannel, {
        channel,
        delivery,
        items: [],
      });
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
