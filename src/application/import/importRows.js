import { addCertificateRequestSchema } from '@certleaf/domain';

import { storeCertificates } from '../sync/storeResults.js';
import { flushConflictingEdits, flushEdits } from '../sync/syncData.js';

const requestEntrySchema = addCertificateRequestSchema.strip();

// The cache may be stale, so the backend decides about slots and about
// duplicates of saved certificates.
function isSendable({ outcome, error, isRepeated }) {
  return outcome !== 'added' && !error && !isRepeated;
}

/** Gives an id to each row that importRows will send and that has none yet. */
export function assignRowIds({ createId }, rows) {
  return rows.map(row =>
    isSendable(row) ? { ...row, id: row.id ?? createId() } : row,
  );
}

/**
 * Saves the valid rows that are not added yet, and optional settings, in one
 * transaction. rows come from assignRowIds, so a second call adds nothing twice.
 * Resolves to the rows with their final outcomes.
 */
export async function importRows(services, rows, settings) {
  const sentRows = rows.filter(isSendable);
  if (settings) {
    await flushConflictingEdits(services, 'updateSettings');
  } else {
    await flushEdits(services);
  }
  const { results } = await services.api.callFunction('importBatch', {
    entries: sentRows.map(row => requestEntrySchema.parse(row)),
    settings,
  });
  await storeCertificates(
    services,
    results.flatMap(({ certificate }) => certificate ?? []),
  );

  const resultByRow = new Map(
    sentRows.map((row, index) => [row, results[index]]),
  );
  return rows.map(row => {
    const { outcome, error } = resultByRow.get(row) ?? row;
    return { ...row, outcome, error };
  });
}
