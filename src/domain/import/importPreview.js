import {
  formatEndpoint,
  getEndpointErrorMessage,
  parseImportText,
} from '@certleaf/domain';

import { isBackupText } from '../export/backup.js';
import { joinParts } from '../format.js';

const LIMIT_ERRORS = ['tooLarge', 'tooManyEntries'];

export const OUTCOME_APPEARANCES = {
  new: { label: 'New', tone: 'ok' },
  duplicate: { label: 'Duplicate', tone: 'neutral' },
  invalid: { label: 'Invalid', tone: 'danger' },
  slotLimit: { label: 'Over limit', tone: 'warning' },
};

function markEntries(entries, certificates, freeSlotCount) {
  const savedEndpoints = new Set(certificates.map(formatEndpoint));
  const lineNumberByEndpoint = new Map();

  return entries.map(entry => {
    if (entry.error) {
      return { ...entry, outcome: 'invalid' };
    }
    const endpoint = formatEndpoint(entry);
    if (savedEndpoints.has(endpoint)) {
      return { ...entry, outcome: 'duplicate' };
    }
    if (lineNumberByEndpoint.has(endpoint)) {
      const firstLineNumber = lineNumberByEndpoint.get(endpoint);
      return { ...entry, outcome: 'duplicate', firstLineNumber };
    }
    lineNumberByEndpoint.set(endpoint, entry.lineNumber);
    const hasSlot = lineNumberByEndpoint.size <= freeSlotCount;
    return { ...entry, outcome: hasSlot ? 'new' : 'slotLimit' };
  });
}

/**
 * Returns {rows, error}. A row is a parsed entry with its expected outcome and,
 * if it repeats an earlier entry, that entry's firstLineNumber. error is a
 * user-facing message when the whole text is rejected, else null.
 */
export function getImportPreview(text, certificates, freeSlotCount) {
  if (isBackupText(text)) {
    return {
      rows: [],
      error: 'This is a Certleaf backup. Use “Restore a backup” in Settings.',
    };
  }
  const entries = parseImportText(text);
  if (LIMIT_ERRORS.includes(entries[0]?.error)) {
    return { rows: [], error: getEndpointErrorMessage(entries[0].error) };
  }
  return {
    rows: markEntries(entries, certificates, freeSlotCount),
    error: null,
  };
}

export function filterByOutcome(rows, outcome) {
  return rows.filter(row => row.outcome === outcome);
}

/** Returns why a row is not added, or else its label. */
export function describeImportRow(row) {
  const { outcome, error, input, lineNumber, firstLineNumber, label } = row;
  if (error === 'damagedEntry') {
    return 'This entry of the backup is damaged.';
  }
  if (outcome === 'invalid') {
    return joinParts([
      lineNumber && `Line ${lineNumber}`,
      getEndpointErrorMessage(error, input),
    ]);
  }
  if (outcome === 'duplicate') {
    return firstLineNumber
      ? `Already on line ${firstLineNumber}`
      : 'Already in your list';
  }
  return label;
}
