import { formatCount } from '@certleaf/domain';

import { formatTimeAgo, joinSentences } from '../format.js';

const CAUSE_BY_REASON = {
  offline: 'Certleaf’s cloud isn’t answering.',
  rateLimited: 'That was too many requests in a minute.',
  unauthenticated: 'Certleaf couldn’t identify this phone.',
};

function describeCause({ reason }) {
  return CAUSE_BY_REASON[reason] ?? 'Certleaf’s cloud had a problem.';
}

function describeLastSync(lastSyncedAt, nowMs) {
  return lastSyncedAt === null
    ? 'Not synced yet.'
    : `The last sync was ${formatTimeAgo(lastSyncedAt, nowMs)}.`;
}

/**
 * Returns {title, message, canRetry} while data or edits are not in sync, and
 * else null. error is that of the last read, and lastSyncedAt the time of the
 * last one that succeeded. offlineMessage says what the screen cannot do offline.
 */
export function describeSyncProblem(status, offlineMessage, nowMs) {
  const {
    isConnected,
    isOnline,
    error,
    editError,
    lastSyncedAt,
    queuedEditCount,
  } = status;
  const changes = queuedEditCount > 0 && formatCount(queuedEditCount, 'change');

  if (!isOnline && !isConnected) {
    return {
      title: 'You’re offline',
      message: joinSentences([
        offlineMessage,
        changes && `${changes} will sync when you’re back.`,
      ]),
      canRetry: false,
    };
  }
  if (error) {
    return {
      title: 'Couldn’t sync',
      message: joinSentences([
        describeCause(error),
        describeLastSync(lastSyncedAt, nowMs),
        changes && `${changes} will sync later.`,
      ]),
      canRetry: true,
    };
  }
  if (editError && changes) {
    return {
      title: 'Couldn’t sync',
      message: `${describeCause(editError)} ${changes} will sync later.`,
      canRetry: true,
    };
  }
  return null;
}
