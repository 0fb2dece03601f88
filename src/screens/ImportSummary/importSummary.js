import { sortCertificates } from '../../domain/certificates/listQuery.js';
import { filterByOutcome } from '../../domain/import/importPreview.js';

const MAX_LEADING_ADDED_COUNT = 5;

function createSection(title, type, values) {
  const items = values.map((value, index) => ({
    type,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
  return items.length > 0 ? [{ type: 'title', value: title }, ...items] : [];
}

/**
 * Returns the counts and the list items for the rows of a finished import.
 * certificates supply the current state of the added rows.
 */
export function getImportSummary(rows, certificateViews) {
  const certificateById = new Map(
    certificateViews.map(certificateView => [
      certificateView.id,
      certificateView,
    ]),
  );
  const addedRows = filterByOutcome(rows, 'added');
  const skippedRows = rows.filter(row => row.outcome !== 'added');
  const added = addedRows.flatMap(
    row => certificateById.get(row.certificateId) ?? [],
  );
  const monitored = added.filter(certificateView => !certificateView.paused);
  const checked = monitored.filter(({ status }) => status !== 'pending');
  // Sorted only after the last check, so that rows do not move during progress.
  const displayed =
    checked.length === monitored.length
      ? sortCertificates(added, ['status'])
      : added;
  const sections = [
    createSection('Added', 'certificate', displayed),
    createSection('Not added', 'row', skippedRows),
  ];
  // A long list of successes would hide the failures below it.
  if (added.length > MAX_LEADING_ADDED_COUNT) {
    sections.reverse();
  }

  return {
    addedCount: addedRows.length,
    skippedCount: skippedRows.length,
    overLimitCount: filterByOutcome(rows, 'slotLimit').length,
    checkCount: monitored.length,
    finishedCheckCount: checked.length,
    items: sections.flat(),
  };
}
