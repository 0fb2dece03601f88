import { useCallback, useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import {
  filterEvents,
  markAllEventsRead,
  markEventsRead,
} from '../../application/events.js';
import { countUnreadItems } from '../../domain/sync/unreadCount.js';
import { eventsAtom } from '../../state/atoms.js';
import { unloadedUnreadCountSelector } from '../../state/selectors.js';
import { useServices } from '../useServices.js';

/**
 * Returns the loaded alert events, newest first: all, or one certificate's.
 * unreadCount includes unloadedUnreadCount only without a certificateId.
 */
export function useEvents(certificateId = null) {
  const services = useServices();
  const allEvents = useRecoilValue(eventsAtom);
  const unloadedUnreadCount = useRecoilValue(unloadedUnreadCountSelector);
  const events = useMemo(
    () => filterEvents(allEvents, certificateId),
    [allEvents, certificateId],
  );

  return {
    events,
    unreadCount:
      countUnreadItems(events) + (certificateId ? 0 : unloadedUnreadCount),
    unloadedUnreadCount,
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
