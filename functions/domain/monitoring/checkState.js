/** Enough for a CDN that rotates several leaves between its edge servers. */
const MAX_HISTORY_LENGTH = 10;

export function updateCheckState(certificate, changes) {
  return {
    ...certificate,
    checkState: { ...certificate.checkState, ...changes },
  };
}

/** Appends entry to a checkState list and drops the oldest past the limit. */
export function appendHistoryEntry(history, entry) {
  return [...history, entry].slice(-MAX_HISTORY_LENGTH);
}

/**
 * Returns currentEntries, which are all kept, after the latest other entries of
 * history. getKey identifies an entry.
 */
export function mergeHistoryEntries(history, currentEntries, getKey) {
  const entryByKey = new Map(
    currentEntries.map(entry => [getKey(entry), entry]),
  );
  const olderEntries = history.filter(entry => !entryByKey.has(getKey(entry)));
  return [...olderEntries.slice(-MAX_HISTORY_LENGTH), ...entryByKey.values()];
}
