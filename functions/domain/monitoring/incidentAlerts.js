const OPENING_ALERT_TYPES = ['checkFailing', 'expired', 'invalid'];

/** Returns the type of the alert that an incident raises when it opens. */
export function getIncidentAlertType({ code }) {
  return OPENING_ALERT_TYPES.includes(code) ? code : 'invalid';
}

/** Returns whether an event of this type opens incidents. */
export function isIncidentAlert({ type }) {
  return OPENING_ALERT_TYPES.includes(type);
}

function subtractIncidents(incidents, removedIncidents) {
  return incidents.filter(({ id }) =>
    removedIncidents.every(incident => incident.id !== id),
  );
}

/** Returns one alert per type for the incidents that a check opened. */
export function getOpeningAlerts(previousIncidents, openIncidents) {
  const newIncidents = subtractIncidents(openIncidents, previousIncidents);
  return OPENING_ALERT_TYPES.map(type => ({
    type,
    incidents: newIncidents.filter(
      incident => getIncidentAlertType(incident) === type,
    ),
  })).filter(({ incidents }) => incidents.length > 0);
}

/**
 * Returns watchAlerts, and recovered if a check closed checkFailing or the last
 * other incident. A renewed alert reports the latter in its place.
 */
export function addClosingAlert(watchAlerts, previousIncidents, openIncidents) {
  const incidents = subtractIncidents(previousIncidents, openIncidents);
  const isOutage = ({ code }) => code === 'checkFailing';
  const isRenewed = watchAlerts.some(({ type }) => type === 'renewed');
  const isValidAgain = openIncidents.length === 0 && !incidents.every(isOutage);
  const alerts = watchAlerts.map(alert =>
    isRenewed ? { ...alert, incidents } : alert,
  );
  return incidents.some(isOutage) || (isValidAgain && !isRenewed)
    ? [...alerts, { type: 'recovered', incidents, isValidAgain }]
    : alerts;
}
