import {
  decodeRevocation,
  encodeSerial,
  hasSameSerial,
  ROW_LENGTH,
} from './crlEntries.js';

const SLOTS_PER_ROW = 1.25;

/**
 * Puts rowBlocks, results of encodeEntries, into a hash table with linear
 * probing; a Map of a million serials would take 100 MB. Returns its size as
 * indexByteCount, and findRevocation(serial): {revokedAt, reason} or null.
 */
export function createRevocationIndex(rowBlocks) {
  const rowCount =
    rowBlocks.reduce((length, rows) => length + rows.length, 0) / ROW_LENGTH;
  const slotCount = Math.ceil(rowCount * SLOTS_PER_ROW) + 1;
  const table = new Uint32Array(slotCount * ROW_LENGTH);
  for (const rows of rowBlocks) {
    insertRows(table, rows);
  }

  return {
    indexByteCount: table.byteLength,
    findRevocation(serial) {
      const offset = findSlot(table, encodeSerial(serial), 0);
      return table[offset] === 0 ? null : decodeRevocation(table, offset);
    },
  };
}

function insertRows(table, rows) {
  for (let rowOffset = 0; rowOffset < rows.length; rowOffset += ROW_LENGTH) {
    const offset = findSlot(table, rows, rowOffset);
    for (let index = 0; index < ROW_LENGTH; index++) {
      table[offset + index] = rows[rowOffset + index];
    }
  }
}

/** Returns the offset in table of the row with that serial, or of an empty one. */
function findSlot(table, rows, rowOffset) {
  let offset = (rows[rowOffset] % (table.length / ROW_LENGTH)) * ROW_LENGTH;
  while (
    table[offset] !== 0 &&
    !hasSameSerial(table, offset, rows, rowOffset)
  ) {
    offset = (offset + ROW_LENGTH) % table.length;
  }
  return offset;
}
