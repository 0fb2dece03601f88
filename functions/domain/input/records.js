import { removeFormatCharacters } from './endpoint.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const NON_ASCII_SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const OPEN_CELL_PATTERN = /(^|[\t,;]) ?"[^"]*$/;
const CLOSED_CELL_PATTERN = /^[^"]*" *([\t,;]|$)/;
// A spreadsheet saves an empty row as its delimiters.
const BLANK_LINE_PATTERN = /^[\s",;]*$/;
// "#" starts no comment in "#1" or as the title of a row number column.
const COMMENT_PATTERN = /^\s*(#(?!\d| *[\t,;|])|\/\/(\s|$))/;

function hasUnpairedQuote(line) {
  return line.split('"').length % 2 === 0;
}

/** Returns the index of the last line of the record at startIndex. */
function findRecordEnd(lines, startIndex) {
  const isMatch = (pattern, line = '') =>
    hasUnpairedQuote(line) && pattern.test(line.replaceAll('""', ''));
  if (!isMatch(OPEN_CELL_PATTERN, lines[startIndex])) {
    return startIndex;
  }
  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !hasUnpairedQuote(lines[endIndex])) {
    endIndex += 1;
  }
  // A stray quote must not consume the lines that follow it.
  return isMatch(CLOSED_CELL_PATTERN, lines[endIndex]) ? endIndex : startIndex;
}

/**
 * Returns {lineNumber, text, isContinuation} for each of the first maxCount
 * lines that are neither blank nor a comment. If a quoted cell contains line
 * breaks, its first line has the whole text and the others are continuations.
 */
export function splitRecords(text, maxCount) {
  const lines = removeFormatCharacters(text)
    .replace(NON_ASCII_SPACE_PATTERN, ' ')
    .split(LINE_BREAK_PATTERN);
  const records = [];
  let endIndex = -1;
  for (const [index, line] of lines.entries()) {
    if (records.length === maxCount) {
      break;
    }
    if (line && !BLANK_LINE_PATTERN.test(line) && !COMMENT_PATTERN.test(line)) {
      const isContinuation = index <= endIndex;
      endIndex = isContinuation ? endIndex : findRecordEnd(lines, index);
      const parts = isContinuation ? [line] : lines.slice(index, endIndex + 1);
      records.push({
        lineNumber: index + 1,
        text: parts.join(' '),
        isContinuation,
      });
    }
  }
  return records;
}
