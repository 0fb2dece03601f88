import { hasSameItems, isSameJson } from '../equality.js';
import { memoizeByObject } from '../memoize.js';

const indexById = memoizeByObject(
  records => new Map(records.map(record => [record.id, record])),
);

/**
 * Returns nextRecords with the object identity of previousRecords wherever
 * the content is equal, so that unchanged rows do not render again.
 */
export function reuseEqualRecords(previousRecords, nextRecords) {
  if (previousRecords === nextRecords) {
    return previousRecords;
  }
  const records = nextRecords.map((record, index) => {
    if (record === previousRecords[index]) {
      return record;
    }
    const previousRecord = indexById(previousRecords).get(record.id);
    return previousRecord && isSameJson(previousRecord, record)
      ? previousRecord
      : record;
  });
  return (
    [previousRecords, nextRecords].find(list => hasSameItems(list, records)) ??
    records
  );
}

function compareOldestFirst(left, right) {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

/** Returns knownRecords itself when incomingRecords change nothing. */
function mergeRecords(
  knownRecords,
  incomingRecords,
  { isStale, compareRecords },
) {
  const changedRecords = incomingRecords.filter(record => {
    const knownRecord = indexById(knownRecords).get(record.id);
    return (
      !knownRecord ||
      !(isStale(record, knownRecord) || isSameJson(record, knownRecord))
    );
  });
  if (changedRecords.length === 0) {
    return knownRecords;
  }
  const recordById = new Map(indexById(knownRecords));
  changedRecords.forEach(record => recordById.set(record.id, record));
  return [...recordById.values()].sort(compareRecords);
}

/** Returns the union, oldest first. Of two copies, the higher version wins. */
export function mergeCertificates(knownCertificates, incomingCertificates) {
  return mergeRecords(knownCertificates, incomingCertificates, {
    isStale: (certificate, knownCertificate) =>
      certificate.version < knownCertificate.version,
    compareRecords: compareOldestFirst,
  });
}

/** Returns the union, newest first. A read event never becomes unread. */
export function mergeEvents(knownEvents, incomingEvents) {
  return mergeRecords(knownEvents, incomingEvents, {
    isStale: (event, knownEvent) => knownEvent.read && !event.read,
    compareRecords: (left, right) => compareOldestFirst(right, left),
  });
}
