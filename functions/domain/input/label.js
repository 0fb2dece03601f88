import { LIMITS } from '../limits.js';

/**
 * Matches text that a spreadsheet would evaluate as a formula. The CSV export
 * prefixes it with an apostrophe, and the import removes that prefix.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns a cell as a label of at most LIMITS.maxLabelLength, or null. */
export function parseLabel(cellText = '') {
  const text = cellText.replace(/\p{Cc}/gu, ' ').trim();
  const isEscaped = text.startsWith("'") && FORMULA_PATTERN.test(text);
  const label = isEscaped ? text.slice(1) : text;
  if (label.length <= LIMITS.maxLabelLength) {
    return label || null;
  }
  const prefix = label.slice(0, LIMITS.maxLabelLength - 1);
  return `${prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trimEnd()}…`;
}
