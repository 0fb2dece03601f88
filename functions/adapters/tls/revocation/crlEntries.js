/* eslint-disable no-bitwise */
import { SECOND_MS } from '@certleaf/domain';
import { CRLReasons } from '@peculiar/asn1-x509';

import { getContentStart, getElementEnd } from './der.js';

// An entry of about 40 bytes becomes a row of three 32-bit words: two hashes of
// its serial, and its revocation time in seconds. The reason code replaces the
// lowest bits of the second hash, which leaves 60 bits to identify the serial.
export const ROW_LENGTH = 3;
const REASON_CODE_MASK = 0b1111;

const UTC_TIME_TAG = 0x17;
const ASCII_ZERO = 0x30;
// The length and the content of the OID 2.5.29.21 in DER.
const REASON_CODE_OID = 0x03551d15;

/** Returns the rows of der, which holds complete entries of a CRL. */
export function encodeEntries(der) {
  const rows = new Uint32Array(countElements(der) * ROW_LENGTH);
  for (let start = 0, offset = 0; start < der.length; offset += ROW_LENGTH) {
    const end = getElementEnd(der, start);
    const serialStart = getContentStart(der, start);
    const timeStart = getElementEnd(der, serialStart);
    const extensionsStart = getElementEnd(der, timeStart);
    if (!(extensionsStart <= end)) {
      throw new Error(`the CRL entry at offset ${start} is malformed`);
    }
    writeHashes(
      rows,
      offset,
      der,
      getContentStart(der, serialStart),
      timeStart,
    );
    rows[offset + 1] |= readReasonCode(der, extensionsStart, end);
    rows[offset + 2] = readTime(der, timeStart) / SECOND_MS;
    start = end;
  }
  return rows;
}

/** Returns a row with only the hashes of a hexadecimal serial. */
export function encodeSerial(serial) {
  const row = new Uint32Array(ROW_LENGTH);
  const serialBytes = Buffer.from(serial, 'hex');
  writeHashes(row, 0, serialBytes, 0, serialBytes.length);
  return row;
}

export function hasSameSerial(rows, offset, otherRows, otherOffset) {
  return (
    rows[offset] === otherRows[otherOffset] &&
    ((rows[offset + 1] ^ otherRows[otherOffset + 1]) & ~REASON_CODE_MASK) === 0
  );
}

export function decodeRevocation(rows, offset) {
  return {
    revokedAt: rows[offset + 2] * SECOND_MS,
    reason: CRLReasons[rows[offset + 1] & REASON_CODE_MASK] ?? 'unspecified',
  };
}

function countElements(der) {
  let count = 0;
  for (let start = 0; start < der.length; start = getElementEnd(der, start)) {
    count += 1;
  }
  return count;
}

/** The first hash is never 0, which marks an empty row. */
function writeHashes(rows, offset, bytes, start, end) {
  // Leading zero bytes, which DER adds to some serials, leave both at 0.
  let firstHash = 0;
  let secondHash = 0;
  for (let index = start; index < end; index++) {
    firstHash = mixBits(firstHash ^ bytes[index], 0x21f0aaad);
    secondHash = mixBits(secondHash ^ bytes[index], 0x735a2d97);
  }
  rows[offset] = firstHash || 1;
  rows[offset + 1] = secondHash & ~REASON_CODE_MASK;
}

function mixBits(value, multiplier) {
  const product = Math.imul(value, multiplier);
  return product ^ (product >>> 15);
}

/** Returns the epoch milliseconds of the UTCTime or GeneralizedTime at start. */
function readTime(der, start) {
  const isUtcTime = der[start] === UTC_TIME_TAG;
  const yearStart = start + (isUtcTime ? 2 : 4);
  const year = readDigitPair(der, yearStart);
  const impliedCentury = year < 50 ? 20 : 19;
  return Date.UTC(
    100 * (isUtcTime ? impliedCentury : readDigitPair(der, start + 2)) + year,
    readDigitPair(der, yearStart + 2) - 1,
    readDigitPair(der, yearStart + 4),
    readDigitPair(der, yearStart + 6),
    readDigitPair(der, yearStart + 8),
    readDigitPair(der, yearStart + 10),
  );
}

function readDigitPair(der, start) {
  return 10 * (der[start] - ASCII_ZERO) + der[start + 1] - ASCII_ZERO;
}

/** The optional extensions of an entry lie between listStart and end. */
function readReasonCode(der, listStart, end) {
  let start = listStart < end ? getContentStart(der, listStart) : end;
  while (start < end) {
    const extensionEnd = getElementEnd(der, start);
    if (der.readUInt32BE(getContentStart(der, start) + 1) === REASON_CODE_OID) {
      return der[extensionEnd - 1] & REASON_CODE_MASK;
    }
    start = extensionEnd;
  }
  return CRLReasons.unspecified;
}
