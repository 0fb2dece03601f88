import { removeFormatCharacters } from './endpoint.js';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const NON_ASCII_SPACE_PATTERN = /[\u00a0\u2000-\u200a\u202f\u3000]/g;
const SLACK_LINK_PATTERN = /<(https?:[^\s<>|]+)\|[^<>\n]*>/g;
const OPEN_CELL_PATTERN = /(^|[\t,;]) ?"[^"]*$/;
const CLOSED_CELL_PATTERN = /^[^"]*" *([\t,;]|$)/;

// "#" starts no comment in "#1" or as the title of a row number column.
const COMMENT_PATTERN = /^\s*"?(#(?!\d|"? *[\t,;|])|\/\/\s)/;
const DIRECTIVE_PATTERN = /^\s*("?sep=|```)/i;
const CONTENT_PATTERN = /[^\s"'|,;:=+*_[\]{}-]/;

function removeEscapedQuotes(line) {
  return line.replaceAll('""', '');
}

function hasUnpairedQuote(line) {
  return line.split('"').length % 2 === 0;
}

/** Returns the index of the last line of the record at startIndex. */
function findRecordEnd(lines, startIndex) {
  const firstLine = lines[startIndex];
  if (
    !hasUnpairedQuote(firstLine) ||
    !OPEN_CELL_PATTERN.test(removeEscapedQuotes(firstLine))
  ) {
    return startIndex;
  }
  let endIndex = startIndex + 1;
  while (endIndex < lines.length && !hasUnpairedQuote(lines[endIndex])) {
    endIndex += 1;
  }
  // A stray quote must not consume the lines that follow it.
  const lastLine = removeEscapedQuotes(lines[endIndex] ?? '');
  return CLOSED_CELL_PATTERN.test(lastLine) ? endIndex : startIndex;
}

/**
 * Splits text into [{lineNumber, text}], omitting comments, "sep=" lines, code
 * fences and lines of punctuation. A record is one line, or several lines when
 * a quoted cell contains line breaks.
 */
export function splitRecords(text) {
  const lines = removeFormatCharacters(text)
    .replace(NON_ASCII_SPACE_PATTERN, ' ')
    .replace(SLACK_LINK_PATTERN, '$1')
    .split(LINE_BREAK_PATTERN);
  const records = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index];
    if (line && !COMMENT_PATTERN.test(line) && !DIRECTIVE_PATTERN.test(line)) {
      const endIndex = findRecordEnd(lines, index);
      const recordText = lines.slice(index, endIndex + 1).join(' ');
      records.push({ lineNumber: index + 1, text: recordText });
      index = endIndex;
    }
  }
  return records.filter(record => CONTENT_PATTERN.test(record.text));
}
