import { applyCertificateEdit } from '@certleaf/domain';

import { removeCertificates, upsertCertificates } from './localData.js';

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

function markEventsRead(data, { eventIds, createdAtOrBefore, certificateId }) {
  const markedIds = new Set(eventIds);
  const isInRange = event =>
    event.createdAt <= createdAtOrBefore &&
    (!certificateId || event.certificateId === certificateId);
  const isMarked = eventIds ? event => markedIds.has(event.id) : isInRange;
  return {
    ...data,
    events: data.events.map(event =>
      !event.read && isMarked(event) ? { ...event, read: true } : event,
    ),
  };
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

function dequeueEdit(data, edit) {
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

/** Drops a rejected edit and keeps the reason until the user has seen it. */
export function rollBackEdit(data, edit, { reason, details }) {
  return {
    ...dequeueEdit(data, edit),
    rejectedEdits: [
      ...data.rejectedEdits,
      { functionName: edit.functionName, reason, details },
    ],
  };
}

export function countEditFailure(data, edit) {
  return {
    ...data,
    queuedEdits: data.queuedEdits.map(queuedEdit =>
      queuedEdit.id === edit.id
        ? { ...queuedEdit, failureCount: queuedEdit.failureCount + 1 }
        : queuedEdit,
    ),
  };
}
