import moment from 'moment';

/** Returns count with its noun: "1 day", "12 days". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatUtcDate(timeMs) {
  return moment.utc(timeMs).format('MMM D, YYYY');
}

export function formatUtcDateTime(timeMs) {
  return moment.utc(timeMs).format('MMM D, YYYY, HH:mm [UTC]');
}
