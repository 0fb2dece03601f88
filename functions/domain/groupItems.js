/** Returns one array per distinct getKey(item), in order of first occurrence. */
export function groupItems(items, getKey) {
  const groupByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groupByKey.has(key)) {
      groupByKey.set(key, []);
    }
    groupByKey.get(key).push(item);
  }
  return [...groupByKey.values()];
}
