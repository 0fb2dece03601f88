import { findDelimiters, isValueCell, parseCell, splitCells } from './cells.js';
import { rankColumnTitle } from './columnNames.js';
import { isEmailAddress } from './endpoint.js';
import { readProse } from './prose.js';
import { getLinkTitle, isEndpointLike, splitTokens } from './tokens.js';

function isNamedColumn({ hostRank, portRank, labelRank }) {
  return Number.isFinite(Math.min(hostRank, portRank, labelRank));
}

function containsHost(cell = '') {
  return splitTokens(cell).some(
    token => isEndpointLike(token) && !isEmailAddress(token),
  );
}

/** Returns the columns that share the lowest value of rankKey. */
function getBestColumns(columns, rankKey) {
  const bestRank = columns.reduce(
    (rank, column) => Math.min(rank, column[rankKey]),
    Infinity,
  );
  return columns.filter(column => column[rankKey] === bestRank);
}

function findColumnIndex(columns, rankKey) {
  const [column] = getBestColumns(columns, rankKey);
  return Number.isFinite(column?.[rankKey]) ? column.index : null;
}

function parseHeaderCells(text, delimiter, { sampleTexts, isAtStart }) {
  const titles = splitCells(text, delimiter);
  if (titles.some(title => isValueCell(parseCell(title)))) {
    return null;
  }
  const columns = titles.map((title, index) => ({
    index,
    ...rankColumnTitle(title),
  }));
  // Below other entries, a weak match is more likely a mistyped data row.
  const isHeader = isAtStart
    ? columns.some(isNamedColumn)
    : columns.some(column => column.isHostName);
  if (!isHeader) {
    return null;
  }

  // A title alone is ambiguous: "Host" may name the hosting company.
  const sampleRows = sampleTexts.map(sampleText =>
    splitCells(sampleText, delimiter, titles.length),
  );
  const populatedColumns = columns.filter(({ index }) =>
    sampleRows.some(cells => containsHost(cells[index])),
  );
  const hostColumns = getBestColumns(
    populatedColumns.length > 0 || !isAtStart || containsHost(text)
      ? populatedColumns
      : columns.filter(column => column.isHostName),
    'hostRank',
  );
  if (hostColumns.length === 0 || !(isAtStart || hostColumns[0].isHostName)) {
    return null;
  }

  const hostIndexes = new Set(hostColumns.map(column => column.index));
  const otherColumns = columns.filter(({ index }) => !hostIndexes.has(index));
  return {
    delimiter,
    columnCount: titles.length,
    hostIndexes,
    subdomainIndex: hostColumns[0].isDomainName
      ? findColumnIndex(otherColumns, 'subdomainRank')
      : null,
    portIndex: findColumnIndex(otherColumns, 'portRank'),
    labelIndex: findColumnIndex(otherColumns, 'labelRank'),
  };
}

/**
 * Returns the table layout that text declares as a header row, or null.
 * context.sampleTexts are the records that follow; context.isAtStart is
 * whether no host precedes text.
 */
export function parseHeader(text, context) {
  return (
    findDelimiters(text)
      .map(delimiter => parseHeaderCells(text, delimiter, context))
      .find(Boolean) ?? null
  );
}

/** Returns whether text is an undelimited header: "Domains", "HOST  PORT". */
export function isListHeader(text, sampleTexts) {
  return (
    sampleTexts.some(containsHost) &&
    !containsHost(text) &&
    !/\d/.test(text) &&
    (rankColumnTitle(text).isHostName ||
      text.trim().split(/\s+/).map(rankColumnTitle).every(isNamedColumn))
  );
}

/** Joins "www" in a subdomain column to its domain; "@" is the domain itself. */
function readHostText(cells, { hostIndexes, subdomainIndex }) {
  const hostText = cells
    .filter((_, index) => hostIndexes.has(index))
    .join(' ')
    .trim();
  const subdomain = cells[subdomainIndex]?.trim();
  return hostText && subdomain && subdomain !== '@'
    ? `${subdomain}.${hostText}`
    : hostText;
}

/** Returns the candidates of a data row, or null if text is not a row. */
export function readTableRow(text, table) {
  const { delimiter, columnCount, portIndex, labelIndex } = table;
  const cells = splitCells(text, delimiter, columnCount);
  if (cells.length === 1) {
    return null;
  }

  const hostText = readHostText(cells, table);
  // Surplus cells after a final label column are its unquoted delimiters.
  const labelText =
    labelIndex === columnCount - 1
      ? cells.slice(labelIndex).filter(Boolean).join(delimiter)
      : cells[labelIndex];
  const candidates = readProse(hostText);
  if (candidates.length === 0) {
    candidates.push(
      hostText ? { input: hostText } : { input: text.trim(), error: 'empty' },
    );
  }
  const linkTitle = getLinkTitle(hostText);
  return candidates.map(candidate => ({
    ...candidate,
    portText: candidate.portText ?? cells[portIndex],
    labelText: labelText?.trim() || linkTitle,
  }));
}
