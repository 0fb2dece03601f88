import {
  DAY_MS,
  formatCount,
  formatShortEndpoint,
  getCertificateState,
  getLeafKey,
  getSharedLeafName,
  groupItems,
  isAutoRenewEnabled,
} from '@certleaf/domain';
import moment from 'moment';

import { RISK_APPEARANCES } from '../certificates/certificateText.js';
import { countRenewalsByLeaf } from '../certificates/renewalCounts.js';
import { formatShortDate, formatTimeOrDate } from '../format.js';
import { memoizeByObject } from '../memoize.js';
import { getNextChangeTime, getStatusTimeline } from './statusTimeline.js';

export const CERTIFICATE_LIST_URL = 'certleaf://certificates';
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

/** Returns the expiry date as it is shown during year. */
const formatExpiryDate = memoizeByObject(({ expiresAt }, year) =>
  formatShortDate(expiresAt, new Date(year, 0).getTime()),
);

/** Returns the row of certificate just before changeAt, during year. */
const describeExpiry = memoizeByObject(
  (certificate, settings, changeAt, year) => {
    const { daysLeft, risk } = getCertificateState(
      certificate,
      settings,
      changeAt - 1,
    );
    return {
      name: formatShortEndpoint(certificate),
      dateText: formatExpiryDate(certificate, year),
      daysLeftText: daysLeft === 0 ? '< 1 day' : formatCount(daysLeft, 'day'),
      tone: RISK_APPEARANCES[risk].tone,
      url: `${CERTIFICATE_LIST_URL}/${certificate.id}`,
    };
  },
);

// Without automatic renewal, the risk of an expiry rises earliest.
const findMostUrgentCertificate = memoizeByObject(
  (certificates, settings) =>
    certificates.find(record => !isAutoRenewEnabled(record, settings)) ??
    certificates[0],
);

const describeSharedLeaf = memoizeByObject((certificates, renewalCounts) => {
  const hostCount = certificates.length;
  const totalCount = hostCount + (renewalCounts[certificates[0].sha256] ?? 0);
  return {
    name: getSharedLeafName(certificates),
    // "3 of 40 hosts left" would leave no room for name.
    hostCountText:
      hostCount < totalCount
        ? `${hostCount} of ${totalCount} left`
        : `${hostCount} hosts`,
    url: `${CERTIFICATE_LIST_URL}?leafFilter=${getLeafKey(certificates[0])}`,
  };
});

/** Returns the row of the certificates that share a leaf; a tap lists them. */
function describeLeaf(certificates, { settings, renewalCounts }, timeMs) {
  const certificate = findMostUrgentCertificate(certificates, settings);
  return {
    ...describeExpiry(
      certificate,
      settings,
      getNextChangeTime(certificate, settings, timeMs),
      new Date(timeMs).getFullYear(),
    ),
    ...(certificates.length > 1 &&
      describeSharedLeaf(certificates, renewalCounts)),
  };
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
