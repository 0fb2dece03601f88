import { DAY_MS, getLeafKey, groupItems } from '@certleaf/domain';
import moment from 'moment';

import { countRenewalsByLeaf } from '../certificates/renewalCounts.js';
import { formatTimeOrDate } from '../format.js';
import { memoizeByObject } from '../memoize.js';
import { describeLeaf, findMostUrgentCertificate } from './expiryRows.js';
import { getNextChangeTime, getStatusTimeline } from './statusTimeline.js';

export const EXPIRY_ROW_COUNT = 3;

const TIMELINE_DURATION_MS = 30 * DAY_MS;
// WidgetKit renders every entry in advance, within a small memory limit.
const MAX_ENTRY_COUNT = 100;

const COUNT_LABELS = [
  { tone: 'ok', label: 'OK' },
  { tone: 'warning', label: 'Warning' },
  { tone: 'danger', label: 'Error' },
];

export const EMPTY_WIDGET_SUMMARY = {
  entries: [createMessageEntry(0, 'Add your first domain')],
};

function createMessageEntry(startsAt, emptyText, syncedText = null) {
  return {
    startsAt,
    syncedText,
    expiredText: null,
    emptyText,
    counts: [],
    expiries: [],
  };
}

/** Returns the entry in effect at timeMs; entries are ordered by startsAt. */
export function getEntryAt(entries, timeMs) {
  return entries.findLast(entry => entry.startsAt <= timeMs) ?? entries[0];
}

function getCounts({ countsByTone }) {
  return COUNT_LABELS.map(({ label, tone }) => ({
    label,
    tone,
    count: countsByTone[tone],
  }));
}

/** Returns {startsAt, syncedText} for nowMs, the next day and the next year. */
function getSyncedTextTimeline(lastSyncedAt, nowMs) {
  const getNextStart = unit => moment(nowMs).endOf(unit).valueOf() + 1;
  return [nowMs, getNextStart('day'), getNextStart('year')].map(startsAt => ({
    startsAt,
    syncedText: `Synced ${formatTimeOrDate(lastSyncedAt, startsAt)}`,
  }));
}

/**
 * Returns a function that counts the sortedItems with getTime(item) <= timeMs.
 * timeMs must not decrease from one call to the next.
 */
function createTimeCounter(sortedItems, getTime) {
  let count = 0;
  return timeMs => {
    while (
      count < sortedItems.length &&
      getTime(sortedItems[count]) <= timeMs
    ) {
      count += 1;
    }
    return count;
  };
}

const getMemoizedLeafKey = memoizeByObject(getLeafKey);

/** Returns the inputs of every summary that is built on the UTC day dayIndex. */
const prepareDay = memoizeByObject((certificates, settings, dayIndex) => {
  const activeCertificates = certificates.filter(({ paused }) => !paused);
  const sortedCertificates = activeCertificates
    .filter(({ expiresAt }) => expiresAt !== null)
    .sort(
      (first, second) =>
        first.expiresAt - second.expiresAt ||
        (first.host < second.host ? -1 : 1),
    );
  return {
    sortedCertificates,
    leafGroups: groupItems(sortedCertificates, getMemoizedLeafKey),
    renewalCounts: countRenewalsByLeaf(certificates),
    statusTimeline: getStatusTimeline(
      activeCertificates,
      settings,
      dayIndex * DAY_MS,
      (dayIndex + 1) * DAY_MS + TIMELINE_DURATION_MS,
    ),
  };
});

/**
 * Returns what the widgets show from nowMs on without another sync: one entry
 * for each time that their content changes, then one that asks for a sync.
 */
export function buildWidgetSummary(
  { certificates, settings, lastSyncedAt },
  nowMs,
) {
  if (certificates.length === 0) {
    return EMPTY_WIDGET_SUMMARY;
  }
  const endsAt = nowMs + TIMELINE_DURATION_MS;
  const { sortedCertificates, leafGroups, renewalCounts, statusTimeline } =
    prepareDay(certificates, settings, Math.floor(nowMs / DAY_MS));
  const textTimeline = getSyncedTextTimeline(lastSyncedAt, nowMs);
  const countExpired = createTimeCounter(
    sortedCertificates,
    ({ expiresAt }) => expiresAt + 1,
  );
  const countExpiredLeaves = createTimeCounter(
    leafGroups,
    ([{ expiresAt }]) => expiresAt + 1,
  );
  const countStatusEntries = createTimeCounter(
    statusTimeline,
    ({ startsAt }) => startsAt,
  );

  const entries = [];
  let timeMs = nowMs;
  while (timeMs < endsAt && entries.length < MAX_ENTRY_COUNT - 1) {
    const expiredCount = countExpired(timeMs);
    const nextStatusIndex = countStatusEntries(timeMs);
    const nextLeafIndex = countExpiredLeaves(timeMs);
    const nextGroups = leafGroups.slice(
      nextLeafIndex,
      nextLeafIndex + EXPIRY_ROW_COUNT,
    );
    entries.push({
      startsAt: timeMs,
      syncedText: getEntryAt(textTimeline, timeMs).syncedText,
      expiredText: expiredCount > 0 ? `${expiredCount} expired` : null,
      emptyText: 'No upcoming expiries',
      counts: getCounts(statusTimeline[nextStatusIndex - 1]),
      expiries: nextGroups.map(group =>
        describeLeaf(group, { settings, renewalCounts }, timeMs),
      ),
    });
    timeMs = Math.min(
      endsAt,
      statusTimeline[nextStatusIndex]?.startsAt ?? endsAt,
      textTimeline.find(({ startsAt }) => startsAt > timeMs)?.startsAt ??
        endsAt,
      ...nextGroups.map(group =>
        getNextChangeTime(
          findMostUrgentCertificate(group, settings),
          settings,
          timeMs,
        ),
      ),
    );
  }

  const outdatedEntry = createMessageEntry(
    timeMs,
    'Open Certleaf to update',
    getEntryAt(textTimeline, timeMs).syncedText,
  );
  return { entries: [...entries, outdatedEntry] };
}
