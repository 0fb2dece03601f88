/** Returns the distinct values of fieldName in entries. */
export function listDistinct(entries, fieldName) {
  return [...new Set(entries.map(entry => entry[fieldName]))];
}
