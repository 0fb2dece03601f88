import { formatCount, getDaysLeft } from '@certleaf/domain';

import { formatDate, joinParts } from '../../domain/format.js';

const getIssuerName = snapshot =>
  snapshot.issuerOrganization ?? snapshot.issuerCN ?? 'Unnamed issuer';

function getUpdateTitle(snapshot, previous) {
  if (snapshot.notAfter <= previous.notAfter) {
    return 'Replaced, not extended';
  }
  const daysLeft = getDaysLeft(previous.notAfter, snapshot.firstSeenAt);
  return daysLeft < 0
    ? 'Renewed after it expired'
    : `Renewed with ${formatCount(daysLeft, 'day')} left`;
}

function describeChanges(snapshot, previous) {
  const issuer = getIssuerName(snapshot);
  const previousIssuer = getIssuerName(previous);
  const isSameKey = snapshot.publicKeySha256 === previous.publicKeySha256;
  return joinParts([
    issuer === previousIssuer ? issuer : `${previousIssuer} → ${issuer}`,
    isSameKey ? 'same key' : 'new key',
  ]);
}

function createUpdateRecord(snapshot, previous) {
  const at = snapshot.firstSeenAt;
  const dates = `${formatDate(at)} · valid until ${formatDate(snapshot.notAfter)}`;
  if (!previous) {
    return {
      at,
      icon: 'flag-outline',
      tone: 'neutral',
      title: 'First seen',
      caption: `${dates}\n${getIssuerName(snapshot)}`,
    };
  }
  return {
    at,
    icon: 'autorenew',
    tone: snapshot.notAfter > previous.notAfter ? 'ok' : 'warning',
    title: getUpdateTitle(snapshot, previous),
    caption: `${dates}\n${describeChanges(snapshot, previous)}`,
  };
}

/** Returns the timeline items of the update history. Both it and snapshots are newest first. */
export function getUpdateRecords(snapshots, { startedAt, startedBy }) {
  const records = snapshots.map((snapshot, index) =>
    createUpdateRecord(snapshot, snapshots[index + 1]),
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
