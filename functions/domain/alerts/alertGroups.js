import { RUN_GRACE_PERIOD_MS } from '../monitoring/index.js';
import { getLeafKey } from '../sharedLeaves.js';
import { DAY_MS } from '../time.js';

/** The time within which every host has had a scheduled check. */
export const ALERT_GROUP_WINDOW_MS = DAY_MS + RUN_GRACE_PERIOD_MS;

export function isReminder({ type }) {
  return type === 'expiryReminder' || type === 'expiryDay';
}

/** Returns a value that is equal for the events that share a leaf and a problem. */
export function getAlertKey(event) {
  // The summary of a reminder depends on the time of its host's check.
  const problem = isReminder(event) ? event.threshold : event.summary;
  return `${getLeafKey(event)}:${event.type}:${problem}`;
}

function canJoinGroup({ events, certificateIds }, event) {
  const isInWindow =
    event.createdAt - events.at(-1).createdAt <= ALERT_GROUP_WINDOW_MS;
  // A leaf is one renewal, however late it reaches its last host.
  return (
    (isInWindow || event.type === 'renewed') &&
    !certificateIds.has(event.certificateId)
  );
}

/**
 * Returns one array of events per getAlertKey, all newest first. A problem that
 * returns on a host, or after ALERT_GROUP_WINDOW_MS, starts another array.
 */
export function groupAlerts(events) {
  const groups = [];
  const lastGroupByKey = new Map();
  const sortedEvents = [...events].sort(
    (first, second) => second.createdAt - first.createdAt,
  );
  for (const event of sortedEvents.reverse()) {
    const key = getAlertKey(event);
    let group = lastGroupByKey.get(key);
    if (!group || !canJoinGroup(group, event)) {
      group = { events: [], certificateIds: new Set() };
      groups.push(group);
      lastGroupByKey.set(key, group);
    }
    group.events.push(event);
    group.certificateIds.add(event.certificateId);
  }
  return groups
    .reverse()
    .map(group => group.events.reverse())
    .sort(([first], [second]) => second.createdAt - first.createdAt);
}
