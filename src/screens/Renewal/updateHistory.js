import { formatCount, getDaysLeft, isInvalidFinding } from '@certleaf/domain';

import { formatDate, joinParts } from '../../domain/format.js';
import { formatDateTime } from '../../domain/localTimes.js';

const APPEARANCE_BY_LOG_TYPE = {
  started: { icon: 'eye-outline', tone: 'link', title: 'Watch started' },
  marked: { icon: 'eye-outline', tone: 'link', title: 'You marked it renewed' },
  confirmed: { icon: 'check', tone: 'ok', title: 'Renewal confirmed' },
  reopened: {
    icon: 'undo-variant',
    tone: 'warning',
    title: 'Renewal undone, watch reopened',
  },
  replaced: {
    icon: 'eye-off-outline',
    tone: 'neutral',
    title: 'Watch ended by a replacement',
  },
  ended: { icon: 'eye-off-outline', tone: 'neutral', title: 'Watch ended' },
  cancelled: {
    icon: 'eye-off-outline',
    tone: 'neutral',
    title: 'You cancelled the watch',
  },
};

const getIssuerName = snapshot =>
  snapshot.issuerOrganization ?? snapshot.issuerCN ?? 'Unnamed issuer';

function isInvalidSnapshot({ chain }) {
  return chain.some(({ findings }) => findings.some(isInvalidFinding));
}

function getUpdateAppearance(snapshot, predecessor) {
  const replacement = { icon: 'swap-horizontal', tone: 'warning' };
  if (isInvalidSnapshot(snapshot) && !isInvalidSnapshot(predecessor)) {
    return { ...replacement, title: 'Replaced by an invalid certificate' };
  }
  if (snapshot.notAfter <= predecessor.notAfter) {
    return { ...replacement, title: 'Replaced, not extended' };
  }
  const daysLeft = getDaysLeft(predecessor.notAfter, snapshot.firstSeenAt);
  const title =
    daysLeft < 0
      ? 'Renewed after it expired'
      : `Renewed with ${formatCount(daysLeft, 'day')} left`;
  return { icon: 'autorenew', tone: 'ok', title };
}

function describeChanges(snapshot, predecessor) {
  const issuer = getIssuerName(snapshot);
  const previousIssuer = getIssuerName(predecessor);
  const isSameKey = snapshot.publicKeySha256 === predecessor.publicKeySha256;
  return joinParts([
    issuer === previousIssuer ? issuer : `${previousIssuer} → ${issuer}`,
    snapshot.keyAlgorithm,
    isSameKey ? 'same key' : 'new key',
  ]);
}

/** Returns the one of olderSnapshots, newest first, that snapshot replaced. */
function findPredecessor({ replacedSha256s }, olderSnapshots) {
  return replacedSha256s === null
    ? olderSnapshots[0]
    : olderSnapshots.find(({ sha256 }) => replacedSha256s.includes(sha256));
}

function createUpdateRecord(snapshot, olderSnapshots) {
  const predecessor = findPredecessor(snapshot, olderSnapshots);
  const timeMs = snapshot.firstSeenAt;
  const dates = `${formatDate(timeMs)} · valid until ${formatDate(snapshot.notAfter)}`;
  if (!predecessor) {
    return {
      timeMs,
      icon: 'flag-outline',
      tone: 'neutral',
      title: olderSnapshots.length > 0 ? 'Also served' : 'First seen',
      caption: `${dates}\n${getIssuerName(snapshot)} · ${snapshot.keyAlgorithm}`,
    };
  }
  return {
    timeMs,
    ...getUpdateAppearance(snapshot, predecessor),
    caption: `${dates}\n${describeChanges(snapshot, predecessor)}`,
  };
}

/** Returns the timeline items of the update history. Both it and snapshots are newest first. */
export function getUpdateRecords(snapshots, renewalLog) {
  const snapshotRecords = snapshots.map(snapshot =>
    createUpdateRecord(
      snapshot,
      snapshots.filter(({ firstSeenAt }) => firstSeenAt < snapshot.firstSeenAt),
    ),
  );
  // A newer backend can log a type that this app does not know.
  const logRecords = renewalLog
    .filter(({ type }) => type in APPEARANCE_BY_LOG_TYPE)
    .map(({ type, createdAt }) => ({
      timeMs: createdAt,
      ...APPEARANCE_BY_LOG_TYPE[type],
      caption: formatDateTime(createdAt),
    }))
    .reverse();
  return [...logRecords, ...snapshotRecords].sort(
    (first, second) => second.timeMs - first.timeMs,
  );
}
