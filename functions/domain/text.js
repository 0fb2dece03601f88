import moment from 'moment';

const UTC_DATE_TIME_FORMAT = 'MMM D, YYYY, HH:mm [UTC]';
const UTC_DATE_TIME_PATTERN = /[A-Z][a-z]{2} \d\d?, \d{4}, \d\d:\d\d UTC/g;

const MAX_SHORT_LIST_LENGTH = 3;

/** Returns count with its noun: "1 day", "12 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function formatList(items) {
  return items.length > 1
    ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`
    : items.join('');
}

/** Like formatList, but returns "a, b, c and 37 more" for a long list. */
export function formatShortList(items) {
  const shownItems = items.slice(0, MAX_SHORT_LIST_LENGTH);
  const omittedCount = items.length - shownItems.length;
  return formatList(
    omittedCount > 0 ? [...shownItems, `${omittedCount} more`] : items,
  );
}

/**
 * Returns text in at most maxLength characters. An ellipsis replaces what is
 * removed before the last suffixLength ones. No surrogate pair is split.
 */
export function truncateText(text, maxLength, suffixLength = 0) {
  if (text.length <= maxLength) {
    return text;
  }
  const prefix = text
    .slice(0, maxLength - suffixLength - 1)
    .replace(/[\ud800-\udbff]$/, '');
  const suffix = text
    .slice(text.length - suffixLength)
    .replace(/^[\udc00-\udfff]/, '');
  return `${prefix.trimEnd()}…${suffix.trimStart()}`;
}

/** Has no label, so it is only for a document that states its time zone. */
export function formatUtcDate(timeMs) {
  return moment.utc(timeMs).format('MMM D, YYYY');
}

/** Returns "Mar 10, 2027, 14:00 UTC", the only form of a date in an alert or a problem. */
export function formatUtcDateTime(timeMs) {
  return moment.utc(timeMs).format(UTC_DATE_TIME_FORMAT);
}

/** Replaces each result of formatUtcDateTime in text with formatTime(timeMs). */
export function replaceUtcDateTimes(text, formatTime) {
  return text.replace(UTC_DATE_TIME_PATTERN, match =>
    formatTime(moment.utc(match, UTC_DATE_TIME_FORMAT).valueOf()),
  );
}
