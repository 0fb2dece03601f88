import { isChannelActive } from '../channels/index.js';
import { DAY_MS, HOUR_MS } from '../time.js';

const MAX_SYNC_AGE_MS = 180 * DAY_MS;

/**
 * Returns whether a sync at nowMs has to write lastSyncedAt. The resolution is
 * finer with a purchase, because lastSyncedAt then ranks its installations.
 */
export function shouldRecordSync({ lastSyncedAt, ownedProductIds }, nowMs) {
  const resolutionMs = ownedProductIds.length > 0 ? HOUR_MS : DAY_MS;
  return lastSyncedAt === null || nowMs - lastSyncedAt >= resolutionMs;
}

export function hasRecentSync({ lastSyncedAt }, nowMs) {
  return lastSyncedAt !== null && nowMs - lastSyncedAt < MAX_SYNC_AGE_MS;
}

/** Returns whether an alert of installation is sent to any of channels. */
export function hasActiveChannel(installation, channels) {
  return installation.proOwned && channels.some(isChannelActive);
}
