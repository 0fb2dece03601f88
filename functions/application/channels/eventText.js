import { formatItemTitle } from '@certleaf/domain';

export const TEST_TITLE = 'Certleaf: test message';
export const TEST_TEXT = 'It works. Certificate alerts will arrive here.';

/** Replaces line breaks, control characters and bidi overrides with a space. */
export function toSingleLine(text) {
  return text.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

export function formatEventLine({ message, label }) {
  return toSingleLine(label ? `${message} (${label})` : message);
}

export function formatItemLine(item) {
  return item.isMerged
    ? toSingleLine(formatItemTitle(item))
    : formatEventLine(item.event);
}
