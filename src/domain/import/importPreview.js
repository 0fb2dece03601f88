import {
  formatEndpoint,
  getEndpointErrorMessage,
  parseImportText,
} from '@certleaf/domain';

import { formatTags } from '../certificates/tags.js';
import { isBackupText } from '../export/backup.js';
import { joinParts } from '../format.js';

const LIMIT_ERRORS = ['tooLarge', 'tooManyEntries'];

export const OUTCOME_APPEARANCES = {
  new: { label: 'New', tone: 'ok' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  invalid: { label: 'Invalid', tone: 'danger' },
  slotLimit: { label: 'Over limit', tone: 'warning' },
  skipped: { label: 'Skipped', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'neutral' },
};

/** Returns {entries, error}; error is the message if all of text is rejected. */
export function readImportText(text) {
  if (isBackupText(text)) {
    return {
      entries: [],
      error: 'This is a Certleaf backup. Use “Restore a backup” in Settings.',
    };
  }
  const entries = parseImportText(text);
  return LIMIT_ERRORS.includes(entries[0]?.error)
    ? { entries: [], error: getEndpointErrorMessage(entries[0].error) }
    : { entries, error: null };
}

/**
 * Returns a row per entry: the entry with a list key and its expected outcome.
 * sentIdByEndpoint has the ids of earlier attempts. A certificate with such an
 * id was added by an attempt whose response was lost, so its row stays new.
 */
export function getPreviewRows(
  entries,
  { certificates, freeSlotCount, sentIdByEndpoint = new Map() },
) {
  const certificateByEndpoint = new Map(
    certificates.map(certificate => [formatEndpoint(certificate), certificate]),
  );
  const lineNumberByEndpoint = new Map();
  let neededSlotCount = 0;

  function getOutcomeFields(entry) {
    if (entry.error) {
      return { outcome: entry.isSkipped ? 'skipped' : 'invalid' };
    }
    const endpoint = formatEndpoint(entry);
    if (lineNumberByEndpoint.has(endpoint)) {
      const firstLineNumber = lineNumberByEndpoint.get(endpoint);
      return { outcome: 'duplicate', isRepeated: true, firstLineNumber };
    }
    lineNumberByEndpoint.set(endpoint, entry.lineNumber);
    const id = sentIdByEndpoint.get(endpoint);
    const certificate = certificateByEndpoint.get(endpoint);
    if (certificate) {
      return { id, outcome: certificate.id === id ? 'new' : 'duplicate' };
    }
    neededSlotCount += 1;
    return {
      id,
      outcome: neededSlotCount > freeSlotCount ? 'slotLimit' : 'new',
    };
  }

  return entries.map((entry, index) => ({
    ...entry,
    ...getOutcomeFields(entry),
    key: String(index),
  }));
}

export function filterByOutcome(rows, outcome) {
  return rows.filter(row => row.outcome === outcome);
}

/** Returns the number of rows that are not a header, title or formatting. */
export function countEntries(rows) {
  return rows.length - filterByOutcome(rows, 'skipped').length;
}

/** Returns why a row is not added, or else its label and tags. */
export function describeImportRow(row) {
  const { outcome, error, input, lineNumber, firstLineNumber, label } = row;
  if (error === 'damagedEntry') {
    return 'This entry of the backup is damaged.';
  }
  if (error) {
    return joinParts([
      lineNumber && `Line ${lineNumber}`,
      row.field === 'connectHost' && 'Connect to',
      getEndpointErrorMessage(error, input),
    ]);
  }
  if (row.isRepeated) {
    return firstLineNumber
      ? `Already on line ${firstLineNumber}`
      : 'Repeated in this backup';
  }
  return outcome === 'duplicate'
    ? 'Already in your list'
    : joinParts([label, formatTags(row)]);
}
