import { addCertificateRequestSchema } from '@certleaf/domain';

import { storeCertificates } from '../sync/storeResults.js';
import { flushEdits } from '../sync/syncData.js';

const requestEntrySchema = addCertificateRequestSchema.strip();

// The cache may be stale, so the backend decides about slots and about
// duplicates of saved certificates.
function isSendable({ outcome, error, firstLineNumber }) {
  return outcome !== 'added' && !error && !firstLineNumber;
}

function applyResult(row, { outcome, error, certificate }) {
  return { ...row, outcome, error, certificateId: certificate?.id };
}

/**
 * Imports the valid rows that are not added yet, in one transaction. Resolves
 * to rows with their final outcome and, where added, a certificateId.
 */
export async function importRows(services, rows) {
  const sentRows = rows.filter(isSendable);
  const entries = sentRows.map(row =>
    requestEntrySchema.parse({ ...row, id: services.createId() }),
  );
  await flushEdits(services);
  const { results } = await services.api.callFunction('importBatch', {
    entries,
  });
  await storeCertificates(
    services,
    results.flatMap(result => result.certificate ?? []),
  );

  const resultByRow = new Map(
    sentRows.map((row, index) => [row, results[index]]),
  );
  return rows.map(row =>
    resultByRow.has(row) ? applyResult(row, resultByRow.get(row)) : row,
  );
}
