import { URL } from 'whatwg-url-minimum';

import { MINUTE_MS } from '../time.js';
import { getChatService, WEBHOOK_FORMATS } from './webhookFormats.js';

/** The delay after failed attempt number index + 1. */
export const DELIVERY_RETRY_DELAYS_MS = [
  MINUTE_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
];

export function isChannelActive(channel) {
  return channel.enabled && (channel.kind === 'webhook' || channel.verified);
}

/** Returns a channel's failure field after the last attempt of a message. */
export function getChannelFailure({ failureCause, at }) {
  return failureCause === null ? null : { cause: failureCause, at };
}

/** Returns the address, the chat service, or the host of a generic webhook. */
export function getChannelTargetName({ kind, address, format, url }) {
  if (kind === 'email') {
    return address;
  }
  return format === 'generic'
    ? new URL(url).hostname
    : (getChatService(url) ?? WEBHOOK_FORMATS[format]).name;
}

export function getChannelName(channel) {
  return channel.name ?? getChannelTargetName(channel);
}
