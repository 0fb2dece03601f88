import { DAY_MS, formatCount, HOUR_MS, MINUTE_MS } from '@certleaf/domain';
import moment from 'moment';

/** Returns "Mar 11, 2027" in the device's time zone, like every date below. */
export function formatDate(timeMs) {
  return moment(timeMs).format('MMM D, YYYY');
}

/** Returns "Mar 11", with the year when it is not the year of nowMs. */
export function formatShortDate(timeMs, nowMs) {
  const time = moment(timeMs);
  const isSameYear = time.year() === new Date(nowMs).getFullYear();
  return isSameYear ? time.format('MMM D') : formatDate(timeMs);
}

export function formatTime(timeMs) {
  return moment(timeMs).format('HH:mm');
}

export function isSameDay(timeMs, otherTimeMs) {
  return moment(timeMs).isSame(otherTimeMs, 'day');
}

/** Returns "06:00" on the day of nowMs, and a short date on any other. */
export function formatTimeOrDate(timeMs, nowMs) {
  return isSameDay(timeMs, nowMs)
    ? formatTime(timeMs)
    : formatShortDate(timeMs, nowMs);
}

/** Returns the calendar days from nowMs to timeMs; yesterday is -1. */
export function getDayOffset(timeMs, nowMs) {
  const durationMs = moment(timeMs)
    .startOf('day')
    .diff(moment(nowMs).startOf('day'));
  // A day with a daylight saving transition has 23 or 25 hours.
  return Math.round(durationMs / DAY_MS);
}

/** Returns "yesterday", "today", "tomorrow" or a short date. */
export function formatDay(timeMs, nowMs) {
  switch (getDayOffset(timeMs, nowMs)) {
    case -1:
      return 'yesterday';
    case 0:
      return 'today';
    case 1:
      return 'tomorrow';
    default:
      return formatShortDate(timeMs, nowMs);
  }
}

/** Returns "yesterday, 18:00" or "Mar 11, 06:00". */
export function formatDayAndTime(timeMs, nowMs) {
  return `${formatDay(timeMs, nowMs)}, ${formatTime(timeMs)}`;
}

/** Returns "just now", "12 min ago", "2 hours ago" or "3 days ago". */
export function formatTimeAgo(timeMs, nowMs) {
  const elapsedMs = nowMs - timeMs;
  if (elapsedMs < MINUTE_MS) {
    return 'just now';
  }
  if (elapsedMs < HOUR_MS) {
    return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  }
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}

/** Returns hex as OpenSSL prints a fingerprint: "05:C1:7A". */
export function formatHexBytes(hex) {
  return hex.toUpperCase().replace(/(\w\w)(?=\w)/g, '$1:');
}

/** Returns formatHexBytes(hex) in lines of ten bytes, so that no byte wraps. */
export function formatSerial(hex) {
  return formatHexBytes(hex).replace(/(.{30})(?=.)/g, '$1\n');
}

/** Returns hex in groups of four for reading: "9F2C 41D8". */
export function formatFingerprint(hex) {
  return hex.toUpperCase().replace(/(.{4})(?=.)/g, '$1 ');
}

/** Returns "ECDSA P-256 · 256 bits". */
export function formatPublicKey({ keyAlgorithm, keyCurve, keyBits }) {
  const algorithm = keyCurve ? `${keyAlgorithm} ${keyCurve}` : keyAlgorithm;
  return joinParts([algorithm, keyBits && `${keyBits} bits`]);
}

/** Turns Node's "TLSv1" and "TLSv1.3" into "TLS 1.0" and "TLS 1.3". */
export function formatTlsVersion(tlsVersion) {
  return tlsVersion === 'TLSv1' ? 'TLS 1.0' : tlsVersion.replace('v', ' ');
}

/** Joins the parts that are present with middle dots. */
export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the sentences that are present. */
export function joinSentences(sentences) {
  return sentences.filter(Boolean).join(' ');
}
