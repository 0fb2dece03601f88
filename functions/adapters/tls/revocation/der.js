// An ASN.1 library needs gigabytes for a CRL with a million entries. This file
// only locates elements; the library decodes everything but the entries.

export const SEQUENCE_TAG = 0x30;
// A first length byte above this gives the number of length bytes that follow.
const LONG_FORM_LENGTH = 0x80;
const MAX_ELEMENT_BYTE_COUNT = 32 * 1024;

/** Returns the offset of the content of the element at start. */
export function getContentStart(der, start) {
  return start + 2 + Math.max(0, der[start + 1] - LONG_FORM_LENGTH);
}

/** Returns the offset after the element at start; NaN if der ends in its header. */
export function getElementEnd(der, start) {
  const contentStart = getContentStart(der, start);
  let length = der[start + 1] < LONG_FORM_LENGTH ? der[start + 1] : 0;
  for (let index = start + 2; index < contentStart; index++) {
    length = length * 256 + der[index];
  }
  return contentStart + length;
}

export function wrapInSequence(content) {
  const header = Buffer.of(SEQUENCE_TAG, LONG_FORM_LENGTH + 2, 0, 0);
  header.writeUInt16BE(content.length, 2);
  return Buffer.concat([header, content]);
}

/**
 * Returns a reader of the DER in chunks, an async iterator of Buffers. It keeps
 * one chunk, and rejects when chunks ends early.
 */
export function createDerReader(chunks) {
  let buffer = Buffer.alloc(0);

  async function readBytes(byteCount) {
    const parts = [];
    let missingCount = byteCount;
    while (buffer.length < missingCount) {
      parts.push(buffer);
      missingCount -= buffer.length;
      const { done, value } = await chunks.next();
      if (done) {
        throw new Error(`the DER ends ${missingCount} bytes early`);
      }
      buffer = value;
    }
    const lastPart = buffer.subarray(0, missingCount);
    buffer = buffer.subarray(missingCount);
    return parts.length > 0 ? Buffer.concat([...parts, lastPart]) : lastPart;
  }

  /** Returns {tag, bytes, contentLength} of the next element's header. */
  async function readHeader() {
    const firstBytes = await readBytes(2);
    const lengthBytes = await readBytes(getContentStart(firstBytes, 0) - 2);
    const bytes = Buffer.concat([firstBytes, lengthBytes]);
    const contentLength = getElementEnd(bytes, 0) - bytes.length;
    return { tag: bytes[0], bytes, contentLength };
  }

  return {
    readBytes,
    readHeader,

    /** Returns the unread part of the current chunk. */
    peekChunk: () => buffer,

    /** Returns the next element, or the one whose header was just read. */
    async readElement(header) {
      const { bytes, contentLength } = header ?? (await readHeader());
      if (contentLength > MAX_ELEMENT_BYTE_COUNT) {
        throw new Error(`a DER element has contentLength ${contentLength}`);
      }
      return Buffer.concat([bytes, await readBytes(contentLength)]);
    },
  };
}
