import { findDelimiters, isValueCell, parseCell, splitCells } from './cells.js';
import { isEmailAddress } from './endpoint.js';
import { isHostList, readProse } from './prose.js';
import { readRow } from './row.js';
import { isEndpointLike } from './tokens.js';

const LIST_MARKER_PATTERN =
  /^(?:(?:[-*+–—]\s|[>•·▪◦‣●]|\d+\.\s|\(?\d+[)、]|\[[ x]\])\s*){1,3}/i;
const COMMENT_START_PATTERN = /\s(?:#|\/\/)\s(?!\d)/;
// "Shop: a.example.org", "a.example.org - Shop", "a.example.org (Shop)"
const ANNOTATION_PATTERN = /: |：(?![\d/])| (?:[-–—=→]|->) | \(|\)$| {2}/;
// "a.example.org 8443 shop", "a.example.org Shop", "1 a.example.org"
const SPACED_ROW_PATTERN =
  /^(\S+) +(\d+) +(\S.*)$|^(\S+) (\p{Lu}.*)$|^(\d+) (\S+)$/u;
// "Booking.com", "ASP.NET"
const PROPER_NAME_PATTERN = /^[A-Z]\w*\.\w+$/;
const CELL_SYNTAX_PATTERN = /[\t|]|[,;]"[^"]*"([,;]|$)/;
const PORT_PHRASE_PATTERN = /\bports?\W{1,3}\d/i;

function countValueCells(cells) {
  return cells.filter(isValueCell).length;
}

/** Returns the ways to split text whose cells have no delimiter. */
function splitAnnotations(text) {
  if (text.includes('](')) {
    return [[text]];
  }
  const spacedCells = SPACED_ROW_PATTERN.exec(text)?.slice(1).filter(Boolean);
  return [text.split(ANNOTATION_PATTERN), spacedCells ?? []];
}

/** Splits text at tabs, or else so as to isolate the most hosts and ports. */
function splitLine(text) {
  if (text.includes('\t')) {
    return splitCells(text, '\t').map(parseCell);
  }
  return [
    ...findDelimiters(text).map(delimiter => splitCells(text, delimiter)),
    ...splitAnnotations(text),
  ]
    .map(cells => cells.map(parseCell))
    .reduce((best, cells) =>
      countValueCells(cells) > countValueCells(best) ? cells : best,
    );
}

function mentionsHost({ type, text, tokens }) {
  return (
    type === 'text' &&
    (tokens.some(
      token => isEndpointLike(token) && !PROPER_NAME_PATTERN.test(token),
    ) ||
      isHostList(text))
  );
}

function isRow(text, cells) {
  const hostIndex = cells.findIndex(cell => cell.type === 'host');
  if (hostIndex === -1) {
    return false;
  }
  const isFromSpreadsheet =
    CELL_SYNTAX_PATTERN.test(text) ||
    (cells[hostIndex + 1]?.type === 'number' && /[,;，；]/.test(text));
  return (
    isFromSpreadsheet ||
    !(cells.some(mentionsHost) || PORT_PHRASE_PATTERN.test(text))
  );
}

function removeMarkup(line) {
  const text = line.includes('"')
    ? line
    : line.split(COMMENT_START_PATTERN, 1)[0];
  return text.trim().replace(LIST_MARKER_PATTERN, '');
}

/** Returns whether line is a sentence or heading, not a row or a host list. */
export function isTitle(line) {
  const text = removeMarkup(line);
  return (
    !isHostList(text) &&
    splitLine(text).every(
      cell => cell.type !== 'host' || isEmailAddress(cell.tokens[0]),
    )
  );
}

/**
 * Returns the candidates {input, portText?, labelText?, error?} of a record
 * that no header describes; none if it names no host.
 */
export function readLine(record) {
  const text = removeMarkup(record.text);
  const cells = splitLine(text);
  return isRow(text, cells)
    ? readRow({ ...record, text }, cells)
    : readProse(text);
}
