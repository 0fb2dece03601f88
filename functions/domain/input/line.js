import { findDelimiters, splitCells } from './cells.js';
import { splitEndpoint } from './endpoint.js';
import { containsHost, readHostList } from './hostTokens.js';
import { findWellKnownPort, isWellKnownPort } from './services.js';

const LIST_MARKER_PATTERN =
  /^(?:(?:[-*+–—]\s|[>•·▪◦‣●]|\d+\.\s|\(?\w{1,4}\)|\[[ x]\])\s*){1,3}/i;
// A trailing comment, and the keys and brackets of JSON.
const SYNTAX_PATTERN =
  /\s(#|\/\/)\s[^\d"][^"]*$|"\w+": ?\[?|\[(?=["{])|[{}]|(?<=["}])\](?!\()/g;
// "Shop: a.example.org", "a.example.org - Shop", "a.example.org (Shop)"
const LABEL_SEPARATOR_PATTERN = /: +|：(?![\d/])| (?:[-–—=]|->) | \(|\)$/;
// Includes dates and mistyped ports such as "84a3", but not the label "3M".
const NUMBER_PATTERN = /^[-+:']?\p{Nd}+([^\p{L}\p{Nd}]|\p{L}\d|$)/u;
const PORT_PHRASE_PATTERN = /(^|[\s"({,;])(ports?|tcp)[\s":=/]+\d/i;

function isPortLike(text = '') {
  return NUMBER_PATTERN.test(text) || isWellKnownPort(text);
}

/** Splits "host port Label words". A sentence yields no cells. */
function splitWords(text) {
  const words = text.split(/[,;]?\s+/);
  const isLabelWord = word => !containsHost(word) && !isPortLike(word);
  const labelIndex = words.findIndex(isLabelWord);
  const label = labelIndex === -1 ? '' : words.splice(labelIndex).join(' ');
  const isSentence = /^\p{Ll}/u.test(label) && !isPortLike(words.at(-1));
  return isSentence ? [] : [...words, label];
}

/** Splits text in the first way that gives its first host a cell of its own. */
function splitLine(text) {
  return [
    ...findDelimiters(text).map(delimiter => splitCells(text, delimiter)),
    text.split(LABEL_SEPARATOR_PATTERN),
    splitWords(text),
  ].find(cells => readHostList(cells.find(containsHost) ?? ''));
}

/**
 * Returns one {hosts, texts} per host cell; texts are the cells up to the next
 * one. The first group has no hosts, and the cells before the first host.
 */
function groupCells(cells) {
  const groups = [{ hosts: [], texts: [] }];
  for (const cell of cells.filter(Boolean)) {
    const group = groups.at(-1);
    // "a.example.org,443,Booking.com" has one host and a label.
    const isAfterPort = groups.length > 1 && isPortLike(group.texts.at(-1));
    const hosts = readHostList(cell);
    if (!hosts || (isAfterPort && /^[A-Z][a-z]+\.\w+$/.test(cell))) {
      group.texts.push(cell);
    } else {
      groups.push({ hosts, texts: [] });
    }
  }
  return groups;
}

function hasAmbiguousPort({ hosts, texts }, isPortRequired) {
  const [firstText, secondText] = texts;
  // In "IMAP,993", the service name and the number may disagree.
  const isAmbiguous = isWellKnownPort(firstText)
    ? !NUMBER_PATTERN.test(firstText) && isPortLike(secondText)
    : isPortLike(firstText) || isPortRequired;
  const lacksPort = ({ input }) => splitEndpoint(input).portText === '';
  return isAmbiguous && hosts.some(lacksPort);
}

/** isEntry(text) returns whether a cell is another entry rather than a label. */
function readGroup({ hosts, texts }, leadingLabel, isEntry) {
  const laterTexts = texts.slice(isPortLike(texts[0]) ? 1 : 0);
  const fields = {
    portText: isWellKnownPort(texts[0]) ? texts[0] : '',
    labelText: leadingLabel ?? laterTexts.find(text => !isEntry(text)),
    unreadPortText: findWellKnownPort(laterTexts),
  };
  return [
    ...hosts.map(host => ({ ...fields, ...host })),
    ...laterTexts.filter(isEntry).flatMap(text => readLine(text)),
  ];
}

/**
 * Returns at least one candidate for a line that no header governs. With
 * hasPortElsewhere, a host without a port is an error.
 */
export function readLine(line, hasPortElsewhere = false) {
  const input = line.trim().replace(LIST_MARKER_PATTERN, '') || line;
  const text = input.replace(SYNTAX_PATTERN, '');
  const cells = readHostList(text) ? [text] : splitLine(text);
  if (!cells) {
    // A name without a dot is a host only with a port: "host:8443".
    return [{ input, error: /^\S+:\d+$/.test(input) ? null : 'invalidHost' }];
  }
  const groups = groupCells(cells);
  const [{ texts: leadingTexts }, ...hostGroups] = groups;
  const isPortRequired =
    hasPortElsewhere ||
    leadingTexts.some(isPortLike) ||
    PORT_PHRASE_PATTERN.test(input);
  if (groups.some(group => hasAmbiguousPort(group, isPortRequired))) {
    return [{ input, error: 'ambiguousPort' }];
  }
  const isSpreadsheetRow = /[\t"]/.test(text) || cells.some(isPortLike);
  // In a list of hosts, a lowercase cell is a mistyped host and not a label.
  const isEntry = cell =>
    /^[a-z]/.test(cell) &&
    (hostGroups.length > 1 || (!isSpreadsheetRow && containsHost(cell)));
  const label = leadingTexts.find(cell => !isPortLike(cell) && !isEntry(cell));
  return groups.flatMap(group => readGroup(group, label, isEntry));
}
