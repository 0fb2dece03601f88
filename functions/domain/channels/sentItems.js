import { getAlertKey, isReminder } from '../alerts/index.js';
import { DAY_MS, HOUR_MS } from '../time.js';

// The least time between two messages about one item.
const REMINDER_INTERVAL_MS = HOUR_MS;
const RENEWAL_INTERVAL_MS = DAY_MS;
// Longer than an item is held, and than the checks of one leaf's hosts take.
const RETENTION_MS = 3 * DAY_MS;
// A reminder with this many days left or fewer is never held.
const URGENT_DAYS_LEFT = 3;

function isRenewal({ type }) {
  return type === 'renewed';
}

/**
 * Returns the hosts for which a message with item already reports the reminder or
 * the renewal, so that a later event of theirs would repeat it.
 */
function listCoveredHosts({ event, hosts }) {
  return hosts.filter(
    host =>
      host.event !== null || (isRenewal(event) ? !host.isLeft : host.isLeft),
  );
}

/**
 * Returns a channel's sentItems after a message with items was delivered. Only
 * merged reminders and renewals are recorded, so no other alert is omitted or held.
 */
export function addSentItems(sentItems, items, nowMs) {
  const newSentItems = items
    .filter(
      ({ event, isMerged }) =>
        isMerged && (isReminder(event) || isRenewal(event)),
    )
    .map(item => ({
      key: getAlertKey(item.event),
      certificateIds: listCoveredHosts(item).map(host => host.certificateId),
      sentAt: nowMs,
    }));
  if (newSentItems.length === 0) {
    return sentItems;
  }
  const newKeys = new Set(newSentItems.map(({ key }) => key));
  return [
    ...sentItems.filter(
      ({ key, sentAt }) => !newKeys.has(key) && nowMs - sentAt < RETENTION_MS,
    ),
    ...newSentItems,
  ];
}

function findSentItem(sentItems, { event }) {
  const alertKey = getAlertKey(event);
  return sentItems.find(({ key }) => key === alertKey);
}

/** Returns whether an earlier message named the host of every event of item. */
export function isItemSent(sentItems, item) {
  const certificateIds = new Set(findSentItem(sentItems, item)?.certificateIds);
  return item.events.every(({ certificateId }) =>
    certificateIds.has(certificateId),
  );
}

/**
 * Returns the earliest time to send item. It is 0 unless the channel has had it
 * with fewer hosts, and for an urgent reminder or a completed renewal.
 */
export function getItemDueAt(sentItems, item) {
  const { event, leftCount } = item;
  const sentItem = findSentItem(sentItems, item);
  if (!sentItem) {
    return 0;
  }
  if (isRenewal(event)) {
    return leftCount > 0 ? sentItem.sentAt + RENEWAL_INTERVAL_MS : 0;
  }
  return event.daysLeft > URGENT_DAYS_LEFT
    ? sentItem.sentAt + REMINDER_INTERVAL_MS
    : 0;
}
