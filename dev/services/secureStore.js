// The keychain is for short secrets, and react-native-keychain rejects an empty one.
const MAX_SECRET_LENGTH = 4096;

/** @param storage The result of createMemoryStorage or createBrowserStorage. */
export function createSecureStore(storage) {
  return {
    async getSecret(name) {
      const [value] = await storage.getMany([name]);
      return value ?? null;
    },
    async setSecret(name, value) {
      if (
        typeof value !== 'string' ||
        value === '' ||
        value.length > MAX_SECRET_LENGTH
      ) {
        throw new RangeError(
          `Secret "${name}" must be a string of 1 to ${MAX_SECRET_LENGTH} characters.`,
        );
      }
      await storage.setMany([[name, value]]);
    },
    removeSecret: name => storage.removeMany([name]),
    clear: () => storage.clear(),
  };
}
