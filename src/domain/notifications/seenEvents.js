import { DAY_MS } from '@certleaf/domain';

// Events commit out of order, so the recent ones are remembered by id.
const ID_RETENTION_MS = DAY_MS;

/** Every event up to the watermark counts as seen, and later ones by id. */
export const NO_SEEN_EVENTS = { watermark: 0, createdAtById: {} };

export function isEventSeen(seenEvents, event) {
  return (
    event.createdAt <= seenEvents.watermark ||
    event.id in seenEvents.createdAtById
  );
}

/**
 * Returns seenEvents with events (newest first) added. With hasOlderEvents, the
 * pages that the user may load later count as seen too.
 */
export function addSeenEvents(seenEvents, { events, hasOlderEvents }) {
  if (events.length === 0) {
    return seenEvents;
  }
  const watermark = Math.max(
    seenEvents.watermark,
    events[0].createdAt - ID_RETENTION_MS,
    hasOlderEvents ? events.at(-1).createdAt : 0,
  );
  const entries = [
    ...Object.entries(seenEvents.createdAtById),
    ...events.map(({ id, createdAt }) => [id, createdAt]),
  ];
  return {
    watermark,
    createdAtById: Object.fromEntries(
      entries.filter(([, createdAt]) => createdAt > watermark),
    ),
  };
}
