import { formatEndpoint, formatUtcDateTime } from '@certleaf/domain';
import moment from 'moment';
import Mustache from 'mustache';

import { formatFileName } from '../export/fileName.js';
import { REPORT_STYLES } from './reportStyles.js';
import {
  formatWrappableText,
  ZERO_WIDTH_SPACE,
} from '../certificates/endpointLayout.js';

const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{documentTitle}}</title>
  <style>{{{styles}}}</style>
</head>
<body>
  <header>
    <svg width="22" height="22" viewBox="0 0 24 24" aria-hidden="true">
      <path d="M12 2A10 10 0 1 1 2 12" fill="none" stroke="#059669" stroke-width="2.4" stroke-linecap="round"/>
      <path d="M7.5 16.5C7 10.5 10.5 7.5 16.5 7.5c0 6-3 9.5-9 9z" fill="#059669"/>
    </svg>
    <strong>{{documentTitle}}</strong>
    <span class="muted">Created {{createdAt}}</span>
  </header>
  <main>
    <h1>{{headline}}</h1>
    {{#label}}<p class="subtitle">{{label}}</p>{{/label}}
    <p class="subtitle muted">{{subtitle}}</p>
    <div class="tiles">
      {{#tiles}}
      <div class="tile {{tone}}">{{caption}}<strong>{{value}}</strong></div>
      {{/tiles}}
    </div>
    <p class="method muted">
      Checked with a TLS handshake from the public internet. Revocation is
      checked where the issuer answers. Dates and times are UTC.
    </p>
{{> body}}
  </main>
</body>
</html>`;

// The characters on one line of the table's Endpoint column.
const ENDPOINT_LINE_LENGTH = 40;

/** Returns formatEndpoint(endpoint), which wraps at its dots and not in its port. */
export function formatReportEndpoint(endpoint) {
  return formatWrappableText(formatEndpoint(endpoint), ENDPOINT_LINE_LENGTH);
}

/** Unlike a zero-width space, <wbr> is not copied or searched with the text. */
function escapeValue(value) {
  return Mustache.escape(value).replaceAll(ZERO_WIDTH_SPACE, '<wbr>');
}

/** Returns a whole HTML document. Mustache escapes every value of view. */
export function renderReport(bodyTemplate, view, nowMs) {
  return Mustache.render(
    LAYOUT_TEMPLATE,
    { ...view, styles: REPORT_STYLES, createdAt: formatUtcDateTime(nowMs) },
    { body: bodyTemplate },
    { escape: escapeValue },
  );
}

export function getReportFileName(subject, nowMs) {
  return formatFileName(subject, moment.utc(nowMs), 'pdf');
}

/** Gives the first item the heading, so that the two print on one page. */
export function addHeading(heading, items) {
  return items.map((item, index) => ({
    ...item,
    heading: index === 0 ? heading : null,
  }));
}
