/** Most urgent first. */
const EVENT_TYPES = [
  { type: 'expired', severity: 'danger', name: 'expired' },
  { type: 'invalid', severity: 'danger', name: 'invalid' },
  { type: 'expiryDay', severity: 'danger', name: 'on the last day' },
  { type: 'checkFailing', severity: 'danger', name: 'failing' },
  { type: 'renewalStalled', severity: 'warning', name: 'not renewed yet' },
  { type: 'expiryReminder', severity: 'warning', name: 'expiring' },
  { type: 'recovered', severity: 'ok', name: 'recovered' },
  { type: 'renewed', severity: 'ok', name: 'renewed' },
];

function getTypeIndex(event) {
  return EVENT_TYPES.findIndex(({ type }) => type === event.type);
}

export function getEventSeverity(event) {
  return EVENT_TYPES[getTypeIndex(event)].severity;
}

export function sortByUrgency(events) {
  return [...events].sort(
    (first, second) =>
      getTypeIndex(first) - getTypeIndex(second) ||
      (first.expiresAt ?? 0) - (second.expiresAt ?? 0) ||
      first.host.localeCompare(second.host),
  );
}

/**
 * Returns "example.org expired", "4 certificates expiring" or
 * "5 alerts (1 expired, 4 expiring)".
 */
export function summarizeEvents(events) {
  const groups = EVENT_TYPES.map(({ type, name }) => ({
    name,
    eventCount: events.filter(event => event.type === type).length,
  })).filter(({ eventCount }) => eventCount > 0);
  if (groups.length > 1) {
    const counts = groups.map(
      ({ name, eventCount }) => `${eventCount} ${name}`,
    );
    return `${events.length} alerts (${counts.join(', ')})`;
  }

  const certificateIds = new Set(events.map(event => event.certificateId));
  const subject =
    certificateIds.size === 1
      ? events[0].host
      : `${certificateIds.size} certificates`;
  return `${subject} ${groups[0].name}`;
}
