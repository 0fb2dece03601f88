import { useCallback, useMemo } from 'react';
import { useRecoilValue } from 'recoil';

import {
  filterEvents,
  markAllEventsRead,
  markEventsRead,
} from '../../application/events.js';
import { eventsAtom } from '../../state/atoms.js';
import { useServices } from '../useServices.js';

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
