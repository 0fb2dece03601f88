/** The AsyncStorage methods that the app uses, on the Map `entries`. */
export function createFakeStorage(initialEntries = []) {
  const entries = new Map(initialEntries);
  const readValue = key => entries.get(key) ?? null;

  return {
    entries,
    getItem: async key => readValue(key),
    multiGet: async keys => keys.map(key => [key, readValue(key)]),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async multiSet(pairs) {
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
    async multiRemove(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
}
