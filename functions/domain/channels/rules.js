import { MINUTE_MS } from '../time.js';

/** The delay after failed attempt number index + 1. */
export const DELIVERY_RETRY_DELAYS_MS = [
  MINUTE_MS,
  5 * MINUTE_MS,
  30 * MINUTE_MS,
];

export function isChannelActive(channel) {
  return channel.enabled && (channel.kind === 'webhook' || channel.verified);
}
