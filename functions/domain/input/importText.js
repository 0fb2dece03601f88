import { LIMITS } from '../limits.js';
import { FORMULA_PATTERN } from './cells.js';
import { DEFAULT_PORT, parseEndpoint } from './endpoint.js';
import { readLine } from './line.js';
import { splitRecords } from './records.js';
import { isListHeader, parseHeader, readTableRow } from './table.js';
import { isEndpointLike } from './tokens.js';

const SAMPLE_ROW_COUNT = 20;
// Spreadsheets and scanners write port 443 as "'443", "443.0" or "443/tcp".
const PORT_DECORATION_PATTERN = /^[:']|([.,]0{1,2}|\/tcp)$/gi;

/** Returns whether text exceeds LIMITS.maxImportByteCount as UTF-8. */
export function isImportTooLarge(text) {
  return (
    text.length > LIMITS.maxImportByteCount ||
    new TextEncoder().encode(text).length > LIMITS.maxImportByteCount
  );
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
 * A record without a host is a candidate too, unless it is a title above a
 * header.
 */
function readRecords(records) {
  const candidates = [];
  let table = null;
  let titleStartIndex = 0;

  for (const [index, record] of records.entries()) {
    const { lineNumber, text } = record;
    const isAtStart = titleStartIndex === 0;
    const sampleTexts = records
      .slice(index + 1, index + 1 + SAMPLE_ROW_COUNT)
      .map(sample => sample.text);
    const header = parseHeader(text, {
      sampleTexts,
      isAtStart: isAtStart && !table,
    });
    if (header || (isAtStart && isListHeader(text))) {
      table = header;
      candidates.length = titleStartIndex;
      continue;
    }

    const found = (table && readTableRow(text, table)) ?? readLine(record);
    found.forEach(candidate => candidates.push({ lineNumber, ...candidate }));
    if (found.length > 0) {
      titleStartIndex = candidates.length;
    } else {
      candidates.push({ lineNumber, input: text.trim(), error: 'invalidHost' });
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
    return [{ lineNumber: 1, input: '', error: 'tooLarge' }];
  }
  const candidates = readRecords(splitRecords(text));
  if (candidates.length > LIMITS.maxImportEntryCount) {
    const { lineNumber } = candidates[LIMITS.maxImportEntryCount];
    return [{ lineNumber, input: '', error: 'tooManyEntries' }];
  }
  return candidates.map(candidate => ({
    lineNumber: candidate.lineNumber,
    input: candidate.input,
    ...parseCandidate(candidate),
  }));
}
