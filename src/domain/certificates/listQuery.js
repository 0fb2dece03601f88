import { getLeafKey, hasTag } from '@certleaf/domain';

import { memoizeByObject } from '../memoize.js';
import { getExpiryBucket } from './expiryBuckets.js';
import { listIssues, needsAttention } from './issues.js';
import { sortCertificates } from './listOrder.js';
import { searchCertificates } from './search.js';

/** statusFilter is a status, 'attention' or 'paused'. */
function matchesStatusFilter(certificateView, statusFilter) {
  switch (statusFilter) {
    case 'attention':
      return needsAttention(certificateView);
    case 'paused':
      return certificateView.paused;
    default:
      return certificateView.status === statusFilter;
  }
}

/** Each takes a certificateView and the filter's value. */
const PREDICATE_BY_FILTER = {
  statusFilter: matchesStatusFilter,
  riskFilter: (view, risk) => view.risk === risk,
  tagFilter: (view, tag) => hasTag(view.tags, tag),
  pausedFilter: (view, paused) => view.paused === paused,
  bucketFilter: (view, label) => getExpiryBucket(view)?.label === label,
  leafFilter: (view, leafKey) => !view.paused && getLeafKey(view) === leafKey,
  issueFilter: (view, key) => listIssues(view).some(issue => issue.key === key),
  sectionFilter: (view, section) =>
    listIssues(view).some(issue => issue.section === section),
};

export const FILTER_NAMES = Object.keys(PREDICATE_BY_FILTER);

export const DEFAULT_LIST_OPTIONS = {
  sortKey: 'urgency',
  isGroupedByIssuer: false,
};

/** filters has a value for any of FILTER_NAMES; a null one matches every row. */
export function filterCertificates(certificateViews, filters) {
  let matches = certificateViews;
  for (const [name, matchesFilter] of Object.entries(PREDICATE_BY_FILTER)) {
    const value = filters[name] ?? null;
    if (value !== null) {
      matches = matches.filter(view => matchesFilter(view, value));
    }
  }
  return matches;
}

// Sorted before it is searched, so that a keystroke sorts nothing.
const sortForList = memoizeByObject(
  (certificateViews, sortKey, isGroupedByIssuer) => {
    const sortKeys = [sortKey, 'expiry', 'domain'];
    return sortCertificates(
      certificateViews,
      isGroupedByIssuer ? ['issuer', ...sortKeys] : sortKeys,
    );
  },
);

/** Returns the matches in display order. options are DEFAULT_LIST_OPTIONS and filters. */
export function queryCertificates(certificateViews, searchText, options) {
  const { sortKey, isGroupedByIssuer } = options;
  const sortedViews = sortForList(certificateViews, sortKey, isGroupedByIssuer);
  return searchCertificates(
    filterCertificates(sortedViews, options),
    searchText,
  );
}
