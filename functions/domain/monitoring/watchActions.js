import { createEvents } from './alertEvents.js';
import { isRenewalDue } from './certificateState.js';
import { isWatchedLeafServed } from './renewalOutcome.js';
import { RENEWAL_WATCH_TIMEOUT_MS } from './renewalWatch.js';
import {
  concludeWatch,
  endWatch,
  isRoutineWatch,
  isWatchOpen,
  openWatch,
} from './watchTransitions.js';

/** Watched while no check has obtained a leaf; any valid leaf succeeds it. */
const UNKNOWN_LEAF = { sha256: null, notAfter: 0, faults: [] };

/** Returns the leaf that the last confirmation or replacement removed, with replacedAt. */
function getLastReplacedLeaf({ renewalWatch, replacementTimes, checkState }) {
  const { state, confirmedAt } = renewalWatch;
  const isConfirmationLast =
    state === 'confirmed' &&
    replacementTimes.every(timeMs => timeMs <= confirmedAt);
  return isConfirmationLast
    ? { ...checkState.watchedLeaf, replacedAt: confirmedAt }
    : checkState.replacedLeaf;
}

/**
 * Returns the leaf of the last replacement if the user can mean that one: it is
 * under 72 hours old, or nearer to nowMs than the next expiry is.
 */
function findRecentlyReplacedLeaf(certificate, nowMs) {
  const replacedLeaf = getLastReplacedLeaf(certificate);
  if (replacedLeaf === null || isWatchedLeafServed(certificate, replacedLeaf)) {
    return null;
  }
  const maxAgeMs = Math.max(
    RENEWAL_WATCH_TIMEOUT_MS,
    certificate.notAfter - nowMs,
  );
  return nowMs - replacedLeaf.replacedAt < maxAgeMs ? replacedLeaf : null;
}

/** Returns the watchedLeaf of an open watch that is not routine, or null. */
function findAwaitedLeaf(certificate) {
  return isWatchOpen(certificate.renewalWatch) && !isRoutineWatch(certificate)
    ? certificate.checkState.watchedLeaf
    : null;
}

function openUserWatch(certificate, leaf, logEntry) {
  const watchedLeaf = leaf ?? certificate.checkState.servedLeaf ?? UNKNOWN_LEAF;
  return openWatch(certificate, { watchedLeaf, startedBy: 'user' }, logEntry);
}

/**
 * Handles "I renewed" after a check, and returns {certificate, events}. A recent
 * replacement concludes the watch at once, because a watch on the new leaf
 * would stall. isAnotherRenewal watches the new leaf nevertheless.
 */
export function startRenewalWatch({
  certificate,
  settings,
  isAnotherRenewal,
  nowMs,
}) {
  if (isAnotherRenewal) {
    const logEntry = { type: 'started', createdAt: nowMs };
    return {
      certificate: openUserWatch(certificate, null, logEntry),
      events: [],
    };
  }
  const leaf =
    findAwaitedLeaf(certificate) ??
    findRecentlyReplacedLeaf(certificate, nowMs);
  const watchedCertificate = openUserWatch(certificate, leaf, {
    type: 'marked',
    createdAt: nowMs,
  });
  const seenAt = leaf?.replacedAt ?? nowMs;
  const conclusion = concludeWatch(watchedCertificate, nowMs, seenAt);
  if (!conclusion) {
    return { certificate: watchedCertificate, events: [] };
  }
  // An alert about an older renewal would read as the confirmation of a new one.
  const alerts =
    nowMs - seenAt < RENEWAL_WATCH_TIMEOUT_MS ? conclusion.alerts : [];
  return createEvents({ ...conclusion, alerts }, settings, nowMs);
}

/** Ends an open watch. If its leaf is due, no automatic watch starts for it again. */
export function cancelWatch(certificate, settings, nowMs) {
  if (!isWatchOpen(certificate.renewalWatch)) {
    return certificate;
  }
  const isDue = isRenewalDue(certificate, settings, nowMs);
  return endWatch(certificate, {
    type: 'cancelled',
    createdAt: nowMs,
    dueSha256: isDue ? certificate.sha256 : null,
  });
}
