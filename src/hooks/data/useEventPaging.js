import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import { loadOlderEvents } from '../../application/events.js';
import { hasOlderEventsAtom } from '../../state/atoms.js';
import { useServices } from '../useServices.js';
import { usePaging } from './usePaging.js';

/** Loads older events into useEvents(certificateId); see usePaging. */
export function useEventPaging(certificateId = null) {
  const services = useServices();
  const hasOlderEvents = useRecoilValue(hasOlderEventsAtom);
  const [cursorByFilter, setCursorByFilter] = useState({});
  const filterKey = certificateId ?? 'all';
  // Undefined before the first page, and null after the last.
  const pageCursor = cursorByFilter[filterKey];

  return usePaging(hasOlderEvents && pageCursor !== null, async () => {
    const nextCursor = await loadOlderEvents(services, {
      certificateId,
      pageCursor,
    });
    setCursorByFilter(cursors => ({ ...cursors, [filterKey]: nextCursor }));
  });
}
