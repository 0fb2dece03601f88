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
 * Returns certificate in its stored form, which is smaller: each entry of
 * recentChecks is an array without field names, and problemTextByCode keeps
 * only the codes for which this app has no text of its own.
 */
export function packCertificate(certificate) {
  const recentChecks = certificate.recentChecks.map(
    ({ checkedAt, status, failureReason }) => [
      checkedAt,
      status,
      failureReason,
    ],
  );
  const problemTextByCode = Object.fromEntries(
    Object.entries(certificate.problemTextByCode).filter(
      ([code]) => !isKnownProblem(code),
    ),
  );
  return { ...certificate, recentChecks, problemTextByCode };
}

/** Returns the record of a value of packCertificate, in the current shape. */
export function unpackCertificate(packedCertificate) {
  const recentChecks = packedCertificate.recentChecks.map(
    ([checkedAt, status, failureReason]) => ({
      checkedAt,
      status,
      failureReason,
    }),
  );
  return readPublicCertificate({ ...packedCertificate, recentChecks });
}
