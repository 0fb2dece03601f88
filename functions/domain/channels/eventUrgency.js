import { formatCount } from '../text.js';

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

/** Returns "example.org expired" or "5 alerts (1 expired, 4 expiring)". */
export function summarizeEvents(events) {
  if (events.length === 1) {
    return `${events[0].host} ${EVENT_TYPES[getTypeIndex(events[0])].name}`;
  }
  const typeCounts = EVENT_TYPES.flatMap(({ type, name }) => {
    const eventCount = events.filter(event => event.type === type).length;
    return eventCount > 0 ? [`${eventCount} ${name}`] : [];
  });

  return `${formatCount(events.length, 'alert')} (${typeCounts.join(', ')})`;
}
