import {
  formatEndpoint,
  formatItemHosts,
  formatUtcDateTime,
  getAlertType,
  summarizeItems,
} from '@certleaf/domain';

import {
  formatItemLine,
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

/** Consecutive items with the same hint share it, below the last of them. */
function formatEntry(item, nextItem) {
  const { event, hint, isMerged } = item;
  const icon = ICON_BY_SEVERITY[getAlertType(event).severity];

  return [
    `${icon} ${formatItemLine(item)}`,
    isMerged && formatItemHosts(item, formatEndpoint),
    hint && hint !== nextItem?.hint && `→ ${toSingleLine(hint)}`,
  ]
    .filter(Boolean)
    .join('\n');
}

function formatAlertText({ items, createdAt }, listedCount) {
  const listedItems = items.slice(0, listedCount);
  const omittedCount = items.length - listedCount;

  return [
    `Certleaf: ${toSingleLine(summarizeItems(items))}`,
    ...listedItems.map((item, index) =>
      formatEntry(item, listedItems[index + 1]),
    ),
    ...(omittedCount > 0 ? [`…and ${omittedCount} more in the app.`] : []),
    formatUtcDateTime(createdAt),
  ].join('\n');
}

/**
 * Returns the escaped text of message, with as many of its items as fit in
 * maxSize, which is in the unit of getSize.
 */
export function formatChatText(message, { maxSize, getSize, escapeText }) {
  if (message.isTest) {
    return `${TEST_TITLE}\n${TEST_TEXT}`;
  }

  let text = escapeText(formatAlertText(message, 0));
  for (let count = 1; count <= message.items.length; count += 1) {
    const longerText = escapeText(formatAlertText(message, count));
    if (getSize(longerText) > maxSize) {
      break;
    }
    text = longerText;
  }
  return text;
}
