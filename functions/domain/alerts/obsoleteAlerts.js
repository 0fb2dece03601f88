import { isIncidentAlert } from '../monitoring/index.js';
import { getAlertResolution } from './alertResolution.js';

/** A resolved incident is not obsolete, because its end is alerted too. */
function isAlertObsolete(event, certificate) {
  const resolution = getAlertResolution(event, certificate);
  return resolution === 'resolved'
    ? !isIncidentAlert(event)
    : resolution !== null;
}

/**
 * Returns events without those that would now be a false alarm which no later
 * alert corrects: the leaf is gone, the finding accepted or the endpoint edited.
 */
export function omitObsoleteAlerts(events, certificates) {
  const certificateById = new Map(
    certificates.map(certificate => [certificate.id, certificate]),
  );
  return events.filter(
    event => !isAlertObsolete(event, certificateById.get(event.certificateId)),
  );
}
