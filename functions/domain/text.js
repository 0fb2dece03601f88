import moment from 'moment';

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

export function formatUtcDate(timeMs) {
  return moment.utc(timeMs).format('MMM D, YYYY');
}

export function formatUtcDateTime(timeMs) {
  return moment.utc(timeMs).format('MMM D, YYYY, HH:mm [UTC]');
}
