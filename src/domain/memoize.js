import { hasSameItems } from './equality.js';

/**
 * Returns computeValue with a cache of one value per first parameter, which is
 * an immutable object. The value is reused while the other parameters are
 * identical too. Unchanged records keep their identity, so only changed ones
 * are computed again.
 */
export function memoizeByObject(computeValue) {
  const entryByObject = new WeakMap();

  return (object, ...parameters) => {
    let entry = entryByObject.get(object);
    if (!entry || !hasSameItems(entry.parameters, parameters)) {
      entry = { parameters, value: computeValue(object, ...parameters) };
      entryByObject.set(object, entry);
    }
    return entry.value;
  };
}
