import { groupItems } from '../groupItems.js';
import { formatShortEndpoint } from '../input/index.js';
import { getSharedLeafName } from '../sharedLeaves.js';
import { groupAlerts } from './alertGroups.js';
import { indexCertificates, listItemHosts } from './itemHosts.js';
import { MISSED_RENEWAL_HINT } from './missedRenewals.js';

/** Any other hint can name a host or its addresses, so it needs a majority. */
function getSharedHint(hosts) {
  const hints = hosts.flatMap(({ hint }) => hint ?? []);
  if (hints.includes(MISSED_RENEWAL_HINT)) {
    return MISSED_RENEWAL_HINT;
  }
  const majorityHints = groupItems(hints, String).find(
    group => group.length > hints.length / 2,
  );
  return majorityHints?.[0] ?? null;
}

function createAlertItem(events, hosts) {
  const isMerged = hosts.length > 1;
  const leftHosts = hosts.filter(({ isLeft }) => isLeft);
  // After a failed check, a summary says "last known", which is true of that host only.
  const event =
    events.find(({ failureReason }) => failureReason === 'none') ?? events[0];
  return {
    id: events.at(-1).id,
    events,
    event,
    isMerged,
    name: isMerged ? getSharedLeafName(hosts) : formatShortEndpoint(event),
    hint: getSharedHint(leftHosts.length > 0 ? leftHosts : hosts),
    hosts,
    leftCount: leftHosts.length,
  };
}

/**
 * Merges the events that share a leaf and a problem. Returns the items, newest
 * first, that the alerts center, notifications, mail and chat messages show.
 *
 * - id: the id of the oldest event.
 * - events: newest first. event is the one whose type and summary stand for all.
 * - hosts: {certificateId, host, port, connectHost, label, leafName, event, hint,
 *   resolution, isLeft}. event is null for a host that has raised none, and
 *   isLeft says that the host still has the problem or the old leaf.
 * - isMerged: whether there are several hosts. name is then that of the leaf.
 */
export function buildAlertItems({ events, certificates, settings }) {
  const certificateIndex = indexCertificates(certificates);
  return groupAlerts(events).map(groupEvents =>
    createAlertItem(
      groupEvents,
      listItemHosts(groupEvents, certificateIndex, settings),
    ),
  );
}
