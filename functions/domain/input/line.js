import { findDelimiters, parseCell, splitCells } from './cells.js';
import { findCandidates } from './prose.js';
import { getLinkTitle, isEndpointLike, splitTokens } from './tokens.js';

const LIST_MARKER_PATTERN =
  /^\s*(?:(?:[-*+–—]\s|[>•·▪◦‣●]|\d+\.\s|\(?\d+[)、]|\[[ x]\])\s*){1,3}/i;
const TRAILING_COMMENT_PATTERN = /\s(#|\/\/)\s[^"#]*$/;
// "Shop: a.example.org", "a.example.org - Shop", "a.example.org (Shop)"
const ANNOTATION_PATTERN = /: |：(?![\d/])| (?:[-–—=→]|->) | \(|\)$| {2}/;
const SPACED_ROW_PATTERN = /^(\S+) +(\d+) +(\S.*)$/;
const BARE_WORD_PATTERN = /^[a-z][a-z\d-]*$/;
const PORT_PHRASE_PATTERN = /\bports?\W{1,3}\d/i;

function countValueCells(cells) {
  return cells.filter(cell => cell.type === 'host' || cell.type === 'number')
    .length;
}

/** Splits text in the way that isolates the most hosts and ports. */
function splitLine(text) {
  const delimiters = text.includes('\t') ? ['\t'] : findDelimiters(text);
  const splits = delimiters.map(delimiter => splitCells(text, delimiter));
  if (!/\t|\]\(/.test(text)) {
    splits.push(
      SPACED_ROW_PATTERN.exec(text)?.slice(1) ?? text.split(ANNOTATION_PATTERN),
    );
  }
  return [...splits, [text]]
    .map(cells => cells.map(parseCell))
    .reduce((best, cells) =>
      countValueCells(cells) > countValueCells(best) ? cells : best,
    );
}

/** Returns whether cell names a host; capitals mark a name: "Booking.com". */
function mentionsHost({ type, tokens }) {
  return (
    type === 'text' &&
    tokens.some(
      token => isEndpointLike(token) && !/^[A-Z]\w*\.\w+$/.test(token),
    )
  );
}

function isProse(text, cells, hostIndex) {
  if (hostIndex === -1) {
    return true;
  }
  const isSpreadsheetRow =
    /[\t|]/.test(text) ||
    (cells[hostIndex + 1]?.type === 'number' && /[,;，；]/.test(text));
  return (
    !isSpreadsheetRow &&
    (cells.some(mentionsHost) || PORT_PHRASE_PATTERN.test(text))
  );
}

/** Returns the index of the port in "host, port" or "host, label, port". */
function findPortIndex(cells, hostIndex) {
  const [first, second] = cells.slice(hostIndex + 1, hostIndex + 3);
  if (first?.type === 'number') {
    return hostIndex + 1;
  }
  return first?.type !== 'host' && second?.type === 'number'
    ? hostIndex + 2
    : null;
}

/** Returns the text cell at index, continued over commas: "Acme, Inc.". */
function readLabel(cells, index, text) {
  const next = cells[index + 1];
  const continued = `${cells[index].text},${next?.text}`;
  return next?.type === 'text' &&
    /^ /.test(next.text) &&
    text.includes(continued)
    ? continued
    : cells[index].text;
}

function readHostCell(cells, index, labelText) {
  const { text, tokens } = cells[index];
  return tokens.map(input => ({
    input,
    portText: cells[findPortIndex(cells, index)]?.text,
    labelText: labelText ?? (tokens.length === 1 ? getLinkTitle(text) : null),
  }));
}

/** Reads a row with one host cell; cells after its label are extra columns. */
function readSingleHostRow({ text, lineNumber }, cells, hostIndex) {
  const portIndex = findPortIndex(cells, hostIndex);
  const hasLabelAfterPort =
    portIndex === hostIndex + 1 && cells[portIndex + 1]?.text.trim();
  const labelIndex = hasLabelAfterPort
    ? portIndex + 1
    : cells.findIndex(cell => cell.type === 'text' && cell.tokens.length > 0);
  const labelText = cells[labelIndex] && readLabel(cells, labelIndex, text);

  // A number before the host is a row number only if it can count the rows.
  const isPortAmbiguous =
    portIndex === null &&
    !/:\d/.test(cells[hostIndex].text) &&
    cells.slice(0, hostIndex).some(cell => Number(cell.text) > lineNumber);
  return isPortAmbiguous
    ? [{ input: text, error: 'ambiguousPort' }]
    : readHostCell(cells, hostIndex, labelText);
}

/** Reads a row with several host cells, each with the label that follows it. */
function readMultipleHostRow(cells) {
  const isBareWord = cell => BARE_WORD_PATTERN.test(cell.text.trim());
  const isLabel = cell => cell?.type === 'text' && !isBareWord(cell);
  return cells.flatMap((cell, index) => {
    if (cell.type !== 'host') {
      return isBareWord(cell) ? [{ input: cell.text.trim() }] : [];
    }
    const next = cells[index + (cells[index + 1]?.type === 'number' ? 2 : 1)];
    const labelCell = isLabel(cells[0]) ? cells[index - 1] : next;
    return readHostCell(
      cells,
      index,
      isLabel(labelCell) ? labelCell.text : null,
    );
  });
}

/** In "host, port, label" the label and extra columns may resemble hosts. */
function hasMultipleHosts(cells, hostIndex) {
  const types = cells.slice(hostIndex + 1).map(cell => cell.type);
  if (types[0] !== 'number') {
    return types.includes('host');
  }
  return (
    (types[1] === 'host' && types[2] === 'host') ||
    types.some(
      (type, index) => type === 'host' && types[index + 1] === 'number',
    )
  );
}

/**
 * Returns the candidates {input, portText?, labelText?, error?} of a record
 * that no header describes; none if it names no host.
 */
export function readLine(record) {
  const text = record.text
    .replace(LIST_MARKER_PATTERN, '')
    .replace(TRAILING_COMMENT_PATTERN, '')
    .trim();
  const cells = splitLine(text);
  const hostIndex = cells.findIndex(cell => cell.type === 'host');
  if (isProse(text, cells, hostIndex)) {
    return findCandidates(splitTokens(text));
  }
  return hasMultipleHosts(cells, hostIndex)
    ? readMultipleHostRow(cells)
    : readSingleHostRow({ ...record, text }, cells, hostIndex);
}
