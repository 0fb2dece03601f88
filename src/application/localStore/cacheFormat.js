import { readEvent } from '@certleaf/domain';

import { memoizeByObject } from '../../domain/memoize.js';
import {
  mergeCertificates,
  mergeEvents,
} from '../../domain/sync/mergeRecords.js';
import { MAX_QUERY_CACHE_LENGTH } from '../../domain/sync/queryResults.js';
import {
  packCertificate,
  readQueryResult,
  readRecordFields,
  unpackCertificate,
} from './cachedRecords.js';

export const CACHE_FORMAT_VERSION = 2;
export const MAX_CACHED_EVENT_COUNT = 500;

export const SYNC_KEY = 'certleaf/sync';
const EDITS_KEY = 'certleaf/edits';
export const VALUES_KEY = 'certleaf/values';

// Android cannot read a storage entry of more than about 2 MB, and a small
// chunk keeps the write for one changed record small.
const CHUNK_COUNT = 32;

function getChunkKeys(collectionName) {
  return Array.from(
    { length: CHUNK_COUNT },
    (_, index) => `certleaf/${collectionName}/${index}`,
  );
}

const CERTIFICATE_KEYS = getChunkKeys('certificates');
const EVENT_KEYS = getChunkKeys('events');
const QUERY_KEYS = getChunkKeys('queries');

const getChunkIndex = memoizeByObject(({ id }) => {
  let characterCodeSum = 0;
  for (let index = 0; index < id.length; index += 1) {
    characterCodeSum += id.charCodeAt(index);
  }
  return characterCodeSum % CHUNK_COUNT;
});

function splitIntoChunks(keys, records) {
  const chunks = Object.fromEntries(keys.map(key => [key, []]));
  for (const record of records) {
    chunks[keys[getChunkIndex(record)]].push(record);
  }
  return chunks;
}

const splitCertificates = memoizeByObject(certificates =>
  splitIntoChunks(CERTIFICATE_KEYS, certificates),
);

const splitEvents = memoizeByObject(events =>
  splitIntoChunks(EVENT_KEYS, events.slice(0, MAX_CACHED_EVENT_COUNT)),
);

const splitQueryResults = memoizeByObject(queryResults =>
  splitIntoChunks(
    QUERY_KEYS,
    queryResults.filter(
      ({ jsonLength }) => jsonLength <= MAX_QUERY_CACHE_LENGTH,
    ),
  ),
);

function getUnchunkedEntries(data) {
  return {
    [VALUES_KEY]: data.cachedValues,
    [EDITS_KEY]: {
      queuedEdits: data.queuedEdits,
      rejectedEdits: data.rejectedEdits,
    },
    [SYNC_KEY]: {
      installation: data.installation,
      keptEntitlements: data.keptEntitlements,
      settings: data.settings,
      certificateCursor: data.certificateCursor,
      eventCursor: data.eventCursor,
      hasOlderEvents:
        data.hasOlderEvents || data.events.length > MAX_CACHED_EVENT_COUNT,
      unreadEventCount: data.unreadEventCount,
      lastSyncedAt: data.lastSyncedAt,
    },
  };
}

/**
 * Returns the value of every storage key, in groups to be written in order.
 * multiSet is not atomic on iOS. Records precede the cursors and the queue, so
 * a crash in between repeats work and loses none.
 */
export function toEntryGroups(data) {
  return [
    splitCertificates(data.certificates),
    splitEvents(data.events),
    splitQueryResults(data.queryResults),
    getUnchunkedEntries(data),
  ];
}

/** Returns the local data of entries, the merged groups of toEntryGroups. */
export function fromCacheEntries(entries) {
  const joinChunks = keys => keys.flatMap(key => entries[key]);
  return {
    ...entries[SYNC_KEY],
    ...entries[EDITS_KEY],
    cachedValues: entries[VALUES_KEY],
    certificates: mergeCertificates([], joinChunks(CERTIFICATE_KEYS)),
    events: mergeEvents([], joinChunks(EVENT_KEYS)),
    queryResults: joinChunks(QUERY_KEYS),
  };
}

export function serializeEntry(key, value) {
  return JSON.stringify({
    formatVersion: CACHE_FORMAT_VERSION,
    value: CERTIFICATE_KEYS.includes(key) ? value.map(packCertificate) : value,
  });
}

/** Version 1 also stored the filters, and its default sortKey was expiry. */
function migrateListOptions({ sortKey, isGroupedByIssuer }) {
  return {
    sortKey: sortKey === 'expiry' ? 'urgency' : sortKey,
    isGroupedByIssuer,
  };
}

function migrateVersion1(key, value) {
  if (key === EDITS_KEY) {
    return {
      queuedEdits: value.queuedEdits,
      rejectedEdits: value.refusedEdits,
    };
  }
  if (key === SYNC_KEY) {
    // The cached certificates lack fields, so the next sync lists all of them.
    return { ...value, certificateCursor: null };
  }
  return key === VALUES_KEY && value.listOptions
    ? { ...value, listOptions: migrateListOptions(value.listOptions) }
    : value;
}

/** Returns the value of key with each record in it in the current shape. */
function readRecords(key, value) {
  if (CERTIFICATE_KEYS.includes(key)) {
    return value.map(unpackCertificate);
  }
  if (EVENT_KEYS.includes(key)) {
    return value.map(readEvent);
  }
  if (QUERY_KEYS.includes(key)) {
    return value.map(readQueryResult);
  }
  return key === SYNC_KEY ? readRecordFields(value) : value;
}

/** Throws when text is corrupt or has an unknown formatVersion. */
export function parseEntry(key, text) {
  const { formatVersion, value } = JSON.parse(text);
  switch (formatVersion) {
    case 1:
      return readRecords(key, migrateVersion1(key, value));
    case CACHE_FORMAT_VERSION:
      return readRecords(key, value);
    default:
      throw new Error(
        `Cache formatVersion is ${formatVersion}; expected 1 to ${CACHE_FORMAT_VERSION}`,
      );
  }
}
