export function isSameJson(left, right) {
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

export function hasSameItems(left, right) {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

function indexById(records) {
  return new Map(records.map(record => [record.id, record]));
}

/**
 * Returns nextRecords with the object identity of previousRecords wherever
 * the content is equal, so that unchanged rows do not render again.
 */
export function reuseEqualRecords(previousRecords, nextRecords) {
  const previousById = indexById(previousRecords);
  const records = nextRecords.map(record => {
    const previous = previousById.get(record.id);
    return isSameJson(previous, record) ? previous : record;
  });
  return hasSameItems(previousRecords, records) ? previousRecords : records;
}

function compareOldestFirst(left, right) {
  return left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1);
}

function mergeRecords(knownRecords, incomingRecords, isStale) {
  const recordsById = indexById(knownRecords);
  for (const incoming of incomingRecords) {
    const known = recordsById.get(incoming.id);
    if (!known || !(isStale(incoming, known) || isSameJson(incoming, known))) {
      recordsById.set(incoming.id, incoming);
    }
  }
  return [...recordsById.values()].sort(compareOldestFirst);
}

/** Returns the union, oldest first. Of two copies, the higher version wins. */
export function mergeCertificates(knownCertificates, incomingCertificates) {
  return mergeRecords(
    knownCertificates,
    incomingCertificates,
    (incoming, known) => incoming.version < known.version,
  );
}

/** Returns the union, newest first. A read event never becomes unread. */
export function mergeEvents(knownEvents, incomingEvents) {
  return mergeRecords(
    knownEvents,
    incomingEvents,
    (incoming, known) => known.read && !incoming.read,
  ).reverse();
}
