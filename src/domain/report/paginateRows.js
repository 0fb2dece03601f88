// CSS pixels, for iOS: it lays a page out at 1.25 px a point, Android at 1.33.
// The widths are those of the columns in summaryTemplate.js.
const MAX_TABLE_BODY_HEIGHT = 860;
const LINE_HEIGHT = 16;
const ROW_PADDING = 9;
const ENDPOINT_CHARACTERS_PER_LINE = 33;
const ISSUER_CHARACTERS_PER_LINE = 11;

/**
 * Splits rows into tables that each fit one page, so that every page has the
 * column headers and no row is cut; WebKit does neither by itself.
 */
export function paginateRows(rows) {
  const pages = [];
  let remainingHeight = 0;
  for (const row of rows) {
    const height = estimateRowHeight(row);
    if (height > remainingHeight) {
      pages.push([]);
      remainingHeight = MAX_TABLE_BODY_HEIGHT;
    }
    pages[pages.length - 1].push(row);
    remainingHeight -= height;
  }
  return pages;
}

function estimateRowHeight({ endpoint, note, issuer }) {
  const lineCount = Math.max(
    estimateLineCount(endpoint, ENDPOINT_CHARACTERS_PER_LINE) +
      estimateLineCount(note, ENDPOINT_CHARACTERS_PER_LINE),
    estimateLineCount(issuer, ISSUER_CHARACTERS_PER_LINE),
  );
  return ROW_PADDING + lineCount * LINE_HEIGHT;
}

function estimateLineCount(text, charactersPerLine) {
  // CJK characters are twice as wide as Latin ones.
  const { length } = text.replace(/[\u2e80-\ud7ff]/g, 'xx');
  return Math.ceil(length / charactersPerLine);
}
