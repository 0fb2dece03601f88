import {
  formatCount,
  getAcceptedProblemTitle,
  getAlertType,
  getProblemShortTitle,
  SECOND_MS,
} from '@certleaf/domain';

import {
  getProblemIcon,
  isFaultStatus,
  STATUS_APPEARANCES,
} from '../../domain/certificates/certificateText.js';
import {
  formatDay,
  formatDayAndTime,
  formatTime,
  isSameDay,
  joinParts,
} from '../../domain/format.js';
import { localizeTimes } from '../../domain/localTimes.js';

function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}

/** Returns the problem of an entry of recentChecks, or null for a valid certificate. */
function getProblemCode({ status, failureReason, finding }) {
  if (!isFaultStatus(status)) {
    return finding ?? null;
  }
  // Release 1.0.0 stored no finding.
  return status === 'expired' ? status : (finding ?? failureReason);
}

/** Returns {code, isFault, checks} for each run of checks with one result, oldest first. */
function groupChecks(recentChecks) {
  const groups = [];
  for (const check of recentChecks) {
    const code = getProblemCode(check);
    const isFault = isFaultStatus(check.status);
    if (groups.at(-1)?.code === code && groups.at(-1).isFault === isFault) {
      groups.at(-1).checks.push(check);
    } else {
      groups.push({ code, isFault, checks: [check] });
    }
  }
  return groups;
}

/** The events of a check are dated within milliseconds after it. */
function isRaisedBy({ createdAt }, { checkedAt }) {
  return createdAt >= checkedAt && createdAt < checkedAt + SECOND_MS;
}

/** Returns whether event only announces the result that the checks share. */
function isGroupAlert(event, { checks }) {
  const [firstCheck] = checks;
  if (firstCheck.status === 'error') {
    return (
      event.type === 'checkFailing' &&
      checks.some(check => isRaisedBy(event, check))
    );
  }
  const type = isFaultStatus(firstCheck.status)
    ? firstCheck.status
    : 'recovered';
  return event.type === type && isRaisedBy(event, firstCheck);
}

function formatPeriod(checks, isOngoing, nowMs) {
  const startMs = checks[0].checkedAt;
  const endMs = checks.at(-1).checkedAt;
  const start = formatDayAndTime(startMs, nowMs);
  if (checks.length === 1) {
    return start;
  }
  if (isOngoing) {
    return `since ${start}`;
  }
  return isSameDay(startMs, endMs)
    ? `${start} to ${formatTime(endMs)}`
    : `${formatDay(startMs, nowMs)} to ${formatDay(endMs, nowMs)}`;
}

function getResultAppearance({ code, isFault }, certificateView) {
  if (code === null) {
    const { icon, tone } = STATUS_APPEARANCES.ok;
    return { icon, tone, title: 'Valid and trusted' };
  }
  const getTitle = isFault ? getProblemShortTitle : getAcceptedProblemTitle;
  return {
    icon: getProblemIcon(code),
    tone: isFault ? 'danger' : 'neutral',
    title: getTitle(code, certificateView),
  };
}

function createEventItem(event, nowMs) {
  const { icon, severity } = getAlertType(event);
  const isReminder = event.type === 'expiryReminder' && event.daysLeft > 0;
  const time = formatDayAndTime(event.createdAt, nowMs);
  return {
    timeMs: event.createdAt,
    tone: severity,
    ...(isReminder
      ? {
          icon: 'bell-outline',
          title: `Reminder: ${formatCount(event.daysLeft, 'day')} left`,
          caption: time,
        }
      : {
          icon,
          title: localizeTimes(event.summary, event.createdAt),
          caption: `${time} · alert sent`,
        }),
  };
}

/** Returns the Timeline items of a certificate's checks, events and replacements, newest first. */
export function getHistoryItems(certificateView, allEvents, nowMs) {
  const { endpointChangedAt, paused, recentChecks, replacementTimes } =
    certificateView;
  const events = allEvents.filter(
    ({ createdAt }) => createdAt >= (endpointChangedAt ?? 0),
  );
  const groups = groupChecks(recentChecks);
  // A single group can have begun before the oldest of recentChecks.
  const ongoingGroup = groups.length > 1 && !paused ? groups.at(-1) : null;

  const groupItems = groups.map(group => ({
    timeMs: group.checks[0].checkedAt,
    ...getResultAppearance(group, certificateView),
    caption: joinParts([
      formatPeriod(group.checks, group === ongoingGroup, nowMs),
      formatCount(group.checks.length, 'check'),
      events.some(event => isGroupAlert(event, group)) && 'alert sent',
    ]),
  }));
  const eventItems = events
    .filter(event => !groups.some(group => isGroupAlert(event, group)))
    .map(event => createEventItem(event, nowMs));
  const replacementItems = replacementTimes.map(timeMs => ({
    timeMs,
    icon: 'swap-horizontal',
    tone: 'link',
    title: 'Certificate replaced',
    caption: formatDayAndTime(timeMs, nowMs),
  }));

  return [...eventItems, ...groupItems, ...replacementItems]
    .sort((first, second) => second.timeMs - first.timeMs)
    .map(item => ({
      ...item,
      caption: capitalizeText(item.caption),
      captionTone: 'muted',
    }));
}
