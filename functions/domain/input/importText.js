import { LIMITS } from '../limits.js';
import { isKnownTitle } from './columns.js';
import { parseConnectHost } from './connectHost.js';
import {
  completeEndpoint,
  DEFAULT_PORT,
  isDotlessName,
  splitEndpoint,
} from './endpoint.js';
import { containsHost } from './hostTokens.js';
import { parseLabel } from './label.js';
import { readLine } from './line.js';
import { splitRecords } from './records.js';
import { parseHeader, readTableRow } from './table.js';

const SAMPLE_ROW_COUNT = 20;
// Text with this many lines, or words on one line, is rejected unread.
const MAX_PART_COUNT = 4 * LIMITS.maxImportEntryCount;
// A table rule, a bracket, a code fence, Excel's "sep=" or a YAML or JSON key.
const MARKUP_PATTERN = /^[^\p{L}\p{N}?]*$|^\s*(```|"?sep=)|: ?[[{]?\s*$/u;
const CAPITALIZED_PATTERN = /^\P{L}*[\p{Lu}\p{Lo}][^@]*$/u;
// A line such as "port: 993", whose host is on another line.
const PORT_LINE_PATTERN = /^\W*ports?[\s":]+(?!443\b)(\d|$)/i;

/** Returns whether text exceeds LIMITS.maxImportByteCount as UTF-8. */
export function isImportTooLarge(text) {
  return (
    text.length > LIMITS.maxImportByteCount ||
    new TextEncoder().encode(text).length > LIMITS.maxImportByteCount
  );
}

function hasTooManyWords({ text }) {
  return (
    text.length >= MAX_PART_COUNT &&
    text.split(/[\s,;|<(，；、]/, MAX_PART_COUNT).length === MAX_PART_COUNT
  );
}

/** Lowercase words, such as "examplecom", are a mistyped host and no title. */
function isHeading(text, isAboveFirstHost) {
  const isTitle =
    isAboveFirstHost &&
    (CAPITALIZED_PATTERN.test(text) || isKnownTitle(text.split(' ', 1)[0]));
  return (isTitle || MARKUP_PATTERN.test(text)) && !containsHost(text);
}

function getTagFields(tags = []) {
  if (tags.length > LIMITS.maxTagCount) {
    return {
      tags: tags.slice(0, LIMITS.maxTagCount),
      omittedTags: tags.slice(LIMITS.maxTagCount),
    };
  }
  return tags.length > 0 ? { tags } : {};
}

/** Validates a candidate: the cells of one entry, of which input is the host's. */
function parseCandidate(candidate) {
  const { input, portText, labelText, unreadPortText, error } = candidate;
  const parts = error ? { error } : splitEndpoint(input);
  const applyPortCell = cell =>
    completeEndpoint({ ...parts, portText: parts.portText || cell });
  const { host, port, error: endpointError } = applyPortCell(portText);
  if (endpointError || (isDotlessName(host) && port === DEFAULT_PORT)) {
    return { input, error: endpointError ?? 'invalidHost' };
  }
  const { connectHostText } = candidate;
  const target = connectHostText
    ? parseConnectHost(connectHostText, { host, port })
    : {};
  if (target.error) {
    return { input: connectHostText, ...target };
  }
  const entry = {
    input,
    host,
    port,
    ...target,
    label: parseLabel(labelText),
    ...getTagFields(candidate.tags),
  };
  const unreadPort = unreadPortText && applyPortCell(unreadPortText).port;
  return unreadPort && unreadPort !== port ? { ...entry, unreadPort } : entry;
}

/** Returns the entries of records, or null once they exceed the limit. */
function readRecords(records) {
  const texts = records.map(record => record.text);
  const firstHostIndex = texts.findIndex(containsHost);
  const hasPortLine = texts.some(
    text => PORT_LINE_PATTERN.test(text) && !containsHost(text),
  );
  const entries = [];
  let candidateCount = 0;
  let table = null;

  for (const [index, record] of records.entries()) {
    const { lineNumber, text, isContinuation } = record;
    const skipLine = error =>
      entries.push({ lineNumber, input: text.trim(), error, isSkipped: true });
    if (isContinuation) {
      skipLine('continuedCell');
      continue;
    }
    const sampleTexts = texts.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
    const newTable = parseHeader(text, sampleTexts, table);
    if (newTable || isHeading(text, index < firstHostIndex && !table)) {
      table = newTable ?? table;
      skipLine('heading');
      continue;
    }
    const candidates =
      (table && readTableRow(text, table)) ?? readLine(text, hasPortLine);
    candidateCount += candidates.length;
    if (candidateCount > LIMITS.maxImportEntryCount) {
      return null;
    }
    for (const candidate of candidates) {
      entries.push({ lineNumber, ...parseCandidate(candidate) });
    }
  }
  return entries;
}

/**
 * Reads pasted lists and tables. Every line that is not blank or a comment
 * yields at least one entry: {lineNumber, input, host, port, connectHost?, label,
 * tags?} or {lineNumber, input, error, field?}. isSkipped marks an error that is
 * no fault, as of a header. unreadPort is a likely port in a cell that is not read
 * as one, and omittedTags are those beyond LIMITS.maxTagCount. Text over a limit
 * yields only an entry with the error tooLarge or tooManyEntries.
 */
export function parseImportText(text) {
  if (isImportTooLarge(text)) {
    return [{ lineNumber: 1, input: '', error: 'tooLarge' }];
  }
  const records = splitRecords(text, MAX_PART_COUNT);
  const isReadable =
    records.length < MAX_PART_COUNT && !records.some(hasTooManyWords);
  const entries = isReadable ? readRecords(records) : null;
  return entries ?? [{ lineNumber: 1, input: '', error: 'tooManyEntries' }];
}
