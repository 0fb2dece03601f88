import { DAY_MS, formatCount, getCertificateState } from '@certleaf/domain';
import moment from 'moment';

import { RISK_APPEARANCES } from '../certificates/certificateText.js';
import { sortByExpiry } from '../certificates/listQuery.js';
import {
  formatShortDate,
  formatShortEndpoint,
  formatTimeOrDate,
} from '../format.js';
import { getNextDecrementTime, getStatusTimeline } from './statusTimeline.js';

export const CERTIFICATE_LIST_URL = 'certleaf://certificates';
export const EXPIRY_ROW_COUNT = 3;

const TIMELINE_DURATION_MS = 30 * DAY_MS;
// WidgetKit renders every entry in advance, within a small memory limit.
const MAX_ENTRY_COUNT = 100;

const COUNT_LABELS = { ok: 'OK', warning: 'Warning', danger: 'Error' };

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

function getCounts(statusTimeline, timeMs) {
  const { countsByTone } = getEntryAt(statusTimeline, timeMs);
  return Object.entries(COUNT_LABELS).map(([tone, label]) => ({
    label,
    tone,
    count: countsByTone[tone],
  }));
}

function describeExpiry(certificate, settings, timeMs) {
  const { daysLeft, risk } = getCertificateState(certificate, settings, timeMs);
  return {
    name: formatShortEndpoint(certificate),
    dateText: formatShortDate(certificate.expiresAt, timeMs),
    daysLeftText: daysLeft === 0 ? '< 1 day' : formatCount(daysLeft, 'day'),
    tone: RISK_APPEARANCES[risk].tone,
    url: `${CERTIFICATE_LIST_URL}/${certificate.id}`,
  };
}

function getSyncedText(lastSyncedAt, timeMs) {
  return lastSyncedAt === null
    ? null
    : `Synced ${formatTimeOrDate(lastSyncedAt, timeMs)}`;
}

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
  const sortedCertificates = sortByExpiry(
    certificates.filter(
      ({ paused, expiresAt }) => !paused && expiresAt !== null,
    ),
  );
  const statusTimeline = getStatusTimeline(certificates, settings, {
    startsAt: nowMs,
    endsAt,
  });
  const changeTimes = [
    ...statusTimeline.map(entry => entry.startsAt),
    moment(nowMs).add(1, 'day').startOf('day').valueOf(),
    endsAt,
  ].sort((first, second) => first - second);

  const entries = [];
  let timeMs = nowMs;
  while (timeMs < endsAt && entries.length < MAX_ENTRY_COUNT - 1) {
    const expiredCount = sortedCertificates.filter(
      ({ expiresAt }) => expiresAt < timeMs,
    ).length;
    const nextCertificates = sortedCertificates.slice(
      expiredCount,
      expiredCount + EXPIRY_ROW_COUNT,
    );
    entries.push({
      startsAt: timeMs,
      syncedText: getSyncedText(lastSyncedAt, timeMs),
      expiredText: expiredCount > 0 ? `${expiredCount} expired` : null,
      emptyText: 'No upcoming expiries',
      counts: getCounts(statusTimeline, timeMs),
      expiries: nextCertificates.map(certificate =>
        describeExpiry(certificate, settings, timeMs),
      ),
    });
    timeMs = Math.min(
      changeTimes.find(changeTime => changeTime > timeMs),
      ...nextCertificates.map(certificate =>
        getNextDecrementTime(certificate, timeMs),
      ),
    );
  }

  const outdatedEntry = createMessageEntry(
    timeMs,
    'Open Certleaf to update',
    getSyncedText(lastSyncedAt, timeMs),
  );
  return { entries: [...entries, outdatedEntry] };
}
