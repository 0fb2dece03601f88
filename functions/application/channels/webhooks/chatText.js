import {
  formatUtcDateTime,
  getAlertType,
  summarizeEvents,
} from '@certleaf/domain';

import {
  formatEventLine,
  TEST_TEXT,
  TEST_TITLE,
  toSingleLine,
} from '../eventText.js';

const ICON_BY_SEVERITY = { danger: '🔴', warning: '🟠', ok: '🟢' };

export function getJsonByteCount(text) {
  return Buffer.byteLength(JSON.stringify(text));
}

/**
 * Chat services parse <tags> or [label](url) in plain text, and most define no
 * escape sequence. Full-width characters are not parsed.
 */
export function replaceMarkupCharacters(text) {
  return text
    .replaceAll('<', '＜')
    .replaceAll('>', '＞')
    .replaceAll('](', ']（');
}

/** Consecutive events with the same hint share it, below the last of them. */
function formatEntry(event, nextEvent) {
  const line = `${ICON_BY_SEVERITY[getAlertType(event).severity]} ${formatEventLine(event)}`;

  return event.hint && event.hint !== nextEvent?.hint
    ? `${line}\n→ ${toSingleLine(event.hint)}`
    : line;
}

function formatAlertText({ events, createdAt }, listedCount) {
  const listedEvents = events.slice(0, listedCount);
  const omittedCount = events.length - listedCount;

  return [
    `Certleaf: ${summarizeEvents(events)}`,
    ...listedEvents.map((event, index) =>
      formatEntry(event, listedEvents[index + 1]),
    ),
    ...(omittedCount > 0 ? [`…and ${omittedCount} more in the app.`] : []),
    formatUtcDateTime(createdAt),
  ].join('\n');
}

/**
 * Returns the escaped text of message, with as many of its events as fit in
 * maxSize, which is in the unit of getSize.
 */
export function formatChatText(message, { maxSize, getSize, escapeText }) {
  if (message.isTest) {
    return `${TEST_TITLE}\n${TEST_TEXT}`;
  }

  let text = escapeText(formatAlertText(message, 0));
  for (let count = 1; count <= message.events.length; count += 1) {
    const longerText = escapeText(formatAlertText(message, count));
    if (getSize(longerText) > maxSize) {
      break;
    }
    text = longerText;
  }
  return text;
}
