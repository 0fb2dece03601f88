import { useNavigation, useRoute } from '@react-navigation/native';
import pick from 'lodash/pick.js';
import { useCallback, useEffect, useMemo, useState } from 'react';

import {
  DEFAULT_LIST_OPTIONS,
  FILTER_NAMES,
  filterCertificates,
} from '../../domain/certificates/listQuery.js';
import { findTag, listTags } from '../../domain/certificates/tags.js';
import { useCachedValue } from '../../hooks/data/useCachedValue.js';
import { useSyncStatus } from '../../hooks/data/useSyncStatus.js';
import { useTabLeave } from '../../hooks/ui/useTabLeave.js';
import { useServices } from '../../hooks/useServices.js';

const CACHE_KEY = 'listOptions';
const NO_OVERRIDES = {};

/** Calls onLink once with the filters in the route's params. */
function useRouteFilters(onLink) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isLoaded } = useSyncStatus();

  useEffect(() => {
    const filters = pick(params, FILTER_NAMES);
    if (isLoaded && Object.keys(filters).length > 0) {
      onLink(filters);
      navigation.replaceParams({});
    }
  }, [isLoaded, navigation, onLink, params]);
}

/**
 * Returns the search text and the options of queryCertificates. Only the order
 * is stored. The filters of a link (a count, Health or a widget) end when the
 * user leaves the tab or when they match nothing.
 */
export function useListOptions(certificateViews) {
  const { localStore } = useServices();
  const storedOrder = useCachedValue(CACHE_KEY) ?? DEFAULT_LIST_OPTIONS;
  const [searchText, setSearchText] = useState('');
  const [overrides, setOverrides] = useState(NO_OVERRIDES);
  const [linkFilters, setLinkFilters] = useState(null);
  const [linkCount, setLinkCount] = useState(0);
  const [previousViews, setPreviousViews] = useState(certificateViews);

  const clearFilters = useCallback(() => {
    setSearchText('');
    setOverrides(NO_OVERRIDES);
    setLinkFilters(null);
  }, []);

  const openLink = useCallback(filters => {
    const isPriorityList = filters.sectionFilter === 'priority';
    setSearchText('');
    setOverrides({ ...filters, ...(isPriorityList && DEFAULT_LIST_OPTIONS) });
    setLinkFilters(filters);
    setLinkCount(count => count + 1);
  }, []);

  useRouteFilters(openLink);
  useTabLeave(linkFilters && clearFilters);

  const isLinkEmpty = useMemo(
    () =>
      linkFilters !== null &&
      filterCertificates(certificateViews, linkFilters).length === 0,
    [certificateViews, linkFilters],
  );
  if (certificateViews !== previousViews) {
    setPreviousViews(certificateViews);
  }
  // No filter hides a certificate that was just added.
  if (isLinkEmpty || certificateViews.length > previousViews.length) {
    clearFilters();
  } else if (
    overrides.tagFilter &&
    findTag(listTags(certificateViews), overrides.tagFilter) === null
  ) {
    setOverrides({ ...overrides, tagFilter: null });
  }

  const updateFilters = changes => setOverrides({ ...overrides, ...changes });

  function updateOrder(changes) {
    localStore.setCachedValue(CACHE_KEY, { ...storedOrder, ...changes });
    setOverrides({ ...overrides, ...changes });
  }

  return {
    options: useMemo(
      () => ({ ...storedOrder, ...overrides }),
      [storedOrder, overrides],
    ),
    searchText,
    linkCount,
    setSearchText,
    updateFilters,
    updateOrder,
    clearFilters,
    openLink,
  };
}
