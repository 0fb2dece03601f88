import { LIMITS } from '../limits.js';
import { truncateText } from '../text.js';
import { unescapeFormula } from './label.js';
import { deduplicateTags, normalizeTag } from './tags.js';

// A tag in double quotes, or else the text up to the next separator.
const LIST_ITEM_PATTERN =
  /\s*"([^"]*(?:""[^"]*)*)"\s*(?=[,;|]|$)|[^,;|，；、]+/g;
const SPECIAL_CHARACTER_PATTERN = /[",;|，；、]/;
// Long client names often differ only at their end: "… Holdings UK".
const KEPT_SUFFIX_LENGTH = 10;

/** Returns tags as the one spreadsheet cell that parseTagCells reads back. */
export function formatTagList(tags) {
  return tags
    .map(tag =>
      SPECIAL_CHARACTER_PATTERN.test(tag)
        ? `"${tag.replaceAll('"', '""')}"`
        : tag,
    )
    .join('; ');
}

function splitTagList(text) {
  return [...text.matchAll(LIST_ITEM_PATTERN)].map(
    ([itemText, quotedText]) => quotedText?.replaceAll('""', '"') ?? itemText,
  );
}

/**
 * Returns the distinct tags of a table row, which may exceed
 * LIMITS.maxTagCount. Each of listCells holds several; each of nameCells one.
 */
export function parseTagCells(listCells, nameCells) {
  const tags = [
    ...nameCells.map(unescapeFormula),
    ...listCells.map(unescapeFormula).flatMap(splitTagList),
  ];
  return deduplicateTags(
    tags
      .map(normalizeTag)
      .filter(Boolean)
      .map(tag => truncateText(tag, LIMITS.maxTagLength, KEPT_SUFFIX_LENGTH)),
  );
}
