import {
  getAlertType,
  getIncidentAlertType,
  isIncidentAlert,
  isLeafServed,
} from '@certleaf/domain';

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
function isReminderResolved(event, certificate) {
  return event.sha256 === certificate.sha256
    ? certificate.expiresAt > event.expiresAt
    : !isLeafServed(event.sha256, certificate);
}

/** Returns whether the problem that event reported is over. certificate may be missing. */
export function isAlertResolved(event, certificate) {
  if (!certificate) {
    return false;
  }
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
    return !hasOpenIncident(event, certificate);
  }
  return event.threshold !== null && isReminderResolved(event, certificate);
}

/**
 * Returns {event, isResolved} for each of events. With isUnresolvedOnly, it
 * omits the resolved ones and those that report no problem.
 */
export function resolveAlerts(events, certificates, isUnresolvedOnly) {
  const certificateById = new Map(
    certificates.map(certificate => [certificate.id, certificate]),
  );
  const alerts = events.map(event => ({
    event,
    isResolved: isAlertResolved(
      event,
      certificateById.get(event.certificateId),
    ),
  }));
  return isUnresolvedOnly
    ? alerts.filter(
        ({ event, isResolved }) =>
          !isResolved && getAlertType(event).severity !== 'ok',
      )
    : alerts;
}
