import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getHealthReport } from '../../domain/certificates/healthReport.js';
import { filterCertificates } from '../../domain/certificates/listQuery.js';
import { findTag, listTags } from '../../domain/certificates/tags.js';
import { useCertificateViews } from '../../hooks/data/useCertificateViews.js';

/** Returns the report of the selected tag, or of all certificates when tag is null. */
export function useHealthReport() {
  const navigation = useNavigation();
  const allViews = useCertificateViews();
  const [selectedTag, selectTag] = useState(null);
  const tags = listTags(allViews);
  const tag = findTag(tags, selectedTag);
  // The last certificate with selectedTag has lost it.
  if (tag !== selectedTag) {
    selectTag(tag);
  }
  const report = useMemo(
    () => getHealthReport(filterCertificates(allViews, { tagFilter: tag })),
    [allViews, tag],
  );

  const countMatches = filters => filterCertificates(allViews, filters).length;

  function openList(filters) {
    navigation.navigate('Certificates', { ...filters, tagFilter: tag });
  }

  /** The list's status filter includes paused certificates; the report's counts do not. */
  function openStatus(statusFilter) {
    const hasPausedMatch =
      countMatches({ statusFilter, tagFilter: tag, pausedFilter: true }) > 0;
    openList({ statusFilter, pausedFilter: hasPausedMatch ? false : null });
  }

  return {
    report,
    tag,
    openList,
    openStatus,
    tagChipProps: {
      tags,
      selectedValue: tag,
      countMatches: tagFilter => countMatches({ tagFilter }),
      onSelect: selectTag,
    },
  };
}
