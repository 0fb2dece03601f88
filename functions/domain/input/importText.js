import { LIMITS } from '../limits.js';
import { FORMULA_PATTERN } from './cells.js';
import { DEFAULT_PORT, parseEndpoint } from './endpoint.js';
import { isTitle, readLine } from './line.js';
import { splitRecords } from './records.js';
import { isListHeader, parseHeader, readTableRow } from './table.js';
import { isEndpointLike } from './tokens.js';

const SAMPLE_ROW_COUNT = 20;
const MAX_FIELD_COUNT = 4 * LIMITS.maxImportEntryCount;
// Spreadsheets and scanners write port 443 as "'443", "443.0" or "443/tcp".
const PORT_DECORATION_PATTERN = /^[:']|([.,]0{1,2}|\/tcp)$/gi;

/** Returns whether text exceeds LIMITS.maxImportByteCount as UTF-8. */
export function isImportTooLarge(text) {
  return (
    text.length > LIMITS.maxImportByteCount ||
    new TextEncoder().encode(text).length > LIMITS.maxImportByteCount
  );
}

/** Rejects a huge line before the slower tokenizer reads it. */
function hasTooManyFields({ text }) {
  return (
    text.split(/[\s,;|<(，；、]/, MAX_FIELD_COUNT).length === MAX_FIELD_COUNT
  );
}

function createErrorResult(error) {
  return [{ lineNumber: 1, input: '', error }];
}

function parseLabel(labelText) {
  const label = labelText.replaceAll('\t', ' ').trim();
  const isEscaped = label.startsWith("'") && FORMULA_PATTERN.test(label);
  return (isEscaped ? label.slice(1) : label) || null;
}

function parseCandidate({ input, portText, labelText, error }) {
  if (error) {
    return { error };
  }
  const port =
    portText?.normalize('NFKC').trim().replace(PORT_DECORATION_PATTERN, '') ||
    DEFAULT_PORT;
  const isBareWord = !input.includes('.') && !isEndpointLike(input);
  if (isBareWord && Number(port) === DEFAULT_PORT) {
    return { error: 'invalidHost' };
  }
  const endpoint = parseEndpoint(input, port);
  if (endpoint.error) {
    return endpoint;
  }
  const label = parseLabel(labelText ?? '');
  return label?.length > LIMITS.maxLabelLength
    ? { error: 'labelTooLong' }
    : { ...endpoint, label };
}

/**
 * Returns the candidates of all records, stopping once they exceed the limit.
 * A record without a host is an invalid candidate, but a header discards the
 * titles above it.
 */
function readRecords(records) {
  const texts = records.map(record => record.text);
  const candidates = [];
  let table = null;
  let isAtStart = true;
  let titleStartIndex = 0;

  for (const [index, record] of records.entries()) {
    const { lineNumber, text } = record;
    const sampleTexts = texts.slice(index + 1, index + 1 + SAMPLE_ROW_COUNT);
    const header = parseHeader(text, {
      sampleTexts,
      isAtStart: isAtStart && !table,
    });
    if (header || (isAtStart && isListHeader(text, sampleTexts))) {
      table = header;
      candidates.length = titleStartIndex;
      continue;
    }

    const tableRow = table && readTableRow(text, table);
    const lineCandidates = tableRow ?? readLine(record);
    lineCandidates.forEach(candidate =>
      candidates.push({ lineNumber, ...candidate }),
    );
    isAtStart &&= !tableRow && isTitle(text);
    if (lineCandidates.length === 0) {
      candidates.push({ lineNumber, input: text.trim(), error: 'invalidHost' });
    } else if (!isAtStart) {
      titleStartIndex = candidates.length;
    }
    if (candidates.length > LIMITS.maxImportEntryCount) {
      break;
    }
  }
  return candidates;
}

/**
 * Reads pasted lists, tables and prose. Returns one {lineNumber, input, host,
 * port, label} or {lineNumber, input, error} per entry. Text over a limit
 * yields a single entry with the error tooLarge or tooManyEntries.
 */
export function parseImportText(text) {
  if (isImportTooLarge(text)) {
    return createErrorResult('tooLarge');
  }
  const records = splitRecords(text);
  if (records.some(hasTooManyFields)) {
    return createErrorResult('tooManyEntries');
  }
  const candidates = readRecords(records);
  if (candidates.length > LIMITS.maxImportEntryCount) {
    return createErrorResult('tooManyEntries');
  }
  return candidates.map(candidate => ({
    lineNumber: candidate.lineNumber,
    input: candidate.input,
    ...parseCandidate(candidate),
  }));
}
