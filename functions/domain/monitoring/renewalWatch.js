import { hasCheckFailed, isLeafServed } from '../diagnosis/index.js';
import { HOUR_MS } from '../time.js';
import { isRenewalDue } from './certificateState.js';
import { getRenewalOutcome, isWatchedLeafServed } from './renewalOutcome.js';
import {
  concludeWatch,
  createIdleWatch,
  endWatch,
  getLastWatchChange,
  isRoutineWatch,
  isWatchCancelled,
  isWatchOpen,
  openWatch,
  updateWatch,
} from './watchTransitions.js';

export const RENEWAL_WATCH_TIMEOUT_MS = 72 * HOUR_MS;

function startAutomaticWatch(certificate, nowMs) {
  return openWatch(
    certificate,
    { watchedLeaf: certificate.checkState.servedLeaf, startedBy: 'automatic' },
    { type: 'started', createdAt: nowMs },
  );
}

/** Ends a routine watch if new settings or a new expiresAt make its leaf no longer due. */
export function endPrematureWatch(certificate, settings, nowMs) {
  const isPremature =
    isRoutineWatch(certificate) && !isRenewalDue(certificate, settings, nowMs);
  return isPremature
    ? endWatch(certificate, { type: 'ended', createdAt: nowMs })
    : certificate;
}

/**
 * Returns whether a later leaf than that of a stalled watch is due. A fault or an
 * unreachable address can keep a watch stalled until then.
 */
function isNextRenewalDue(certificate, settings, nowMs) {
  const { servedLeaf, watchedLeaf } = certificate.checkState;
  return (
    certificate.renewalWatch.state === 'stalled' &&
    isRenewalDue(certificate, settings, nowMs) &&
    servedLeaf.notAfter > watchedLeaf.notAfter &&
    !watchedLeaf.dueSha256s?.includes(servedLeaf.sha256)
  );
}

function evaluateOpenWatch(certificate, settings, nowMs) {
  if (isNextRenewalDue(certificate, settings, nowMs)) {
    return { certificate: startAutomaticWatch(certificate, nowMs), alerts: [] };
  }
  const { state, startedAt, startedBy } = certificate.renewalWatch;
  const isStalling =
    state === 'watching' && nowMs - startedAt >= RENEWAL_WATCH_TIMEOUT_MS;
  return {
    certificate: endPrematureWatch(
      isStalling ? updateWatch(certificate, { state: 'stalled' }) : certificate,
      settings,
      nowMs,
    ),
    alerts:
      isStalling && startedBy === 'user' ? [{ type: 'renewalStalled' }] : [],
  };
}

/** Returns whether the check at nowMs found the old leaf again, or a faulty replacement. */
function isRenewalUndone(certificate, nowMs) {
  const { watchedLeaf } = certificate.checkState;
  const isFaultyReplacement =
    certificate.replacementTimes.at(-1) === nowMs &&
    getRenewalOutcome(certificate, watchedLeaf, nowMs).outcome === 'faulty';
  return (
    isFaultyReplacement ||
    (!hasCheckFailed(certificate) &&
      isWatchedLeafServed(certificate, watchedLeaf))
  );
}

/** Returns certificate with the next state of its idle or confirmed watch. */
function updateClosedWatch(certificate, settings, nowMs) {
  const { state, startedBy, newSha256 } = certificate.renewalWatch;
  if (state === 'confirmed' && isRenewalUndone(certificate, nowMs)) {
    return openWatch(
      certificate,
      {
        watchedLeaf: certificate.checkState.watchedLeaf,
        startedBy: startedBy ?? 'automatic',
      },
      { type: 'reopened', createdAt: nowMs },
    );
  }
  if (
    isRenewalDue(certificate, settings, nowMs) &&
    !isWatchCancelled(certificate)
  ) {
    return startAutomaticWatch(certificate, nowMs);
  }
  return state === 'confirmed' && !isLeafServed(newSha256, certificate)
    ? updateWatch(certificate, createIdleWatch(certificate.id))
    : certificate;
}

/** Returns {certificate, alerts} with the renewal watch after a check. */
export function evaluateRenewalWatch(certificate, settings, nowMs) {
  const isOpen = isWatchOpen(certificate.renewalWatch);
  // After a replacement that does not last longer, the renewal is still to come.
  const isRenewalAwaited =
    isOpen || getLastWatchChange(certificate) === 'replaced';
  const conclusion = isRenewalAwaited && concludeWatch(certificate, nowMs);
  if (conclusion) {
    return conclusion;
  }
  return isOpen
    ? evaluateOpenWatch(certificate, settings, nowMs)
    : {
        certificate: updateClosedWatch(certificate, settings, nowMs),
        alerts: [],
      };
}
