import { getUrgencyRank } from '../monitoring/index.js';

function compareUrgency(first, second) {
  return (
    getUrgencyRank(first) - getUrgencyRank(second) ||
    (first.expiresAt ?? 0) - (second.expiresAt ?? 0) ||
    first.host.localeCompare(second.host)
  );
}

export function sortByUrgency(events) {
  return [...events].sort(compareUrgency);
}

export function sortItemsByUrgency(items) {
  return [...items].sort((first, second) =>
    compareUrgency(first.event, second.event),
  );
}
