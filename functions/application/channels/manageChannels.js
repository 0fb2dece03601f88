import { LIMITS } from '@certleaf/domain';

import {
  assertChannelAllowed,
  assertChannelExists,
  toPublicChannel,
} from './channelRecord.js';
import {
  applyWebhookChanges,
  validateWebhookChanges,
} from './webhookChannels.js';

export async function listChannels(adapters, installationId) {
  const channels = await adapters.channels.listChannels(installationId);

  return { channels: channels.map(toPublicChannel) };
}

/** enabled, name and tags apply to any channel; the rest only to a webhook. */
export async function updateChannel(adapters, installationId, request) {
  const { channelId, enabled, name, tags, ...webhookFields } = request;
  const webhookChanges = await validateWebhookChanges(adapters, webhookFields);

  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const storedChannel = await transaction.getChannel(channelId);
      assertChannelExists(storedChannel, channelId);
      const channel = {
        ...applyWebhookChanges(storedChannel, webhookChanges),
        enabled: enabled ?? storedChannel.enabled,
        name: name === undefined ? storedChannel.name : name,
        tags: tags ?? storedChannel.tags,
      };
      if (channel.url !== storedChannel.url) {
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
