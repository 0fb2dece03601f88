import { hasSameItems } from '../../domain/equality.js';
import { EMPTY_LOCAL_DATA } from '../../domain/sync/localData.js';
import {
  fromCacheEntries,
  parseEntry,
  serializeEntry,
  SYNC_KEY,
  toEntryGroups,
} from './cacheFormat.js';

function isShallowEqual(left, right) {
  if (Array.isArray(left)) {
    return left === right || hasSameItems(left, right);
  }
  return (
    hasSameItems(Object.keys(left), Object.keys(right)) &&
    hasSameItems(Object.values(left), Object.values(right))
  );
}

/**
 * Returns a [key, text] pair for each of keys; text is null for a missing key
 * and undefined for an unreadable one. Rejects when no key is readable.
 */
async function readTexts(storage, keys) {
  try {
    return await storage.multiGet(keys);
  } catch (error) {
    // The error may be transient, or caused by one entry alone.
    const reads = await Promise.allSettled(
      keys.map(key => storage.getItem(key)),
    );
    if (reads.every(({ status }) => status === 'rejected')) {
      throw error;
    }
    return keys.map((key, index) => [key, reads[index].value]);
  }
}

/** Persists the local data in storage. Calls must not overlap. */
export function createCache({ storage, crashReporter }) {
  // What storage holds. A key that is absent here is written by the next save.
  const savedEntries = {};

  async function readData() {
    const entries = Object.assign({}, ...toEntryGroups(EMPTY_LOCAL_DATA));
    const unreadableKeys = [];
    for (const [key, text] of await readTexts(storage, Object.keys(entries))) {
      try {
        entries[key] = text === null ? entries[key] : parseEntry(key, text);
      } catch {
        // The parser's message is not reported: it quotes the user's data.
        unreadableKeys.push(key);
      }
    }
    if (unreadableKeys.length > 0) {
      await discardEntries(entries, unreadableKeys).catch(
        crashReporter.reportError,
      );
    }
    Object.assign(savedEntries, entries);
    return fromCacheEntries(entries);
  }

  /** Resets the cursors first, so that the next sync lists everything. */
  async function discardEntries(entries, keys) {
    crashReporter.reportError(
      new Error(`Discarded ${keys.length} unreadable cache entries`),
    );
    entries[SYNC_KEY] = {
      ...entries[SYNC_KEY],
      certificateCursor: null,
      eventCursor: null,
    };
    await storage.multiSet([
      [SYNC_KEY, serializeEntry(SYNC_KEY, entries[SYNC_KEY])],
    ]);
    await storage.multiRemove(keys);
  }

  async function writeData(data) {
    for (const entries of toEntryGroups(data)) {
      const changedKeys = Object.keys(entries).filter(
        key =>
          !(
            key in savedEntries &&
            isShallowEqual(savedEntries[key], entries[key])
          ),
      );
      if (changedKeys.length === 0) {
        continue;
      }
      changedKeys.forEach(key => delete savedEntries[key]);
      await storage.multiSet(
        changedKeys.map(key => [key, serializeEntry(key, entries[key])]),
      );
      for (const key of changedKeys) {
        savedEntries[key] = entries[key];
      }
    }
  }

  return { readData, writeData };
}
