import { formatCount, getDaysLeft } from '@certleaf/domain';

import { formatDate, joinParts } from '../../domain/format.js';

const getIssuerName = snapshot =>
  snapshot.issuerOrganization ?? snapshot.issuerCN ?? 'Unnamed issuer';

function getUpdateTitle(snapshot, predecessor) {
  if (snapshot.notAfter <= predecessor.notAfter) {
    return 'Replaced, not extended';
  }
  const daysLeft = getDaysLeft(predecessor.notAfter, snapshot.firstSeenAt);
  return daysLeft < 0
    ? 'Renewed after it expired'
    : `Renewed with ${formatCount(daysLeft, 'day')} left`;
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
  const at = snapshot.firstSeenAt;
  const dates = `${formatDate(at)} · valid until ${formatDate(snapshot.notAfter)}`;
  if (!predecessor) {
    return {
      at,
      icon: 'flag-outline',
      tone: 'neutral',
      title: olderSnapshots.length > 0 ? 'Also served' : 'First seen',
      caption: `${dates}\n${getIssuerName(snapshot)} · ${snapshot.keyAlgorithm}`,
    };
  }
  return {
    at,
    icon: 'autorenew',
    tone: snapshot.notAfter > predecessor.notAfter ? 'ok' : 'warning',
    title: getUpdateTitle(snapshot, predecessor),
    caption: `${dates}\n${describeChanges(snapshot, predecessor)}`,
  };
}

/** Returns the timeline items of the update history. Both it and snapshots are newest first. */
export function getUpdateRecords(snapshots, { startedAt, startedBy }) {
  const records = snapshots.map(snapshot =>
    createUpdateRecord(
      snapshot,
      snapshots.filter(({ firstSeenAt }) => firstSeenAt < snapshot.firstSeenAt),
    ),
  );
  if (startedAt !== null) {
    records.unshift({
      at: startedAt,
      icon: 'eye-outline',
      tone: 'link',
      title: startedBy === 'user' ? 'You marked it renewed' : 'Watch started',
      caption: formatDate(startedAt),
    });
  }
  return records.sort((first, second) => second.at - first.at);
}
