// An ASN.1 library needs gigabytes for a CRL with a million entries. This file
// only locates elements; the library decodes the header and a matching entry.

const SEQUENCE_TAG = 0x30;
// A first length byte above this gives the number of length bytes that follow.
const LONG_FORM_LENGTH = 0x80;
const MAX_FIELD_COUNT = 7;
const MAX_UNINDEXED_SEARCH_COUNT = 16;
const HASH_MULTIPLIER = 16777619;

/** Returns {tag, start, contentStart, end} of the DER element at start. */
function readElement(der, start) {
  let contentStart = start + 2;
  let length = der[start + 1];
  if (length >= LONG_FORM_LENGTH) {
    const lengthByteCount = length - LONG_FORM_LENGTH;
    length = der.readUIntBE(contentStart, lengthByteCount);
    contentStart += lengthByteCount;
  }
  const end = contentStart + length;
  if (!(end <= der.length)) {
    throw new Error(`the DER element at offset ${start} is truncated`);
  }
  return { tag: der[start], start, contentStart, end };
}

function readFields(der, parent) {
  const fields = [];
  let start = parent.contentStart;
  while (start < parent.end && fields.length < MAX_FIELD_COUNT) {
    fields.push(readElement(der, start));
    start = fields.at(-1).end;
  }
  return fields;
}

function wrapInSequence(content) {
  const prefix = Buffer.of(SEQUENCE_TAG, LONG_FORM_LENGTH + 2, 0, 0);
  prefix.writeUInt16BE(content.length, 2);
  return Buffer.concat([prefix, content]);
}

/**
 * Returns the parts of a CertificateList. entryBytes holds the entries of
 * revokedCertificates, and headerBytes is the TBSCertList without them.
 */
export function splitCrl(der) {
  const getBytes = ({ start, end }) => der.subarray(start, end);
  const [tbsCertList, , signature] = readFields(der, readElement(der, 0));
  const fields = readFields(der, tbsCertList);
  // The first two sequences are the signature algorithm and the issuer.
  const entryList = fields.filter(({ tag }) => tag === SEQUENCE_TAG)[2];
  const headerFields = fields.filter(field => field !== entryList);
  return {
    signedBytes: getBytes(tbsCertList),
    // A BIT STRING starts with its number of unused bits.
    signature: der.subarray(signature.contentStart + 1, signature.end),
    headerBytes: wrapInSequence(Buffer.concat(headerFields.map(getBytes))),
    entryBytes: entryList
      ? der.subarray(entryList.contentStart, entryList.end)
      : Buffer.alloc(0),
  };
}

/** Leading zero bytes, which DER adds to some serials, leave the hash at 0. */
function hashBytes(bytes, start, end) {
  let hash = 0;
  for (let index = start; index < end; index++) {
    hash = Math.imul(hash + bytes[index], HASH_MULTIPLIER);
  }
  return Math.abs(hash);
}

function countElements(der) {
  let count = 0;
  for (let start = 0; start < der.length; start = readElement(der, start).end) {
    count += 1;
  }
  return count;
}

/**
 * Returns findEntry(serial), which gives the DER of the entry with that
 * hexadecimal serial, or null.
 */
export function createEntryFinder(entryBytes) {
  let searchCount = 0;
  let findIndexedEntry = null;

  return function findEntry(serial) {
    const serialBytes = Buffer.from(serial, 'hex');
    // Most CRLs are asked for a few absent serials, which need no index.
    searchCount += 1;
    if (
      searchCount <= MAX_UNINDEXED_SEARCH_COUNT &&
      !entryBytes.includes(serialBytes)
    ) {
      return null;
    }
    findIndexedEntry ??= indexEntries(entryBytes);
    return findIndexedEntry(serialBytes);
  };
}

/**
 * Builds a hash table of offsets with linear probing; a Map of a million serials
 * would take 100 MB.
 */
function indexEntries(entryBytes) {
  const offsets = new Int32Array(2 * countElements(entryBytes) + 1).fill(-1);
  const getNextSlot = slot => (slot + 1) % offsets.length;

  for (let start = 0; start < entryBytes.length;) {
    const entry = readElement(entryBytes, start);
    const { contentStart, end } = readElement(entryBytes, entry.contentStart);
    let slot = hashBytes(entryBytes, contentStart, end) % offsets.length;
    while (offsets[slot] !== -1) {
      slot = getNextSlot(slot);
    }
    offsets[slot] = start;
    start = entry.end;
  }

  return function findIndexedEntry(serialBytes) {
    let slot = hashBytes(serialBytes, 0, serialBytes.length) % offsets.length;
    for (; offsets[slot] !== -1; slot = getNextSlot(slot)) {
      const entry = readElement(entryBytes, offsets[slot]);
      const { contentStart, end } = readElement(entryBytes, entry.contentStart);
      const start =
        entryBytes[contentStart] === 0 ? contentStart + 1 : contentStart;
      if (serialBytes.compare(entryBytes, start, end) === 0) {
        return entryBytes.subarray(entry.start, entry.end);
      }
    }
    return null;
  };
}
