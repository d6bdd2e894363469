// Android cannot read back a row that exceeds its cursor window.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;

function validateEntry([key, value]) {
  if (typeof value !== 'string') {
    throw new TypeError(`The value of key "${key}" is not a string.`);
  }
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(
      `The value of key "${key}" has ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}.`,
    );
  }
}

/** @param storage The result of createMemoryStorage or createBrowserStorage. */
export function createKeyValueStore(storage) {
  return {
    async getMany(keys) {
      const values = await storage.getMany(keys);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    async setMany(valuesByKey) {
      const entries = Object.entries(valuesByKey);
      entries.forEach(validateEntry);
      await storage.setMany(entries);
    },
    removeMany: keys => storage.removeMany(keys),
    getAllKeys: () => storage.getKeys(),
    clear: () => storage.clear(),
  };
}
