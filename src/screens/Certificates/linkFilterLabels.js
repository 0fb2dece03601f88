import { getSharedLeafName } from '@certleaf/domain';

import { getExpiryBucket } from '../../domain/certificates/expiryBuckets.js';
import { TITLE_BY_SECTION } from '../../domain/certificates/issues.js';
import { sortByExpiry } from '../../domain/certificates/listOrder.js';
import { filterCertificates } from '../../domain/certificates/listQuery.js';

const formatLeafName = matches => getSharedLeafName(sortByExpiry(matches));

/** Each takes the certificates that the filter matches, and its value. */
const FORMATTER_BY_FILTER = {
  sectionFilter: (matches, section) => TITLE_BY_SECTION[section],
  issueFilter: formatLeafName,
  leafFilter: formatLeafName,
  bucketFilter: matches => getExpiryBucket(matches[0]).title,
  pausedFilter: () => 'Not paused',
};

/** Returns {filterName, label} for each active filter that only a link can set. */
export function listLinkFilterLabels(certificateViews, options) {
  return Object.entries(FORMATTER_BY_FILTER)
    .filter(([filterName]) => (options[filterName] ?? null) !== null)
    .map(([filterName, formatLabel]) => {
      const value = options[filterName];
      const matches = filterCertificates(certificateViews, {
        [filterName]: value,
      });
      return { filterName, label: formatLabel(matches, value) };
    });
}
