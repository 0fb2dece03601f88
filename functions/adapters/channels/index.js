import { createChannelStore } from './channelStore.js';
import { createMailer } from './mailer.js';
import { createWebhookClient } from './webhookClient.js';

export function createChannelAdapters({
  firestore,
  network,
  getMailConfig,
  timeoutMs = 15_000,
}) {
  return {
    channels: createChannelStore(firestore),
    mailer: createMailer(getMailConfig, timeoutMs),
    webhookClient: createWebhookClient(network, timeoutMs),
  };
}
