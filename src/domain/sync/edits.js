import { applyCertificateEdit } from '@certleaf/domain';

import { describeEdit } from './editText.js';
import { removeCertificates, upsertCertificates } from './localData.js';
import { countUnread, replaceEvents } from './unreadCount.js';

function updateCertificates(data, { certificateIds, ...changes }, nowMs) {
  const editedIds = new Set(certificateIds);
  return {
    ...data,
    certificates: data.certificates.map(certificate =>
      editedIds.has(certificate.id)
        ? applyCertificateEdit(certificate, changes, nowMs)
        : certificate,
    ),
  };
}

function deleteCertificates(data, { certificateIds }) {
  return removeCertificates(data, certificateIds);
}

function updateSettings(data, changes) {
  return { ...data, settings: { ...data.settings, ...changes } };
}

/** Without eventIds, the request covers the events that are not loaded. */
function markEventsRead(data, { eventIds, certificateId }) {
  if (!eventIds) {
    // The next sync tells how many of them one certificate had.
    return certificateId
      ? data
      : { ...data, unreadEventCount: countUnread(data.events) };
  }
  const markedIds = new Set(eventIds);
  return replaceEvents(
    data,
    data.events.map(event =>
      !event.read && markedIds.has(event.id) ? { ...event, read: true } : event,
    ),
  );
}

/** The local effect of each backend function that can be queued. */
const EDIT_REDUCERS = {
  updateCertificates,
  deleteCertificates,
  updateSettings,
  markEventsRead,
};

/** Returns data as it will be once the backend has accepted the edit. */
export function applyEdit(data, { functionName, request, queuedAt }) {
  return EDIT_REDUCERS[functionName](data, request, queuedAt);
}

export function dequeueEdit(data, edit) {
  return {
    ...data,
    queuedEdits: data.queuedEdits.filter(({ id }) => id !== edit.id),
  };
}

/** Moves an accepted edit from the queue into the confirmed records. */
export function confirmEdit(data, edit, response) {
  const editedData = applyEdit(dequeueEdit(data, edit), edit);
  return upsertCertificates(editedData, response.certificates ?? []);
}

/** Moves a rejected edit to rejectedEdits, where it stays until the user dismisses it. */
export function rollBackEdit(data, edit, { reason, details, message }) {
  const description = describeEdit(edit, data.certificates);
  return {
    ...dequeueEdit(data, edit),
    rejectedEdits: [
      ...data.rejectedEdits,
      { description, reason, details, message },
    ],
  };
}
