import { RENEWAL_WATCH_DEFAULTS } from '../records/index.js';
import { appendHistoryEntry, updateCheckState } from './checkState.js';
import { getRenewalOutcome } from './renewalOutcome.js';

const MAX_LOG_LENGTH = 20;

export function createIdleWatch(certificateId) {
  return { ...RENEWAL_WATCH_DEFAULTS, certificateId };
}

export function isWatchOpen({ state }) {
  return state === 'watching' || state === 'stalled';
}

/** Returns the type of the last entry of renewalLog, which led to the watch's state. */
export function getLastWatchChange({ renewalLog }) {
  return renewalLog.at(-1)?.type ?? null;
}

/** Returns whether the watch is open only because the served leaf became due. */
export function isRoutineWatch(certificate) {
  const { renewalWatch, sha256 } = certificate;
  return (
    isWatchOpen(renewalWatch) &&
    renewalWatch.startedBy === 'automatic' &&
    renewalWatch.oldSha256 === sha256 &&
    getLastWatchChange(certificate) !== 'reopened'
  );
}

/** Returns whether the user cancelled the watch when the current leaf was due. */
export function isWatchCancelled({ renewalLog, sha256 }) {
  return sha256 !== null && renewalLog.at(-1)?.dueSha256 === sha256;
}

export function updateWatch(certificate, changes) {
  return {
    ...certificate,
    renewalWatch: { ...certificate.renewalWatch, ...changes },
  };
}

/** "I renewed" can conclude a past replacement again, which moves its entry to the end. */
function logChange(certificate, entry) {
  const otherEntries = certificate.renewalLog.filter(
    ({ type, createdAt }) =>
      type !== entry.type || createdAt !== entry.createdAt,
  );
  return {
    ...certificate,
    renewalLog: [...otherEntries, entry].slice(-MAX_LOG_LENGTH),
  };
}

/** logEntry, here and in endWatch, is the {type, createdAt} for renewalLog. */
export function openWatch(certificate, { watchedLeaf, startedBy }, logEntry) {
  return updateWatch(
    logChange(updateCheckState(certificate, { watchedLeaf }), logEntry),
    {
      ...createIdleWatch(certificate.id),
      state: 'watching',
      startedAt: logEntry.createdAt,
      startedBy,
      oldSha256: watchedLeaf.sha256,
    },
  );
}

export function endWatch(certificate, logEntry) {
  return updateWatch(
    logChange(certificate, logEntry),
    createIdleWatch(certificate.id),
  );
}

function confirmWatch(certificate, newLeaf, confirmedAt) {
  const { sha256, notAfter } = newLeaf;
  const { renewedSha256s, servedLeaf, watchedLeaf } = certificate.checkState;
  const isRepeated = renewedSha256s.includes(sha256);
  const confirmedCertificate = updateWatch(
    logChange(certificate, {
      type: 'confirmed',
      createdAt: confirmedAt,
      notAfter,
    }),
    {
      state: 'confirmed',
      oldSha256: watchedLeaf.sha256,
      newSha256: sha256,
      confirmedAt,
    },
  );
  return {
    certificate: updateCheckState(confirmedCertificate, {
      // A fault that the renewal fixed reopens the watch when it returns.
      watchedLeaf: { ...watchedLeaf, faults: servedLeaf.faults },
      renewedSha256s: isRepeated
        ? renewedSha256s
        : appendHistoryEntry(renewedSha256s, sha256),
    }),
    alerts: isRepeated ? [] : [{ type: 'renewed', newLeaf }],
  };
}

/**
 * Confirms or ends the watch if its leaf is gone, and returns {certificate,
 * alerts}; otherwise null. seenAt is the check that found it gone.
 */
export function concludeWatch(certificate, nowMs, seenAt = nowMs) {
  const { servedLeaf, watchedLeaf } = certificate.checkState;
  const { outcome, newLeaf } = getRenewalOutcome(
    certificate,
    watchedLeaf,
    nowMs,
  );
  switch (outcome) {
    case 'renewed':
      return confirmWatch(certificate, newLeaf, seenAt);
    case 'replaced':
    case 'removed':
      return {
        certificate: endWatch(
          updateCheckState(certificate, { watchedLeaf: servedLeaf }),
          {
            type: outcome === 'replaced' ? 'replaced' : 'ended',
            createdAt: seenAt,
          },
        ),
        alerts: [],
      };
    default:
      return null;
  }
}
