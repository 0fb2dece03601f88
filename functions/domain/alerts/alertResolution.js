import { getInvalidReason, isLeafServed } from '../diagnosis/index.js';
import { getIncidentAlertType, isIncidentAlert } from '../monitoring/index.js';
import { isReminder } from './alertGroups.js';

/** An event of release 1.0.0 names no incident, so its type and time identify them. */
function hasOpenIncident(event, { openIncidents }) {
  return openIncidents.some(incident =>
    event.incidentIds.length > 0
      ? event.incidentIds.includes(incident.id)
      : getIncidentAlertType(incident) === event.type &&
        incident.openedAt <= event.createdAt,
  );
}

/** A reminder about an intermediate ends with a later expiresAt for the same leaf. */
export function isReminderResolved(event, certificate) {
  return event.sha256 === certificate.sha256
    ? certificate.expiresAt > event.expiresAt
    : !isLeafServed(event.sha256, certificate);
}

/** An incident also ends when its finding is accepted, which the user can take back. */
function isFindingPresent(event, { sha256, findings }) {
  return (
    event.type === 'invalid' &&
    event.sha256 === sha256 &&
    findings.some(code => event.incidentCodes.includes(code))
  );
}

function isAlertResolved(event, certificate) {
  if (event.type === 'renewalStalled') {
    return certificate.renewalLog.some(
      ({ type, createdAt }) => createdAt > event.createdAt && type !== 'marked',
    );
  }
  // An event can sync before the record that its check wrote.
  if (certificate.lastCheckedAt <= event.createdAt) {
    return false;
  }
  if (isIncidentAlert(event)) {
    return (
      !hasOpenIncident(event, certificate) &&
      !isFindingPresent(event, certificate)
    );
  }
  return isReminder(event) && isReminderResolved(event, certificate);
}

/** An event of release 1.0.0 has only the failureReason of its findings. */
function reportsFinding({ incidentCodes, failureReason }, code) {
  return incidentCodes.length > 0
    ? incidentCodes.includes(code)
    : failureReason === getInvalidReason([code]);
}

function isAlertAccepted(event, certificate) {
  return (
    event.type === 'invalid' &&
    !hasOpenIncident(event, certificate) &&
    certificate.acceptedFindings.some(code => reportsFinding(event, code))
  );
}

/** Returns whether event is about an endpoint that certificate no longer has. */
export function isEndpointEdited(event, { endpointChangedAt }) {
  return event.createdAt < (endpointChangedAt ?? 0);
}

/**
 * Returns why event needs no action any more: 'edited', 'accepted' or
 * 'resolved'. Returns null otherwise, and when certificate is missing.
 */
export function getAlertResolution(event, certificate) {
  if (!certificate) {
    return null;
  }
  if (isEndpointEdited(event, certificate)) {
    return 'edited';
  }
  if (isAlertAccepted(event, certificate)) {
    return 'accepted';
  }
  return isAlertResolved(event, certificate) ? 'resolved' : null;
}
