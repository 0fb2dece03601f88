import {
  formatCount,
  formatEndpoint,
  formatUtcDate,
  formatUtcDateTime,
  getAlertType,
} from '@certleaf/domain';

import {
  formatEventLine,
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
{{#groups}}
<div style="margin-top:16px;border:1px solid #e2e8f0;border-radius:10px;overflow:hidden">
<h2 style="margin:0;padding:10px 16px;background:{{fillColor}};color:{{textColor}};font-size:15px">{{heading}}</h2>
<div style="padding:12px 16px;line-height:1.7">
{{#rows}}
<div><b>{{endpoint}}</b>{{#label}} · {{.}}{{/label}}</div>
{{/rows}}
</div>
{{#hint}}<div style="padding:12px 16px;border-top:1px solid #e2e8f0;background:#f8fafc;font-size:14px;color:#475569"><b style="color:#0f172a">What to do:</b> {{.}}</div>{{/hint}}
</div>
{{/groups}}`;

const TEST_TEMPLATE = '<p style="margin:0;color:#475569">{{text}}</p>';

function formatHeading({ type, summary, daysLeft, expiresAt }) {
  return type === 'expiryReminder' && daysLeft > 0
    ? `${summary}, on ${formatUtcDate(expiresAt)}`
    : summary;
}

/** Groups the endpoints that share a problem, as those of one wildcard do. */
function groupEvents(events) {
  const groupByKey = new Map();
  for (const event of events) {
    const { hint, label } = event;
    const heading = formatHeading(event);
    const key = JSON.stringify([heading, hint]);
    if (!groupByKey.has(key)) {
      groupByKey.set(key, {
        ...COLORS_BY_SEVERITY[getAlertType(event).severity],
        heading,
        hint,
        rows: [],
      });
    }
    groupByKey.get(key).rows.push({
      endpoint: formatEndpoint(event),
      label: label && toSingleLine(label),
    });
  }
  return [...groupByKey.values()];
}

function formatTextEntry(event) {
  return event.hint
    ? `${formatEventLine(event)}\nWhat to do: ${toSingleLine(event.hint)}`
    : formatEventLine(event);
}

function formatTextPart(paragraphs, unsubscribeUrl) {
  return [...paragraphs, `Unsubscribe: ${unsubscribeUrl}`].join('\n\n');
}

/** Names the most urgent event, which is the first, and counts the rest. */
function formatSubject([{ host, label, summary }, ...otherEvents]) {
  const line = formatEventLine({ message: `${host}: ${summary}`, label });
  const suffix = otherEvents.length > 0 ? ` (+${otherEvents.length} more)` : '';
  // A mail client would decode "=?…?=" in a label as an RFC 2047 word.
  return `Certleaf: ${line.replaceAll('=?', '= ?')}${suffix}`;
}

export function buildAlertMail({ events, createdAt }, unsubscribeUrl) {
  const title = formatCount(events.length, 'certificate alert');
  const time = formatUtcDateTime(createdAt);

  return {
    subject: formatSubject(events),
    text: formatTextPart(
      [`${title}, ${time}`, ...events.map(formatTextEntry)],
      unsubscribeUrl,
    ),
    html: renderLayout(ALERT_TEMPLATE, {
      title,
      time,
      groups: groupEvents(events),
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
