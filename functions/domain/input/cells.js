import Papa from 'papaparse';

/** The delimiter of a table whose columns are aligned with spaces. */
export const COLUMN_GAP = '  ';

const DELIMITERS = ['\t', '|', ';', ',', '；', '，', '、', COLUMN_GAP];
const SINGLE_QUOTED_PATTERN = /^['‘“](.*)['’”]$/;
const SPACE_BEFORE_QUOTE_PATTERN = /(^|[\t,;|]) +"(?!")/g;

/** Returns the delimiters that occur in text, in order of precedence. */
export function findDelimiters(text) {
  return DELIMITERS.filter(delimiter => text.includes(delimiter));
}

/** Splits a record into trimmed cells, without their quotes. */
export function splitCells(text, delimiter) {
  if (delimiter === COLUMN_GAP) {
    return text.trim().split(/ {2,}/);
  }
  if (text.includes('"')) {
    const { data, errors } = Papa.parse(
      text.replace(SPACE_BEFORE_QUOTE_PATTERN, '$1"').trimEnd(),
      { delimiter, newline: '\n' },
    );
    if (errors.length === 0) {
      return data[0].map(cell => cell.trim());
    }
  }
  return text
    .split(delimiter)
    .map(cell => cell.trim().replace(SINGLE_QUOTED_PATTERN, '$1'));
}
