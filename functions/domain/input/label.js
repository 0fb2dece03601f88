import { LIMITS } from '../limits.js';
import { truncateText } from '../text.js';

/**
 * Matches text that a spreadsheet would evaluate as a formula. The CSV export
 * prefixes it with an apostrophe, and unescapeFormula removes that prefix.
 */
export const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r\n]/;

export function unescapeFormula(text) {
  const isEscaped = text.startsWith("'") && FORMULA_PATTERN.test(text);
  return isEscaped ? text.slice(1) : text;
}

/** Returns a cell as a label of at most LIMITS.maxLabelLength, or null. */
export function parseLabel(cellText = '') {
  const label = unescapeFormula(cellText.replace(/\p{Cc}/gu, ' ').trim());
  return truncateText(label, LIMITS.maxLabelLength) || null;
}
