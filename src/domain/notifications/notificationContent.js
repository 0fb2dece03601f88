import { joinParts } from '../format.js';
import {
  DEFAULT_PORT,
  formatShortEndpoint,
  truncateText,
} from '@certleaf/domain';

const MAX_SUMMARY_LINE_COUNT = 4;
// The system cuts a title after one line of about 36 characters.
const MAX_HOST_LENGTH_BEFORE_PORT = 30;

/** Returns the title of a notification about one certificate or event. */
export function formatNotificationTitle(record) {
  const host =
    record.port === DEFAULT_PORT
      ? record.host
      : truncateText(record.host, MAX_HOST_LENGTH_BEFORE_PORT);
  return joinParts([formatShortEndpoint({ ...record, host }), record.label]);
}

/** Returns a line for each of the first items, then the count of the rest. */
export function formatSummaryLines(items, formatLine) {
  const lines = items.slice(0, MAX_SUMMARY_LINE_COUNT).map(formatLine);
  const omittedCount = items.length - lines.length;
  return omittedCount > 0 ? [...lines, `and ${omittedCount} more`] : lines;
}
