/** The version of every record's shape. A record without one has version 1. */
export const SCHEMA_VERSION = 2;

/** Returns a new record: fields, and defaults for the fields that it omits. */
export function createRecord(defaults, fields) {
  return { ...defaults, ...fields, schemaVersion: SCHEMA_VERSION };
}

/**
 * Returns storedRecord in the current shape, with defaults for the fields that
 * it lacks. migrationByVersion[n] converts it, with those defaults, from version
 * n - 1 to n. A record of a later version keeps that version and its unknown fields.
 */
export function readRecord(defaults, storedRecord, migrationByVersion = {}) {
  const storedVersion = storedRecord.schemaVersion ?? 1;
  let record = {
    ...defaults,
    ...storedRecord,
    schemaVersion: Math.max(storedVersion, SCHEMA_VERSION),
  };
  for (let version = storedVersion + 1; version <= SCHEMA_VERSION; version++) {
    record = migrationByVersion[version]?.(record) ?? record;
  }
  return record;
}
