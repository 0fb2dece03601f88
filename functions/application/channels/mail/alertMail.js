import {
  formatCount,
  formatEndpoint,
  formatItemHostCount,
  formatShortEndpoint,
  formatUtcDateTime,
  getAlertType,
  groupItems,
  listCountedHosts,
} from '@certleaf/domain';

import {
  formatEventLine,
  formatItemLine,
  TEST_TEXT,
  TEST_TITLE,
  toSingleLine,
} from '../eventText.js';
import { renderLayout } from './layout.js';

const COLORS_BY_SEVERITY = {
  danger: { textColor: '#b91c1c', fillColor: '#fee2e2' },
  warning: { textColor: '#b45309', fillColor: '#fef3c7' },
  ok: { textColor: '#047857', fillColor: '#d1fae5' },
};

// A row has little markup because Gmail clips a message after 102 KB.
const ALERT_TEMPLATE = `<p style="margin:0;font-size:13px;color:#475569">{{time}}</p>
{{#cards}}
<div style="margin-top:16px;border:1px solid #e2e8f0;border-radius:10px;overflow:hidden">
<h2 style="margin:0;padding:10px 16px;background:{{fillColor}};color:{{textColor}};font-size:15px">{{heading}}</h2>
<div style="padding:12px 16px;line-height:1.7">
{{#rows}}
<div><b>{{name}}</b>{{#detail}} · {{.}}{{/detail}}</div>
{{#hostLines.length}}<ul style="margin:2px 0 6px;padding-left:20px;font-size:14px;line-height:1.5;color:#475569">{{#hostLines}}<li>{{.}}</li>{{/hostLines}}</ul>{{/hostLines.length}}
{{/rows}}
</div>
{{#hint}}<div style="padding:12px 16px;border-top:1px solid #e2e8f0;background:#f8fafc;font-size:14px;color:#475569"><b style="color:#0f172a">What to do:</b> {{.}}</div>{{/hint}}
</div>
{{/cards}}`;

const TEST_TEMPLATE = '<p style="margin:0;color:#475569">{{text}}</p>';

function formatHeading({ type, summary, daysLeft, expiresAt }) {
  return type === 'expiryReminder' && daysLeft > 0
    ? `${summary}, on ${formatUtcDateTime(expiresAt)}`
    : summary;
}

/** Returns a line per host of a merged item, with its hint if that is not the item's. */
function listHostLines(item) {
  if (!item.isMerged) {
    return [];
  }
  const isRenewal = item.event.type === 'renewed';
  return listCountedHosts(item)
    .map(host => {
      const line = formatEventLine({
        message: formatEndpoint(host),
        label: host.label,
      });
      const ownHint = host.hint !== item.hint && host.hint;
      const note =
        isRenewal && host.isLeft
          ? 'had the old certificate at its last check'
          : ownHint;
      return note ? `${line}: ${toSingleLine(note)}` : line;
    })
    .sort();
}

function createRow(item) {
  const { event, isMerged, name } = item;
  const detail = isMerged ? formatItemHostCount(item) : event.label;
  return {
    name: isMerged ? toSingleLine(name) : formatEndpoint(event),
    detail: detail && toSingleLine(detail),
    hostLines: listHostLines(item),
  };
}

/** Returns one card for the items that share a heading and a hint. */
function createCards(items) {
  const getKey = ({ event, hint }) =>
    JSON.stringify([formatHeading(event), hint]);

  return groupItems(items, getKey).map(cardItems => {
    const [{ event, hint }] = cardItems;
    return {
      ...COLORS_BY_SEVERITY[getAlertType(event).severity],
      heading: formatHeading(event),
      hint,
      rows: cardItems.map(createRow),
    };
  });
}

function formatTextEntry(item) {
  return [
    formatItemLine(item),
    ...listHostLines(item).map(line => `- ${line}`),
    ...(item.hint ? [`What to do: ${toSingleLine(item.hint)}`] : []),
  ].join('\n');
}

function formatTextPart(paragraphs, unsubscribeUrl) {
  return [...paragraphs, `Unsubscribe: ${unsubscribeUrl}`].join('\n\n');
}

/** Names the most urgent item, which is the first, and counts the rest. */
function formatSubject([item, ...otherItems]) {
  const { label, summary } = item.event;
  const name = formatShortEndpoint(item.event);
  const line = item.isMerged
    ? formatItemLine(item)
    : formatEventLine({ message: `${name}: ${summary}`, label });
  const suffix = otherItems.length > 0 ? ` (+${otherItems.length} more)` : '';
  // A mail client would decode "=?…?=" in a label as an RFC 2047 word.
  return `Certleaf: ${line.replaceAll('=?', '= ?')}${suffix}`;
}

export function buildAlertMail({ items, createdAt }, unsubscribeUrl) {
  const title = formatCount(items.length, 'certificate alert');
  const time = formatUtcDateTime(createdAt);

  return {
    subject: formatSubject(items),
    text: formatTextPart(
      [`${title}, ${time}`, ...items.map(formatTextEntry)],
      unsubscribeUrl,
    ),
    html: renderLayout(ALERT_TEMPLATE, {
      title,
      time,
      cards: createCards(items),
      unsubscribeUrl,
    }),
  };
}

export function buildTestMail(unsubscribeUrl) {
  return {
    subject: TEST_TITLE,
    text: formatTextPart([TEST_TEXT], unsubscribeUrl),
    html: renderLayout(TEST_TEMPLATE, {
      title: 'Test message',
      text: TEST_TEXT,
      unsubscribeUrl,
    }),
  };
}
