import { idSchema, RequestError, SECOND_MS } from '@certleaf/domain';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { toRecord } from './documents.js';

// The deadline of a Commit call, so no write waits longer for a lock.
const MAX_COMMIT_DELAY_MICROS = 60 * SECOND_MS * 1000;

const timeSchema = z.int().nonnegative();

const cursorSchema = z
  .strictObject({
    // List only the documents that were committed after this time.
    changedSinceMicros: timeSchema,
    // The read time of the first page, where the next sync starts.
    firstReadMicros: timeSchema,
    // The sort value and the id of the previous page's last document.
    startAfter: z.tuple([timeSchema, idSchema]),
  })
  .partial();

export function toMicros(timestamp) {
  return timestamp.seconds * 1e6 + Math.floor(timestamp.nanoseconds / 1000);
}

export function toTimestamp(timeMicros) {
  const seconds = Math.floor(timeMicros / 1e6);
  return new Timestamp(seconds, (timeMicros - seconds * 1e6) * 1000);
}

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text) {
  if (!text) {
    return {};
  }
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    throw new RequestError(
      'invalid-argument',
      'invalidRequest',
      `The cursor "${text}" is malformed.`,
    );
  }
}

/**
 * serverTimestamp() is the time of the request, which precedes the commit. The
 * query therefore starts early, and the caller filters its result by the exact
 * commit time.
 */
export function selectChanges(query, changedSinceMicros) {
  return query
    .where(
      'updatedAt',
      '>',
      toTimestamp(changedSinceMicros - MAX_COMMIT_DELAY_MICROS),
    )
    .orderBy('updatedAt');
}

/**
 * Reads the page of query that follows startAfter, by descending timeField.
 * nextStartAfter is null on the last page.
 */
export async function getNewestFirstPage(
  query,
  { timeField, pageSize, startAfter },
) {
  const pageQuery = query
    .orderBy(timeField, 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(pageSize + 1);
  const { docs, readTime } = await (
    startAfter ? pageQuery.startAfter(...startAfter) : pageQuery
  ).get();

  const records = docs.slice(0, pageSize).map(toRecord);
  const lastRecord = records.at(-1);
  return {
    records,
    readTime,
    nextStartAfter:
      docs.length > pageSize ? [lastRecord[timeField], lastRecord.id] : null,
  };
}
