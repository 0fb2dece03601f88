import { COLUMN_GAP, findDelimiters, splitCells } from './cells.js';
import { findColumnIndexes, findColumns, isKnownTitle } from './columns.js';
import { containsHost } from './hostTokens.js';
import { readLine } from './line.js';
import { findWellKnownPort, isWellKnownPort } from './services.js';
import { parseTagCells } from './tagCells.js';

// Spreadsheets and scanners write port 443 as "'443", "443.0" or "443/tcp".
const PORT_DECORATION_PATTERN = /^[:']|([.,]0{1,2}|\/tcp)$/gi;
const REMARK_PATTERN = / \([^()]*\)/g;

/** A title is not enough, since a "Host" column may name hosting companies. */
function findHostIndexes(titles, sampleRows) {
  const [connectHostIndex] = findColumnIndexes(titles, 'connectHost');
  const hasHosts = titles.map(
    (_, index) =>
      index !== connectHostIndex &&
      sampleRows.some(cells => containsHost(cells[index] ?? '')),
  );
  const hostTitles = titles.map((title, index) =>
    hasHosts[index] ? title : '',
  );
  const hostIndexes = findColumnIndexes(hostTitles, 'host');
  const hasEndpointTitle =
    connectHostIndex !== undefined ||
    titles.some(title => /^port$/i.test(title));
  // In "Machine,Port", the hosts are under a title that no list has.
  return hostIndexes.length === 0 && hasEndpointTitle
    ? [Math.max(0, hasHosts.indexOf(true))]
    : hostIndexes;
}

/** Returns the table of which text is the header, or null. */
export function parseHeader(text, sampleTexts, previousTable) {
  const [delimiter] = findDelimiters(text);
  if (!delimiter || containsHost(text.replace(REMARK_PATTERN, ''))) {
    return null;
  }
  const titles = splitCells(text, delimiter);
  if (
    titles.filter(Boolean).length < 2 ||
    titles.some(title => /^\d+$/.test(title)) ||
    // "No domain,Acme" is a row of previousTable.
    (previousTable && !titles.some(isKnownTitle))
  ) {
    return null;
  }
  const sampleRows = sampleTexts.map(row => splitCells(row, delimiter));
  const hostIndexes = findHostIndexes(titles, sampleRows);
  const indexesByColumn = findColumns(titles, hostIndexes);
  const table = { delimiter, titles, hostIndexes, indexesByColumn };
  return hostIndexes.length > 0 ? table : null;
}

/** subdomain is "www", a full name, or "@" or empty for the domain itself. */
function joinSubdomain(subdomain, domain) {
  const prefix = /^@?$/.test(subdomain) ? '' : `${subdomain}.`;
  return subdomain.endsWith(domain) ? subdomain : prefix + domain;
}

function isTagText(cell) {
  return cell !== '' && !containsHost(cell) && !isWellKnownPort(cell);
}

/** Returns the candidates of text, or null if table does not govern it. */
export function readTableRow(text, table) {
  const { delimiter, titles, hostIndexes, indexesByColumn } = table;
  const cells = splitCells(text, delimiter);
  // In an aligned table, an empty cell would shift the cells after it.
  const minCellCount = delimiter === COLUMN_GAP ? titles.length : 2;
  if (cells.length < minCellCount) {
    return null;
  }
  if (cells.slice(titles.length).some(Boolean)) {
    // Read on its own, a row with an unquoted tag list would lose its other cells.
    return indexesByColumn.tag.some(index => isTagText(cells[index]))
      ? [{ input: text, error: 'tooManyCells' }]
      : null;
  }
  const row = Object.fromEntries(
    Object.entries(indexesByColumn).map(([name, [index]]) => [
      name,
      cells[index] ?? '',
    ]),
  );
  const portText =
    row.port.replace(PORT_DECORATION_PATTERN, '') ||
    (isWellKnownPort(row.service) ? row.service : '');
  const nameCells = [row.client, row.project, row.group].filter(Boolean);
  const listCells = indexesByColumn.tag.map(index => cells[index] ?? '');
  const tags = parseTagCells(listCells, nameCells);
  const candidates = hostIndexes
    .filter(index => cells[index])
    .flatMap(index => {
      const subdomain = /^domain/i.test(titles[index]) ? row.subdomain : '';
      return readLine(joinSubdomain(subdomain, cells[index]));
    })
    .map(candidate => ({
      ...candidate,
      portText: candidate.portText || portText,
      connectHostText: row.connectHost,
      labelText: row.label || candidate.labelText,
      tags,
      unreadPortText: portText ? '' : findWellKnownPort(cells),
    }));
  return candidates.length > 0 ? candidates : [{ input: text, error: 'empty' }];
}
