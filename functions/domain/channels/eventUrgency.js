import { getAlertType, getUrgencyRank } from '../monitoring/index.js';

export function sortByUrgency(events) {
  return [...events].sort(
    (first, second) =>
      getUrgencyRank(first) - getUrgencyRank(second) ||
      (first.expiresAt ?? 0) - (second.expiresAt ?? 0) ||
      first.host.localeCompare(second.host),
  );
}

/**
 * Returns "example.org expired", "4 certificates expiring" or
 * "5 alerts (1 expired, 4 expiring)".
 */
export function summarizeEvents(events) {
  const eventCountByName = new Map();
  for (const event of sortByUrgency(events)) {
    const { name } = getAlertType(event);
    eventCountByName.set(name, (eventCountByName.get(name) ?? 0) + 1);
  }

  if (eventCountByName.size > 1) {
    const counts = [...eventCountByName].map(
      ([name, eventCount]) => `${eventCount} ${name}`,
    );
    return `${events.length} alerts (${counts.join(', ')})`;
  }

  const certificateIds = new Set(events.map(event => event.certificateId));
  const subject =
    certificateIds.size === 1
      ? events[0].host
      : `${certificateIds.size} certificates`;
  return `${subject} ${getAlertType(events[0]).name}`;
}
