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
