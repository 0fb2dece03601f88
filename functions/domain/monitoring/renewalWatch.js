import { RENEWAL_WATCH_DEFAULTS } from '../records/index.js';
import { HOUR_MS } from '../time.js';
import { createEvents } from './alertEvents.js';
import { isRenewalDue } from './certificateState.js';
import { appendHistoryEntry, updateCheckState } from './checkState.js';
import { isLeafRenewed } from './leafHistory.js';

const RENEWAL_WATCH_TIMEOUT_MS = 72 * HOUR_MS;

/** Watched while no check has obtained a leaf; any valid leaf succeeds it. */
const UNKNOWN_LEAF = { sha256: null, notAfter: 0, faults: [] };

export function createIdleWatch(certificateId) {
  return { ...RENEWAL_WATCH_DEFAULTS, certificateId };
}

function updateWatch(certificate, changes) {
  return {
    ...certificate,
    renewalWatch: { ...certificate.renewalWatch, ...changes },
  };
}

function isWatchOpen({ state }) {
  return state === 'watching' || state === 'stalled';
}

function isRecent(timeMs, nowMs) {
  return timeMs !== null && nowMs - timeMs < RENEWAL_WATCH_TIMEOUT_MS;
}

function openWatch(certificate, watchedLeaf, startedBy, nowMs) {
  return updateWatch(updateCheckState(certificate, { watchedLeaf }), {
    ...createIdleWatch(certificate.id),
    state: 'watching',
    startedAt: nowMs,
    startedBy,
    oldSha256: watchedLeaf.sha256,
  });
}

function confirmWatch(certificate, nowMs) {
  const { sha256 } = certificate;
  const { renewedSha256s } = certificate.checkState;
  const confirmedCertificate = updateWatch(certificate, {
    state: 'confirmed',
    newSha256: sha256,
    confirmedAt: nowMs,
  });
  if (renewedSha256s.includes(sha256)) {
    return { certificate: confirmedCertificate, alerts: [] };
  }
  return {
    certificate: updateCheckState(confirmedCertificate, {
      renewedSha256s: appendHistoryEntry(renewedSha256s, sha256),
    }),
    alerts: [{ type: 'renewed' }],
  };
}

function evaluateOpenWatch(certificate, isDue, nowMs) {
  const { state, startedAt, startedBy, oldSha256 } = certificate.renewalWatch;
  if (isLeafRenewed(certificate, certificate.checkState.watchedLeaf)) {
    return confirmWatch(certificate, nowMs);
  }
  // New reminder days or a new intermediate can leave the same leaf not due.
  if (startedBy === 'automatic' && certificate.sha256 === oldSha256 && !isDue) {
    const idleWatch = createIdleWatch(certificate.id);
    return { certificate: updateWatch(certificate, idleWatch), alerts: [] };
  }
  if (state === 'watching' && !isRecent(startedAt, nowMs)) {
    return {
      certificate: updateWatch(certificate, { state: 'stalled' }),
      alerts: startedBy === 'user' ? [{ type: 'renewalStalled' }] : [],
    };
  }
  return { certificate, alerts: [] };
}

/** Starts, confirms or stalls the watch of a certificate after a check. */
export function evaluateRenewalWatch(certificate, settings, nowMs) {
  const isDue = isRenewalDue(certificate, settings, nowMs);
  if (isWatchOpen(certificate.renewalWatch)) {
    return evaluateOpenWatch(certificate, isDue, nowMs);
  }
  const { servedLeaf } = certificate.checkState;
  return {
    certificate: isDue
      ? openWatch(certificate, servedLeaf, 'automatic', nowMs)
      : certificate,
    alerts: [],
  };
}

/**
 * Returns the leaf that the user has renewed. A check may have seen its
 * successor already, and a watch on that successor would never be confirmed.
 */
function findLeafToWatch({ renewalWatch, checkState, notAfter }, nowMs) {
  const { watchedLeaf, replacedLeaf, servedLeaf } = checkState;
  const isOlder = leaf => leaf !== null && leaf.notAfter < notAfter;
  const isWatchCurrent =
    isWatchOpen(renewalWatch) || isRecent(renewalWatch.confirmedAt, nowMs);

  if (isWatchCurrent && isOlder(watchedLeaf)) {
    return watchedLeaf;
  }
  if (isOlder(replacedLeaf) && isRecent(replacedLeaf.replacedAt, nowMs)) {
    return replacedLeaf;
  }
  return servedLeaf ?? UNKNOWN_LEAF;
}

/**
 * Handles "I renewed": starts the watch afresh, and confirms it at once when a
 * check has recently recorded the renewal.
 */
export function startRenewalWatch({ certificate, nowMs }) {
  const watchedLeaf = findLeafToWatch(certificate, nowMs);
  const watchedCertificate = openWatch(certificate, watchedLeaf, 'user', nowMs);
  if (!isLeafRenewed(watchedCertificate, watchedLeaf)) {
    return { certificate: watchedCertificate, events: [] };
  }
  const confirmation = confirmWatch(watchedCertificate, nowMs);
  return createEvents(confirmation.certificate, confirmation.alerts, nowMs);
}

export function cancelWatch(certificate) {
  return isWatchOpen(certificate.renewalWatch)
    ? updateWatch(certificate, createIdleWatch(certificate.id))
    : certificate;
}
