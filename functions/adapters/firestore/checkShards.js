import { randomInt } from 'node:crypto';

// Firestore takes about 500 writes a second in an index on a sequential value,
// so the index on nextCheckAt starts with checkShard. A query can name 30 shards.
export const CHECK_SHARDS = Array.from({ length: 16 }, (_, index) => index);

/** Adds the field without which no run finds a certificate. */
export function addCheckShard(fields) {
  return { ...fields, checkShard: randomInt(CHECK_SHARDS.length) };
}
