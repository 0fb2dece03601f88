import { parseCell } from './cells.js';
import { isEmailAddress } from './endpoint.js';
import { getLinkTitle } from './tokens.js';

const BARE_WORD_PATTERN = /^[a-z][a-z\d-]*$/;

function isEmailCell({ type, tokens }) {
  return type === 'host' && tokens.every(isEmailAddress);
}

function isBareWordCell({ type, text }) {
  return type === 'text' && BARE_WORD_PATTERN.test(text.trim());
}

function isLabelCell(cell) {
  return cell?.type === 'text' && !isBareWordCell(cell);
}

/** Beside a host and its port or label, an email address is a contact. */
function clearContactCells(cells) {
  const hasContactColumn =
    cells.some(cell => cell.type === 'host' && !isEmailCell(cell)) &&
    cells.some(cell => cell.type === 'number' || isLabelCell(cell));
  return hasContactColumn
    ? cells.map(cell => (isEmailCell(cell) ? parseCell('') : cell))
    : cells;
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

/** Returns the cell at startIndex, continued over commas: "Acme, Inc.". */
function readLabel(cells, startIndex, rowText) {
  let endIndex = startIndex + 1;
  while (cells[endIndex]?.type === 'text' && cells[endIndex].text[0] === ' ') {
    endIndex += 1;
  }
  const label = cells
    .slice(startIndex, endIndex)
    .map(cell => cell.text)
    .join(',');
  return rowText.includes(label) ? label : cells[startIndex].text;
}

function readHostCell(cells, index, labelText) {
  const { text, tokens } = cells[index];
  const fields = {
    portText: cells[findPortIndex(cells, index)]?.text,
    labelText: labelText ?? getLinkTitle(text),
  };
  return tokens.map(input => ({ input, ...fields }));
}

/** Reads a row with one host cell; cells after its label are extra columns. */
function readSingleHostRow({ text, lineNumber }, cells, hostIndex) {
  const portIndex = findPortIndex(cells, hostIndex);
  // A number before the host is a row number only if it can count the rows.
  const isPortAmbiguous =
    portIndex === null &&
    !/:\d/.test(cells[hostIndex].text) &&
    cells.slice(0, hostIndex).some(cell => Number(cell.text) > lineNumber);
  if (isPortAmbiguous) {
    return [{ input: text, error: 'ambiguousPort' }];
  }

  const hasLabelAfterPort =
    portIndex === hostIndex + 1 && cells[portIndex + 1]?.text.trim();
  const labelIndex = hasLabelAfterPort
    ? portIndex + 1
    : cells.findIndex(cell => cell.type === 'text' && cell.tokens.length > 0);
  const labelText = cells[labelIndex] && readLabel(cells, labelIndex, text);
  return readHostCell(cells, hostIndex, labelText);
}

/** Reads a row with several host cells, each with the label beside it. */
function readMultipleHostRow(cells) {
  return cells.flatMap((cell, index) => {
    if (cell.type !== 'host') {
      return isBareWordCell(cell) ? [{ input: cell.text.trim() }] : [];
    }
    const nextIndex = index + (cells[index + 1]?.type === 'number' ? 2 : 1);
    const labelCell = cells[isLabelCell(cells[0]) ? index - 1 : nextIndex];
    return readHostCell(
      cells,
      index,
      isLabelCell(labelCell) ? labelCell.text : null,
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
    (types[1] === 'host' &&
      (types[2] === 'host' || cells[hostIndex + 2].text.includes(':'))) ||
    types.some(
      (type, index) => type === 'host' && types[index + 1] === 'number',
    )
  );
}

/** Returns the candidates of a row without a header, from its cell types. */
export function readRow(record, allCells) {
  const cells = clearContactCells(allCells);
  const hostIndex = cells.findIndex(cell => cell.type === 'host');
  return hasMultipleHosts(cells, hostIndex)
    ? readMultipleHostRow(cells)
    : readSingleHostRow(record, cells, hostIndex);
}
