import { LIMITS } from '@certleaf/domain';

import {
  assertChannelAllowed,
  assertChannelExists,
  toPublicChannel,
} from './channelRecord.js';
import {
  validateWebhookSecret,
  validateWebhookUrl,
} from './webhookChannels.js';

export async function listChannels(adapters, installationId) {
  const channels = await adapters.channels.listChannels(installationId);

  return { channels: channels.map(toPublicChannel) };
}

/** enabled applies to any channel; url, format and secret only to a webhook. */
export async function updateChannel(adapters, installationId, request) {
  const { channelId, enabled, ...webhookChanges } = request;
  const hasWebhookChanges = Object.keys(webhookChanges).length > 0;
  if (request.url !== undefined) {
    webhookChanges.url = await validateWebhookUrl(adapters, request.url);
  }

  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const storedChannel = await transaction.getChannel(channelId);
      assertChannelExists(
        storedChannel,
        channelId,
        hasWebhookChanges ? 'webhook' : null,
      );
      const channel = {
        ...storedChannel,
        ...webhookChanges,
        enabled: enabled ?? storedChannel.enabled,
      };
      if (hasWebhookChanges) {
        channel.secret = validateWebhookSecret(channel);
        await assertChannelAllowed(transaction, channel);
      }

      transaction.setChannel(channel);
      return { channel: toPublicChannel(channel) };
    },
  );
}

export async function deleteChannel(adapters, installationId, { channelId }) {
  await adapters.installations.runTransaction(
    installationId,
    async transaction => transaction.deleteChannel(channelId),
  );
  return {};
}

export function listDeliveries(adapters, installationId, { pageCursor }) {
  // Firestore applies a TTL up to a day late, so the query applies it too.
  const sinceMs = adapters.clock.getNowMs() - LIMITS.deliveryRetentionMs;

  return adapters.channels.listDeliveries(installationId, {
    sinceMs,
    pageCursor,
  });
}
