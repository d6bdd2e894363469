/** The backing store of the in-memory key-value, secure and file stores. */
export function createMemoryStorage() {
  const values = new Map();
  return {
    getMany: async keys => keys.map(key => values.get(key)),
    setMany: async entries =>
      entries.forEach(([key, value]) => values.set(key, value)),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getKeys: async () => [...values.keys()],
    clear: async () => values.clear(),
  };
}
