import {
  isKnownProblem,
  readCertificate,
  readChannel,
  readInstallation,
  readSettings,
  readSnapshot,
  toPublicInstallation,
} from '@certleaf/domain';

function readPublicCertificate(storedCertificate) {
  const { checkState, ...certificate } = readCertificate(storedCertificate);
  return certificate;
}

/** By the name of the field that holds the records in an API response. */
const READER_BY_FIELD_NAME = {
  certificate: readPublicCertificate,
  channels: channels => channels.map(readChannel),
  installation: installation =>
    toPublicInstallation(readInstallation(installation)),
  otherSnapshots: snapshots => snapshots.map(readSnapshot),
  settings: readSettings,
  snapshot: readSnapshot,
  snapshots: snapshots => snapshots.map(readSnapshot),
};

/** Returns fields with each record among them in the current shape. */
export function readRecordFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([fieldName, value]) => {
      const readValue = READER_BY_FIELD_NAME[fieldName];
      return [fieldName, readValue && value ? readValue(value) : value];
    }),
  );
}

export function readQueryResult(queryResult) {
  return { ...queryResult, response: readRecordFields(queryResult.response) };
}

/**
 * Returns rows in which a row that differs from an earlier one only in the
 * field keyName is [its value of that field, the earlier row's index].
 */
function packRows(rows, keyName) {
  const valueTexts = rows.map(row =>
    JSON.stringify({ ...row, [keyName]: null }),
  );
  return rows.map((row, index) => {
    const firstIndex = valueTexts.indexOf(valueTexts[index]);
    return firstIndex === index ? row : [row[keyName], firstIndex];
  });
}

function unpackRows(packedRows, keyName) {
  return packedRows.map(row =>
    Array.isArray(row) ? { ...packedRows[row[1]], [keyName]: row[0] } : row,
  );
}

/** Release 1.0.0 stored every check, also the first, as an array of values. */
function unpackRecentChecks(packedChecks) {
  return Array.isArray(packedChecks[0])
    ? packedChecks.map(([checkedAt, status, failureReason]) => ({
        checkedAt,
        status,
        failureReason,
      }))
    : unpackRows(packedChecks, 'checkedAt');
}

/**
 * Returns certificate in its stored form, which is smaller: equal results in
 * addresses and recentChecks are stored once, and problemTextByCode keeps only
 * the codes for which this app has no text of its own.
 */
export function packCertificate(certificate) {
  const problemTextByCode = Object.fromEntries(
    Object.entries(certificate.problemTextByCode).filter(
      ([code]) => !isKnownProblem(code),
    ),
  );
  return {
    ...certificate,
    addresses: packRows(certificate.addresses, 'address'),
    recentChecks: packRows(certificate.recentChecks, 'checkedAt'),
    problemTextByCode,
  };
}

/** Returns the record of a value of packCertificate, in the current shape. */
export function unpackCertificate(packedCertificate) {
  return readPublicCertificate({
    ...packedCertificate,
    addresses: unpackRows(packedCertificate.addresses, 'address'),
    recentChecks: unpackRecentChecks(packedCertificate.recentChecks),
  });
}
