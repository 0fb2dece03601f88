import { v5 as createUuidV5 } from 'uuid';

const UUID_NAMESPACE = '6f1d3c0e-8a47-4b52-9e1b-27c5d0a4f936';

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

/** Returns the same uuid for the same values. */
export function deriveUuid(...values) {
  return createUuidV5(JSON.stringify(values), UUID_NAMESPACE);
}
