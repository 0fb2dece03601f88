import { formatShortEndpoint, joinParts } from '../format.js';

const MAX_SUMMARY_LINE_COUNT = 4;

/** Returns the title of a notification about one certificate or event. */
export function formatNotificationTitle(record) {
  return joinParts([formatShortEndpoint(record), record.label]);
}

/** Returns a line for each of the first items, then the count of the rest. */
export function formatSummaryLines(items, formatLine) {
  const lines = items.slice(0, MAX_SUMMARY_LINE_COUNT).map(formatLine);
  const omittedCount = items.length - lines.length;
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines;
}
