import { useCallback, useMemo, useState } from 'react';
import { useRecoilValue } from 'recoil';

import {
  filterEvents,
  loadOlderEvents,
  markAllEventsRead,
  markEventsRead,
} from '../../application/events.js';
import { eventsAtom, hasOlderEventsAtom } from '../../state/atoms.js';
import { useServices } from '../useServices.js';

const INITIAL_PAGING = {
  pageCursor: null,
  isComplete: false,
  isLoading: false,
  error: null,
};

function useEventPaging(certificateId) {
  const services = useServices();
  const hasOlderEvents = useRecoilValue(hasOlderEventsAtom);
  const [pagingByFilter, setPagingByFilter] = useState({});
  const filterKey = certificateId ?? 'all';
  const paging = pagingByFilter[filterKey] ?? INITIAL_PAGING;
  const hasMore = hasOlderEvents && !paging.isComplete;

  function setPaging(fields) {
    setPagingByFilter(current => ({
      ...current,
      [filterKey]: { ...INITIAL_PAGING, ...fields },
    }));
  }

  async function loadMore() {
    if (!hasMore || paging.isLoading) {
      return;
    }
    const { pageCursor } = paging;
    setPaging({ pageCursor, isLoading: true });
    try {
      const nextCursor = await loadOlderEvents(services, {
        certificateId,
        pageCursor,
      });
      setPaging({ pageCursor: nextCursor, isComplete: nextCursor === null });
    } catch (error) {
      setPaging({ pageCursor, error });
    }
  }

  return {
    hasMore,
    isLoadingMore: paging.isLoading,
    loadMoreError: paging.error,
    loadMore,
  };
}

/** Returns the alert events, newest first: all, or one certificate's. */
export function useEvents(certificateId = null) {
  const services = useServices();
  const allEvents = useRecoilValue(eventsAtom);
  const events = useMemo(
    () => filterEvents(allEvents, certificateId),
    [allEvents, certificateId],
  );

  return {
    events,
    unreadCount: events.filter(event => !event.read).length,
    ...useEventPaging(certificateId),
    markRead: useCallback(
      eventIds => markEventsRead(services, eventIds),
      [services],
    ),
    markAllRead: useCallback(
      () => markAllEventsRead(services, certificateId),
      [services, certificateId],
    ),
  };
}
