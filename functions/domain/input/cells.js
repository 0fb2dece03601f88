import Papa from 'papaparse';

import { isEndpointLike, splitOutsideUrls, splitTokens } from './tokens.js';

const COLUMN_GAP = '  ';
const DELIMITERS = ['\t', '|', ';', ',', '；', '，', '、', COLUMN_GAP];
const URL_DELIMITERS = [',', ';'];
// Includes mistyped ports, which would otherwise be read as labels.
const NUMBER_PATTERN = /^[-+:']?\p{Nd}+([.,a-z]\d+)?(\/tcp)?$/iu;
const QUOTED_CELL_PATTERN = /^ ?['‘“](.*)['’”] ?$/;
const SPACE_BEFORE_QUOTE_PATTERN = /(^|[\t,;|]) +"(?!")/g;

/**
 * Matches text that a spreadsheet would evaluate as a formula. The CSV export
 * prefixes it with an apostrophe, and the import removes that prefix.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** Returns the delimiters that occur in text, in order of precedence. */
export function findDelimiters(text) {
  return DELIMITERS.filter(delimiter => text.includes(delimiter));
}

/** Splits a record into untrimmed cells; columnCount comes from its header. */
export function splitCells(text, delimiter, columnCount = 0) {
  if (delimiter === COLUMN_GAP) {
    return text.trim().split(/ {2,}/);
  }
  if (text.includes('"')) {
    const { data, errors } = Papa.parse(
      text.replace(SPACE_BEFORE_QUOTE_PATTERN, '$1"').trimEnd(),
      { delimiter, newline: '\n' },
    );
    if (errors.length === 0) {
      return data[0];
    }
  }
  return URL_DELIMITERS.includes(delimiter)
    ? splitOutsideUrls(text, delimiter, columnCount)
    : text.split(delimiter);
}

function getCellType(text, tokens) {
  if (text === '') {
    return 'empty';
  }
  if (NUMBER_PATTERN.test(text)) {
    return 'number';
  }
  return tokens.length > 0 && tokens.every(isEndpointLike) ? 'host' : 'text';
}

/** Returns {text, tokens, type}; type is empty, number, host or text. */
export function parseCell(cellText) {
  const text = cellText.replace(QUOTED_CELL_PATTERN, '$1');
  const tokens = text === '' ? [] : splitTokens(text);
  return { text, tokens, type: getCellType(text.trim(), tokens) };
}

export function isValueCell({ type }) {
  return type === 'host' || type === 'number';
}
