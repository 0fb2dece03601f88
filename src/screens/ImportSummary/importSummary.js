import { getLookupError, getTargetHost } from '@certleaf/domain';

import { isFaultStatus } from '../../domain/certificates/certificateText.js';
import { sortCertificates } from '../../domain/certificates/listOrder.js';
import { filterByOutcome } from '../../domain/import/importPreview.js';

const MAX_LEADING_ADDED_COUNT = 5;

function createSection(title, type, values) {
  const items = values.map((value, index) => ({
    key: `${title}/${index}`,
    type,
    value,
    isFirst: index === 0,
    isLast: index === values.length - 1,
  }));
  return items.length > 0
    ? [{ key: title, type: 'title', value: title }, ...items]
    : [];
}

/** Orders the sections so that a long list of successes hides no failure. */
function createItems(addedViews, notAddedRows, isChecking) {
  // Rows move only after the last check, not while the user watches them.
  const views = isChecking
    ? addedViews
    : sortCertificates(addedViews, ['status']);
  const isListedFirst = view => !isChecking && isFaultStatus(view.status);
  const otherViews = views.filter(view => !isListedFirst(view));
  const sections = [
    createSection('Added', 'certificate', otherViews),
    createSection('Not added', 'row', notAddedRows),
  ];
  if (otherViews.length > MAX_LEADING_ADDED_COUNT) {
    sections.reverse();
  }
  return [
    ...createSection(
      'Added, with a problem',
      'certificate',
      views.filter(isListedFirst),
    ),
    ...sections.flat(),
  ];
}

/**
 * Returns the counts and the list items for the rows of importRows. A row counts
 * as added while certificateViews has its id, whatever the last response said.
 */
export function getImportSummary(rows, certificateViews) {
  const viewById = new Map(certificateViews.map(view => [view.id, view]));
  const addedViews = rows.flatMap(row => viewById.get(row.id) ?? []);
  const notAddedRows = rows
    .filter(row => row.outcome !== 'skipped' && !viewById.has(row.id))
    .map(row =>
      row.outcome === 'added' ? { ...row, outcome: 'removed' } : row,
    );
  const checkedViews = addedViews.filter(({ status }) => status !== 'pending');
  const isChecking = checkedViews.length < addedViews.length;

  return {
    addedCount: addedViews.length,
    checkedCount: checkedViews.length,
    problemCount: addedViews.filter(view => isFaultStatus(view.status)).length,
    notAddedCount: notAddedRows.length,
    overLimitCount: filterByOutcome(notAddedRows, 'slotLimit').length,
    // Add would have rejected these.
    nonPublicViews: addedViews.filter(view =>
      getLookupError(getTargetHost(view), view),
    ),
    items: [
      ...createItems(addedViews, notAddedRows, isChecking),
      ...createSection(
        'Skipped lines',
        'row',
        filterByOutcome(rows, 'skipped'),
      ),
    ],
  };
}
