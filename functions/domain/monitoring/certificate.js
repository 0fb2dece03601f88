import { applyTagChanges } from '../input/index.js';
import { CERTIFICATE_DEFAULTS, createRecord } from '../records/index.js';
import { applyAcceptedFindings } from './acceptedFindings.js';
import { updateStatus } from './certificateState.js';
import { endPrematureWatch } from './renewalWatch.js';
import { getNextCheckAt } from './schedule.js';
import { createIdleWatch } from './watchTransitions.js';

/**
 * Returns a pending certificate record. It is due at nowMs even when paused, so
 * that it gets its dates. fields are id, the endpoint and any editable field.
 */
export function createCertificate(fields, nowMs) {
  return createRecord(CERTIFICATE_DEFAULTS, {
    ...fields,
    createdAt: nowMs,
    statusSince: nowMs,
    nextCheckAt: nowMs,
    renewalWatch: createIdleWatch(fields.id),
  });
}

/**
 * Returns certificate with changes applied. Pausing clears nextCheckAt, and
 * resuming makes the certificate due at nowMs.
 */
export function applyCertificateEdit(certificate, changes, nowMs) {
  const { addedTags, removedTags, ...fields } = changes;
  const editedCertificate = applyAcceptedFindings({
    ...certificate,
    ...fields,
    tags: applyTagChanges(fields.tags ?? certificate.tags, {
      addedTags,
      removedTags,
    }),
  });
  if (changes.paused === true) {
    const pausedReason = changes.pausedReason ?? null;
    return { ...editedCertificate, pausedReason, nextCheckAt: null };
  }
  if (changes.paused === false && certificate.paused) {
    return { ...editedCertificate, pausedReason: null, nextCheckAt: nowMs };
  }
  return editedCertificate;
}

/**
 * Returns certificate with the status, risk and renewal watch that its own and
 * the global settings give at nowMs. nextCheckAt can only become earlier.
 */
export function applySettings(certificate, settings, nowMs) {
  const { nextCheckAt, paused } = certificate;
  return {
    ...endPrematureWatch(
      updateStatus(certificate, settings, nowMs),
      settings,
      nowMs,
    ),
    nextCheckAt:
      paused || nextCheckAt === null
        ? nextCheckAt
        : Math.min(nextCheckAt, getNextCheckAt(certificate, settings, nowMs)),
  };
}
