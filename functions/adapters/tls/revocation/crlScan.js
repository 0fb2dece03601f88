import { AlgorithmIdentifier } from '@peculiar/asn1-x509';

import { parseAsn1 } from '../certificates/decode.js';
import { encodeEntries } from './crlEntries.js';
import { createRevocationIndex } from './crlIndex.js';
import {
  createDerReader,
  getContentStart,
  getElementEnd,
  SEQUENCE_TAG,
  wrapInSequence,
} from './der.js';
import { createVerifier } from './signature.js';

const MAX_FIELD_COUNT = 6;

/**
 * Reads the CertificateList in chunks without keeping its bytes. Returns null
 * unless publicKey has signed it, and otherwise headerBytes, the TBSCertList
 * without its entries, and the fields of createRevocationIndex.
 */
export async function scanCrl(chunks, publicKey) {
  const reader = createDerReader(chunks);
  await reader.readHeader();
  const { fields, rowBlocks, verifier } = await readTbsCertList(reader);
  // The signed copy of this algorithm identifier is the one that counts.
  await reader.readElement();
  const bitString = await reader.readElement();
  // A BIT STRING starts with its number of unused bits.
  const signature = bitString.subarray(getContentStart(bitString, 0) + 1);
  if (!verifier.verify(publicKey, signature)) {
    return null;
  }
  return {
    headerBytes: wrapInSequence(Buffer.concat(fields)),
    ...createRevocationIndex(rowBlocks),
  };
}

async function readTbsCertList(reader) {
  const tbsHeader = await reader.readHeader();
  const fields = [await reader.readElement()];
  const hasVersion = fields[0][0] !== SEQUENCE_TAG;
  if (hasVersion) {
    fields.push(await reader.readElement());
  }
  const verifier = createVerifier(
    parseAsn1(fields.at(-1), AlgorithmIdentifier),
  );
  const issuerName = await reader.readElement();
  fields.push(issuerName);

  let remainingByteCount = tbsHeader.contentLength;
  function addSignedBytes(bytes) {
    verifier.update(bytes);
    remainingByteCount -= bytes.length;
  }
  verifier.update(tbsHeader.bytes);
  fields.forEach(addSignedBytes);

  let rowBlocks = [];
  while (remainingByteCount > 0 && fields.length < MAX_FIELD_COUNT) {
    const header = await reader.readHeader();
    // revokedCertificates is the only sequence after the issuer's name.
    if (header.tag === SEQUENCE_TAG) {
      addSignedBytes(header.bytes);
      rowBlocks = await readEntries(reader, header, addSignedBytes);
    } else {
      fields.push(await reader.readElement(header));
      addSignedBytes(fields.at(-1));
    }
  }
  return { fields, rowBlocks, verifier };
}

/** Returns the rows of encodeEntries for the list that starts with header. */
async function readEntries(reader, header, addSignedBytes) {
  const rowBlocks = [];
  let remainingByteCount = header.contentLength;
  while (remainingByteCount > 0) {
    const byteCount = getCompleteLength(
      reader.peekChunk().subarray(0, remainingByteCount),
    );
    // An entry that spans two chunks is read alone.
    const entryBytes = await (byteCount > 0
      ? reader.readBytes(byteCount)
      : reader.readElement());
    rowBlocks.push(encodeEntries(entryBytes));
    addSignedBytes(entryBytes);
    remainingByteCount -= entryBytes.length;
  }
  return rowBlocks;
}

/** Returns the length of the complete elements at the start of der. */
function getCompleteLength(der) {
  let length = 0;
  while (length < der.length && getElementEnd(der, length) <= der.length) {
    length = getElementEnd(der, length);
  }
  return length;
}
