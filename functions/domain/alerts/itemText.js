import { groupItems } from '../groupItems.js';
import { getAlertType } from '../monitoring/index.js';
import { formatHostCount } from '../sharedLeaves.js';
import { formatShortList } from '../text.js';
import { sortItemsByUrgency } from './urgency.js';

/** Returns "40 hosts", or "3 of 40 hosts left" while only some are. */
export function formatItemHostCount({ hosts, leftCount }) {
  return formatHostCount(leftCount || hosts.length, hosts.length);
}

/** Returns "*.example.com expires in 7 days, 40 hosts" or "*.example.com: Revoked, 40 hosts". */
export function formatItemTitle(item) {
  const { name, event } = item;
  const statement = event.summary.startsWith('Expires')
    ? `${name} ${event.summary.replace('Expires', 'expires')}`
    : `${name}: ${event.summary}`;
  return `${statement}, ${formatItemHostCount(item)}`;
}

/** Returns the hosts that formatItemHostCount counts first: those left, or else all. */
export function listCountedHosts({ hosts, leftCount }) {
  return leftCount > 0 ? hosts.filter(({ isLeft }) => isLeft) : hosts;
}

/** Returns "a, b, c and 37 more", after "Left: " if only some hosts are. */
export function formatItemHosts(item, formatHost) {
  const hosts = listCountedHosts(item);
  const list = formatShortList(hosts.map(formatHost));
  return hosts.length < item.hosts.length ? `Left: ${list}` : list;
}

/**
 * Returns "example.org expired", "*.example.org expiring, 40 hosts",
 * "4 certificates expiring" or "5 alerts (1 expired, 4 expiring)".
 */
export function summarizeItems(items) {
  const getTypeName = ({ event }) => getAlertType(event).name;
  const typeGroups = groupItems(sortItemsByUrgency(items), getTypeName);
  if (typeGroups.length > 1) {
    const counts = typeGroups.map(
      group => `${group.length} ${getTypeName(group[0])}`,
    );
    return `${items.length} alerts (${counts.join(', ')})`;
  }

  const [item] = items;
  const certificateCount = new Set(
    items.map(({ event }) => event.certificateId),
  ).size;
  if (certificateCount > 1) {
    return `${certificateCount} certificates ${getTypeName(item)}`;
  }
  const summary = `${item.name} ${getTypeName(item)}`;
  return item.isMerged ? `${summary}, ${formatItemHostCount(item)}` : summary;
}
