import { LIMITS, maskWebhookUrl, RequestError } from '@certleaf/domain';

import { createInstallationNotFoundError } from '../requestErrors.js';

const MAX_COUNT_BY_KIND = {
  email: LIMITS.maxEmailCount,
  webhook: LIMITS.maxWebhookCount,
};

/** Replaces what a channel has recorded about its previous target. */
export const NEW_TARGET_FIELDS = { failure: null, sentItems: [] };

/** Returns channel without its code hash, token, secret and full URL. */
export function toPublicChannel(channel) {
  const { id, kind, enabled, createdAt, name, tags, failure } = channel;
  const details =
    kind === 'email'
      ? {
          address: channel.address,
          verified: channel.verified,
          verifyCodeSentAt: channel.verifyCodeSentAt,
        }
      : {
          url: maskWebhookUrl(channel.url),
          format: channel.format,
          hasSecret: channel.secret !== null,
        };

  return { id, kind, enabled, createdAt, name, tags, failure, ...details };
}

/** After a lost response, the user can edit name and tags before the add is repeated. */
export function applyRepeatedAdd(storedChannel, { name, tags }) {
  return { ...storedChannel, name, tags };
}

/** Returns whether both channels send the same request to the same receiver. */
export function hasSameTarget(channel, otherChannel) {
  return ['address', 'url', 'format', 'secret'].every(
    field => channel[field] === otherChannel[field],
  );
}

/** Throws unless channel exists and, if expectedKind is given, has that kind. */
export function assertChannelExists(channel, channelId, expectedKind) {
  if (!channel || (expectedKind && channel.kind !== expectedKind)) {
    throw new RequestError(
      'not-found',
      'channelNotFound',
      `No ${expectedKind ?? 'email or webhook'} channel has channelId ${channelId}.`,
    );
  }
}

export function assertChannelEnabled(channel) {
  if (!channel.enabled) {
    throw new RequestError(
      'failed-precondition',
      'channelDisabled',
      `Channel ${channel.id} is disabled.`,
    );
  }
}

/**
 * Throws if saving channel would duplicate a target, exceed the limit, or write
 * under an installation that was deleted while the request ran.
 */
export async function assertChannelAllowed(transaction, channel) {
  const installation = await transaction.getInstallation();
  if (!installation?.proOwned) {
    throw createInstallationNotFoundError();
  }
  const { id, kind } = channel;
  const storedChannels = await transaction.listChannels();
  const targetField = kind === 'email' ? 'address' : 'url';
  const otherChannels = storedChannels.filter(
    other => other.kind === kind && other.id !== id,
  );

  if (
    otherChannels.some(other => other[targetField] === channel[targetField])
  ) {
    throw new RequestError(
      'already-exists',
      'duplicate',
      `Another channel has the same ${targetField}.`,
    );
  }
  const limit = MAX_COUNT_BY_KIND[kind];
  if (otherChannels.length >= limit) {
    throw new RequestError(
      'resource-exhausted',
      'limitExceeded',
      `An installation has at most ${limit} ${kind} channels.`,
      { limit },
    );
  }
}
