import { randomUUID } from 'node:crypto';

import {
  createRecord,
  getWebhookSecretError,
  parseWebhookUrl,
  RequestError,
  WEBHOOK_CHANNEL_DEFAULTS,
  WEBHOOK_FORMATS,
} from '@certleaf/domain';

import {
  applyRepeatedAdd,
  assertChannelAllowed,
  assertChannelExists,
  hasSameTarget,
  NEW_TARGET_FIELDS,
  toPublicChannel,
} from './channelRecord.js';

// The messages omit the URL and the secret, because errors are logged.
function createUrlError(reason) {
  return new RequestError(
    'invalid-argument',
    reason,
    `url is rejected: ${reason}.`,
  );
}

/** Returns the normalized URL. A name that does not resolve yet is accepted. */
async function validateWebhookUrl({ webhookClient }, input) {
  const { url, host, error } = parseWebhookUrl(input);
  if (error) {
    throw createUrlError(error);
  }
  const { failureCause } = await webhookClient.resolveHost(host);
  if (failureCause === 'notPublic') {
    throw createUrlError(failureCause);
  }
  return url;
}

/** Returns the secret to store: null if it is empty or format does not sign. */
function validateWebhookSecret({ format, secret }) {
  if (getWebhookSecretError(format, secret)) {
    throw new RequestError(
      'invalid-argument',
      'invalidSecret',
      `secret is not valid for format ${format}.`,
    );
  }
  return secret && WEBHOOK_FORMATS[format].supportsSecret ? secret : null;
}

/** Returns changes, {url?, format?, secret?}, with a validated url. */
export async function validateWebhookChanges(adapters, changes) {
  return changes.url === undefined
    ? changes
    : { ...changes, url: await validateWebhookUrl(adapters, changes.url) };
}

/** Throws if there are changes and storedChannel is not a webhook. */
export function applyWebhookChanges(storedChannel, changes) {
  if (Object.keys(changes).length === 0) {
    return storedChannel;
  }
  assertChannelExists(storedChannel, storedChannel.id, 'webhook');
  const channel = { ...storedChannel, ...changes };
  channel.secret = validateWebhookSecret(channel);

  return hasSameTarget(channel, storedChannel)
    ? channel
    : { ...channel, ...NEW_TARGET_FIELDS };
}

export async function addWebhook(adapters, installationId, request) {
  const newChannel = createRecord(WEBHOOK_CHANNEL_DEFAULTS, {
    ...request,
    id: request.id ?? randomUUID(),
    url: await validateWebhookUrl(adapters, request.url),
    secret: validateWebhookSecret(request),
    createdAt: adapters.clock.getNowMs(),
  });

  return adapters.installations.runTransaction(
    installationId,
    async transaction => {
      const storedChannel = await transaction.getChannel(newChannel.id);
      const channel = storedChannel
        ? applyRepeatedAdd(storedChannel, newChannel)
        : newChannel;
      await assertChannelAllowed(transaction, channel);
      transaction.setChannel(channel);
      return { channel: toPublicChannel(channel) };
    },
  );
}
